import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { openLiveSocket } from '../live-socket';
import { startMailbox } from '../mailbox';

import { startProcess } from './command';
import { expectAllKept, keepWriting, newLedger } from './ledger';
import { startOwnPostgres } from './own-postgres';
import { freePorts } from './ports';
import { signInTo } from './remote';
import { eventually, ON_POSTGRES, scratchFolder, scratchServer } from './scratch';

const { TEST_POSTGRES_BIN = '' } = process.env;

/** Runs a command with an 8 MB disk on `folder` that only it can see. Linux only. */
function onSmallDisk(folder: string): string[] {
	const script = 'mount -t tmpfs -o size=8m tmpfs "$0" && exec "$@"';
	return ['unshare', '--map-root-user', '--mount', 'sh', '-c', script, folder];
}
const hasSmallDisk = spawnSync('unshare', [...onSmallDisk(tmpdir()).slice(1), 'true']).status === 0;

test.runIf(hasSmallDisk && !ON_POSTGRES)(
	'on a full disk reads go on and writes say why they fail, until there is room again',
	async () => {
		const DATA_DIR = scratchFolder();
		const server = await startProcess({ DATA_DIR }, onSmallDisk(DATA_DIR));
		const disk = `/proc/${server.child.pid}/root${DATA_DIR}`;
		const client = await signInTo(server);
		const ledger = newLedger();
		const stop = keepWriting(client, ledger);
		await eventually(() => expect(ledger.entries.size).toBeGreaterThan(4));
		await stop();

		const filler = join(disk, 'filler');
		expect(() => writeFileSync(filler, Buffer.alloc(9 * 2 ** 20))).toThrow('ENOSPC');
		const full = {
			error: { code: 'storage_full', message: expect.stringContaining('is full') },
		};
		await eventually(async () =>
			expect(await client.write()).toEqual({ status: 507, body: full }),
		);
		expect(await client.upload()).toEqual({ status: 507, body: full });
		expect((await client.send('GET', '/health')).status).toBe(507);
		await expectAllKept(client, ledger);
		expect((await client.send('GET', '/me/export')).status).toBe(200);
		expect(readdirSync(disk, { recursive: true }).join()).not.toContain('.part');

		rmSync(filler);
		const { body: photo } = await client.upload();
		expect((await client.write({ photoPaths: [photo.path] })).status).toBe(200);
		await expectAllKept(client, ledger);
	},
);

test.runIf(hasSmallDisk && !ON_POSTGRES)(
	'writing without end stops while there is still room to take things back',
	async () => {
		const DATA_DIR = scratchFolder();
		const server = await startProcess({ DATA_DIR }, onSmallDisk(DATA_DIR));
		const [a, b] = [await signInTo(server), await signInTo(server)];
		await b.send('POST', '/circles/join', (await a.send('POST', '/circles')).body);
		const long = { text: 'Sample ✍ '.repeat(1000), visibility: 'shared' };
		const ids = [];
		for (let answer; (answer = await a.write(long)).status === 200;) ids.push(answer.body.id);
		expect((await b.write()).status).toBe(507);
		expect((await b.send('GET', '/health')).status).toBe(507);

		for (const id of ids.slice(0, 5)) {
			const hidden = await a.write({ ...long, visibility: 'private', baseVersion: 1 }, id);
			expect(hidden.status).toBe(200);
		}
		expect((await a.send('DELETE', `/entries/${ids[5]}`)).status).toBe(204);
		expect((await a.send('DELETE', '/me')).status).toBe(204);
		expect((await b.write()).status).toBe(200);
	},
);

test.runIf(TEST_POSTGRES_BIN).each(['fast', 'immediate'] as const)(
	'across a PostgreSQL restart (%s), requests are told to retry and nothing is lost',
	async (mode) => {
		const postgres = await startOwnPostgres(TEST_POSTGRES_BIN);
		onTestFinished(postgres.remove);
		const server = await startProcess({
			DATA_DIR: scratchFolder(),
			DATABASE_URL: postgres.url,
		});
		const client = await signInTo(server);
		const interrupted = once((await openLiveSocket(server.url, client.token)).socket, 'close');
		const ledger = newLedger();
		const stop = keepWriting(client, ledger);
		await eventually(() => expect(ledger.entries.size).toBeGreaterThan(10));

		await postgres.stop(mode);
		expect((await client.send('GET', '/health')).status).toBe(503);
		await eventually(() => expect(ledger.refusals.size).toBeGreaterThan(0));
		const before = ledger.entries.size;
		await postgres.start();
		await eventually(() => expect(ledger.entries.size).toBeGreaterThan(before + 10));
		await stop();

		expect([...ledger.refusals], server.output()).toEqual(['503 unavailable']);
		await expectAllKept(client, ledger);
		expect((await interrupted)[0]).toBe(1013);
	},
);

const signInBody = { body: { email: 'alex@example.test' } };

test('while mail is down, sign-in says so, and the tries lock nobody out', async () => {
	const [port] = await freePorts(1);
	const env = { SMTP_URL: `smtp://127.0.0.1:${port}` };
	const { anonymous, logged } = await scratchServer({ env, mailer: undefined });
	for (let attempt = 0; attempt < 12; attempt++) {
		expect(await anonymous.outcome('startSignIn', signInBody)).toBe('503 unavailable');
	}
	expect(logged.join()).not.toContain('alex@');

	const mailbox = await startMailbox({ port });
	onTestFinished(mailbox.close);
	await anonymous.call('startSignIn', signInBody);
	const body = { ...signInBody.body, code: mailbox.codeFor('alex@example.test') };
	expect(await anonymous.outcome('verifySignIn', { body })).toBe('200');
});

test.skipIf(ON_POSTGRES)('a mail server that never speaks is given up on', async () => {
	const silent = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
	onTestFinished(() => void silent.close());
	await once(silent, 'listening');
	const env = { SMTP_URL: `smtp://127.0.0.1:${(silent.address() as AddressInfo).port}` };
	const { anonymous } = await scratchServer({ env, mailer: undefined });
	expect(await anonymous.outcome('startSignIn', signInBody)).toBe('503 unavailable');
});
