import { shiftDay } from '@journal/core';
import { answer, ask, finish, newItem } from '@journal/server/test/reveal-steps';
import type { Person } from '@journal/server/test/test-server';

import { drawPhoto } from '../scripts/demo/draw-photo';

import { expect, review, shots } from './support';
import { addEvent, inDays, yearsAgo } from './support/dates';
import { button, openTab, saveEntry, shown, startEntry, test, utcToday } from './support/journal';

const SCENES = ['sea', 'hills', 'sunset', 'night', 'sea'] as const;
const SMALLEST = { width: 320, height: 568 };
const LONG =
	'We walked along the river until the lamps came on, and then a little further. '.repeat(3);

async function writeWithPhotos(person: Person, count: number, body: object) {
	const photoPaths = [];
	for (const scene of SCENES.slice(0, count))
		photoPaths.push((await person.upload(await drawPhoto(scene, () => 0.4))).json().path);
	return person.write({ text: LONG, photoPaths, ...body });
}

test('Today shows what waits, leaves room for the day, and shrinks to nothing', async ({ me }) => {
	const { page, partner, api, context } = me;
	const memory = newItem();
	await api.call('putMemory', { ...memory, body: { title: 'The ferry', date: yearsAgo(4) } });
	await finish(api, memory, 'My side of it.');
	const { path } = (await partner.upload(await drawPhoto('night', () => 0.4))).json();
	await partner.call('putMemoryPhoto', { ...memory, body: { path } });
	await finish(partner, memory, 'Sealed words of Sam.');
	const plan = await addEvent(partner, { title: 'Picnic', date: inDays(3) });
	await partner.call('spinEvent', { params: plan });
	await writeWithPhotos(partner, 1, { text: 'Coffee on the step.', dayKey: utcToday() });

	const card = page.getByTestId('today');
	await expect(shown(page, 'Coffee on the step.')).toBeVisible();
	await expect(card).toContainText(/An envelope to open.*In 3 days · Picnic/);
	await expect(card).not.toContainText(/ferry|organise|A question for today/);
	await expect(page.getByTestId('on-this-day')).toContainText(
		/4 years ago.*The ferry.*Still sealed/,
	);
	await expect(page.getByText(/Sealed words|My side/)).toHaveCount(0);
	const dayPhotos = page.getByTestId(`day-${utcToday()}`).getByTestId('thumbnail');
	await expect(dayPhotos).toHaveCount(1);
	await review(page, 'today');
	await page.setViewportSize(SMALLEST);
	await expect(shown(page, 'Coffee on the step.')).toBeInViewport({ ratio: 1 });

	await context.setOffline(true);
	const slider = card.getByRole('slider');
	const { width } = await slider.boundingBox();
	await slider.click({ position: { x: width * 0.75, y: 24 } });
	await expect(page.getByRole('img', { name: 'Alex’s mood: 8 of 10' })).toBeVisible();
	await expect(slider).toBeHidden();
	await context.setOffline(false);

	await api.call('openMemory', memory);
	await partner.call('deleteEvent', { params: plan });
	const { today } = await api.call('getTodaysQuestion');
	await button(page, today.prompt.text).click();
	await button(page, 'Answer this').click();
	const question = { params: { id: today.askAs } };
	await expect.poll(() => answer(api, question, 'Mine.')).toBe('200');
	await me.open('/');
	await expect(page.getByTestId(`day-${utcToday()}`)).toContainText('Sealed words of Sam.');
	await expect(card).toBeHidden();
	await expect(dayPhotos).toHaveCount(2);
	await shots(page, 'today-done');
});

test('photos gather on cards, in the calendar and in the grid, but never a private one', async ({
	me,
}) => {
	const { page, partner, api } = me;
	const [today, earlier] = [utcToday(), inDays(-40)];
	await api.setPremium(true);
	await writeWithPhotos(partner, 5, { dayKey: today });
	await writeWithPhotos(api, 2, { dayKey: earlier });
	await writeWithPhotos(api, 1, { dayKey: today, visibility: 'private' });
	await api.call('putMood', { params: { dayKey: inDays(-29) }, body: { value: 3 } });
	await api.call('putMood', { params: { dayKey: today }, body: { value: 8 } });
	const question = await ask(partner);
	for (const person of [api, partner])
		await answer(person, question, 'Somewhere with a harbour.');
	await api.call('openQuestion', question);

	const card = page.getByTestId(`day-${today}`);
	await expect(card.getByTestId('collage')).toHaveText('+2');
	await expect(card).toContainText(/Where next\?.*harbour/);
	await shots(page, 'collage');
	await card.click();
	await expect(button(page, /Where next/)).toBeVisible();
	await review(page, 'day-with-reveal');
	await button(page, 'Back').click();

	await button(page, 'Jump to a date').click();
	await expect(button(page, /today, You and Sam wrote, with a photo$/)).toBeVisible();
	await review(page, 'calendar');
	await button(page, 'All photos').click();
	await expect(button(page, /^Photo from/)).toHaveCount(7);
	await expect(page.getByRole('heading', { name: /^\w+ \d{4}$/ })).toHaveCount(2);
	await review(page, 'photo-grid');
	await button(page, /^Photo from/)
		.last()
		.click();
	await expect(shown(page, '7 of 7')).toBeVisible();
	await expect(button(page, 'Save or share')).toBeEnabled();
	await review(page, 'grid-viewer');
	await writeWithPhotos(partner, 1, { dayKey: today });
	await expect(shown(page, '8 of 8')).toBeVisible();
	await me.context.setOffline(true);
	const download = page.waitForEvent('download');
	await button(page, 'Save or share').click();
	expect(await (await download).failure()).toBeNull();
	await button(page, /^Open /).click();
	await expect(page).toHaveURL(new RegExp(`/day/${earlier}`));
	await me.context.setOffline(false);

	await me.open('/mood');
	await page.getByTestId('mood-plot').click({ position: { x: 30, y: 60 } });
	await expect(page).toHaveURL(new RegExp(`/day/${inDays(-29)}`));
});

test('a link in an entry opens beside the journal, and only if it is http or https', async ({
	me,
}) => {
	const text = 'Tickets: https://example.com/ferry, or ftp://example.com and tel:123.';
	await me.open(`/entry/${(await me.partner.write({ text })).id}`);
	await expect(shown(me.page, text)).toBeVisible();
	const link = me.page.getByRole('link');
	await expect(link).toHaveAttribute('href', 'https://example.com/ferry');
	await expect(link).toHaveAttribute('target', '_blank');
	await shots(me.page, 'link');
});

test('from months back, the tab, a jump to today and a saved entry all lead to today', async ({
	me,
}) => {
	const { page, partner } = me;
	for (let back = 0; back < 60; back++)
		await partner.write({
			text: `Sample day ${back}.`,
			dayKey: shiftDay(utcToday(), -back * 3),
		});
	await me.open('/');
	const today = page.getByTestId(`day-${utcToday()}`);
	await expect(today).toBeInViewport();
	// A partner who is a day ahead adds a card above the first, and the top stays in view.
	await partner.write({ text: 'Already tomorrow here.', dayKey: inDays(1) });
	await expect(shown(page, 'Already tomorrow here.')).toBeInViewport();
	await expect(page.getByTestId('today')).toBeInViewport({ ratio: 1 });

	for (const leadToToday of [
		() => openTab(page, 'Timeline'),
		async () => {
			await button(page, 'Jump to a date').click();
			await button(page, /, today/).click();
		},
		async () => {
			await startEntry(page, 'Just now.');
			await saveEntry(page);
		},
	]) {
		await expect(today).toBeInViewport();
		await expect(async () => {
			await page.mouse.move(120, 400);
			await page.mouse.wheel(0, 2000);
			await expect(shown(page, /Sample day [45]\d/).first()).toBeVisible({ timeout: 300 });
		}).toPass({ intervals: [0] });
		await expect(today).not.toBeInViewport();
		await leadToToday();
		await expect(page.getByTestId('today')).toBeInViewport({ ratio: 1 });
	}
});

test('a title in large text, and an excerpt beside a photo, are whole', async ({ me }) => {
	const { page, partner } = me;
	await page.setViewportSize(SMALLEST);
	const title = page.getByRole('heading', { name: 'Timeline' });
	await title.evaluate((element) => (element.style.fontSize = '52px'));
	const fit = await title.evaluate((element) => [
		element.scrollWidth - element.clientWidth,
		element.clientHeight,
	]);
	expect(fit).toEqual([0, 48]);
	await expect(button(page, 'Settings')).toBeInViewport({ ratio: 1 });
	await shots(page, 'large-title');

	for (const years of [4, 8]) await writeWithPhotos(partner, 1, { dayKey: yearsAgo(years) });
	await partner.write({ text: LONG, dayKey: yearsAgo(4) });
	await expect(page.getByTestId(`day-${yearsAgo(4)}`)).toContainText('2 entries');
	const linesOverClamp = await page.getByText(/^We walked/).evaluateAll((excerpts) =>
		excerpts.map((excerpt) => {
			const { lineHeight, webkitLineClamp } = getComputedStyle(excerpt);
			return excerpt.clientHeight / parseFloat(lineHeight) - Number(webkitLineClamp);
		}),
	);
	expect(Math.max(...linesOverClamp)).toBe(0);
	await shots(page, 'on-this-day');
});
