import { createPrivateKey } from 'node:crypto';

import { z } from 'zod';

import { lazily } from './lazily';
import { fileSetting } from './service-settings';

const accountSchema = z.object({
	project_id: z.string(),
	client_email: z.string(),
	private_key: z.string().refine((key) => createPrivateKey(key).asymmetricKeyType === 'rsa'),
	token_uri: z.url(),
});

export type ServiceAccount = z.infer<typeof accountSchema>;

export const serviceAccountFile = fileSetting('a Google service account’s JSON key', (content) =>
	accountSchema.parse(JSON.parse(content.toString())),
);

/** GETs the URL, or POSTs the body to it. Any status is an answer. */
export type GoogleApi = (url: string, body?: object) => Promise<Response>;

export function googleApi(account: ServiceAccount, scope: string, timeoutMs: number): GoogleApi {
	// `JWT` uses the given key and nothing else. `GoogleAuth` would look for a metadata server.
	const client = lazily(async () => {
		const { JWT } = await import('google-auth-library');
		return new JWT({
			email: account.client_email,
			key: account.private_key,
			scopes: [scope],
			transporterOptions: {
				// The library only fetches access tokens here, and ignores the key's own `token_uri`.
				fetchImplementation: (_url, init) =>
					fetch(account.token_uri, { ...init, signal: AbortSignal.timeout(timeoutMs) }),
			},
		});
	});
	return async (url, body) => {
		const headers = await (await client()).getRequestHeaders();
		if (body) headers.set('content-type', 'application/json');
		return fetch(url, {
			method: body ? 'POST' : 'GET',
			headers,
			body: body && JSON.stringify(body),
			signal: AbortSignal.timeout(timeoutMs),
		});
	};
}
