import { sql } from 'kysely';

import type { Db } from './tables';

// PostgreSQL takes 65,535 parameters in one statement.
const ROWS_PER_INSERT = 500;

/** Each table comes after those that it refers to. */
async function tablesInOrder(sqlite: Db): Promise<string[]> {
	const ordered = new Set<string>();
	async function visit(table: string): Promise<void> {
		const parents = sql<{ name: string }>`select "table" as name
			from pragma_foreign_key_list(${table}) where "table" != ${table}`;
		for (const { name } of (await parents.execute(sqlite)).rows) await visit(name);
		ordered.add(table);
	}
	for (const { name } of await sqlite.introspection.getTables()) await visit(name);
	return [...ordered];
}

async function copyTable(sqlite: Db, postgres: Db, name: string): Promise<void> {
	const table = sql.table(name);
	for (let after = 0; ;) {
		const page = sql<{ rowid: number }>`select rowid, * from ${table}
			where rowid > ${after} order by rowid limit ${ROWS_PER_INSERT}`;
		const { rows } = await page.execute(sqlite);
		const last = rows.at(-1);
		if (!last) return;
		const columns = Object.keys(last).slice(1).map(sql.ref);
		const values = rows.map((row) => sql`(${sql.join(Object.values(row).slice(1))})`);
		const insert = sql`insert into ${table} (${sql.join(columns)}) values ${sql.join(values)}`;
		await insert.execute(postgres);
		after = last.rowid;
	}
}

/** Both have to be at the same migration. What an earlier, empty start left there is replaced. */
export async function copyToPostgres(sqlite: Db, postgres: Db): Promise<void> {
	const tables = await tablesInOrder(sqlite);
	for (const name of tables.toReversed())
		await sql`delete from ${sql.table(name)}`.execute(postgres);
	for (const name of tables) await copyTable(sqlite, postgres, name);
}
