import { CompiledQuery, Kysely } from 'kysely';

import type { Tables } from './tables';

const MAX_MERGED = 6;

type MergedRow = Record<string, string | null>;

interface Merge {
	readonly queries: CompiledQuery[];
	/** Column `s0` holds the rows of the first query as JSON, and so on. A lone query has none. */
	readonly row: Promise<MergedRow | undefined>;
}

const texts = new Map<string, string>();

function mergedText(queries: readonly CompiledQuery[]): string {
	let before = 0;
	const parts = queries.map(({ sql, parameters }, at) => {
		const renumbered = sql.replace(/\$(\d+)/g, (_, number) => `$${before + Number(number)}`);
		before += parameters.length;
		return `s${at} as (${renumbered})`;
	});
	const columns = queries.map((_, at) => `(select json_agg(s${at})::text from s${at}) as s${at}`);
	return `with ${parts.join(', ')} select ${columns.join(', ')}`;
}

function merged(queries: readonly CompiledQuery[]): CompiledQuery<MergedRow> {
	const key = queries.map(({ sql }) => sql).join(';');
	const text = texts.get(key) ?? mergedText(queries);
	texts.set(key, text);
	const parameters = queries.flatMap((query) => query.parameters);
	return CompiledQuery.raw(text, parameters);
}

/** A transaction on PostgreSQL, where several queries can run as the parts of one `with`. */
export class MergingTransaction extends Kysely<Tables> {
	#open: Merge | undefined;

	#start(): Merge {
		const queries: CompiledQuery[] = [];
		const row = new Promise((resolve) => process.nextTick(resolve)).then(async () => {
			if (this.#open?.queries === queries) this.#open = undefined;
			if (queries.length === 1) return undefined;
			return (await this.executeQuery(merged(queries))).rows[0];
		});
		return { queries, row };
	}

	/** Runs the query at the end of this turn, in one statement with the others that are given. */
	async merge<Row>(query: CompiledQuery<Row>): Promise<Row[]> {
		const { queries, row } = (this.#open ??= this.#start());
		const at = queries.push(query) - 1;
		if (queries.length === MAX_MERGED) this.#open = undefined;
		const all = await row;
		return all ? JSON.parse(all[`s${at}`] ?? '[]') : (await this.executeQuery(query)).rows;
	}
}
