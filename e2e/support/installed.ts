import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { WEB_FOLDER } from '../../scripts/lib/web-build.js';

import { startAppServer, type AppServer } from './app-server';
import { test as base } from './journal';

/** A server on disk, which comes back at the same address, with its own copy of the build. */
export interface HomeServer {
	readonly url: string;
	readonly folder: string;
	readonly webFolder: string;
	readonly running: AppServer;
	stop(): Promise<void>;
	start(): Promise<void>;
}

export const test = base.extend<{ home: HomeServer }>({
	// eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for dependencies.
	async home({}, use) {
		const folder = await mkdtemp(join(tmpdir(), 'journal-home-'));
		const webFolder = join(folder, 'web');
		await cp(WEB_FOLDER, webFolder, { recursive: true });
		const start = (PORT: string): Promise<AppServer> =>
			startAppServer(
				{ PORT, DATA_DIR: join(folder, 'data'), DATABASE_URL: '' },
				{ inMemory: false, webFolder },
			);
		let running: AppServer | undefined = await start('0');
		const { url } = running;
		async function stop(): Promise<void> {
			await running?.close();
			running = undefined;
		}
		await use({
			url,
			folder,
			webFolder,
			get running() {
				if (!running) throw new Error('The server is stopped.');
				return running;
			},
			stop,
			start: async () => void (running = await start(new URL(url).port)),
		});
		await stop();
		await rm(folder, { recursive: true, force: true, maxRetries: 5 });
	},
});

/** Returns once the service worker has stored the app and taken charge of the page. */
export async function workerIsReady(page: Page): Promise<void> {
	await page.waitForFunction(
		() => navigator.serviceWorker.controller?.state === 'activated',
		null,
		{
			timeout: 90_000,
		},
	);
}

/** A couple on this server, of whom Alex is still to sign in. */
export async function pairOn(server: AppServer): ReturnType<AppServer['pair']> {
	const couple = await server.pair();
	await couple.a.call('updateMe', { body: { displayName: 'Alex' } });
	await couple.b.call('updateMe', { body: { displayName: 'Sam' } });
	return couple;
}
