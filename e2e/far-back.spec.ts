import { shiftDay } from '@journal/core';

import { expect } from './support';
import { shown, test, utcToday } from './support/journal';

const DAYS = 330;

/** Two points, since one may fall between cards. */
const isDayInView = () =>
	[400, 414].some((y) => document.elementFromPoint(120, y)?.closest('[data-testid^="day-"]'));

test('far back in the Timeline, a change fetches a few pages, and nothing taken back shows again', async ({
	me,
}) => {
	const { page, partner } = me;
	const entries = [];
	for (let back = 0; back < DAYS; back++) {
		const dayKey = shiftDay(utcToday(), -back);
		entries.push(await partner.write({ text: `Sample day ${back}.`, dayKey }));
	}
	const day = (back: number) => shown(page, `Sample day ${back}.`);
	async function scrollTo(back: number, step: number) {
		await page.mouse.move(120, 400);
		while (!(await day(back).isVisible())) {
			await page.mouse.wheel(0, step);
			await expect.poll(() => page.evaluate(isDayInView)).toBe(true);
		}
		await day(back).scrollIntoViewIfNeeded();
	}
	await me.open('/');
	await scrollTo(320, 1000);

	await partner.call('deleteEntry', { params: entries[120] });
	await partner.call('deleteEntry', { params: entries[321] });
	await expect(day(321)).toBeHidden();
	await expect(day(320)).toBeInViewport();

	// A change is over once its last page shows, so the next one can be counted alone.
	await partner.write({ text: 'A late thought', dayKey: entries[320].dayKey });
	await expect(shown(page, 'A late thought')).toBeVisible();
	const cursors = new Set<string>();
	page.on('request', (request) => {
		if (request.url().includes('/timeline')) cursors.add(request.url());
	});
	await partner.write({ text: 'And another', dayKey: entries[320].dayKey });
	await expect(shown(page, 'And another')).toBeVisible();
	expect(cursors.size).toBeLessThanOrEqual(4);

	await scrollTo(121, -1000);
	await scrollTo(119, -200);
	await expect(day(121)).toBeVisible();
	await expect(day(120)).toBeHidden();
	await scrollTo(0, -1000);
});
