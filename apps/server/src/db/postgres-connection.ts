import type { CompiledQuery, DatabaseConnection, QueryResult } from 'kysely';
import pg from 'pg';

import { errorCodeOf } from '../log';

// A list in a query makes a new text for each length, so long ones are not worth keeping.
const MAX_PREPARED_PARAMETERS = 24;
/** A migration has changed the columns that a prepared statement returns. */
const STALE_STATEMENT = '0A000';

const names = new Map<string, string>();

function nameOf({ sql, parameters }: CompiledQuery): string | undefined {
	if (parameters.length === 0 || parameters.length > MAX_PREPARED_PARAMETERS) return undefined;
	if (!names.has(sql)) names.set(sql, `s${names.size}`);
	return names.get(sql);
}

/** Given as an object, the statement would be deep-copied by pg on every call. */
function run(client: pg.PoolClient, query: CompiledQuery): Promise<pg.ResultBuilder> {
	return new Promise((resolve, reject) => {
		const statement = new pg.Query(query.sql, [...query.parameters], (error, result) =>
			error ? reject(error) : resolve(result),
		);
		client.query(Object.assign(statement, { name: nameOf(query) }));
	});
}

/**
 * A loan of one of the pool's connections. Each statement is prepared once per connection, and
 * statements that are started together leave in one packet and run in that order.
 */
export class PostgresConnection implements DatabaseConnection {
	#client: pg.PoolClient | undefined;
	#isSpoilt = false;

	constructor(client: pg.PoolClient) {
		this.#client = client;
	}

	async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
		const client = this.#client;
		if (!client) throw new Error('The transaction has ended.');
		const { stream } = client.connection;
		stream.cork();
		process.nextTick(() => stream.uncork());
		try {
			const { command, rows, rowCount } = await run(client, query);
			// This is how PostgreSQL answers the commit of a transaction in which anything failed.
			if (command === 'ROLLBACK' && query.sql === 'commit')
				throw new Error('The transaction was rolled back.');
			return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
		} catch (error) {
			this.#isSpoilt ||= query.sql === 'rollback' || errorCodeOf(error) === STALE_STATEMENT;
			// Otherwise the log would show only the socket that the error came from.
			if (error instanceof Error) Error.captureStackTrace(error);
			throw error;
		}
	}

	streamQuery(): never {
		throw new Error('Read long results a page at a time.');
	}

	release(): void {
		this.#client?.release(this.#isSpoilt);
		this.#client = undefined;
	}
}
