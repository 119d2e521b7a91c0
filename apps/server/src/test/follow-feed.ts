import { LEFT_CIRCLE, type SyncItem } from '@journal/core';

import type { Client } from './client';

export interface Follower {
	/** By kind and id, as in `entry 1b9d…`. */
	readonly records: Map<string, unknown>;
	cursor: string | undefined;
	/** Takes one page, and says whether there is more. */
	pullPage(): Promise<{ items: SyncItem[]; hasMore: boolean }>;
	/** Takes every page, and gives their items. */
	pull(): Promise<SyncItem[]>;
}

function isIn(circleId: string, record: unknown): boolean {
	return record instanceof Object && 'circleId' in record && record.circleId === circleId;
}

/** The least that a client of the feed has to do. */
export function followFeed(client: Client): Follower {
	const records = new Map<string, unknown>();
	function take({ kind, id, record }: SyncItem): void {
		if (record) records.set(`${kind} ${id}`, record);
		else records.delete(`${kind} ${id}`);
		if (kind === LEFT_CIRCLE)
			for (const [key, held] of records) if (isIn(id, held)) records.delete(key);
	}
	const follower: Follower = {
		records,
		cursor: undefined,
		async pullPage() {
			const page = await client.call('sync', { query: { cursor: follower.cursor } });
			page.items.forEach(take);
			follower.cursor = page.nextCursor;
			return page;
		},
		async pull() {
			const { items, hasMore } = await follower.pullPage();
			return hasMore ? [...items, ...(await follower.pull())] : items;
		},
	};
	return follower;
}
