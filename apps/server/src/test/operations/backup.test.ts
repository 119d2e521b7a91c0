import { existsSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { folderPhotoStore } from '../../adapters/photo-store';
import type { Context } from '../../context';
import { copyJournal } from '../../features/backups/copy-journal';
import { createClient } from '../client';
import { startMemory } from '../reveal-steps';
import { uploadSample } from '../sample-photo';

import { runCommand, startProcess } from './command';
import { expectAllKept, keepWriting, newLedger } from './ledger';
import { remote, signInTo } from './remote';
import { eventually, ON_POSTGRES, scratchFolder, scratchServer } from './scratch';

async function journalWithPhoto() {
	const env = { DATA_DIR: scratchFolder() };
	const server = await scratchServer({ env, inMemory: false });
	const { a, b } = await server.pair();
	const entry = await a.write({ photoPaths: [await uploadSample(a)] });
	await b.write({ text: 'Только для меня 👨‍👩‍👧', visibility: 'private' });
	return { env, server, a, entry };
}

async function everyRow({ db }: Context) {
	const tables = await db.introspection.getTables();
	// A restore changes these.
	const kept = tables.filter(({ name }) => !/^(sessions|sign_in_attempts|secrets)$/.test(name));
	return Promise.all(kept.map(({ name }) => db.selectFrom(name).selectAll().execute()));
}

describe.skipIf(ON_POSTGRES)('backup and restore', () => {
	test('a restored journal has the same rows and the same photos, and no session', async () => {
		const { env, server, a, entry } = await journalWithPhoto();
		const backup = join(scratchFolder(), 'nightly', 'monday');
		const restored = { DATA_DIR: scratchFolder() };
		expect(await runCommand(['backup', backup], env)).toMatchObject({ code: 0 });
		expect(await runCommand(['restore', backup], restored)).toMatchObject({ code: 0 });

		const copy = await scratchServer({ env: restored, inMemory: false });
		expect(await everyRow(copy.ctx)).toEqual(await everyRow(server.ctx));
		expect(await createClient(copy.app, a.token).outcome('getMe')).toBe('401 signed_out');
		for (const url of [entry.photos[0].url, entry.photos[0].thumbnailUrl]) {
			const [before, after] = [await server.app.inject(url), await copy.app.inject(url)];
			expect(after.statusCode).toBe(200);
			expect(after.rawPayload).toEqual(before.rawPayload);
		}
		for (const path of [backup, join(backup, 'journal.sqlite')]) {
			expect(statSync(path).mode & 0o077).toBe(0);
		}
	});

	test('a backup taken under writes holds all that came before it, with no photo missing', async () => {
		const env = { DATA_DIR: scratchFolder() };
		const client = await signInTo(await startProcess(env));
		const ledger = newLedger();
		const stop = keepWriting(client, ledger);
		await eventually(() => expect(ledger.entries.size).toBeGreaterThan(20));
		const before = structuredClone(ledger);
		const backup = scratchFolder();
		expect(await runCommand(['backup', backup], env)).toMatchObject({ code: 0 });
		await stop();
		expect([...ledger.refusals]).toEqual([]);

		const copy = await startProcess({ DATA_DIR: backup });
		await expectAllKept(remote(copy.url, client.token), before);
	});

	test('an account deleted in the middle of a backup leaves no entry without its photo', async () => {
		const { env, server, a } = await journalWithPhoto();
		const { photos } = server.ctx;
		async function get(name: string) {
			await a.send('deleteMe');
			await server.jobs.drain();
			return photos.get(name);
		}
		const folder = scratchFolder();
		const target = { folder, photos: folderPhotoStore(join(folder, 'photos')) };
		await copyJournal(
			{ folder: env.DATA_DIR, photos: { ...photos, get } },
			target,
			server.ctx.log,
		);

		expect(readdirSync(folder, { recursive: true }).join()).not.toContain('.jpg');
		const copy = await scratchServer({ env: { DATA_DIR: folder }, inMemory: false });
		expect(await everyRow(copy.ctx)).toEqual(await everyRow(server.ctx));
	});

	test('a photo that was already lost is named, and the rest is still backed up', async () => {
		const { env, a, entry } = await journalWithPhoto();
		const path = await uploadSample(a);
		await a.call('putMemoryPhoto', { ...(await startMemory(a)), body: { path } });
		rmSync(join(env.DATA_DIR, 'photos'), { recursive: true });
		const backup = scratchFolder();
		const { output } = await runCommand(['backup', backup], env);
		expect(output).toContain(`${entry.photoPaths[0]} was already missing`);
		expect(output).toContain(`${path} was already missing`);
		expect(existsSync(join(backup, 'journal.sqlite'))).toBe(true);
	});

	test('nothing is overwritten, least of all under a running server', async () => {
		const env = { DATA_DIR: scratchFolder() };
		const server = await startProcess(env);
		const backup = scratchFolder();
		await runCommand(['backup', backup], env);
		const refused = (message: string) => ({
			code: 1,
			output: expect.stringContaining(message),
		});

		expect(await runCommand(['backup', backup], env)).toEqual(refused('is not empty'));
		expect(await runCommand(['restore', backup], env)).toEqual(refused('A server is running'));
		expect((await (await signInTo(server)).write()).status).toBe(200);
		await server.kill();
		expect(await runCommand(['restore', backup], env)).toEqual(refused('is not empty'));
	});

	test('what is not a backup is refused, and leaves the data directory empty', async () => {
		const [backup, env] = [scratchFolder(), { DATA_DIR: scratchFolder() }];
		expect((await runCommand(['restore', backup], env)).output).toContain('no journal in');
		writeFileSync(join(backup, 'journal.sqlite'), 'Cut short. '.repeat(100));
		expect((await runCommand(['restore', backup], env)).output).toContain('damaged');
		expect(readdirSync(env.DATA_DIR)).toEqual([]);
	});
});
