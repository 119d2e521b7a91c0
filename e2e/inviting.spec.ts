import { DAY_MS } from '@journal/core';
import { devices, type Page } from '@playwright/test';

import { expect, review, test } from './support';
import { button, shown } from './support/journal';
import { signInThroughWelcome } from './support/sign-in';

const codeField = (page: Page) => page.getByRole('textbox', { name: 'Partner’s code' });
const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

async function invitationFrom(page: Page): Promise<string> {
	await button(page, 'Create circle').click();
	await button(page, 'Share code').click();
	await expect(shown(page, 'Invitation copied')).toBeVisible();
	return page.evaluate(() => navigator.clipboard.readText());
}

test('a link leads through sign-in and a restart to the join, and on to a first envelope', async ({
	newAccount,
	newPhone,
	onPhone,
	server,
}) => {
	const a = await onPhone(await newAccount('Alex'), CLIPBOARD);
	const [link, code] = /http\S+#(\w+)/.exec(await invitationFrom(a.page));
	await expect(a.page.getByRole('img', { name: /QR code/ })).toBeVisible();
	await review(a.page, 'invite-code');

	const b = await newPhone({ userAgent: devices['iPhone 15'].userAgent });
	const sent: string[] = [];
	b.context.on('request', (request) =>
		sent.push(request.url().split('#')[0], request.headers().referer),
	);
	await b.page.goto(link);
	await expect(shown(b.page, `tap Join and enter ${code}`)).toBeVisible();
	await review(b.page, 'invite-welcome');
	await signInThroughWelcome(b.page, 'sam@example.test', server.mailbox.codeFor);
	await b.open();
	await b.page.getByRole('textbox', { name: 'Your name' }).fill('Sam');
	await button(b.page, 'Continue').click();
	await expect(codeField(b.page)).toHaveValue(code);
	await review(b.page, 'invite-join');
	expect((await a.api.call('getMe')).circle.memberIds).toHaveLength(1);
	await button(b.page, 'Join circle').click();

	await expect(shown(a.page, 'Sam has joined')).toBeVisible();
	const pages = [a.page, b.page];
	for (const page of pages) await expect(shown(page, 'You’re both here')).toBeVisible();
	expect(sent.join()).not.toContain(code);
	await review(a.page, 'invite-first-steps');

	await button(b.page, 'Pick the day').click();
	await button(b.page, /, today$/).click();
	await expect(button(a.page, 'Pick the day')).toBeHidden();

	// Offline, neither can know that the other has asked too.
	await Promise.all([a, b].map(({ context }) => context.setOffline(true)));
	for (const page of pages) await button(page, 'Write my answer').click();
	await Promise.all([a, b].map(({ context }) => context.setOffline(false)));
	await expect.poll(async () => (await a.api.call('listQuestions')).items).toHaveLength(1);
	for (const [index, page] of pages.entries()) {
		await page.getByRole('textbox', { name: 'Your answer' }).fill(`Sample answer ${index}`);
		if (page === b.page) await expect(shown(page, 'Answering opens both.')).toBeVisible();
		await button(page, 'Answer').click();
	}
	await button(b.page, 'Answer and reveal').click();
	await button(a.page, 'Open the envelope').click();
	await expect(shown(a.page, 'Sample answer 1').first()).toBeVisible();
	expect((await a.api.call('listQuestions')).items).toHaveLength(1);
	await a.open();
	await expect(a.page.getByRole('tab', { name: 'Timeline' })).toBeVisible();
	await expect(a.page.getByTestId('first-steps')).toBeHidden();

	await a.page.goto(link);
	await expect(shown(a.page, 'You’re already in a circle')).toBeVisible();
	await review(a.page, 'invite-paired');
});

test('a link that is cut short, used or expired says so, and the code can be typed', async ({
	newAccount,
	onPhone,
	server,
}) => {
	const [creator, other] = [await newAccount('Alex'), await newAccount('Kit')];
	const expired = await creator.call('createCircle');
	server.advance(DAY_MS + 1000);
	const used = await other.call('createCircle');
	await server.pair(other);
	const { page, open } = await onPhone(await newAccount('Sam'));

	await open('/join#AB');
	await expect(shown(page, 'That link is incomplete')).toBeVisible();
	await button(page, 'Not now').click();
	await button(page, 'Write privately for now').click();
	for (const [{ code }, says] of [
		[used, 'has been used'],
		[expired, 'has expired'],
	] as const) {
		await open(`/join#${code}`);
		await expect(codeField(page)).toHaveValue(code);
		await button(page, 'Join circle').click();
		await expect(page.getByRole('alert')).toContainText(says);
	}
	await review(page, 'invite-expired');
	await codeField(page).fill((await creator.call('regenerateCode')).code);
	await button(page, 'Join circle').click();

	await button(page, 'Skip it').click();
	await button(page, 'Skip the date').click();
	await expect(page.getByTestId('first-steps')).toBeHidden();
});

test('a creator can cancel, and a whole invitation can be pasted into Join', async ({
	newAccount,
	onPhone,
}) => {
	const a = await onPhone(await newAccount('Alex'), CLIPBOARD);
	const b = await onPhone(await newAccount('Sam'));
	await button(b.page, 'Create circle').click();
	await button(b.page, 'Cancel circle').click();
	await button(b.page, 'Yes, cancel it').click();
	await expect(button(b.page, 'Create circle')).toBeVisible();
	expect((await b.api.call('getMe')).circle).toBeNull();

	await button(b.page, 'Join').click();
	await codeField(b.page).fill(await invitationFrom(a.page));
	await button(b.page, 'Join circle').click();
	await expect(shown(b.page, 'You’re both here')).toBeVisible();
});
