import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';

import { transact } from '../db/transact';
import { eventually, scratchServer, scratchStorage } from '../test/operations/scratch';
import type { TestServer } from '../test/test-server';
import { HOUR_MS, MINUTE_MS } from '../time';

import { defineJob, type AnyJob, type Job } from './job';
import { LEASE_MS } from './job-queries';

function sampleJob(spec: { name?: string; everyMs?: number; maxAttempts?: number } = {}) {
	const run = vi.fn(async (_payload: unknown) => {});
	const job = defineJob({
		name: 'sample',
		payload: z.unknown(),
		run: (_, payload) => run(payload),
		...spec,
	});
	return { run, job };
}

/** Makes the job hang, until the function that this returns is called. */
function hang(run: ReturnType<typeof sampleJob>['run']): () => void {
	let release = () => {};
	const gate = new Promise<void>((resolve) => (release = resolve));
	run.mockImplementation(() => gate);
	onTestFinished(release);
	return release;
}

const serverWith = (...jobs: AnyJob[]) => scratchServer({ features: [{ jobs }] });
const waiting = ({ ctx }: TestServer) => ctx.db.selectFrom('jobs').selectAll().execute();

function enqueue({ ctx }: TestServer, job: Job<unknown>, payload: unknown, key?: string, inMs = 0) {
	const runAt = new Date(ctx.clock().getTime() + inMs);
	return transact(ctx, (tx) => job.enqueue(tx, payload, { key, runAt }));
}

async function after(server: TestServer, ms: number): Promise<void> {
	server.advance(ms);
	await server.jobs.drain();
}

test('a job of a transaction that rolled back never runs', async () => {
	const { job, run } = sampleJob();
	const server = await serverWith(job);
	const failing = transact(server.ctx, async (tx) => {
		await job.enqueue(tx, 1);
		throw new Error('Rolled back');
	});
	await expect(failing).rejects.toThrow('Rolled back');
	await server.jobs.drain();
	expect(run).not.toHaveBeenCalled();
});

test('a failing job is retried after ever longer waits, and its error’s text is not logged', async () => {
	const { job, run } = sampleJob();
	const server = await serverWith(job);
	run.mockRejectedValueOnce(new Error('Dear diary')).mockRejectedValueOnce(
		new Error('Dear diary'),
	);
	await enqueue(server, job, 1);
	const counts = [];
	for (const ms of [0, 4999, 1, 9999, 1, HOUR_MS]) {
		await after(server, ms);
		counts.push(run.mock.calls.length);
	}
	expect(counts).toEqual([1, 1, 2, 2, 3, 3]);
	expect(server.logged.join()).toContain('Job sample failed');
	expect(server.logged.join()).not.toContain('Dear diary');
});

test('a job is given up after its last attempt', async () => {
	const { job, run } = sampleJob({ maxAttempts: 2 });
	const server = await serverWith(job);
	run.mockRejectedValue(new Error('Down'));
	await enqueue(server, job, 1);
	for (const ms of [0, HOUR_MS, HOUR_MS]) await after(server, ms);
	expect(run).toHaveBeenCalledTimes(2);
	expect(await waiting(server)).toEqual([]);
});

test('waiting jobs of one key merge into the earliest', async () => {
	const { job, run } = sampleJob();
	const server = await serverWith(job);
	await enqueue(server, job, 'late', 'circle', HOUR_MS);
	await enqueue(server, job, 'early', 'circle', MINUTE_MS);
	await enqueue(server, job, 'later', 'circle', 2 * HOUR_MS);
	await after(server, MINUTE_MS);
	expect(run.mock.calls).toEqual([['early']]);
	expect(await waiting(server)).toEqual([]);
});

test('a job enqueued while it runs runs again, afterwards', async () => {
	const [{ job, run }, other] = [sampleJob(), sampleJob({ name: 'other' })];
	const server = await serverWith(job, other.job);
	const release = hang(run);
	await server.listen();
	await enqueue(server, job, 1, 'circle');
	await eventually(() => expect(run).toHaveBeenCalled());
	await enqueue(server, job, 2, 'circle');
	await enqueue(server, other.job, 3);
	await eventually(() => expect(other.run).toHaveBeenCalled());
	expect(run).toHaveBeenCalledTimes(1);
	release();
	await server.jobs.drain();
	expect(run.mock.calls).toEqual([[1], [2]]);
});

test('a long job keeps its lease', async () => {
	const { job, run } = sampleJob();
	const server = await serverWith(job);
	vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
	onTestFinished(() => void vi.useRealTimers());
	const release = hang(run);
	await enqueue(server, job, 1);
	const drained = server.jobs.drain();
	await eventually(() => expect(run).toHaveBeenCalled());
	server.advance(LEASE_MS / 2);
	vi.advanceTimersByTime(LEASE_MS / 2);
	const renewed = new Date(server.ctx.clock().getTime() + LEASE_MS).toISOString();
	await eventually(async () => expect((await waiting(server))[0].run_at).toBe(renewed));
	release();
	await drained;
});

test('many jobs that hang hold up no job of another kind', async () => {
	const [push, other] = [sampleJob({ name: 'push' }), sampleJob()];
	const server = await serverWith(push.job, other.job);
	const release = hang(push.run);
	for (let index = 0; index < 40; index++) await enqueue(server, push.job, index);
	server.advance(1);
	await server.listen();
	for (let index = 0; index < 10; index++) await enqueue(server, other.job, index);
	await eventually(() => expect(other.run).toHaveBeenCalledTimes(10));
	expect(push.run.mock.calls.length).toBeLessThan(8);
	release();
	await server.jobs.drain();
	expect(push.run).toHaveBeenCalledTimes(40);
});

test('what came due while the server was down runs at start-up, a recurring job only once', async () => {
	const [single, hourly] = [sampleJob(), sampleJob({ name: 'hourly', everyMs: HOUR_MS })];
	const env = await scratchStorage();
	const options = { env, inMemory: false, features: [{ jobs: [single.job, hourly.job] }] };
	const before = await scratchServer(options);
	await enqueue(before, single.job, 1, undefined, HOUR_MS);
	await before.jobs.drain();

	const restarted = await scratchServer(options);
	restarted.advance(50 * HOUR_MS);
	await restarted.listen();
	await eventually(() => expect(single.run).toHaveBeenCalledTimes(1));
	await restarted.jobs.drain();
	expect(hourly.run).toHaveBeenCalledTimes(2);
});

test('a job that only a newer version knows is kept for it', async () => {
	const server = await serverWith();
	await enqueue(server, sampleJob().job, 1);
	await server.jobs.drain();
	expect(await waiting(server)).toMatchObject([{ name: 'sample', claim: null }]);
});

test('a recurring job goes on when the clock is set back', async () => {
	const { job, run } = sampleJob({ everyMs: MINUTE_MS });
	const server = await serverWith(job);
	await server.jobs.drain();
	await after(server, -1000 * HOUR_MS);
	await after(server, MINUTE_MS);
	expect(run).toHaveBeenCalledTimes(3);
});
