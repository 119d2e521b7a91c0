import { readFile } from 'node:fs/promises';

import { fieldsOf, sameDateIn } from '@journal/core';
import type { Page } from '@playwright/test';

import { cutOffApi, expect, expectAccessible, shots, stored } from './support';
import { addEvent, DATES, inDays } from './support/dates';
import { button, test } from './support/journal';

const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const thisYear = () => Number(inDays(0).slice(0, 4));

test('a start 30 years back takes a few taps, and counts years and days', async ({ me }) => {
	const { page } = me;
	const year = thisYear() - 30;
	await me.open(DATES);
	await expect(page.getByText('Nothing planned yet')).toBeVisible();
	await shots(page, 'dates-empty');
	await button(page, /^When did it all begin/).click();
	await button(page, 'Save').click();
	await expect(page.getByRole('alert')).toHaveText([
		'The title can’t be empty.',
		'Check the title above.',
	]);
	await field(page, 'Title').fill('The day we met');
	await expectAccessible(page);
	await shots(page, 'form-anniversary');

	await button(page, /^Date:/).click();
	const picker = page.getByRole('dialog', { name: 'Which day?' });
	await picker.getByRole('button', { name: /choose a year/ }).click();
	for (let shown = thisYear() - (thisYear() % 20); shown > year; shown -= 20)
		await picker.getByRole('button', { name: 'Previous 20 years' }).click();
	await picker.getByRole('button', { name: String(year), exact: true }).click();
	await picker.getByRole('button', { name: 'December', exact: true }).click();
	await picker.getByRole('button', { name: `, 31 December ${year}` }).click();
	await button(page, 'Save').click();

	await expect(page.getByTestId('next-up')).toContainText('30 years');
	await expect(page.getByText(/^1\d,\d{3} days together$/)).toBeVisible();
	await expect(page.getByText(/^11,000 days on/)).toBeVisible();
	await expect
		.poll(async () => (await me.api.call('getAgenda')).events)
		.toMatchObject([{ date: `${year}-12-31`, recursYearly: true, isStart: true }]);
});

test('Dates leads with today’s anniversary, and a past date becomes a memory', async ({ me }) => {
	const { page, api } = me;
	const yearly = { kind: 'anniversary', recursYearly: true } as const;
	const met = sameDateIn(thisYear() - 4, inDays(0));
	await addEvent(api, { ...yearly, title: 'The day we met', date: met, isStart: true });
	await addEvent(api, { title: 'Supper at the harbour', time: '19:30', organiserId: me.id });
	await addEvent(api, { title: 'A Sunday with no plan', date: inDays(11) });
	const past = await addEvent(api, {
		title: 'Late film, and chips',
		date: inDays(-2),
		notes: 'Back row.\nVinegar on both.',
	});
	await me.open(DATES);
	await expect(page.getByTestId('next-up')).toContainText(/Today.*The day we met.*4 years/);
	await expectAccessible(page);
	await shots(page, 'dates');
	await button(page, 'Calendar').click();
	await expect(page.getByRole('dialog')).toContainText('The day we met4 years');
	await expectAccessible(page);
	await shots(page, 'dates-calendar');
	await button(page, 'Close').click();

	await api.write({ dayKey: past.date, text: 'Still finding popcorn in my coat.' });
	await page.getByTestId('next-up').hover();
	await page.mouse.wheel(0, 2000);
	await button(page, /Late film/).click();
	await expect(button(page, /Still finding popcorn/)).toBeVisible();
	await expect(button(page, /^Again next week/)).toBeVisible();
	await expect(page.getByText('Vinegar on both.')).toBeVisible();
	await expectAccessible(page);
	await shots(page, 'event-past');
	const [download] = await Promise.all([
		page.waitForEvent('download'),
		button(page, 'Add to calendar').click(),
	]);
	expect(download.suggestedFilename()).toBe(`date-${past.date}.ics`);
	expect(await readFile(await download.path(), 'utf8')).toContain(
		'SUMMARY:Late film\\, and chips',
	);

	await button(page, 'Write it as a memory').click();
	const sheet = page.getByRole('dialog');
	await expect(sheet.getByRole('textbox')).toHaveValue(past.title);
	await sheet.getByRole('textbox').press('Enter');
	await expect
		.poll(async () => (await api.call('listMemories')).items)
		.toMatchObject([{ title: past.title, date: past.date }]);
	await button(page, 'Back').click();
	await expect(page.getByRole('heading', { name: 'How you remember it' })).toBeVisible();
	await expect(button(page, 'Write it as a memory')).toBeHidden();
	await shots(page, 'event-remembered');
});

test('two zones: each partner sees their own time', async ({ server, newAccount, onPhone }) => {
	const { a, b } = await server.pair(await newAccount('Alex'), await newAccount('Sam'));
	const year = thisYear() + 1;
	const plan = await addEvent(a, {
		title: 'Dinner over video',
		date: `${year}-06-12`,
		time: '19:00',
		timeZone: 'America/Los_Angeles',
	});
	await a.call('spinEvent', { params: plan });
	const { page, open } = await onPhone(b, { timezoneId: 'Pacific/Auckland' });
	await open(DATES);
	await expect(page.getByTestId('next-up')).toContainText(`13 June ${year} · 14:00`);
	await page.getByTestId('next-up').click();
	await expect(page.getByText('19:00 in Los Angeles')).toBeVisible();
	await shots(page, 'event-zones');

	await button(page, 'Edit').click();
	await expect(page.getByText(/Los Angeles time: 13 Jun \d+, 14:00 for you/)).toBeVisible();
	await expectAccessible(page);
	await shots(page, 'form-plan');
	await button(page, 'Time: 19:00').click();
	await page.getByRole('radio', { name: 'Minute 30' }).click();
	await shots(page, 'form-time');
	await button(page, 'Set 19:30').click();
	await button(page, 'Save').click();
	await expect
		.poll(() => a.call('getEvent', { params: plan }))
		.toMatchObject({ date: plan.date, time: '19:30', timeZone: plan.timeZone });
});

test('an offline edit shows as pending, and two edits at once lose neither’s words', async ({
	couple: { a, b },
}) => {
	const { page } = a;
	const plan = await addEvent(b.api, { title: 'Picnic', notes: 'Blanket' });
	await a.open(`/event/${plan.id}`);
	await button(page, 'Edit').click();
	await a.context.setOffline(true);
	await field(page, 'Title').fill('Lunch outside');
	await field(page, 'Notes').fill('Blanket\nStrawberries');
	await button(page, 'Save').click();
	await expect(page.getByText('Pending', { exact: true })).toBeVisible();

	await b.open(`/event/${plan.id}`);
	await button(b.page, 'Edit').click();
	await field(b.page, 'Title').fill('Picnic on the hill');
	await field(b.page, 'Notes').fill('Blanket\nThe kite');
	await button(b.page, 'Save').click();
	await expect
		.poll(async () => (await b.api.call('getEvent', { params: plan })).version)
		.not.toBe(1);

	await a.context.setOffline(false);
	await expect(button(page, 'Review')).toBeVisible();
	await shots(page, 'event-refused');
	await button(page, 'Review').click();
	await expect(button(page, 'Save both')).toBeVisible();
	await shots(page, 'review-plan');
	await button(page, 'Edit').click();
	await expect(field(page, 'Title')).toHaveValue('Picnic on the hill / Lunch outside');
	await expect(field(page, 'Notes')).toHaveValue('Blanket\nThe kite\nStrawberries');
	await shots(page, 'form-merged');
	await button(page, 'Save').click();
	await expect(b.page.getByText('Blanket The kite Strawberries')).toBeVisible();
	await expect(button(page, 'Review')).toBeHidden();
});

test('on a small phone, a change that the partner makes to an open form is told beside Save', async ({
	couple: { a, b },
}) => {
	const { page } = a;
	const plan = await addEvent(b.api, { title: 'Picnic', notes: 'Blanket' });
	await page.setViewportSize({ width: 375, height: 667 });
	await a.open(`/event/${plan.id}`);
	await button(page, 'Edit').click();
	await field(page, 'Notes').fill('Blanket\nStrawberries');
	const body = { ...fieldsOf(plan), notes: 'Blanket\nThe kite', baseVersion: plan.version };
	await b.api.call('putEvent', { params: plan, body });
	await expect(field(page, 'Notes')).toHaveValue('Blanket\nThe kite\nStrawberries');
	await button(page, 'Save').scrollIntoViewIfNeeded();
	await expect(page.getByText(/Both changes are here/)).toBeInViewport();
	await shots(page, 'form-changed');
});

test('2,000 dates are all there offline, in a list that recycles its rows', async ({ me }) => {
	const { page, api } = me;
	await page.goto('about:blank');
	for (let day = -1000; day < 1000; day++)
		await addEvent(api, {
			title: `Sample plan ${day}.`,
			date: inDays(day < 0 ? day : day + 2),
		});
	await me.open(DATES);
	await expect.poll(() => stored(page)).toContain('Sample plan -1000.');
	await expect.poll(() => stored(page)).toMatch(/isWhole\W+true/);
	await cutOffApi(me);
	await me.open(DATES);
	await page.getByTestId('next-up').hover();
	await page.mouse.wheel(0, 400);
	await shots(page, 'dates-many');
	await button(page, 'Show all upcoming').click();
	await expect(page.getByText('Sample plan 4.')).toBeVisible();
	await shots(page, 'dates-all');
	await page.mouse.move(120, 400);
	await expect(async () => {
		await page.mouse.wheel(0, 500_000);
		await expect(page.getByText('Sample plan -1000.')).toBeVisible({ timeout: 1000 });
	}).toPass();
	expect(await page.getByText(/^Sample plan/).count()).toBeLessThan(100);
});
