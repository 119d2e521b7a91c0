import { randomUUID } from 'node:crypto';

import { dayAfterPeriod, instantAt, periodField, type Period } from '@journal/core';
import { z } from 'zod';

import type { Context } from '../../context';
import type { CircleRow } from '../../db/tables';
import { transact, type Tx } from '../../db/transact';
import { defineJob } from '../../jobs/job';
import { isPremium, readersOf } from '../circles/access';
import { findCircle, findUsers, lockCircle } from '../circles/circle-queries';

import { analyseEach } from './analysis/reading';
import { summaryOf } from './analysis/summary';
import { themesFor } from './analysis/themes';
import {
	addInsight,
	areUnchanged,
	entriesNeeded,
	entriesOfPeriod,
	insightOfPeriod,
	removeInsight,
	type PeriodEntry,
} from './insight-queries';

/** Where every day starts first. */
const EARLIEST_ZONE = 'Pacific/Kiritimati';

export type CirclePeriod = Period & { readonly circleId: string };

function endOf(period: Period, timeZone: string): Date {
	return instantAt(dayAfterPeriod(period), '00:00', timeZone);
}

export async function creatorZone(db: Context['db'], circle: CircleRow): Promise<string> {
	const [creator] = await findUsers(db, [circle.creator_id]);
	return creator?.time_zone ?? 'UTC';
}

/**
 * Has the period's insight made once the period is over, or made again if it is over already.
 * The creator may yet change zone, so the job first wakes when the period ends anywhere.
 */
export function schedulePeriod(
	tx: Tx,
	{ circleId, period, periodStart }: CirclePeriod,
	notBefore = endOf({ period, periodStart }, EARLIEST_ZONE),
): Promise<void> {
	return periodJob.enqueue(
		tx,
		{ circleId, period, periodStart },
		{
			key: `${circleId}:${period}:${periodStart}`,
			runAt: notBefore > tx.now ? notBefore : tx.now,
		},
	);
}

/** Premium counts as of the day that the week came due, so downtime takes nothing away. */
function isPaidFor(circle: CircleRow, end: Date, entries: readonly PeriodEntry[]): boolean {
	const written = entries.map((entry) => Date.parse(entry.updated_at));
	return isPremium(circle, new Date(Math.max(end.getTime(), ...written)));
}

async function makeInsight(
	ctx: Context,
	target: CirclePeriod,
	entries: readonly PeriodEntry[],
): Promise<void> {
	const analysed = await analyseEach(entries, ctx.log);
	const themes = themesFor(target.period, analysed);
	const authorIds = target.period === 'week' ? new Set(entries.map((e) => e.author_id)) : [];
	const summaries = [...authorIds]
		.map((id) => [id, summaryOf(analysed.filter((entry) => entry.author_id === id))])
		.filter(([, summary]) => summary !== '');

	await transact(ctx, async (tx) => {
		const circle = await lockCircle(tx, target.circleId);
		if (!circle || circle.closed_at) return;
		if (!(await areUnchanged(tx.db, entries))) return schedulePeriod(tx, target);

		const old = await insightOfPeriod(tx.db, circle.id, target);
		if (old) await removeInsight(tx.db, old.id);
		const saysSomething = themes.length > 0 || summaries.length > 0;
		if (old || saysSomething) tx.signal(readersOf(circle), 'insights');
		if (!saysSomething) return;
		const row = {
			id: old?.id ?? randomUUID(),
			circle_id: circle.id,
			period: target.period,
			period_start: target.periodStart,
			themes: JSON.stringify(themes),
			summaries: JSON.stringify(Object.fromEntries(summaries)),
			created_at: old?.created_at ?? tx.now.toISOString(),
		};
		await addInsight(tx.db, row, entries);
	});
}

async function runPeriod(ctx: Context, target: CirclePeriod): Promise<void> {
	const { db } = ctx;
	const circle = await findCircle(db, target.circleId);
	if (!circle || circle.closed_at) return;
	const read = (): Promise<PeriodEntry[]> => entriesOfPeriod(db, circle.id, target);
	// One that exists is always kept true, whatever has become of premium or the zone.
	if (await insightOfPeriod(db, circle.id, target)) return makeInsight(ctx, target, await read());

	const end = endOf(target, await creatorZone(db, circle));
	if (ctx.clock() < end) return transact(ctx, (tx) => schedulePeriod(tx, target, end));
	if ((await entriesNeeded(db, circle.id)) > 0) return;
	const entries = await read();
	if (target.period === 'week' && !isPaidFor(circle, end, entries)) return;
	await makeInsight(ctx, target, entries);
}

export const periodJob = defineJob({
	name: 'make-insight',
	payload: z.object({ circleId: z.string(), period: periodField, periodStart: z.string() }),
	run: runPeriod,
});
