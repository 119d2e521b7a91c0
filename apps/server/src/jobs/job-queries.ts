import { randomUUID } from 'node:crypto';

import type { Context } from '../context';
import type { Db, JobRow } from '../db/tables';
import { isoAfter, MINUTE_MS, theLast } from '../time';

export const LEASE_MS = MINUTE_MS;

/** One that is further off than it can ever be put was timed by a clock that has been set back. */
export async function ensureRecurring(
	{ db, clock }: Context,
	name: string,
	everyMs: number,
): Promise<void> {
	const now = clock();
	const run_at = now.toISOString();
	await db
		.insertInto('jobs')
		.values({ key: name, name, payload: '{}', run_at, attempts: 0 })
		.onConflict((conflict) =>
			conflict
				.column('key')
				.doUpdateSet({ run_at })
				.where('jobs.run_at', '>', isoAfter(now, Math.max(everyMs, LEASE_MS))),
		)
		.execute();
}

export function dueIn(now: Date, ms: number): Pick<JobRow, 'run_at' | 'timed_at'> {
	return { run_at: isoAfter(now, ms), timed_at: now.toISOString() };
}

/** A job that was timed by a clock that has since been set back would wait far too long. */
export async function releaseMistimed({ db, clock }: Context): Promise<void> {
	const now = clock();
	await db
		.updateTable('jobs')
		.set(dueIn(now, 0))
		.where('run_at', '>', now.toISOString())
		.where('timed_at', '>', theLast(0, now).until)
		.execute();
}

/** Takes due jobs by moving them a lease into the future, so a dead process's jobs come back. */
export async function claimDue(
	{ db, clock, database }: Context,
	limit: number,
	except: { readonly names: string[]; readonly keys: string[] },
): Promise<JobRow[]> {
	const now = clock();
	const due = db
		.selectFrom('jobs')
		.select('key')
		.where('run_at', '<=', now.toISOString())
		.$if(except.names.length > 0, (query) => query.where('name', 'not in', except.names))
		.$if(except.keys.length > 0, (query) => query.where('key', 'not in', except.keys))
		.orderBy('run_at')
		.limit(limit);
	return db
		.updateTable('jobs')
		.set((row) => ({
			claim: randomUUID(),
			...dueIn(now, LEASE_MS),
			attempts: row('attempts', '+', 1),
		}))
		.where('key', 'in', database.kind === 'postgres' ? due.forUpdate().skipLocked() : due)
		.returningAll()
		.execute();
}

// Both leave alone a job that was enqueued again, or claimed by another process, in the meantime.

export async function changeClaimed(db: Db, job: JobRow, change: Partial<JobRow>): Promise<void> {
	await db
		.updateTable('jobs')
		.set(change)
		.where('key', '=', job.key)
		.where('claim', '=', job.claim)
		.execute();
}

export async function removeClaimed(db: Db, job: JobRow): Promise<void> {
	await db.deleteFrom('jobs').where('key', '=', job.key).where('claim', '=', job.claim).execute();
}
