import { createHash } from 'node:crypto';

import { DAY_MS, foldForSearch, idToAsk, questionTextField } from '@journal/core';
import { LIBRARY, todaysQuestion } from '@journal/core/prompts';
import { describe, expect, test } from 'vitest';

import { newItem } from '../../test/reveal-steps';
import { useServer } from '../../test/use-server';
import { HOUR_MS } from '../../time';

const server = await useServer();

const todayOf = async (person) => (await person.call('getTodaysQuestion')).today;
const askPrompt = (person, promptId, item = newItem()) =>
	person.call('putQuestion', { ...item, body: { promptId } });

describe('the library', () => {
	test.each(['memories', 'dreams', 'gratitude', 'unasked'])('%s has 100 or more', (category) => {
		const prompts = LIBRARY.filter((prompt) => prompt.category === category);
		expect(prompts.length).toBeGreaterThanOrEqual(100);
		for (const { id, text } of prompts) {
			expect(id).toMatch(new RegExp(`^${category}-\\d{3}$`));
			expect(questionTextField.parse(text)).toBe(text.trim());
		}
	});

	test('ids are unique and keep their prompts', () => {
		expect(new Set(LIBRARY.map(({ id }) => id)).size).toBe(LIBRARY.length);
		const askedAs = LIBRARY.map(({ id }) => idToAsk('', id, new Set()));
		expect(new Set(askedAs).size).toBe(LIBRARY.length);
		// Add new prompts under higher numbers. Change this only to mend the wording of an old one.
		const known = LIBRARY.filter(({ id }) => Number(id.slice(-3)) <= 100);
		expect(createHash('sha256').update(JSON.stringify(known)).digest('hex').slice(0, 16)).toBe(
			'fbfc56afbcd92987',
		);
	});

	test('no two are near-twins: none share half of their telling words', () => {
		const words = LIBRARY.map(({ text }) => new Set(foldForSearch(text).match(/[a-z]+/g)));
		const uses = new Map<string, number>();
		for (const word of words.flatMap((set) => [...set]))
			uses.set(word, (uses.get(word) ?? 0) + 1);
		const telling = words.map((set) => [...set].filter((word) => uses.get(word) < 20));
		const twins = telling.flatMap((one, index) =>
			telling.slice(0, index).flatMap((other, earlier) => {
				const shared = one.filter((word) => other.includes(word)).length;
				const isTwin = shared * 2 >= one.length + other.length - shared;
				return isTwin ? [[LIBRARY[index].text, LIBRARY[earlier].text]] : [];
			}),
		);
		expect(twins).toEqual([]);
	});

	test('paging reaches all of it, marks what the circle asked, and filters', async () => {
		const { a, b } = await server.pair();
		const asked = await askPrompt(a, 'dreams-107');
		const all = [];
		let cursor: string | null = '';
		while (cursor !== null) {
			const page = await b.call('listPrompts', { query: { cursor, limit: 100 } });
			all.push(...page.items);
			cursor = page.nextCursor;
		}
		expect(all.map(({ id }) => id)).toEqual(LIBRARY.map(({ id }) => id));
		expect(all.filter(({ questionId }) => questionId)).toMatchObject([
			{ id: 'dreams-107', category: 'dreams', text: asked.text, questionId: asked.id },
		]);
		const { items } = await b.call('listPrompts', { query: { category: 'gratitude' } });
		expect(new Set(items.map(({ category }) => category))).toEqual(new Set(['gratitude']));
		expect(await b.outcome('listPrompts', { query: { category: 'x' } })).toBe('400 invalid');
	});
});

test('a memory of a day that has not come is refused', async () => {
	server.setTime('2027-03-10T12:00:00Z');
	const { a } = await server.pair();
	const start = (date) => a.outcome('putMemory', { ...newItem(), body: { title: 'Soon', date } });
	expect([await start('2027-03-10'), await start('2027-03-12')]).toEqual(['200', '400 invalid']);
});

describe('today’s question', () => {
	test('is the same across zones, and holds still until midnight where both last were', async () => {
		server.setTime('2027-03-10T12:00:00Z');
		const { a, b } = await server.pair();
		for (const one of [a, b])
			await one.call('updateMe', { body: { timeZone: 'America/Los_Angeles' } });
		const first = await todayOf(a);
		await b.call('updateMe', { body: { timeZone: 'Pacific/Auckland' } });
		await a.call('updateMe', { body: { timeZone: 'Asia/Tokyo' } });
		expect((await b.call('getMe')).circle.timeZone).toBe('America/Los_Angeles');

		await askPrompt(a, first.prompt.id === 'dreams-001' ? 'dreams-002' : 'dreams-001');
		server.advance(19 * HOUR_MS);
		expect(await todayOf(b)).toEqual(first);
		await askPrompt(a, first.prompt.id);
		server.advance(HOUR_MS);
		expect((await todayOf(b)).prompt.id).not.toBe(first.prompt.id);
	});

	test('after a pass, both are offered the same other one', async () => {
		const { a, b } = await server.pair();
		const { prompt, askAs } = await todayOf(a);
		await askPrompt(a, prompt.id, { params: { id: askAs } });
		await b.call('passQuestion', { params: { id: askAs } });
		const next = await todayOf(a);
		expect(next.prompt.id).not.toBe(prompt.id);
		expect(next.prompt.questionId).toBeNull();
		expect(await todayOf(b)).toEqual(next);
	});

	test('asked by both at once, it is one question; removed, it can be asked again', async () => {
		const { a, b } = await server.pair();
		const { prompt, askAs } = await todayOf(a);
		const item = { params: { id: askAs } };
		const [{ askedBy }] = await Promise.all(
			[a, b].map((one) => askPrompt(one, prompt.id, item)),
		);
		expect((await a.call('listQuestions')).items).toHaveLength(1);
		expect((await todayOf(b)).prompt).toMatchObject({ id: prompt.id, questionId: askAs });

		await (askedBy === a.id ? a : b).call('removeQuestion', item);
		const again = await todayOf(b);
		expect(again.prompt).toEqual(prompt);
		await askPrompt(b, prompt.id, { params: { id: again.askAs } });
	});

	test('never repeats what the circle has asked until the library is used up', async () => {
		const { a } = await server.pair();
		const left = LIBRARY.slice(0, 3).map(({ id }) => id);
		for (const { id } of LIBRARY.slice(3)) await askPrompt(a, id);
		const suggested = [];
		for (let day = 0; day < 4; day++) {
			server.advance(DAY_MS);
			const { prompt } = await todayOf(a);
			expect(prompt.questionId).toBeNull();
			suggested.push(prompt.id);
			await askPrompt(a, prompt.id);
		}
		expect(suggested.slice(0, 3).sort()).toEqual(left.sort());
	}, 60_000);

	test('is never an intimate one, also when nothing else is left', () => {
		const circle = { id: 'sample', timeZone: 'UTC' };
		const asked = LIBRARY.filter(({ subject }) => subject !== 'intimacy').map(({ id }) => ({
			id,
			promptId: id,
			state: 'revealed' as const,
			createdAt: '2020-01-01T00:00:00.000Z',
		}));
		expect(LIBRARY.length - asked.length).toBe(24);
		expect(todaysQuestion(circle, '2027-03-10', asked).prompt.subject).not.toBe('intimacy');
	});

	test('there is none without a partner', async () => {
		const alone = await server.signIn();
		expect(await todayOf(alone)).toBeNull();
		await alone.call('createCircle');
		expect(await todayOf(alone)).toBeNull();
	});
});
