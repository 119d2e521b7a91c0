import { shiftDay } from '@journal/core';

import { closeRecoveryCode, expect, expectAccessible, shots, test } from './support';
import {
	button,
	chooseAudience,
	entryField,
	openTab,
	saveEntry,
	shown,
	startEntry,
	utcToday,
} from './support/journal';

test('acceptance check 4: private visibility', async ({ couple: { a, b } }) => {
	const dayKey = utcToday();
	await startEntry(a.page, 'A surprise for Sam');
	await expect(button(a.page, 'Who will read this: Shared with Sam')).toBeVisible();
	await chooseAudience(a.page, 'Just for me');
	await expect(button(a.page, 'Who will read this: Just for me')).toBeVisible();
	await saveEntry(a.page);
	await closeRecoveryCode(a.page);

	await expect(shown(a.page, 'Your first page')).toBeVisible();
	await openTab(a.page, 'Just for me');
	await expect(shown(a.page, 'A surprise for Sam')).toBeVisible();
	const privateOf = async ({ api }: typeof a) =>
		(await api.call('listEntries', { query: { visibility: 'private' } })).items;
	await expect.poll(() => privateOf(a)).toHaveLength(1);
	const [{ id }] = await privateOf(a);

	await b.open('/');
	await expect(shown(b.page, 'Your first page')).toBeVisible();
	await shots(b.page, 'timeline-empty');
	await b.open(`/day/${dayKey}`);
	await expect(b.page.getByRole('group', { name: 'Alex' })).toContainText('Nothing shared');
	await b.open(`/entry/${id}`);
	await expect(shown(b.page, 'This entry isn’t here')).toBeVisible();
	await b.open('/private');
	await expect(shown(b.page, 'Private thoughts live here')).toBeVisible();
	await expectAccessible(b.page);
	await shots(b.page, 'private-empty');

	expect(await privateOf(b)).toEqual([]);
	expect((await b.api.call('listEntries')).items).toEqual([]);
	expect((await b.api.call('getTimeline')).items).toEqual([]);
	expect((await b.api.call('getDay', { params: { dayKey } })).entries).toEqual([]);
	await expect(b.api.call('getEntry', { params: { id } })).rejects.toThrow();
});

test('the partner’s screen follows writing, editing, making private and deleting', async ({
	couple: { a, b },
}) => {
	await expect(shown(b.page, 'Your first page')).toBeVisible();
	await startEntry(a.page, 'We found the bakery');
	await button(a.page, 'Add mood').click();
	await a.page.getByRole('slider').press('End');
	await shots(a.page, 'editor-mood');
	await button(a.page, 'Done').click();
	await saveEntry(a.page);

	const card = b.page.getByTestId(`day-${utcToday()}`);
	await expect(card).toContainText('We found the bakery');
	await expect(card).toContainText('Alex1 entryNew');
	await card.click();
	const theirs = b.page.getByRole('group', { name: 'Alex' });
	await expect(theirs).toContainText('Mood 10');

	await shown(a.page, 'We found the bakery').click();
	await shown(a.page, 'We found the bakery').click();
	await button(a.page, 'Edit entry').click();
	await entryField(a.page).fill('We found the bakery, shut');
	await saveEntry(a.page);
	await expect(theirs).toContainText('We found the bakery, shut');

	for (const audience of ['Just for me', 'Shared'] as const) {
		await button(a.page, 'Edit entry').click();
		await chooseAudience(a.page, audience);
		await saveEntry(a.page);
		if (audience === 'Just for me') await closeRecoveryCode(a.page);
		await expect(theirs).toContainText(audience === 'Shared' ? 'bakery' : 'Nothing shared');
	}

	await theirs.getByRole('button').click();
	await expect(button(b.page, 'See the whole day')).toBeVisible();
	await expect(button(b.page, /Edit entry|Delete entry/)).toHaveCount(0);

	await button(a.page, 'Delete entry').click();
	await button(a.page, 'Cancel').click();
	await button(a.page, 'Edit entry').click();
	await button(a.page, 'Delete entry').click();
	await button(a.page, 'Delete').click();
	await expect(a.page.getByRole('group', { name: 'You' })).toHaveText(/Write for this day/);
	await expect(shown(a.page, 'bakery')).toBeHidden();
	await expect(shown(b.page, 'This entry isn’t here')).toBeVisible();
});

test('leak by count: private writing moves no day and no count', async ({ couple: { a, b } }) => {
	const [today, yesterday] = [utcToday(), shiftDay(utcToday(), -1)];
	await a.api.write({ text: 'Only mine', visibility: 'private', dayKey: yesterday });
	await a.api.write({ text: 'Also mine', visibility: 'private', dayKey: today });
	await a.api.write({ text: 'Ours', dayKey: today });
	for (const { page } of [a, b]) {
		await expect(page.getByTestId(`day-${today}`)).toContainText('1 entry');
		await expect(page.getByTestId(/^day-/)).toHaveCount(1);
	}
});

test('day shift: written at 00:20 in Berlin, it is on 3 November for both', async ({
	server,
	newAccount,
	onPhone,
}) => {
	const instant = '2027-11-02T23:20:00Z';
	server.setTime(instant);
	const pair = await server.pair(await newAccount('Alex'), await newAccount('Sam'));
	const a = await onPhone(pair.a, { timezoneId: 'Europe/Berlin' });
	const b = await onPhone(pair.b, { timezoneId: 'America/Los_Angeles' });
	for (const { context, open } of [a, b]) {
		await context.clock.setSystemTime(instant);
		await open('/');
	}
	await startEntry(a.page, 'Still awake');
	await saveEntry(a.page);

	for (const { page } of [a, b]) {
		await expect(page.getByTestId('day-2027-11-03')).toContainText('Wednesday, 3 Nov');
		await page.getByTestId('day-2027-11-03').click();
		await expect(shown(page, 'Wednesday, 3 November 2027')).toBeVisible();
		await shown(page, 'Still awake').click();
		await expect(button(page, 'See the whole day')).toBeVisible();
		await expect(shown(page, 'Wednesday, 3 November 2027')).toBeVisible();
	}
});
