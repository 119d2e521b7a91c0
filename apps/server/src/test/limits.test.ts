import { randomUUID } from 'node:crypto';
import { chmodSync, mkdirSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { DAY_MS } from '@journal/core';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { transact } from '../db/transact';
import { FEATURES } from '../features';
import { defineJob } from '../jobs/job';
import { HOUR_MS, MINUTE_MS } from '../time';

import { between, plan, YEARLY } from './events';
import { ON_POSTGRES, scratchFolder, scratchServer } from './operations/scratch';
import { samplePicture, uploadSample } from './sample-photo';
import { startTestServer } from './test-server';

const YEAR_MS = 365 * DAY_MS;
const LONG = 'x'.repeat(10_000);

test.skipIf(ON_POSTGRES)('files are their owner’s alone, whatever their modes were', async () => {
	const DATA_DIR = scratchFolder();
	chmodSync(DATA_DIR, 0o755);
	mkdirSync(join(DATA_DIR, 'photos'), { mode: 0o755 });
	const paths = () =>
		readdirSync(DATA_DIR, { recursive: true }).map((one) => join(DATA_DIR, one));
	for (const journal of ['a new journal', 'one that was left open to all']) {
		const server = await startTestServer({ inMemory: false, env: { DATA_DIR } });
		await uploadSample(await server.signIn());
		expect(paths().join()).toMatch(/-wal.*\.jpg/);
		expect(
			paths().filter((path) => statSync(path).mode & 0o077),
			journal,
		).toEqual([]);
		await server.close();
		chmodSync(join(DATA_DIR, 'journal.sqlite'), 0o644);
	}
});

test('a full account can take things back, and its partner notices nothing', async () => {
	const server = await scratchServer({ env: { TEXT_MB_PER_ACCOUNT: '0.2' } });
	const { a, b } = await server.pair();
	const shared = await a.write({ text: LONG });
	const written = [];
	async function fill() {
		for (;;) written.push(await a.write({ text: LONG, visibility: 'private' }));
	}
	await expect(fill()).rejects.toThrow(/413.*account_full.*0\.2 MB of writing/);
	expect(written).toHaveLength(18);
	await expect(plan(a, {})).rejects.toThrow('account_full');
	await b.write({ text: LONG });

	await a.write({ text: LONG, visibility: 'private', baseVersion: 1 }, shared.id);
	for (const params of written.slice(0, 2)) await a.call('deleteEntry', { params });
	server.advance(MINUTE_MS);
	await a.write();
});

test('plans count too, also when they all come at once', async () => {
	const server = await scratchServer({ env: { TEXT_MB_PER_ACCOUNT: '0.2' } });
	const { a } = await server.pair();
	let stored = 0;
	for (let round = 0; round < 10; round++) {
		const tries = await Promise.allSettled([1, 2, 3, 4].map(() => plan(a, { notes: LONG })));
		stored += tries.filter(({ status }) => status === 'fulfilled').length;
	}
	expect(stored).toBeGreaterThanOrEqual(19);
	expect(stored).toBeLessThan(24);
});

test('editing one entry without end fills an account too', async () => {
	const server = await scratchServer({ env: { TEXT_MB_PER_ACCOUNT: '0.005' } });
	const { a } = await server.pair();
	const { id } = await a.write();
	async function edit() {
		for (let count = 0, baseVersion: number | undefined = 1; count < 100; count++)
			baseVersion = (await a.write({ text: `Sample ${count}`, baseVersion }, id)).version;
	}
	await expect(edit()).rejects.toThrow('account_full');
	await a.call('settleWrites', { body: { writeIds: [randomUUID()] } });
	await a.call('deleteEntry', { params: { id } });
});

test('photos have a limit of their own', async () => {
	const server = await scratchServer({ env: { PHOTO_MB_PER_ACCOUNT: '0.0001' } });
	const { a, b } = await server.pair();
	const path = await uploadSample(a);
	const refused = await a.upload(await samplePicture().jpeg().toBuffer());
	expect([refused.statusCode, refused.json().error.code]).toEqual([413, 'account_full']);
	await a.write({ photoPaths: [path] });
	await uploadSample(b);
});

test('a range of dates that would make a huge answer is refused, and a shorter one is not', async () => {
	const { a } = await (await scratchServer()).pair();
	for (let made = 0; made < 80; made++) {
		await plan(a, { ...YEARLY, date: '2020-06-01', notes: LONG });
	}
	const query = { from: '2027-01-01', to: '2036-12-31' };
	expect(await a.outcome('listEvents', { query })).toBe('413 too_large');
	expect(await between(a, '2027-01-01', '2028-12-31')).toHaveLength(160);
});

test('pair codes and their limit follow a corrected clock', async () => {
	const server = await scratchServer();
	server.advance(YEAR_MS);
	const [a, b] = [await server.signIn(), await server.signIn()];
	const early = await a.call('createCircle');
	for (let tries = 0; tries < 10; tries++)
		await b.send('joinCircle', { body: { code: 'ABCDEF' } });
	expect(await b.outcome('joinCircle', { body: early })).toBe('429 rate_limited');

	server.advance(-YEAR_MS);
	expect(await b.outcome('joinCircle', { body: early })).toBe('410 code_expired');
	expect(await b.outcome('joinCircle', { body: await a.call('createCircle') })).toBe('200');
});

test('a job that a wrong clock timed runs once the clock is corrected, and others keep their time', async () => {
	const ran = [];
	const run = async (_, name) => void ran.push(name);
	const job = defineJob({ name: 'sample', payload: z.string(), run });
	const server = await scratchServer({ features: [...FEATURES, { jobs: [job] }] });
	const enqueue = (name, ms) =>
		transact(server.ctx, (tx) => job.enqueue(tx, name, { runAt: new Date(+tx.now + ms) }));
	await enqueue('far off', 2 * YEAR_MS);
	server.advance(YEAR_MS);
	await enqueue('mistimed', HOUR_MS);
	await server.jobs.drain();
	server.advance(-YEAR_MS);
	await server.jobs.drain();
	expect(ran).toEqual(['mistimed']);
});
