import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { useServer } from '../../test/use-server';
import { HOUR_MS } from '../../time';

const server = await useServer();
const BODY = { text: 'Sample entry', visibility: 'shared', dayKey: '2027-03-10' };

const put = (person, id, body = {}) =>
	person.outcome('putEntry', { params: { id }, body: { ...BODY, ...body } });
const texts = async (person, query) =>
	(await person.call('listEntries', { query })).items.map((entry) => entry.text);

describe('writing', () => {
	test('a write for a circle that the writer left is told so, whatever its id', async () => {
		const { a, b, circleId } = await server.pair();
		const entries = [await a.write(), await b.write({ visibility: 'private' })];
		await a.call('leaveCircle');
		for (const id of [...entries.map((entry) => entry.id), randomUUID()]) {
			const late = { text: 'Late', baseVersion: 1, circleId };
			expect(await put(a, id, late)).toBe('409 circle_changed');
		}
	});

	test('the partner reads a shared entry, without its version or coordinates', async () => {
		const { a, b } = await server.pair();
		const place = { lat: 52.516275, lng: 13.377704, label: 'The gate' };
		const entry = await a.write({ text: '  <b>as typed</b>\r\n', mood: 7, place });
		expect(entry).toMatchObject({ text: '  <b>as typed</b>\r\n', mood: 7, place, version: 1 });
		const { version: _, ...seen } = entry;
		expect(await b.call('getEntry', { params: entry })).toEqual({
			...seen,
			place: { label: 'The gate' },
		});
		expect(await put(b, entry.id, { baseVersion: 1 })).toBe('403 forbidden');
		expect(await b.outcome('deleteEntry', { params: entry })).toBe('403 forbidden');
	});

	test('someone unpaired, or still waiting, writes only privately', async () => {
		const person = await server.signIn();
		expect(await put(person, randomUUID())).toBe('403 not_paired');
		await person.call('createCircle');
		expect(await put(person, randomUUID())).toBe('403 not_paired');
		expect(
			await put(person, randomUUID(), { visibility: 'private', circleId: randomUUID() }),
		).toBe('200');
	});

	test('a double tap or a retry makes one entry and one signal', async () => {
		const { a, b } = await server.pair();
		b.signals.length = 0;
		const id = randomUUID();
		const [first, second] = await Promise.all([a.write({}, id), a.write({}, id.toUpperCase())]);
		server.advance(HOUR_MS);
		expect([second, await a.write({}, id)]).toEqual([first, first]);
		expect(await texts(b, {})).toHaveLength(1);
		expect(b.signals).toEqual([['entries']]);
	});

	test('of two edits from one version, the later is stale', async () => {
		const { a } = await server.pair();
		const { id } = await a.write();
		expect(await put(a, id, { text: 'No version' })).toBe('409 stale');
		const edits = ['One', 'Two'].map((text) => put(a, id, { text, baseVersion: 1 }));
		expect((await Promise.all(edits)).sort()).toEqual(['200', '409 stale']);
	});

	test('a late replay neither shares again what was made private, nor undoes a deletion', async () => {
		const { a, b } = await server.pair();
		const { id } = await a.write();
		await a.write({ visibility: 'private', baseVersion: 1 }, id);
		expect([await put(a, id), await put(a, id, { baseVersion: 1 })]).toEqual([
			'409 stale',
			'409 stale',
		]);
		await a.call('deleteEntry', { params: { id } });
		expect(await a.outcome('deleteEntry', { params: { id } })).toBe('204');
		expect(await put(a, id)).toBe('409 deleted');
		expect(await texts(b, {})).toEqual([]);
	});

	test('a write meant for an old circle never reaches a new partner', async () => {
		const { a, circleId } = await server.pair();
		await a.call('leaveCircle');
		await server.pair(a);
		expect(await put(a, randomUUID(), { circleId })).toBe('409 circle_changed');
	});

	test('a queued entry keeps the time it was written; one shared later does not show it', async () => {
		const { a } = await server.pair();
		const now = server.ctx.clock().toISOString();
		expect((await a.write({ writtenAt: '2999-01-01T00:00:00Z' })).createdAt).toBe(now);
		const early = await a.write({
			visibility: 'private',
			writtenAt: '2027-03-01T09:00:00+01:00',
		});
		expect(early.createdAt).toBe('2027-03-01T08:00:00.000Z');
		expect((await a.write({ baseVersion: 1 }, early.id)).createdAt).toBe(now);
	});

	test('10,000 code points ending in a family emoji are kept, and one more is refused', async () => {
		const { a, b } = await server.pair();
		const text = `${'😀'.repeat(9993)}👨‍👩‍👧‍👦`;
		const entry = await a.write({ text });
		expect((await b.call('getEntry', { params: entry })).text).toBe(text);
		const response = await a.send('putEntry', {
			params: { id: randomUUID() },
			body: { ...BODY, text: `${text}a` },
		});
		expect(response.json().error.message).toBe(
			'An entry is too long. Keep it to 10,000 characters.',
		);
	});

	test.each([
		[{ text: ' \n\u00a0\u200b' }, 'can’t be empty'],
		[{ text: 'a\0b' }, 'broken character'],
		[{ text: 'a\ud83d' }, 'broken character'],
		[{ dayKey: '2027-02-30' }, 'real date'],
		[{ mood: 6.5 }, 'whole number'],
		[{ place: { lat: 91, lng: 0, label: 'Off' } }, 'globe'],
		[{ photoPaths: 'one' }, 'Check photoPaths.'],
		[{ text: 'x'.repeat(300_000) }, '256 KB'],
	])('bad input %# names its cause', async (body, cause) => {
		const { a } = await server.pair();
		const response = await a.send('putEntry', {
			params: { id: randomUUID() },
			body: { ...BODY, ...body },
		});
		expect([400, 413]).toContain(response.statusCode);
		expect(response.json().error.message).toContain(cause);
	});
});

describe('finding', () => {
	test('pages run newest day first, with no entry missed or repeated', async () => {
		const { a, b } = await server.pair();
		const written = [];
		for (let index = 0; index < 23; index++) {
			written.push(await [a, b][index % 2].write({ dayKey: `2027-01-0${1 + (index % 3)}` }));
		}
		const seen = [];
		let cursor;
		do {
			const page = await b.call('listEntries', { query: { limit: 5, cursor } });
			seen.push(...page.items);
			cursor = page.nextCursor;
		} while (cursor);
		expect(seen.map((entry) => entry.id).sort()).toEqual(
			written.map((entry) => entry.id).sort(),
		);
		expect(seen.map((entry) => entry.dayKey)).toEqual(
			written
				.map((entry) => entry.dayKey)
				.sort()
				.reverse(),
		);
		expect(await b.outcome('listEntries', { query: { cursor: 'nonsense' } })).toBe(
			'400 invalid',
		);
	});

	test.each(['shared', 'private'])(
		'search in %s entries finds just those that hold the text',
		async (visibility) => {
			const { a } = await server.pair();
			const found = {
				блины: 'Блины на завтрак',
				cafe: 'Le Café du coin',
				'100%': 'Sure, 100% sure',
				a_b: 'named a_b',
				"it's": 'It’s late',
				'wow!': 'wow \\o/',
				'“our song”': 'That was our song',
				らーめん: 'ラーメン',
				京都: '今日は京都へ行った',
				ΟΔΟΣ: 'η οδός',
				'rain  WALK': 'A walk in the\nrain',
			};
			for (const text of [...Object.values(found), '1000 axb, rain, our new song'])
				await a.write({ text, visibility });
			for (const [q, text] of Object.entries(found))
				expect(await texts(a, { visibility, q })).toEqual([text]);
		},
	);

	test('on this day holds shared entries of earlier years, and 29 February on the 28th', async () => {
		const { a, b } = await server.pair();
		for (const dayKey of ['2027-02-28', '2026-02-28', '2024-02-29', '2026-03-01'])
			await a.write({ dayKey });
		await a.write({ dayKey: '2025-02-28', visibility: 'private' });
		for (const person of [a, b]) {
			const { items } = await person.call('onThisDay', { params: { dayKey: '2027-02-28' } });
			expect(items.map((entry) => entry.dayKey)).toEqual(['2026-02-28', '2024-02-29']);
		}
	});
});
