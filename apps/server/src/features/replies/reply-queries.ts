import type { SelectQueryBuilder } from 'kysely';

import { insertIfNew } from '../../db/insert-if-new';
import type { Db, Tables } from '../../db/tables';

import type { ReplyRow } from './tables';

export type Replies = SelectQueryBuilder<Tables, 'replies', object>;
export type ReplyKey = readonly [createdAt: string, id: string];

export function keyOfReply(row: ReplyRow): ReplyKey {
	return [row.created_at, row.id];
}

export function findReplies(db: Db, ids: readonly string[]): Promise<ReplyRow[]> {
	return db.selectFrom('replies').selectAll().where('id', 'in', ids).execute();
}

export function openReplies(db: Db, by: 'subject_id' | 'circle_id', id: string): Replies {
	return db.selectFrom('replies').where(by, '=', id).where('state', '=', 'open');
}

/** Oldest first. */
export function pageOfReplies(
	replies: Replies,
	after: ReplyKey | null,
	limit: number,
): Promise<ReplyRow[]> {
	return replies
		.selectAll()
		.where(({ eb, refTuple, tuple }) =>
			eb(refTuple('created_at', 'id'), '>', tuple(...(after ?? ['', '']))),
		)
		.orderBy('created_at')
		.orderBy('id')
		.limit(limit)
		.execute();
}

export function ownReplies(
	db: Db,
	userId: string,
	circleId: string,
	states: readonly ReplyRow['state'][],
): Replies {
	return db
		.selectFrom('replies')
		.where('author_id', '=', userId)
		.where('circle_id', '=', circleId)
		.where('state', 'in', states);
}

/** By id: the opening of an entry, a memory's title or a question's wording. */
export async function headingsOf(db: Db, ids: readonly string[]): Promise<Map<string, string>> {
	if (ids.length === 0) return new Map();
	const rows = await db
		.selectFrom('entries')
		.select(['id', 'excerpt as heading'])
		.where('id', 'in', ids)
		.where('circle_id', 'is not', null)
		.unionAll(
			db.selectFrom('reveals').select(['id', 'topic as heading']).where('id', 'in', ids),
		)
		.execute();
	return new Map(rows.map(({ id, heading }) => [id, heading]));
}

export async function latestReplyTime(db: Db, subjectId: string): Promise<string | undefined> {
	const latest = openReplies(db, 'subject_id', subjectId).orderBy('created_at', 'desc').limit(1);
	return (await latest.select('created_at').executeTakeFirst())?.created_at;
}

/** False when the id is taken. */
export function addReply(db: Db, row: ReplyRow): Promise<boolean> {
	return insertIfNew(db, 'replies', ['id'], row);
}

export async function changeReply(db: Db, id: string, change: Partial<ReplyRow>): Promise<void> {
	await db.updateTable('replies').set(change).where('id', '=', id).execute();
}

/** Gives the ids of those that were open. */
export async function closeRepliesTo(db: Db, subjectIds: readonly string[]): Promise<string[]> {
	const closed = await db
		.updateTable('replies')
		.set({ state: 'closed' })
		.where('subject_id', 'in', subjectIds)
		.where('state', '=', 'open')
		.returning('id')
		.execute();
	return closed.map(({ id }) => id).sort();
}

export async function removeReplies(db: Db, ids: readonly string[]): Promise<void> {
	if (ids.length > 0) await db.deleteFrom('replies').where('id', 'in', ids).execute();
}
