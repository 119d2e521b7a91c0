import type { RecordOf } from '@journal/core';
import { keyFromCode, openEntry } from '@journal/core/sealing';
import { expect, type Page } from '@playwright/test';

import type { User } from './fixtures';

/** Closes the sheet that follows a device's first private entry, and gives the code on it. */
export async function closeRecoveryCode(
	page: Page,
	how: 'I have saved it' | 'Close' = 'I have saved it',
): Promise<string> {
	const sheet = page.getByRole('dialog', { name: 'Your recovery code' });
	const code = await sheet.getByTestId('recovery-code').innerText();
	await sheet.getByRole('button', { name: how }).click();
	await expect(sheet).toBeHidden();
	return code;
}

/** The private entries on the server, opened with the keys that this browser has. */
export async function openedEntries(page: Page, api: User['api']): Promise<RecordOf<'entry'>[]> {
	const stored = await page.evaluate(() => Object.entries<string>(localStorage));
	const keys = stored
		.flatMap(([name, codes]) => (name.startsWith('journal.keys.') ? codes.split(' ') : []))
		.flatMap((code) => keyFromCode(code) ?? []);
	const { items } = await api.call('listEntries', { query: { visibility: 'private' } });
	return items.map((entry) => openEntry(keys, entry));
}
