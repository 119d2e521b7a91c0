import type { ReactNode } from 'react';

import { ErrorState, LoadingState, OfflineState } from '@/components/ui/states';
import type { ReadState } from '@/hooks/use-read-state';

interface Props {
	readonly read: Pick<ReadState, 'isLoading' | 'error' | 'retry'>;
	/** What shows once the read has succeeded. */
	readonly children?: ReactNode;
}

/** Says why a read has nothing to show. */
export function ReadFallback({ read: { isLoading, error, retry }, children }: Props): ReactNode {
	if (isLoading) return <LoadingState />;
	if (!error) return children;
	if (error.code === 'unreachable') return <OfflineState onRetry={retry} />;
	return <ErrorState message={error.message} onRetry={retry} />;
}
