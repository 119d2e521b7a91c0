import { setTimeout as delay } from 'node:timers/promises';

import type { Context } from '../context';
import type { JobRow } from '../db/tables';
import { HOUR_MS, SHUTDOWN_GRACE_MS } from '../time';

import type { AnyJob } from './job';
import {
	changeClaimed,
	claimDue,
	dueIn,
	ensureRecurring,
	LEASE_MS,
	releaseMistimed,
	removeClaimed,
} from './job-queries';

const POLL_MS = 1000;
const BATCH = 4;
const FIRST_RETRY_MS = 5000;

export interface JobRunner {
	/** Runs jobs until none is due. */
	drain(): Promise<void>;
	start(): void;
	wake(): void;
	/** Gives the running jobs a few seconds. One that takes longer comes back after its lease. */
	stop(): Promise<void>;
}

async function attempt(ctx: Context, job: AnyJob | undefined, row: JobRow): Promise<boolean> {
	const renewal = setInterval(() => {
		changeClaimed(ctx.db, row, dueIn(ctx.clock(), LEASE_MS)).catch((error) =>
			ctx.log.failure(`Renewing the lease of job ${row.name}`, error),
		);
	}, LEASE_MS / 3).unref();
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
		changeClaimed(ctx.db, row, { ...dueIn(ctx.clock(), ms), attempts, claim: null });

	if (!succeeded && row.attempts < (job?.maxAttempts ?? Infinity)) {
		return runIn(Math.min(HOUR_MS, FIRST_RETRY_MS * 2 ** (row.attempts - 1)), row.attempts);
	}
	return job?.everyMs ? runIn(job.everyMs, 0) : removeClaimed(ctx.db, row);
}

/** Each kind of job gets its own few places, so that one that hangs holds up no other kind. */
function crowdedNames(busy: readonly JobRow[]): string[] {
	const names = [...new Set(busy.map((row) => row.name))];
	return names.filter((name) => busy.filter((row) => row.name === name).length >= BATCH);
}

export async function createJobRunner(ctx: Context): Promise<JobRunner> {
	const all = ctx.features.flatMap((feature) => feature.jobs ?? []);
	const jobs = new Map(all.map((job) => [job.name, job]));

	async function followClock(): Promise<void> {
		await releaseMistimed(ctx);
		for (const { name, everyMs } of all) if (everyMs) await ensureRecurring(ctx, name, everyMs);
	}

	await followClock();
	let lastLook = ctx.clock().getTime();

	const running = new Map<JobRow, Promise<void>>();
	let claiming: Promise<unknown> = Promise.resolve();
	let poller: NodeJS.Timeout | undefined;
	let ended = 0;
	let isAwake = false;
	let isFailing = false;
	let isStopped = false;

	function launch(row: JobRow): void {
		const run = runClaimed(ctx, jobs.get(row.name), row)
			// The lease brings the job back.
			.catch((error) => ctx.log.failure(`Recording the end of job ${row.name}`, error))
			.finally(() => {
				running.delete(row);
				ended++;
				wake();
			});
		running.set(row, run);
	}

	async function launchDue(): Promise<void> {
		const now = ctx.clock().getTime();
		if (now < lastLook) await followClock();
		lastLook = now;
		for (;;) {
			// SQLite answers without leaving the event loop's turn, so let requests in.
			await new Promise(setImmediate);
			if (isStopped) return;
			const busy = [...running.keys()];
			const rows = await claimDue(ctx, BATCH, {
				names: crowdedNames(busy),
				keys: busy.map((row) => row.key),
			});
			rows.forEach(launch);
			if (rows.length < BATCH) return;
		}
	}

	/** One claim at a time, so that each sees what the last one launched. */
	function inTurn(step: () => Promise<void>): Promise<void> {
		const turn = claiming.then(step);
		claiming = turn.catch(() => undefined);
		return turn;
	}

	function wake(): void {
		if (!poller || isAwake) return;
		isAwake = true;
		inTurn(async () => {
			isAwake = false;
			await launchDue();
			isFailing = false;
		}).catch((error) => {
			if (!isFailing) ctx.log.failure('Looking for jobs', error);
			isFailing = true;
		});
	}

	return {
		wake,
		async drain() {
			let endedBefore: number;
			do {
				if (running.size > 0) await Promise.race(running.values());
				endedBefore = ended;
				await inTurn(launchDue);
			} while (running.size > 0 || ended > endedBefore);
		},
		start() {
			poller = setInterval(wake, POLL_MS);
			wake();
		},
		async stop() {
			isStopped = true;
			clearInterval(poller);
			await Promise.race([
				claiming.then(() => Promise.all(running.values())),
				delay(SHUTDOWN_GRACE_MS, undefined, { ref: false }),
			]);
		},
	};
}
