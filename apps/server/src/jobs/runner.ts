import type { Context } from '../context';
import type { JobRow } from '../db/tables';
import { HOUR_MS, isoAfter } from '../time';

import type { AnyJob } from './job';
import { changeClaimed, claimDue, ensureRecurring, LEASE_MS, removeClaimed } from './job-queries';

const POLL_MS = 1000;
const BATCH = 8;
const FIRST_RETRY_MS = 5000;

export interface JobRunner {
	/** Runs jobs until none is due. */
	drain(): Promise<void>;
	start(): void;
	wake(): void;
	/** Lets the running jobs finish. */
	stop(): Promise<void>;
}

async function attempt(ctx: Context, job: AnyJob | undefined, row: JobRow): Promise<boolean> {
	const renewal = setInterval(() => {
		changeClaimed(ctx.db, row, { run_at: isoAfter(ctx.clock(), LEASE_MS) }).catch((error) =>
			ctx.log.failure(`Renewing the lease of job ${row.name}`, error),
		);
	}, LEASE_MS / 3);
	try {
		// An unknown name belongs to a newer process that shares the database.
		await job?.runStored(ctx, row.payload);
		return job !== undefined;
	} catch (error) {
		ctx.log.failure(`Job ${row.name}`, error);
		return false;
	} finally {
		clearInterval(renewal);
	}
}

async function runClaimed(ctx: Context, job: AnyJob | undefined, row: JobRow): Promise<void> {
	const succeeded = await attempt(ctx, job, row);
	const runIn = (ms: number, attempts: number): Promise<void> =>
		changeClaimed(ctx.db, row, { run_at: isoAfter(ctx.clock(), ms), attempts, claim: null });

	if (!succeeded && row.attempts < (job?.maxAttempts ?? Infinity)) {
		return runIn(Math.min(HOUR_MS, FIRST_RETRY_MS * 2 ** (row.attempts - 1)), row.attempts);
	}
	return job?.everyMs ? runIn(job.everyMs, 0) : removeClaimed(ctx.db, row);
}

export async function createJobRunner(ctx: Context): Promise<JobRunner> {
	const all = ctx.features.flatMap((feature) => feature.jobs ?? []);
	const jobs = new Map(all.map((job) => [job.name, job]));
	for (const job of all) if (job.everyMs) await ensureRecurring(ctx, job.name);

	let poller: NodeJS.Timeout | undefined;
	let running: Promise<void> | undefined;
	let isStopped = false;

	async function drain(): Promise<void> {
		while (!isStopped) {
			const rows = await claimDue(ctx, BATCH);
			if (rows.length === 0) return;
			await Promise.all(rows.map((row) => runClaimed(ctx, jobs.get(row.name), row)));
			// SQLite answers without leaving the event loop's turn, so let requests in.
			await new Promise(setImmediate);
		}
	}

	function wake(): void {
		if (!poller) return;
		running ??= new Promise(setImmediate)
			.then(drain)
			.catch((error) => ctx.log.failure('Running jobs', error))
			.finally(() => (running = undefined));
	}

	return {
		drain,
		wake,
		start() {
			poller = setInterval(wake, POLL_MS);
			wake();
		},
		async stop() {
			isStopped = true;
			clearInterval(poller);
			await running;
		},
	};
}
