import { shiftDay } from '@journal/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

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
