import { toAppError, type AppError } from '@/store/engine/app-error';

interface QueryResult {
	readonly error?: unknown;
	readonly isUninitialized: boolean;
	refetch(): unknown;
}

interface PagedResult extends QueryResult {
	readonly hasNextPage: boolean;
	readonly isFetching: boolean;
	readonly isFetchingNextPage: boolean;
	fetchNextPage(): unknown;
}

export interface ReadState {
	/** There is nothing to show yet, and no error. */
	readonly isLoading: boolean;
	/** Why there is nothing to show. Null while there is a stored copy. */
	readonly error: AppError | null;
	/** What shows comes from the device, because the server did not answer. */
	readonly isStale: boolean;
	retry(): void;
}

export interface PagedState extends ReadState {
	readonly hasMore: boolean;
	readonly isLoadingMore: boolean;
	loadMore(): void;
}

/** What a screen needs to know about a query. Take its data from `currentData`. */
export function readState(result: QueryResult, hasData: boolean): ReadState {
	const error = result.error ? toAppError(result.error) : null;
	return {
		isLoading: !hasData && !error && !result.isUninitialized,
		error: hasData ? null : error,
		isStale: hasData && error !== null,
		retry: () => void (result.isUninitialized || result.refetch()),
	};
}

export function pagedState(result: PagedResult, hasData: boolean): PagedState {
	return {
		...readState(result, hasData),
		hasMore: result.hasNextPage,
		isLoadingMore: result.isFetchingNextPage,
		loadMore: () => void (result.hasNextPage && !result.isFetching && result.fetchNextPage()),
	};
}
