import type { ReactNode } from 'react';

import { ErrorState, LoadingState } from '@/components/ui/states';

interface Props<Data> {
	readonly query: {
		readonly data?: Data;
		readonly error?: { readonly message?: string };
		readonly refetch?: () => unknown;
	};
	readonly isEmpty?: (data: Data) => boolean;
	readonly empty?: ReactNode;
	readonly children: (data: Data) => ReactNode;
}

/** Picks what to show for a query. Data wins, even when refreshing it has failed. */
export function QueryState<Data>({ query, isEmpty, empty, children }: Props<Data>): ReactNode {
	const { data, error, refetch } = query;
	if (data !== undefined) return isEmpty?.(data) ? empty : children(data);
	if (!error) return <LoadingState />;
	return <ErrorState message={error.message} onRetry={refetch} />;
}
