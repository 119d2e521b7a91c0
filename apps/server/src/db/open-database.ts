import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import type { Config } from '../config';
import type { Log } from '../log';

import type { Database } from './database';
import { openPostgres } from './postgres';
import { openSqlite, SQLITE_FILE } from './sqlite';

export async function openDatabase(config: Config, log: Log, inMemory = false): Promise<Database> {
	if (config.DATABASE_URL) return openPostgres(config.DATABASE_URL, log);
	await mkdir(config.DATA_DIR, { recursive: true, mode: 0o700 });
	return openSqlite(inMemory ? ':memory:' : join(config.DATA_DIR, SQLITE_FILE));
}
