import websocket, { type WebSocket } from '@fastify/websocket';
import {
	ERROR_STATUS,
	LIMITS,
	LIVE_PATH,
	LIVE_SIGNED_OUT,
	liveHelloSchema,
	type LiveMessage,
} from '@journal/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Context, Viewer } from '../context';
import { authenticate } from '../features/auth/session-service';
import type { Gate } from '../http/gate';
import { Refusal, signedOut } from '../refusal';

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

/** The reason is the error code that a request would have got. */
function closeFor(socket: WebSocket, error: unknown): void {
	if (!(error instanceof Refusal)) return socket.close(TRY_AGAIN_LATER);
	socket.close(ERROR_STATUS[error.code] === 401 ? LIVE_SIGNED_OUT : TRY_AGAIN_LATER, error.code);
}

function follow(ctx: Context, socket: WebSocket, viewer: Viewer, authorization: string): void {
	if (socket.readyState !== socket.OPEN) return;
	if (
		ctx.live.count(viewer.id, viewer.tokenHash) >= LIMITS.socketsPerSession ||
		ctx.live.count(viewer.id) >= LIMITS.socketsPerAccount
	) {
		throw new Refusal('rate_limited', 'Too many sockets are open.');
	}
	const send = (message: LiveMessage): void => socket.send(JSON.stringify(message));
	const stop = ctx.live.listen(viewer.id, {
		tokenHash: viewer.tokenHash,
		onChange: (kinds) => send({ type: 'changed', kinds: [...kinds] }),
		onSignOut() {
			stop();
			void authenticate(ctx, authorization)
				.then(signedOut, (error: unknown) => error)
				.then((reason) => closeFor(socket, reason));
		},
		// The app comes back at once, has its token checked again, and refetches.
		onInterrupt: () => socket.close(TRY_AGAIN_LATER),
	});
	socket.on('close', stop);
	send({ type: 'ready' });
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

export async function serveLiveSocket(
	app: FastifyInstance,
	ctx: Context,
	gate: Gate,
): Promise<void> {
	await app.register(websocket, { options: { maxPayload: 1024 } });
	function wsHandler(socket: WebSocket, request: FastifyRequest): void {
		function admit(authorization: string): void {
			gate.admit(request, authorization)
				.then((viewer) => follow(ctx, socket, viewer, authorization))
				.catch((error: unknown) => closeFor(socket, error));
		}

		keepAlive(socket);
		const { authorization } = request.headers;
		if (authorization) return admit(authorization);

		// Browsers cannot set a header on a socket, so the token may come as the first message.
		const timeout = setTimeout(() => socket.close(TRY_AGAIN_LATER), HELLO_TIMEOUT_MS);
		socket.on('close', () => clearTimeout(timeout));
		socket.once('message', (data) => {
			clearTimeout(timeout);
			admit(readHello(String(data)));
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
