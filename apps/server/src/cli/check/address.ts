import { randomBytes } from 'node:crypto';
import http, { type RequestOptions } from 'node:http';
import https from 'node:https';

import { LIMITS, LIVE_PATH, ROUTES } from '@journal/core';

import type { Config } from '../../config';
import { errorCodeOf } from '../../log';

import { mend, note, ok, type Finding } from './finding';

const TIMEOUT_MS = 8000;
/** A proxy refuses a size at once. One that accepts it waits for the body. */
const REFUSAL_MS = 2000;

const SOCKET_HEADERS = {
	connection: 'Upgrade',
	upgrade: 'websocket',
	'sec-websocket-version': '13',
	'sec-websocket-key': randomBytes(16).toString('base64'),
};

/** Sends a request's headers alone, which `fetch` cannot do for a socket or an upload. */
function statusOf(url: URL, options: RequestOptions = {}): Promise<number | undefined> {
	return new Promise((resolve, reject) => {
		const request = (url.protocol === 'https:' ? https : http).request(url, {
			agent: false,
			signal: AbortSignal.timeout(TIMEOUT_MS),
			...options,
		});
		const answered = ({ statusCode, socket }: http.IncomingMessage): void => {
			resolve(statusCode);
			socket.destroy();
		};
		request.on('response', answered).on('upgrade', answered).on('error', reject).flushHeaders();
	});
}

function adviceFor(error: unknown, { hostname, origin }: URL): string {
	const code = errorCodeOf(error);
	if (/ENOTFOUND|EAI_AGAIN/.test(code))
		return `${hostname} has no DNS record. Point one at this machine’s public address.`;
	if (/CERT|SSL|TLS|EPROTO|SIGNATURE/.test(code))
		return `${origin} has no certificate that a phone would trust (${code}). Caddy gets one once ports 80 and 443 reach it from the internet.`;
	return `${origin} did not answer (${code}). Start the proxy, and let ports 80 and 443 through your router and firewall. Some routers can’t reach their own address from inside, so also try it on a phone’s mobile data.`;
}

async function probe(base: URL, { HOST, PORT }: Config): Promise<Finding[]> {
	const at = (path: string): URL => new URL(path, base);
	const health = await statusOf(at(ROUTES.health.path));
	if (health === 507) return [mend('The server says that its storage is full. Free some space.')];
	if (health !== 200) {
		return [
			mend(
				`${base.origin}/health answered ${health}. Check that the server is running, and that the proxy passes everything to ${HOST}:${PORT}.`,
			),
		];
	}
	const [app, socket, upload] = await Promise.all([
		statusOf(at('/app/manifest.webmanifest')),
		statusOf(at(LIVE_PATH), { headers: SOCKET_HEADERS }).catch(() => undefined),
		statusOf(at('/photos'), {
			method: 'POST',
			headers: {
				'content-type': 'multipart/form-data; boundary=trial',
				'content-length': LIMITS.photoBytes,
			},
			signal: AbortSignal.timeout(REFUSAL_MS),
		}).catch(() => undefined),
	]);
	const findings = [
		app !== 200 && mend('The app is missing from /app. Install again, or check WEB_DIR.'),
		socket !== 101 && mend(`The proxy has to pass WebSockets for ${LIVE_PATH}.`),
		upload === 413 && mend('The proxy refuses large photos. Let it take bodies of 26 MB.'),
	].filter((finding) => finding !== false);
	if (findings.length === 0) findings.push(ok(`${base.origin} serves the app and its socket.`));
	if (base.protocol === 'http:')
		findings.push(note('Without https:// there is no offline start, no notices and no lock.'));
	return findings;
}

export async function checkAddress(typed: string | undefined, config: Config): Promise<Finding[]> {
	const example = 'couples-journal check https://journal.example.com';
	if (!typed) return [note(`Not tried. Give what the phones open: ${example}`)];
	const address = typed.includes('://') ? typed.trim() : `https://${typed.trim()}`;
	if (!/^https?:/i.test(address) || !URL.canParse(address))
		return [mend(`"${typed}" is not an address. Write it like this: ${example}`)];
	const base = new URL(address);
	return probe(base, config).catch((error: unknown) => [mend(adviceFor(error, base))]);
}
