import { expect, type Page } from '@playwright/test';

/** React Native Web shows a dialog a moment before it gives it its role and listens for the key. */
export async function pressEscape(page: Page): Promise<void> {
	await expect(page.locator('[aria-modal]').last()).toHaveAttribute('role', 'dialog');
	await page.evaluate(() => new Promise((next) => requestAnimationFrame(() => setTimeout(next))));
	await page.keyboard.press('Escape');
}
