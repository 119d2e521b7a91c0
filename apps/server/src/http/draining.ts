import type { Socket } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { SHUTDOWN_GRACE_MS } from '../time';

const SWEEP_MS = 50;

/**
 * On close, lets requests finish and ends each connection as soon as it is idle. Left to itself,
 * Node would wait for keep-alive connections and vanished phones to time out.
 */
export function drainOnClose(app: FastifyInstance): void {
	const sockets = new Set<Socket>();
	app.server.on('connection', (socket) => {
		sockets.add(socket);
		socket.once('close', () => sockets.delete(socket));
	});
	app.addHook('preClose', async () => {
		const deadline = performance.now() + SHUTDOWN_GRACE_MS;
		const sweeper = setInterval(() => {
			app.server.closeIdleConnections();
			const isLate = performance.now() > deadline;
			// Browsers open connections ahead of need, and Node does not count those as idle.
			for (const socket of sockets) if (isLate || socket.bytesRead === 0) socket.destroy();
			if (sockets.size === 0) clearInterval(sweeper);
		}, SWEEP_MS);
	});
}
