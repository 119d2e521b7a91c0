import { randomBytes } from 'node:crypto';

import { LIVE_SIGNED_OUT } from '@journal/core';

import { authenticate } from '../../../server/src/features/auth/session-service';
import type { TestServer } from '../../../server/src/test/test-server';

import type { Backend } from './test-device';

/** The real server, reached in-process. */
export function backendOf(server: TestServer): Backend {
	// One network gets only so many sign-in codes.
	const remoteAddress = `10.${randomBytes(3).join('.')}`;
	return {
		codeFor: (email) => server.codes.get(email) ?? '',
		async http({ method, url, token, query, body }) {
			const given = Object.entries(
				query ?? Object.fromEntries(new URL(url).searchParams),
			).filter(([, value]) => (value ?? null) !== null);
			const response = await server.app.inject({
				remoteAddress,
				method,
				url: new URL(url).pathname,
				query: Object.fromEntries(given.map(([name, value]) => [name, String(value)])),
				headers: token ? { authorization: `Bearer ${token}` } : {},
				payload: body as object | undefined,
			});
			if (/^image|octet-stream/.test(String(response.headers['content-type'])))
				return { status: response.statusCode, body: response.rawPayload };
			return {
				status: response.statusCode,
				body: response.body ? response.json() : undefined,
				retryAfter: response.headers['retry-after'] as string | undefined,
			};
		},
		async listen({ hello, onMessage, onClose }) {
			const { token } = JSON.parse(hello);
			const viewer = await authenticate(server.ctx, `Bearer ${token}`).catch(() => null);
			if (!viewer) return void onClose(LIVE_SIGNED_OUT);
			onMessage(JSON.stringify({ type: 'ready' }));
			return server.ctx.live.listen(viewer.id, {
				tokenHash: viewer.tokenHash,
				onChange: (kinds) => onMessage(JSON.stringify({ type: 'changed', kinds })),
				onSignOut: () => onClose(LIVE_SIGNED_OUT),
			});
		},
	};
}
