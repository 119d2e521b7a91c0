import { dayKeyAt, periodOf, shiftDay } from '@journal/core';
import { z } from 'zod';

import type { Context } from '../../context';
import { transact, type Tx } from '../../db/transact';
import { defineJob } from '../../jobs/job';
import { findCircle } from '../circles/circle-queries';
import { keyOfEntry, readEntryList } from '../entries/entry-queries';

import { creatorZone, schedulePeriod } from './period-service';
import { tagEntries } from './tag-service';

const PAGE = 100;

const backlogSchema = z.object({
	circleId: z.string(),
	after: z.tuple([z.string(), z.string(), z.string()]).readonly().nullable(),
});
type Backlog = z.infer<typeof backlogSchema>;

async function tagPage(ctx: Context, { circleId, after }: Backlog): Promise<void> {
	const entries = await readEntryList(ctx.db, { sharedIn: circleId }, { after, limit: PAGE });
	const last = entries[PAGE - 1];
	if (!(await tagEntries(ctx, circleId, entries)) || !last) return;
	await transact(ctx, (tx) => tagBacklogJob.enqueue(tx, { circleId, after: keyOfEntry(last) }));
}

/** Tags a whole journal, newest first and a page a run. */
export const tagBacklogJob = defineJob({
	name: 'tag-backlog',
	payload: backlogSchema,
	run: tagPage,
});

/** A circle that turns premium gets tags on what it has written, and last week's insight. */
export async function premiumStarted(tx: Tx, circleId: string): Promise<void> {
	const circle = await findCircle(tx.db, circleId);
	if (!circle) return;
	const today = dayKeyAt(tx.now, await creatorZone(tx.db, circle));
	await schedulePeriod(tx, { circleId, ...periodOf('week', shiftDay(today, -7)) });
	await tagBacklogJob.enqueue(tx, { circleId, after: null }, { key: circleId });
}
