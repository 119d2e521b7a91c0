import { expect } from './support';
import { DATES } from './support/dates';
import { pressEscape } from './support/escape';
import { button, test } from './support/journal';

test('a sheet over a sheet is the only dialog, and gives the focus back', async ({ me }) => {
	const { page } = me;
	await me.open(DATES);
	await button(page, 'New date').click();
	await button(page, /^Date:/).click();
	await expect(page.getByRole('dialog')).toHaveAccessibleName('Which day?');
	await expect(button(page, 'Save')).toHaveCount(0);
	await pressEscape(page);
	await expect(page.getByRole('dialog')).toHaveAccessibleName('New plan');
	await expect(button(page, /^Date:/)).toBeFocused();
});

test('a closed sheet slides down, and then leaves nothing over the page', async ({ me }) => {
	const { page } = me;
	await page.clock.install();
	await me.open('/');
	await button(page, 'Jump to a date').click();
	await button(page, 'Close').hover();
	await page.clock.pauseAt(Date.now() + 60_000);
	await page.keyboard.press('Escape');
	await expect(page.getByRole('dialog')).toHaveCount(0);

	const panel = page.getByTestId('sheet-exit');
	await page.clock.runFor(64);
	const early = await panel.boundingBox();
	await page.clock.runFor(64);
	const late = await panel.boundingBox();
	expect(early.y).toBeLessThan(late.y);
	expect(late.y).toBeLessThan(page.viewportSize().height);
	await page.clock.runFor(500);
	await expect(panel).toBeHidden();
});
