import { readdirSync } from 'node:fs';

import { periodOf, shiftDay } from '@journal/core';
import { answer, ask, finish, startMemory } from '@journal/server/test/reveal-steps';
import type { Page } from '@playwright/test';

import { expect, review, test } from './support';
import { addEvent, DATES, inDays } from './support/dates';
import { pressEscape } from './support/escape';
import { button, entryField, pickPhotos, saveEntry, shown, utcToday } from './support/journal';
import { jpegFile } from './support/photo-files';

// Sample data at its most awkward: names of 40 characters, a word with no break, other scripts.
const NAMES = ['Maximiliana Wolfeschlegelsteinhausenberg', 'Αλέξανδρος-Κωνσταντίνος Παπαδημητρίου'];
const TITLE = 'The weekend at Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch';
const LONG = `${TITLE}, when we missed the last train and walked home along the river. `.repeat(6);
const OTHER_SCRIPTS =
	'مشينا على الشاطئ حتى غابت الشمس.\n今日は二人で海まで歩いた。Это был хороший день.';

/** These take a restored server, a file or a moved clock, so their features' own specs review them. */
const toured = new Set(['put-back', 'import', 'letters', 'letter/[id]', 'write-letter']);

/** A test that reviews the screens of these route files, with their sheets and dialogs. */
function tour(routes: string[], body: Parameters<typeof awkward>[2]): void {
	for (const route of routes) toured.add(route);
	awkward(`accessible and within 320 px: ${routes.join(', ')}`, body);
}

const awkward = test.extend({
	async couple({ server, newAccount, onPhone }, use) {
		const [first, second] = await Promise.all(NAMES.map(newAccount));
		const { a, b, circleId } = await server.pair(first, second);
		const me = await onPhone(a, {
			permissions: ['geolocation'],
			geolocation: { latitude: 51.5, longitude: 0 },
		});
		await use({ a: me, b, circleId });
	},
});

async function see(page: Page, text: string | RegExp, name: string): Promise<void> {
	await expect(shown(page, text).first()).toBeVisible();
	await review(page, name);
}

/** Presses a button, and reviews the sheet or dialog that it opens. */
async function raise(page: Page, opener: string | RegExp, title: string | RegExp, name: string) {
	await button(page, opener).last().click();
	await expect(page.getByRole('dialog', { name: title })).toBeVisible();
	await review(page, name);
}

async function peek(page: Page, opener: string | RegExp, title: string | RegExp, name: string) {
	await raise(page, opener, title, name);
	await pressEscape(page);
	await expect(page.getByRole('dialog', { name: title })).toBeHidden();
}

tour(['welcome', 'name', 'pairing', 'join'], async ({ newPhone, server }) => {
	const { page, open } = await newPhone();
	await open('/welcome');
	await see(page, 'Couples Journal', 'a1-welcome');
	await peek(page, /^Server/, 'Your server', 'a2-server');
	const email = `${'sample'.repeat(8)}@example.test`;
	await page.getByRole('textbox', { name: 'Email' }).fill(email);
	await page.keyboard.press('Enter');
	await see(page, email, 'a3-code');
	await page.getByRole('textbox', { name: /code/i }).fill(server.mailbox.codeFor(email));
	await page.getByRole('textbox', { name: /name/i }).fill(NAMES[0]);
	await review(page, 'a4-name');
	await page.keyboard.press('Enter');
	await see(page, 'Create circle', 'a5-pairing');
	await peek(page, 'Join', 'Join their circle', 'a6-join');
	await button(page, 'Create circle').click();
	await see(page, /^Share/, 'a7-pair-code');
	await button(page, 'Write privately for now').click();
	await see(page, 'Private thoughts live here', 'a8-private-empty');
	await page.getByRole('tab', { name: 'Timeline' }).click();
	await review(page, 'a9-unpaired');
	await open('/join#ABC234');
	await see(page, 'You’re invited', 'a10-invited');
});

tour(['(tabs)/index', 'write', 'entry/[id]', 'photos'], async ({ couple: { a, b } }) => {
	const { page } = a;
	await see(page, 'Timeline', 'b1-timeline-empty');
	await peek(page, 'Jump to a date', 'Jump to a date', 'b2-jump');
	await button(page, 'New entry').click();
	await entryField(page).fill(LONG);
	await peek(page, /^Who will read/, 'Who will read this?', 'b3-audience');
	await peek(page, /^Date:/, 'Which day?', 'b4-backdate');
	await raise(page, 'Add mood', 'How did it feel?', 'b5-mood');
	await page.getByRole('slider').press('End');
	await button(page, 'Done').click();
	await raise(page, 'Add place', 'Where are you?', 'b6-place');
	await page.getByRole('textbox', { name: 'Name of the place' }).fill(TITLE);
	await button(page, 'Done').click();
	await pickPhotos(page, await jpegFile());
	await expect(button(page, 'Remove photo 1')).toBeVisible();
	await review(page, 'b7-editor');
	await peek(page, 'Add photo', /./, 'b8-second-photo');
	await saveEntry(page);
	await b.write({ text: OTHER_SCRIPTS, dayKey: utcToday() });
	await see(page, /今日/, 'b9-timeline');
	await expect(shown(page, 'Pending')).toHaveCount(0);
	await a.open('/photos');
	await peek(page, /^Photo from/, 'Photos', 'b10-grid');
	const { items } = await b.call('listEntries');
	await a.open(`/entry/${items.find(({ authorId }) => authorId === a.id)?.id}`);
	await see(page, /last train/, 'c1-entry');
	await peek(page, 'Photo 1 of 1', /./, 'c2-viewer');
	await button(page, 'Edit entry').click();
	await expect(entryField(page)).toBeVisible();
	await peek(page, /^Delete/, /^Delete/, 'c3-delete');
});

tour(['day/[dayKey]', 'search', '(tabs)/private', 'unsent', '+not-found'], async ({ couple }) => {
	const { a, b } = couple;
	const { page } = a;
	const dayKey = utcToday();
	const { id } = await a.api.write({ text: LONG, dayKey, mood: 10 });
	await b.write({ text: OTHER_SCRIPTS, dayKey });
	await a.api.write({ text: OTHER_SCRIPTS, dayKey, visibility: 'private' });
	await addEvent(b, { title: TITLE, date: dayKey, organiserId: b.id });
	await a.open(`/day/${dayKey}`);
	await see(page, /今日/, 'c4-day');
	await a.open(`/day/${inDays(-3)}`);
	await see(page, 'Nothing shared', 'c5-day-empty');
	await a.open('/search');
	await page.getByRole('searchbox').fill('river');
	await see(page, 'river', 'c6-search');
	await a.open('/private');
	await see(page, /今日/, 'c7-private');
	await a.open('/nowhere');
	await see(page, /\w/, 'c8-not-found');
	await a.open(`/write?id=${id}`);
	await entryField(page).fill(`${OTHER_SCRIPTS} ${TITLE}`);
	await a.context.setOffline(true);
	await saveEntry(page);
	await see(page, 'Pending', 'c9-offline');
	await a.api.write({ text: 'From another phone.', dayKey, baseVersion: 1 }, id);
	await a.context.setOffline(false);
	await button(page, 'Review').click();
	await see(page, /changed on another device/, 'd1-unsent');
});

tour(['(tabs)/together', 'memory/[id]'], async ({ couple: { a, b } }) => {
	const { page } = a;
	await a.open('/together');
	await see(page, 'One moment, two sides', 'd2-memories-empty');
	await raise(page, 'New memory', 'New memory', 'd3-new-memory');
	await peek(page, /^Date:/, 'When was it?', 'd4-memory-date');
	await pressEscape(page);
	const memory = await startMemory(a.api, TITLE);
	await see(page, 'Waiting for you', 'd5-memories');
	await button(page, /Waiting for you/).click();
	await page.getByRole('textbox', { name: 'Your side' }).fill(LONG);
	await review(page, 'd6-my-side');
	await peek(page, 'Options', 'Options', 'd7-options');
	await raise(page, 'Finish', /./, 'd8-finish');
	await button(page, 'Finish').last().click();
	await see(page, 'Waiting for partner', 'd9-waiting');
	await finish(b, memory, OTHER_SCRIPTS);
	await see(page, 'Open the envelope', 'e1-sealed');
	await button(page, 'Open the envelope').click();
	await see(page, 'Read in full', 'e2-revealed');
	await page.getByRole('textbox', { name: 'Reply' }).fill(OTHER_SCRIPTS);
	await button(page, 'Send reply').click();
	await peek(page, 'Edit or delete reply', 'Edit reply', 'e3-reply');
});

tour(['ask', 'question/[id]'], async ({ couple: { a, b } }) => {
	const { page } = a;
	const question = await ask(b, `${LONG.slice(0, 299)}?`);
	await answer(b, question, OTHER_SCRIPTS);
	await a.open('/together?tab=questions');
	await see(page, 'Partner answered', 'e4-questions');
	await a.open('/ask');
	await see(page, /\?$/, 'e5-ask');
	await peek(page, 'Write your own', 'Your own question', 'e6-own-question');
	await page.getByRole('searchbox').fill('first');
	await peek(page, /first/i, /./, 'e7-prompt');
	await a.open(`/question/${question.params.id}`);
	await see(page, 'Partner answered', 'e8-answer');
});

tour(['event/[id]', 'roulette'], async ({ couple: { a, b } }) => {
	const { page } = a;
	await a.open(DATES);
	await see(page, 'Roulette', 'f1-dates-empty');
	await raise(page, 'New date', 'New plan', 'f2-new-plan');
	await peek(page, /^Date:/, 'Which day?', 'f3-plan-day');
	await peek(page, /^Time:/, 'What time?', 'f4-plan-time');
	await pressEscape(page);
	const plan = await addEvent(b, { title: TITLE, notes: OTHER_SCRIPTS });
	const start = { kind: 'anniversary', recursYearly: true, isStart: true } as const;
	await addEvent(b, { ...start, title: TITLE, date: inDays(-1800) });
	await see(page, /days together/, 'f5-dates');
	await a.open(`/event/${plan.id}`);
	await see(page, TITLE, 'f6-event');
	await button(page, 'Let the wheel decide').click();
	await see(page, /^50%/, 'f7-roulette');
	await button(page, 'Spin').click();
	await expect(button(page, 'Done')).toBeVisible({ timeout: 30_000 });
	await review(page, 'f8-verdict');
});

tour(['ideas'], async ({ couple: { a, b } }) => {
	const { page } = a;
	const body = { title: TITLE, notes: OTHER_SCRIPTS };
	await b.call('putIdea', { params: { id: crypto.randomUUID() }, body });
	await a.open('/ideas');
	await see(page, TITLE, 'f9-ideas');
	await peek(page, 'Add an idea', 'New idea', 'f9-new-idea');
	await peek(page, 'Draw one', 'How about…', 'f9-drawn-idea');
});

tour(['(tabs)/mood', '(tabs)/insights', 'insight/[id]', 'premium'], async ({ couple, server }) => {
	const { a, b } = couple;
	const { page } = a;
	await a.open('/mood');
	await see(page, /your line starts here/, 'g1-mood');
	await a.open('/insights');
	await see(page, /At least 5 shared entries/, 'g2-insights-empty');
	await a.open('/premium');
	await see(page, 'Turn on Premium', 'g3-premium');
	await button(page, 'Turn on Premium').click();
	await see(page, 'Premium is on for you both', 'g4-premium-on');
	const lastMonth = shiftDay(periodOf('month', utcToday()).periodStart, -15);
	for (const dayKey of [lastMonth, inDays(-7)]) {
		for (const text of ['A wonderful swim.', 'Swimming made me so happy.', 'Loved the gym.'])
			await b.write({ text, dayKey });
	}
	server.advance(60_000);
	await a.open('/insights');
	await see(page, 'Exercise', 'g5-insights');
	await button(page, /Exercise/)
		.first()
		.click();
	await see(page, 'A wonderful swim.', 'g6-theme');
});

tour(['settings'], async ({ couple: { a, b } }) => {
	const { page } = a;
	await b.write({ text: LONG, dayKey: utcToday() });
	await a.open('/settings');
	await see(page, 'Leave circle', 'h1-settings');
	await peek(page, /^Name/, 'Change your name', 'h2-rename');
	await peek(page, /^Sign out/, 'Sign out?', 'h3-sign-out');
	await peek(page, 'Delete account', 'Delete account', 'h4-delete-account');
	await raise(page, 'Leave circle', 'Leave circle', 'h5-leave');
	await peek(page, 'Leave circle', /^Leave your circle/, 'h6-leave-for-good');
	await b.call('leaveCircle', { body: {} });
	await a.open('/');
	await see(page, 'Former partner', 'h7-closed');
});

test('the tour leaves out no route', () => {
	const routes = readdirSync('apps/mobile/src/app', { recursive: true, encoding: 'utf8' })
		.filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
		.map((file) => file.replace('.tsx', '').replaceAll('\\', '/'));
	expect([...toured].sort()).toEqual(routes.sort());
});
