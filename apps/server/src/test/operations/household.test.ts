import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { request } from 'node:https';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';

import { openLiveSocket } from '../live-socket';
import { startMailbox } from '../mailbox';
import { loopbackCertificate } from '../vendors/test-ca';

import { runCommand, startProcess } from './command';
import { fromGuide, startCaddy } from './own-caddy';
import { freePorts } from './ports';
import { remote } from './remote';
import { eventually, ON_POSTGRES, scratchFolder } from './scratch';

const { TEST_CADDY = '' } = process.env;
const [USER, PASSWORD] = ['journal@example.test', 'secret/with:#marks@'];
const ANA = 'ana@example.com';

/** A mail server that takes nothing before STARTTLS and the password, and the settings for it. */
async function mailProvider() {
	const { key, cert } = loopbackCertificate();
	const logins: boolean[] = [];
	const mailbox = await startMailbox({
		smtp: {
			key,
			cert,
			disabledCommands: [],
			onAuth({ username, password }, { secure }, done) {
				logins.push(secure);
				if (username === USER && password === PASSWORD) done(null, { user: USER });
				else done(new Error('Wrong password'));
			},
		},
	});
	onTestFinished(mailbox.close);
	const trusted = join(scratchFolder(), 'trusted.pem');
	writeFileSync(trusted, cert);
	const urlWith = (password: string) =>
		`smtp://${encodeURIComponent(USER)}:${encodeURIComponent(password)}@127.0.0.1:${mailbox.port}`;
	const env = { SMTP_URL: urlWith(PASSWORD), MAIL_FROM: USER, NODE_EXTRA_CA_CERTS: trusted };
	return { mailbox, logins, urlWith, env };
}

function sampleApp(): string {
	const folder = scratchFolder();
	for (const name of ['index.html', 'manifest.webmanifest'])
		writeFileSync(join(folder, name), '{}');
	return folder;
}

describe.skipIf(ON_POSTGRES)('a household server', () => {
	test('mails a code after STARTTLS and the password, and only to those allowed', async () => {
		const { mailbox, logins, env } = await mailProvider();
		const server = await startProcess({
			...env,
			DATA_DIR: scratchFolder(),
			ALLOWED_EMAILS: ANA,
		});
		const { send } = remote(server.url);
		for (const email of ['stranger@example.com', ANA])
			expect((await send('POST', '/auth/start', { email })).status).toBe(200);

		const code = await eventually(() => mailbox.codeFor(ANA));
		expect((await send('POST', '/auth/verify', { email: ANA, code })).status).toBe(200);
		expect(() => mailbox.codeFor('stranger@example.com')).toThrow();
		expect(new Set(logins)).toEqual(new Set([true]));
		expect(server.output()).not.toMatch(new RegExp(`${code}|secret`));
	});

	test('check says what is wrong with mail, and gives no password to an untrusted server', async () => {
		const { logins, urlWith, env } = await mailProvider();
		const plain = await startMailbox();
		onTestFinished(plain.close);
		const [closed] = await freePorts(1);
		const faults = [
			[{ NODE_EXTRA_CA_CERTS: undefined }, /certificate of .* is not trusted/],
			[{ SMTP_URL: `smtp://ana:secret@127.0.0.1:${plain.port}` }, /does not encrypt/],
			[{ SMTP_URL: `smtp://127.0.0.1:${closed}` }, /did not answer/],
			[{ SMTP_URL: `${urlWith(PASSWORD)}?requireTLS=false` }, /Take requireTLS=false out/],
			[{ SMTP_URL: 'smtp://ana:12/secret@127.0.0.1:1' }, /SMTP_URL: .*percent-encoded/],
			[{ SMTP_URL: urlWith('secret') }, /refused the name or password/],
		] as const;
		for (const [fault, advice] of faults) {
			expect(logins).toEqual([]);
			const DATA_DIR = scratchFolder();
			const { code, output } = await runCommand(['check'], { ...env, DATA_DIR, ...fault });
			expect([code, output]).toEqual([1, expect.stringMatching(advice)]);
			expect(output).not.toContain('secret');
		}
	});

	test('check names a proxy’s faults, a missing journal and stale backups, and makes nothing', async () => {
		const proxy = createServer(({ url, method }, reply) =>
			reply.writeHead(method === 'POST' ? 413 : url === '/live' ? 400 : 200).end(),
		).listen(0, '127.0.0.1');
		onTestFinished(() => void proxy.close().closeAllConnections());
		await once(proxy, 'listening');
		const [folder, BACKUP_DIR] = [scratchFolder(), scratchFolder()];
		mkdirSync(join(BACKUP_DIR, 'nightly-2020-01-01'));

		const { code, output } = await runCommand(
			['check', `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`],
			{ DATA_DIR: join(folder, 'mistyped'), BACKUP_DIR },
		);
		expect(output).toMatch(/WebSockets.*large photos.*check DATA_DIR.*2020-01-01.*4 to mend/s);
		expect([code, readdirSync(folder)]).toEqual([1, []]);
	});

	test('a settings file that is missing is named', async () => {
		const { code, output } = await runCommand(['--settings', join(scratchFolder(), 'none')]);
		expect([code, output]).toEqual([1, expect.stringMatching(/^--settings: .*none is not/)]);
	});

	test.runIf(TEST_CADDY)(
		'runs as the guide says: Caddy passes the socket and a large photo',
		async () => {
			const { mailbox, env: mail } = await mailProvider();
			const settings = join(scratchFolder(), 'journal.env');
			writeFileSync(settings, fromGuide('dotenv'));
			// These outrank the file's example addresses. ALLOWED_EMAILS comes from the file.
			const folders = { DATA_DIR: scratchFolder(), BACKUP_DIR: scratchFolder() };
			const env = { ...mail, ...folders, WEB_DIR: sampleApp() };
			const server = await startProcess(env, [], ['--settings', settings]);
			const { url, rootFile } = await startCaddy(TEST_CADDY, server.url);
			const ca = readFileSync(rootFile);
			let token = '';
			async function send(method: string, path: string, body?: object) {
				const encoded =
					body instanceof FormData ? new Response(body) : Response.json(body ?? {});
				const headers = {
					...Object.fromEntries(encoded.headers),
					authorization: `Bearer ${token}`,
				};
				const bytes = body && Buffer.from(await encoded.arrayBuffer());
				const [answer] = await once(
					request(url + path, { method, headers, ca }).end(bytes),
					'response',
				);
				expect(answer.statusCode).toBe(200);
				return buffer(answer);
			}
			const call = async (...args: Parameters<typeof send>) =>
				JSON.parse(String(await send(...args)));

			await eventually(() => send('GET', '/health'));
			const { attempt } = await call('POST', '/auth/start', { email: ANA });
			const code = await eventually(() => mailbox.codeFor(ANA));
			({ token } = await call('POST', '/auth/verify', { email: ANA, code, attempt }));
			const live = await openLiveSocket(url, token, { ca });
			onTestFinished(() => live.socket.terminate());

			const raw = { width: 2400, height: 1800, channels: 3 } as const;
			const noise = sharp(randomBytes(raw.width * raw.height * raw.channels), { raw });
			const photo = await noise.png({ compressionLevel: 0 }).toBuffer();
			expect(photo.length).toBeGreaterThan(12_000_000);
			const form = new FormData();
			form.set('file', new Blob([new Uint8Array(photo)]), 'photo.png');
			const { path } = await call('POST', '/photos', form);
			const entry = {
				text: 'Sample',
				visibility: 'private',
				dayKey: '2027-01-01',
				photoPaths: [path],
			};
			const { photos } = await call('PUT', `/entries/${crypto.randomUUID()}`, entry);
			expect((await sharp(await send('GET', photos[0].url)).metadata()).format).toBe('jpeg');
			await eventually(async () =>
				expect(await live.heard()).toContainEqual(
					expect.objectContaining({ type: 'changed' }),
				),
			);

			await eventually(() => expect(server.output()).toContain('Backed up to'));
			const check = () => runCommand(['--settings', settings, 'check', url], env);
			expect((await check()).output).toMatch(/no certificate that a phone would trust/);
			writeFileSync(mail.NODE_EXTRA_CA_CERTS, ca, { flag: 'a' });
			const healthy = await check();
			expect(healthy.output).toMatch(
				/lets this server in.*only to ana@.*its socket.*is sound.*is sound.*Nothing to mend/s,
			);
			expect(healthy.code).toBe(0);
			await server.kill();
			expect((await check()).output).toMatch(
				/answered 502. Check that the server is running/,
			);
		},
	);
});
