import {
	Kysely,
	PostgresDialect,
	sql,
	type PostgresCursor,
	type PostgresPoolClient,
	type PostgresQueryResult,
} from 'kysely';
import pg from 'pg';

import { SettingError } from '../config';
import { errorCodeOf, type Log } from '../log';

import type { Database } from './database';
import { GatheringSocket } from './gathering-socket';
import { MergingTransaction } from './merging-transaction';
import { pipelined } from './pipelined';
import type { Db, Tables } from './tables';

// A list in a query makes a new text for each length, so long ones are not worth keeping.
const MAX_PREPARED_PARAMETERS = 40;
/** A migration has changed the columns that a prepared statement returns. */
const STALE_STATEMENT = '0A000';

const names = new Map<string, string>();

function nameOf(text: string, values: readonly unknown[]): string | undefined {
	// Without a name, `begin` would leave by itself, ahead of the statements that follow it.
	if (text === 'begin') return text;
	if (values.length === 0 || values.length > MAX_PREPARED_PARAMETERS) return undefined;
	if (!names.has(text)) names.set(text, `s${names.size}`);
	return names.get(text);
}

/** Names each statement, which Kysely does not, so that pg prepares it once per connection. */
async function borrowClient(pool: pg.Pool): Promise<PostgresPoolClient> {
	const client = await pool.connect();
	let isStale = false;

	function query<Row>(
		text: string,
		values: readonly unknown[],
	): Promise<PostgresQueryResult<Row>>;
	function query<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
	function query(text: string | object, values: readonly unknown[] = []): unknown {
		if (typeof text !== 'string') throw new Error('Read long results a page at a time.');
		// With pg's own promise, rows outlive young collections, and a page costs up to twice the CPU.
		return new Promise((resolve, reject) => {
			const statement = new pg.Query(text, [...values], (error, result) => {
				if (errorCodeOf(error) === STALE_STATEMENT) isStale = true;
				if (error) reject(error);
				else resolve(result);
			});
			// Given the name in a config object, pg would copy that object, which is slow.
			client.query(Object.assign(statement, { name: nameOf(text, values) }));
		});
	}
	return { query, release: (isBroken) => client.release(isBroken || isStale) };
}

/** Kysely's own transaction waits for each reply before it sends the next statement. */
async function pipelinedTransaction<Result>(
	client: PostgresPoolClient,
	work: (db: Db) => Promise<Result>,
): Promise<Result> {
	let hasEnded = false;
	let isBroken = false;
	const shared = { query: client.query, release: () => undefined };
	const pool = {
		connect: async () =>
			hasEnded ? Promise.reject(new Error('The transaction has ended.')) : shared,
		end: async () => undefined,
	};
	const db = new MergingTransaction({ dialect: new PostgresDialect({ pool }) });
	try {
		const [, result] = await pipelined([client.query('begin', []), work(db)]).finally(() => {
			hasEnded = true;
		});
		const { command } = await client.query('commit', []);
		// This is how PostgreSQL answers the commit of a transaction in which anything failed.
		if (command === 'ROLLBACK') throw new Error('The transaction was rolled back.');
		return result;
	} catch (error) {
		// A connection that cannot roll back is closed, which has the same effect.
		await client.query('rollback', []).catch(() => (isBroken = true));
		throw error;
	} finally {
		client.release(isBroken);
	}
}

export async function openPostgres(url: string, log: Log): Promise<Database> {
	const pool = new pg.Pool({
		connectionString: url,
		connectionTimeoutMillis: 10_000,
		// A connection takes its prepared statements with it.
		idleTimeoutMillis: 600_000,
		keepAlive: true,
		pipeline: true,
		stream: () => new GatheringSocket(),
	});
	// Without listeners, a dropped connection would end the process. A query in flight on it
	// rejects by itself, and the pool replaces it.
	pool.on('connect', (client) => client.on('error', () => undefined));
	pool.on('error', (error) => log.failure('An idle database connection', error));
	const lender = { connect: () => borrowClient(pool), end: () => pool.end() };
	const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: lender }) });
	try {
		await sql`select 1`.execute(db);
	} catch (error) {
		await db.destroy();
		const reason = (error instanceof Error && error.message) || errorCodeOf(error);
		throw new SettingError(`Can’t use the PostgreSQL at DATABASE_URL: ${reason}`);
	}
	return {
		kind: 'postgres',
		db,
		transaction: async (work) => pipelinedTransaction(await borrowClient(pool), work),
		// Autovacuum reclaims deleted rows.
		scrub: async () => undefined,
	};
}
