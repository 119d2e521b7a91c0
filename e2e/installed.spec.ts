import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { chromium, devices, type Page } from '@playwright/test';
import sharp from 'sharp';

import { launchOptions, PHONE } from '../scripts/lib/chromium.js';
import { buildWorker } from '../scripts/lib/worker-build.js';

import { expect, review, shots } from './support';
import { pairOn, test, workerIsReady, type HomeServer } from './support/installed';
import { button, entryField, pickPhotos, saveEntry, shown, startEntry } from './support/journal';
import { jpegFile } from './support/photo-files';
import { signInThroughWelcome } from './support/sign-in';

test.use({ serviceWorkers: 'allow' });

async function install(page: Page, { url, running }: HomeServer): ReturnType<typeof pairOn> {
	const couple = await pairOn(running);
	await page.goto(url);
	await signInThroughWelcome(page, couple.a.email, running.mailbox.codeFor);
	await expect(button(page, 'New entry')).toBeVisible();
	await workerIsReady(page);
	return couple;
}

function cachedPaths(page: Page): Promise<string[]> {
	return page.evaluate(async () => {
		const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
		const requests = await Promise.all(stores.map((store) => store.keys()));
		return requests.flat().map(({ url }) => new URL(url).pathname);
	});
}

test('no signal: the installed app starts, takes an entry with a photo, and sends it once', async ({
	home,
	pageErrors,
}) => {
	// A profile on disk, so that the browser itself can be closed and started again.
	async function inBrowser(use: (page: Page) => Promise<void>): Promise<void> {
		const profile = join(home.folder, 'profile');
		const context = await chromium.launchPersistentContext(profile, {
			...launchOptions(),
			...PHONE,
		});
		context.on('weberror', (failure) => pageErrors.push(failure.error()));
		await use(await context.newPage()).finally(() => context.close());
	}

	let partnerEmail = '';
	await inBrowser(async (page) => {
		partnerEmail = (await install(page, home)).b.email;
		const browser = await page.context().newCDPSession(page);
		const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
		expect(installabilityErrors).toEqual([]);
		await browser.send('Network.clearBrowserCache');
	});
	await home.stop();

	await inBrowser(async (page) => {
		const missed: string[] = [];
		page.on('requestfailed', (request) => {
			const isAborted = request.failure()?.errorText === 'net::ERR_ABORTED';
			if (!isAborted && request.url().includes('/app/')) missed.push(request.url());
		});
		await page.goto(`${home.url}/app/settings`);
		await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
		await page.goto(home.url);
		await startEntry(page, 'Written with no signal');
		// A profile on disk stores a photo of a real size in another way than a small one.
		const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
		const grainy = {
			width: 1200,
			height: 900,
			channels: 3,
			background: '#888',
			noise,
		} as const;
		await pickPhotos(page, await jpegFile(sharp({ create: grainy })));
		await expect(button(page, /^Remove photo/)).toBeVisible();
		await saveEntry(page);
		await expect(shown(page, /^Pending$/)).toBeVisible();
		const fonts = await page.evaluate(() => [...document.fonts].map(({ status }) => status));
		expect(fonts).toContain('loaded');
		expect(missed).toEqual([]);
	});

	await home.start();
	await inBrowser(async (page) => {
		await page.goto(`${home.url}/app`);
		await expect(shown(page, 'Written with no signal')).toBeVisible();
		await expect(shown(page, /^Pending$/)).toHaveCount(0);
		const partner = await home.running.signIn(partnerEmail);
		await expect
			.poll(async () => (await partner.call('listEntries')).items)
			.toMatchObject([{ text: 'Written with no signal', photos: [{ width: 1200 }] }]);
		expect((await cachedPaths(page)).filter((path) => !path.startsWith('/app/'))).toEqual([]);
	});
});

test('a new version waits under an open editor, and the draft survives it', async ({
	home,
	newPhone,
}) => {
	const { page } = await newPhone();
	await install(page, home);
	await expect(page.getByText('A new version is ready')).toHaveCount(0);
	await startEntry(page, 'Half a thought');

	const index = join(home.webFolder, 'index.html');
	const next = (await readFile(index, 'utf8')).replace('<html', '<html data-version="next"');
	await writeFile(index, next);
	for (const name of ['index.html', 'service-worker.js']) {
		await Promise.all(['br', 'gz'].map((twin) => rm(join(home.webFolder, `${name}.${twin}`))));
	}
	await buildWorker(home.webFolder);
	await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
	await expect(page.getByText('A new version is ready')).toBeAttached();

	await page.keyboard.type(', and the rest');
	await expect(entryField(page)).toHaveValue('Half a thought, and the rest');
	await expect(page.locator('html')).not.toHaveAttribute('data-version');
	await page.goBack();
	await review(page, 'update-ready');
	await button(page, 'Restart').click();
	await expect(page.locator('html')).toHaveAttribute('data-version', 'next');
	await expect(shown(page, 'Half a thought, and the rest')).toBeVisible();
	await expect(page.getByText('A new version is ready')).toHaveCount(0);
});

test('evicted storage: the app says so, and signing in brings the journal back', async ({
	server,
	newPhone,
}) => {
	const { a } = await pairOn(server);
	await a.write({ text: 'Our first snow', dayKey: '2026-12-01' });
	const { page, context, open, signIn } = await newPhone({ serviceWorkers: 'block' });
	await context.addInitScript(() => {
		StorageManager.prototype.persist = async () =>
			Boolean((document.body.dataset.persist = 'asked'));
	});
	await signIn(a.email);
	await expect(page.locator('body')).toHaveAttribute('data-persist', 'asked');

	// Safari keeps only a cookie that came from the server.
	const renewed = await page.request.get('/app');
	expect(renewed.headers()['set-cookie']).toMatch(/^journal-held-\d+=1; Path=\/app; Max-Age=/);

	await page.goto('/health');
	const browser = await context.newCDPSession(page);
	const storageTypes = 'indexeddb,local_storage,cache_storage,service_workers';
	await browser.send('Storage.clearDataForOrigin', { origin: server.url, storageTypes });
	await open();
	await expect(shown(page, 'This browser cleared its copy')).toBeVisible();
	await review(page, 'storage-cleared');
	await signInThroughWelcome(page, a.email, server.mailbox.codeFor);
	await expect(shown(page, 'Our first snow')).toBeVisible();

	await button(page, 'Settings').click();
	await button(page, /^Sign out/).click();
	await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
	await expect(button(page, 'Send me a code')).toBeVisible();
	await page.reload();
	await expect(button(page, 'Send me a code')).toBeVisible();
	await expect(shown(page, 'This browser cleared its copy')).toHaveCount(0);
});

test('an iPhone is told to install before signing in, and pages keep clear of its edges', async ({
	server,
	newPhone,
}) => {
	const { userAgent } = devices['iPhone 15'];
	const { page, context, open, signIn } = await newPhone({ userAgent, serviceWorkers: 'block' });
	await open();
	await expect(shown(page, /^First tap Share, then Add to Home Screen/)).toBeVisible();
	await review(page, 'install-hint');

	const insets = { top: 59, bottom: 34 };
	await (
		await context.newCDPSession(page)
	).send('Emulation.setSafeAreaInsetsOverride', { insets });
	await signIn((await pairOn(server)).a.email);
	const title = await page.getByRole('heading', { name: 'Timeline' }).boundingBox();
	const tab = await page.getByRole('tab', { name: 'Timeline' }).boundingBox();
	expect(title.y).toBeGreaterThanOrEqual(insets.top);
	expect(tab.y + tab.height).toBeLessThanOrEqual(PHONE.viewport.height - insets.bottom);
	await button(page, 'Settings').click();
	await shown(page, /^Keep it on your phone/).scrollIntoViewIfNeeded();
	await shots(page, 'install-hint-settings');
});
