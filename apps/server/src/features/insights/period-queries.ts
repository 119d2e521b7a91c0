import { randomUUID } from 'node:crypto';

import type { Period } from '@journal/core';

import type { Db } from '../../db/tables';

import type { PendingPeriodRow } from './tables';

export type CirclePeriod = Period & { readonly circleId: string };

/** No period may be in the list twice. */
export async function setPending(
	db: Db,
	targets: readonly (CirclePeriod & { readonly dueAt: Date })[],
): Promise<void> {
	if (targets.length === 0) return;
	const stamp = randomUUID();
	await db
		.insertInto('pending_periods')
		.values(
			targets.map(({ circleId, periodStart, period, dueAt }) => ({
				circle_id: circleId,
				period_start: periodStart,
				period,
				due_at: dueAt.toISOString(),
				stamp,
			})),
		)
		.onConflict((conflict) =>
			conflict
				.columns(['circle_id', 'period_start', 'period'])
				.doUpdateSet(({ ref }) => ({ due_at: ref('excluded.due_at'), stamp })),
		)
		.execute();
}

/** The latest first, so that an edit is not kept waiting behind every circle's 1st of the month. */
export function duePeriods(db: Db, now: Date, limit: number): Promise<PendingPeriodRow[]> {
	return db
		.selectFrom('pending_periods')
		.selectAll()
		.where('due_at', '<=', now.toISOString())
		.orderBy('due_at', 'desc')
		.limit(limit)
		.execute();
}

/** Puts a period off until `nextTry`, or clears it. One that was scheduled anew is left alone. */
export async function settlePending(
	db: Db,
	{ due_at: _, ...asRead }: PendingPeriodRow,
	nextTry: Date | null,
): Promise<void> {
	const query = nextTry
		? db
				.updateTable('pending_periods')
				.set({ due_at: nextTry.toISOString() })
				.where(({ and }) => and(asRead))
		: db.deleteFrom('pending_periods').where(({ and }) => and(asRead));
	await query.execute();
}
