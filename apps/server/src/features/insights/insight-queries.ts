import { dayAfterPeriod, entriesNeededForInsights, LIMITS, type Period } from '@journal/core';
import { sql } from 'kysely';

import type { Db, EntryRow } from '../../db/tables';
import { entriesIn } from '../entries/entry-queries';

import type { InsightRow, SourceRow } from './tables';

/** Bounds the work for one insight: over a dozen entries on every day of a month. */
const PERIOD_ENTRIES = 400;
const READ = ['id', 'author_id', 'version', 'updated_at', 'day_key', 'mood', 'text'] as const;

export type PeriodEntry = Pick<EntryRow, (typeof READ)[number]>;
export type InsightKey = readonly [periodStart: string, period: string];

export async function entriesNeeded(db: Db, sharedIn: string): Promise<number> {
	const some = entriesIn(db, { sharedIn }).select('id').limit(LIMITS.insightEntries);
	return entriesNeededForInsights((await some.execute()).length);
}

/** Newest first. */
export function entriesOfPeriod(db: Db, sharedIn: string, period: Period): Promise<PeriodEntry[]> {
	return entriesIn(db, { sharedIn })
		.select(READ)
		.where('day_key', '>=', period.periodStart)
		.where('day_key', '<', dayAfterPeriod(period))
		.orderBy('day_key', 'desc')
		.orderBy('created_at', 'desc')
		.orderBy('id', 'desc')
		.limit(PERIOD_ENTRIES)
		.execute();
}

export function findInsight(db: Db, id: string): Promise<InsightRow | undefined> {
	return db.selectFrom('insights').selectAll().where('id', '=', id).executeTakeFirst();
}

export function insightOfPeriod(
	db: Db,
	circleId: string,
	{ period, periodStart }: Period,
): Promise<InsightRow | undefined> {
	return db
		.selectFrom('insights')
		.selectAll()
		.where('circle_id', '=', circleId)
		.where('period_start', '=', periodStart)
		.where('period', '=', period)
		.executeTakeFirst();
}

export function latestInsights(
	db: Db,
	circleId: string,
	{ after, limit }: { after: InsightKey | null; limit: number },
): Promise<InsightRow[]> {
	const all = db.selectFrom('insights').selectAll().where('circle_id', '=', circleId);
	return (after ? all.where(sql<boolean>`(period_start, period) < (${sql.join(after)})`) : all)
		.orderBy('period_start', 'desc')
		.orderBy('period', 'desc')
		.limit(limit)
		.execute();
}

export function insightsThatRead(db: Db, entryIds: readonly string[]): Promise<InsightRow[]> {
	const readers = db
		.selectFrom('insight_sources')
		.select('insight_id')
		.where('entry_id', 'in', entryIds);
	return db.selectFrom('insights').selectAll().where('id', 'in', readers).execute();
}

/** Entries that these insights read, and that have been deleted or made private since. */
export async function goneSources(db: Db, insights: readonly InsightRow[]): Promise<SourceRow[]> {
	if (insights.length === 0) return [];
	const ids = insights.map((insight) => insight.id);
	// Given a join on id and circle, PostgreSQL would search the whole circle for each source.
	const circleNow = sql<string>`(select circle_id from entries where entries.id = sources.entry_id)`;
	return db
		.selectFrom('insight_sources as sources')
		.innerJoin('insights', 'insights.id', 'sources.insight_id')
		.selectAll('sources')
		.where('sources.insight_id', 'in', ids)
		.where('insights.circle_id', 'is distinct from', circleNow)
		.execute();
}

export async function removeInsight(db: Db, id: string): Promise<void> {
	await db.deleteFrom('insights').where('id', '=', id).execute();
}

export async function addInsight(
	db: Db,
	row: InsightRow,
	read: readonly PeriodEntry[],
): Promise<void> {
	await db.insertInto('insights').values(row).execute();
	await db
		.insertInto('insight_sources')
		.values(read.map(({ id, author_id }) => ({ insight_id: row.id, entry_id: id, author_id })))
		.execute();
}

export async function removeDrawnFrom(
	db: Db,
	authorId: string,
	ids: readonly string[],
): Promise<void> {
	const theirs = db
		.selectFrom('insight_sources')
		.select('entry_id')
		.where('author_id', '=', authorId)
		.where(sql<boolean>`insight_id = insights.id`);
	await db
		.deleteFrom('insights')
		.where('id', 'in', ids)
		.where(({ exists }) => exists(theirs))
		.execute();
}
