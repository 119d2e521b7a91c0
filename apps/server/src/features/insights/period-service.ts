import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import {
	dayAfterPeriod,
	instantAt,
	periodField,
	periodOf,
	shiftDay,
	type Period,
} from '@journal/core';

import type { Context } from '../../context';
import type { CircleRow, Db, MoodRow } from '../../db/tables';
import { transact, type Tx } from '../../db/transact';
import { MINUTE_MS } from '../../time';
import { isPremium, readersOf } from '../circles/access';
import { findCircle, findUsers, lockCircle } from '../circles/circle-queries';
import { moodsBetween } from '../moods/mood-queries';

import { analyseEach } from './analysis/reading';
import { summariesOf } from './analysis/summary';
import { themesFor } from './analysis/themes';
import {
	addInsight,
	entriesNeeded,
	entriesOfPeriod,
	insightOfPeriod,
	removeInsight,
	type PeriodEntry,
} from './insight-queries';
import { duePeriods, setPending, settlePending, type CirclePeriod } from './period-queries';
import type { PeriodKey } from './tables';

const BATCH = 10;
const RETRY_MS = MINUTE_MS;
/** Of the zone where each day begins first. */
const EARLIEST_OFFSET = '+14:00';

export function targetOf(row: PeriodKey): CirclePeriod {
	return { circleId: row.circle_id, period: row.period, periodStart: row.period_start };
}

function endOf(period: Period, timeZone: string): Date {
	return instantAt(dayAfterPeriod(period), '00:00', timeZone);
}

export async function creatorZone(db: Db, circle: CircleRow): Promise<string> {
	const [creator] = await findUsers(db, [circle.creator_id]);
	return creator?.time_zone ?? 'UTC';
}

/**
 * Has the period's insight made once the period is over, or made again if it is over already.
 * The creator may yet change zone, so it is first looked at when it ends anywhere on earth.
 */
export function schedulePeriod({ db, now }: Tx, ...targets: CirclePeriod[]): Promise<void> {
	const timed = targets.map((target) => {
		const earliestEnd = new Date(`${dayAfterPeriod(target)}T00:00${EARLIEST_OFFSET}`);
		return { ...target, dueAt: earliestEnd > now ? earliestEnd : now };
	});
	return setPending(db, timed);
}

/** Premium counts as of the day that the week came due, so downtime takes nothing away. */
function isPaidFor(circle: CircleRow, end: Date, entries: readonly PeriodEntry[]): boolean {
	const written = entries.map((entry) => Date.parse(entry.updated_at));
	return isPremium(circle, new Date(Math.max(end.getTime(), ...written)));
}

/** A mood that arrives after its week or month got an insight may change that insight. */
export async function rescheduleForMood(tx: Tx, circleId: string, dayKey: string): Promise<void> {
	for (const kind of periodField.options) {
		const target = { circleId, ...periodOf(kind, dayKey) };
		if (await insightOfPeriod(tx.db, circleId, target)) await schedulePeriod(tx, target);
	}
}

interface Material {
	readonly entries: readonly PeriodEntry[];
	readonly moods: readonly MoodRow[];
}

async function materialOf(db: Db, target: CirclePeriod): Promise<Material> {
	const days = { from: target.periodStart, to: shiftDay(dayAfterPeriod(target), -1) };
	return {
		entries: await entriesOfPeriod(db, target.circleId, target),
		moods: await moodsBetween(db, target.circleId, days),
	};
}

async function makeInsight(ctx: Context, target: CirclePeriod, material: Material): Promise<void> {
	const { entries, moods } = material;
	const analysed = await analyseEach(entries, ctx.log);
	const themes = themesFor(target.period, analysed, moods);
	const summaries = target.period === 'week' ? summariesOf(analysed, moods) : {};
	const behind = entries.filter(
		({ id }) => target.period === 'week' || themes.some((one) => one.entryIds.includes(id)),
	);
	const entryIdsByAuthor: Record<string, string[]> = {};
	for (const { id, author_id } of behind) (entryIdsByAuthor[author_id] ??= []).push(id);

	await transact(ctx, async (tx) => {
		const circle = await lockCircle(tx, target.circleId);
		if (!circle) return;
		// Another process may have finished this period already, from newer entries.
		const current = await materialOf(tx.db, target);
		if (!isDeepStrictEqual(current, material)) return schedulePeriod(tx, target);

		const old = await insightOfPeriod(tx.db, circle.id, target);
		if (!old && circle.closed_at) return;
		if (old) await removeInsight(tx.db, old.id);
		const saysSomething = themes.length > 0 || Object.keys(summaries).length > 0;
		const id = old?.id ?? randomUUID();
		if (old || saysSomething) tx.changed(readersOf(circle), 'insight', [id]);
		if (!saysSomething) return;
		const row = {
			id,
			circle_id: circle.id,
			period: target.period,
			period_start: target.periodStart,
			themes: JSON.stringify(themes),
			summaries: JSON.stringify(summaries),
			entry_ids: JSON.stringify(entryIdsByAuthor),
			created_at: old?.created_at ?? tx.now.toISOString(),
		};
		await addInsight(tx.db, row, entries);
	});
}

/** Resolves to the period's end if that is still to come, and otherwise to null. */
async function runPeriod(ctx: Context, target: CirclePeriod): Promise<Date | null> {
	const { db } = ctx;
	const circle = await findCircle(db, target.circleId);
	if (!circle) return null;
	// One that exists is always kept true, whatever has become of premium, the zone or the circle.
	const isNew = !(await insightOfPeriod(db, circle.id, target));
	if (isNew && circle.closed_at) return null;
	const end = endOf(target, await creatorZone(db, circle));
	if (isNew && ctx.clock() < end) return end;
	if (isNew && (await entriesNeeded(db, circle.id)) > 0) return null;
	const material = await materialOf(db, target);
	if (isNew && target.period === 'week' && !isPaidFor(circle, end, material.entries)) return null;
	await makeInsight(ctx, target, material);
	return null;
}

export async function hasDuePeriods({ db, clock }: Context): Promise<boolean> {
	return (await duePeriods(db, clock(), 1)).length > 0;
}

/** A period that fails is tried again later, and holds up no other. */
export async function makeDueInsights(ctx: Context): Promise<void> {
	for (const row of await duePeriods(ctx.db, ctx.clock(), BATCH)) {
		const nextTry = await runPeriod(ctx, targetOf(row)).catch((error: unknown) => {
			ctx.log.failure('Making an insight', error);
			return new Date(ctx.clock().getTime() + RETRY_MS);
		});
		await settlePending(ctx.db, row, nextTry);
	}
}
