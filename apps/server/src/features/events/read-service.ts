import {
	dayKeyAt,
	daysBetween,
	LIMITS,
	occurrencesBetween,
	shiftDay,
	ZONE_SPREAD_DAYS,
	type Agenda,
	type CoupleEvent,
	type DayRange,
	type Occurrence,
	type Page,
	type PageQuery,
} from '@journal/core';
import { z } from 'zod';

import type { Context, Viewer } from '../../context';
import { readCursor, toPage } from '../../db/paging';
import type { Db } from '../../db/tables';
import { notFound, Refusal } from '../../refusal';
import { circleToRead, mayReadCircle } from '../circles/access';
import type { DayScope, DayWindow } from '../day-source';

import {
	findEvent,
	latestSingleDates,
	singleEvents,
	startEvent,
	yearlyEvents,
	type FullEvent,
} from './event-queries';
import { presentEvent, presentSpinRecord } from './present-event';
import { unseenSpins } from './spin-queries';

export const FIRST_DAY = '1899-12-01';
export const LAST_DAY = '2199-12-31';
const OCCURRENCE_BYTES = 600;
const dayCursor = z.tuple([z.iso.date().refine((day) => day > FIRST_DAY && day <= LAST_DAY)]);

interface InCircle {
	readonly circleId?: string | null;
}

export async function readEvent(db: Db, viewer: Viewer, id: string): Promise<CoupleEvent> {
	const row = await findEvent(db, id);
	if (row && !row.is_deleted && (await mayReadCircle(db, viewer, row.circle_id)))
		return presentEvent(row);
	throw notFound('date');
}

export function todayOf(ctx: Context, viewer: Viewer): string {
	return dayKeyAt(ctx.clock(), viewer.timeZone);
}

/** The events that may fall within a range of days in some zone. */
async function eventsAround(db: Db, circleId: string, range: DayRange): Promise<FullEvent[]> {
	const from = shiftDay(range.from, -ZONE_SPREAD_DAYS);
	const to = shiftDay(range.to, ZONE_SPREAD_DAYS);
	const found = [
		yearlyEvents(db, circleId, { from, to }),
		singleEvents(db, circleId, { from, to }),
	];
	return (await Promise.all(found)).flat();
}

export async function occurrencesIn(
	{ ctx, viewer, circleId }: DayScope,
	range: DayRange,
): Promise<Occurrence[]> {
	const rows = await eventsAround(ctx.db, circleId, range);
	return occurrencesBetween(rows.map(presentEvent), range, viewer.timeZone);
}

/** Every occurrence of the latest days that hold any, earliest first. It may hold older days too. */
export async function latestOccurrences(scope: DayScope, window: DayWindow): Promise<Occurrence[]> {
	const likely = await occurrencesBack(scope, window, window.days);
	// Rarely, up to five dates of their own share one day of the viewer's.
	const most = window.days * (2 * ZONE_SPREAD_DAYS + 1);
	return likely.isWhole ? likely.found : (await occurrencesBack(scope, window, most)).found;
}

/** Looks back as far as the latest `count` dates of events that happen once. */
async function occurrencesBack(
	{ ctx, viewer, circleId }: DayScope,
	{ until, days }: DayWindow,
	count: number,
): Promise<{ found: Occurrence[]; isWhole: boolean }> {
	const surely = { until: shiftDay(until, -ZONE_SPREAD_DAYS), count };
	const oldest = (await latestSingleDates(ctx.db, circleId, surely))[count - 1];
	const floor = oldest ? shiftDay(oldest, -ZONE_SPREAD_DAYS) : FIRST_DAY;
	const rows = await eventsAround(ctx.db, circleId, { from: floor, to: until });
	const events = rows.map(presentEvent);

	// Walks back a year at a time, so a full page never expands an anniversary's whole past.
	const first = events.reduce((min, { date }) => (date < min ? date : min), LAST_DAY);
	const found: Occurrence[][] = [];
	const seen = new Set<string>();
	const stop = oldest ? floor : shiftDay(first, -ZONE_SPREAD_DAYS);
	for (let to = until; to >= stop && seen.size < days; to = shiftDay(to, -365)) {
		const yearBack = shiftDay(to, -364);
		const range = { from: yearBack > stop ? yearBack : stop, to };
		const slice = occurrencesBetween(events, range, viewer.timeZone);
		for (const { occursOn } of slice) seen.add(occursOn);
		found.unshift(slice);
	}
	return { found: found.flat(), isWhole: !oldest || seen.size >= days };
}

/** About how much of an answer an event takes, since a yearly one is repeated whole. */
function bytesWithin(row: FullEvent, { from, to }: DayRange): number {
	const days = daysBetween(row.date > from ? row.date : from, to);
	const times = row.recurs_yearly ? Math.max(1, Math.ceil(days / 365.25)) : 1;
	return times * (OCCURRENCE_BYTES + Buffer.byteLength(row.title + row.notes));
}

export async function listEvents(
	ctx: Context,
	viewer: Viewer,
	query: DayRange & InCircle,
): Promise<{ items: Occurrence[] }> {
	const circleId = await circleToRead(ctx.db, viewer, query.circleId);
	const rows = circleId ? await eventsAround(ctx.db, circleId, query) : [];
	if (rows.reduce((bytes, row) => bytes + bytesWithin(row, query), 0) > LIMITS.rangeBytes) {
		throw new Refusal('too_large', 'That range holds too many dates. Ask for a shorter one.');
	}
	return { items: occurrencesBetween(rows.map(presentEvent), query, viewer.timeZone) };
}

export async function listPastEvents(
	ctx: Context,
	viewer: Viewer,
	query: PageQuery,
): Promise<Page<Occurrence>> {
	const [before = todayOf(ctx, viewer)] = readCursor(query.cursor, dayCursor) ?? [];
	const circleId = await circleToRead(ctx.db, viewer, query.circleId);
	if (!circleId) return { items: [], nextCursor: null };

	const window = { until: shiftDay(before, -1), days: query.limit + 1 };
	const past = (await latestOccurrences({ ctx, viewer, circleId }, window)).reverse();
	const days = [...new Set(past.map(({ occursOn }) => occursOn))];
	const page = toPage(days, query.limit, (day) => [day], String);
	return { ...page, items: past.filter(({ occursOn }) => page.items.includes(occursOn)) };
}

export async function readAgenda(ctx: Context, viewer: Viewer, query: InCircle): Promise<Agenda> {
	const circleId = await circleToRead(ctx.db, viewer, query.circleId);
	if (!circleId) return { events: [], unseenSpins: [] };
	const [coming, start, unseen] = await Promise.all([
		eventsAround(ctx.db, circleId, { from: todayOf(ctx, viewer), to: LAST_DAY }),
		startEvent(ctx.db, circleId),
		unseenSpins(ctx.db, circleId, viewer.id),
	]);
	const isMissing = start && !coming.some(({ id }) => id === start.id);
	return {
		events: (isMissing ? [start, ...coming] : coming).map(presentEvent),
		unseenSpins: unseen.map((spin) => presentSpinRecord(spin, viewer.id)),
	};
}
