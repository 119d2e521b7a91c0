import type { Page } from '@playwright/test';

import { expect, expectAccessible, shots, test } from './support';
import { button } from './support/journal';

const DAY_MS = 86_400_000;
const timeline = (page: Page) => page.getByRole('tab', { name: 'Timeline', selected: true });

async function createCircle(page: Page): Promise<string> {
	await button(page, 'Create circle').click();
	return page.getByTestId('pair-code').innerText();
}

async function join(page: Page, code: string): Promise<void> {
	await button(page, 'Join').click();
	await page.getByRole('textbox', { name: 'Partner’s code' }).fill(code);
	await button(page, 'Join circle').click();
}

test('Acceptance check 1, Pairing: A creates, B enters the code, both land on Timeline', async ({
	newPhone,
	server,
}) => {
	const [a, b] = [await newPhone(), await newPhone()];
	for (const [phone, name] of [
		[a, 'Alex'],
		[b, 'Sam'],
	] as const) {
		await phone.signIn(`${name}@example.test`.toLowerCase());
		await phone.page.getByRole('textbox', { name: 'Your name' }).fill(name);
		if (phone === a) await shots(a.page, 'name');
		await button(phone.page, 'Continue').click();
	}
	await expect(button(a.page, 'Create circle')).toBeVisible();
	await shots(a.page, 'pairing');
	await expectAccessible(a.page);

	const code = await createCircle(a.page);
	await expect(a.page.getByText(/^Expires in (23:5\d:\d\d|24:00:0\d)$/)).toBeVisible();
	await shots(a.page, 'pairing-code');
	await expectAccessible(a.page);
	await join(b.page, ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase());

	await expect(timeline(b.page)).toBeVisible();
	await expect(timeline(a.page)).toBeVisible();
	const { circle } = await (await server.signIn('alex@example.test')).call('getMe');
	expect(circle.members.map(({ displayName }) => displayName)).toEqual(['Alex', 'Sam']);
});

test('Acceptance check 2, Expired code: "Code expired" appears and nothing joins', async ({
	newAccount,
	onPhone,
	server,
}) => {
	const creator = await newAccount('Alex');
	const { code } = await creator.call('createCircle');
	server.advance(DAY_MS + 1000);
	const { page, api } = await onPhone(await newAccount('Sam'));

	await join(page, code);

	await expect(page.getByRole('alert')).toHaveText('Code expired');
	await expect(page.getByRole('textbox', { name: 'Partner’s code' })).toHaveValue(code);
	await shots(page, 'join-expired');
	await expectAccessible(page);
	expect((await api.call('getMe')).circle).toBeNull();
	expect((await creator.call('getMe')).circle.memberIds).toHaveLength(1);
});

test('Acceptance check 3, Full circle: a third person is turned away', async ({
	newAccount,
	onPhone,
}) => {
	const creator = await newAccount('Alex');
	const { code } = await creator.call('createCircle');
	await (await newAccount('Sam')).call('joinCircle', { body: { code } });
	const { page, api } = await onPhone(await newAccount('Kit'));

	await join(page, code);

	await expect(page.getByRole('alert')).toHaveText('That circle already has two people.');
	expect((await api.call('getMe')).circle).toBeNull();
	expect((await creator.call('getMe')).circle.memberIds).toHaveLength(2);
});

test('when both made a circle, one discards their code and joins the other', async ({
	newAccount,
	onPhone,
}) => {
	const { code, circle } = await (await newAccount('Alex')).call('createCircle');
	const { page, api } = await onPhone(await newAccount('Sam'));
	await createCircle(page);

	await join(page, code);
	await button(page, 'Discard my code and join theirs').waitFor();
	await shots(page, 'join-discard');
	await button(page, 'Discard my code and join theirs').click();

	await expect(timeline(page)).toBeVisible();
	expect((await api.call('getMe')).circle.id).toBe(circle.id);
});

test('a code can be shared and replaced, and shows when it has run out', async ({
	newAccount,
	onPhone,
}) => {
	const { page, context } = await onPhone(await newAccount('Alex'), {
		permissions: ['clipboard-read', 'clipboard-write'],
	});
	const first = await createCircle(page);
	await button(page, 'Share code').click();
	await expect(page.getByText('Invitation copied')).toBeVisible();
	expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(first);

	await button(page, 'Get a new code').click();
	await button(page, 'Replace code').click();
	await expect(page.getByTestId('pair-code')).not.toHaveText(first);
	expect(await (await newAccount('Sam')).outcome('joinCircle', { body: { code: first } })).toBe(
		'404 not_found',
	);

	await context.clock.setFixedTime(Date.now() + 2 * DAY_MS);
	await expect(page.getByText('Code expired')).toBeVisible();
	await expect(button(page, 'Share code')).toBeHidden();
});

test('pairing needs a connection, and writing privately does not wait for a partner', async ({
	newAccount,
	onPhone,
}) => {
	const { page, context } = await onPhone(await newAccount('Alex'));
	await button(page, 'Create circle').waitFor();
	await context.setOffline(true);
	await button(page, 'Create circle').click();
	await expect(page.getByRole('alert')).toHaveText('Needs a connection');
	await context.setOffline(false);

	await button(page, 'Write privately for now').click();
	await expect(page.getByRole('tab', { name: 'Just for me', selected: true })).toBeVisible();
	await page.reload();
	await page.getByRole('tab', { name: 'Mood' }).click();
	await shots(page, 'pair-first');
	await button(page, 'Pair with your partner').click();
	await expect(button(page, 'Create circle')).toBeVisible();
});

test('sign-in shows each problem beside its field and keeps what was typed', async ({
	newPhone,
	server,
}) => {
	const { page, context, open } = await newPhone();
	await open('/settings');
	const email = page.getByRole('textbox', { name: 'Email' });
	await email.waitFor();
	await shots(page, 'welcome');
	await expectAccessible(page);

	await email.fill('alex@');
	await button(page, 'Send me a code').click();
	await expect(page.getByRole('alert')).toContainText('Enter an email address');

	await email.fill(' Alex@Example.test');
	await context.setOffline(true);
	await button(page, 'Send me a code').click();
	await expect(page.getByRole('alert')).toHaveText("Can't connect");
	await expect(email).toHaveValue(/Alex@Example.test/);
	await context.setOffline(false);
	await button(page, 'Send me a code').click();

	const code = page.getByRole('textbox', { name: 'Sign-in code' });
	await code.waitFor();
	await code.fill(server.mailbox.codeFor('alex@example.test') === '000000' ? '111111' : '000000');
	await expect(page.getByRole('alert')).toContainText(/code/i);
	await shots(page, 'welcome-code');
	await expectAccessible(page);

	await button(page, 'Send again').click();
	await expect(page.getByText('A new code is on its way')).toBeVisible();
	await code.fill(server.mailbox.codeFor('alex@example.test').replace(/^.../, '$& '));
	await button(page, 'Continue').click();
	await expect(page.getByText('Your name can’t be empty.')).toBeVisible();
	await expectAccessible(page);
});
