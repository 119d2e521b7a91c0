import { isDeepStrictEqual } from 'node:util';

import { turnRound, type Pair, type RevealKind } from '@journal/core';

import { insertIfNew } from '../../db/insert-if-new';
import type { Db, HeldTextRow } from '../../db/tables';

import { toPair, toRevealRow, toSideRow } from './pair-rows';
import type { RevealRow, SideRow } from './tables';

/** In the order of `ids`. One statement reads state and texts, so the two always agree. */
export async function findPairs(db: Db, viewerId: string, ids: readonly string[]): Promise<Pair[]> {
	if (ids.length === 0) return [];
	const rows = await db
		.selectFrom('reveals')
		.innerJoin('reveal_sides', 'reveal_sides.reveal_id', 'reveals.id')
		.selectAll('reveals')
		.select(['user_id', 'version', 'committed_at', 'nudged_at', 'opened_at'])
		.select(['photo_path', 'photo_width', 'photo_height', 'text'])
		.where('reveals.id', 'in', ids)
		.execute();
	return ids.flatMap(
		(id) =>
			toPair(
				rows.filter((row) => row.id === id),
				viewerId,
			) ?? [],
	);
}

/** False when the id is taken. */
export async function addPair(db: Db, pair: Pair): Promise<boolean> {
	if (!(await insertIfNew(db, 'reveals', ['id'], toRevealRow(pair)))) return false;
	await db
		.insertInto('reveal_sides')
		.values([toSideRow(pair), toSideRow(turnRound(pair))])
		.execute();
	return true;
}

/** Writes only the rows that differ. */
export async function changePair(db: Db, before: Pair, after: Pair): Promise<void> {
	const row = toRevealRow(after);
	if (!isDeepStrictEqual(row, toRevealRow(before))) {
		const { id, circle_id: _, ...change } = row;
		await db.updateTable('reveals').set(change).where('id', '=', id).execute();
	}
	for (const viewpoint of [(pair: Pair) => pair, turnRound]) {
		const side = toSideRow(viewpoint(after));
		if (isDeepStrictEqual(side, toSideRow(viewpoint(before)))) continue;
		const { reveal_id, user_id, ...change } = side;
		await db
			.updateTable('reveal_sides')
			.set(change)
			.where('reveal_id', '=', reveal_id)
			.where('user_id', '=', user_id)
			.execute();
	}
}

export interface OwnList {
	readonly userId: string;
	readonly circleId: string;
	readonly kind: RevealKind;
}

export interface ListPlace {
	readonly shelf: number;
	readonly shelved_at: string;
	readonly reveal_id: string;
}

function fromRank(db: Db, { userId, circleId, kind }: OwnList, lowest: number) {
	return db
		.selectFrom('reveal_sides')
		.where('user_id', '=', userId)
		.where('circle_id', '=', circleId)
		.where('kind', '=', kind)
		.where('shelf', '>=', lowest);
}

export function listPlaces(
	db: Db,
	list: OwnList,
	after: readonly [number, string, string] | null,
	limit: number,
): Promise<ListPlace[]> {
	const places = fromRank(db, list, 0)
		.select(['shelf', 'shelved_at', 'reveal_id'])
		.orderBy('shelf', 'desc')
		.orderBy('shelved_at', 'desc')
		.orderBy('reveal_id', 'desc')
		.limit(limit);
	if (!after) return places.execute();
	return places
		.where(({ eb, refTuple, tuple }) =>
			eb(refTuple('shelf', 'shelved_at', 'reveal_id'), '<', tuple(...after)),
		)
		.execute();
}

export async function countFromRank(db: Db, list: OwnList, lowest: number): Promise<number> {
	const { count } = await fromRank(db, list, lowest)
		.select(({ fn }) => fn.countAll().as('count'))
		.executeTakeFirstOrThrow();
	return Number(count);
}

export function listOldestFirst(
	db: Db,
	{ circleId, kind }: OwnList,
	after: { readonly created_at: string; readonly id: string },
	limit: number,
): Promise<{ created_at: string; id: string }[]> {
	return db
		.selectFrom('reveals')
		.select(['created_at', 'id'])
		.where('circle_id', '=', circleId)
		.where('kind', '=', kind)
		.where(({ eb, refTuple, tuple }) =>
			eb(refTuple('created_at', 'id'), '>', tuple(after.created_at, after.id)),
		)
		.orderBy('created_at')
		.orderBy('id')
		.limit(limit)
		.execute();
}

/** Takes a user's topics, texts and photos out of these reveals. */
export async function eraseOwnWords(db: Db, userId: string, ids: readonly string[]): Promise<void> {
	await db
		.deleteFrom('reveals')
		.where('id', 'in', ids)
		.where('worded_by', '=', userId)
		.where(({ not, exists, selectFrom }) =>
			not(
				exists(
					selectFrom('reveal_sides')
						.select('user_id')
						.whereRef('reveal_id', '=', 'reveals.id')
						.where('user_id', '!=', userId)
						.where((eb) => eb('text', '!=', '').or('photo_path', 'is not', null)),
				),
			),
		)
		.execute();
	await db
		.updateTable('reveals')
		.set({ topic: '' })
		.where('id', 'in', ids)
		.where('worded_by', '=', userId)
		.where('prompt_id', 'is', null)
		.execute();
	await db
		.deleteFrom('reveal_sides')
		.where('reveal_id', 'in', ids)
		.where('user_id', '=', userId)
		.execute();
}

type SideWithPhoto = Pick<RevealRow, 'id' | 'circle_id' | 'state' | 'created_at'> &
	Pick<SideRow, 'user_id' | 'photo_path'>;

/** Finds anyone's sides. Check who may see one before handing it on. */
export function sidesWithPhotos(db: Db, paths: readonly string[]): Promise<SideWithPhoto[]> {
	return db
		.selectFrom('reveal_sides')
		.innerJoin('reveals', 'reveals.id', 'reveal_sides.reveal_id')
		.select(['id', 'reveals.circle_id', 'state', 'created_at', 'user_id', 'photo_path'])
		.where('photo_path', 'in', paths)
		.orderBy('id')
		.execute();
}

/** Every text that is committed and has yet to be revealed. */
export function committedTexts(db: Db): Promise<HeldTextRow[]> {
	return db
		.selectFrom('reveal_sides')
		.innerJoin('reveals', 'reveals.id', 'reveal_sides.reveal_id')
		.select(['user_id', 'reveal_id as item_id'])
		.where('state', '=', 'open')
		.where('committed_at', 'is not', null)
		.execute();
}
