import { sql } from 'kysely';

import type { Context } from '../context';
import { readVersionFloor } from '../db/versions';
import { markRestored } from '../features/restores/restore-service';

export interface Snapshot {
	/** Puts the rows back under the running server, as a rolled-back disk would. */
	rewind(): Promise<void>;
	/** Also does what the `restore` command does. */
	restore(): Promise<void>;
}

/** Every row, on either database. The photo files stay where they are. */
export async function takeSnapshot(ctx: Context): Promise<Snapshot> {
	const names = (await ctx.db.introspection.getTables()).map(({ name }) => name);
	const tables = await ctx.database.transaction((db) =>
		Promise.all(
			names.map(async (name) => {
				const table = sql.table(name);
				return {
					table,
					rows: (await sql<object>`select * from ${table}`.execute(db)).rows,
				};
			}),
		),
	);
	const anyOrder = {
		sqlite: sql`pragma defer_foreign_keys = on`,
		postgres: sql`set local session_replication_role = replica`,
	}[ctx.database.kind];

	async function putBack(isMarked: boolean): Promise<void> {
		await ctx.database.transaction(async (db) => {
			await anyOrder.execute(db);
			for (const { table } of tables) await sql`delete from ${table}`.execute(db);
			for (const { table, rows } of tables)
				for (const row of rows)
					await sql`insert into ${table} values (${sql.join(Object.values(row))})`.execute(
						db,
					);
		});
		if (isMarked) await markRestored(ctx.db, ctx.features, ctx.clock());
		// A real server reads this as it starts.
		ctx.versionFloor = await readVersionFloor(ctx.db);
	}
	return { rewind: () => putBack(false), restore: () => putBack(true) };
}
