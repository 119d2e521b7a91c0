import type { AnyColumn, InsertObject } from 'kysely';

import type { Db, Tables } from './tables';

/** False, with nothing stored, when a row has this `key` already. */
export async function insertIfNew<Table extends keyof Tables>(
	db: Db,
	table: Table,
	key: readonly AnyColumn<Tables, Table>[],
	row: InsertObject<Tables, Table>,
): Promise<boolean> {
	const insert = db
		.insertInto(table)
		.values(row)
		.onConflict((conflict) => conflict.columns(key).doNothing());
	return (await insert.executeTakeFirstOrThrow()).numInsertedOrUpdatedRows === 1n;
}
