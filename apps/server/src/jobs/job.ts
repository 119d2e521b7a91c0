import { randomUUID } from 'node:crypto';

import type { z } from 'zod';

import type { Context } from '../context';
import type { Tx } from '../db/transact';

interface JobSpec<Payload> {
	readonly name: string;
	/** Holds ids, never writing. */
	readonly payload: z.ZodType<Payload>;
	/** Runs at start-up when overdue, and then at this interval, with `{}` as its payload. */
	readonly everyMs?: number;
	/** How often to try before giving up. Without it, the job is retried for ever. */
	readonly maxAttempts?: number;
	/**
	 * May run twice if a process dies, and early if the clock is set back, so both have to be
	 * harmless. Throw to retry.
	 */
	run(ctx: Context, payload: Payload): Promise<void>;
}

interface EnqueueOptions {
	readonly runAt?: Date;
	/** Waiting jobs of one name and key merge into the earliest. A running one runs again. */
	readonly key?: string;
}

export interface AnyJob extends Pick<JobSpec<unknown>, 'name' | 'everyMs' | 'maxAttempts'> {
	runStored(ctx: Context, payload: string): Promise<void>;
}

export interface Job<Payload> extends AnyJob {
	enqueue(tx: Tx, payload: Payload, options?: EnqueueOptions): Promise<void>;
}

export function defineJob<Payload>(spec: JobSpec<Payload>): Job<Payload> {
	return {
		...spec,
		runStored: (ctx, payload) => spec.run(ctx, spec.payload.parse(JSON.parse(payload))),
		async enqueue(tx, payload, { runAt = tx.now, key = randomUUID() } = {}) {
			const due = {
				payload: JSON.stringify(payload),
				run_at: runAt.toISOString(),
				timed_at: tx.now.toISOString(),
				attempts: 0,
				claim: null,
			};
			await tx.db
				.insertInto('jobs')
				.values({ key: `${spec.name}:${key}`, name: spec.name, ...due })
				.onConflict((conflict) =>
					conflict
						.column('key')
						.doUpdateSet(due)
						.where((where) =>
							where.or([
								where('jobs.claim', 'is not', null),
								where('jobs.run_at', '>', due.run_at),
							]),
						),
				)
				.execute();
			if (runAt <= tx.now) tx.afterCommit(tx.ctx.wakeJobs);
		},
	};
}
