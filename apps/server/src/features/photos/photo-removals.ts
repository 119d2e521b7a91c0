import type { Db } from '../../db/tables';
import type { Tx } from '../../db/transact';

/** Tells these users' devices that a photo which they may have cached is no longer theirs to see. */
export async function announcePhotoRemoval(tx: Tx, userIds: readonly string[]): Promise<void> {
	if (userIds.length === 0) return;
	await tx.db
		.insertInto('photo_removals')
		.values(userIds.map((user_id) => ({ user_id, total: 1 })))
		.onConflict((conflict) =>
			conflict
				.column('user_id')
				.doUpdateSet((eb) => ({ total: eb('photo_removals.total', '+', 1) })),
		)
		.execute();
	tx.signal(userIds, 'me');
}

export async function photoRemovalsOf(db: Db, userId: string): Promise<number> {
	const row = db.selectFrom('photo_removals').select('total').where('user_id', '=', userId);
	return (await row.executeTakeFirst())?.total ?? 0;
}
