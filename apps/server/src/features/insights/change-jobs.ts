import { periodField, periodOf } from '@journal/core';
import { z } from 'zod';

import type { Context } from '../../context';
import { transact } from '../../db/transact';
import { defineJob } from '../../jobs/job';

import { clearChanges, sharedAmong, waitingChanges } from './change-queries';
import { insightsThatRead } from './insight-queries';
import { schedulePeriod, type CirclePeriod } from './period-job';
import { tagEntries } from './tag-service';

const WATCH_MS = 5000;
const BATCH = 100;

/** Tags a batch of changed entries, and schedules every period that they are or were part of. */
async function followBatch(ctx: Context): Promise<void> {
	const changes = await waitingChanges(ctx.db, BATCH);
	if (changes.length === 0) return;
	const ids = changes.map((change) => change.entry_id);
	const entries = await sharedAmong(ctx.db, ids);
	for (const circleId of new Set(entries.map((entry) => entry.circleId))) {
		const ofCircle = entries.filter((entry) => entry.circleId === circleId);
		await tagEntries(ctx, circleId, ofCircle);
	}

	const periods: CirclePeriod[] = [
		...entries.flatMap(({ circleId, day_key }) =>
			periodField.options.map((period) => ({ circleId, ...periodOf(period, day_key) })),
		),
		...(await insightsThatRead(ctx.db, ids)).map((row) => ({
			circleId: row.circle_id,
			period: row.period,
			periodStart: row.period_start,
		})),
	];
	const distinct = new Map(periods.map((period) => [JSON.stringify(period), period]));
	await transact(ctx, async (tx) => {
		for (const period of distinct.values()) await schedulePeriod(tx, period);
		await clearChanges(tx.db, changes);
		if (changes.length === BATCH) await followChangesJob.enqueue(tx, {}, { key: 'all' });
	});
}

/** One batch a run, so that a flood of entries holds up no other job. */
export const followChangesJob = defineJob({
	name: 'follow-entry-changes',
	payload: z.object({}),
	run: followBatch,
});

export const watchChangesJob = defineJob({
	name: 'watch-entry-changes',
	payload: z.object({}),
	everyMs: WATCH_MS,
	async run(ctx) {
		if ((await waitingChanges(ctx.db, 1)).length === 0) return;
		await transact(ctx, (tx) => followChangesJob.enqueue(tx, {}, { key: 'all' }));
	},
});
