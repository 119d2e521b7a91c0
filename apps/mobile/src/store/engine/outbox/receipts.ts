import type { AccountContext } from '@/store/engine/account-context';
import type { Drafts } from '@/store/engine/drafts';
import { createTurns, gatherInTurn } from '@/utils/in-turn';

import { receiptSchema, type Base, type Receipt } from './stored-write';
import { writeFolderOf } from './write-folder';

const MOST_RECEIPTS = 300;
const WRITE_ID = /\d{14}-[\w-]+/g;

export interface Receipts {
	get(base: Base): Promise<Receipt>;
	setMany(receipts: readonly (readonly [writeId: string, Receipt])[]): Promise<void>;
	/** Keeps the latest of the ordinary ones, and those of background writes that are still named. */
	removeOld(): Promise<void>;
}

export function createReceipts(context: AccountContext, drafts: Drafts): Receipts {
	const records = writeFolderOf(context.records, 'receipts');
	const read = gatherInTurn(createTurns(), (ids: readonly string[]) =>
		records.getMany(ids, receiptSchema),
	);

	return {
		setMany: records.setMany,
		async get(base) {
			if (typeof base !== 'string') return { version: base, notes: {} };
			const listing = await read(base).catch(() => undefined);
			// With no version the server refuses an edit as stale, and the words are kept.
			return listing?.found.get(base) ?? { version: null, notes: {} };
		},
		async removeOld() {
			await records.remove((await records.ordinary.names()).sort().slice(0, -MOST_RECEIPTS));
			const ids = await records.background.names();
			if (ids.length === 0) return;
			const inDrafts = JSON.stringify(await drafts.everyOne()).match(WRITE_ID) ?? [];
			const inQueue = context.getState().outbox.writes.flatMap(({ id, base }) => [id, base]);
			const named = new Set([...inDrafts, ...inQueue]);
			// A closed account no longer sees its queue.
			if (context.isOpen()) await records.remove(ids.filter((id) => !named.has(id)));
		},
	};
}
