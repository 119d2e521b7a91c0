import type { Page } from '@playwright/test';

import { answer, ask, finish, startMemory } from '../apps/server/src/test/reveal-steps';

import { expect, expectAccessible, openedEntries, shots, test } from './support';
import { button, inDialog, openTab, pickPhotos, shown } from './support/journal';
import { jpegFile } from './support/photo-files';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const side = (page: Page, name: string) => page.getByRole('article', { name, exact: true });

/** Returns a function that gives all that the page has received and all that it stores. */
function eavesdrop(page: Page): () => Promise<string> {
	const received: Promise<string>[] = [];
	page.on('response', (response) => {
		if (['xhr', 'fetch'].includes(response.request().resourceType()))
			received.push(response.text().catch(() => ''));
	});
	page.on('websocket', (socket) =>
		socket.on('framereceived', ({ payload }) =>
			received.push(Promise.resolve(String(payload))),
		),
	);
	return async () =>
		JSON.stringify({
			traffic: await Promise.all(received),
			storage: await page.context().storageState({ indexedDB: true }),
			session: await page.evaluate(() => JSON.stringify(sessionStorage)),
			page: await page.content(),
		});
}

async function expectSideBySide(page: Page, mine: string, [name, theirs]: [string, string]) {
	await expect(side(page, 'You')).toContainText(mine);
	await expect(side(page, name)).toContainText(theirs);
	await expect(async () => {
		const [left, right] = await Promise.all(
			['You', name].map((who) => side(page, who).boundingBox()),
		);
		expect(left.y).toBe(right.y);
		expect(left.x + left.width).toBeLessThan(right.x);
	}).toPass();
}

test('acceptance 5: a memory is revealed once both have finished', async ({ couple: { a, b } }) => {
	const [ALEX, SAM] = ['Rain on the deck, and your coat over us both.', 'Chips at midnight.'];
	const knownToSam = eavesdrop(b.page);
	await Promise.all([a.open('/together'), b.open('/together')]);
	await expect(shown(a.page, 'One moment, two sides')).toBeVisible();
	await shots(a.page, 'memories-empty');

	await button(a.page, 'New memory').click();
	await field(a.page, 'Title').fill('The night ferry');
	await shots(a.page, 'memory-new');
	await button(a.page, 'Start writing').click();
	await button(a.page, 'Finish').click();
	await expect(shown(a.page, 'Write something before you finish.')).toBeVisible();
	await field(a.page, 'Your side').fill(ALEX);
	await pickPhotos(a.page, await jpegFile());
	await expect(button(a.page, 'Remove photo 1')).toBeVisible();
	await shots(a.page, 'memory-editor');
	await expectAccessible(a.page);
	await button(a.page, 'Finish').click();
	await inDialog(a.page, 'Finish').click();
	await expect(shown(a.page, 'Waiting for partner')).toBeVisible();
	await shots(a.page, 'memory-waiting');
	await expectAccessible(a.page);

	await expect(b.page.getByRole('tab', { name: 'Together, 1 waiting' })).toBeVisible();
	await button(b.page, /The night ferry.*Waiting for you.*Partner finished/).click();
	await field(b.page, 'Your side').fill(SAM);
	await expect(shown(b.page, 'Finishing opens both.')).toBeVisible();
	const known = await knownToSam();
	expect(known).toContain('The night ferry');
	expect(known).not.toContain('Rain on the deck');
	const [memory] = (await a.api.call('listMemories')).items;
	const { path } = memory.perspectives[a.api.id].photo;
	expect(known).not.toContain(path.slice(0, 36));

	await button(b.page, 'Finish').click();
	await shots(b.page, 'memory-confirm');
	await inDialog(b.page, 'Finish and reveal').click();
	await expect(button(a.page, 'Open the envelope')).toBeVisible();
	await expect(a.page.getByText(SAM)).toHaveCount(0);
	await shots(a.page, 'memory-sealed');
	await expectAccessible(a.page);
	await Promise.all([a, b].map(({ page }) => button(page, 'Open the envelope').click()));
	await expectSideBySide(a.page, ALEX, ['Sam', SAM]);
	await expectSideBySide(b.page, SAM, ['Alex', ALEX]);
	expect(await knownToSam()).toContain('Rain on the deck');
	await expect(side(b.page, 'Alex’s letter').getByTestId('photo').first()).toBeVisible();
	await shots(b.page, 'memory-letter');

	await field(a.page, 'Reply').fill('I had forgotten the chips.');
	await button(a.page, 'Send reply').click();
	await expect(shown(b.page, 'I had forgotten the chips.')).toBeVisible();
	await shots(b.page, 'memory-read');
	await expectAccessible(b.page);

	await b.page.reload();
	await expectSideBySide(b.page, SAM, ['Alex', ALEX]);
	expect((await button(b.page, 'Photo 1 of 1').boundingBox()).width).toBeGreaterThan(300);
	await b.open('/together');
	await expect(
		button(b.page, /The night ferry/)
			.getByTestId('photo')
			.first(),
	).toBeVisible();
	await shots(b.page, 'memory-cover');
	await b.open('/');
	await expect(shown(b.page, 'The night ferry')).toBeVisible();
});

test('acceptance 6: a question is revealed once both have answered', async ({
	couple: { a, b },
}) => {
	const knownToAlex = eavesdrop(a.page);
	await Promise.all([a, b].map((user) => user.open('/together?tab=questions')));
	await expect(shown(a.page, 'Today’s question')).toBeVisible();
	await shots(a.page, 'questions-empty');
	await button(a.page, 'Ask').click();
	await expect(button(a.page, /tiny shop/)).toBeVisible();
	await shots(a.page, 'ask');
	await expectAccessible(a.page);
	await button(a.page, 'Dreams').click();
	// This prompt is on the library's last page.
	await a.page.getByRole('searchbox').fill('REREAD journal');
	await button(a.page, /reread this journal/).click();
	await shots(a.page, 'ask-prompt');
	await button(a.page, 'Ask this').click();

	await button(b.page, /reread this journal/).click();
	await field(b.page, 'Your answer').fill('Proof that we were silly.');
	await button(b.page, 'Answer').click();
	await button(b.page, 'Edit answer').click();
	await field(b.page, 'Your answer').fill('Proof that we were always this silly.');
	await button(b.page, 'Save').click();
	await button(b.page, 'Send a nudge').click();

	await expect(shown(a.page, 'Partner answered')).toBeVisible();
	await expect(shown(a.page, 'Sam sent a nudge.')).toBeVisible();
	await field(a.page, 'Your answer').fill(' ');
	await button(a.page, 'Answer').click();
	await expect(shown(a.page, 'An answer can’t be empty.')).toBeVisible();
	await field(a.page, 'Your answer').fill('The small days.');
	await shots(a.page, 'question-editor');
	const known = await knownToAlex();
	expect(known).toContain('answeredAt');
	expect(known).not.toContain('Proof that');

	await button(a.page, 'Answer').click();
	await inDialog(a.page, 'Answer and reveal').click();
	await Promise.all([a, b].map(({ page }) => button(page, 'Open the envelope').click()));
	await expectSideBySide(a.page, 'The small days.', ['Sam', 'always this silly']);
	await expectSideBySide(b.page, 'always this silly', ['Alex', 'The small days.']);
});

/** Alex on a phone, and Sam through the API. */
const solo = test.extend<{ pair }>({
	async pair({ server, newAccount, onPhone }, use) {
		const { a, b } = await server.pair(await newAccount('Alex'), await newAccount('Sam'));
		const me = await onPhone(a, { reducedMotion: 'reduce' });
		await use({ me, page: me.page, alex: a, sam: b });
	},
});

const PRIVATE = { query: { visibility: 'private' } };
const stateOf = async (person, item) => (await person.call('getQuestion', item)).state;

solo(
	'a partner who commits just before my tap causes a question, not a reveal',
	async ({ pair }) => {
		const { me, page, alex, sam } = pair;
		const [question, memory] = [await ask(alex), await startMemory(alex)];
		await me.open(`/question/${question.params.id}`);
		await field(page, 'Your answer').fill('Home');
		await page.route(
			'**/answer',
			(route) => answer(sam, question, 'Lisbon').then(() => route.continue()),
			{ times: 1 },
		);
		await button(page, 'Answer').click();
		await expect(shown(page, 'Not sent yet: Sam answered just before you.')).toBeVisible();
		await expect(field(page, 'Your answer')).toHaveValue('Home');
		expect(await stateOf(sam, question)).toBe('pending');
		await button(page, 'Answer').click();
		await inDialog(page, 'Answer and reveal').click();
		await button(page, 'Open the envelope').click();
		await expectSideBySide(page, 'Home', ['Sam', 'Lisbon']);
		await expect(button(page, 'Discard')).toHaveCount(0);

		await me.open(`/memory/${memory.params.id}`);
		await field(page, 'Your side').fill('Rain');
		await button(page, 'Finish').click();
		await expect(page.getByRole('dialog', { name: 'Finish your side?' })).toBeVisible();
		await finish(sam, memory, 'Chips');
		await inDialog(page, 'Finish').click();
		await expect(page.getByRole('dialog', { name: 'Finish and reveal both?' })).toBeVisible();
		await inDialog(page, 'Keep writing').click();
		expect((await sam.call('getMemory', memory)).state).toBe('open');
	},
);

solo(
	'offline, an answer is queued after asking, and a late edit becomes my reply',
	async ({ pair }) => {
		const { me, page, alex, sam } = pair;
		const item = await ask(alex);
		await me.open(`/question/${item.params.id}`);
		await field(page, 'Your answer').fill('Home');
		await me.context.setOffline(true);
		await button(page, 'Answer').click();
		await inDialog(page, 'Send when online').click();
		await expect(shown(page, /^Pending$/)).toBeVisible();
		await me.context.setOffline(false);
		await expect(button(page, 'Send a nudge')).toBeVisible();

		await me.context.setOffline(true);
		await page.route('**/questions/*', (route) => route.abort());
		await button(page, 'Edit answer').click();
		await field(page, 'Your answer').fill('Home, by the slow road');
		await button(page, 'Save').click();
		await expect(shown(page, /^Pending$/)).toBeVisible();
		await answer(sam, item, 'Lisbon');
		await page.unrouteAll();
		await me.context.setOffline(false);
		await button(page, 'Open the envelope').click();
		await expect(button(page, 'Add as a reply')).toBeVisible();
		await shots(page, 'late-edit');
		await button(page, 'Add as a reply').click();
		await expect
			.poll(() => sam.call('listReplies', { query: { to: item.params.id } }))
			.toMatchObject({ items: [{ authorId: alex.id, text: 'Home, by the slow road' }] });
		expect((await sam.call('getQuestion', item)).answers[alex.id].text).toBe('Home');
		await expect(button(page, 'Discard')).toHaveCount(0);
	},
);

solo(
	'offline, Finish and a revealing answer need a connection and keep the words',
	async ({ pair }) => {
		const { me, page, alex, sam } = pair;
		const [question, memory] = [await ask(alex), await startMemory(alex)];
		await answer(sam, question, 'Lisbon');
		for (const [path, label, action] of [
			[`/question/${question.params.id}`, 'Your answer', 'Answer'],
			[`/memory/${memory.params.id}`, 'Your side', 'Finish'],
		]) {
			await me.open(path);
			await expect(field(page, label)).toBeVisible();
			await me.context.setOffline(true);
			await field(page, label).fill('In the tunnel');
			await button(page, action).click();
			await expect(shown(page, 'Needs a connection')).toBeVisible();
			await me.context.setOffline(false);
			await expect(shown(page, 'Needs a connection')).toBeHidden();
			await expect(field(page, label)).toHaveValue('In the tunnel');
		}
		expect(await stateOf(sam, question)).toBe('pending');
		expect((await sam.call('getMemory', memory)).perspectives).toEqual({});
	},
);

solo(
	'offline, today’s question turns at midnight, and a prompt is asked and answered',
	async ({ pair }) => {
		const { me, page, sam } = pair;
		const { today } = await sam.call('getTodaysQuestion');
		await page.clock.install();
		await me.open('/together?tab=questions');
		await expect(shown(page, today.prompt.text)).toBeVisible();
		await button(page, 'Browse more').click();
		await expect(page.getByRole('searchbox')).toBeVisible();
		await button(page, 'Back').click();

		await me.context.setOffline(true);
		await page.clock.fastForward(24 * 3_600_000);
		await expect(shown(page, today.prompt.text)).toBeHidden();
		await button(page, 'Browse more').click();
		await page.getByRole('searchbox').fill('tiny shop');
		await shown(page, 'keys to a tiny shop').click();
		await inDialog(page, 'Ask this').click();
		await field(page, 'Your answer').fill('Maps and marmalade');
		await button(page, 'Answer').click();
		await inDialog(page, 'Send when online').click();
		await expect(shown(page, 'Pending')).toBeVisible();
		await shots(page, 'asked-offline');

		await me.context.setOffline(false);
		await expect
			.poll(async () => (await sam.call('listQuestions')).items)
			.toMatchObject([{ promptId: 'dreams-001', stage: 'partner_ready' }]);
	},
);

solo('my side is saved as I type, and resumes on another device', async ({ pair, onPhone }) => {
	const { me, page, alex } = pair;
	const item = await startMemory(alex);
	const tablet = await onPhone(alex);
	await Promise.all([me, tablet].map((device) => device.open(`/memory/${item.params.id}`)));
	await field(page, 'Your side').fill('It began on the quay.');
	await expect(field(tablet.page, 'Your side')).toHaveValue('It began on the quay.');

	await me.context.setOffline(true);
	await page.route('**/memories/*', (route) => route.abort());
	await field(page, 'Your side').fill('From the phone.');
	await expect(shown(page, /^Pending$/)).toBeVisible();
	await field(tablet.page, 'Your side').fill('From the tablet.');
	await expect
		.poll(async () => (await alex.send('getMemory', item)).body)
		.toContain('From the tablet.');
	await page.unrouteAll();
	await me.context.setOffline(false);
	await expect(field(page, 'Your side')).toHaveValue('From the tablet.');
	await shots(page, 'two-devices');
	await button(page, 'Finish').click();
	await expect(
		page.getByRole('dialog', { name: 'Go on without your other change?' }),
	).toBeVisible();
	await inDialog(page, 'Go back').click();
	await button(page, 'Review').click();
	await button(page, 'Edit').click();
	await expect(field(tablet.page, 'Your side')).toHaveValue('From the tablet.\nFrom the phone.');
});

solo('a tap on Together opens what waits, and its card shows a nudge', async ({ pair }) => {
	const { me, page, sam } = pair;
	const item = await ask(sam);
	await answer(sam, item, 'Lisbon');
	await me.open('/');
	await openTab(page, 'Together, 1 waiting');
	await expect(button(page, /Where next.*Waiting for you/)).toBeVisible();
	await sam.call('nudgeQuestion', item);
	await expect(button(page, /Where next.*Nudged you/)).toBeVisible();
	await expect(page.getByRole('tab', { name: 'Together, 2 waiting' })).toBeVisible();
});

solo('a leftover draft of over 10,000 characters can be edited and kept', async ({ pair }) => {
	const { me, page, alex, sam } = pair;
	const item = await ask(sam);
	await me.open(`/question/${item.params.id}`);
	await field(page, 'Your answer').fill('long '.repeat(2100));
	await sam.call('passQuestion', item);
	await button(page, 'Edit').click();
	await expect(field(page, 'Your words')).toHaveValue('long '.repeat(2100));
	await field(page, 'Your words').fill('Short after all');
	await button(page, 'Done').click();
	await button(page, 'Keep as private').click();
	await expect.poll(async () => (await alex.call('listEntries', PRIVATE)).items).toHaveLength(1);
});

solo('withdrawing, passing and removing lose nobody’s words', async ({ pair }) => {
	const { me, page, alex, sam } = pair;
	const [mine, theirs] = [await ask(alex), await ask(sam, 'What is for tea?')];
	await answer(alex, mine, 'Home');
	await me.open(`/question/${mine.params.id}`);
	await button(page, 'Options').click();
	await shots(page, 'options');
	await button(page, /Withdraw my answer/).click();
	await expect(button(page, 'Answer')).toBeVisible();
	await expect(field(page, 'Your answer')).toHaveValue('Home');
	expect((await sam.call('getQuestion', mine)).answers).toEqual({});
	await button(page, 'Answer').click();
	await expect(button(page, 'Send a nudge')).toBeVisible();
	await button(page, 'Options').click();
	await button(page, /Not this one/).click();
	await inDialog(page, 'Set aside').click();
	await expect(side(page, 'Only you')).toContainText('Home');
	await shots(page, 'passed');

	await me.open('/together?tab=questions');
	await button(page, /What is for tea/).click();
	await field(page, 'Your answer').fill('Soup, I hope');
	await button(page, 'Back').click();
	await sam.call('removeQuestion', theirs);
	await button(page, /Your unsent words/).click();
	await expect(shown(page, 'Soup, I hope')).toBeVisible();
	await shots(page, 'removed');
	await button(page, 'Keep as private').click();
	await expect.poll(() => openedEntries(page, alex)).toMatchObject([{ text: 'Soup, I hope' }]);
});

solo('two texts of 10,000 characters read at full width on a small phone', async ({ pair }) => {
	const { me, page, alex, sam } = pair;
	const item = await startMemory(alex);
	const long = (line: string, end: string) =>
		line.repeat(200).slice(0, 10_000 - end.length) + end;
	await finish(
		alex,
		item,
		long('We stood on the deck until the lights of the harbour had gone. ', ' Mine ends.'),
	);
	await finish(
		sam,
		item,
		long('You had brought one flask and no cups, which was typical.\n\n', ' Theirs ends.'),
	);
	await page.setViewportSize({ width: 320, height: 568 });
	await me.open(`/memory/${item.params.id}`);
	await button(page, 'Open the envelope').click();
	await expect(side(page, 'Sam’s letter')).toContainText('Theirs ends.');
	expect((await side(page, 'Sam’s letter').boundingBox())?.width).toBeCloseTo(288);
	await shots(page, 'long-one');
	await expectSideBySide(page, 'We stood', ['Sam', 'You had brought']);
	await button(page, 'Read in full: yours').click();
	await expect(page.getByRole('heading', { name: 'The night ferry' })).toBeInViewport();
	await expect(side(page, 'Your letter')).toContainText('Mine ends.');
});

solo(
	'Together lists what waits on me first, and a closed circle is read-only',
	async ({ pair }) => {
		const { me, page, alex, sam } = pair;
		const titles = [
			'Lost above the lake',
			'The power cut',
			'Dumplings',
			'The day we got the keys',
		];
		const [read, sealed, waiting, ready] = await Promise.all(
			titles.map((title) => startMemory(alex, title)),
		);
		for (const item of [read, sealed, waiting]) await finish(alex, item, 'Mine');
		for (const item of [read, sealed, ready]) await finish(sam, item, 'Theirs');
		await alex.call('openMemory', read);
		await answer(sam, await ask(sam, 'Which ordinary day would you live again?'), 'Sunday');

		await me.open('/together');
		await expect(page.getByRole('tab', { name: 'Memories, 2 waiting' })).toBeVisible();
		await expect(button(page, /August 2026/)).toHaveText(
			[1, 3, 2, 0].map((at) => new RegExp(titles[at])),
		);
		await shots(page, 'memories');
		await expectAccessible(page);

		await page.getByRole('tab', { name: 'Questions, 1 waiting' }).click();
		await expect(button(page, 'Answer this')).toBeVisible();
		await shots(page, 'questions');
		await button(page, 'Answer this').click();
		const { today } = await sam.call('getTodaysQuestion');
		await expect(page.getByRole('heading', { name: today.prompt.text })).toBeVisible();
		await button(page, 'Back').click();

		await sam.call('leaveCircle');
		await expect(shown(page, 'This circle is closed.')).toBeVisible();
		await page.getByRole('tab', { name: 'Memories' }).click();
		await expect(button(page, 'New memory')).toHaveCount(0);
		await button(page, /Dumplings.*Never opened/).click();
		await expect(side(page, 'Only you')).toContainText('Mine');
		await expect(page.getByRole('textbox')).toHaveCount(0);
		await shots(page, 'closed');
	},
);
