import { readFile } from 'node:fs/promises';

import { uploadSample } from '@journal/server/test/sample-photo';
import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { expect, expectAccessible, review, shots, stored, test } from './support';
import { pressEscape } from './support/escape';
import { button, inDialog } from './support/journal';

const dayKey = '2026-12-24';
const seen = (page: Page, text: string | RegExp) =>
	page.getByText(text).filter({ visible: true }).first();

async function exportedText(page: Page, start: () => Promise<void>): Promise<string> {
	const [download] = await Promise.all([page.waitForEvent('download'), start()]);
	expect(download.suggestedFilename()).toMatch(/^couples-journal-[\d-]+(-incomplete)?\.zip$/);
	const files = unzipSync(await readFile(await download.path()));
	return Object.values(files)
		.map((bytes) => strFromU8(bytes))
		.join('\n');
}

test('leaving: export first, the partner keeps a closed circle, and pairs anew', async ({
	couple: { a, b },
	newAccount,
}) => {
	await a.api.write({ text: 'Our first snow', dayKey });
	await a.api.write({ text: 'Only mine', dayKey, visibility: 'private' });
	await b.api.write({ text: 'Only theirs', dayKey, visibility: 'private' });

	await button(a.page, 'Settings').click();
	await button(a.page, 'Leave circle').click();
	await shots(a.page, 'leave');
	await expectAccessible(a.page);
	const exported = await exportedText(a.page, () => inDialog(a.page, 'Export first').click());
	expect(exported).toContain('Our first snow');
	expect(exported).toContain('Only mine');
	expect(exported).not.toContain('Only theirs');
	await inDialog(a.page, 'Leave circle').click();
	await inDialog(a.page, 'Leave for good').click();

	await button(a.page, 'Write privately for now').click();
	await expect(seen(a.page, 'Only mine')).toBeVisible();
	await a.page.getByRole('tab', { name: 'Timeline' }).click();
	await expect(seen(a.page, 'This page is for two')).toBeVisible();

	await expect(seen(b.page, 'This circle is closed')).toBeVisible();
	await expect(seen(b.page, 'Former partner')).toBeVisible();
	await expect(seen(b.page, 'Our first snow')).toBeVisible();
	await shots(b.page, 'closed-circle');

	await button(b.page, 'Pair again').click();
	await button(b.page, 'Create circle').click();
	const code = await b.page.getByTestId('pair-code').innerText();
	const kit = await newAccount('Kit');
	await kit.call('joinCircle', { body: { code } });
	await expect(b.page.getByRole('tab', { name: 'Timeline', selected: true })).toBeVisible();
	await expect(b.page.getByText('Our first snow')).toHaveCount(0);
	expect((await kit.call('getTimeline')).items).toEqual([]);

	await button(b.page, 'Settings').click();
	await button(b.page, /^Past circle/).click();
	await expect(seen(b.page, 'Our first snow')).toBeVisible();
	await button(b.page, 'Back to now').click();
	await expect(b.page.getByText('Our first snow')).toHaveCount(0);
});

test('deleting an account removes what it wrote, and the partner keeps their own words', async ({
	couple: { a, b },
}) => {
	await a.api.write({ text: 'Gone with me', dayKey });
	await b.api.write({ text: 'Still here', dayKey });
	await expect(seen(b.page, 'Gone with me')).toBeVisible();

	await button(a.page, 'Settings').click();
	await button(a.page, 'Delete account').click();
	await shots(a.page, 'delete-account');
	await inDialog(a.page, 'Delete account').click();
	await inDialog(a.page, 'Delete for good').click();

	await expect(seen(a.page, 'Your account has been deleted')).toBeVisible();
	await expect(a.page.getByRole('textbox', { name: 'Email' })).toHaveValue('');
	expect(await stored(a.page)).not.toContain(a.id);
	expect(await a.api.outcome('getMe')).toBe('401 account_deleted');
	await expect(b.page.getByText('Gone with me')).toHaveCount(0);
	await expect(seen(b.page, 'Still here')).toBeVisible();
});

test('settings: the appearance is kept, an offline export says what it lacks, and sign-out warns of unsent work', async ({
	server,
	newAccount,
	onPhone,
}) => {
	const { a } = await server.pair(await newAccount('Alex'), await newAccount('Sam'));
	const { page, context } = await onPhone(a);
	await button(page, 'Settings').click();
	await shots(page, 'settings');
	await expectAccessible(page);
	await page.getByRole('tab', { name: 'Dark' }).click();
	await page.reload();
	await expect(page.locator('html')).toHaveClass(/dark/);
	await expectAccessible(page);
	await button(page, 'Back').click();

	await page.getByRole('tab', { name: 'Mood' }).click();
	await page.getByRole('slider', { name: 'Today’s mood' }).waitFor();
	await context.setOffline(true);
	await page.getByRole('slider', { name: 'Today’s mood' }).press('End');
	await button(page, 'Settings').click();
	await button(page, /^Export/).click();
	await expect(seen(page, 'This export isn’t complete')).toBeVisible();
	await shots(page, 'export-incomplete');
	const exported = await exportedText(page, () => inDialog(page, 'Save it anyway').click());
	expect(exported).toContain('This export is not complete');
	expect(exported).toContain('Alex · 10');
	await button(page, /^Sign out/).click();
	await expect(seen(page, 'Some writing is only on this device')).toBeVisible();
	await shots(page, 'sign-out');
	await pressEscape(page);
	await expect(page.getByRole('dialog')).toHaveCount(0);

	await button(page, /^Sign out/).click();
	await inDialog(page, 'Erase and sign out').click();
	await expect(button(page, 'Send me a code')).toBeVisible();
	await expect.poll(() => stored(page)).not.toContain(a.id);
});

test('an export shows its progress, can be stopped, and fetches a photo never seen', async ({
	server,
	newAccount,
	onPhone,
}) => {
	const { a, b } = await server.pair(await newAccount('Alex'), await newAccount('Sam'));
	const path = await uploadSample(b);
	await b.write({ photoPaths: [path], dayKey });
	const { page } = await onPhone(a);
	await page.route('**/me/export/photos/*', () => {});
	await button(page, 'Settings').click();
	await button(page, /^Export/).click();
	await seen(page, 'Adding photos: 0 of 1').scrollIntoViewIfNeeded();
	await review(page, 'export-progress');
	await button(page, 'Stop').click();
	await expect(button(page, 'Stop')).toHaveCount(0);
	await page.unrouteAll({ behavior: 'ignoreErrors' });

	const [download] = await Promise.all([
		page.waitForEvent('download'),
		button(page, /^Export/).click(),
	]);
	const files = unzipSync(await readFile(await download.path()));
	expect([...files[`photos/${path}`].subarray(0, 2)]).toEqual([0xff, 0xd8]);
	expect(Object.keys(files)).not.toContain('MISSING.txt');
});
