import { z } from 'zod';

import type { Context } from '../../context';
import { transact } from '../../db/transact';
import { defineJob } from '../../jobs/job';

import { followChanges, hasChanges } from './change-service';
import { hasDuePeriods, makeDueInsights } from './period-service';

const WATCH_MS = 5000;

async function analyseIfNeeded(ctx: Context): Promise<void> {
	if (!(await hasChanges(ctx)) && !(await hasDuePeriods(ctx))) return;
	await transact(ctx, (tx) => analyseJob.enqueue(tx, {}, { key: 'all' }));
}

/** Does one batch and queues up again, so that no backlog holds up a notice or another job. */
export const analyseJob = defineJob({
	name: 'analyse',
	payload: z.object({}),
	async run(ctx) {
		await followChanges(ctx);
		await makeDueInsights(ctx);
		await analyseIfNeeded(ctx);
	},
});

/** Two look-ups a run, however many circles there are. */
export const watchAnalysisJob = defineJob({
	name: 'watch-analysis',
	payload: z.object({}),
	everyMs: WATCH_MS,
	run: analyseIfNeeded,
});
