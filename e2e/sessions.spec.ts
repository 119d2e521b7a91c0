import type { Page } from '@playwright/test';

import { expect, review, test as base } from './support';
import { button, entryField, inDialog, shown, startEntry, test } from './support/journal';

const storedText = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

base(
	'a code can be entered after a reload, also one of twelve digits',
	async ({ newPhone, server }) => {
		const email = 'guessed@example.test';
		const { page, open } = await newPhone();
		for (let request = 0; request < 3; request++) {
			await page.request.post('/auth/start', { data: { email } });
			const code = server.mailbox.codeFor(email) === '000000' ? '111111' : '000000';
			for (let tries = 0; tries < 5; tries++)
				await page.request.post('/auth/verify', { data: { email, code } });
		}
		await open('/welcome');
		await page.getByRole('textbox', { name: 'Email' }).fill(email);
		await button(page, 'Send me a code').click();
		await expect(shown(page, 'Check your mail')).toBeVisible();

		await page.reload();
		await expect(shown(page, `We sent twelve digits to ${email}`)).toBeVisible();
		const code = server.mailbox.codeFor(email);
		await page.keyboard.type(code.slice(0, -1));
		await review(page, 'long-code');
		await page.keyboard.type(code.slice(-1));
		await expect(page.getByRole('textbox', { name: 'Your name' })).toBeVisible();
	},
);

test('signing out warns of a draft in another tab, and then closes that tab too', async ({
	me,
}) => {
	const tab = await me.context.newPage();
	await tab.goto('/app/settings');
	await expect(shown(tab, 'This device')).toBeVisible();
	await startEntry(me.page, 'Half a thought');
	await expect.poll(() => storedText(tab)).toContain('Half a thought');

	await button(tab, /^Sign out/).click();
	await expect(shown(tab, 'Some writing is only on this device')).toBeVisible();
	await inDialog(tab, 'Erase and sign out').click();
	await expect(button(me.page, 'Send me a code')).toBeVisible();
	await expect.poll(() => storedText(tab)).not.toContain('Half a thought');
});

test('a new sign-in is announced, and signing it out keeps its draft', async ({ me, onPhone }) => {
	const other = await onPhone(me.api);
	await startEntry(other.page, 'Half a thought');
	await expect(shown(me.page, 'New sign-in to your account')).toBeVisible();
	await review(me.page, 'new-sign-in');

	await button(me.page, 'See devices').click();
	await expect(inDialog(me.page, / on .*Last used today/)).toBeVisible();
	await review(me.page, 'devices');
	await inDialog(me.page, / on .*Sign out/).click();
	await inDialog(me.page, 'Sign it out').click();
	await expect(inDialog(me.page, / on .*Sign out/)).toHaveCount(0);

	await expect(shown(other.page, 'signed out from another device')).toBeVisible();
	await other.signIn(me.email);
	await button(other.page, /Continue your draft/).click();
	await expect(entryField(other.page)).toHaveValue('Half a thought');
});

test('the other device of a deleted account says so, and is cleared by a tap', async ({ me }) => {
	const { page } = me;
	await startEntry(page, 'Half a thought');
	await me.partner.call('leaveCircle', { body: {} });
	await expect(shown(page, 'now just for you')).toBeVisible();
	await review(page, 'circle-closed-while-writing');

	await me.api.call('deleteMe');
	await expect(shown(page, 'Account deleted')).toBeVisible();
	await review(page, 'account-deleted');
	expect(await storedText(page)).toContain('Half a thought');
	await button(page, 'Clear from this device').click();
	await inDialog(page, 'Erase and clear').click();
	await expect(shown(page, 'One quiet notebook')).toBeVisible();
	expect(await storedText(page)).not.toContain('Half a thought');
});
