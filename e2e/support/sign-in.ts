import type { Page } from '@playwright/test';

/** Goes through Welcome, which has to be on screen, and returns once the app has moved on. */
export async function signInThroughWelcome(
	page: Page,
	email: string,
	codeFor: (email: string) => string,
): Promise<void> {
	await page.getByRole('textbox', { name: /email/i }).fill(email);
	await page.keyboard.press('Enter');
	const codeField = page.getByRole('textbox', { name: /code/i });
	await codeField.waitFor();
	await codeField.fill(codeFor(email));
	await page.waitForURL((url) => !url.pathname.endsWith('/welcome'));
}
