import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { expect, test } from 'vitest';
import { z } from 'zod';

import { defineJob } from '../../jobs/job';
import { LEASE_MS } from '../../jobs/job-queries';

import { launch, startProcess } from './command';
import { expectAllKept, keepWriting, newLedger } from './ledger';
import { remote, signInTo } from './remote';
import { eventually, scratchServer, scratchStorage } from './scratch';

const KILLS = 30;

test(
	'30 SIGKILLs under writes lose no acknowledged entry or photo',
	{ timeout: 600_000 },
	async () => {
		const env = await scratchStorage();
		const ledger = newLedger();
		let server = await startProcess(env);
		const { token } = await signInTo(server);
		const withPhotos = () =>
			[...ledger.entries.values()].filter((one) => one.photoPaths[0]).length;

		for (let kill = 0; kill < KILLS; kill++) {
			const before = withPhotos();
			const stop = keepWriting(remote(server.url, token), ledger);
			await eventually(() => expect(withPhotos()).toBeGreaterThan(before));
			await delay((kill * 7) % 40);
			await Promise.all([server.kill('SIGKILL'), stop()]);
			server = await startProcess(env);
		}

		expect([...ledger.refusals]).toEqual([]);
		await expectAllKept(remote(server.url, token), ledger);
	},
);

test('the job of a killed process runs again, once its lease has ended', async () => {
	const env = await scratchStorage();
	const script = fileURLToPath(new URL('stuck-in-a-job.ts', import.meta.url));
	const stuck = launch([process.execPath, '--import', 'tsx', script], env);
	await eventually(() => expect(stuck.output()).toContain('Working on 7'));
	await stuck.kill('SIGKILL');

	const done: number[] = [];
	const run = async (_: unknown, number: number) => void done.push(number);
	const jobs = [defineJob({ name: 'sample', payload: z.number(), run })];
	const next = await scratchServer({ env, inMemory: false, features: [{ jobs }] });
	next.setTime(new Date(0));
	await next.jobs.drain();
	expect(done).toEqual([]);
	next.advance(LEASE_MS);
	await next.jobs.drain();
	expect(done).toEqual([7]);
	expect(await next.ctx.db.selectFrom('jobs').selectAll().execute()).toEqual([]);
});
