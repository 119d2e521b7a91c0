import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import type { Log } from '../log';

import type { Database } from './database';
import type { Tables } from './tables';

export function openPostgres(url: string, log: Log): Database {
	const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000 });
	// Without listeners, a dropped connection would end the process. A query in flight on it
	// rejects by itself, and the pool replaces it.
	pool.on('error', (error) => log.failure('An idle database connection', error));
	pool.on('connect', (client) => client.on('error', () => undefined));
	return {
		kind: 'postgres',
		db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }),
		// Autovacuum reclaims deleted rows.
		scrub: () => Promise.resolve(),
	};
}
