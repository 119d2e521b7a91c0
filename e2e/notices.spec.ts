import type { BrowserPush } from '@journal/core';
import {
	startMockPushService,
	type MockSubscription,
} from '@journal/server/test/vendors/mock-web-push';
import type { BrowserContext, Page } from '@playwright/test';

import { expect, review } from './support';
import { pairOn, workerIsReady } from './support/installed';
import { button, shown, test as base, utcToday } from './support/journal';

const test = base.extend<{ pushService: Awaited<ReturnType<typeof startMockPushService>> }>({
	// eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for dependencies.
	async pushService({}, use) {
		const service = await startMockPushService();
		await use(service);
		service.close();
	},
});
test.use({ serviceWorkers: 'allow' });

/** Chromium would subscribe at Google, so the page gets a subscription at the mock instead. */
async function subscribeAtMock(
	context: BrowserContext,
	subscribe: (serverKey: string) => MockSubscription['device'] | null,
): Promise<void> {
	await context.exposeFunction('subscribeAtMock', subscribe);
	await context.addInitScript(() => {
		let subscription = null;
		PushManager.prototype.getSubscription = async () => subscription;
		PushManager.prototype.subscribe = async ({ applicationServerKey: key }) => {
			const device = await window.subscribeAtMock(key);
			if (!device) throw new DOMException('Push service error', 'AbortError');
			const bytes = Uint8Array.fromBase64(key, { alphabet: 'base64url' });
			return (subscription = {
				options: { applicationServerKey: bytes.buffer },
				toJSON: () => ({ endpoint: device.token, keys: device.keys }),
				unsubscribe: async () => (subscription = null),
			});
		};
	});
}

/** Hands the service worker what the mock decrypted. */
async function deliver(page: Page, push: BrowserPush): Promise<void> {
	const browser = await page.context().newCDPSession(page);
	const registrationId = new Promise<string>((resolve) =>
		browser.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [first] }) => {
			if (first) resolve(first.registrationId);
		}),
	);
	await browser.send('ServiceWorker.enable');
	await browser.send('ServiceWorker.deliverPushMessage', {
		origin: new URL(page.url()).origin,
		registrationId: await registrationId,
		data: JSON.stringify(push),
	});
}

test('a notice goes from the partner’s write to the worker, and a tap opens the entry', async ({
	pushService,
	server,
	newPhone,
}) => {
	const { a, b } = await pairOn(server);
	const { page, context, signIn } = await newPhone({ permissions: ['notifications'] });
	const made: MockSubscription[] = [];
	await subscribeAtMock(context, (key) => {
		made.push(pushService.subscribe(key));
		return made[made.length - 1].device;
	});
	await signIn(a.email);
	await workerIsReady(page);
	const stored = async () =>
		(await server.ctx.db.selectFrom('devices').selectAll().execute()).map(({ browser }) =>
			JSON.parse(browser),
		);
	await expect.poll(stored).toMatchObject([{ reminders: { dates: true } }]);

	// No test can tap the system's tray, so the worker's notice is caught and tapped in place.
	const [worker] = context.serviceWorkers();
	await worker.evaluate(() => {
		self.registration.showNotification = async (_, options) => void (self.shown = options);
	});
	const entry = await b.write({ text: 'We had pancakes', dayKey: utcToday() });
	await expect.poll(() => made[0].got).toHaveLength(1);
	await deliver(page, made[0].got[0]);
	await expect
		.poll(() => worker.evaluate(() => self.shown?.body))
		.toBe('Your partner shared a new entry.');
	await worker.evaluate(() => {
		const notification = { data: self.shown.data, close() {} };
		const waitUntil = (opening) => opening.catch(() => 'Only a real tap may move the focus.');
		self.dispatchEvent(
			Object.assign(new Event('notificationclick'), { notification, waitUntil }),
		);
	});
	await expect(page).toHaveURL(new RegExp(`/app/entry/${entry.id}$`));

	await page.goBack();
	await button(page, 'Settings').click();
	await page.getByRole('switch', { name: /^Date reminders/ }).click();
	await expect.poll(stored).toMatchObject([{ reminders: { dates: false, eveningHour: null } }]);
	await page.getByRole('switch', { name: 'Evening reminder' }).click();
	await page
		.getByRole('tablist', { name: /evening reminder/ })
		.getByRole('tab')
		.first()
		.click();
	await expect.poll(stored).toMatchObject([{ reminders: { eveningHour: 19 } }]);
	expect(made).toHaveLength(1);
});

test('refused notices, and a browser that cannot subscribe, are explained in Settings', async ({
	server,
	newPhone,
}) => {
	const { page, context, open, signIn } = await newPhone({ permissions: [] });
	await subscribeAtMock(context, () => null);
	await signIn((await pairOn(server)).a.email);
	await button(page, 'Settings').click();
	await shown(page, /^Notifications are blocked/).scrollIntoViewIfNeeded();
	await review(page, 'notices-blocked');

	await context.grantPermissions(['notifications']);
	await open('/settings');
	await expect(shown(page, /^This browser couldn’t set up notifications/)).toBeVisible();
});
