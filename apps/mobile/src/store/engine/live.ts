import { LIVE_PATH, LIVE_SIGNED_OUT, liveMessageSchema, type LiveMessage } from '@journal/core';

import type { Cancel, DeviceServices } from '@/services/device-services';

import { backoffMs } from './backoff';

const READY_WITHIN_MS = 15_000;

export interface LiveListener {
	onMessage(message: LiveMessage): void;
	onClose(isSignedOut: boolean): void;
}

export interface Live {
	/** Starts afresh: a socket that slept or changed network can be dead without knowing it. */
	connect(): void;
	stop(): void;
}

function parseMessage(text: string): LiveMessage | undefined {
	try {
		return liveMessageSchema.parse(JSON.parse(text));
	} catch {
		return undefined;
	}
}

export function createLive(
	{ openSocket, clock, random }: DeviceServices,
	{ server, token }: { readonly server: string; readonly token: string },
	listener: LiveListener,
): Live {
	let close: Cancel | undefined;
	let cancelTimer: Cancel | undefined;
	let failures = 0;

	function stop(): void {
		cancelTimer?.();
		close?.();
		close = undefined;
	}

	function reconnectLater(): void {
		stop();
		cancelTimer = clock.after(backoffMs(++failures, random), connect);
	}

	function connect(): void {
		stop();
		cancelTimer = clock.after(READY_WITHIN_MS, reconnectLater);
		close = openSocket(server.replace(/^http/, 'ws') + LIVE_PATH, {
			hello: JSON.stringify({ token }),
			onMessage(text) {
				const message = parseMessage(text);
				if (!message) return;
				cancelTimer?.();
				failures = 0;
				listener.onMessage(message);
			},
			onClose(code) {
				reconnectLater();
				listener.onClose(code === LIVE_SIGNED_OUT);
			},
		});
	}

	return { connect, stop };
}
