import { bindWrite, upgradeWrite } from '@/store/all-writes';
import type { AccountContext } from '@/store/engine/account-context';
import { DEVICE_STORAGE, SIGNED_OUT, toAppError, type AppError } from '@/store/engine/app-error';
import type { Drafts } from '@/store/engine/drafts';
import { timedName } from '@/store/engine/records';
import { createTurns } from '@/utils/in-turn';

import { writesChanged } from './outbox-slice';
import {
	receiptSchema,
	storedWriteSchema,
	type Base,
	type Receipt,
	type StoredWrite,
} from './stored-write';
import type { WriteKind } from './write-kind';

const MOST_RECEIPTS = 300;

export interface EnqueueOptions {
	readonly base?: Base;
	/** What the item said at `base`. */
	readonly before?: unknown;
	/** A write to the same item that goes ahead and becomes this one's base. Nothing replaces it. */
	readonly first?: Pick<StoredWrite, 'kind' | 'payload'>;
	/** The key of the draft that this write saves. It is cleared with it. */
	readonly draftKey?: string;
	/** The id of a write under "Couldn't send" that this one takes the place of. */
	readonly resolves?: string;
}

/** The stored queue. Every change reaches the disk before it reaches the screen. */
export interface Queue {
	/** Resolves to the number of records that cannot be read. */
	load(): Promise<number>;
	/** Resolves to the write's id, which is the base for the next edit of that item. */
	add<Payload>(kind: WriteKind<Payload>, payload: Payload, how?: EnqueueOptions): Promise<string>;
	/** Queues a write as it is given, ahead of another or last. It cancels nothing. */
	insert(
		write: Pick<StoredWrite, 'kind' | 'item' | 'payload' | 'base' | 'before'>,
		aheadOf?: string,
	): Promise<string>;
	/** Makes a sent write pending again, as if its reply had been lost. */
	resend(id: string): Promise<void>;
	/** Queues a refused write again as it is, in its old place. */
	retry(id: string): Promise<void>;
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
	const { services, dispatch, getState } = context;
	const records = context.records.folder('outbox');
	const receipts = context.records.folder('receipts');
	const inTurn = createTurns();

	async function put(write: StoredWrite, removed: readonly string[] = []): Promise<void> {
		await records.set(write.id, write);
		dispatch(writesChanged({ put: [write], removed }));
	}

	/** The write, if it still has this status. Asks the disk, because another tab may have moved it on. */
	async function ifStill(
		status: StoredWrite['status'],
		id: string,
	): Promise<StoredWrite | undefined> {
		const known = getState().outbox.writes.find((write) => write.id === id);
		if (!known) return undefined;
		const write = await records.get(id, storedWriteSchema).catch((error: unknown) => {
			if (toAppError(error).code === DEVICE_STORAGE.code) throw error;
			// The record has been damaged since it was read. The next change stores it whole again.
			return known;
		});
		if (write?.status === status) return write;
		dispatch(writesChanged({ put: write && [write], removed: [id] }));
		return undefined;
	}

	async function upgrade(stored: StoredWrite): Promise<StoredWrite[]> {
		const writes = upgradeWrite(stored, context.userId);
		for (const write of writes ?? [])
			await records.set(write.id, write).catch(context.reportStorageFailure);
		return writes ?? [stored];
	}

	async function removeReplaced(write: StoredWrite): Promise<void> {
		await records.remove(write.replaces);
		if (write.draft) await drafts.removeStored(write.draft);
	}

	return {
		async load() {
			const { found, unreadable } = await records.list(storedWriteSchema);
			const writes = (await Promise.all([...found.values()].map(upgrade))).flat();
			const replaced = new Set(writes.flatMap((write) => write.replaces));
			const current = writes.filter(({ id }) => !replaced.has(id));
			const known = current.filter((write) => bindWrite(write));
			await Promise.all(writes.map(removeReplaced)).catch(context.reportStorageFailure);
			dispatch(writesChanged({ put: known }));
			const old = (await receipts.names()).sort().slice(0, -MOST_RECEIPTS);
			await receipts.remove(old).catch(context.reportStorageFailure);
			return unreadable.length + current.length - known.length;
		},

		add: (kind, input, { base = null, before, first, draftKey, resolves } = {}) =>
			inTurn(async () => {
				// A closed account no longer sees its queue. The words stay in their draft.
				if (!context.isOpen()) throw SIGNED_OUT;
				const payload = kind.schema.parse(input);
				const item = kind.item(payload);
				const { writes } = getState().outbox;
				// Several unsent saves are one change, also if the earlier was refused meanwhile.
				const cancelled = writes.filter(
					({ id, status, ...write }) =>
						write.item === item &&
						((kind.replaces === 'all' && status === 'pending') ||
							(kind.replaces === 'base' && status !== 'sent' && id === base)),
				);
				const origin = cancelled.find(({ id }) => id === base);
				const position = (writes.at(-1)?.position ?? 0) + 1;
				const unsent: StoredWrite = {
					id: timedName(services),
					position,
					kind: kind.name,
					item,
					payload,
					base: origin ? origin.base : base,
					before: origin ? origin.before : before,
					beforeIfConfirmed: origin?.wasTried ? before : origin?.beforeIfConfirmed,
					status: 'pending',
					wasTried: false,
					notes: origin?.notes ?? {},
					replaces: [],
					unconfirmed: cancelled.flatMap(({ id, wasTried, unconfirmed }) =>
						wasTried ? [id] : unconfirmed,
					),
				};
				if (first) await put({ ...unsent, ...first });
				const write: StoredWrite = {
					...unsent,
					...(first && {
						id: timedName(services),
						position: position + 1,
						base: unsent.id,
					}),
					replaces: [...cancelled.map(({ id }) => id), ...(resolves ? [resolves] : [])],
					draft: draftKey === undefined ? undefined : await drafts.hold(draftKey),
				};
				await put(write, write.replaces);
				await removeReplaced(write).catch(context.reportStorageFailure);
				return write.id;
			}),

		insert: ({ kind, item, payload, base, before }, aheadOf) =>
			inTurn(async () => {
				const { writes } = getState().outbox;
				const at = writes.findIndex(({ id }) => id === aheadOf);
				const next = writes[at]?.position ?? (writes.at(-1)?.position ?? 0) + 2;
				const position = (next + (writes[at - 1]?.position ?? next - 2)) / 2;
				const id = timedName(services);
				const fresh = { wasTried: false, notes: {}, replaces: [], unconfirmed: [] };
				await put({
					id,
					position,
					kind,
					item,
					payload,
					base,
					before,
					status: 'pending',
					...fresh,
				});
				return id;
			}),

		resend: (id) =>
			inTurn(async () => {
				const write = await ifStill('sent', id);
				if (write) await put({ ...write, status: 'pending' });
			}),

		retry: (id) =>
			inTurn(async () => {
				const refused = await ifStill('refused', id);
				if (!refused) return;
				// The server refuses an id that it has settled.
				const write: StoredWrite = {
					...refused,
					id: timedName(services),
					status: 'pending',
					refusal: undefined,
					wasTried: false,
					replaces: [id],
					draft: undefined,
				};
				await put(write, write.replaces);
				await removeReplaced(write).catch(context.reportStorageFailure);
			}),

		amend: (id, change) =>
			inTurn(async () => {
				const write = await ifStill('pending', id);
				if (write) await put({ ...write, ...change });
				return write !== undefined;
			}),

		finish: (id, receipt, refusal) =>
			inTurn(async () => {
				const write = await ifStill('pending', id);
				if (!write) return;
				await receipts.set(id, receipt);
				await put({
					...write,
					...(refusal
						? {
								status: 'refused',
								refusal: { code: refusal.code, message: refusal.message },
							}
						: { status: 'sent', version: receipt.version ?? undefined }),
				});
			}),

		async receiptFor(base) {
			if (typeof base !== 'string') return { version: base, notes: {} };
			// With no version the server refuses an edit as stale, and the words are kept.
			const receipt = await receipts.get(base, receiptSchema).catch(() => undefined);
			return receipt ?? { version: null, notes: {} };
		},

		remove: (ids) =>
			inTurn(async () => {
				await Promise.all(ids.map(drafts.discardEditsOf));
				await records.remove(ids);
				dispatch(writesChanged({ removed: ids }));
			}),

		drain: () => inTurn(async () => undefined),

		mirror: (id) =>
			inTurn(async () => {
				const write = await records.get(id, storedWriteSchema).catch(() => undefined);
				if (!write || !bindWrite(write)) dispatch(writesChanged({ removed: [id] }));
				else dispatch(writesChanged({ put: [write], removed: write.replaces }));
				return write;
			}),
	};
}
