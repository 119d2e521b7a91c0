import type { ReactNode } from 'react';

import { FailureState } from '@/components/ui/query-state';
import { LoadingState } from '@/components/ui/states';
import type { ReadState } from '@/hooks/read-state';

interface Props {
	readonly read: ReadState;
	/** What shows when the read succeeded and found nothing. */
	readonly children?: ReactNode;
}

/** Says why a read has nothing to show. */
export function ReadFallback({ read, children }: Props): ReactNode {
	if (read.isLoading) return <LoadingState />;
	return read.error ? <FailureState error={read.error} onRetry={read.retry} /> : children;
}
