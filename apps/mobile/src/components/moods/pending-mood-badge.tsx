import type { ReactNode } from 'react';

import { PendingMark } from '@/components/ui/badge';
import { useIsMoodPending } from '@/hooks/moods/use-moods';

/** Shows only while my mood of this day waits to be sent. */
export function PendingMoodBadge({ dayKey }: { readonly dayKey: string }): ReactNode {
	return useIsMoodPending(dayKey) ? <PendingMark label="Mood pending" /> : null;
}
