import { bindWrite } from '@/store/all-writes';
import type { AccountContext } from '@/store/engine/account-context';
import { SIGNED_OUT, type AppError } from '@/store/engine/app-error';
import type { Drafts } from '@/store/engine/drafts';
import { timedName, type Listing } from '@/store/engine/records';
import { createTurns, gatherInTurn } from '@/utils/in-turn';

import { byItem, newWrite, type Change } from './new-write';
import { writesById, writesChanged } from './outbox-slice';
import { createReceipts } from './receipts';
import { reopenWrites } from './reopen-writes';
import {
	BACKGROUND_MARK,
	isBackground,
	replacedBy,
	storedWriteSchema,
	type Base,
	type Receipt,
	type StoredWrite,
} from './stored-write';
import { writeFolderOf } from './write-folder';
import type { WriteKind } from './write-kind';

export interface EnqueueOptions extends Omit<Change<unknown>, 'payload'> {
	/** A write to the same item that goes ahead and becomes this one's base. Nothing replaces it. */
	readonly first?: Pick<StoredWrite, 'kind' | 'payload'>;
	/** The key of the draft that this write saves. It is cleared with it. */
	readonly draftKey?: string;
	/** The id of a write under "Couldn't send" that this one takes the place of. */
	readonly resolves?: string;
}

interface Update {
	readonly id: string;
	readonly change: Partial<StoredWrite>;
	readonly receipt?: Receipt;
}

/**
 * The stored queue. Every change reaches the disk before it reaches the screen. Calls of `amend`,
 * `finish`, `resend` or `mirror` that come together share one storage call and one redraw.
 */
export interface Queue {
	/** Resolves to the number of records that cannot be read. */
	load(): Promise<number>;
	/** The same for background writes, after `load`. The app opens without waiting for them. */
	loadBackground(): Promise<number>;
	/** Resolves to the write's id, which is the base for the next edit of that item. */
	add<Payload>(kind: WriteKind<Payload>, payload: Payload, how?: EnqueueOptions): Promise<string>;
	/** Queues background writes, each to another item: all of them, or none. Resolves to their ids. */
	addMany<Payload>(
		kind: WriteKind<Payload>,
		changes: readonly Change<Payload>[],
	): Promise<string[]>;
	/** Queues a write as it is given, ahead of another or last. It cancels nothing. */
	insert(
		write: Pick<StoredWrite, 'kind' | 'item' | 'payload' | 'base' | 'before'>,
		aheadOf?: string,
	): Promise<string>;
	/** Makes a sent write pending again, as if its reply had been lost. */
	resend(id: string): Promise<void>;
	/** Queues refused writes again as they are, in their old places. */
	retry(ids: readonly string[]): Promise<void>;
	/** Changes a write that is still pending. False if it has been replaced or finished. */
	amend(id: string, change: Partial<StoredWrite>): Promise<boolean>;
	finish(id: string, receipt: Receipt, refusal?: AppError): Promise<void>;
	receiptFor(base: Base): Promise<Receipt>;
	remove(ids: readonly string[]): Promise<void>;
	/** Resolves once the changes that are under way have been stored. */
	drain(): Promise<void>;
	/** Takes over what another browser tab did to a write. */
	mirror(id: string): Promise<StoredWrite | undefined>;
}

export function createQueue(context: AccountContext, drafts: Drafts): Queue {
	const { services, dispatch, getState, reportStorageFailure } = context;
	const records = writeFolderOf(context.records, 'outbox');
	const receipts = createReceipts(context, drafts);
	const inTurn = createTurns();

	const queued = (): readonly StoredWrite[] => getState().outbox.writes;
	const nextPosition = (): number => (queued().at(-1)?.position ?? 0) + 1;
	const newId = (inBackground = false): string =>
		timedName(services) + (inBackground ? BACKGROUND_MARK : '');
	const reopen = (stored: Listing<StoredWrite>): Promise<number> =>
		reopenWrites(context, drafts, stored);

	async function put(writes: readonly StoredWrite[], removed?: readonly string[]): Promise<void> {
		await records.setMany(writes.map((write) => [write.id, write]));
		dispatch(writesChanged({ put: writes, removed }));
	}

	async function removeReplaced(writes: readonly StoredWrite[]): Promise<void> {
		await records.remove(replacedBy(writes));
		for (const { draft } of writes) if (draft) await drafts.removeStored(draft);
	}

	async function putNew(writes: readonly StoredWrite[]): Promise<void> {
		await put(writes, replacedBy(writes));
		await removeReplaced(writes).catch(reportStorageFailure);
	}

	/** The writes that still have this status. Asks the disk, because another tab may have moved them on. */
	async function ifStill(
		status: StoredWrite['status'],
		ids: readonly string[],
	): Promise<Map<string, StoredWrite>> {
		const known = writesById(queued());
		const asked = ids.filter((id) => known.has(id));
		const { found, unreadable } = await records.getMany(asked, storedWriteSchema);
		// A record that has been damaged since it was read is stored whole again by this change.
		const stored = [...found.values(), ...unreadable.flatMap((id) => known.get(id) ?? [])];
		const still = new Map(
			stored.flatMap((one) => (one.status === status ? [[one.id, one]] : [])),
		);
		const removed = asked.filter((id) => !still.has(id));
		if (removed.length > 0)
			dispatch(writesChanged({ put: stored.filter(({ id }) => !still.has(id)), removed }));
		return still;
	}

	/** Changes writes that have this status. Resolves to those that had. */
	function updater(
		status: StoredWrite['status'],
	): (update: Update) => Promise<ReadonlyMap<string, StoredWrite>> {
		return gatherInTurn(inTurn, async (updates: readonly Update[]) => {
			const writes = await ifStill(
				status,
				updates.map(({ id }) => id),
			);
			const due: [string, Receipt][] = [];
			for (const { id, change, receipt } of updates) {
				const write = writes.get(id);
				if (write) writes.set(id, { ...write, ...change });
				if (write && receipt) due.push([id, receipt]);
			}
			await receipts.setMany(due);
			if (writes.size > 0) await put([...writes.values()]);
			return writes;
		});
	}

	const [updatePending, updateSent] = [updater('pending'), updater('sent')];

	const mirrorAll = gatherInTurn(inTurn, async (ids: readonly string[]) => {
		const listing = await records.getMany(ids, storedWriteSchema).catch(() => undefined);
		const known = [...(listing?.found.values() ?? [])].filter((write) => bindWrite(write));
		const replaced = new Set(replacedBy(known));
		const current = known.filter(({ id }) => !replaced.has(id));
		dispatch(writesChanged({ put: current, removed: [...ids, ...replaced] }));
		return listing?.found;
	});

	return {
		load: () => records.ordinary.list(storedWriteSchema).then(reopen),

		async loadBackground() {
			const ids = await records.background.names();
			if (ids.length > 0) await services.firstPaint();
			const unreadableCount =
				ids.length > 0
					? await inTurn(() => records.getMany(ids, storedWriteSchema).then(reopen))
					: 0;
			void services.firstPaint().then(receipts.removeOld).catch(reportStorageFailure);
			return unreadableCount;
		},

		add: (kind, payload, { first, draftKey, resolves, ...origin } = {}) =>
			inTurn(async () => {
				// A closed account no longer sees its queue. The words stay in their draft.
				if (!context.isOpen()) throw SIGNED_OUT;
				const place = { id: newId(), position: nextPosition() };
				const unsent = newWrite(kind, { ...origin, payload }, place, byItem(queued()));
				if (first) await put([{ ...unsent, ...first, replaces: [] }]);
				const write: StoredWrite = {
					...unsent,
					...(first && { id: newId(), position: place.position + 1, base: place.id }),
					replaces: [...unsent.replaces, ...(resolves ? [resolves] : [])],
					draft: draftKey === undefined ? undefined : await drafts.hold(draftKey),
				};
				await putNew([write]);
				return write.id;
			}),

		addMany: (kind, changes) =>
			inTurn(async () => {
				if (!context.isOpen()) throw SIGNED_OUT;
				const [position, writesTo] = [nextPosition(), byItem(queued())];
				const writes = changes.map((change, at) =>
					newWrite(kind, change, { id: newId(true), position: position + at }, writesTo),
				);
				const ids = writes.map(({ id }) => id);
				await putNew(writes).catch(async (error: unknown) => {
					await records.remove(ids).catch(reportStorageFailure);
					throw error;
				});
				return ids;
			}),

		insert: ({ kind, item, payload, base, before }, aheadOf) =>
			inTurn(async () => {
				const writes = queued();
				const at = writes.findIndex(({ id }) => id === aheadOf);
				const next = writes[at]?.position ?? (writes.at(-1)?.position ?? 0) + 2;
				const position = (next + (writes[at - 1]?.position ?? next - 2)) / 2;
				const id = timedName(services);
				const fresh = { wasTried: false, notes: {}, replaces: [], unconfirmed: [] };
				await put([
					{
						id,
						position,
						kind,
						item,
						payload,
						base,
						before,
						status: 'pending',
						...fresh,
					},
				]);
				return id;
			}),

		resend: async (id) => void (await updateSent({ id, change: { status: 'pending' } })),

		retry: (ids) =>
			inTurn(async () => {
				const refused = [...(await ifStill('refused', ids)).values()];
				// The server refuses an id that it has settled.
				const again = (write: StoredWrite): StoredWrite => ({
					...write,
					id: newId(isBackground(write.id)),
					status: 'pending',
					refusal: undefined,
					wasTried: false,
					replaces: [write.id],
					draft: undefined,
				});
				await putNew(refused.map(again));
			}),

		amend: async (id, change) => (await updatePending({ id, change })).has(id),

		async finish(id, receipt, refusal) {
			const change: Partial<StoredWrite> = refusal
				? { status: 'refused', refusal: { code: refusal.code, message: refusal.message } }
				: { status: 'sent', version: receipt.version ?? undefined };
			await updatePending({ id, change, receipt });
		},

		receiptFor: receipts.get,

		remove: (ids) =>
			inTurn(async () => {
				await Promise.all(ids.map(drafts.discardEditsOf));
				await records.remove(ids);
				dispatch(writesChanged({ removed: ids }));
			}),

		drain: () => inTurn(async () => undefined),

		mirror: async (id) => (await mirrorAll(id))?.get(id),
	};
}
