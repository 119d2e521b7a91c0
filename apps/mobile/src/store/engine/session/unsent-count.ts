import { differenceSchema, differencesOf } from '@/store/engine/healing/differences';
import { storedWriteSchema } from '@/store/engine/outbox/stored-write';
import { writeFolderOf } from '@/store/engine/outbox/write-folder';
import type { Records } from '@/store/engine/records';

/**
 * How many drafts and changes of an account exist only on this device. It reads the device's
 * storage, so that it counts what another browser tab wrote and what this app cannot read.
 * `openDrafts` covers those that a full device could not store.
 */
export async function countUnsent(account: Records, openDrafts = 0): Promise<number> {
	const drafts = await account.folder('drafts').names();
	const { found, unreadable } = await writeFolderOf(account, 'outbox').list(storedWriteSchema);
	const writes = [...found.values()].filter(({ status }) => status !== 'sent');
	const { found: differences } = await differencesOf(account).list(differenceSchema);
	const held = [...differences.values()].filter(({ kind, held }) => held && kind !== 'me');
	return Math.max(drafts.length, openDrafts) + writes.length + unreadable.length + held.length;
}
