import { generateKeyPairSync } from 'node:crypto';
import { createServer, type IncomingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';

import { readJwt, serve, tempFile } from './loopback';

type Fault = readonly [status: number, reason: string] | 'silence';

const NOT_OURS: Fault = [400, 'BadDeviceToken'];

/** APNs' provider API over plain HTTP/2, with the checks and reasons of Apple's documentation. */
export async function mockApns(now: () => Date) {
	const keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
	const delivered: { token: string; headers: IncomingHttpHeaders; payload: unknown }[] = [];
	/** What a device token is answered with, until it is taken out again. */
	const faults = new Map<string, Fault>();
	/** Tokens of builds that Xcode signed, and how production refuses each if not as usual. */
	const sandboxTokens = new Map<string, Fault | undefined>();
	let latestIat = 0;

	function faultOf(headers: IncomingHttpHeaders, body: string): Fault | undefined {
		if (headers[':method'] !== 'POST') return [405, 'MethodNotAllowed'];
		if (!headers[':path']?.startsWith('/3/device/')) return [404, 'BadPath'];
		const jwt = readJwt(headers.authorization ?? '', keys.publicKey);
		if (jwt?.alg !== 'ES256' || jwt.kid !== 'KEY1234567' || jwt.iss !== 'TEAM123456') {
			return [403, 'InvalidProviderToken'];
		}
		const iat = Number(jwt.iat);
		if (now().getTime() / 1000 - iat > 3600) return [403, 'ExpiredProviderToken'];
		if (iat !== latestIat && iat - latestIat < 1200)
			return [429, 'TooManyProviderTokenUpdates'];
		latestIat = iat;
		if (headers['apns-topic'] !== 'app.couplesjournal') return [400, 'TopicDisallowed'];
		if (headers['apns-push-type'] !== 'alert') return [400, 'InvalidPushType'];
		if (String(headers['apns-collapse-id']).length > 64) return [400, 'BadCollapseId'];
		return Buffer.byteLength(body) > 4096 ? [413, 'PayloadTooLarge'] : undefined;
	}

	function host(isSandbox: boolean) {
		return createServer(async (request, response) => {
			const body = await text(request);
			const token = request.url.replace('/3/device/', '');
			const isOurs = sandboxTokens.has(token) === isSandbox;
			const fault =
				faultOf(request.headers, body) ??
				(isOurs ? faults.get(token) : (sandboxTokens.get(token) ?? NOT_OURS));
			if (fault === 'silence') return;
			if (!fault)
				delivered.push({ token, headers: request.headers, payload: JSON.parse(body) });
			response
				.writeHead(fault?.[0] ?? 200)
				.end(fault ? JSON.stringify({ reason: fault[1] }) : '');
		});
	}
	const [production, sandbox] = [await serve(host(false)), await serve(host(true))];
	const env = {
		APNS_URL: `${production.url},${sandbox.url}`,
		APNS_KEY_FILE: tempFile(keys.privateKey.export({ type: 'pkcs8', format: 'pem' })),
		APNS_KEY_ID: 'KEY1234567',
		APNS_TEAM_ID: 'TEAM123456',
	};
	return { env, delivered, faults, sandboxTokens, cut: production.cut };
}
