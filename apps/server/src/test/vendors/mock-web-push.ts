import {
	createDecipheriv,
	createECDH,
	createPublicKey,
	hkdfSync,
	randomBytes,
	randomUUID,
	type ECDH,
} from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import type { BrowserPush } from '@journal/core';
import jwt from 'jsonwebtoken';

export interface MockSubscription {
	/** The body of `PUT /me/device`. */
	readonly device: { service: 'web'; token: string; keys: { p256dh: string; auth: string } };
	/** What the browser decrypted. */
	readonly got: BrowserPush[];
	/** The headers of every request, delivered or not. */
	readonly asked: IncomingHttpHeaders[];
	fault?: { status: number; headers?: Record<string, string> } | 'silence';
}

/** RFC 8291 and RFC 8188, written apart from the library that encrypts. */
function decrypt(body: Buffer, browser: ECDH, auth: Buffer): BrowserPush {
	const derive = (secret: Buffer, salt: Buffer, info: Buffer | string, bytes: number): Buffer =>
		Buffer.from(hkdfSync('sha256', secret, salt, info, bytes));
	const [salt, sender, sealed] = [body.subarray(0, 16), body.subarray(21, 86), body.subarray(86)];
	const info = Buffer.concat([Buffer.from('WebPush: info\0'), browser.getPublicKey(), sender]);
	const secret = derive(browser.computeSecret(sender), auth, info, 32);
	const decipher = createDecipheriv(
		'aes-128-gcm',
		derive(secret, salt, 'Content-Encoding: aes128gcm\0', 16),
		derive(secret, salt, 'Content-Encoding: nonce\0', 12),
	).setAuthTag(sealed.subarray(-16));
	const padded = Buffer.concat([decipher.update(sealed.subarray(0, -16)), decipher.final()]);
	return JSON.parse(padded.subarray(0, padded.lastIndexOf(2)).toString());
}

/** RFC 8292, and Apple's demand for a contact on a public domain. */
function checkSignature(header: string, serverKey: string, audience: string): void {
	const [, token = '', key] = /^vapid t=(\S+), k=(\S+)$/.exec(header) ?? [];
	const point = Buffer.from(serverKey, 'base64url');
	const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((half) =>
		half.toString('base64url'),
	);
	const publicKey = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
	const claims = jwt.verify(token, publicKey, { algorithms: ['ES256'], audience });
	const { sub = '', exp = Infinity } = claims as jwt.JwtPayload;
	const isValid =
		key === serverKey && /^mailto:\S+@\S+\.\w+$/.test(sub) && exp < Date.now() / 1000 + 86_400;
	if (!isValid) throw new Error('BadJwtToken');
}

/**
 * Every browser's push service, on loopback. Until it is closed, each `fetch` of this process that
 * is not for loopback comes here instead, so none leaves the machine.
 */
export async function startMockPushService() {
	type Known = { subscription: MockSubscription; browser: ECDH; auth: Buffer; serverKey: string };
	const known = new Map<string, Known>();
	/** Requests for anything but a subscription. */
	const strays: string[] = [];

	const server = createServer(async (request, response) => {
		const { headers, url = '' } = request;
		const endpoint = decodeURIComponent(url.slice(1));
		const body = await buffer(request);
		const found = known.get(endpoint);
		if (!found) {
			strays.push(endpoint);
			return response.writeHead(404).end();
		}
		const { subscription, browser, auth, serverKey } = found;
		const { fault } = subscription;
		subscription.asked.push(headers);
		if (fault === 'silence') return undefined;
		if (fault) return response.writeHead(fault.status, fault.headers).end();
		const isWellFormed =
			/^\d+$/.test(String(headers.ttl)) && headers['content-encoding'] === 'aes128gcm';
		if (!isWellFormed || body.length > 4096) return response.writeHead(400).end();
		try {
			checkSignature(headers.authorization ?? '', serverKey, new URL(endpoint).origin);
			subscription.got.push(decrypt(body, browser, auth));
			return response.writeHead(201).end();
		} catch {
			return response.writeHead(403).end();
		}
	});
	await once(server.listen(0, '127.0.0.1'), 'listening');
	const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

	const realFetch = fetch;
	globalThis.fetch = (input, init) => {
		const address = input instanceof Request ? input.url : String(input);
		const isLoopback = new URL(address).hostname === '127.0.0.1';
		return realFetch(isLoopback ? input : `${url}/${encodeURIComponent(address)}`, init);
	};

	return {
		url,
		strays,
		subscribe(serverKey: string, host = 'web.push.apple.com'): MockSubscription {
			const [browser, auth] = [createECDH('prime256v1'), randomBytes(16)];
			const keys = {
				p256dh: browser.generateKeys('base64url'),
				auth: auth.toString('base64url'),
			};
			const token = `https://${host}/sample/${randomUUID()}`;
			const subscription: MockSubscription = {
				device: { service: 'web', token, keys },
				got: [],
				asked: [],
			};
			known.set(token, { subscription, browser, auth, serverKey });
			return subscription;
		},
		close(): void {
			globalThis.fetch = realFetch;
			server.closeAllConnections();
			server.close();
		},
	};
}
