import type { Locator, Page } from '@playwright/test';

import { expect, review, shots } from './support';
import { DATES } from './support/dates';
import { pressEscape } from './support/escape';
import { button, entryField, sharedEntries, shown, startEntry, test } from './support/journal';

/** Two taps on one spot, with time for the screen to change between them. */
async function doubleTap(page: Page, target: Locator): Promise<void> {
	await target.click({ trial: true });
	const { x, y, width, height } = await target.boundingBox();
	await page.evaluate(() => {
		window.tapped = [];
		window.onclick = ({ target }) => window.tapped.push(target.dataset.testid);
	});
	await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
	await page.mouse.click(x + width / 2, y + height / 2);
	await page.clock.runFor(250);
	await page.mouse.click(x + width / 2 + 6, y + height / 2 - 4);
	expect(await page.evaluate(() => window.tapped.at(-1))).toBe('tap-shield');
}

test('a double tap is one action, and a quick tap elsewhere still counts', async ({ me }) => {
	const { page } = me;
	await page.clock.install();
	await me.open('/');
	await startEntry(page, 'Only once');
	await doubleTap(page, button(page, 'Save'));
	await page.clock.resume();
	await expect.poll(() => sharedEntries(me)).toHaveLength(1);
	await expect(button(page, 'New entry')).toBeVisible();

	await me.open(`/entry/${(await sharedEntries(me))[0].id}`);
	await button(page, 'Delete entry').click();
	await doubleTap(page, page.getByRole('dialog').getByRole('button', { name: /^Delete/ }));
	await page.clock.resume();
	await expect.poll(() => sharedEntries(me)).toEqual([]);

	await me.open('/premium');
	await doubleTap(page, button(page, 'Turn on Premium'));
	// The clock stands still, so the spot is still shielded.
	await button(page, 'Back').click({ force: true });
	await page.clock.resume();
	await expect(page).not.toHaveURL(/premium/);
	await expect.poll(async () => (await me.api.call('getMe')).circle.premium).toBe(true);
});

test('a double tap on any control is one action, but each tap on an arrow counts', async ({
	me,
}) => {
	const { page } = me;
	const { id } = await me.api.write({ text: 'A walk', dayKey: '2026-03-10' });
	await page.clock.install();
	for (const [path, name, opens] of [
		['/', 'New entry', /write/],
		['/', /A walk|10 March/, /day\/2026-03-10/],
		[`/entry/${id}`, 'Edit entry', /write/],
		['/settings', /^Subscription/, /premium/],
	] as const) {
		await me.open(path);
		await doubleTap(page, button(page, name));
		await page.clock.resume();
		await expect(page).toHaveURL(opens);
	}

	await me.open('/day/2026-03-10');
	await button(page, 'Previous day').dblclick({ delay: 50 });
	await expect(page).toHaveURL(/2026-03-08/);
});

test('Back, a switch and a filter take every tap, and a double tap leaves the focus', async ({
	me,
}) => {
	const { page } = me;
	await button(page, 'Settings').click();
	const roulette = page.getByRole('switch', { name: 'Roulette' });
	await roulette.dblclick({ delay: 150 });
	await expect(roulette).toBeChecked();
	await button(page, /^Subscription/).click();
	await button(page, 'Back').dblclick({ delay: 150 });
	await button(page, 'Search').click();
	await button(page, 'Entries').dblclick({ delay: 150 });
	await expect(button(page, 'Entries')).toHaveAttribute('aria-pressed', 'false');

	await page.clock.install();
	await me.open('/');
	await doubleTap(page, button(page, 'New entry'));
	await page.clock.resume();
	await expect(entryField(page)).toBeFocused();
});

test('an American device, two names that start alike, and writing in two directions', async ({
	server,
	newAccount,
	onPhone,
}) => {
	const { a } = await server.pair(await newAccount('Sam'), await newAccount('Sofia'));
	const me = await onPhone(a, { locale: 'en-US' });
	const { page } = me;

	await startEntry(page, 'שלום, אהובה.\nA line in English, too.');
	await expect(entryField(page)).toHaveCSS('unicode-bidi', 'plaintext');
	await shots(page, 'two-directions-editor');
	await button(page, 'Save').click();
	await expect.poll(() => sharedEntries(me)).toHaveLength(1);
	await expect(page.getByRole('img', { name: /^Sam’s mood/ })).toContainText('Sa');
	await expect(page.getByRole('img', { name: /^Sofia’s mood/ })).toContainText('So');
	await shots(page, 'two-marks');
	await me.open(`/entry/${(await sharedEntries(me))[0].id}`);
	const [hebrew, hebrewStop, english, englishStop] = await shown(page, 'in English').evaluate(
		(element) => {
			const node = document.createTreeWalker(element, NodeFilter.SHOW_TEXT).nextNode();
			const { data } = node;
			return [0, data.indexOf('.'), data.indexOf('A'), data.length - 1].map((at) => {
				const range = document.createRange();
				range.setStart(node, at);
				range.setEnd(node, at + 1);
				return range.getBoundingClientRect().x;
			});
		},
	);
	expect(hebrewStop).toBeLessThan(hebrew);
	expect(englishStop).toBeGreaterThan(english);
	expect(english).toBeLessThan(hebrewStop);
	await shots(page, 'two-directions');
	await page.getByRole('textbox', { name: 'Reply' }).fill('Noted.');
	await button(page, 'Send reply').click();
	await expect(page.getByRole('article', { name: 'Your reply' })).toContainText(/:\d\d [AP]M/);

	const id = crypto.randomUUID();
	const when = { date: '2047-01-09', time: '19:30', timeZone: 'UTC' };
	await a.call('putEvent', {
		params: { id },
		body: { kind: 'date_plan', title: 'Dinner', ...when },
	});
	await me.open(`/event/${id}`);
	await expect(shown(page, 'Wednesday, January 9, 2047 · 7:30 PM')).toBeVisible();

	await me.open(DATES);
	await button(page, 'New date').click();
	await button(page, /^Date:/).click();
	await expect(
		page
			.getByRole('dialog')
			.getByText(/^(Su|Mo)$/)
			.first(),
	).toHaveText('Su');
	await pressEscape(page);
	await button(page, /^Time:/).click();
	await page.getByRole('radio', { name: 'Hour 12' }).click();
	await page.getByRole('tab', { name: 'AM' }).click();
	await review(page, 'time-picker-12-hour');
	await button(page, 'Set 12:00 AM').click();
	await expect(button(page, 'Time: 12:00 AM')).toBeVisible();
});
