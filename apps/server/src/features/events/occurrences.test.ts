import { shiftDay } from '@journal/core';
import { beforeEach, expect, test } from 'vitest';

import { between, plan, YEARLY } from '../../test/events';
import type { Person } from '../../test/test-server';
import { useServer } from '../../test/use-server';

const server = await useServer();
beforeEach(() => server.setTime('2027-03-10T12:00:00Z'));

async function coupleIn(zoneOfA: string, zoneOfB: string) {
	const couple = await server.pair();
	await couple.a.call('updateMe', { body: { timeZone: zoneOfA } });
	await couple.b.call('updateMe', { body: { timeZone: zoneOfB } });
	return couple;
}

async function everyPage<Name extends 'getTimeline' | 'listPastEvents'>(who: Person, name: Name) {
	const items = [];
	let cursor: string | null = null;
	do {
		const page = await who.call<Name>(name, { query: { limit: 3, cursor } });
		items.push(...page.items);
		cursor = page.nextCursor;
	} while (cursor);
	return items;
}

test('two zones: 19:00 in Los Angeles is 14:00 the next day in Auckland', async () => {
	const { a, b } = await coupleIn('America/Los_Angeles', 'Pacific/Auckland');
	const event = await plan(a, { date: '2027-06-12', time: '19:00' });
	expect(event.timeZone).toBe('America/Los_Angeles');
	expect(await between(a, '2027-06-12', '2027-06-12')).toMatchObject([
		{ ...event, occursOn: '2027-06-12', localTime: '19:00' },
	]);
	expect(await between(b, '2027-06-13', '2027-06-13')).toMatchObject([
		{ ...event, occursOn: '2027-06-13', localTime: '14:00' },
	]);
	expect(await between(b, '2027-06-01', '2027-06-12')).toEqual([]);
	expect((await b.call('getDay', { params: { dayKey: '2027-06-13' } })).events).toHaveLength(1);
});

test('range edges hold for zones two dates apart', async () => {
	const { a, b } = await coupleIn('Pacific/Kiritimati', 'Pacific/Pago_Pago');
	await plan(a, { ...YEARLY, date: '2020-01-01', time: '00:30' });
	expect(await between(b, '2026-12-30', '2026-12-30')).toMatchObject([
		{ localTime: '23:30', years: 7 },
	]);
	expect(await between(b, '2026-12-31', '2027-12-29')).toEqual([]);
});

test('an all-day event is the same date for both', async () => {
	const { a, b } = await coupleIn('America/Los_Angeles', 'Pacific/Auckland');
	await plan(a, { date: '2027-06-12', timeZone: 'America/Los_Angeles' });
	for (const who of [a, b])
		expect(await between(who, '2027-06-11', '2027-06-13')).toMatchObject([
			{ occursOn: '2027-06-12', localTime: null, timeZone: null },
		]);
});

test('leap day: 28 February in other years, and nothing before the original', async () => {
	const { a } = await server.pair();
	await plan(a, { ...YEARLY, date: '2024-02-29' });
	expect((await between(a, '2020-01-01', '2028-12-31')).map((item) => item.occursOn)).toEqual([
		'2024-02-29',
		'2025-02-28',
		'2026-02-28',
		'2027-02-28',
		'2028-02-29',
	]);
});

test('the Timeline shows events up to today in the viewer’s zone', async () => {
	const { a, b } = await coupleIn('America/Los_Angeles', 'Pacific/Auckland');
	const { id } = await plan(a, { date: '2027-03-11' });
	expect((await a.call('getTimeline')).items).toEqual([]);
	expect((await b.call('getTimeline')).items).toMatchObject([
		{ dayKey: '2027-03-11', events: [{ id, title: 'Dinner', kind: 'date_plan' }] },
	]);
});

test('the Timeline and the past page through every occurrence once, in order', async () => {
	const { a, b } = await coupleIn('Pacific/Kiritimati', 'Pacific/Pago_Pago');
	await plan(a, { ...YEARLY, date: '1997-02-28' });
	await plan(a, { ...YEARLY, date: '2020-02-29', time: '00:10' });
	for (let step = 0; step < 90; step += 1) {
		const date = shiftDay('2027-03-12', -Math.floor(step ** 1.7 / 3));
		await plan(step % 2 ? a : b, { date, time: [null, '00:15', '23:45'][step % 3] });
	}
	for (const [who, today] of [
		[a, '2027-03-11'],
		[b, '2027-03-10'],
	] as const) {
		const all = [];
		for (const decade of [1990, 2000, 2010, 2020])
			all.push(...(await between(who, `${decade}-01-01`, `${decade + 9}-12-31`)));
		const past = all.filter(({ occursOn }) => occursOn < today).reverse();
		expect(await everyPage(who, 'listPastEvents')).toEqual(past);

		const shown = all.filter(({ occursOn }) => occursOn <= today);
		const makingDays = shown.filter(({ recursYearly }) => !recursYearly);
		const days = [...new Set(makingDays.map(({ occursOn }) => occursOn))].reverse();
		expect(await everyPage(who, 'getTimeline')).toMatchObject(
			days.map((dayKey) => ({
				dayKey,
				events: shown.filter((item) => item.occursOn === dayKey).map(({ id }) => ({ id })),
			})),
		);
	}
});

test('the agenda holds what can still occur, and no old plans', async () => {
	const { a } = await server.pair();
	await plan(a, { title: 'Old', date: '2027-03-01' });
	await plan(a, { title: 'Today', date: '2027-03-10' });
	await plan(a, { title: 'Far', date: '2150-01-01' });
	await plan(a, { ...YEARLY, title: 'Yearly', date: '1999-01-01' });
	const { events } = await a.call('getAgenda');
	expect(events.map(({ title }) => title)).toEqual(['Yearly', 'Today', 'Far']);
});
