import {
	idField,
	instantField,
	isShown,
	type Page,
	type Pair,
	type RevealKind,
	type WaitingCounts,
	type PageQuery,
} from '@journal/core';
import { z } from 'zod';

import type { Context, Viewer } from '../../context';
import { readCursor, toPage } from '../../db/paging';
import type { Db } from '../../db/tables';
import { notFound } from '../../refusal';
import { circleToRead, mayReadCircle } from '../circles/access';

import { listRankOf } from './pair-rows';
import { countFromRank, findPairs, listPlaces } from './reveal-queries';

export interface Address {
	readonly kind: RevealKind;
	readonly id: string;
}

/** Nothing, unless it is of this kind and in a circle that the viewer may still read. */
export async function readablePair(
	db: Db,
	viewer: Viewer,
	{ kind, id }: Address,
): Promise<Pair | undefined> {
	const [pair] = await findPairs(db, viewer.id, [id]);
	return pair?.kind === kind && (await mayReadCircle(db, viewer, pair.circleId))
		? pair
		: undefined;
}

export async function readPair(ctx: Context, viewer: Viewer, address: Address): Promise<Pair> {
	const pair = await readablePair(ctx.db, viewer, address);
	if (pair && isShown(pair)) return pair;
	throw notFound(address.kind);
}

const placeCursor = z.tuple([z.string().regex(/^\d$/).transform(Number), instantField, idField]);

export async function listPairs<View>(
	ctx: Context,
	viewer: Viewer,
	query: PageQuery & { readonly kind: RevealKind },
	view: (pair: Pair) => View,
): Promise<Page<View>> {
	const after = readCursor(query.cursor, placeCursor);
	const circleId = await circleToRead(ctx.db, viewer, query.circleId);
	if (!circleId) return { items: [], nextCursor: null };

	const list = { userId: viewer.id, circleId, kind: query.kind };
	const { items: ids, nextCursor } = toPage(
		await listPlaces(ctx.db, list, after, query.limit + 1),
		query.limit,
		(place) => [String(place.shelf), place.shelved_at, place.reveal_id],
		(place) => place.reveal_id,
	);
	const pairs = await findPairs(ctx.db, viewer.id, ids);
	return { items: pairs.filter(isShown).map(view), nextCursor };
}

export async function countWaiting(ctx: Context, viewer: Viewer): Promise<WaitingCounts> {
	const { id: userId, circleId } = viewer;
	if (!circleId) return { memories: 0, questions: 0 };
	const count = (kind: RevealKind): Promise<number> =>
		countFromRank(ctx.db, { userId, circleId, kind }, listRankOf('your_turn'));
	return { memories: await count('memory'), questions: await count('question') };
}
