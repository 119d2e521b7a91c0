import type { EventBody } from '@journal/core';
import ICAL from 'ical.js';
import { expect, onTestFinished, test, vi } from 'vitest';

import { between, plan, YEARLY } from '../../test/events';
import { useServer } from '../../test/use-server';

const server = await useServer();
const { a } = await server.pair();

async function readBack(body: Partial<EventBody>) {
	const { id } = await plan(a, body);
	const response = await a.send('getEventCalendar', { params: { id } });
	expect(response.headers['content-type']).toBe('text/calendar; charset=utf-8');
	const events = new ICAL.Component(ICAL.parse(response.body)).getAllSubcomponents('vevent');
	expect(events).toHaveLength(1);
	return { id, event: new ICAL.Event(events[0]) };
}

function firstStarts(event: InstanceType<typeof ICAL.Event>, count: number) {
	const iterator = event.iterator();
	return Array.from({ length: count }, () => iterator.next());
}

test('text comes back as typed, and stays text', async () => {
	const title = 'Fish, chips; "peas" \\ 👩‍❤️‍👨';
	const notes = `One, two\nEND:VEVENT\nBEGIN:VEVENT\n\n${'блины, 寿司 🍣 '.repeat(30)}`;
	const { id, event } = await readBack({ title, notes });
	expect([event.uid, event.summary, event.description]).toEqual([id, title, notes]);
});

test('an all-day plan covers its one date', async () => {
	const { event } = await readBack({ date: '2027-12-31' });
	expect([event.startDate, event.endDate].map(String)).toEqual(['2027-12-31', '2028-01-01']);
	expect(event.isRecurring()).toBe(false);
});

test('a timed plan is the same instant everywhere', async () => {
	const when = { date: '2027-06-12', time: '19:00', timeZone: 'America/Los_Angeles' };
	const { event } = await readBack(when);
	expect(event.startDate.toJSDate().toISOString()).toBe('2027-06-13T02:00:00.000Z');
});

test('a yearly 29 February falls on the 28th in other years', async () => {
	const { event } = await readBack({ ...YEARLY, date: '2024-02-29' });
	expect(firstStarts(event, 5).map(String)).toEqual([
		'2024-02-29',
		'2025-02-28',
		'2026-02-28',
		'2027-02-28',
		'2028-02-29',
	]);
});

test.each([
	['2024-03-28', 'Europe/Berlin'],
	['2024-02-29', 'pacific/auckland'],
	['2024-11-04', 'US/Pacific'],
	['2024-01-01', 'Asia/Calcutta'],
	['2024-01-01', 'UTC'],
	['1999-03-20', 'America/New_York'],
	['2005-07-01', 'Europe/Moscow'],
	['2015-01-10', 'America/Sao_Paulo'],
	['2019-05-20', 'Africa/Casablanca'],
	['1990-10-01', 'Europe/Dublin'],
	['2010-10-28', 'Africa/Cairo'],
])('a yearly time on %s in %s matches the app for years', async (date, timeZone) => {
	const { id, event } = await readBack({ ...YEARLY, date, time: '19:30', timeZone });
	const ours = [];
	for (let year = 1990; year < 2040; year += 10) {
		const found = await between(a, `${year}-01-01`, `${year + 9}-12-31`);
		ours.push(...found.filter((item) => item.id === id));
	}
	expect(ours.length).toBeGreaterThan(8);
	expect(firstStarts(event, ours.length).map((start) => start.toJSDate().toISOString())).toEqual(
		ours.map(({ startsAt }) => startsAt),
	);
});

test('a yearly time that the server’s own zone skips is kept', async () => {
	vi.stubEnv('TZ', 'Europe/Berlin');
	onTestFinished(() => void vi.unstubAllEnvs());
	const when = { date: '2024-03-31', time: '02:30', timeZone: 'Asia/Tokyo' };
	const { event } = await readBack({ ...YEARLY, ...when });
	expect(event.startDate.toJSDate().toISOString()).toBe('2024-03-30T17:30:00.000Z');
});
