import {
	PostgresIntrospector,
	sql,
	type Compilable,
	type CompiledQuery,
	type QueryResult,
	type RawBuilder,
} from 'kysely';

import type { Database } from './database';
import type { Db } from './tables';

class Blank<Args> {
	constructor(readonly fill: (args: Args) => unknown) {}
}

export type Arg<Args> = <Name extends keyof Args>(name: Name) => RawBuilder<Args[Name]>;

/**
 * For the few queries of every request or write, which take longer to build than to run. `build`
 * runs once for each kind of database, with `arg('name')` in place of each value.
 */
export function compiledOnce<Args, Row>(
	build: (db: Db, arg: Arg<Args>, kind: Database['kind']) => Compilable<Row>,
): (db: Db, args: Args) => Promise<QueryResult<Row>> {
	const compiled: Partial<Record<Database['kind'], CompiledQuery<Row>>> = {};
	const arg: Arg<Args> = (name) => sql`${new Blank<Args>((args) => args[name])}`;
	return (db, args) => {
		const kind = db.introspection instanceof PostgresIntrospector ? 'postgres' : 'sqlite';
		const query = (compiled[kind] ??= build(db, arg, kind).compile());
		const parameters = query.parameters.map((one) =>
			one instanceof Blank ? one.fill(args) : one,
		);
		return db.executeQuery({ ...query, parameters });
	};
}
