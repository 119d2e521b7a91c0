import { bindWrite, upgradeWrite } from '@/store/all-writes';
import type { AccountContext } from '@/store/engine/account-context';
import type { Drafts } from '@/store/engine/drafts';
import type { Listing } from '@/store/engine/records';

import { writesChanged } from './outbox-slice';
import { replacedBy, type StoredWrite } from './stored-write';
import { writeFolderOf } from './write-folder';

/**
 * At start-up: shows stored writes, and finishes any replacing that a kill cut short. Resolves to
 * the number that cannot be read.
 */
export async function reopenWrites(
	context: AccountContext,
	drafts: Drafts,
	{ found, unreadable }: Listing<StoredWrite>,
): Promise<number> {
	const { dispatch, getState, reportStorageFailure } = context;
	const records = writeFolderOf(context.records, 'outbox');

	async function upgrade(stored: StoredWrite): Promise<StoredWrite[]> {
		const writes = upgradeWrite(stored, context.userId);
		for (const write of writes ?? [])
			await records.setMany([[write.id, write]]).catch(reportStorageFailure);
		return writes ?? [stored];
	}

	const writes = (await Promise.all([...found.values()].map(upgrade))).flat();
	const all = [...getState().outbox.writes, ...writes];
	const replaced = new Set(replacedBy(all));
	const current = writes.filter(({ id }) => !replaced.has(id));
	const known = current.filter((write) => bindWrite(write));
	const spare = all.flatMap(({ id }) => (replaced.has(id) ? id : []));
	await records.remove(spare).catch(reportStorageFailure);
	for (const { draft } of writes)
		if (draft) await drafts.removeStored(draft).catch(reportStorageFailure);
	dispatch(writesChanged({ put: known, removed: spare }));
	return unreadable.length + current.length - known.length;
}
