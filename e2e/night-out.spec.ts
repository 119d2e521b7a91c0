import { drawPhoto } from '../scripts/demo/draw-photo';

import { expect, shots, test } from './support';
import { addEvent, DATES, verdict } from './support/dates';
import {
	button,
	inDialog,
	openTab,
	pickPhotos,
	saveEntry,
	shown,
	startEntry,
} from './support/journal';

const SURPRISE = 'The ferry steps at seven. Bring a warm jumper.';
const LETTER = 'Five years, and I would miss that train again.';
const ENTRY = 'Cold hands, and the best evening.';

test('two people in two zones go from a spin to an idea, a surprise, the day itself and a memory', async ({
	server,
	newAccount,
	onPhone,
}) => {
	test.slow();
	server.setTime('2027-03-10T12:00:00Z');
	const pair = await server.pair(await newAccount('Alex'), await newAccount('Sam'));
	const [a, b] = await Promise.all([
		onPhone(pair.a, { timezoneId: 'Europe/London' }),
		onPhone(pair.b, { timezoneId: 'America/Los_Angeles' }),
	]);
	/** Both open the app again at that instant. */
	async function moveTo(instant: string, route = '/'): Promise<void> {
		server.setTime(instant);
		await server.jobs.drain();
		for (const { context, open } of [a, b]) {
			await context.clock.setSystemTime(instant);
			await open(route);
		}
	}

	await test.step('the wheel makes a plan out of nothing', async () => {
		await moveTo('2027-03-10T12:00:00Z', DATES);
		await expect(shown(b.page, 'Nothing planned yet')).toBeVisible();
		await shots(a.page, 'night-1-empty');
		await button(a.page, 'Spin the wheel').click();
		await button(a.page, 'Next week').click();
		await button(a.page, 'Spin').click();
		await button(b.page, /^Alex spun the wheel/).click();
		for (const { page } of [a, b]) await expect(verdict(page)).toBeVisible({ timeout: 30_000 });
	});
	const [plan] = (await a.api.call('getAgenda')).events;
	const [organiser, guest] = plan.organiserId === a.id ? [a, b] : [b, a];
	let title = '';

	await test.step('the organiser draws an idea, and keeps the details as a surprise', async () => {
		const { page } = organiser;
		await button(page, 'Find an idea').click();
		await button(page, 'Draw one').click();
		title = await page.getByTestId('idea-title').textContent();
		await button(page, 'Make it the plan').click();
		await button(page, /^Keep a surprise/).click();
		await page.getByRole('textbox', { name: 'Your surprise' }).fill(SURPRISE);
		await button(page, 'Seal').click();
		await expect(button(page, /^Your surprise/)).not.toContainText('Pending');
		await shots(page, 'night-2-plan');

		await button(guest.page, 'Done').click();
		await guest.page.getByTestId('next-up').click();
		await expect(guest.page.getByRole('heading', { name: title })).toBeVisible();
		await expect(shown(guest.page, 'Friday, 19 March 2027')).toBeVisible();
		await expect(button(guest.page, /^(A|Keep a) surprise/)).toHaveCount(0);
	});

	await test.step('a week before their anniversary, Sam is offered a letter', async () => {
		const start = { kind: 'anniversary', recursYearly: true, isStart: true } as const;
		await addEvent(a.api, { ...start, title: 'The day we met', date: '2022-03-20' });
		await moveTo('2027-03-14T19:00:00Z');
		await button(b.page, /^A letter for 20 March/).click();
		await b.page.getByRole('textbox', { name: 'Your letter' }).fill(LETTER);
		await button(b.page, 'Seal').click();
		await expect
			.poll(async () => (await b.api.call('listLetters')).items)
			.toContainEqual(expect.objectContaining({ text: LETTER, opensOn: '2027-03-20' }));
		await expect(button(b.page, /^A letter for/)).toBeHidden();
		await expect(button(a.page, /^A letter for/)).toBeVisible();
	});

	await test.step('the surprise opens on the day of the plan', async () => {
		await moveTo('2027-03-19T19:00:00Z');
		const { page } = guest;
		await page.getByTestId('today').getByText(`A surprise from ${organiser.name}`).click();
		await button(page, 'Open the envelope').click();
		await expect(shown(page, SURPRISE)).toBeVisible();
		await button(page, 'Back').click();
		await startEntry(page, ENTRY);
		const buffer = await drawPhoto('night', () => 0.4);
		await pickPhotos(page, { name: 'night.jpg', mimeType: 'image/jpeg', buffer });
		await expect(button(page, 'Remove photo 1')).toBeVisible();
		await saveEntry(page);
		await expect(organiser.page.getByTestId('day-2027-03-19')).toContainText(ENTRY);
	});

	await test.step('the anniversary comes to London first, and its letter at nine', async () => {
		await moveTo('2027-03-20T06:00:00Z');
		await expect(a.page.getByTestId('occasion-today')).toContainText('Five years today');
		await expect(shown(a.page, 'A letter from Sam')).toHaveCount(0);
		await expect(b.page.getByTestId('day-2027-03-19')).toContainText('Today');
		await expect(b.page.getByTestId('occasion-today')).toBeHidden();

		await moveTo('2027-03-20T09:00:00Z');
		await expect(b.page.getByTestId('occasion-today')).toContainText('Five years today');
		await openTab(a.page, 'Together');
		await expect(a.page.getByRole('tab', { name: 'Dates, 1 waiting' })).toBeVisible();
		await openTab(a.page, 'Timeline');
		await a.page.getByTestId('occasion-today').click();
		await expect(a.page.getByTestId('look-back')).toContainText('Your year in a photo');
		await expect(shown(a.page, LETTER)).toHaveCount(0);
		await shots(a.page, 'night-3-anniversary');
		await button(a.page, /^A letter from Sam.*Still sealed$/).click();
		await button(a.page, 'Open the envelope').click();
		await expect(shown(a.page, LETTER)).toBeVisible();
		await button(a.page, 'Back').click();
	});

	await test.step('the evening becomes a memory, which stays with its plan', async () => {
		await a.page.getByTestId('look-back').getByText(title).click();
		await expect(shown(a.page, ENTRY)).toBeVisible();
		await button(a.page, 'Write it as a memory').click();
		await button(a.page, 'Start writing').click();
		await a.page
			.getByRole('textbox', { name: 'Your side' })
			.fill('I pretended not to be cold.');
		await button(a.page, 'Finish').click();
		await inDialog(a.page, 'Finish').click();

		await b.open(`/event/${plan.id}`);
		await button(b.page, /Partner finished/).click();
		await b.page.getByRole('textbox', { name: 'Your side' }).fill('You were blue.');
		await button(b.page, 'Finish').click();
		await inDialog(b.page, 'Finish and reveal').click();
		await button(b.page, 'Open the envelope').click();
		await expect(shown(b.page, 'I pretended not to be cold.').first()).toBeVisible();
		await button(b.page, 'Back').click();
		await expect(button(b.page, /19 March 2027.*Revealed/)).toBeVisible();
		await expect(button(b.page, 'Write it as a memory')).toBeHidden();
		await shots(b.page, 'night-4-afterwards');
		await button(b.page, /^Again next week/).click();
		await expect(shown(b.page, 'Friday, 26 March')).toBeVisible();
		await expect(button(b.page, 'Spin')).toBeEnabled();
	});
});
