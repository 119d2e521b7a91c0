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
	upTo?: { position: number; time?: number },
): Promise<LoggedChange | undefined> {
	const latest = changesOf(db, userId).select(LOGGED).orderBy('position', 'desc').limit(1);
	if (!upTo) return latest.executeTakeFirst();
	const earlier = latest.where('position', '<=', upTo.position);
	if (upTo.time === undefined) return earlier.executeTakeFirst();
	// A stamp begins with its time, so stamps sort by time.
	return earlier.where('stamp', '<', `${upTo.time + 1}`).executeTakeFirst();
}

export async function userIdsAfter(db: Db, after: string): Promise<string[]> {
	const users = db.selectFrom('users').select('id').where('id', '>', after);
	return (await users.orderBy('id').limit(1000).execute()).map(({ id }) => id);
}

/** Removes the changes from before `time` whose record a later change names too. */
export async function removeSuperseded(db: Db, userId: string, time: number): Promise<void> {
	await sql`delete from changes where user_id = ${userId} and position in (
		select position from (
			select position, stamp, max(position) over (partition by kind, record_id) as latest
			from changes where user_id = ${userId}
		) as own where position < latest and stamp < ${String(time)}
	)`.execute(db);
}

/** Starts with the change at `position` itself, unless that has been pruned. */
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
