import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { expect, test } from 'vitest';

import { readRecords } from '../read-records';
import { startTestServer, type TestServer } from '../test-server';

import { runCommand } from './command';
import { ON_POSTGRES, scratchFolder, scratchServer, scratchStorage } from './scratch';

const RELEASED = fileURLToPath(new URL('../../../fixtures/0.1.0/data', import.meta.url));

function releasedJournal(): string {
	const folder = scratchFolder();
	cpSync(RELEASED, folder, { recursive: true });
	return folder;
}

async function readByEveryone(server: TestServer) {
	const users = await server.ctx.db.selectFrom('users').select('email').orderBy('id').execute();
	const read = users.map(async ({ email }) => [
		...(await readRecords(await server.signIn(email))),
	]);
	return (await Promise.all(read)).flat().filter(([key]) => !key.startsWith('sessions'));
}

test.runIf(ON_POSTGRES)(
	'a journal is not ignored for an empty PostgreSQL, and moves there whole',
	async () => {
		const env = { ...(await scratchStorage()), DATA_DIR: releasedJournal() };
		expect(await runCommand([], env)).toEqual({
			code: 1,
			output: expect.stringContaining(`couples-journal restore "${env.DATA_DIR}"`),
		});
		expect(await runCommand(['restore', env.DATA_DIR], env)).toMatchObject({ code: 0 });
		expect((await runCommand(['restore', env.DATA_DIR], env)).output).toContain(
			'holds a journal',
		);

		const embedded = { DATA_DIR: releasedJournal(), DATABASE_URL: undefined };
		const before = await readByEveryone(
			await scratchServer({ env: embedded, inMemory: false }),
		);
		const moved = await scratchServer({ env });
		expect(moved.ctx.database.kind).toBe('postgres');
		expect(before.length).toBeGreaterThan(20);
		expect(await readByEveryone(moved)).toEqual(before);
		for (const { path } of await moved.ctx.db.selectFrom('photos').select('path').execute())
			expect(await moved.ctx.photos.get(path)).not.toBeNull();
	},
);

test.skipIf(ON_POSTGRES)('the server does not start empty beside a journal’s photos', async () => {
	const DATA_DIR = releasedJournal();
	rmSync(join(DATA_DIR, 'journal.sqlite'));
	expect(await runCommand([], { DATA_DIR })).toEqual({
		code: 1,
		output: expect.stringContaining('check DATABASE_URL'),
	});
});

test.skipIf(ON_POSTGRES)('a backup of 0.1.0 is restored', async () => {
	const env = { DATA_DIR: scratchFolder() };
	expect(await runCommand(['restore', releasedJournal()], env)).toMatchObject({ code: 0 });
	const restored = await scratchServer({ env, inMemory: false });
	expect((await readByEveryone(restored)).length).toBeGreaterThan(20);
});

test('after-restore ends every session, and says what it cannot undo', async () => {
	const env = await scratchStorage();
	expect(await runCommand(['after-restore'], env)).toMatchObject({ code: 1 });
	const server = await startTestServer({ env, inMemory: false });
	const person = await server.signIn();
	await server.close();
	expect(await runCommand(['after-restore'], env)).toEqual({
		code: 0,
		output: expect.stringContaining('cannot undo'),
	});

	const { app } = await scratchServer({ env, inMemory: false });
	const reply = await app.inject({
		url: '/me',
		headers: { authorization: `Bearer ${person.token}` },
	});
	expect([reply.statusCode, reply.json().error.code]).toEqual([401, 'signed_out']);
});
