import type { ChangeKind } from '@journal/core';

import type { Context } from '../context';

import type { Database } from './database';
import type { Db } from './tables';

/** One transaction. Inside it, query only through `tx.db`: SQLite has a single connection. */
export interface Tx {
	readonly ctx: Context;
	readonly db: Db;
	readonly now: Date;
	/** Tells these users' open sockets what changed, once the transaction has committed. */
	signal(userIds: readonly string[], ...kinds: ChangeKind[]): void;
	afterCommit(action: () => void): void;
	/** Locks the selected rows until the end. SQLite runs one transaction at a time anyway. */
	locking<Query extends { forNoKeyUpdate(): Query }>(query: Query): Query;
}

export function lockingOn<Query extends { forNoKeyUpdate(): Query }>(
	kind: Database['kind'],
	query: Query,
): Query {
	return kind === 'postgres' ? query.forNoKeyUpdate() : query;
}

export async function transact<Result>(
	ctx: Context,
	work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
	const actions: (() => void)[] = [];
	const result = await ctx.database.transaction((db) =>
		work({
			ctx,
			db,
			now: ctx.clock(),
			signal: (userIds, ...kinds) => actions.push(() => ctx.live.publish(userIds, kinds)),
			afterCommit: (action) => actions.push(action),
			locking: (query) => lockingOn(ctx.database.kind, query),
		}),
	);
	for (const action of actions) action();
	return result;
}
