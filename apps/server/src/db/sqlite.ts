import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, sql } from 'kysely';

import type { Database } from './database';
import type { Tables } from './tables';

export const SQLITE_FILE = 'journal.sqlite';

const MAX_STATEMENTS = 1000;

export function openSqlite(file: string): Database {
	const sqlite = new Sqlite(file);
	// A reopened WAL file falls back to synchronous=NORMAL, so these are set on every open.
	sqlite.pragma('journal_mode = WAL');
	sqlite.pragma('synchronous = FULL');
	sqlite.pragma('secure_delete = ON');
	sqlite.pragma('foreign_keys = ON');

	const statements = new Map<string, Sqlite.Statement>();
	function prepare(text: string): Sqlite.Statement {
		// On a full disk SQLite rolls back by itself, and a second rollback would hide the cause.
		if (text === 'rollback' && !sqlite.inTransaction) return prepare('select 1');
		if (statements.size >= MAX_STATEMENTS) statements.clear();
		const statement = statements.get(text) ?? sqlite.prepare(text);
		statements.set(text, statement);
		return statement;
	}

	const database = { prepare, close: () => sqlite.close() };
	const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
	return {
		kind: 'sqlite',
		db,
		transaction: (work) => db.transaction().execute(work),
		scrub: async () => void (await sql`pragma wal_checkpoint(truncate)`.execute(db)),
	};
}
