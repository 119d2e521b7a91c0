import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { notFound } from '../refusal';

const HASHED_FILE = /^[^?]*[.-][0-9a-f]{32}(@\dx)?\.\w+(\?|$)/;
/** The app's note that this browser holds a journal. See services/installation.web.ts there. */
const HELD_COOKIE = /\bjournal-held-\d*=1/g;
const FOR_EVER = 'public, max-age=31536000, immutable';

/** Serves the browser build in `folder` under /app. */
export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
	await app.register(
		async (scope) => {
			await scope.register(helmet, {
				// A home server often speaks plain HTTP; whoever adds TLS decides on HSTS.
				hsts: false,
				contentSecurityPolicy: {
					directives: {
						'img-src': ["'self'", 'data:', 'blob:'],
						'connect-src': ["'self'", 'data:', 'blob:'],
						'upgrade-insecure-requests': null,
					},
				},
			});
			await scope.register(fastifyStatic, {
				root: folder,
				preCompressed: true,
				cacheControl: false,
			});
			scope.addHook('onSend', async (request, reply) => {
				const isForEver = reply.statusCode < 400 && HASHED_FILE.test(request.url);
				// Over https, no-store stops Safari freezing a page that is left, with its database in use.
				const isPage = String(reply.getHeader('content-type')).startsWith('text/html');
				reply.header(
					'cache-control',
					isForEver ? FOR_EVER : isPage ? 'no-store' : 'no-cache',
				);
				if (isForEver) return;
				// The worker's folder is /app/, but it also has to open "/app" and "/".
				reply.header('service-worker-allowed', '/');
				// Safari drops a script's cookie along with the storage, and keeps a server's.
				for (const cookie of request.headers.cookie?.match(HELD_COOKIE) ?? []) {
					reply.header(
						'set-cookie',
						`${cookie}; Path=/app; Max-Age=31536000; SameSite=Lax`,
					);
				}
			});
			// Every other path is one of the app's own routes, unless it names a file.
			scope.setNotFoundHandler((request, reply) => {
				if (/^[^?]*\.\w+(\?|$)/.test(request.url)) throw notFound('file');
				return reply.code(200).sendFile('index.html');
			});
		},
		{ prefix: '/app' },
	);
}
