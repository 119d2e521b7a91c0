import { sql } from 'kysely';

import type { Db, Tables } from './tables';

/** Small enough that other requests hardly notice a transaction of this many rows. */
export const BATCH_ROWS = 100;

/** Deletes a batch of the rows that match, and gives their keys. `key` is the primary key. */
export async function deleteSome<
	Table extends keyof Tables,
	Key extends keyof Tables[Table] & string,
>(
	db: Db,
	table: Table,
	key: readonly Key[],
	match: Partial<Tables[Table]>,
): Promise<Pick<Tables[Table], Key>[]> {
	const tests = Object.entries(match).map(([name, value]) => sql`${sql.ref(name)} = ${value}`);
	const columns = sql.join(key.map((name) => sql.ref(name)));
	const some = sql`select ${columns} from ${sql.table(table)}
		where ${sql.join(tests, sql` and `)} limit ${sql.lit(BATCH_ROWS)}`;
	const query = sql<Pick<Tables[Table], Key>>`delete from ${sql.table(table)}
		where (${columns}) in (${some}) returning ${columns}`;
	return (await query.execute(db)).rows;
}
