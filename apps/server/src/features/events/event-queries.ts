import { daysBetween, shiftDay, type DayRange } from '@journal/core';
import { sql, type Nullable, type SelectQueryBuilder } from 'kysely';

import { insertIfNew } from '../../db/insert-if-new';
import type { Db, Tables } from '../../db/tables';

import type { Words } from './event-words';
import type { EventRow, SpinRow } from './tables';

const SPIN_COLUMNS = ['spun_by', 'chosen_id', 'odds', 'draw', 'spun_at', 'year'] as const;

export type SpinColumns = Pick<SpinRow, (typeof SPIN_COLUMNS)[number]>;
/** An event, with its spin if it has had one. */
export type FullEvent = EventRow & Nullable<SpinColumns>;

type Select = SelectQueryBuilder<
	Omit<Tables, 'spins'> & { spins: Nullable<SpinRow> },
	'events' | 'spins',
	FullEvent
>;

function allEvents(db: Db): Select {
	return db
		.selectFrom('events')
		.leftJoin('spins', 'spins.id', 'events.spin_id')
		.selectAll('events')
		.select(SPIN_COLUMNS);
}

export function eventsOf(db: Db, circleId: string, yearly: 0 | 1): Select {
	return allEvents(db)
		.where('events.circle_id', '=', circleId)
		.where('is_deleted', '=', 0)
		.where('recurs_yearly', '=', yearly);
}

/** Also finds a deleted event. */
export function findEvent(db: Db, id: string): Promise<FullEvent | undefined> {
	return allEvents(db).where('events.id', '=', id).executeTakeFirst();
}

export function findEvents(db: Db, ids: readonly string[]): Promise<FullEvent[]> {
	return allEvents(db).where('events.id', 'in', ids).execute();
}

/** The words of one of the circle's plans or ideas. */
export function findWords(
	db: Db,
	table: 'events' | 'ideas',
	{ id, circleId }: { id: string; circleId: string },
): Promise<Words | undefined> {
	return db
		.selectFrom(table)
		.select(['title', 'title_by', 'notes', 'notes_by'])
		.where('id', '=', id)
		.where('circle_id', '=', circleId)
		.executeTakeFirst();
}

/** The start, the yearly events, and then the soonest of the others. */
export function comingEventIds(
	db: Db,
	circleId: string,
	{ from, limit }: { from: string; limit: number },
): Promise<{ id: string }[]> {
	return db
		.selectFrom('events')
		.select('id')
		.where('circle_id', '=', circleId)
		.where('is_deleted', '=', 0)
		.where((eb) => eb('is_start', '=', 1).or('recurs_yearly', '=', 1).or('date', '>=', from))
		.orderBy('is_start', 'desc')
		.orderBy('recurs_yearly', 'desc')
		.orderBy('date')
		.orderBy('id')
		.limit(limit)
		.execute();
}

/** At least those whose date comes round within the range. */
export function yearlyEvents(db: Db, circleId: string, range: DayRange): Promise<FullEvent[]> {
	const all = eventsOf(db, circleId, 1).orderBy('date').orderBy('events.id');
	if (daysBetween(range.from, range.to) > 360) return all.execute();
	// A day more, since 29 February is kept on the 28th in most years.
	const [from, to] = [range.from.slice(5), shiftDay(range.to, 1).slice(5)];
	const passesNewYear = from > to;
	const day = sql<string>`substr(events.date, 6)`;
	return all
		.where((eb) => (passesNewYear ? eb.or : eb.and)([eb(day, '>=', from), eb(day, '<=', to)]))
		.execute();
}

/** Events that happen once, by their own date. */
export function singleEvents(db: Db, circleId: string, range: DayRange): Promise<FullEvent[]> {
	return eventsOf(db, circleId, 0)
		.where('date', '>=', range.from)
		.where('date', '<=', range.to)
		.orderBy('date')
		.orderBy('events.id')
		.execute();
}

export function startEvent(db: Db, circleId: string): Promise<FullEvent | undefined> {
	return allEvents(db)
		.where('events.circle_id', '=', circleId)
		.where('is_start', '=', 1)
		.executeTakeFirst();
}

/** The latest distinct dates of events that happen once, newest first. */
export async function latestSingleDates(
	db: Db,
	circleId: string,
	{ until, count }: { until: string; count: number },
): Promise<string[]> {
	const rows = await db
		.selectFrom('events')
		.select('date')
		.distinct()
		.where('circle_id', '=', circleId)
		.where('is_deleted', '=', 0)
		.where('recurs_yearly', '=', 0)
		.where('date', '<=', until)
		.orderBy('date', 'desc')
		.limit(count)
		.execute();
	return rows.map((row) => row.date);
}

export async function countYearlyEvents(db: Db, circleId: string): Promise<number> {
	const { count } = await eventsOf(db, circleId, 1)
		.clearSelect()
		.select(({ fn }) => fn.countAll().as('count'))
		.executeTakeFirstOrThrow();
	return Number(count);
}

/** Every row of a circle by date, deleted ones too, read a page at a time. */
export async function* everyEvent(db: Db, circleId: string): AsyncIterable<FullEvent> {
	let last: FullEvent | undefined;
	do {
		const { date = '', id = '' } = last ?? {};
		const rows = await allEvents(db)
			.where('events.circle_id', '=', circleId)
			.where(({ eb, refTuple, tuple }) =>
				eb(refTuple('date', 'events.id'), '>', tuple(date, id)),
			)
			.orderBy('date')
			.orderBy('events.id')
			.limit(200)
			.execute();
		yield* rows;
		last = rows.at(-1);
	} while (last);
}

/** False when another circle took the id at the same moment. */
export function addEvent(db: Db, row: EventRow): Promise<boolean> {
	return insertIfNew(db, 'events', ['id'], row);
}

export async function changeEvent(db: Db, id: string, change: Partial<EventRow>): Promise<void> {
	await db.updateTable('events').set(change).where('id', '=', id).execute();
}

/** Gives the id of the event that was the start, if one was. */
export async function clearStart(db: Db, circleId: string): Promise<string[]> {
	const rows = await db
		.updateTable('events')
		.set({ is_start: 0 })
		.where('circle_id', '=', circleId)
		.where('is_start', '=', 1)
		.returning('id')
		.execute();
	return rows.map((row) => row.id);
}
