import {
	dayKeyField,
	LIMITS,
	periodField,
	standingInsight,
	type Entry,
	type Insight,
	type Page,
	type PageQuery,
} from '@journal/core';
import { z } from 'zod';

import type { Context, Viewer } from '../../context';
import { readCursor, toPage } from '../../db/paging';
import type { Db } from '../../db/tables';
import { notFound } from '../../refusal';
import { circleToRead, mayReadCircle } from '../circles/access';
import { findEntry } from '../entries/entry-queries';
import { presentEntry } from '../entries/present-entry';
import type { Erasure } from '../feature';
import { linkReaderOf } from '../photos/photo-links';

import {
	entriesNeeded,
	findInsight,
	goneSources,
	latestInsights,
	removeDrawnFrom,
} from './insight-queries';
import type { InsightRow, SourceRow } from './tables';

const insightKey = z.tuple([dayKeyField, periodField]);

/** Null when nothing is left of it once the entries that are gone are left out. */
export function presentInsight(row: InsightRow, allGone: readonly SourceRow[]): Insight | null {
	const gone = new Set(
		allGone.filter((source) => source.insight_id === row.id).map((source) => source.entry_id),
	);
	const stored: Insight = {
		id: row.id,
		circleId: row.circle_id,
		period: row.period,
		periodStart: row.period_start,
		themes: JSON.parse(row.themes),
		partnerSummaries: JSON.parse(row.summaries),
		entryIdsByAuthor: JSON.parse(row.entry_ids),
		createdAt: row.created_at,
	};
	return standingInsight(stored, (entryId) => !gone.has(entryId));
}

/** A circle that falls below the minimum of entries shows no insights until it is back above. */
export async function showsInsights(db: Db, circleId: string): Promise<boolean> {
	return (await entriesNeeded(db, circleId)) === 0;
}

export async function listInsights(
	{ db }: Context,
	viewer: Viewer,
	{ cursor, limit, circleId: asked }: PageQuery,
): Promise<Page<Insight>> {
	const after = readCursor(cursor, insightKey);
	const circleId = await circleToRead(db, viewer, asked);
	if (!circleId || !(await showsInsights(db, circleId))) return { items: [], nextCursor: null };
	const rows = await latestInsights(db, circleId, { after, limit: limit + 1 });
	const gone = await goneSources(db, rows);
	const page = toPage(
		rows,
		limit,
		(row) => [row.period_start, row.period],
		(row) => presentInsight(row, gone),
	);
	return { ...page, items: page.items.filter((insight) => insight !== null) };
}

export async function readInsight(
	ctx: Context,
	viewer: Viewer,
	id: string,
): Promise<Insight & { entries: Entry[] }> {
	const { db } = ctx;
	const row = await findInsight(db, id);
	if (!row || !(await mayReadCircle(db, viewer, row.circle_id))) throw notFound('insight');
	const insight = presentInsight(row, await goneSources(db, [row]));
	if (!insight || !(await showsInsights(db, row.circle_id))) {
		throw notFound('insight');
	}

	const reader = linkReaderOf(ctx, viewer);
	const entries: Entry[] = [];
	for (const entryId of Object.values(insight.entryIdsByAuthor).flat()) {
		const entry = await findEntry(db, entryId);
		if (entry?.circle_id === row.circle_id) entries.push(presentEntry(entry, reader));
	}
	return { ...insight, entries };
}

export async function readProgress(
	{ db }: Context,
	viewer: Viewer,
	asked?: string | null,
): Promise<{ entriesNeeded: number }> {
	const circleId = await circleToRead(db, viewer, asked);
	return { entriesNeeded: circleId ? await entriesNeeded(db, circleId) : LIMITS.insightEntries };
}

export function eraseInsights({ userId, keeperIds, inBatches }: Erasure): Promise<void> {
	return inBatches('insights', async (tx, ids) => {
		await removeDrawnFrom(tx.db, userId, ids);
		// The others are hidden if too few entries are left.
		tx.changed(keeperIds, 'insight', ids);
	});
}
