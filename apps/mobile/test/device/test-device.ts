import { randomBytes, randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import type {
	Cancel,
	DeviceServices,
	Http,
	HttpReply,
	HttpRequest,
	SocketListener,
} from '@/services/device-services';
import { createRuntime, type Runtime } from '@/store/runtime';

import { noteKeys } from './sealed';
import { createTestClock, type TestClock } from './test-clock';

export interface Backend {
	readonly http: Http;
	readonly listen?: (listener: SocketListener) => Promise<Cancel | undefined>;
	readonly codeFor?: (email: string) => string;
}

/** What outlives the app. Two devices that share one are two tabs of a browser. */
export interface Disk {
	readonly records: Map<string, string>;
	readonly files: Map<string, Uint8Array>;
	readonly watchers: Set<(key: string) => void>;
	token: string | null;
	/** The rest of the secure store. */
	secrets?: Map<string, string>;
}

export interface TestDeviceOptions {
	readonly disk?: Disk;
	readonly clock?: TestClock;
	readonly services?: Partial<DeviceServices>;
	/** Awaited before and after everything that the app does to the world. */
	readonly step?: () => Promise<void>;
}

export interface TestDevice {
	readonly disk: Disk;
	readonly clock: TestClock;
	readonly requests: HttpRequest[];
	/** Pictures that a picker could hand over, by URI. */
	readonly gallery: Map<string, Uint8Array>;
	runtime: Runtime;
	isOnline: boolean;
	/** Characters of storage. */
	capacity: number;
	/** Stands between the app and the backend. */
	network: (request: HttpRequest, deliver: () => Promise<HttpReply>) => Promise<HttpReply>;
	/** Kills the app, if it runs, and starts it. */
	launch(): Promise<Runtime>;
	/** Ends the app at once: nothing that it has begun is finished. */
	kill(): void;
	signIn(email: string): Promise<void>;
	setOnline(isOnline: boolean): void;
	isAwaitingServer(): boolean;
	/** Lets `ms` pass, and waits until the app has nothing left to do. */
	settle(ms?: number): Promise<void>;
}

export const TEST_SERVER = 'https://journal.test';
const KEPT = 'file:///kept/';
const NEVER = new Promise<never>(() => undefined);
const ABNORMAL_CLOSE = 1006;

/** The app's real store on a device made of memory. Call `launch()` first. */
export function createTestDevice(backend: Backend, options: TestDeviceOptions = {}): TestDevice {
	const { clock = createTestClock(), step } = options;
	const disk: Disk = options.disk ?? {
		records: new Map(),
		files: new Map(),
		watchers: new Set(),
		token: null,
	};
	const secrets = (disk.secrets ??= new Map());
	const sockets = new Set<Cancel>();
	let life = { isOver: true, endings: new Set<Cancel>() };
	let busy = 0;

	function servicesOf(own: typeof life): DeviceServices {
		async function act<Result>(effect: () => Result | Promise<Result>): Promise<Result> {
			await step?.();
			if (own.isOver) return NEVER;
			const outcome = Promise.resolve().then(effect);
			await outcome.catch(() => undefined);
			await step?.();
			return own.isOver ? NEVER : outcome;
		}

		async function deliver(request: HttpRequest): Promise<HttpReply> {
			busy += 1;
			return backend.http(request).finally(() => (busy -= 1));
		}

		async function fetchBytes(url: string): Promise<Uint8Array | null> {
			const request = { method: 'GET', url, timeoutMs: 0 } as const;
			device.requests.push(request);
			if (!device.isOnline) throw new Error('Offline');
			const { body } = await deliver(request);
			return body instanceof Uint8Array ? body : null;
		}

		const ownWatchers = new Set<unknown>();
		const tellTabs = (key: string): void =>
			disk.watchers.forEach((watcher) => ownWatchers.has(watcher) || watcher(key));

		function ending(cancel: Cancel): Cancel {
			own.endings.add(cancel);
			return cancel;
		}

		const storage: DeviceServices['storage'] = {
			keys: () => act(() => [...disk.records.keys()]),
			get: (key) => act(() => disk.records.get(key) ?? null),
			set: (key, value) =>
				act(() => {
					const limited = device.capacity < Infinity ? [...disk.records] : [];
					const others = limited.filter(([other]) => other !== key);
					const used = others.reduce((sum, [, text]) => sum + text.length, 0);
					if (used + value.length > device.capacity) throw new Error('Storage is full');
					disk.records.set(key, value);
					tellTabs(key);
				}),
			getMany: (keys) =>
				act(() => {
					const held = keys.filter((key) => disk.records.has(key));
					return new Map(held.map((key) => [key, disk.records.get(key)!]));
				}),
			setMany: async (pairs) => {
				for (const [key, value] of pairs) await storage.set(key, value);
			},
			remove: async (keys) => {
				for (const key of keys) await act(() => disk.records.delete(key) && tellTabs(key));
			},
			watch(listener) {
				ownWatchers.add(listener);
				disk.watchers.add(listener);
				return ending(() => disk.watchers.delete(listener));
			},
		};

		return {
			defaultServer: TEST_SERVER,
			deviceName: async () => 'Test phone',
			firstPaint: () =>
				new Promise((painted) => clock.after(100, () => own.isOver || painted())),
			random: {
				uuid: randomUUID,
				bytes: (count) => new Uint8Array(randomBytes(count)),
				fraction: () => 0.5,
			},
			cipher: { seal: async (text) => text, open: async (text) => text },
			clock: {
				now: clock.now,
				timeZone: clock.timeZone,
				after: (ms, task) => clock.after(ms, () => own.isOver || task()),
			},
			token: {
				read: () => act(() => disk.token),
				write: (value) => act(() => void (disk.token = value)),
				clear: () => act(() => void (disk.token = null)),
			},
			secretNamed: (name) => ({
				read: () => act(() => secrets.get(name) ?? null),
				write: (value) => act(() => void secrets.set(name, noteKeys(value))),
				clear: () => act(() => void secrets.delete(name)),
			}),
			storage,
			copyStorage: storage,
			photoFiles: {
				keep: (name, uri) =>
					act(() => {
						const bytes =
							device.gallery.get(uri) ?? disk.files.get(uri.slice(KEPT.length));
						disk.files.set(name, bytes!);
					}),
				download: (name, url) =>
					act(async () => {
						const body = await fetchBytes(url);
						if (!body) throw new Error('Not a photo');
						disk.files.set(name, body);
					}),
				fetchBytes: (url) => act(() => fetchBytes(url)),
				read: (name) => act(() => disk.files.get(name) ?? null),
				write: (name, bytes) => act(() => void disk.files.set(name, bytes)),
				// This device has no decoder, so a thumbnail is the photo itself.
				thumbnailOf: (name) => act(() => disk.files.get(name)!),
				uriOf: (name) => act(() => (disk.files.has(name) ? KEPT + name : null)),
				names: () => act(() => [...disk.files.keys()]),
				remove: (name) => act(() => void disk.files.delete(name)),
				uploadOf: (name) =>
					act(() => {
						const bytes = disk.files.get(name);
						if (!bytes) return null;
						const form = new FormData();
						form.set('file', new Blob([new Uint8Array(bytes)]), 'photo.jpg');
						return { form, bytes: bytes.length };
					}),
			},
			http: (request) =>
				act(() => {
					device.requests.push(request);
					if (!device.isOnline) throw new Error('Offline');
					return device.network(request, () => deliver(request));
				}),
			openSocket(_url, listener) {
				let isClosed = false;
				let stop: Cancel | undefined;
				const pass = (tell: () => void): void => void act(() => isClosed || tell());
				const drop = (code = ABNORMAL_CLOSE): void => pass(() => listener.onClose(code));
				sockets.add(drop);
				void act(async () => {
					if (!device.isOnline) return drop();
					busy += 1;
					stop = await backend.listen?.({
						hello: listener.hello,
						onMessage: (text) => pass(() => listener.onMessage(text)),
						onClose: drop,
					});
					busy -= 1;
					if (isClosed) stop?.();
				});
				return ending(() => {
					isClosed = true;
					sockets.delete(drop);
					stop?.();
				});
			},
			...options.services,
		};
	}

	const device: TestDevice = {
		disk,
		clock,
		requests: [],
		gallery: new Map(),
		runtime: createRuntime(servicesOf(life)),
		isOnline: true,
		capacity: Infinity,
		network: (_request, deliver) => deliver(),
		async launch() {
			device.kill();
			life = { isOver: false, endings: new Set() };
			const runtime = (device.runtime = createRuntime(servicesOf(life)));
			await runtime.start();
			return runtime;
		},
		kill() {
			life.isOver = true;
			life.endings.forEach((end) => end());
		},
		async signIn(email) {
			const { session } = device.runtime;
			await session.requestCode(email);
			await session.signIn(email, backend.codeFor?.(email) ?? '123456');
		},
		setOnline(isOnline) {
			device.isOnline = isOnline;
			if (!isOnline) sockets.forEach((drop) => drop());
			if (!life.isOver) device.runtime.wake();
		},
		isAwaitingServer: () => busy > 0,
		async settle(ms = 1000) {
			const until = clock.now() + ms;
			do {
				do await setImmediate();
				while (busy > 0);
			} while (clock.runNext(until));
			clock.setNow(until);
		},
	};
	return device;
}
