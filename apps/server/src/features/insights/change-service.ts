import { periodField, periodOf } from '@journal/core';

import type { Context } from '../../context';
import { transact } from '../../db/transact';
import { isPremium } from '../circles/access';

import { clearChanges, sharedAmong, waitingChanges } from './change-queries';
import { announceNearMinimum } from './insight-feed';
import { insightsThatRead } from './insight-queries';
import { schedulePeriod, targetOf } from './period-service';
import { tagEntries } from './tag-service';

const BATCH = 100;

export async function hasChanges({ db }: Context): Promise<boolean> {
	return (await waitingChanges(db, 1)).length > 0;
}

/** Tags a batch of changed entries, and schedules every period that they are or were part of. */
export async function followChanges(ctx: Context): Promise<void> {
	const changes = await waitingChanges(ctx.db, BATCH);
	if (changes.length === 0) return;
	const ids = changes.map((change) => change.entry_id);
	const entries = await sharedAmong(ctx.db, ids);
	const paid = entries.filter((entry) => isPremium(entry, ctx.clock()));
	for (const circleId of new Set(paid.map((entry) => entry.circleId))) {
		const ofCircle = paid.filter((entry) => entry.circleId === circleId);
		await tagEntries(ctx, circleId, ofCircle);
	}

	const periods = [
		...entries.flatMap(({ circleId, day_key }) =>
			periodField.options.map((period) => ({ circleId, ...periodOf(period, day_key) })),
		),
		...(await insightsThatRead(ctx.db, ids)).map(targetOf),
	];
	const distinct = new Map(
		periods.map((period) => [
			`${period.circleId} ${period.period} ${period.periodStart}`,
			period,
		]),
	);
	await transact(ctx, async (tx) => {
		await schedulePeriod(tx, ...distinct.values());
		await announceNearMinimum(tx, [...new Set(entries.map((entry) => entry.circleId))]);
		await clearChanges(tx.db, changes);
	});
}
