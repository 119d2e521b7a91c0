import { plainPhotoPath, type RecordOf, type SyncItem } from '@journal/core';
import { isLocked, keepReadable, keyIdIn, openEntry, type Key } from '@journal/core/sealing';

import type { AccountContext } from '@/store/engine/account-context';
import { UPDATE_NEEDED } from '@/store/engine/app-error';
import { recordOf } from '@/store/engine/copy/months';
import { letScreenDraw } from '@/store/engine/let-screen-draw';

/** Screens get a turn after this many entries. */
const AT_ONCE = 100;

/** Opens each sealed entry once, on its way into the copy, which then keeps it opened. */
export interface Opener {
	open(items: readonly SyncItem[]): Promise<SyncItem[]>;
	/** Those of the items that waited for a key which is here now. */
	openAgain(items: () => readonly SyncItem[]): Promise<SyncItem[]>;
}

const hasCiphertext = (record: unknown): boolean => Object(record).ciphertext !== undefined;

function lockedIn({ kind, record }: SyncItem): RecordOf<'entry'> | undefined {
	const isSealed = kind === 'entry' && hasCiphertext(record);
	return (isSealed && recordOf('entry', record)) || undefined;
}

function namesOnlyPlainPhotos(value: unknown): boolean {
	if (typeof value !== 'object' || value === null) return true;
	return Object.entries(value).every(([name, inner]) =>
		name === 'path' ? plainPhotoPath.safeParse(inner).success : namesOnlyPlainPhotos(inner),
	);
}

/**
 * A server could name a private photo in a record that it can read, and then say that it has lost
 * that record. Putting it back would upload the photo opened.
 */
function requirePlainPhotos({ kind, record }: SyncItem): void {
	const isPlain = kind === 'reveal' || (kind === 'entry' && !hasCiphertext(record));
	if (isPlain && !namesOnlyPlainPhotos(record)) throw UPDATE_NEEDED;
}

/** What the copy keeps when `item` arrives in place of `old`. */
export function readableOver(item: SyncItem, old: SyncItem | undefined): SyncItem {
	const entry = lockedIn(item);
	const before = entry && recordOf('entry', old?.record);
	return entry && before ? { ...item, record: keepReadable(entry, before) } : item;
}

export function createOpener({ keys, services, getState }: AccountContext): Opener {
	let triedWith: unknown;

	async function open(items: readonly SyncItem[]): Promise<SyncItem[]> {
		const opened: SyncItem[] = [];
		let held: Key[] | undefined;
		let count = 0;
		for (const item of items) {
			requirePlainPhotos(item);
			const sealed = lockedIn(item);
			if (!sealed) {
				opened.push(item);
				continue;
			}
			// Without the secure store the entry stays locked, and the rest of the journal goes on.
			held ??= await keys.all().catch(() => {
				triedWith = undefined;
				return [];
			});
			const record = openEntry(held, { ...sealed, id: item.id });
			opened.push({ ...item, record });
			if (!isLocked(record) && ++count % AT_ONCE === 0) await letScreenDraw(services.clock);
		}
		return opened;
	}

	return {
		open,
		async openAgain(items) {
			const { keys: known } = getState().session;
			if (known === triedWith || known.length === 0) return [];
			triedWith = known;
			const isDue = (item: SyncItem): boolean => {
				const { ciphertext, isDamaged } = lockedIn(item) ?? {};
				const keyId = ciphertext && !isDamaged ? keyIdIn(ciphertext) : undefined;
				return known.some(({ id }) => id === keyId);
			};
			return open(items().filter(isDue));
		},
	};
}
