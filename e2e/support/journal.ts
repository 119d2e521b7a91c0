import type { Entry } from '@journal/core';
import type { Person } from '@journal/server/test/test-server';
import { expect, type Locator, type Page } from '@playwright/test';

import { test as base, type User } from './fixtures';

/** For a couple of whom only Alex needs a phone. */
export const test = base.extend<{ me: User & { partner: Person } }>({
	async me({ server, newAccount, onPhone }, use) {
		const { a, b } = await server.pair(await newAccount('Alex'), await newAccount('Sam'));
		await use({ ...(await onPhone(a)), partner: b });
	},
});

export const button = (page: Page, name: string | RegExp): Locator =>
	page.getByRole('button', { name, exact: true });

export const inDialog = (page: Page, name: string | RegExp): Locator =>
	page.getByRole('dialog').getByRole('button', { name, exact: true });

export const entryField = (page: Page): Locator =>
	page.getByRole('textbox', { name: 'Your entry' });

/** Screens behind the one in front stay in the document, hidden. */
export const shown = (page: Page, text: string | RegExp): Locator =>
	page.getByText(text).filter({ visible: true });

export const utcToday = (): string => new Date().toISOString().slice(0, 10);

export async function sharedEntries({ api }: User): Promise<Entry[]> {
	return (await api.call('listEntries')).items;
}

export async function openTab(page: Page, name: string): Promise<void> {
	await page.getByRole('tab', { name }).click();
}

/** From the Timeline to the editor, with the text typed. */
export async function startEntry(page: Page, text: string): Promise<void> {
	await button(page, 'New entry').click();
	await entryField(page).fill(text);
}

export async function chooseAudience(page: Page, name: 'Shared' | 'Just for me'): Promise<void> {
	await button(page, /^Who will read this/).click();
	await page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
}

export async function saveEntry(page: Page): Promise<void> {
	await button(page, 'Save').click();
	await expect(entryField(page)).toBeHidden();
}

export interface TestFile {
	readonly name: string;
	readonly mimeType: string;
	readonly buffer: Buffer;
}

export async function pickPhotos(page: Page, ...files: TestFile[]): Promise<void> {
	const chooser = page.waitForEvent('filechooser');
	await button(page, 'Add photo').click();
	await (await chooser).setFiles(files);
}
