import type { ReactNode } from 'react';

import { PendingMark } from '@/components/ui/badge';
import { useUploadProgress } from '@/hooks/entries/use-entry';

/** Marks an entry that is safe on the device but not yet on the server. */
export function PendingBadge({ entryId }: { readonly entryId: string }): ReactNode {
	const progress = useUploadProgress(entryId);
	return (
		<PendingMark label={progress ? `Pending · ${Math.round(progress * 100)}%` : undefined} />
	);
}
