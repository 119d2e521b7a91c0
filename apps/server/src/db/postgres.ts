import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import { SettingError } from '../config';
import { errorCodeOf, type Log } from '../log';

import type { Database } from './database';
import type { Tables } from './tables';

export async function openPostgres(url: string, log: Log): Promise<Database> {
	const pool = new pg.Pool({
		connectionString: url,
		connectionTimeoutMillis: 10_000,
		keepAlive: true,
	});
	// Without listeners, a dropped connection would end the process. A query in flight on it
	// rejects by itself, and the pool replaces it.
	pool.on('error', (error) => log.failure('An idle database connection', error));
	pool.on('connect', (client) => client.on('error', () => undefined));
	try {
		await pool.query('select 1');
	} catch (error) {
		await pool.end();
		const reason = (error instanceof Error && error.message) || errorCodeOf(error);
		throw new SettingError(`Can’t use the PostgreSQL at DATABASE_URL: ${reason}`);
	}
	return {
		kind: 'postgres',
		db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }),
		// Autovacuum reclaims deleted rows.
		scrub: () => Promise.resolve(),
	};
}
