import { z } from 'zod';

import { FIRST_PAGE, readRefused, readRestored, type Answer, type ApiRequest } from '@/store/api';
import type { AccountContext } from '@/store/engine/account-context';
import { isRefusal, toAppError, toOnlineOnlyError } from '@/store/engine/app-error';

import type { DiskCache } from './disk-cache';
import { isNearReader } from './far-pages';
import type { Sync } from './sync';

const loadedSchema = z.object({ pages: z.array(z.unknown()) });

/** Answers the api's requests for one account. */
export function createAnswer(context: AccountContext, cache: DiskCache, sync: Sync): Answer {
	const { call, dispatch, getState } = context;

	async function restore({ route, slot, page }: ApiRequest, key: string): Promise<void> {
		if (slot === undefined || getState().api.queries[key]?.data !== undefined) return;
		const stored = route.result.safeParse(await cache.get(slot));
		if (!stored.success) return;
		const data =
			page === undefined ? stored.data : { pages: [stored.data], pageParams: [FIRST_PAGE] };
		dispatch(readRestored({ queryCacheKey: key, data }));
	}

	/** What stands in for a page that was loaded before, and is too far off to be fetched again. */
	function outlineOf({ page, outline }: ApiRequest, key: string): unknown {
		const { api, viewedPage } = getState();
		if (!outline || page === undefined || isNearReader(page, viewedPage)) return undefined;
		const loaded = loadedSchema.safeParse(api.queries[key]?.data).data?.pages[page];
		return loaded === undefined ? undefined : outline.parse(loaded);
	}

	async function read(request: ApiRequest, queryCacheKey: string): Promise<unknown> {
		const { route, parts, kinds, slot } = request;
		const outline = outlineOf(request, queryCacheKey);
		if (outline) return outline;
		const restored = restore(request, queryCacheKey);
		try {
			if (slot === undefined) return await call(route, parts);
			return await cache.fetch(slot, route, {
				...parts,
				path: route.path,
				kinds: [...kinds],
			});
		} catch (error) {
			await restored;
			if (isRefusal(toAppError(error))) dispatch(readRefused({ queryCacheKey }));
			else sync.retryLater(kinds);
			throw error;
		}
	}

	async function mutate({ route, parts, kinds }: ApiRequest): Promise<unknown> {
		try {
			const result = await call(route, parts);
			await sync.changed(kinds);
			return result;
		} catch (error) {
			// A refusal means that the screen was behind, and a lost reply may hide a success.
			void sync.changed(kinds);
			throw toOnlineOnlyError(error);
		}
	}

	return (request, queryCacheKey) =>
		queryCacheKey === undefined ? mutate(request) : read(request, queryCacheKey);
}
