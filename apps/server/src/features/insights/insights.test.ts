import { DAY_MS, shiftDay } from '@journal/core';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { exportedFiles } from '../../test/every-read';
import { startTestServer, type TestServer } from '../../test/test-server';
import { MINUTE_MS } from '../../time';

import * as reading from './analysis/reading';
import { makeDueInsights } from './period-service';

// Each test moves the clock, which starts on Wednesday 10 March 2027.
let server: TestServer;
beforeEach(async () => void (server = await startTestServer()));
afterEach(async () => {
	expect(server.logged.filter((line) => line.includes('failed'))).toEqual([]);
	await server.close();
});

const WEEK = [
	'Work was awful, another stressful deadline.',
	'My boss made me so angry today.',
	'I hate this job.',
	'A wonderful run along the river, then yoga.',
	'The gym was great.',
	'Paid the rent.',
	'Went through the budget.',
];

async function settle(instant?: string) {
	if (instant) server.setTime(instant);
	else server.advance(MINUTE_MS);
	await server.jobs.drain();
}

async function writeAll(person, dayKey, texts = WEEK) {
	const entries = [];
	for (const text of texts) entries.push(await person.write({ text, dayKey }));
	return entries;
}

const insights = async (person, query = {}) => (await person.call('listInsights', { query })).items;
const periods = async (person, query = {}) =>
	(await insights(person, query)).map((one) => `${one.period} ${one.periodStart}`);
const themes = (insight) => insight.themes.map((t) => `${t.label} ${t.kind} ${t.evidenceCount}`);
const reread = (person, { id }) => person.call('getEntry', { params: { id } });
const edit = (person, { id, text, dayKey, version }, change) =>
	person.write({ text, dayKey, baseVersion: version, ...change }, id);

async function premiumPair() {
	const couple = await server.pair();
	await couple.a.setPremium(true);
	await settle();
	return couple;
}

async function exported(person, name) {
	return (await exportedFiles(person))[name];
}

describe('when insights are made', () => {
	test('a free circle gets one theme on the 1st, in the creator’s zone, once', async () => {
		const { a, b, circleId } = await server.pair();
		const entries = await writeAll(a, '2027-03-10');
		await settle();
		await a.call('updateMe', { body: { timeZone: 'America/Los_Angeles' } });
		await b.call('updateMe', { body: { timeZone: 'Pacific/Auckland' } });
		await settle('2027-04-01T06:59:00Z');
		expect(await insights(b)).toEqual([]);

		await settle('2027-04-01T07:00:00Z');
		const made = await insights(b);
		expect(made).toMatchObject([
			{ circleId, period: 'month', periodStart: '2027-03-01', partnerSummaries: {} },
		]);
		expect(themes(made[0])).toEqual(['work drains 3']);
		expect(b.signals.at(-1)).toEqual(['insights']);
		const opened = await b.call('getInsight', { params: { id: made[0].id } });
		expect(opened.entries.map(({ text }) => text).sort()).toEqual(WEEK.slice(0, 3).sort());
		expect((await reread(a, entries[0])).tags).toEqual([]);

		await settle('2027-05-20T00:00:00Z');
		expect(await insights(a)).toEqual(made);
	});

	test('a slow process does not replace an insight that another made from newer entries', async () => {
		const { a } = await server.pair();
		await writeAll(a, '2027-03-10');
		await settle();
		server.setTime('2027-04-01T00:00:00Z');
		const { analyseEach } = reading;
		const slow = vi.spyOn(reading, 'analyseEach').mockImplementationOnce(async (...given) => {
			await a.write({ text: 'Work was terrible.' });
			await settle();
			return analyseEach(...given);
		});
		await makeDueInsights(server.ctx);
		slow.mockRestore();
		await settle();
		expect((await insights(a)).map(themes)).toEqual([['work drains 4']]);
	});

	test('premium adds the week on Monday, with a summary of each partner', async () => {
		const { a, b } = await premiumPair();
		await a.call('updateMe', { body: { timeZone: 'Pacific/Auckland' } });
		await writeAll(a, '2027-03-08', WEEK.slice(0, 3));
		await writeAll(b, '2027-03-14', WEEK.slice(3));
		await b.write({ text: 'The gym was great again.', dayKey: '2027-03-15' });
		await settle('2027-03-14T10:59:00Z');
		expect(await insights(a)).toEqual([]);

		await settle('2027-03-14T11:00:00Z');
		const [week] = await insights(a);
		expect(week).toMatchObject({ period: 'week', periodStart: '2027-03-08' });
		expect(themes(week)).toEqual(['exercise lifts 2', 'work drains 3', 'money recurring 2']);
		expect(week.partnerSummaries[a.id]).toBe(
			'They shared 3 entries on 1 day. They mentioned work.',
		);
		expect(week.partnerSummaries[b.id]).toContain('4 entries');
		expect(week.themes.map((theme) => theme.authorIds)).toEqual([[b.id], [a.id], [b.id]]);
		expect(await exported(a, 'insights.md')).toMatch(/Lifts (?!you).*: exercise/);
	});

	test('the partner’s week counts moods, also late ones, and opens all its entries', async () => {
		const { a, b } = await premiumPair();
		const logMood = (dayKey, value) =>
			a.call('putMood', { params: { dayKey }, body: { value } });
		await logMood('2027-03-01', 4);
		await logMood('2027-03-08', 1);
		const entries = await writeAll(a, '2027-03-03', [...WEEK, 'Tuesday.']);
		await settle();
		expect((await insights(b))[0].partnerSummaries[a.id]).toContain('on 1 day, at 4 out of 10');
		await logMood('2027-03-07', 8);
		await settle();
		const week = await b.call('getInsight', { params: (await insights(b))[0] });
		expect(week.partnerSummaries[a.id]).toContain('on 2 days, from 4 to 8 out of 10');
		expect(week.entryIdsByAuthor[a.id].sort()).toEqual(entries.map(({ id }) => id).sort());
		expect(week.entries).toHaveLength(entries.length);
	});

	test('a week with a loss gives facts alone', async () => {
		const { a, b } = await premiumPair();
		await writeAll(a, '2027-02-10', [...WEEK, 'Dad died. I love you for holding me.']);
		await settle();
		expect(await insights(b)).toMatchObject([
			{ themes: [], partnerSummaries: { [a.id]: 'They shared 8 entries on 1 day.' } },
		]);
	});

	test('fewer than 5 shared entries give nothing, and private ones do not count', async () => {
		const { a, b } = await premiumPair();
		await writeAll(a, '2027-02-10', WEEK.slice(0, 4));
		await a.write({ text: WEEK[0], dayKey: '2027-02-10', visibility: 'private' });
		await settle();
		expect(await insights(a)).toEqual([]);
		expect(await b.call('getInsightProgress')).toEqual({ entriesNeeded: 1 });

		const fifth = await b.write({ dayKey: '2027-02-11' });
		await settle();
		expect(themes((await insights(a))[0])).toEqual(['work drains 3']);
		await b.call('deleteEntry', { params: { id: fifth.id } });
		expect(await insights(a)).toEqual([]);
	});

	test('months of downtime are caught up, for the weeks that were paid for', async () => {
		const { a, circleId } = await premiumPair();
		for (const day of ['2027-03-10', '2027-03-17', '2027-04-14']) await writeAll(a, day);
		await server.ctx.db
			.updateTable('circles')
			.set({ premium_until: '2027-03-25T00:00:00.000Z' })
			.where('id', '=', circleId)
			.execute();
		await settle('2027-07-04T12:00:00Z');
		const expected = [
			'month 2027-04-01',
			'week 2027-03-15',
			'week 2027-03-08',
			'month 2027-03-01',
		];
		expect(await periods(a)).toEqual(expected);

		const first = await a.call('listInsights', { query: { limit: 3 } });
		expect(await periods(a, { cursor: first.nextCursor })).toEqual(expected.slice(3));
		expect(await a.outcome('listInsights', { query: { cursor: 'x' } })).toBe('400 invalid');
	});

	test('an entry that arrives late joins its period’s insight', async () => {
		const { a, b } = await server.pair();
		await writeAll(a, '2027-02-10');
		await settle();
		const [before] = await insights(a);
		await b.write({ text: 'A miserable day at the office.', dayKey: '2027-02-28' });
		await settle();
		expect(await insights(a)).toMatchObject([
			{ id: before.id, createdAt: before.createdAt, themes: [{ evidenceCount: 4 }] },
		]);
	});

	test('weekly insights stop with premium, while past ones stay and stay true', async () => {
		const { a } = await premiumPair();
		const entries = await writeAll(a, '2027-03-03');
		await settle();
		await a.setPremium(false);
		await writeAll(a, '2027-03-10');
		await a.call('deleteEntry', { params: { id: entries[0].id } });
		await settle('2027-03-16T00:00:00Z');
		expect(await periods(a)).toEqual(['week 2027-03-01']);
		const [week] = await insights(a);
		expect(themes(week)).toContain('work drains 2');
		expect(week.partnerSummaries[a.id]).toContain('work');
	});

	test('odd entries stop nothing', async () => {
		const { a } = await premiumPair();
		const odd = ['x'.repeat(10_000), '👨‍👩‍👧', '今日は仕事', 'a.'.repeat(5000)];
		await writeAll(a, '2027-02-10', [...odd, ...WEEK]);
		await a.write({ dayKey: '1900-01-01' });
		await a.write({ dayKey: '2199-12-31' });
		await settle();
		expect(await periods(a)).toEqual([
			'week 2027-02-08',
			'month 2027-02-01',
			'week 1900-01-01',
		]);
	});

	test('a circle whose insight fails holds up no other, and is tried again', async () => {
		const [broken, sound] = [await server.pair(), await server.pair()];
		for (const { a } of [broken, sound]) await writeAll(a, '2027-02-10');
		const setZone = (time_zone) =>
			server.ctx.db
				.updateTable('users')
				.set({ time_zone })
				.where('id', '=', broken.a.id)
				.execute();
		await setZone('Nowhere/Known');
		await settle();
		expect([await periods(broken.a), await periods(sound.a)]).toEqual([
			[],
			['month 2027-02-01'],
		]);
		expect(server.logged.splice(0).join()).toContain('Making an insight failed');

		await setZone('UTC');
		await settle();
		expect(await periods(broken.a)).toEqual(['month 2027-02-01']);
	});

	test('a quiet circle leaves no work waiting', async () => {
		const { a } = await server.pair();
		await writeAll(a, '2027-03-10');
		await settle();
		server.advance(40 * DAY_MS);
		await settle();
		const { db } = server.ctx;
		expect(await db.selectFrom('pending_periods').selectAll().execute()).toEqual([]);
		expect(await db.selectFrom('changed_entries').selectAll().execute()).toEqual([]);
	});
});

describe('when an entry changes', () => {
	test.each([
		['deleted', (a, { id }) => a.call('deleteEntry', { params: { id } })],
		['made private', (a, entry) => edit(a, entry, { visibility: 'private' })],
	])('one that is %s is never served, and the insight is redone', async (_, remove) => {
		const { a, b } = await premiumPair();
		const entries = await writeAll(a, '2027-02-10');
		await settle();
		for (const entry of entries.slice(0, 2)) await remove(a, entry);

		const [week, ...others] = await insights(b);
		expect(others).toEqual([]);
		expect(week.partnerSummaries).toEqual({});
		expect(themes(week).join()).not.toContain('work');
		const opened = JSON.stringify(await b.call('getInsight', { params: week }));
		for (const { id } of entries.slice(0, 2)) expect(opened).not.toContain(id);

		await settle();
		const [redone, month] = await insights(b);
		expect(redone.partnerSummaries[a.id]).toContain('exercise');
		expect(themes(month)).toEqual(['exercise lifts 2']);
	});

	test('new words or another day are followed within a minute', async () => {
		const { a } = await server.pair();
		const entries = await writeAll(a, '2027-02-10');
		await settle();
		await edit(a, entries[0], { text: 'I love the gym.' });
		await settle();
		expect(themes((await insights(a))[0])).toEqual(['exercise lifts 3']);
		for (const entry of entries.slice(3, 5)) await edit(a, entry, { dayKey: '2027-01-05' });
		await settle();
		expect((await insights(a)).map(themes)).toEqual([['work drains 2'], ['exercise lifts 2']]);
	});

	test('private writing changes no insight and signals nothing', async () => {
		const { a, b } = await premiumPair();
		await writeAll(a, '2027-02-10');
		await settle();
		const before = await insights(b);
		b.signals.length = 0;
		const secret = await a.write({
			text: WEEK[0],
			dayKey: '2027-02-10',
			visibility: 'private',
		});
		await settle();
		expect(await insights(b)).toEqual(before);
		expect(b.signals).toEqual([]);
		expect((await reread(a, secret)).tags).toEqual([]);
	});
});

describe('tags', () => {
	test('a premium entry gets up to 5, and keeps its version and time', async () => {
		const { a, b } = await premiumPair();
		const entry = await a.write({
			text: 'Gym, Work, lunch with Mum, a nap, the laundry, a film and the dentist.',
		});
		b.signals.length = 0;
		await settle();
		const tagged = await reread(a, entry);
		expect(tagged.tags).toHaveLength(5);
		expect(tagged.tags).toEqual(expect.arrayContaining(['exercise', 'work', 'family']));
		expect({ ...tagged, tags: [] }).toEqual(entry);
		expect(b.signals).toEqual([['entries']]);

		await edit(a, entry, { text: 'Only the laundry.' });
		await settle();
		expect((await reread(b, entry)).tags).toEqual(['chores']);
	});

	test('an upgrade tags the whole journal and brings last week’s insight', async () => {
		const { a, b } = await server.pair();
		const oldest = await a.write({ text: WEEK[0], dayKey: '2026-01-01' });
		for (let back = 0; back < 105; back++) {
			await a.write({ text: WEEK[4], dayKey: shiftDay('2027-03-07', -back) });
		}
		await settle();
		await b.setPremium(true);
		await settle();
		expect((await reread(b, oldest)).tags).toEqual(['work']);
		expect((await periods(b)).filter((one) => one.startsWith('week'))).toEqual([
			'week 2027-03-01',
		]);
	});
});

describe('parting', () => {
	test('a closed circle keeps its insights for the one who stayed, and gets no more', async () => {
		const { a, b, circleId } = await server.pair();
		await writeAll(a, '2027-02-10');
		await writeAll(a, '2027-03-10');
		await settle();
		await b.call('leaveCircle');
		const { b: c } = await server.pair(a);
		await settle('2027-04-02T00:00:00Z');

		expect(await periods(a, { circleId })).toEqual(['month 2027-02-01']);
		expect(await exported(a, 'insights.md')).toContain('May be draining you: work (3 entries)');
		const [{ id }] = await insights(a, { circleId });
		for (const outsider of [b, c]) {
			expect(await insights(outsider)).toEqual([]);
			expect(await outsider.outcome('listInsights', { query: { circleId } })).toBe(
				'404 not_found',
			);
			expect(await outsider.outcome('getInsight', { params: { id } })).toBe('404 not_found');
			expect(JSON.parse(await exported(outsider, 'insights.json'))).toEqual([]);
		}
	});

	test('deleting an account removes the insights drawn from it, and no others', async () => {
		const { a, b, circleId } = await server.pair();
		await writeAll(a, '2027-01-10');
		await writeAll(a, '2027-02-10');
		await b.write({ text: WEEK[0], dayKey: '2027-02-11' });
		await settle();
		await b.call('deleteMe');
		await settle();
		expect(await periods(a, { circleId })).toEqual(['month 2027-01-01']);
		const sources = await server.ctx.db.selectFrom('insight_sources').selectAll().execute();
		expect(JSON.stringify(sources)).not.toContain(b.id);
	});
});
