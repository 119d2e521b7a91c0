import type { QueryOf, ROUTES, SyncItem, SyncPage } from '@journal/core';

import type { Context, Viewer } from '../../context';
import { Refusal } from '../../refusal';
import { readableCircles } from '../circles/circle-queries';
import { releaseHeldTexts } from '../restores/restore-service';

import { formatCursor, parseCursor, type Cursor } from './cursor';
import type { Reader } from './feed-kind';
import { placesBelow, START, urgentKeys } from './first-sync';
import { noteLoss, wasPruned } from './history';
import { startPage } from './page';
import { changesFrom, latestChange, type LoggedChange } from './sync-queries';

const FIRST_PAGE = 300;
const PAGE = 2000;

function shortHash(ctx: Context, text: string): string {
	return ctx.sign('feed', text).slice(0, 12);
}

/** Where a user's feed stands before their first change. */
function origin(ctx: Context, viewer: Viewer): Pick<Cursor, 'position' | 'stamp'> {
	return { position: 0, stamp: `0.${shortHash(ctx, viewer.id)}` };
}

async function firstCursor(ctx: Context, viewer: Viewer): Promise<Cursor> {
	const { position, stamp } = (await latestChange(ctx.db, viewer.id)) ?? origin(ctx, viewer);
	return { position, stamp, digest: '', place: START };
}

/** A stamp is random, so it differs if the database went back and then passed here again. */
async function changesAfter(ctx: Context, viewer: Viewer, from: Cursor): Promise<LoggedChange[]> {
	const changes = await changesFrom(ctx.db, viewer.id, from.position, from.place ? 2 : PAGE + 1);
	const [first] = changes;
	if (from.position === 0) {
		if (from.stamp === origin(ctx, viewer).stamp) return changes;
	} else if (first?.position === from.position) {
		if (first.stamp === from.stamp) return changes.slice(1);
	} else if (await wasPruned(ctx, viewer, from, first)) return changes;
	throw new Refusal(
		'rewound',
		'The server has gone back to an earlier time. Sync from the start.',
	);
}

async function readerOf({ db }: Context, { id }: Viewer): Promise<Reader> {
	const circles = await readableCircles(db, id);
	const circleId = circles.find((circle) => circle.closed_at === null)?.id ?? null;
	return { id, circleId, circleIds: circles.map((circle) => circle.id) };
}

function readSingles(ctx: Context, viewer: Viewer): Promise<SyncItem[]> {
	const singles = ctx.features.flatMap(({ feed = [] }) => feed.filter((kind) => 'read' in kind));
	return Promise.all(
		singles.map(async ({ kind, read }) => ({
			kind,
			id: viewer.id,
			record: await read(ctx, viewer),
		})),
	);
}

/**
 * The order of the reads matters: first the changes, then the circles, then the records. Whatever
 * is written in between is then among the next page's changes, so nothing is missed.
 */
export async function readFeed(
	ctx: Context,
	viewer: Viewer,
	query: QueryOf<typeof ROUTES.sync>,
): Promise<SyncPage> {
	const [given, lostCursor] = [parseCursor(query.cursor), parseCursor(query.lostCursor)];
	const lost = lostCursor ? await noteLoss(ctx, viewer, lostCursor) : undefined;
	const from = given ?? (await firstCursor(ctx, viewer));
	let changes = await changesAfter(ctx, viewer, from);
	if (!query.keepSealed && (await releaseHeldTexts(ctx, viewer)))
		changes = await changesAfter(ctx, viewer, from);
	const reader = await readerOf(ctx, viewer);
	const singles = await readSingles(ctx, { ...viewer, circleId: reader.circleId });
	const digest = shortHash(ctx, JSON.stringify(singles));
	const page = startPage(ctx, reader);

	function finish(reached: Partial<Cursor>, hasMore: boolean): SyncPage {
		return {
			items: digest === from.digest ? page.items : [...singles, ...page.items],
			nextCursor: formatCursor({ ...from, ...reached, digest }),
			hasMore,
			lost,
		};
	}

	if (from.place) {
		const urgent = given ? [] : await page.add(await urgentKeys(ctx, reader));
		const limit = given ? PAGE : FIRST_PAGE + urgent.length;
		const places = await placesBelow(ctx, reader, from.place, limit);
		const sent = await page.add(places);
		if (sent.length === places.length && places.length < limit)
			return finish({ place: null }, changes.length > 0);
		return finish({ place: sent.at(-1) ?? from.place }, true);
	}

	const sent = await page.add(changes.map((change) => ({ ...change, id: change.record_id })));
	const { position, stamp } = sent.at(-1) ?? from;
	return finish({ position, stamp }, sent.length < changes.length || changes.length >= PAGE);
}
