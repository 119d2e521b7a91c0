import { occurrencesOf, ROUTES, type EventBody } from '@journal/core';
import { expect, test } from 'vitest';

import { toOnlineOnlyError } from '@/store/engine/app-error';
import {
	selectAfterwards,
	selectLookBack,
	selectNearOccasions,
	selectPast,
} from '@/store/events/occasion-selectors';
import { selectDays } from '@/store/timeline/timeline-selectors';
import { selectHasWrittenToday } from '@/store/timeline/today-selectors';
import { occasionHeadline } from '@/utils/event-labels';

import { answer, ask, finish, newItem, reply } from '../../../server/src/test/reveal-steps';
import type { Person } from '../../../server/src/test/test-server';
import { useServer } from '../../../server/src/test/use-server';
import { deviceOf, textsOf, uploadSample } from '../device/paired-devices';

const server = await useServer();
const TODAY = '2027-03-10';
const START = { kind: 'anniversary', recursYearly: true, isStart: true } as const;

function addEvent(who: Person, body: Partial<EventBody>) {
	const plan = { kind: 'date_plan', title: 'Picnic', date: TODAY } as const;
	return who.call('putEvent', { ...newItem(), body: { ...plan, ...body } });
}

async function addMemory(who: Person, title: string, date: string, sides: Person[] = []) {
	const memory = newItem();
	await who.call('putMemory', { ...memory, body: { title, date } });
	for (const person of sides) {
		await person.call('putMemoryPhoto', {
			...memory,
			body: { path: await uploadSample(person) },
		});
		await finish(person, memory, `A side of ${title}`);
	}
	return memory;
}

async function addLetter(who: Person, opensOn: string, text = 'Dear you') {
	const letter = newItem();
	await who.call('putLetter', { ...letter, body: { text, opensOn } });
	return letter;
}

const stateOf = async (who: Person) => (await deviceOf(server, who)).runtime.store.getState();

test('a start in 2019 makes no day and no past row, until a year or a milestone comes round', async () => {
	const { a } = await server.pair();
	await addEvent(a, { ...START, date: '2019-05-04' });
	await addEvent(a, { date: '2020-01-01' });
	const state = await stateOf(a);
	const pastOn = (day: string) => selectPast(state, day, 'UTC').map(({ occursOn }) => occursOn);
	expect(selectDays(state, TODAY, 'UTC')).toMatchObject([{ dayKey: '2020-01-01' }]);
	expect(pastOn(TODAY)).toEqual(['2020-01-01']);
	expect(pastOn('2027-08-01')).toEqual(['2027-07-21', '2027-05-04', '2020-01-01']);
});

test.each([
	['2022-03-10', 'Five years today'],
	['2026-03-10', 'One year today'],
	['2002-03-10', '25 years today'],
	['2024-06-13', '1,000 days today'],
	['2026-11-30', '100 days today'],
	[TODAY, 'Today’s the day'],
])('a start on %s reads "%s"', async (date, headline) => {
	const { a } = await server.pair();
	await addEvent(a, { ...START, date });
	const occasions = selectNearOccasions(await stateOf(a), TODAY, 'UTC');
	expect(occasions.map((one) => occasionHeadline(one, TODAY))).toEqual([headline]);
});

test('the look back holds one year, and nothing private, unrevealed or in an envelope', async () => {
	const { a, b } = await server.pair();
	const withPhoto = async (who: Person, body: object) =>
		who.write({ photoPaths: [await uploadSample(who)], ...body });
	await withPhoto(b, { dayKey: '2026-03-11' });
	await withPhoto(b, { dayKey: '2026-03-10', text: 'A year ago' });
	await withPhoto(a, { dayKey: '2026-07-01', visibility: 'private' });
	await a.write({ dayKey: '2025-03-10', visibility: 'private' });
	await a.call('openMemory', await addMemory(a, 'Opened', '2026-08-01', [a, b]));
	await addMemory(a, 'Unrevealed', '2026-09-01', [a]);
	await addMemory(a, 'In its envelope', '2026-10-01', [a, b]);
	await addMemory(a, 'In an older envelope', '2024-03-10', [a, b]);
	await a.call('markLetterSeen', await addLetter(b, '2026-03-10', 'Read'));
	await addLetter(b, '2025-03-10', 'In its envelope');
	for (const date of ['2026-03-10', '2026-12-24', '2027-03-11']) await addEvent(a, { date });

	expect(selectLookBack(await stateOf(a), TODAY, 'UTC', TODAY)).toMatchObject({
		photos: [{ dayKey: '2026-08-01' }, { dayKey: '2026-08-01' }, { dayKey: '2026-03-11' }],
		memories: [{ title: 'Opened' }],
		plans: [{ occursOn: '2026-12-24' }],
		earlierLetters: [{ text: 'Read' }],
		earlier: [{ item: { text: 'A year ago' } }],
	});
});

test('a past plan gathers its day’s shared entries and its memory, across zones too', async () => {
	const { a, b } = await server.pair();
	const timed = { date: '2027-03-05', time: '19:00', timeZone: 'America/Los_Angeles' };
	const plan = await addEvent(a, timed);
	await a.write({ dayKey: '2027-03-05', text: 'In Los Angeles' });
	server.advance(1000);
	await b.write({ dayKey: '2027-03-06', text: 'In Auckland' });
	await b.write({ dayKey: '2027-03-06', visibility: 'private' });
	await b.write({ dayKey: '2027-03-07' });
	await addMemory(a, 'Picnic', '2027-03-05');
	await addMemory(a, 'Picnic', '2027-02-05');

	const [seen] = occurrencesOf(plan, { from: '2027-03-06', to: TODAY }, 'Pacific/Auckland');
	const { entries, memories } = selectAfterwards(await stateOf(b), TODAY, 'UTC', seen!);
	expect(textsOf(entries)).toEqual(['In Los Angeles', 'In Auckland']);
	expect(memories).toMatchObject([{ date: '2027-03-05' }]);
});

test.each<[string, (me: Person, partner: Person) => Promise<unknown>]>([
	['a reply', async (me, partner) => reply(me, await partner.write(), 'Yes')],
	['an answer', async (me, partner) => answer(me, await ask(partner), 'Yes')],
	['a letter', (me) => addLetter(me, '2027-12-24')],
	['a memory that I start', (me) => addMemory(me, 'Ferry', TODAY)],
	['my side of a memory', (me, partner) => addMemory(partner, 'Ferry', TODAY, [me])],
])('%s counts as my writing for the evening reminder, on its day alone', async (_name, write) => {
	const { a, b } = await server.pair();
	await write(a, b);
	const state = await stateOf(a);
	expect(selectHasWrittenToday(state, TODAY, 'UTC')).toBe(true);
	expect(selectHasWrittenToday(state, '2027-03-11', 'UTC')).toBe(false);
});

test('my partner’s writing does not stop my evening reminder', async () => {
	const { a, b } = await server.pair();
	await reply(b, await b.write(), 'Yes');
	await answer(b, await ask(a), 'Yes');
	await addLetter(b, TODAY);
	await addMemory(b, 'Ferry', TODAY, [b]);
	expect(selectHasWrittenToday(await stateOf(a), TODAY, 'UTC')).toBe(false);
});

test('a calendar file that fails names the cause', async () => {
	const { a } = await server.pair();
	const params = await addEvent(a, {});
	const phone = await deviceOf(server, a);
	const failure = () =>
		phone.runtime.account().call(ROUTES.getEventCalendar, { params }).catch(toOnlineOnlyError);
	phone.network = async () => ({ status: 500, body: undefined });
	expect(await failure()).toMatchObject({ message: expect.stringMatching(/error \(500\)/) });
	phone.isOnline = false;
	expect(await failure()).toMatchObject({ message: 'Needs a connection' });
});
