import websocket, { type WebSocket } from '@fastify/websocket';
import { LIVE_PATH, LIVE_SIGNED_OUT, liveHelloSchema, type LiveMessage } from '@journal/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { authenticate } from '../features/auth/session-service';
import { Refusal } from '../refusal';

const HELLO_TIMEOUT_MS = 10_000;
const PING_MS = 30_000;
const TRY_AGAIN_LATER = 1013;

function readHello(data: string): string {
	try {
		return `Bearer ${liveHelloSchema.parse(JSON.parse(data)).token}`;
	} catch {
		return '';
	}
}

async function follow(ctx: Context, socket: WebSocket, authorization: string): Promise<void> {
	const send = (message: LiveMessage): void => socket.send(JSON.stringify(message));
	try {
		const viewer = await authenticate(ctx, authorization);
		if (socket.readyState !== socket.OPEN) return;
		const stop = ctx.live.listen(viewer.id, {
			tokenHash: viewer.tokenHash,
			onChange: (kinds) => send({ type: 'changed', kinds: [...kinds] }),
			onSignOut: () => socket.close(LIVE_SIGNED_OUT),
			// The app comes back at once, has its token checked again, and refetches.
			onInterrupt: () => socket.close(TRY_AGAIN_LATER),
		});
		socket.on('close', stop);
		send({ type: 'ready' });
	} catch (error) {
		socket.close(error instanceof Refusal ? LIVE_SIGNED_OUT : TRY_AGAIN_LATER);
	}
}

/** Pings keep proxies from cutting a quiet socket, and find phones that left without a word. */
function keepAlive(socket: WebSocket): void {
	let hasAnswered = true;
	const pinger = setInterval(() => {
		if (!hasAnswered) return socket.terminate();
		hasAnswered = false;
		socket.ping();
	}, PING_MS);
	socket.on('pong', () => (hasAnswered = true));
	socket.on('close', () => clearInterval(pinger));
}

export async function serveLiveSocket(app: FastifyInstance, ctx: Context): Promise<void> {
	await app.register(websocket, { options: { maxPayload: 1024 } });
	function wsHandler(socket: WebSocket, request: FastifyRequest): void {
		keepAlive(socket);
		const { authorization } = request.headers;
		if (authorization) return void follow(ctx, socket, authorization);

		// Browsers cannot set a header on a socket, so the token may come as the first message.
		const timeout = setTimeout(() => socket.close(TRY_AGAIN_LATER), HELLO_TIMEOUT_MS);
		socket.on('close', () => clearTimeout(timeout));
		socket.once('message', (data) => {
			clearTimeout(timeout);
			void follow(ctx, socket, readHello(String(data)));
		});
	}
	app.route({
		method: 'GET',
		url: LIVE_PATH,
		schema: { hide: true },
		wsHandler,
		handler() {
			throw new Refusal('invalid', 'Open this address as a WebSocket.');
		},
	});
}
