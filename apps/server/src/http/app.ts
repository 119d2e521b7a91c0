import { isUtf8 } from 'node:buffer';
import { constants as zlib } from 'node:zlib';

import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import { LIMITS, ROUTES } from '@journal/core';
import Fastify, {
	errorCodes,
	type FastifyInstance,
	type FastifyReply,
	type FastifyRequest,
} from 'fastify';
import { sql } from 'kysely';

import type { Context } from '../context';
import { serveLiveSocket } from '../live/socket';
import { Refusal } from '../refusal';
import { MINUTE_MS } from '../time';

import { drainOnClose } from './draining';
import { createRefusalFor, sendRefusal } from './errors';
import { createGate } from './gate';
import { serveOpenApi } from './openapi';
import { servePrivacyPage } from './privacy-page';
import { createRoom } from './room';
import { createRouter, type ResultCheck } from './router';
import { serveWebApp } from './web-app';

export interface AppOptions {
	/** The browser build. Without it, only the API is served. */
	readonly webFolder?: string;
	readonly checkResult?: ResultCheck;
}

/** Clients label a request as JSON or a form and send no body, which is fine where none is needed. */
function acceptEmptyBodies(app: FastifyInstance): void {
	app.addContentTypeParser('*', ({ headers }, _, done) => {
		const hasBody = headers['transfer-encoding'] ?? Number(headers['content-length']);
		done(hasBody ? new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE() : null);
	});
	const parseJson = app.getDefaultJsonParser('error', 'error');
	const utf8 = new TextDecoder();
	app.addContentTypeParser<Buffer>(
		'application/json',
		{ parseAs: 'buffer' },
		(request, body, done) => {
			if (body.length === 0) return done(null, undefined);
			if (!isUtf8(body)) return done(new Refusal('invalid', 'Send the body as UTF-8.'));
			return parseJson(request, utf8.decode(body), done);
		},
	);
}

export async function createApp(ctx: Context, options: AppOptions): Promise<FastifyInstance> {
	const room = createRoom(ctx);
	const refusalFor = createRefusalFor(ctx.log, room);
	const onError = (error: unknown, request: FastifyRequest, reply: FastifyReply): void =>
		void sendRefusal(reply, refusalFor(error, request));
	const app = Fastify({
		bodyLimit: LIMITS.bodyBytes,
		trustProxy: ctx.config.TRUST_PROXY,
		requestTimeout: 5 * MINUTE_MS,
		frameworkErrors: onError,
		// A request that arrives on an open connection during shutdown is still answered.
		return503OnClosing: false,
	});
	drainOnClose(app);
	app.setErrorHandler(onError);
	app.setNotFoundHandler((_, reply) =>
		sendRefusal(reply, new Refusal('not_found', 'There is nothing at this address.')),
	);
	app.addHook('onRequest', (_, reply, done) => {
		reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
		done();
	});
	acceptEmptyBodies(app);

	const gate = createGate(ctx);
	await app.register(compress, {
		global: false,
		brotliOptions: { params: { [zlib.BROTLI_PARAM_QUALITY]: 2 } },
		zlibOptions: { level: 3 },
	});
	await app.register(multipart);
	await serveOpenApi(app);
	await serveLiveSocket(app, ctx, gate);

	const router = createRouter(app, gate, room, refusalFor, options.checkResult);
	router.anyone(ROUTES.health, async () => {
		await sql`select 1`.execute(ctx.db);
		if (room.isFull()) throw new Refusal('storage_full', 'The server’s storage is full.');
		return { status: 'ok' as const };
	});
	for (const feature of ctx.features) feature.routes?.(router, ctx);

	app.get('/', { schema: { hide: true } }, (_, reply) => reply.redirect('/app'));
	servePrivacyPage(app, ctx.config.PRIVACY_CONTACT);
	if (options.webFolder) await serveWebApp(app, options.webFolder);
	await app.ready();
	return app;
}
