import { shiftDay } from '@journal/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { answer, ask, finish, newItem, startMemory } from '../../test/reveal-steps';
import { useServer } from '../../test/use-server';

const server = await useServer();

test('a day counts each partner’s shared entries, and a private day is not there at all', async () => {
	const { a, b } = await server.pair();
	await a.write({ text: 'First\n\nthing' });
	await a.write();
	await b.write();
	await a.write({ visibility: 'private' });
	await a.write({ visibility: 'private', dayKey: '2027-03-09' });
	for (const person of [a, b]) {
		const { items } = await person.call('getTimeline');
		expect(items).toMatchObject([
			{ dayKey: '2027-03-10', entryCounts: { [a.id]: 2, [b.id]: 1 } },
		]);
		expect(items[0].entries.map((entry) => entry.excerpt)).toContain('First thing');
		expect((await person.call('getDay', { params: items[0] })).entries).toHaveLength(3);
		expect((await person.call('getDay', { params: { dayKey: '2027-03-09' } })).entries).toEqual(
			[],
		);
	}
});

test('an entry written in Berlin at 00:20 on 3 November is on that day for both', async () => {
	const { a, b } = await server.pair();
	await a.call('updateMe', { body: { timeZone: 'Europe/Berlin' } });
	await b.call('updateMe', { body: { timeZone: 'America/Los_Angeles' } });
	await a.write({ dayKey: '2026-11-03', writtenAt: '2026-11-02T23:20:00Z' });
	for (const person of [a, b]) {
		expect((await person.call('getTimeline')).items.map((day) => day.dayKey)).toEqual([
			'2026-11-03',
		]);
	}
});

test('pages of any size give the same whole days, from entries and moods alike', async () => {
	const offsets = fc.array(fc.integer({ min: 0, max: 14 }), { maxLength: 14 });
	const property = fc.asyncProperty(
		offsets,
		offsets,
		fc.integer({ min: 1, max: 5 }),
		async (entries, moods, limit) => {
			const { a, b } = await server.pair();
			const day = (offset) => shiftDay('2027-02-20', offset);
			for (const offset of entries) await a.write({ dayKey: day(offset) });
			for (const [index, offset] of moods.entries()) {
				await [a, b][index % 2].call('putMood', {
					params: { dayKey: day(offset) },
					body: { value: 5 },
				});
			}
			const paged = [];
			let cursor;
			do {
				const page = await b.call('getTimeline', { query: { limit, cursor } });
				paged.push(...page.items);
				cursor = page.nextCursor;
			} while (cursor);
			expect(paged).toEqual((await b.call('getTimeline')).items);
			expect(paged.map(({ dayKey }) => dayKey)).toEqual(
				[...new Set([...entries, ...moods].map(day))].sort().reverse(),
			);
			const jumped = await b.call('getTimeline', { query: { until: day(7) } });
			expect(jumped.items).toEqual(paged.filter(({ dayKey }) => dayKey <= day(7)));
		},
	);
	await fc.assert(property, { seed: 20270310, numRuns: 15 });
});

async function dayKeysByOne(person) {
	const dayKeys = [];
	let cursor;
	do {
		const page = await person.call('getTimeline', { query: { limit: 1, cursor } });
		dayKeys.push(...page.items.map(({ dayKey }) => dayKey));
		cursor = page.nextCursor;
	} while (cursor);
	return dayKeys;
}

test('a reveal is on its day, and a memory also on the day that it tells of', async () => {
	const { a, b } = await server.pair();
	const [question, memory, ofToday] = [await ask(a), await startMemory(a), newItem()];
	await a.call('putMemory', { ...ofToday, body: { title: 'Lunch', date: '2027-03-10' } });
	async function commit(person) {
		await answer(person, question, 'Sample answer');
		for (const item of [memory, ofToday]) await finish(person, item, 'Sample side');
	}
	await commit(a);
	expect((await b.call('getTimeline')).items).toEqual([]);
	expect((await b.call('getDay', { params: { dayKey: '2026-08-01' } })).memories).toEqual([]);
	await commit(b);

	expect(await dayKeysByOne(b)).toEqual(['2027-03-10', '2026-08-01']);
	const { items } = await b.call('getTimeline');
	expect(items).toMatchObject([
		{ memories: { length: 2 }, questions: [{ ...question.params, text: 'Where next?' }] },
		{ memories: [memory.params], questions: [] },
	]);
	for (const { dayKey, memories, questions } of items) {
		const day = await b.call('getDay', { params: { dayKey } });
		expect(day.memories).toMatchObject(memories);
		expect(day.questions).toMatchObject(questions);
	}
	expect((await b.call('getDay', { params: { dayKey: '2026-08-02' } })).memories).toEqual([]);
});

test('a yearly event makes no day before the journal began, but joins one that is there', async () => {
	const { a } = await server.pair();
	const put = (body) => a.call('putEvent', { ...newItem(), body: { title: 'Sample', ...body } });
	const start = await put({ kind: 'anniversary', date: '2019-03-10', recursYearly: true });
	await put({ kind: 'date_plan', date: '2012-01-01' });
	await a.write({ dayKey: '2021-03-10' });
	expect(await dayKeysByOne(a)).toEqual(['2027-03-10', '2021-03-10', '2012-01-01']);
	expect((await a.call('getTimeline')).items[1].events).toMatchObject([{ id: start.id }]);
});
