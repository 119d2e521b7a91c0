import { launchOptions } from '../scripts/lib/chromium.js';

import { expect } from './support';
import { pairOn } from './support/installed';
import { button, openTab, pickPhotos, saveEntry, shown, startEntry, test } from './support/journal';
import { jpegFile } from './support/photo-files';

// A name that is not localhost makes the page insecure, as it is on a home network.
const options = launchOptions();
options.args.push('--host-resolver-rules=MAP journal.lan 127.0.0.1');
test.use({ launchOptions: options, serviceWorkers: 'allow' });

test('over plain HTTP the journal works, and says what needs https', async ({
	server,
	newPhone,
}) => {
	const { a, b } = await pairOn(server);
	const { page, signIn } = await newPhone({
		baseURL: server.url.replace('127.0.0.1', 'journal.lan'),
	});
	await signIn(a.email);
	expect(await page.evaluate(() => isSecureContext)).toBe(false);

	await startEntry(page, 'From the sofa');
	await pickPhotos(page, await jpegFile());
	await expect(button(page, /^Remove photo/)).toBeVisible();
	await saveEntry(page);
	await expect
		.poll(async () => (await b.call('listEntries')).items)
		.toMatchObject([{ text: 'From the sofa', photos: [{}] }]);

	await openTab(page, 'Just for me');
	await expect(shown(page, 'Private thoughts live here')).toBeVisible();
	await button(page, 'Settings').click();
	await expect(shown(page, 'Notifications need the journal’s https:// address.')).toBeVisible();
});

test('over plain HTTP an invitation can be copied', async ({ server, newAccount, newPhone }) => {
	const { page, signIn } = await newPhone({
		baseURL: server.url.replace('127.0.0.1', 'journal.lan'),
	});
	await signIn((await newAccount('Alex')).email);
	await button(page, 'Create circle').click();
	await button(page, 'Share code').click();
	await expect(shown(page, 'Invitation copied')).toBeVisible();
});
