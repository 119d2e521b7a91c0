import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { LIMITS } from '@journal/core';
import { expect, onTestFinished, test } from 'vitest';

import { scratchServer } from './scratch';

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

test('partners on one address cannot count each other’s private writes by the limit', async () => {
	const server = await scratchServer({ env: { REQUESTS_PER_MINUTE: '100' } });
	const { a, b } = await server.pair();
	const headersOfRead = async () => ({ ...(await b.send('getTimeline')).headers, date: '' });
	const before = await headersOfRead();
	await a.write({ visibility: 'private' });
	expect(await headersOfRead()).toEqual(before);
});
