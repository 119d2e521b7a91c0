import type { AccountContext } from '@/store/account-context';
import { readRefused, readRestored, type Answer, type ApiRequest } from '@/store/api';
import { isRefusal, toAppError, toOnlineOnlyError } from '@/store/app-error';

import type { DiskCache } from './disk-cache';
import type { Sync } from './sync';

/** Answers the api's requests for one account. */
export function createAnswer(context: AccountContext, cache: DiskCache, sync: Sync): Answer {
	const { call, dispatch, getState } = context;

	async function restore({ route, slot, isPaged }: ApiRequest, key: string): Promise<void> {
		if (slot === undefined || getState().api.queries[key]?.data !== undefined) return;
		const stored = route.result.safeParse(await cache.get(slot));
		if (!stored.success) return;
		const data = isPaged ? { pages: [stored.data], pageParams: [''] } : stored.data;
		dispatch(readRestored({ queryCacheKey: key, data }));
	}

	async function read(request: ApiRequest, queryCacheKey: string): Promise<unknown> {
		const { route, parts, kinds, slot } = request;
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
