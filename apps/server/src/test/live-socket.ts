import { once } from 'node:events';

import { LIVE_PATH, type LiveMessage } from '@journal/core';
import { WebSocket, type ClientOptions } from 'ws';

export interface TestSocket {
	readonly socket: WebSocket;
	/** The messages since the last call. A ping's round trip first flushes any under way. */
	heard(): Promise<LiveMessage[]>;
}

/** Opens the live socket as the app does, and waits until it is ready. */
export async function openLiveSocket(
	address: string,
	token: string,
	options?: ClientOptions,
): Promise<TestSocket> {
	const socket = new WebSocket(`${address.replace('http', 'ws')}${LIVE_PATH}`, options);
	await once(socket, 'open');
	socket.send(JSON.stringify({ token }));
	await once(socket, 'message');
	const messages: LiveMessage[] = [];
	socket.on('message', (data) => messages.push(JSON.parse(String(data))));
	return {
		socket,
		async heard() {
			socket.ping();
			await once(socket, 'pong');
			return messages.splice(0);
		},
	};
}
