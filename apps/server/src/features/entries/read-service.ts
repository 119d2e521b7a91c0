import {
	dayKeyField,
	idField,
	instantField,
	sameDayInEarlierYears,
	searchTerms,
	type DatedEntry,
	type Entry,
	type Page,
	type PageQuery,
	type TimelineEntry,
	type Visibility,
} from '@journal/core';
import { z } from 'zod';

import type { Context, Viewer } from '../../context';
import { readCursor, toPage } from '../../db/paging';
import type { Db } from '../../db/tables';
import { notFound } from '../../refusal';
import { circleToRead, mayReadCircle } from '../circles/access';
import type { DaySource } from '../day-source';
import { linkReaderOf } from '../photos/photo-links';

import {
	findEntry,
	firstSharedDay,
	keyOfEntry,
	readEntryList,
	previewDays,
	type ShownEntry,
} from './entry-queries';
import { presentEntry, previewEntry } from './present-entry';

const entryKey = z.tuple([dayKeyField, instantField, idField]);
const ON_THIS_DAY_ENTRIES = 20;
const WHOLE_DAY = 1_000_000;

/** The one rule for an entry by id: private is its author's, shared is its circle's readers'. */
export async function maySeeEntry(
	db: Db,
	viewer: Pick<Viewer, 'id' | 'circleId'>,
	row: Pick<ShownEntry, 'author_id' | 'circle_id'>,
): Promise<boolean> {
	if (row.circle_id === null) return row.author_id === viewer.id;
	return mayReadCircle(db, viewer, row.circle_id);
}

export async function readEntry(ctx: Context, viewer: Viewer, id: string): Promise<Entry> {
	const row = await findEntry(ctx.db, id);
	if (!row || !(await maySeeEntry(ctx.db, viewer, row))) throw notFound('entry');
	return presentEntry(row, linkReaderOf(ctx, viewer));
}

interface ListQuery extends PageQuery {
	readonly visibility: Visibility;
	readonly q?: string;
}

export async function listEntries(
	ctx: Context,
	viewer: Viewer,
	query: ListQuery,
): Promise<Page<Entry>> {
	const after = readCursor(query.cursor, entryKey);
	const isPrivate = query.visibility === 'private';
	const circleId = isPrivate ? null : await circleToRead(ctx.db, viewer, query.circleId);
	const terms = searchTerms(query.q ?? '');
	const isOnlyPunctuation = terms.length === 0 && Boolean(query.q?.trim());
	if (isOnlyPunctuation || (!isPrivate && !circleId)) return { items: [], nextCursor: null };

	const rows = await readEntryList(
		ctx.db,
		circleId ? { sharedIn: circleId } : { privateTo: viewer.id },
		{
			limit: query.limit + 1,
			after,
			terms,
		},
	);
	const reader = linkReaderOf(ctx, viewer);
	return toPage(rows, query.limit, keyOfEntry, (row) => presentEntry(row, reader));
}

export async function entriesOnThisDay(
	ctx: Context,
	viewer: Viewer,
	{ dayKey, circleId }: { dayKey: string; circleId?: string | null },
): Promise<Entry[]> {
	const sharedIn = await circleToRead(ctx.db, viewer, circleId);
	const firstDay = sharedIn && (await firstSharedDay(ctx.db, sharedIn));
	if (!sharedIn || !firstDay) return [];
	const days = sameDayInEarlierYears(dayKey, firstDay);
	if (days.length === 0) return [];
	const rows = await readEntryList(ctx.db, { sharedIn }, { days, limit: ON_THIS_DAY_ENTRIES });
	const reader = linkReaderOf(ctx, viewer);
	return rows.map((row) => presentEntry(row, reader));
}

export const entryDays: DaySource<DatedEntry & { preview: TimelineEntry }, Entry> = {
	async inWindow({ ctx, viewer, circleId }, window) {
		const reader = linkReaderOf(ctx, viewer);
		const rows = await previewDays(ctx.db, circleId, window);
		return rows.map((row) => ({
			id: row.id,
			dayKey: row.day_key,
			createdAt: row.created_at,
			preview: previewEntry(row, reader),
		}));
	},
	async onDay({ ctx, viewer, circleId }, dayKey) {
		const options = { days: [dayKey], oldestFirst: true, limit: WHOLE_DAY };
		const rows = await readEntryList(ctx.db, { sharedIn: circleId }, options);
		const reader = linkReaderOf(ctx, viewer);
		return rows.map((row) => presentEntry(row, reader));
	},
};
