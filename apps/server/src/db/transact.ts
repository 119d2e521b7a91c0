import {
	changeKindField,
	ERASED_PARTNER,
	LEFT_CIRCLE,
	type ChangeKind,
	type RecordKind,
} from '@journal/core';

import type { Context } from '../context';

import { appendChanges, keyOfChange, type Change } from './change-log';
import type { Database } from './database';
import type { Db } from './tables';

type ChangedKind = RecordKind | typeof LEFT_CIRCLE | typeof ERASED_PARTNER;

/** What a socket calls a change to each kind of record. */
const SIGNALS: Readonly<Record<ChangedKind, readonly ChangeKind[]>> = {
	me: ['me'],
	notices: ['me'],
	billing: ['me'],
	sessions: ['me'],
	entry: ['entries'],
	mood: ['moods'],
	reveal: ['memories', 'questions'],
	reply: ['replies'],
	letter: ['letters'],
	event: ['events'],
	spin: ['events'],
	idea: ['ideas'],
	insight: ['insights'],
	[LEFT_CIRCLE]: changeKindField.options,
	[ERASED_PARTNER]: changeKindField.options,
};

/** One transaction. Inside it, query only through `tx.db`: SQLite has a single connection. */
export interface Tx {
	readonly ctx: Context;
	readonly db: Db;
	readonly now: Date;
	/**
	 * Says that these records were made, changed or removed. It adds them to these users' feeds, and
	 * signals their sockets after the commit. Name exactly the users who can see the difference.
	 */
	changed(userIds: readonly string[], kind: ChangedKind, ids: readonly string[]): void;
	/**
	 * Adds what has changed so far to the feeds now, in the round trip of steps started with it. That
	 * is otherwise the last step. After it, wait for no row that another transaction may hold.
	 */
	fillFeeds(): Promise<void>;
	/** Only signals the sockets. That is enough for `me`, which the feed compares by itself. */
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
	const changes = new Map<string, Change>();
	const signals = new Map<string, ChangeKind[]>();
	const signal: Tx['signal'] = (userIds, ...kinds) => {
		for (const id of userIds) signals.set(id, [...new Set(signals.get(id)), ...kinds]);
	};
	const changed: Tx['changed'] = (userIds, kind, ids) => {
		for (const user_id of userIds)
			for (const record_id of ids) {
				const change = { user_id, kind, record_id };
				changes.set(keyOfChange(change), change);
			}
		if (ids.length > 0) signal(userIds, ...SIGNALS[kind]);
	};

	const result = await ctx.database.transaction(async (db) => {
		function fillFeeds(): Promise<void> {
			const named = [...changes.values()];
			changes.clear();
			return appendChanges(db, named, ctx.clock());
		}
		const value = await work({
			ctx,
			db,
			now: ctx.clock(),
			changed,
			fillFeeds,
			signal,
			afterCommit: (action) => actions.push(action),
			locking: (query) => lockingOn(ctx.database.kind, query),
		});
		await fillFeeds();
		return value;
	});
	// One message each, in a fixed order, which tells nothing of how the change came about.
	for (const [userId, kinds] of signals)
		ctx.live.publish(
			[userId],
			changeKindField.options.filter((kind) => kinds.includes(kind)),
		);
	for (const action of actions) action();
	return result;
}
