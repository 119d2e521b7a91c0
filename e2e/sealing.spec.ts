import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import vectors from '../apps/mobile/test/fixtures/sealing-vectors.json' with { type: 'json' };
import { launchOptions } from '../scripts/lib/chromium.js';

import { closeRecoveryCode, expect, openedEntries, review, type User } from './support';
import { pairOn } from './support/installed';
import {
	button,
	chooseAudience,
	inDialog,
	openTab,
	pickPhotos,
	saveEntry,
	shown,
	startEntry,
	test,
} from './support/journal';
import { jpegFile } from './support/photo-files';

// A name that is not localhost makes the page insecure, as it is on a home network.
const options = launchOptions();
options.args.push('--host-resolver-rules=MAP journal.lan 127.0.0.1');
test.use({ launchOptions: options });

const codeField = (page: Page) => page.getByRole('textbox', { name: 'Recovery code' });

const privateCount = async (api: User['api']) =>
	(await api.call('listEntries', { query: { visibility: 'private' } })).items.length;

async function enterCode(page: Page, code: string): Promise<void> {
	await codeField(page).fill(code);
	await button(page, 'Open my entries').click();
}

const photoWidths = (page: Page) =>
	page.evaluate(() =>
		[...document.images].flatMap((image) =>
			image.checkVisibility() ? image.naturalWidth : [],
		),
	);

test('what is sealed over plain HTTP opens on another device, with the code', async ({
	server,
	newPhone,
	onPhone,
}) => {
	const { a } = await pairOn(server);
	const { page, signIn } = await newPhone({
		baseURL: server.url.replace('127.0.0.1', 'journal.lan'),
	});
	await signIn(a.email);
	await startEntry(page, 'The ring is in the blue sock');
	await pickPhotos(page, await jpegFile());
	await expect(button(page, /^Remove photo/)).toBeVisible();
	await chooseAudience(page, 'Just for me');
	await saveEntry(page);
	await expect(button(page, 'I have saved it')).toBeVisible();
	await review(page, 'sealing-code');
	await button(page, 'Copy').click();
	await expect(button(page, 'Copied')).toBeVisible();
	const code = (await closeRecoveryCode(page, 'Close')).replace('\n', '-');

	await openTab(page, 'Just for me');
	await expect(shown(page, 'Until you do, only this device')).toBeVisible();
	await review(page, 'sealing-unsaved');
	const search = page.getByLabel('Search your private entries');
	await search.press('ControlOrMeta+v');
	await expect(search).toHaveValue(code);
	await search.clear();

	await button(page, 'Settings').click();
	await button(page, /^Sign out/).click();
	await expect(shown(page, 'Save your recovery code first')).toBeVisible();
	await page.getByRole('dialog').getByRole('button', { name: 'Show my code' }).click();
	const download = page.waitForEvent('download');
	await button(page, 'Save a file').click();
	expect(await readFile(await (await download).path(), 'utf8')).toContain(code);
	await closeRecoveryCode(page);
	await expect
		.poll(() => openedEntries(page, a))
		.toMatchObject([{ isSealed: true, photos: [{ width: 1200 }] }]);
	await button(page, /^Sign out/).click();
	await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
	await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(code);

	const next = (await onPhone(a)).page;
	await openTab(next, 'Just for me');
	await expect(shown(next, '1 entry is locked')).toBeVisible();
	await review(next, 'sealing-locked');
	await button(next, 'Enter code').click();
	await enterCode(next, vectors.entry.code);
	await expect(shown(next, 'it isn’t the one for these entries')).toBeVisible();
	await review(next, 'sealing-enter');
	await enterCode(next, code.toLowerCase().replaceAll('-', ' '));
	await expect.poll(() => photoWidths(next)).toContain(480);
	await next.getByLabel('Search your private entries').fill('sock');
	await shown(next, 'The ring is in the blue').click();
	await expect.poll(() => photoWidths(next)).toContain(1200);
});

test('a lost code is replaced, old entries are sealed, and the known entry opens when its code turns up', async ({
	me: { page, api },
}) => {
	const { id, ciphertext, code, content } = vectors.entry;
	await api.call('putSealedEntry', { params: { id }, body: { ciphertext } });
	await api.call('putSealedEntry', { params: { id: crypto.randomUUID() }, body: { ciphertext } });
	const { path } = (await api.upload((await jpegFile()).buffer)).json();
	const old = await api.write({
		text: 'From long ago',
		visibility: 'private',
		photoPaths: [path],
	});
	await openTab(page, 'Just for me');
	await button(page, 'Enter code').click();
	await button(page, 'I have lost my code').click();
	await button(page, 'Get a new code').click();
	await closeRecoveryCode(page);
	await expect
		.poll(() => api.call('getEntry', { params: old }))
		.toMatchObject({ isSealed: true, text: '', photos: [{ width: 0 }] });
	await expect(shown(page, '2 entries are locked.')).toBeVisible();

	await button(page, 'Enter code').click();
	await enterCode(page, code);
	await expect(shown(page, content.text)).toBeVisible();
	await expect(shown(page, 'From long ago')).toBeVisible();
	await expect(shown(page, '1 entry can’t be read')).toBeVisible();
	await review(page, 'sealing-damaged');

	await button(page, 'Delete').click();
	await expect(page.getByRole('dialog')).toHaveAccessibleName('Delete 1 damaged entry?');
	await inDialog(page, 'Delete for good').click();
	await expect(shown(page, 'can’t be read')).toHaveCount(0);
	await expect.poll(() => privateCount(api)).toBe(2);
});

test('someone who has lost their code can delete the locked entries, after a warning', async ({
	me: { page, api },
}) => {
	const { id, ciphertext } = vectors.entry;
	await api.call('putSealedEntry', { params: { id }, body: { ciphertext } });
	await openTab(page, 'Just for me');
	await button(page, 'Enter code').click();
	await button(page, 'I have lost my code').click();
	await button(page, 'Get a new code').click();
	await closeRecoveryCode(page);

	await button(page, 'Enter code').click();
	await review(page, 'sealing-give-up');
	await button(page, 'Delete the locked entries').click();
	await expect(shown(page, 'Delete 1 locked entry?')).toBeVisible();
	await review(page, 'sealing-delete');
	await inDialog(page, 'Cancel').click();
	expect(await privateCount(api)).toBe(1);
	await button(page, 'Delete the locked entries').click();
	await inDialog(page, 'Delete for good').click();
	await expect(shown(page, 'Private thoughts live here')).toBeVisible();
	await expect.poll(() => privateCount(api)).toBe(0);
});
