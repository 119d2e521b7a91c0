import { generateKeyPairSync } from 'node:crypto';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { readJwt, serve, tempFile } from './loopback';

export type Reply = { status: number; body?: unknown; retryAfter?: number } | 'silence';

export function googleError(
	status: number,
	name: string,
	details?: object[],
): Exclude<Reply, 'silence'> {
	return { status, body: { error: { code: status, status: name, message: name, details } } };
}

/** Google's token endpoint for one service account, and an API behind it that needs `scope`. */
export async function mockGoogle(
	scope: string,
	api: (method: string, path: string, body: string) => Reply,
): Promise<{ url: string; keyFile: string }> {
	const keys = generateKeyPairSync('rsa', { modulusLength: 2048 });
	const email = 'sample@sample-project.example.test';

	function grant(form: URLSearchParams): Reply {
		const jwt = readJwt(form.get('assertion') ?? '', keys.publicKey);
		const isValid =
			form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
			jwt?.iss === email &&
			jwt.scope === `https://www.googleapis.com/auth/${scope}`;
		return isValid
			? {
					status: 200,
					body: { access_token: 'granted', token_type: 'Bearer', expires_in: 3599 },
				}
			: { status: 400, body: { error: 'invalid_grant' } };
	}

	const server = createServer(async (request, response) => {
		const body = await text(request);
		const { method = '', url = '', headers } = request;
		let answer: Reply = googleError(401, 'UNAUTHENTICATED');
		if (url === '/token') answer = grant(new URLSearchParams(body));
		else if (headers.authorization === 'Bearer granted') answer = api(method, url, body);
		if (answer === 'silence') return;
		if (answer.retryAfter) response.setHeader('retry-after', answer.retryAfter);
		response.writeHead(answer.status, { 'content-type': 'application/json' });
		response.end(typeof answer.body === 'string' ? answer.body : JSON.stringify(answer.body));
	});
	const { url } = await serve(server);
	const account = {
		type: 'service_account',
		project_id: 'sample-project',
		client_email: email,
		private_key: keys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
		token_uri: `${url}/token`,
	};
	return { url, keyFile: tempFile(JSON.stringify(account)) };
}
