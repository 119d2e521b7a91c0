import { finish, newItem } from '@journal/server/test/reveal-steps';

import { drawPhoto } from '../scripts/demo/draw-photo';

import { expect, review, shots } from './support';
import { addEvent, DATES, inDays, yearsAgo } from './support/dates';
import { button, shown, test } from './support/journal';

const START = { kind: 'anniversary', recursYearly: true, isStart: true } as const;
const SCENES = ['sea', 'hills', 'sunset', 'night', 'mist'] as const;

test('an anniversary leads the Timeline, and its page looks back over the year', async ({ me }) => {
	const { page, api, partner } = me;
	await addEvent(api, { ...START, title: 'The day we met', date: yearsAgo(5) });
	await addEvent(api, { title: 'Night swim', date: inDays(-90), time: '21:00' });
	for (const [index, scene] of SCENES.entries()) {
		const { path } = (await partner.upload(await drawPhoto(scene, () => 0.4))).json();
		await partner.write({ dayKey: inDays(-30 * index - 1), photoPaths: [path] });
	}
	await partner.write({ dayKey: yearsAgo(1), text: 'Four years, and the same café.' });
	await api.write({ dayKey: yearsAgo(1), text: 'Only mine', visibility: 'private' });
	const memory = newItem();
	await api.call('putMemory', { ...memory, body: { title: 'The ferry', date: inDays(-50) } });
	for (const person of [api, partner]) await finish(person, memory, 'It rained all the way.');

	const card = page.getByTestId('occasion-today');
	await expect(card).toContainText(/Five years today.*The day we met/);
	await expect(page.getByTestId('today')).not.toContainText('The day we met');
	await addEvent(api, { title: 'Picnic', date: inDays(2) });
	await expect(page.getByTestId('today')).toContainText('Picnic');
	await expect(page.getByTestId('today').getByRole('button')).toHaveCount(2);
	await review(page, 'occasion-timeline');
	await card.click();
	const year = page.getByTestId('look-back');
	await expect(year).toContainText(/5 photos.*the same café.*1 year ago.*Night swim/);
	await expect(year).not.toContainText(/Only mine|ferry/);
	await api.call('openMemory', memory);
	await expect(year).toContainText(/The ferry.*It rained/);
	await review(page, 'occasion-page');
	await shown(page, 'Memories of the year').evaluate((title) => title.scrollIntoView());
	await shots(page, 'occasion-year');
	await button(page, 'Photo 2 of 5').click();
	await expect(page.getByRole('dialog', { name: 'Photos' })).toContainText('2 of 5');
});

test('a milestone has a day and a page, and a start that lies ahead has a countdown', async ({
	me,
}) => {
	const { page, api } = me;
	const start = await addEvent(api, { ...START, title: 'The day we met', date: inDays(-1000) });
	await expect(page.getByTestId('occasion-today')).toContainText('1,000 days today');
	await shots(page, 'milestone-timeline');
	await page.getByTestId('occasion-today').click();
	await expect(page.getByRole('heading', { name: /^Together since/ })).toBeVisible();
	await expect(button(page, 'Delete')).toBeHidden();
	await review(page, 'milestone-page');

	await api.call('deleteEvent', { params: start });
	await addEvent(api, { ...START, title: 'Our wedding', date: inDays(40) });
	await me.open(DATES);
	await expect(shown(page, '40 days to go')).toBeVisible();
	await shots(page, 'dates-countdown');
});

test('a week ahead a letter is offered, until one is written or the offer is declined', async ({
	me,
}) => {
	const { page, api, partner } = me;
	const offer = button(page, /^A letter for/);
	await addEvent(partner, { ...START, title: 'The day we met', date: inDays(3 - 500) });
	await addEvent(partner, { kind: 'anniversary', title: 'Our wedding', date: inDays(7) });
	await addEvent(partner, { kind: 'anniversary', title: 'Too far off', date: inDays(8) });
	await expect(offer).toContainText('500 days together');
	await review(page, 'letter-offer');
	await offer.click();
	await page.getByRole('textbox', { name: 'Your letter' }).fill('Five hundred, and counting.');
	await button(page, 'Seal').click();
	await expect(offer).toContainText('Our wedding');
	await expect
		.poll(async () => (await api.call('listLetters')).items)
		.toMatchObject([{ opensOn: inDays(3), eventId: null }]);

	await button(page, 'No letter this time').click();
	await expect(offer).toBeHidden();
	await me.open('/');
	await expect(page.getByTestId('today')).toContainText('In 7 days · Our wedding');
	await expect(offer).toBeHidden();
});

test('Today comes into view when it appears above a reader who is near the top', async ({ me }) => {
	const { page, api, partner } = me;
	for (let back = 0; back < 10; back++) await partner.write({ dayKey: inDays(-back) });
	await api.call('putMood', { params: { dayKey: inDays(0) }, body: { value: 7 } });
	const { today } = await api.call('getTodaysQuestion');
	const question = { params: { id: today.askAs } };
	await api.call('putQuestion', { ...question, body: { promptId: today.prompt.id } });
	await api.call('putAnswer', { ...question, body: { text: 'Mine.' } });
	await expect(page.getByTestId('today')).toBeHidden();
	const firstDay = page.getByTestId(`day-${inDays(0)}`);
	const { y } = await firstDay.boundingBox();
	await firstDay.hover();
	await page.mouse.wheel(0, 40);
	await expect.poll(async () => (await firstDay.boundingBox()).y).toBe(y - 40);

	await addEvent(partner, { title: 'Picnic', date: inDays(3) });
	await expect(page.getByTestId('today')).toBeInViewport({ ratio: 1 });
});
