import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { useUploadProgress } from '@/hooks/use-entry';

/** Marks an entry that is safe on the device but not yet on the server. */
export function PendingBadge({ entryId }: { readonly entryId: string }): ReactNode {
	const progress = useUploadProgress(entryId);
	if (!progress) return <Badge icon={Clock} label="Pending" />;
	return <Badge icon={CloudUpload} label={`Pending · ${Math.round(progress * 100)}%`} />;
}
