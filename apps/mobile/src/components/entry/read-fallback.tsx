import type { ReactNode } from 'react';

import { ErrorState, LoadingState, OfflineState } from '@/components/ui/states';
import type { ReadState } from '@/hooks/read-state';

interface Props {
	readonly read: ReadState;
	/** What shows when the read succeeded and found nothing. */
	readonly children?: ReactNode;
}

/** Says why a read has nothing to show. */
export function ReadFallback({ read, children }: Props): ReactNode {
	if (read.isLoading) return <LoadingState />;
	if (!read.error) return children;
	if (read.error.code === 'unreachable') return <OfflineState onRetry={read.retry} />;
	return <ErrorState message={read.error.message} onRetry={read.retry} />;
}
