import { periodOf, shiftDay } from '@journal/core';

import { expect, expectAccessible, shots, test } from './support';
import { utcToday } from './support/journal';

const lastMonth = () => shiftDay(periodOf('month', utcToday()).periodStart, -15);

test('check 12, insights minimum: fewer than 5 shared entries show the empty state', async ({
	couple: { a, b },
}) => {
	const entry = { text: 'A wonderful swim.', dayKey: utcToday() };
	for (let count = 0; count < 4; count++) await b.api.write(entry);
	await a.api.write({ ...entry, visibility: 'private' });
	await a.open('/insights');
	await expect(a.page.getByText(/At least 5 shared entries are needed.* 1 more/)).toBeVisible();
	await shots(a.page, 'insights-minimum');
	await expectAccessible(a.page);

	await b.api.write(entry);
	await expect(a.page.getByText('No theme yet')).toBeVisible();
	await shots(a.page, 'insights-waiting');
	await a.page.getByRole('button', { name: 'See Premium' }).click();
	await expect(a.page).toHaveURL(/\/premium$/);
});

test('a theme opens the entries behind it, and goes when they do', async ({
	server,
	couple: { a, b },
}) => {
	const write = (who: typeof a, text: string, dayKey: string) => who.api.write({ text, dayKey });
	const swims = [];
	for (const text of [
		'A wonderful swim.',
		'Swimming made me so happy.',
		'Loved the gym today.',
	]) {
		swims.push(await write(b, text, lastMonth()));
	}
	const lastWeek = shiftDay(utcToday(), -7);
	await write(b, 'An awful day at the office.', lastWeek);
	await write(b, 'The deadline has me so stressed.', lastWeek);
	server.advance(60_000);

	await a.open('/insights');
	const month = a.page.getByRole('button', { name: /Lifts Sam.*Exercise.*3 entries/ });
	await expect(month).toBeVisible();
	await expect(a.page.getByText('Sam’s week')).toHaveCount(0);
	await shots(a.page, 'insights-free');

	await b.api.setPremium(true);
	await expect(a.page.getByText('Sam’s week')).toBeVisible();
	await expect(a.page.getByRole('button', { name: /Work.*May be draining Sam/ })).toBeVisible();
	await expect(a.page.getByText('See Premium')).toHaveCount(0);
	await shots(a.page, 'insights-premium');
	await expectAccessible(a.page);

	await a.page.getByRole('button', { name: /Sam’s week.*They shared/ }).click();
	await expect(a.page.getByRole('button', { name: /office|deadline/ })).toHaveCount(2);
	await shots(a.page, 'insights-partner-week');
	await a.page.goBack();

	await month.click();
	const behind = a.page.getByRole('button', { name: /swim|gym/i });
	await expect(behind).toHaveCount(3);
	await shots(a.page, 'insights-theme');
	await expectAccessible(a.page);
	for (const { id } of swims.slice(1)) await b.api.call('deleteEntry', { params: { id } });
	await expect(a.page.getByText('This insight has gone')).toBeVisible();
	await expect(behind).toHaveCount(0);
});
