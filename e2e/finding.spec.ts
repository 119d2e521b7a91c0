import { randomUUID } from 'node:crypto';

import { shiftDay } from '@journal/core';
import type { Page } from '@playwright/test';

import { expect, expectAccessible, shots } from './support';
import { button, openTab, shown, test, utcToday } from './support/journal';

const LONG = `${'We walked and talked about nothing much. '.repeat(120)}At last, the lighthouse.`;

const results = (page: Page) =>
	page.getByTestId('long-list').filter({ visible: true }).getByRole('button');

test('search: any case, accent or script, with % as itself, and never a private entry', async ({
	me,
}) => {
	const { page, partner, api } = me;
	const dayKey = utcToday();
	for (const text of [
		'Блины на завтрак',
		'Back at the Café',
		'I am 100% sure',
		'1000 steps',
		LONG,
	])
		await partner.write({ text, dayKey });
	await api.write({ text: 'A private cafe', visibility: 'private', dayKey });
	await partner.write({ text: 'Their private cafe', visibility: 'private', dayKey });

	await button(page, 'Search').click();
	for (const [query, found] of [
		['блины', 'Блины'],
		['cafe', 'Café'],
		['100%', '100%'],
		['  LIGHTHOUSE ', 'lighthouse'],
	]) {
		await page.getByRole('searchbox').fill(query);
		await expect(page.getByTestId('match')).toHaveText([found]);
		await expect(page.getByTestId('match')).toBeInViewport();
		await expect(results(page)).toHaveCount(1);
	}
	await expectAccessible(page);
	await shots(page, 'search');
	await page.getByRole('searchbox').fill('_');
	await expect(shown(page, 'Nothing found')).toBeVisible();
});

test('offline, one search finds memories, plans and a day, by person and by kind', async ({
	me,
}) => {
	const { page, partner, api, context } = me;
	const [memory, plan] = [{ params: { id: randomUUID() } }, { params: { id: randomUUID() } }];
	await partner.write({ text: 'Booked the ferry to Harris.', dayKey: '2024-03-19' });
	await api.call('putMemory', {
		...memory,
		body: { title: 'The night crossing', date: '2024-04-02' },
	});
	await api.call('finishMemory', {
		...memory,
		body: { text: 'I slept on the ferry’s top deck.' },
	});
	await partner.call('finishMemory', {
		...memory,
		body: { text: 'You snored. I saw the sun rise.' },
	});
	await api.call('openMemory', memory);
	await partner.call('putEvent', {
		...plan,
		body: { kind: 'date_plan', title: 'Ferry and chips', date: '2024-05-04' },
	});
	await button(page, 'Search').click();
	await expect(results(page)).toHaveCount(3);

	await context.setOffline(true);
	await page.getByRole('searchbox').fill('ferry?');
	await expect(page.getByTestId('match')).toHaveText([/^Ferry$/, /^ferry$/, /^ferry$/]);
	await expectAccessible(page);
	await shots(page, 'search-everything');
	await button(page, 'Written by Sam').click();
	await expect(results(page)).toHaveText([/Ferry and chips/, /Harris/]);
	await button(page, 'Entries').click();
	await expect(results(page)).toHaveText([/Harris/]);

	await page.getByRole('searchbox').fill('19 March 2024');
	await expect(results(page)).toHaveText([/Tuesday, 19 March 2024/, /Harris/]);
	await shots(page, 'search-date');
	await results(page).first().click();
	await expect(page).toHaveURL(/day\/2024-03-19$/);
});

test('a tap on a tag finds the entries that carry it', async ({ me }) => {
	const { page, api } = me;
	await api.setPremium(true);
	const params = await api.write({
		text: 'My boss moved the deadline again.',
		dayKey: utcToday(),
	});
	await api.write({ text: 'Nothing much.', dayKey: utcToday() });
	const tagsOf = async () => (await api.call('getEntry', { params })).tags;
	await expect.poll(tagsOf, { timeout: 60_000 }).toContain('work');
	await me.open(`/entry/${params.id}`);
	await button(page, 'Search for work').click();
	await expect(page.getByRole('searchbox')).toHaveValue('work');
	await expect(results(page)).toHaveText([/My boss.*work/]);
});

test('Just for me searches what the device holds when it is offline', async ({ me }) => {
	const { page, api, context } = me;
	for (const text of ['Ask about the violin', 'Présents: a scarf, the blue one'])
		await api.write({ text, visibility: 'private', dayKey: utcToday(), mood: 6 });
	await openTab(page, 'Just for me');
	await expect(results(page).filter({ hasText: 'Mood 6' })).toHaveCount(2);
	await shots(page, 'private');

	await context.setOffline(true);
	await page.getByRole('searchbox').fill('presents');
	await expect(results(page)).toHaveText([/Présents/]);
	await results(page).click();
	await expect(button(page, 'Edit entry')).toBeVisible();
	await shots(page, 'entry-private');
});

test('a day shows both moods and counts, and a long text reads in full at 320 px', async ({
	me,
}) => {
	const { page, partner, api } = me;
	const dayKey = utcToday();
	await api.write({ text: 'Rain all morning, so we stayed in and made soup.', dayKey, mood: 7 });
	await partner.write({ text: LONG, dayKey });
	await partner.write({ text: 'Thank you for the soup.', dayKey });
	await partner.write({
		text: 'We signed for the flat.',
		dayKey: `${Number(dayKey.slice(0, 4)) - 4}${dayKey.slice(4)}`,
	});
	await api.call('putMood', { params: { dayKey }, body: { value: 8 } });

	const card = page.getByTestId(`day-${dayKey}`);
	await expect(card.getByRole('img', { name: 'Alex’s mood: 8 of 10' })).toHaveText('A8');
	await expect(card.getByRole('img', { name: 'Sam’s mood: not logged' })).toBeVisible();
	await expect(card).toContainText(/You1 entry.*Sam2 entries/);
	await expect(page.getByTestId('on-this-day')).toContainText(/the flat.*4 years ago/);
	await expectAccessible(page);

	await page.setViewportSize({ width: 320, height: 568 });
	await card.click();
	await expect(page.getByRole('group', { name: 'You' })).toContainText('Mood8');
	await expectAccessible(page);
	await shown(page, 'Read in full').click();
	const text = shown(page, 'At last, the lighthouse.');
	await expect(text).toHaveText(LONG);
	expect(
		await text.evaluate((node) => [
			node.scrollHeight - node.clientHeight,
			node.getBoundingClientRect().right <= 320,
		]),
	).toEqual([0, true]);
});

test('the Timeline pages to its first day with no blank rows, and jumps to a date', async ({
	me,
}) => {
	const { page, api } = me;
	const days = Array.from({ length: 130 }, (_, back) => shiftDay(utcToday(), -back * 28));
	for (const [index, dayKey] of days.entries())
		await api.write({ text: 'Sample words. '.repeat(1 + (index % 9)), dayKey });
	await me.open('/');
	await expect(page.getByTestId(`day-${days[0]}`)).toBeVisible();

	const first = page.getByTestId(`day-${days.at(-1)}`);
	const cardsAt = (heights: number[]) =>
		heights.map((y) =>
			[y, y + 14].some((at) =>
				document.elementFromPoint(120, at)?.closest('[data-testid^="day-"]'),
			),
		);
	await page.mouse.move(120, 400);
	while (!(await first.isVisible())) {
		await page.mouse.wheel(0, 1200);
		await expect.poll(() => page.evaluate(cardsAt, [130, 330, 530])).not.toContain(false);
		expect(await page.getByTestId(/^day-/).count()).toBeLessThan(45);
	}

	// Behind another screen, the list must neither draw all its rows nor lose its place.
	const middle = page.getByTestId(`day-${days.at(-20)}`);
	while (!(await middle.isVisible())) await page.mouse.wheel(0, -400);
	await middle.scrollIntoViewIfNeeded();
	for (const [leave, comeBack] of [
		[() => middle.click(), () => button(page, 'Back').click()],
		[() => openTab(page, 'Just for me'), () => openTab(page, 'Timeline')],
	]) {
		await leave();
		await expect(page.getByRole('heading', { name: /ago|Just for me/ })).toBeVisible();
		expect(await page.getByTestId(/^day-/).count()).toBeLessThan(45);
		await comeBack();
		await expect(middle).toBeInViewport();
	}

	await button(page, 'Jump to a date').click();
	await button(page, 'Previous month').click();
	await page.getByRole('button', { name: /day, 1 \w+ \d{4}/ }).click();
	await expect(button(page, 'Back to today')).toBeVisible();
	await expect(page.getByTestId(`day-${days[3]}`)).toBeInViewport();
	await expect(page.getByTestId(`day-${days[0]}`)).toHaveCount(0);
	await shots(page, 'timeline-jumped');
	await button(page, 'Back to today').click();
	await expect(page.getByTestId(`day-${days[0]}`)).toBeInViewport();
});

test('a closed circle can be read but not written in', async ({ me }) => {
	const { page, partner, api } = me;
	await api.write({ text: 'Mine, from before', dayKey: utcToday() });
	await partner.write({ text: 'Theirs, from before', dayKey: utcToday() });
	await partner.call('leaveCircle');

	await expect(page.getByTestId(/^day-/)).toContainText('Former partner');
	await expect(button(page, 'New entry')).toBeHidden();
	await expect(page.getByTestId('today')).toBeHidden();
	await shots(page, 'timeline-closed');
	await button(page, 'Jump to a date').click();
	await expect(button(page, /today, You and Former partner wrote$/)).toBeVisible();
	await button(page, 'All photos').click();
	await expect(shown(page, 'No photos yet')).toBeVisible();
	await button(page, 'Back').click();
	await page.getByTestId(/^day-/).click();
	await expect(page.getByRole('group', { name: 'Former partner' })).toContainText('Theirs');
	await expect(button(page, 'Write for this day')).toBeHidden();
	await shown(page, 'Mine, from before').click();
	await expect(button(page, 'See the whole day')).toBeVisible();
	await expect(button(page, /Edit entry|Delete entry/)).toHaveCount(0);
});

test('Tab follows the screen in a list whose rows have been reused', async ({ me }) => {
	const { page, partner } = me;
	const COUNT = 40;
	for (let day = 0; day < COUNT; day++)
		await partner.write({ text: `Walk ${day} of many`, dayKey: shiftDay('2026-06-01', -day) });
	await button(page, 'Search').click();
	await page.getByRole('searchbox').fill('walk');
	await results(page).filter({ hasText: 'Walk 0 of' }).focus();
	for (let day = 1; day < COUNT; day++) {
		await page.keyboard.press('Tab');
		await expect(page.locator(':focus')).toContainText(`Walk ${day} of`);
		await expect(page.locator(':focus')).toBeInViewport();
		// A browser scrolls to the focus at once, and the list draws the next rows a moment later.
		if (day + 1 < COUNT) await expect(shown(page, `${day + 1} of many`).first()).toBeAttached();
	}
	expect(await results(page).count()).toBeLessThan(COUNT);

	await results(page).last().hover();
	await page.mouse.wheel(0, -1500);
	await expect(results(page).filter({ hasText: 'Walk 25 of' })).toBeAttached();
	const tops = () =>
		results(page).evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().top));
	await expect
		.poll(async () => (await tops()).every((top, at, all) => at === 0 || all[at - 1] < top))
		.toBe(true);
});
