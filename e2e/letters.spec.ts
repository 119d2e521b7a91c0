import { edit } from '@journal/server/test/events';
import { atStartOf, lettersOf, writeLetter } from '@journal/server/test/letters';

import { expect, review, test } from './support';
import { addEvent } from './support/dates';
import { button, shown } from './support/journal';

const SURPRISE = 'Meet me at the boathouse at seven.\n\nBring a warm jumper, and don’t eat first.';
const LETTER =
	'Dear Sam,\n\nBy the time you read this we will have moved house. I hope the kettle turned up.';

test('a surprise and a letter wait unseen, and arrive as envelopes on their days', async ({
	server,
	newAccount,
	onPhone,
}) => {
	test.slow();
	server.setTime('2027-03-10T12:00:00Z');
	const pair = await server.pair(await newAccount('Alex'), await newAccount('Sam'));
	const [a, b] = await Promise.all([
		onPhone(pair.a, { timezoneId: 'Europe/London' }),
		onPhone(pair.b, { timezoneId: 'America/New_York' }),
	]);
	async function moveTo(instant: string): Promise<void> {
		server.setTime(instant);
		for (const { context } of [a, b]) await context.clock.setSystemTime(instant);
	}
	await moveTo('2027-03-10T12:00:00Z');
	const { page } = a;
	const when = { date: '2027-03-13', time: '19:00', timeZone: 'Europe/London' };
	const plan = await addEvent(a.api, { ...when, title: 'An evening out', organiserId: a.id });

	await a.open(`/event/${plan.id}`);
	await button(page, /^Keep a surprise/).click();
	await button(page, 'Seal').click();
	await expect(shown(page, 'A letter can’t be empty.')).toBeVisible();
	await page.getByRole('textbox', { name: 'Your surprise' }).fill(SURPRISE);
	await review(page, 'letter-1-editor');
	await button(page, 'Seal').click();
	await expect(shown(page, /^Opens .*13 Mar, 19:00/)).toBeVisible();

	// A letter is begun, left, found again, refused for a morning that has passed, and sealed offline.
	await a.open('/letters');
	await button(page, 'Write a letter').click();
	const field = page.getByRole('textbox', { name: 'Your letter' });
	await field.fill(LETTER);
	await button(page, 'Back').last().click();
	await a.context.setOffline(true);
	await button(page, /^Continue your letter/).click();
	async function chooseDay(day: number): Promise<void> {
		await button(page, /^Opens/).click();
		if (day === 10) await review(page, 'letter-2-day');
		await page
			.getByRole('dialog')
			.getByRole('button', { name: new RegExp(` ${day} March`) })
			.click();
		await expect(page.getByRole('dialog')).toBeHidden();
		await button(page, 'Seal').click();
	}
	await chooseDay(10);
	await expect(shown(page, 'That time has passed')).toBeVisible();
	await expect(field).toHaveValue(LETTER);
	await chooseDay(20);
	await expect(shown(page, 'Pending')).toBeVisible();
	await expect(shown(page, 'Continue your letter')).toHaveCount(0);
	await a.context.setOffline(false);
	await expect.poll(() => lettersOf(a.api)).toHaveLength(2);

	// Sam moves the plan to the day before, which opens nothing until Alex agrees.
	await edit(b.api, plan, { date: '2027-03-12' });
	await expect(shown(page, /^The plan has moved to .*12 Mar/)).toBeVisible();
	await review(page, 'letter-3-list');
	await b.open('/letters');
	await expect(shown(b.page, 'Words for a day to come')).toBeVisible();
	await review(b.page, 'letter-4-empty');
	await button(page, 'Move it too').click();
	await button(page, /^Your surprise/).click();
	await expect(shown(page, 'boathouse')).toBeVisible();
	await review(page, 'letter-5-waiting');
	await expect.poll(async () => (await lettersOf(a.api))[1].opensOn).toBe('2027-03-12');

	await moveTo('2027-03-12T19:00:00Z');
	await b.open('/together');
	await expect(b.page.getByRole('tab', { name: 'Dates, 1 waiting' })).toBeVisible();
	await b.open('/');
	await expect(b.page.getByTestId('day-2027-03-12')).toContainText('Still sealed');
	await expect(shown(b.page, 'boathouse')).toHaveCount(0);
	await b.page.getByTestId('today').getByText('A surprise from Alex').click();
	await review(b.page, 'letter-6-envelope');
	await button(b.page, 'Open the envelope').click();
	await expect(shown(b.page, 'boathouse')).toBeVisible();
	await review(b.page, 'letter-7-open');
	await expect(button(page, 'Edit surprise')).toHaveCount(0);

	// Nine in London is too early in New York.
	await moveTo('2027-03-20T12:55:00Z');
	await server.jobs.drain();
	expect(await lettersOf(b.api)).toHaveLength(1);
	await moveTo('2027-03-20T13:00:00Z');
	await b.open('/');
	await expect(b.page.getByTestId('today')).toContainText('A letter from Alex');
	await expect(b.page.getByTestId('day-2027-03-12')).toContainText('boathouse');
	await review(b.page, 'letter-8-timeline');
	await b.open('/day/2027-03-20');
	await button(b.page, /^A letter from Alex/).click();
	await button(b.page, 'Open the envelope').click();
	await expect(shown(b.page, 'kettle')).toBeVisible();
});

test('the author is told what a far zone, no connection and a deleted plan do to a letter', async ({
	server,
	newAccount,
	onPhone,
}) => {
	test.slow();
	const now = '2027-03-10T22:00:00Z';
	server.setTime(now);
	const pair = await server.pair(await newAccount('Alex'), await newAccount('Sam'));
	await pair.b.call('updateMe', { body: { timeZone: 'Pacific/Auckland' } });
	const a = await onPhone(pair.a, { timezoneId: 'Europe/London' });
	await a.context.clock.setSystemTime(now);
	const { page } = a;

	// Tomorrow morning in London is two hours ago in Auckland.
	await a.open('/letters');
	await button(page, 'Write a letter').click();
	await page.getByRole('textbox', { name: 'Your letter' }).fill(LETTER);
	await button(page, 'Seal').click();
	await expect(shown(page, 'has already come for Sam, so it has opened')).toBeVisible();

	const plan = await addEvent(a.api, { title: 'An evening out', date: '2027-03-13' });
	await writeLetter(a.api, { ...atStartOf(plan), text: SURPRISE });
	await button(page, /^Your surprise/).click();
	await a.context.setOffline(true);
	await button(page, 'Edit surprise').click();
	await page.getByRole('textbox', { name: 'Your surprise' }).fill('Make it eight.');
	await expect(shown(page, 'Unless you reconnect first')).toBeVisible();
	await review(page, 'letter-9-offline');
	await button(page, 'Seal').click();
	await expect(shown(page, 'Saved here, but not sent yet')).toBeVisible();

	await pair.b.call('deleteEvent', { params: plan });
	await a.context.setOffline(false);
	await expect(shown(page, 'won’t open unless you say so')).toBeVisible();
	await review(page, 'letter-10-on-hold');
	server.setTime('2027-03-14T12:00:00Z');
	await server.jobs.drain();
	expect(await lettersOf(pair.b)).toHaveLength(1);
	await a.context.clock.setSystemTime('2027-03-14T12:00:00Z');
	await a.open('/letters');
	await button(page, 'Open it now').click();
	await expect.poll(async () => (await lettersOf(pair.b))[0].text).toBe('Make it eight.');
});
