import type { Viewer } from '../../context';
import type { Tx } from '../../db/transact';
import type { Erasure } from '../feature';

import { authorOfId, removeEntry } from './entry-queries';

export function eraseEntries({ userId, keeperIds, inBatches }: Erasure): Promise<void> {
	return inBatches('entries', async (tx, ids) => {
		// Given the author as well, SQLite would read all their entries for each batch.
		const rows = tx.db.selectFrom('entries').select(['id', 'author_id']).where('id', 'in', ids);
		const own = (await rows.execute()).flatMap((row) =>
			row.author_id === userId ? row.id : [],
		);
		if (own.length > 0) await tx.db.deleteFrom('entries').where('id', 'in', own).execute();
		tx.changed(keeperIds, 'entry', own);
	});
}

export async function noteLostDeletion(
	{ db }: Tx,
	viewer: Viewer,
	{ kind, id }: { kind: string; id: string },
): Promise<void> {
	if (kind === 'entry' && !(await authorOfId(db, id)))
		await removeEntry(db, { id, author_id: viewer.id });
}
