import { sql, type AliasableExpression } from 'kysely';

import type { ChangeRow, Db } from '../../db/tables';

import type { Listed } from './feed-kind';

export type LoggedChange = Omit<ChangeRow, 'user_id'>;

function changesOf(db: Db, userId: string) {
	return db.selectFrom('changes').where('user_id', '=', userId);
}

const LOGGED = ['position', 'stamp', 'kind', 'record_id'] as const;

export function latestChange(
	db: Db,
	userId: string,
	upTo?: { position: number; time: number },
): Promise<LoggedChange | undefined> {
	const latest = changesOf(db, userId).select(LOGGED).orderBy('position', 'desc').limit(1);
	if (!upTo) return latest.executeTakeFirst();
	// A stamp begins with its time, so stamps sort by time.
	return latest
		.where('position', '<=', upTo.position)
		.where('stamp', '<', `${upTo.time + 1}`)
		.executeTakeFirst();
}

/** Starts with the change at `position` itself. */
export function changesFrom(
	db: Db,
	userId: string,
	position: number,
	limit: number,
): Promise<LoggedChange[]> {
	return changesOf(db, userId)
		.select(LOGGED)
		.where('position', '>=', position)
		.orderBy('position')
		.limit(limit)
		.execute();
}

export async function isNamedInFeed(
	db: Db,
	userId: string,
	{ kind, id }: { kind: string; id: string },
): Promise<boolean> {
	const named = changesOf(db, userId).where('kind', '=', kind).where('record_id', '=', id);
	return (await named.select('position').limit(1).executeTakeFirst()) !== undefined;
}

/** Ids of a kind that the user's changes name and that no list holds any more, in order. */
export async function unlistedIds(
	db: Db,
	{ userId, kind }: { userId: string; kind: string },
	lists: readonly AliasableExpression<Listed>[],
): Promise<string[]> {
	const named = changesOf(db, userId).select('record_id').distinct().where('kind', '=', kind);
	const listed = lists.map((list) => sql` except select id from ${list.as('list')}`);
	const query = sql<{ record_id: string }>`select record_id from ${named.as('named')}
		${sql.join(listed, sql``)} order by 1`;
	return (await query.execute(db)).rows.map((row) => row.record_id);
}

export async function latestListed(
	db: Db,
	list: AliasableExpression<Listed>,
	before: Listed,
	limit: number,
): Promise<Listed[]> {
	const query = sql<Listed>`select id, at from ${list.as('list')}
		where at <= ${before.at} and (at < ${before.at} or id < ${before.id})
		order by at desc, id desc limit ${limit}`;
	return (await query.execute(db)).rows;
}
