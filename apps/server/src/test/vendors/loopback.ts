import { verify, type KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import type { AddressInfo, Server, Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// The screen tests run these mocks in a plain process, beside their server.
const { afterAll } = process.env.VITEST
	? await import('vitest')
	: { afterAll: (cleanUp: () => void) => process.once('exit', cleanUp) };

/** Serves on a free loopback port until the test file ends. `cut` drops every connection. */
export async function serve(server: Server): Promise<{ url: string; cut(): void }> {
	const sockets = new Set<Socket>();
	server.on('connection', (socket: Socket) => sockets.add(socket));
	await once(server.listen(0, '127.0.0.1'), 'listening');
	const cut = (): void => sockets.forEach((socket) => socket.destroy());
	afterAll(() => {
		cut();
		server.close();
	});
	return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, cut };
}

export function tempFile(content: string | Buffer): string {
	const folder = mkdtempSync(join(tmpdir(), 'journal-key-'));
	afterAll(() => rmSync(folder, { recursive: true }));
	writeFileSync(join(folder, 'key'), content);
	return join(folder, 'key');
}

/** The header and claims of a JWT in one object, or null if the key did not sign it. */
export function readJwt(token: string, key: KeyObject): Record<string, string | number> | null {
	const [header = '', claims = '', signature = ''] = token.replace(/^bearer /i, '').split('.');
	const signed = Buffer.from(`${header}.${claims}`);
	const options = { key, dsaEncoding: 'ieee-p1363' } as const;
	if (!verify('sha256', signed, options, Buffer.from(signature, 'base64url'))) return null;
	const decode = (part: string): object => JSON.parse(Buffer.from(part, 'base64url').toString());
	return { ...decode(header), ...decode(claims) };
}
