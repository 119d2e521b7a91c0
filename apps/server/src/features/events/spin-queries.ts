import type { SelectQueryBuilder } from 'kysely';

import type { Db, Tables } from '../../db/tables';

import type { EventRow, SpinRow } from './tables';

export type TitledSpin = SpinRow & Pick<EventRow, 'title' | 'is_deleted'>;

function newestSpins(db: Db): SelectQueryBuilder<Tables, 'spins' | 'events', TitledSpin> {
	return db
		.selectFrom('spins')
		.innerJoin('events', 'events.id', 'spins.event_id')
		.selectAll('spins')
		.select(['title', 'is_deleted'])
		.orderBy('turn', 'desc');
}

/** Newest first. */
export function spinsOfPlan(db: Db, eventId: string): Promise<TitledSpin[]> {
	return newestSpins(db).where('event_id', '=', eventId).execute();
}

export function findSpins(db: Db, ids: readonly string[]): Promise<TitledSpin[]> {
	return newestSpins(db).where('spins.id', 'in', ids).execute();
}

export function latestSpins(
	db: Db,
	circleId: string,
	{ limit, beforeTurn }: { limit: number; beforeTurn?: number },
): Promise<TitledSpin[]> {
	const spins = newestSpins(db).where('spins.circle_id', '=', circleId).limit(limit);
	return (beforeTurn === undefined ? spins : spins.where('turn', '<', beforeTurn)).execute();
}

/** Sorted here, or the database would walk the circle's whole history for its order. */
export async function unseenSpins(db: Db, circleId: string, userId: string): Promise<TitledSpin[]> {
	const spins = await newestSpins(db)
		.clearOrderBy()
		.where('spins.circle_id', '=', circleId)
		.where('unseen_by', '=', userId)
		.execute();
	return spins.sort((left, right) => right.turn - left.turn);
}

export async function addSpin(db: Db, spin: SpinRow): Promise<void> {
	await db.insertInto('spins').values(spin).execute();
}

/** Frees the turn of a spin that was made at this instant, by moving the later ones on. */
export async function makeRoomAt(
	db: Db,
	circleId: string,
	spunAt: string,
): Promise<{ turn: number; isLatest: boolean }> {
	const spins = db.selectFrom('spins').select(['id', 'turn']).where('circle_id', '=', circleId);
	const before = spins.where('spun_at', '<=', spunAt).orderBy('turn', 'desc').limit(1);
	const turn = ((await before.executeTakeFirst())?.turn ?? 0) + 1;
	const later = await spins.where('turn', '>=', turn).orderBy('turn', 'desc').execute();
	for (const one of later)
		await db
			.updateTable('spins')
			.set({ turn: one.turn + 1 })
			.where('id', '=', one.id)
			.execute();
	return { turn, isLatest: later.length === 0 };
}

export async function markSeen(db: Db, ids: readonly string[]): Promise<void> {
	await db.updateTable('spins').set({ unseen_by: null }).where('id', 'in', ids).execute();
}
