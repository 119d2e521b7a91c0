import { LIMITS, shiftDay } from '@journal/core';
import type { Page } from '@playwright/test';

import { closeRecoveryCode, expect, expectAccessible, shots, type User } from './support';
import {
	button,
	chooseAudience,
	entryField,
	openTab,
	pickPhotos,
	saveEntry,
	sharedEntries,
	shown,
	startEntry,
	test,
	utcToday,
} from './support/journal';
import { jpegFile } from './support/photo-files';

const THREE_LINES = 'The train was late.\nI did not mind.\nYou were on the platform.';

/** Reloads once the autosave has reached the device's storage. */
async function reopenWithDraft({ page, open }: User, words: string): Promise<void> {
	await expect.poll(() => storedText(page)).toContain(words);
	await open('/');
}

async function storedText(page: Page): Promise<string> {
	return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test('lost draft: three lines are offered back after a kill; stale draft: never after saving', async ({
	me,
}) => {
	const { page } = me;
	await startEntry(page, THREE_LINES);
	await expectAccessible(page);
	await shots(page, 'editor');
	await reopenWithDraft(me, 'on the platform');

	await expect(button(page, /^Continue your draft/)).toContainText('The train was late.');
	await button(page, 'New entry').click();
	await expect(entryField(page)).toHaveValue(THREE_LINES);
	await shots(page, 'editor-restored');
	await button(page, 'Back').click();
	await button(page, /^Continue your draft/).click();
	await expect(entryField(page)).toHaveValue(THREE_LINES);
	await page.keyboard.type(' Waving.');
	await expect(entryField(page)).toHaveValue(`${THREE_LINES} Waving.`);
	await saveEntry(page);

	await expect(button(page, /^Continue your draft/)).toBeHidden();
	await me.open('/write');
	await expect(entryField(page)).toHaveValue('');
	await expect.poll(() => sharedEntries(me)).toMatchObject([{ text: `${THREE_LINES} Waving.` }]);
});

test('a discarded draft never comes back', async ({ me }) => {
	const { page } = me;
	await startEntry(page, 'Better left unsaid');
	await reopenWithDraft(me, 'left unsaid');
	await button(page, 'New entry').click();
	await button(page, 'Discard draft').click();
	await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
	await expect(entryField(page)).toHaveValue('');
	await expect.poll(() => storedText(page)).not.toContain('left unsaid');
	await me.open('/write');
	await expect(entryField(page)).toHaveValue('');
});

test('a private draft is offered only in Just for me', async ({ me }) => {
	const { page } = me;
	await startEntry(page, 'The ring is in the blue sock');
	await chooseAudience(page, 'Just for me');
	await button(page, 'Back').click();
	await expect(shown(page, 'Your first page')).toBeVisible();
	await expect(page.getByText('blue sock')).toHaveCount(0);
	await button(page, 'New entry').click();
	await expect(entryField(page)).toHaveValue('');
	await button(page, 'Back').click();

	await openTab(page, 'Just for me');
	await button(page, /^Continue your draft/).click();
	await expect(entryField(page)).toHaveValue('The ring is in the blue sock');
	await expect(button(page, 'Who will read this: Just for me')).toBeVisible();
});

test('unsaved changes to an entry are offered back, and change that entry', async ({ me }) => {
	const { id } = await me.api.write({ text: 'First try', dayKey: utcToday() });
	await me.open(`/write?id=${id}`);
	await entryField(me.page).fill('Second thoughts');
	await reopenWithDraft(me, 'Second thoughts');
	await button(me.page, /^Continue your changes/).click();
	await saveEntry(me.page);
	await expect.poll(() => sharedEntries(me)).toMatchObject([{ id, text: 'Second thoughts' }]);
});

test('an edit that another device overtook is kept, and can be sent again', async ({ me }) => {
	const { page } = me;
	const { id, version } = await me.api.write({ text: 'First try', dayKey: utcToday() });
	await me.open(`/write?id=${id}`);
	await entryField(page).fill('From the phone');
	await me.context.setOffline(true);
	await saveEntry(page);
	await me.api.write({ text: 'From the tablet', dayKey: utcToday(), baseVersion: version }, id);
	await me.context.setOffline(false);

	await button(page, 'Review').click();
	await button(page, /^Edit/).click();
	await expect(entryField(page)).toHaveValue('From the tablet\nFrom the phone');
	await entryField(page).fill('From both');
	await saveEntry(page);
	await expect.poll(() => sharedEntries(me)).toMatchObject([{ id, text: 'From both' }]);
	await me.open('/');
	await expect(shown(page, 'From both')).toBeVisible();
	await expect(button(page, /Review|^Continue your/)).toBeHidden();
});

test('duplicate: a double tap on Save gives one entry', async ({ me }) => {
	await startEntry(me.page, 'Only once');
	await button(me.page, 'Save').evaluate((save: HTMLElement) => {
		save.click();
		save.click();
	});
	await expect(me.page.getByTestId(/^day-/)).toContainText('1 entry');
	await expect(shown(me.page, /pending/i)).toBeHidden();
	expect(await sharedEntries(me)).toHaveLength(1);
});

test('emoji: 10,000 code points are saved intact, and one more or none is refused', async ({
	me,
}) => {
	const { page } = me;
	const longest = `${'a'.repeat(LIMITS.entryText - 7)}👨‍👩‍👧‍👦`;
	await startEntry(page, ' \n ');
	await button(page, 'Save').click();
	await expect(shown(page, 'An entry can’t be empty.')).toBeVisible();

	await entryField(page).fill(`${longest}b`);
	await button(page, 'Save').click();
	await expect(shown(page, 'An entry is too long. Keep it to 10,000 characters.')).toBeVisible();
	await expect(entryField(page)).toHaveValue(`${longest}b`);

	await entryField(page).fill(longest);
	await saveEntry(page);
	await expect.poll(async () => (await sharedEntries(me))[0]?.text).toBe(longest);
});

test('an entry begun before midnight stays on that day, and can be backdated', async ({
	me,
	server,
}) => {
	const { page, context } = me;
	server.setTime('2027-03-11T00:10:00Z');
	await context.clock.install({ time: '2027-03-10T23:50:00Z' });
	await me.open('/');
	await startEntry(page, 'Late');
	await context.clock.fastForward('20:00');
	await expect(button(page, /^Date: Yesterday/)).toBeVisible();
	await saveEntry(page);

	await startEntry(page, 'Remembered');
	await button(page, /^Date: Today/).click();
	await button(page, /^Tuesday, 2 March 2027/).click();
	await saveEntry(page);
	await expect
		.poll(() => sharedEntries(me))
		.toMatchObject([
			{ text: 'Late', dayKey: '2027-03-10' },
			{ text: 'Remembered', dayKey: '2027-03-02' },
		]);
});

test('Day Detail turns to the day before, and writes for it', async ({ me }) => {
	await me.open(`/day/${utcToday()}`);
	await expect(button(me.page, 'Next day')).toBeDisabled();
	await button(me.page, 'Previous day').click();
	await button(me.page, 'Write for this day').click();
	await entryField(me.page).fill('I forgot to say');
	await saveEntry(me.page);
	await expect(me.page.getByRole('group', { name: 'You' })).toContainText('I forgot to say');
	await expect
		.poll(() => sharedEntries(me))
		.toMatchObject([{ dayKey: shiftDay(utcToday(), -1) }]);
});

test('a place has a typed label, which is all that the partner gets', async ({ me }) => {
	const { page, context } = me;
	await context.grantPermissions(['geolocation']);
	await context.setGeolocation({ latitude: 52.5, longitude: 13.4 });
	await startEntry(page, 'Ducks');
	await button(page, 'Add place').click();
	await button(page, 'Done').click();
	await expect(shown(page, 'The place’s name can’t be empty.')).toBeVisible();
	await page.getByRole('textbox', { name: 'Name of the place' }).fill('The canal');
	await shots(page, 'editor-place');
	await button(page, 'Done').click();
	await saveEntry(page);

	const label = 'The canal';
	await expect
		.poll(() => sharedEntries(me))
		.toMatchObject([{ place: { lat: 52.5, lng: 13.4, label } }]);
	expect((await me.partner.call('listEntries')).items[0].place).toEqual({ label });
});

test('before pairing, writing is private and the Timeline leads to pairing', async ({
	newAccount,
	onPhone,
}) => {
	const { page } = await onPhone(await newAccount('Robin'));
	await button(page, 'Write privately for now').click();
	await openTab(page, 'Just for me');
	await button(page, 'Write privately').click();
	await entryField(page).fill('Before we begin');
	await button(page, 'Who will read this: Just for me').click();
	await expect(page.getByRole('radio', { name: /^Shared/ })).toBeDisabled();
	await shots(page, 'editor-audience');
	await button(page, 'Close').click();
	await saveEntry(page);
	await closeRecoveryCode(page);
	await expect(shown(page, 'Before we begin')).toBeVisible();
	await openTab(page, 'Timeline');
	await expect(button(page, 'Pair with your partner')).toBeVisible();
});

test('a small phone with the keyboard up keeps room to write beside a photo', async ({ me }) => {
	const { page } = me;
	await startEntry(page, THREE_LINES);
	await pickPhotos(page, await jpegFile());
	await page.setViewportSize({ width: 320, height: 300 });
	await expect
		.poll(async () => (await entryField(page).boundingBox()).height)
		.toBeGreaterThan(80);
	for (const name of ['Save', 'Add mood', 'Remove photo 1'])
		await expect(button(page, name)).toBeInViewport({ ratio: 1 });
});
