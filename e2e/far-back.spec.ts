import { shiftDay } from '@journal/core';

import { expect } from './support';
import { shown, test, utcToday } from './support/journal';

const DAYS = 130;

/** Two points, since one may fall between cards. */
const isDayInView = () =>
	[400, 414].some((y) => document.elementFromPoint(120, y)?.closest('[data-testid^="day-"]'));

const isTextInView = (text: string) =>
	[...document.querySelectorAll('[data-testid^="day-"]')].some((card) => {
		const { top } = card.getBoundingClientRect();
		return card.textContent.includes(text) && top > 90 && top < 650;
	});

function scrollBy(step: number) {
	const list = document.querySelector('[data-testid="long-list"]')!;
	[list, ...list.querySelectorAll('div')]
		.find((element) => getComputedStyle(element).overflowY === 'auto')!
		.scrollBy(0, step);
	return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

test('far back in the Timeline, changes show in place, and the reader stays where they are', async ({
	me,
}) => {
	const { page, partner } = me;
	const entries = [];
	for (let back = 0; back < DAYS; back++) {
		const dayKey = shiftDay(utcToday(), -back);
		entries.push(await partner.write({ text: `Sample day ${back}.`, dayKey }));
	}
	const day = (back: number) => shown(page, `Sample day ${back}.`);
	// Rows beyond the screen come and go, so only one in view counts as reached.
	async function scrollTo(back: number, step: number) {
		while (!(await page.evaluate(isTextInView, `Sample day ${back}.`))) {
			await page.evaluate(scrollBy, step);
			await expect.poll(() => page.evaluate(isDayInView)).toBe(true);
		}
	}
	await me.open('/');
	await expect(day(0)).toBeVisible();
	await scrollTo(120, 400);

	await partner.call('deleteEntry', { params: entries[60] });
	await partner.call('deleteEntry', { params: entries[121] });
	await expect(day(121)).toBeHidden();
	await expect(day(120)).toBeInViewport();

	await partner.write({ text: 'A late thought', dayKey: entries[120].dayKey });
	await expect(shown(page, 'A late thought')).toBeVisible();

	await scrollTo(61, -400);
	await scrollTo(59, -200);
	await expect(day(61)).toBeVisible();
	await expect(day(60)).toBeHidden();
	await scrollTo(0, -400);
});
