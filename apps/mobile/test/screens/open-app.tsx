import { join } from 'node:path';

import { act, cleanup, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { store as routerStore } from 'expo-router/build/global-state/router-store';
import { routingQueue } from 'expo-router/build/global-state/routing';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { AppState } from 'react-native';
import WebSocket from 'ws';

import { device as phone } from '@/services/device';
import { openSocket } from '@/services/socket';

import { createTestDevice } from '../device/test-device';

import { server } from './server';

export { server };
const readRoutes = () => getMockContext(join(__dirname, '../../src/app'));
export const routes = readRoutes();

let device;
const appStateListeners = new Set();

beforeEach(() => {
	// Unlike a phone's socket, Node's throws an error that nobody listens for.
	globalThis.WebSocket = function (url) {
		return new WebSocket(url).on('error', () => undefined);
	};
	AppState.currentState = 'active';
	AppState.addEventListener = (_type, listener) => {
		appStateListeners.add(listener);
		return { remove: () => appStateListeners.delete(listener) };
	};
});

afterEach(() => {
	cleanup();
	routingQueue.queue = [];
	device?.kill();
});

export const currentDevice = () => device;
export const currentPath = () => routerStore.getRouteInfo().pathname;

/** Sends the app to the background, or brings it back. */
export function setAppState(state: 'active' | 'inactive' | 'background'): void {
	AppState.currentState = state;
	act(() => appStateListeners.forEach((listener) => listener(state)));
}

/**
 * Renders the real routes on the real store, against the real server. `as` is someone from
 * `server.signIn` or `server.pair`. Returns the device, which can go offline.
 */
export async function openApp({ as = null, route = '/', disk = undefined } = {}) {
	device?.kill();
	const backend = {
		http: phone.http,
		listen: async (listener) =>
			openSocket(`${server.url.replace('http', 'ws')}/live`, listener),
	};
	const clock = {
		...phone.clock,
		after(ms, task) {
			const timer = setTimeout(task, ms).unref();
			return () => clearTimeout(timer);
		},
	};
	device = createTestDevice(backend, {
		disk,
		services: { clock, firstPaint: async () => undefined, defaultServer: server.url },
	});
	const { session } = await device.launch();
	if (as) {
		await session.requestCode(as.email);
		await session.signIn(as.email, await server.codeFor(as.email));
	}
	// On Android the router restores its last screen whenever it meets the same context again.
	render(<ExpoRoot context={readRoutes()} location={route} />);
	return device;
}
