import { shiftDay } from '@journal/core';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import { useServer } from '../../test/use-server';
import { HOUR_MS, MINUTE_MS } from '../../time';

const server = await useServer();
const DAY = '2027-03-10';

const ago = (ms) => new Date(server.ctx.clock().getTime() - ms).toISOString();
const log = (person, value, { dayKey = DAY, ...body }: Record<string, string> = {}) =>
	person.call('putMood', { params: { dayKey }, body: { value, ...body } });
const moods = async (person, query = {}) =>
	(await person.call('listMoods', { query: { from: '2027-01-01', to: '2027-12-31', ...query } }))
		.items;
const values = async (person, query = {}) => (await moods(person, query)).map(({ value }) => value);

async function exportedValues(person) {
	const files = unzipSync((await person.inject({ url: '/me/export' })).rawPayload);
	return JSON.parse(strFromU8(files['moods.json']))
		.map(({ value }) => value)
		.sort();
}

test('logging 6 and then 8 leaves one record of 8, and the partner is told', async () => {
	const { a, b, circleId } = await server.pair();
	await log(a, 6);
	await log(a, 8);
	expect(await moods(b)).toEqual([
		{ userId: a.id, circleId, dayKey: DAY, value: 8, updatedAt: ago(0) },
	]);
	expect(b.signals.at(-1)).toEqual(['moods']);
});

test('the value logged last wins, not the one that arrives last', async () => {
	const { a } = await server.pair();
	await log(a, 8, { loggedAt: ago(MINUTE_MS) });
	expect(await log(a, 3, { loggedAt: ago(HOUR_MS) })).toMatchObject({ value: 8 });
	await log(a, 8);
	await log(a, 4, { loggedAt: ago(1000) });
	expect(await values(a)).toEqual([8]);
});

test('a loggedAt in the future counts as now', async () => {
	const { a } = await server.pair();
	expect(await log(a, 2, { loggedAt: '2099-01-01T00:00:00+02:00' })).toMatchObject({
		updatedAt: ago(0),
	});
	server.advance(MINUTE_MS);
	await log(a, 7, { loggedAt: ago(1000) });
	expect(await values(a)).toEqual([7]);
});

test('a replay changes nothing', async () => {
	const { a, b } = await server.pair();
	const body = { loggedAt: ago(MINUTE_MS) };
	const first = await log(a, 6, body);
	b.signals.length = 0;
	server.advance(MINUTE_MS);
	expect(await log(a, 6, body)).toEqual(first);
	expect(await log(a, 6)).toEqual(first);
	expect(b.signals).toEqual([]);
});

test.each([0, 11, 6.5, '6', null])(
	'a mood of %j is refused, and nothing changes',
	async (value) => {
		const { a } = await server.pair();
		await log(a, 5);
		const response = await a.send('putMood', { params: { dayKey: DAY }, body: { value } });
		expect(response.statusCode).toBe(400);
		expect(response.json().error.message).toContain('whole number from 1 to 10');
		expect(await values(a)).toEqual([5]);
	},
);

test('an impossible day, a backwards range and an unpaired logger are refused', async () => {
	const { a } = await server.pair();
	const put = (person, dayKey) =>
		person.outcome('putMood', { params: { dayKey }, body: { value: 5 } });
	expect(await put(a, '2027-02-30')).toBe('400 invalid');
	expect(await put(await server.signIn(), DAY)).toBe('403 not_paired');
	expect(await a.outcome('listMoods', { query: { from: DAY, to: '2027-03-09' } })).toBe(
		'400 invalid',
	);
});

test('an entry’s mood and the daily mood are independent', async () => {
	const { a } = await server.pair();
	const entry = await a.write({ mood: 2 });
	expect(await values(a)).toEqual([]);
	await log(a, 9);
	expect(await a.call('getEntry', { params: { id: entry.id } })).toMatchObject({ mood: 2 });
});

test('moods stay on their days when the device moves from Auckland to Los Angeles', async () => {
	const { a } = await server.pair();
	await a.call('updateMe', { body: { timeZone: 'Pacific/Auckland' } });
	await log(a, 4, { dayKey: '2027-03-09', loggedAt: '2027-03-09T00:10:00+13:00' });
	await log(a, 9, { dayKey: '2027-03-11' });
	await a.call('updateMe', { body: { timeZone: 'America/Los_Angeles' } });
	expect(await moods(a)).toMatchObject([
		{ dayKey: '2027-03-09', value: 4 },
		{ dayKey: '2027-03-11', value: 9 },
	]);
});

test('every page of the Timeline, and Day Detail, hold both moods of a day', async () => {
	const { a, b } = await server.pair();
	for (let back = 0; back < 5; back++) {
		await log(a, 3, { dayKey: shiftDay(DAY, -back) });
		if (back > 0) await log(b, 7, { dayKey: shiftDay(DAY, -back) });
	}
	const first = await a.call('getTimeline', { query: { limit: 3 } });
	const second = await a.call('getTimeline', { query: { limit: 3, cursor: first.nextCursor } });
	const counts = [...first.items, ...second.items].map((day) => day.moods.length);
	expect(counts).toEqual([1, 2, 2, 2, 2]);
	expect((await b.call('getDay', { params: { dayKey: '2027-03-09' } })).moods).toHaveLength(2);
});

test('moods stay with their circle, in reads, late writes and the export', async () => {
	const { a, b, circleId } = await server.pair();
	await log(a, 2);
	await log(b, 3);
	await b.call('leaveCircle');
	const { b: c } = await server.pair(a);
	await log(a, 9);

	const late = { params: { dayKey: DAY }, body: { value: 1, circleId } };
	expect(await a.outcome('putMood', late)).toBe('409 circle_changed');
	expect(await values(c)).toEqual([9]);
	expect((await values(a, { circleId })).sort()).toEqual([2, 3]);
	for (const outsider of [b, c]) {
		const query = { from: DAY, to: DAY, circleId };
		expect(await outsider.outcome('listMoods', { query })).toBe('404 not_found');
	}
	expect(await exportedValues(a)).toEqual([2, 3, 9]);
	expect(await exportedValues(b)).toEqual([3]);

	await b.call('deleteMe');
	expect(await values(a, { circleId })).toEqual([2]);
});
