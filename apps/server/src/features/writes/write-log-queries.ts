import type { Db, WriteRow } from '../../db/tables';

/** Resolves to the number of rows that were new. */
export async function addWrites(db: Db, rows: readonly WriteRow[]): Promise<number> {
	const result = await db
		.insertInto('writes')
		.values(rows)
		.onConflict((conflict) => conflict.doNothing())
		.executeTakeFirstOrThrow();
	return Number(result.numInsertedOrUpdatedRows);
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
