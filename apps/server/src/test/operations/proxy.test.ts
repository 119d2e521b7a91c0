import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';

import { DAY_MS, LIMITS } from '@journal/core';
import { expect, onTestFinished, test } from 'vitest';

import { MINUTE_MS } from '../../time';
import { uploadSample } from '../sample-photo';

import { scratchFolder, scratchServer } from './scratch';

const [HOME, CAFE] = ['203.0.113.1', '203.0.113.2'];

/** A reverse proxy that, like nginx, appends the caller's address to X-Forwarded-For. */
async function proxyTo(target: string, caller: string): Promise<string> {
	const proxy = createServer((incoming, outgoing) => {
		const chain = [incoming.headers['x-forwarded-for'] ?? [], caller].flat().join(', ');
		const headers = { ...incoming.headers, 'x-forwarded-for': chain };
		const onward = request(
			target + incoming.url,
			{ method: incoming.method, headers },
			(answer) => answer.pipe(outgoing.writeHead(answer.statusCode ?? 502, answer.headers)),
		);
		incoming.pipe(onward.on('error', () => outgoing.destroy()));
	}).listen(0, '127.0.0.1');
	onTestFinished(() => void proxy.close().closeAllConnections());
	await once(proxy, 'listening');
	return `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
}

async function limitedServer(TRUST_PROXY?: string) {
	const server = await scratchServer({ env: { REQUESTS_PER_MINUTE: '3', TRUST_PROXY } });
	const address = await server.listen();
	const [home, cafe] = [await proxyTo(address, HOME), await proxyTo(address, CAFE)];
	for (let call = 0; call < 3; call++) expect((await fetch(`${home}/me`)).status).toBe(401);
	return { home, cafe };
}

test.each([undefined, '10.0.0.0/8, 127.0.0.1'])(
	'behind a trusted proxy (%s), each caller has a limit of their own',
	async (trusted) => {
		const { home, cafe } = await limitedServer(trusted);
		const refused = await fetch(`${home}/me`);
		expect(refused.status).toBe(429);
		expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
		expect((await refused.json()).error.code).toBe('rate_limited');
		expect((await fetch(`${cafe}/me`)).status).toBe(401);
		expect((await fetch(`${home}/health`)).status).toBe(200);
	},
);

test('an address that the caller put in the header does not count', async () => {
	const { home } = await limitedServer();
	const headers = { 'x-forwarded-for': CAFE };
	expect((await fetch(`${home}/me`, { headers })).status).toBe(429);
});

test.each(['none', '10.0.0.0/8'])(
	'with TRUST_PROXY=%s, this proxy is one caller',
	async (trusted) => {
		const { cafe } = await limitedServer(trusted);
		expect((await fetch(`${cafe}/me`)).status).toBe(429);
	},
);

test.each([
	['/auth/start', 'application/json', LIMITS.bodyBytes + 1],
	['/photos', 'multipart/form-data; boundary=x', 2 * LIMITS.photoBytes],
])('too large a body for %s is refused before it has been sent', async (path, type, length) => {
	const server = await scratchServer();
	const { token } = await server.signIn();
	const call = request((await proxyTo(await server.listen(), HOME)) + path, {
		method: 'POST',
		headers: {
			authorization: `Bearer ${token}`,
			'content-type': type,
			'content-length': length,
		},
	});
	call.write('{');
	const [answer] = await once(call, 'response');
	expect(answer.statusCode).toBe(413);
	expect(await json(answer)).toMatchObject({ error: { code: 'too_large' } });
	call.destroy();
});

test('partners on one network each have a limit of their own, which shows no count', async () => {
	const server = await scratchServer({ env: { REQUESTS_PER_MINUTE: '20' } });
	const { a, b } = await server.pair();
	const { photos } = await b.write({ photoPaths: [await uploadSample(b)] });
	const headersOfRead = async () => ({ ...(await b.send('getTimeline')).headers, date: '' });
	const before = await headersOfRead();
	for (let call = 0; call < 25; call++) {
		await Promise.all([a.send('getMe'), server.anonymous.send('getMe')]);
	}
	expect(await a.outcome('getMe')).toBe('429 rate_limited');
	expect(await headersOfRead()).toEqual(before);
	expect((await server.anonymous.inject({ url: photos[0].url })).statusCode).toBe(200);
	server.advance(MINUTE_MS);
	expect(await a.outcome('getMe')).toBe('200');
});

test('the app’s files have no limit', async () => {
	const webFolder = await scratchFolder();
	await writeFile(join(webFolder, 'index.html'), '<p>Sample page</p>');
	const { anonymous } = await scratchServer({ webFolder, env: { REQUESTS_PER_MINUTE: '1' } });
	await anonymous.send('getMe');
	expect(await anonymous.outcome('getMe')).toBe('429 rate_limited');
	for (const url of ['/app/', '/app/timeline']) {
		expect((await anonymous.inject({ url })).body).toBe('<p>Sample page</p>');
	}
});

test('the default limit lets 200 queued entries through at once', async () => {
	const server = await scratchServer({ env: { REQUESTS_PER_MINUTE: '' } });
	const { a } = await server.pair();
	for (let turn = 0; turn < 200; turn++) await Promise.all([a.write(), a.call('getMe')]);
	expect(await a.outcome('getMe')).toBe('200');
});

test('a limit that was reached under a wrong clock ends when the clock is corrected', async () => {
	const server = await scratchServer({ env: { REQUESTS_PER_MINUTE: '1' } });
	server.advance(365 * DAY_MS);
	await server.anonymous.send('getMe');
	expect(await server.anonymous.outcome('getMe')).toBe('429 rate_limited');
	server.advance(-365 * DAY_MS);
	expect(await server.anonymous.outcome('getMe')).toBe('401 signed_out');
});
