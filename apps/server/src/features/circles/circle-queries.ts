import { sql } from 'kysely';

import { compiledOnce, type Arg } from '../../db/compiled';
import { insertIfNew } from '../../db/insert-if-new';
import type { CircleRow, Db, PairCodeRow, UserRow } from '../../db/tables';
import { lockingOn, type Tx } from '../../db/transact';

export function findCircle(db: Db, id: string): Promise<CircleRow | undefined> {
	return db.selectFrom('circles').selectAll().where('id', '=', id).executeTakeFirst();
}

const lockedCircle = compiledOnce((db, arg: Arg<{ id: string }>, kind) =>
	lockingOn(kind, db.selectFrom('circles').selectAll().where('id', '=', arg('id'))),
);

/** Circles are locked before users, and several circles in the order of their ids. */
export async function lockCircle(tx: Tx, id: string): Promise<CircleRow | undefined> {
	return (await lockedCircle(tx.db, { id })).rows[0];
}

export function lockUser(tx: Tx, id: string): Promise<UserRow | undefined> {
	return tx
		.locking(tx.db.selectFrom('users').selectAll().where('id', '=', id))
		.executeTakeFirst();
}

export function keptCircles(db: Db, userId: string): Promise<CircleRow[]> {
	return db
		.selectFrom('circles')
		.selectAll()
		.where('keeper_id', '=', userId)
		.orderBy('closed_at', 'desc')
		.orderBy('id')
		.execute();
}

/** The open circle and the kept ones, in one statement, so that one that is closing is among them. */
export function readableCircles(
	db: Db,
	userId: string,
): Promise<Pick<CircleRow, 'id' | 'closed_at'>[]> {
	const circles = db.selectFrom('circles').select(['id', 'closed_at']);
	const open = db.selectFrom('users').select('circle_id').where('users.id', '=', userId);
	return circles
		.where('id', '=', open)
		.unionAll(circles.where('keeper_id', '=', userId))
		.execute();
}

export async function everyCircleOf(db: Db, userId: string): Promise<string[]> {
	const rows = await db
		.selectFrom('circles')
		.select('id')
		.where((where) =>
			where.or([where('creator_id', '=', userId), where('joiner_id', '=', userId)]),
		)
		.orderBy('id')
		.execute();
	return rows.map((row) => row.id);
}

export async function addCircle(db: Db, circle: CircleRow): Promise<void> {
	await db.insertInto('circles').values(circle).execute();
}

export async function changeCircle(db: Db, id: string, change: Partial<CircleRow>): Promise<void> {
	await db.updateTable('circles').set(change).where('id', '=', id).execute();
}

export async function removeCircle(db: Db, id: string): Promise<void> {
	await db.deleteFrom('circles').where('id', '=', id).execute();
}

export async function changeUser(db: Db, id: string, change: Partial<UserRow>): Promise<void> {
	await db.updateTable('users').set(change).where('id', '=', id).execute();
}

export function findUsers(db: Db, ids: readonly string[]): Promise<UserRow[]> {
	return db.selectFrom('users').selectAll().where('id', 'in', ids).execute();
}

export function findPairCode(
	db: Db,
	by: 'code_hash' | 'circle_id',
	value: string,
): Promise<PairCodeRow | undefined> {
	return db.selectFrom('pair_codes').selectAll().where(by, '=', value).executeTakeFirst();
}

export async function removePairCode(db: Db, circleId: string): Promise<void> {
	await db.deleteFrom('pair_codes').where('circle_id', '=', circleId).execute();
}

/** False when another circle holds the same code. */
export function addPairCode(db: Db, code: PairCodeRow): Promise<boolean> {
	return insertIfNew(db, 'pair_codes', ['code_hash'], code);
}

export async function markPairCodeUsed(db: Db, circleId: string): Promise<void> {
	await db.updateTable('pair_codes').set({ used: 1 }).where('circle_id', '=', circleId).execute();
}

export async function removeUser(db: Db, id: string): Promise<void> {
	await db.deleteFrom('users').where('id', '=', id).execute();
}

/** Deletes the circle, with its plans and dates, once neither partner has an account. */
export async function removeIfAbandoned(db: Db, id: string): Promise<void> {
	const members = db
		.selectFrom('users')
		.select('users.id')
		.where(sql<boolean>`users.id in (circles.creator_id, circles.joiner_id)`);
	await db
		.deleteFrom('circles')
		.where('id', '=', id)
		.where(({ not, exists }) => not(exists(members)))
		.execute();
}
