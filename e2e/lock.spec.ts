import type { Page } from '@playwright/test';

import { expect, review } from './support';
import { pairOn } from './support/installed';
import { button, openTab, shown, test as base } from './support/journal';

const SECRET = 'Only for my eyes';

interface LockedPhone {
	readonly page: Page;
	readonly email: string;
	readonly entryId: string;
	setOwnerPresent(isPresent: boolean): Promise<unknown>;
	losePasskey(): Promise<unknown>;
	countPasskeys(): Promise<number>;
}

const test = base.extend<{ phone: LockedPhone }>({
	async phone({ server, newPhone }, use) {
		const { a } = await pairOn(server);
		const entry = await a.write({ text: SECRET, visibility: 'private' });
		// WebAuthn takes no IP address.
		const baseURL = server.url.replace('127.0.0.1', 'localhost');
		const { page, context, signIn } = await newPhone({ baseURL });
		const browser = await context.newCDPSession(page);
		await browser.send('WebAuthn.enable');
		const device = await browser.send('WebAuthn.addVirtualAuthenticator', {
			options: {
				protocol: 'ctap2',
				transport: 'internal',
				hasUserVerification: true,
				isUserVerified: true,
			},
		});
		await signIn(a.email);
		await use({
			page,
			email: a.email,
			entryId: entry.id,
			setOwnerPresent: (isUserVerified) =>
				browser.send('WebAuthn.setUserVerified', { ...device, isUserVerified }),
			losePasskey: () => browser.send('WebAuthn.clearCredentials', device),
			countPasskeys: async () =>
				(await browser.send('WebAuthn.getCredentials', device)).credentials.length,
		});
	},
});

async function expectLocked(page: Page): Promise<void> {
	await expect(button(page, 'Unlock')).toBeVisible();
	await expect(page.getByText(SECRET)).toHaveCount(0);
}

test('Just for me, a link into it and the export all ask for the device’s lock', async ({
	phone: { page, entryId, setOwnerPresent, countPasskeys },
}) => {
	await openTab(page, 'Just for me');
	await expect(shown(page, SECRET)).toBeVisible();

	await setOwnerPresent(false);
	await page.goto(`/app/entry/${entryId}`);
	await expectLocked(page);
	await page.goto('/app/private');
	await expectLocked(page);
	await review(page, 'locked');
	await button(page, 'Settings').click();
	await button(page, /^Export/).click();
	await expect(shown(page, 'Nothing was exported')).toContainText('Can’t unlock?');

	await setOwnerPresent(true);
	await Promise.all([page.waitForEvent('download'), button(page, /^Export/).click()]);
	await page.goto('/app/private');
	await expect(shown(page, SECRET)).toBeVisible();
	expect(await countPasskeys()).toBe(1);
});

test('a lost passkey is made again, but only by the device’s owner', async ({
	phone: { page, setOwnerPresent, losePasskey },
}) => {
	await openTab(page, 'Just for me');
	await expect(shown(page, SECRET)).toBeVisible();
	await losePasskey();
	await page.reload();
	await expectLocked(page);

	await setOwnerPresent(false);
	await button(page, 'Can’t unlock?').click();
	await review(page, 'lock-help');
	await button(page, 'Set up the lock again').click();
	await page.reload();
	await expectLocked(page);

	await setOwnerPresent(true);
	await button(page, 'Unlock').click();
	await expect(shown(page, SECRET)).toBeVisible();
});

test('where no passkey works, a mailed code lifts the lock for a while', async ({
	phone: { page, email, setOwnerPresent },
	server,
}) => {
	await setOwnerPresent(false);
	await openTab(page, 'Just for me');
	await button(page, 'Can’t unlock?').click();
	await button(page, 'Email me a code instead').click();
	const field = page.getByRole('textbox', { name: 'Code' });
	await field.waitFor();
	const code = server.mailbox.codeFor(email);
	await field.fill(code === '000000' ? '000001' : '000000');
	await expect(page.getByRole('alert')).toBeVisible();
	await expect(page.getByRole('dialog').getByRole('button', { name: 'Unlock' })).toBeInViewport({
		ratio: 1,
	});
	await review(page, 'lock-code');
	await expect(page.getByText(SECRET)).toHaveCount(0);

	await field.fill(code);
	await expect(shown(page, SECRET)).toBeVisible();
	await page.reload();
	await expectLocked(page);
});
