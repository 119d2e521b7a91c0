import type { ReactNode } from 'react';

import { ErrorState, LoadingState, OfflineState } from '@/components/ui/states';
import { toAppError } from '@/store/app-error';

interface FailureProps {
	readonly error: unknown;
	readonly onRetry?: () => unknown;
}

/** The offline state when the server did not answer, and otherwise what it said. */
export function FailureState({ error, onRetry }: FailureProps): ReactNode {
	const { code, message } = toAppError(error);
	if (code === 'unreachable') return <OfflineState onRetry={onRetry} />;
	return <ErrorState message={message} onRetry={onRetry} />;
}

interface Props<Data> {
	readonly query: {
		/** Wins over `data` when present: RTK Query's `data` lingers from the previous request. */
		readonly currentData?: Data;
		readonly data?: Data;
		readonly error?: unknown;
		readonly refetch?: () => unknown;
	};
	readonly isEmpty?: (data: Data) => boolean;
	readonly empty?: ReactNode;
	readonly children: (data: Data) => ReactNode;
}

/** Picks what to show for a query. Data wins, even when refreshing it has failed. */
export function QueryState<Data>({ query, isEmpty, empty, children }: Props<Data>): ReactNode {
	const data = 'currentData' in query ? query.currentData : query.data;
	if (data !== undefined) return isEmpty?.(data) ? empty : children(data);
	return query.error ? (
		<FailureState error={query.error} onRetry={query.refetch} />
	) : (
		<LoadingState />
	);
}
