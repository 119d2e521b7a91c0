import { fillPath, type ChangeKind, type Page, type ResultOf, type Route } from '@journal/core';
import type {
	EndpointBuilder,
	InfiniteQueryDefinition,
	MutationDefinition,
	QueryDefinition,
} from '@reduxjs/toolkit/query';
import type { z } from 'zod';

import { FIRST_PAGE, type ApiBaseQuery, type PageParam } from './api';
import type { RequestOf, RequestParts } from './engine/call';

type Build = EndpointBuilder<ApiBaseQuery, ChangeKind, 'api'>;
type PagedRoute<Item> = Route & { readonly result: z.ZodType<Page<Item>> };

export interface ReadOptions<R extends Route> {
	/**
	 * Names the offline copy. By default each request has its own. Return one name for requests
	 * that may stand in for each other (a range that moves with the date), or null to keep none.
	 */
	readonly slot?: (request: RequestOf<R>) => string | null;
}

interface PagesOptions<R extends Route> extends ReadOptions<R> {
	/**
	 * With this, a change fetches only the pages near the reader again. Each of the others is cut
	 * down to what this schema makes of it, which must hold nothing that anyone wrote.
	 */
	readonly outline?: z.ZodType<ResultOf<R>>;
}

function slotOf<R extends Route>(
	route: R,
	request: RequestOf<R>,
	{ slot }: ReadOptions<R>,
): string | undefined {
	const { params, query }: RequestParts = request;
	const path = fillPath(route.path, Object(params));
	if (slot) {
		const name = slot(request);
		return name === null ? undefined : `${route.path}#${name}`;
	}
	const pairs = Object.entries(Object(query)).filter(([, value]) => (value ?? null) !== null);
	if (pairs.some(([name]) => name === 'q')) return undefined;
	const search = pairs.map((pair) => pair.join('=')).sort();
	return `${path}?${search.join('&')}`;
}

/** A read, kept for offline use and fetched again when one of `kinds` changes. */
export function read<R extends Route>(
	build: Build,
	route: R,
	kinds: readonly ChangeKind[],
	options: ReadOptions<R> = {},
): QueryDefinition<RequestOf<R>, ApiBaseQuery, ChangeKind, ResultOf<R>, 'api'> {
	return build.query<ResultOf<R>, RequestOf<R>>({
		query: (parts: RequestOf<R>) => ({
			route,
			parts,
			kinds,
			slot: slotOf(route, parts, options),
		}),
		providesTags: kinds,
	});
}

/** A list that is read page by page. Its first page is kept for offline use. */
export function readPages<R extends PagedRoute<unknown>>(
	build: Build,
	route: R,
	kinds: readonly ChangeKind[],
	options: PagesOptions<R> = {},
): InfiniteQueryDefinition<RequestOf<R>, PageParam, ApiBaseQuery, ChangeKind, ResultOf<R>, 'api'> {
	return build.infiniteQuery<ResultOf<R>, RequestOf<R>, PageParam>({
		infiniteQueryOptions: {
			initialPageParam: FIRST_PAGE,
			getNextPageParam: ({ nextCursor }: Page<unknown>, pages) =>
				nextCursor === null ? null : { page: pages.length, cursor: nextCursor },
		},
		query: ({ queryArg, pageParam: { page, cursor } }) => {
			const { params, query }: RequestParts = queryArg;
			return {
				route,
				kinds,
				page,
				outline: options.outline,
				parts: { params, query: { ...Object(query), cursor } },
				slot: page > 0 ? undefined : slotOf(route, queryArg, options),
			};
		},
		providesTags: kinds,
	});
}

/** A write that is never queued: offline it fails at once with "Needs a connection". */
export function onlineOnly<R extends Route>(
	build: Build,
	route: R,
	kinds: readonly ChangeKind[],
): MutationDefinition<RequestOf<R>, ApiBaseQuery, ChangeKind, ResultOf<R>, 'api'> {
	return build.mutation<ResultOf<R>, RequestOf<R>>({
		query: (parts: RequestOf<R>) => ({ route, parts, kinds }),
	});
}
