import { randomUUID } from 'node:crypto';

import { expect } from './support';
import { test as base } from './support/installed';
import { startWebKit, type WebKit } from './support/webkit';

const DRIVER = process.env.TEST_WEBKIT_DRIVER;
const EMAIL = 'alex@example.test';

const test = base.extend<{ webkit: WebKit }>({
	// eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for dependencies.
	async webkit({}, use) {
		const webkit = await startWebKit(DRIVER);
		await use(webkit);
		await webkit.close();
	},
});
test.skip(!DRIVER, 'TEST_WEBKIT_DRIVER is not set.');
test.describe.configure({ timeout: 600_000 });

test('in WebKit: sign-in, pairing, writing, a reveal, and a start with no server', async ({
	home,
	webkit,
}) => {
	const server = home.running;
	const sam = await server.signIn();
	await sam.call('updateMe', { body: { displayName: 'Sam' } });
	const { code } = await sam.call('createCircle');

	await test.step('sign-in', async () => {
		await webkit.open(home.url);
		await webkit.type('Email', EMAIL);
		await webkit.press('Send me a code');
		await webkit.expectText('Check your mail');
		await webkit.type('Sign-in code', server.mailbox.codeFor(EMAIL));
		await webkit.type('Your name', 'Alex');
		await webkit.press('Continue');
	});

	await test.step('pairing', async () => {
		await webkit.press('Join');
		await webkit.type('Partner’s code', code);
		await webkit.press('Join circle');
		await webkit.expectText('Timeline');
	});

	await test.step('writing', async () => {
		await webkit.press('New entry');
		await webkit.type('Your entry', 'Written in WebKit');
		await webkit.press('Save');
		await expect
			.poll(async () => (await sam.call('listEntries')).items, { timeout: 120_000 })
			.toMatchObject([{ text: 'Written in WebKit' }]);
	});

	await test.step('a reveal', async () => {
		const params = { id: randomUUID() };
		await sam.call('putMemory', { params, body: { title: 'The ferry', date: '2026-08-01' } });
		await sam.call('putPerspective', { params, body: { text: 'Chips at midnight' } });
		await sam.call('finishMemory', { params });
		await webkit.reloadAt(`/app/memory/${params.id}`);
		await webkit.type('Your side', 'Rain on the deck');
		expect(await webkit.run(() => document.body.innerHTML)).not.toContain('Chips');
		await webkit.press('Finish');
		await webkit.press('Finish and reveal');
		await webkit.press('Open the envelope');
		await webkit.expectText('Chips at midnight');
		expect(JSON.stringify(await sam.call('getMemory', { params }))).toContain(
			'Rain on the deck',
		);
	});

	await test.step('a start with no server', async () => {
		await webkit.run(() => navigator.serviceWorker.ready.then(() => null));
		await home.stop();
		await webkit.reloadAt('/app');
		await webkit.expectText('Written in WebKit');
	});
});
