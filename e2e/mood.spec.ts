import { dayKeyAt, shiftDay } from '@journal/core';
import type { Person } from '@journal/server/test/test-server';
import type { Page } from '@playwright/test';

import { expect, expectAccessible, shots, test } from './support';
import { utcToday } from './support/journal';

const slider = (page: Page) => page.getByRole('slider', { name: 'Today’s mood' });
const chart = (page: Page) => page.getByRole('img', { name: /^Moods over/ });

async function stored(api: Person) {
	const query = { from: shiftDay(utcToday(), -400), to: shiftDay(utcToday(), 400) };
	const { items } = await api.call('listMoods', { query });
	return items.map(({ dayKey, value }) => ({ dayKey, value }));
}

async function spotOf(page: Page, value: number) {
	await expect(slider(page)).toBeVisible();
	const box = await slider(page).boundingBox();
	return [box.x + (box.width * (value - 0.5)) / 10, box.y + box.height / 2] as const;
}

async function log(page: Page, value: number) {
	await page.mouse.click(...(await spotOf(page, value)));
}

test('check 7, daily mood: logging 6 and then 8 leaves one record, and the chart shows 8', async ({
	couple: { a, b },
}) => {
	await Promise.all([a.open('/mood'), b.open('/mood')]);
	await expect(a.page.getByText('Log a mood above')).toBeVisible();
	await shots(a.page, 'mood-empty');
	expect(await stored(a.api)).toEqual([]);

	await log(a.page, 6);
	await expect.poll(() => stored(a.api)).toEqual([{ dayKey: utcToday(), value: 6 }]);
	await log(a.page, 8);
	await expect.poll(() => stored(a.api)).toEqual([{ dayKey: utcToday(), value: 8 }]);
	await expect(chart(a.page)).toHaveAccessibleName(/You: 8 today\. Sam: nothing logged/);
	await expect(chart(a.page).locator('circle')).toHaveCount(1);
	await expect(chart(b.page)).toHaveAccessibleName(/Alex: 8 today/);
	await expectAccessible(a.page);
});

test('a drag logs once, and offline it waits as pending', async ({ couple: { a } }) => {
	const sent: unknown[] = [];
	a.page.on('request', (request) => {
		if (request.method() === 'PUT') sent.push(request.postDataJSON().value);
	});
	await a.open('/mood');
	await expect(chart(a.page)).toBeVisible();
	await a.page.mouse.move(...(await spotOf(a.page, 2)));
	await a.page.mouse.down();
	await a.page.mouse.move(...(await spotOf(a.page, 7)), { steps: 12 });
	await a.page.mouse.up();
	await expect.poll(() => stored(a.api)).toMatchObject([{ value: 7 }]);
	expect(sent).toEqual([7]);

	await a.context.setOffline(true);
	await log(a.page, 3);
	await expect(chart(a.page)).toHaveAccessibleName(/You: 3 today/);
	const pending = a.page.getByText('Mood pending').filter({ visible: true });
	await expect(pending).toBeVisible();
	await shots(a.page, 'mood-pending');
	await a.context.setOffline(false);
	await expect.poll(() => stored(a.api), { timeout: 30_000 }).toMatchObject([{ value: 3 }]);
	await expect(pending).toHaveCount(0);
});

test('gaps break the line, and a lone day is a dot in every span', async ({ couple: { a, b } }) => {
	const moods = { 0: 7, 1: 5, 2: 6, 5: 9, 8: 3, 9: 4, 200: 2 };
	for (const [back, value] of Object.entries(moods)) {
		const params = { dayKey: shiftDay(utcToday(), -Number(back)) };
		for (const { api } of [a, b]) await api.call('putMood', { params, body: { value } });
	}
	await a.open('/mood');
	const part = (name: string) => chart(a.page).getByTestId(`mood-${name}`);
	await expect(part('dot-creator')).toHaveCount(6);
	for (const role of ['creator', 'joiner']) {
		const twoDaysThenThree = /^M[^ML]+L[^ML]+M[^ML]+L[^ML]+L[^ML]+$/;
		await expect(part(`line-${role}`)).toHaveAttribute('d', twoDaysThenThree);
	}
	await expect(part('line-joiner')).toHaveAttribute('stroke-dasharray');
	await shots(a.page, 'mood-equal');

	await a.page.getByRole('tab', { name: '90 days' }).click();
	await expect(part('dot-joiner')).toHaveCount(1);
	await a.page.getByRole('tab', { name: '365 days' }).click();
	// In weekly averages, the recent days make one line, and the day long ago stands alone.
	await expect(part('line-joiner')).toHaveAttribute('d', /^M[^ML]+L[^ML]+$/);
	await expect(part('dot-joiner')).toHaveCount(1);
});

test('moods logged in Auckland stay on their days in Los Angeles', async ({
	server,
	newAccount,
	onPhone,
}) => {
	const { a } = await server.pair(await newAccount('Alex'), await newAccount('Sam'));
	const instant = new Date(`${shiftDay(utcToday(), -1)}T01:00:00Z`);
	const dayKey = dayKeyAt(instant, 'Pacific/Auckland');
	async function moodTabIn(timezoneId: string) {
		const phone = await onPhone(a, { timezoneId });
		await phone.context.clock.install({ time: instant });
		await phone.open('/mood');
		return phone.page;
	}

	await log(await moodTabIn('Pacific/Auckland'), 9);
	await expect.poll(() => stored(a)).toEqual([{ dayKey, value: 9 }]);

	const page = await moodTabIn('America/Los_Angeles');
	await expect(chart(page)).toHaveAccessibleName(/You: 9 tomorrow/);
	await log(page, 4);
	await expect
		.poll(() => stored(a))
		.toEqual([
			{ dayKey: shiftDay(dayKey, -1), value: 4 },
			{ dayKey, value: 9 },
		]);
});
