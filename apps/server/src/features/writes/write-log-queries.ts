import { mergeable, type Arg } from '../../db/compiled';
import type { Db, WriteRow } from '../../db/tables';

const insertWrite = mergeable((db, arg: Arg<WriteRow>) =>
	db
		.insertInto('writes')
		.values({
			user_id: arg('user_id'),
			id: arg('id'),
			version: arg('version'),
			created_at: arg('created_at'),
		})
		.onConflict((conflict) => conflict.doNothing())
		.returning('id'),
);

/** False when it is there already. */
export async function addWrite(db: Db, row: WriteRow): Promise<boolean> {
	return (await insertWrite(db, row)).length === 1;
}

export async function highestVersion(
	db: Db,
	userId: string,
	ids: readonly string[],
): Promise<number | null> {
	const { version } = await db
		.selectFrom('writes')
		.select(({ fn }) => fn.max('version').as('version'))
		.where('user_id', '=', userId)
		.where('id', 'in', ids)
		.executeTakeFirstOrThrow();
	return version;
}

export async function removeWritesBefore(db: Db, instant: string): Promise<void> {
	await db.deleteFrom('writes').where('created_at', '<', instant).execute();
}
