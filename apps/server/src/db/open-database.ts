import { existsSync } from 'node:fs';
import { appendFile, mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { keepToOwner } from '../adapters/owner-only';
import type { Config } from '../config';
import type { Log } from '../log';

import type { Database } from './database';
import { openPostgres } from './postgres';
import { openSqlite, SQLITE_FILE } from './sqlite';

export async function openDatabase(config: Config, log: Log, inMemory = false): Promise<Database> {
	if (config.DATABASE_URL) return openPostgres(config.DATABASE_URL, log);
	await mkdir(config.DATA_DIR, { recursive: true, mode: 0o700 });
	if (inMemory) return openSqlite(':memory:');

	const file = join(config.DATA_DIR, SQLITE_FILE);
	// SQLite would make it readable by all, and gives its side files the mode of this one.
	if (!existsSync(file)) await appendFile(file, '', { mode: 0o600 });
	for (const suffix of ['', '-wal', '-shm']) await keepToOwner(file + suffix, 0o600, log);
	return openSqlite(file);
}
