import {
	PostgresIntrospector,
	sql,
	type Compilable,
	type CompiledQuery,
	type QueryResult,
	type RawBuilder,
} from 'kysely';

import type { Database } from './database';
import { MergingTransaction } from './merging-transaction';
import type { Db } from './tables';

class Blank<Args> {
	constructor(readonly fill: (args: Args) => unknown) {}
}

/** Stands for a value, by its name among the arguments or by a function that picks it out. */
export interface Arg<Args> {
	<Name extends keyof Args>(name: Name): RawBuilder<Args[Name]>;
	<Value>(pick: (args: Args) => Value | undefined): RawBuilder<Value>;
}

type Build<Args, Row> = (
	db: Db,
	arg: Arg<Args>,
	kind: Database['kind'],
) => Compilable<Row> | RawBuilder<Row>;

function kindOf(db: Db): Database['kind'] {
	const isPostgres =
		db instanceof MergingTransaction || db.introspection instanceof PostgresIntrospector;
	return isPostgres ? 'postgres' : 'sqlite';
}

function template<Args, Row>(build: Build<Args, Row>): (db: Db, args: Args) => CompiledQuery<Row> {
	const compiled: Partial<Record<Database['kind'], CompiledQuery<Row>>> = {};
	const arg = <Value>(from: keyof Args | ((args: Args) => unknown)): RawBuilder<Value> =>
		sql`${new Blank<Args>(typeof from === 'function' ? from : (args) => args[from])}`;
	return (db, args) => {
		const kind = kindOf(db);
		const query = (compiled[kind] ??= build(db, arg, kind).compile(db));
		const parameters = query.parameters.map((one) =>
			one instanceof Blank ? one.fill(args) : one,
		);
		return { ...query, parameters };
	};
}

/**
 * For the few queries of every request or write, which take longer to build than to run. `build`
 * runs once for each kind of database, with `arg('name')` in place of each value.
 */
export function compiledOnce<Args, Row>(
	build: Build<Args, Row>,
): (db: Db, args: Args) => Promise<QueryResult<Row>> {
	const fill = template(build);
	return (db, args) => db.executeQuery(fill(db, args));
}

/**
 * Like `compiledOnce`. In a transaction on PostgreSQL, those that are started together become one
 * statement, which runs after anything else that was started with them. They do not see each
 * other's rows, so use it only where that cannot matter. A write needs a `returning`.
 */
export function mergeable<Args, Row>(
	build: Build<Args, Row>,
): (db: Db, args: Args) => Promise<Row[]> {
	const fill = template(build);
	return async (db, args) =>
		db instanceof MergingTransaction
			? db.merge(fill(db, args))
			: (await db.executeQuery(fill(db, args))).rows;
}

/**
 * For a query whose text depends on a shape, such as the length of a list. One is kept for each
 * shape, so there may be only so many shapes.
 */
export function forEachShape<Shape, Query>(make: (shape: Shape) => Query): (shape: Shape) => Query {
	const made = new Map<string, Query>();
	return (shape) => {
		const key = JSON.stringify(shape);
		const query = made.get(key) ?? make(shape);
		made.set(key, query);
		return query;
	};
}

/** A list of `length` values, as `pick` finds them among the arguments. */
export function argList<Args, Value>(
	arg: Arg<Args>,
	length: number,
	pick: (args: Args) => readonly Value[] | null | undefined,
): RawBuilder<Value>[] {
	return Array.from({ length }, (_, at) => arg((args) => pick(args)?.[at]));
}
