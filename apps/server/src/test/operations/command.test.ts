import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';

import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { openLiveSocket } from '../live-socket';

import { runCommand, startProcess } from './command';
import { freePorts } from './ports';
import { remote, signInTo } from './remote';
import { eventually, ON_POSTGRES, scratchFolder, scratchServer, scratchStorage } from './scratch';

async function expectRefusal(env: Record<string, string | undefined>, message: RegExp) {
	const { code, output } = await runCommand([], { DATA_DIR: scratchFolder(), ...env });
	expect(output).toMatch(message);
	expect(output).not.toMatch(/^\s+at |secret/m);
	expect(code).toBe(1);
}

describe.skipIf(ON_POSTGRES)('whatever the database', () => {
	test('--help names the commands and the main settings', async () => {
		const { code, output } = await runCommand(['--help']);
		expect(output).toMatch(/serve.*backup <folder>.*restore <folder>.*DATA_DIR/s);
		expect(code).toBe(0);
	});

	test('a mistyped command starts no server', async () => {
		const { code, output } = await runCommand(['bakup', 'somewhere']);
		expect(output).toContain('Usage:');
		expect(code).toBe(1);
	});

	test('every bad setting is named at once', () =>
		expectRefusal(
			{ PORT: 'eighty', SMTP_URL: 'mail:secret', TRUST_PROXY: 'true' },
			/PORT: use a number.*SMTP_URL: use an smtp.*TRUST_PROXY: list/s,
		));

	test('half of the S3 settings are not enough', () =>
		expectRefusal({ S3_BUCKET: 'photos' }, /S3_ENDPOINT.*S3_ACCESS_KEY_ID/s));

	test('a port in use is explained', async () => {
		const { port } = new URL(await (await scratchServer()).listen());
		await expectRefusal({ PORT: port }, /That port is in use/);
	});

	test('an unreachable database is explained, without its password', async () => {
		const [port] = await freePorts(1);
		const DATABASE_URL = `postgres://journal:secret@127.0.0.1:${port}/journal`;
		await expectRefusal({ DATABASE_URL }, /Can’t use the PostgreSQL.*ECONNREFUSED/);
	});

	test('a data directory that is a file, or holds a damaged database, is explained', async () => {
		const DATA_DIR = scratchFolder();
		const file = join(DATA_DIR, 'journal.sqlite');
		writeFileSync(file, 'This is not a database. '.repeat(100));
		await expectRefusal({ DATA_DIR }, /damaged/);
		await expectRefusal({ DATA_DIR: file }, /Check DATA_DIR/);
	});
});

test('data from a newer version is refused', async () => {
	const env = await scratchStorage();
	const { ctx } = await scratchServer({ env, inMemory: false });
	const later = '2999-01-01T00:00:00.000Z';
	await sql`insert into kysely_migration values ('9999-later', ${later})`.execute(ctx.db);
	await expectRefusal(env, /newer version/);
});

test('SIGTERM finishes the write under way, and ends idle, unused and dead connections', async () => {
	const env = await scratchStorage();
	const server = await startProcess(env);
	const { token } = await signInTo(server);
	const live = await openLiveSocket(server.url, token);
	const vanished = await openLiveSocket(server.url, token);
	vanished.socket.pause();
	const open = async () => {
		const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
		await once(socket, 'connect');
		return socket;
	};
	const [unused, writer] = [await open(), await open()];

	const id = randomUUID();
	const body = JSON.stringify({
		text: 'Last words',
		visibility: 'private',
		dayKey: '2027-01-01',
	});
	const head = [
		`PUT /entries/${id} HTTP/1.1`,
		'Host: localhost',
		`Authorization: Bearer ${token}`,
		'Content-Type: application/json',
		`Content-Length: ${body.length}`,
		'Expect: 100-continue',
	];
	writer.write(`${head.join('\r\n')}\r\n\r\n`);
	await once(writer, 'data');
	const closed = Promise.all([once(live.socket, 'close'), once(unused, 'close')]);
	const exitCode = server.kill('SIGTERM');
	await eventually(() => expect(server.output()).toContain('Stopping'));
	writer.write(body);

	expect(String(await once(writer, 'data'))).toContain('200 OK');
	await closed;
	expect(await exitCode).toBe(0);
	expect(server.output()).not.toContain('failed');
	const again = remote((await startProcess(env)).url, token);
	expect((await again.send('GET', `/entries/${id}`)).body.text).toBe('Last words');
});
