import { randomUUID } from 'node:crypto';

import { samplePicture } from '../sample-photo';

import type { ServerProcess } from './command';
import { eventually } from './scratch';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- Any route's JSON.
type Reply = { status: number; body: any };

export interface Remote {
	readonly token: string;
	send(method: string, path: string, body?: object): Promise<Reply>;
	/** A private entry, which needs no partner. */
	write(fields?: object, id?: string): Promise<Reply>;
	upload(): Promise<Reply>;
}

/** A client over real HTTP, for a server in another process. */
export function remote(url: string, token = ''): Remote {
	const send: Remote['send'] = async (method, path, body) => {
		const isForm = body instanceof FormData;
		const response = await fetch(url + path, {
			method,
			headers: {
				authorization: `Bearer ${token}`,
				...(!isForm && { 'content-type': 'application/json' }),
			},
			body: isForm ? body : JSON.stringify(body),
		});
		const isJson = response.headers.get('content-type')?.includes('json');
		const content = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
		return { status: response.status, body: content };
	};
	return {
		token,
		send,
		write: (fields, id = randomUUID()) =>
			send('PUT', `/entries/${id}`, {
				text: 'Sample entry',
				visibility: 'private',
				dayKey: '2027-01-01',
				...fields,
			}),
		async upload() {
			const form = new FormData();
			const bytes = new Uint8Array(await samplePicture().jpeg().toBuffer());
			form.set('file', new Blob([bytes]), 'photo.jpg');
			return send('POST', '/photos', form);
		},
	};
}

/** Signs in a new person with the code that the server prints. */
export async function signInTo(server: ServerProcess): Promise<Remote> {
	const email = `${randomUUID()}@example.test`;
	const anonymous = remote(server.url);
	await anonymous.send('POST', '/auth/start', { email });
	const code = await eventually(() => {
		const printed = new RegExp(`${email}: (\\d{6})`).exec(server.output())?.[1];
		if (!printed) throw new Error(`No code yet:\n${server.output()}`);
		return printed;
	});
	const { body } = await anonymous.send('POST', '/auth/verify', { email, code });
	return remote(server.url, body.token);
}
