import { cpSync, mkdirSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { DAY_MS } from '@journal/core';
import { describe, expect, test } from 'vitest';

import { checkBackups } from '../../cli/check/storage';
import { restore } from '../../cli/restore';
import { createLog } from '../../log';
import { ON_POSTGRES, scratchFolder, scratchServer } from '../../test/operations/scratch';
import { uploadSample } from '../../test/sample-photo';
import { HOUR_MS } from '../../time';

const NOON = new Date(2027, 2, 10, 12).getTime();

function household() {
	const env = { DATA_DIR: scratchFolder(), BACKUP_DIR: join(scratchFolder(), 'backups') };
	const time = { now: NOON };
	const start = () => scratchServer({ env, inMemory: false, clock: () => new Date(time.now) });
	return { env, time, start, backups: () => readdirSync(env.BACKUP_DIR).sort() };
}

describe.skipIf(ON_POSTGRES)('with BACKUP_DIR', () => {
	test('each night has one backup, which only its owner can read and which restores alone', async () => {
		const { env, time, start, backups } = household();
		const [server, second] = [await start(), await start()];
		const { a } = await server.pair();
		const path = await uploadSample(a);
		const { id } = await a.write({ text: 'Sample words', photoPaths: [path] });
		for (const hours of [0, 14, 1.5, 1]) {
			time.now += hours * HOUR_MS;
			await Promise.all([server.jobs.drain(), second.jobs.drain()]);
			if (hours === 14) expect(backups()).toEqual(['nightly-2027-03-10']);
		}
		expect(backups()).toEqual(['nightly-2027-03-10', 'nightly-2027-03-11']);
		const logged = [...server.logged, ...second.logged];
		expect(logged.filter((line) => line.startsWith('Backed up'))).toHaveLength(2);
		for (const name of ['', ...readdirSync(env.BACKUP_DIR, { recursive: true })])
			expect(statSync(join(env.BACKUP_DIR, String(name))).mode & 0o077).toBe(0);
		const latest = join(env.BACKUP_DIR, 'nightly-2027-03-11');
		expect(statSync(join(latest, 'photos', path.slice(0, 2), path)).nlink).toBe(2);

		const restored = { DATA_DIR: scratchFolder() };
		await restore(
			restored,
			latest,
			createLog(() => undefined),
		);
		const again = await scratchServer({ env: restored, inMemory: false });
		again.setTime(new Date(time.now));
		const entry = await (await again.signIn(a.email)).call('getEntry', { params: { id } });
		expect(entry.text).toBe('Sample words');
		expect(await again.ctx.photos.get(path)).toEqual(await server.ctx.photos.get(path));
	});

	test('a missed night is made up at the start, and old backups go, but nobody else’s files', async () => {
		const { env, time, start, backups } = household();
		const first = await start();
		await first.jobs.drain();
		mkdirSync(join(env.BACKUP_DIR, 'journal-2020-01-01'));
		mkdirSync(join(env.BACKUP_DIR, 'nightly-2027-04-07.part'));
		writeFileSync(join(env.BACKUP_DIR, 'nightly-2027-04-07.part', 'half'), '');

		time.now += 28 * DAY_MS;
		const later = await start();
		await later.jobs.drain();
		expect(backups()).toEqual([
			'journal-2020-01-01',
			'nightly-2027-03-10',
			'nightly-2027-04-07',
		]);
		time.now += DAY_MS;
		await later.jobs.drain();
		expect(backups()).toEqual([
			'journal-2020-01-01',
			'nightly-2027-04-07',
			'nightly-2027-04-08',
		]);
	});

	test('while backups fail, the last good one stays', async () => {
		const { env, time, start, backups } = household();
		const server = await start();
		for (const days of [0, 1, 40]) {
			if (days === 40) rmSync(join(env.DATA_DIR, 'journal.sqlite'));
			time.now += days * DAY_MS;
			await server.jobs.drain();
		}
		expect(backups()).toEqual(['nightly-2027-03-11']);
		expect(server.logged.join()).toContain('Job backups.nightly failed');
	});

	test('a lost journal’s last backup outlasts those of the empty one that took its place', async () => {
		const { env, time, start, backups } = household();
		const lost = await start();
		await lost.jobs.drain();
		time.now += DAY_MS;
		await lost.jobs.drain();

		env.DATA_DIR = scratchFolder();
		time.now += 40 * DAY_MS;
		const empty = await start();
		await empty.jobs.drain();
		time.now += 40 * DAY_MS;
		await empty.jobs.drain();
		expect(backups()).toEqual(['nightly-2027-03-11', 'nightly-2027-05-30']);
		const findings = await checkBackups(empty.ctx.config, new Date(time.now));
		expect(JSON.stringify(findings)).toContain('2027-03-11 is an earlier journal’s');
	});

	test('a backup dated in the future goes within 30 days, but not at once', async () => {
		const { env, time, start, backups } = household();
		const server = await start();
		await server.jobs.drain();
		const folder = (night: string) => join(env.BACKUP_DIR, `nightly-${night}`);
		cpSync(folder('2027-03-10'), folder('2031-01-01'), { recursive: true });
		time.now += DAY_MS;
		await server.jobs.drain();
		expect(backups()).toContain('nightly-2031-01-01');
		time.now += 27 * DAY_MS;
		await server.jobs.drain();
		expect(backups()).toEqual([
			'nightly-2027-03-10',
			'nightly-2027-03-11',
			'nightly-2027-04-07',
		]);
	});

	test('a folder that cannot be used stops the start, by name', async () => {
		const DATA_DIR = scratchFolder();
		const file = join(scratchFolder(), 'file');
		writeFileSync(file, '');
		for (const BACKUP_DIR of [file, DATA_DIR, join(DATA_DIR, 'backups')]) {
			const starting = scratchServer({ env: { DATA_DIR, BACKUP_DIR } });
			await expect(starting).rejects.toThrow(/^BACKUP_DIR: /);
		}
	});
});

test.runIf(ON_POSTGRES)(
	'on PostgreSQL, BACKUP_DIR stops the start and says what to do',
	async () => {
		const starting = scratchServer({ env: { BACKUP_DIR: scratchFolder() } });
		await expect(starting).rejects.toThrow(/^BACKUP_DIR: .*pg_dump/);
	},
);
