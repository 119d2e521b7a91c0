import { describe, expect, test } from 'vitest';

import { instantAt } from '../day-keys';

import { togetherness } from './milestones';
import { nextOccurrence, upcomingOccurrences } from './occurrences';
import { drawnOrganiser, rouletteOdds } from './roulette';

const yearly = (date: string) => ({
	id: date,
	date,
	time: null,
	timeZone: null,
	recursYearly: true,
});

describe('what comes next', () => {
	test('an anniversary today is first, not a year away', () => {
		const events = [yearly('2020-05-11'), yearly('2022-05-10'), yearly('2020-05-09')];
		expect(upcomingOccurrences(events, '2027-05-10', 'UTC')).toMatchObject([
			{ occursOn: '2027-05-10', years: 5 },
			{ occursOn: '2027-05-11', years: 7 },
			{ occursOn: '2028-05-09', years: 8 },
		]);
	});

	test('leap day: 28 February 2027, then 29 February 2028', () => {
		expect(nextOccurrence(yearly('2024-02-29'), '2027-01-01', 'UTC')?.occursOn).toBe(
			'2027-02-28',
		);
		expect(nextOccurrence(yearly('2024-02-29'), '2027-03-01', 'UTC')?.occursOn).toBe(
			'2028-02-29',
		);
	});

	test('nothing precedes the original date, and a past plan is over', () => {
		expect(nextOccurrence(yearly('2040-01-01'), '2027-01-01', 'UTC')?.years).toBe(0);
		const past = { ...yearly('2026-12-31'), recursYearly: false };
		expect(nextOccurrence(past, '2027-01-01', 'UTC')).toBeUndefined();
	});
});

test.each([
	['skipped', '2027-03-14', '02:30', 'America/Los_Angeles', '2027-03-14T10:30:00.000Z'],
	['repeated', '2027-11-07', '01:30', 'America/Los_Angeles', '2027-11-07T08:30:00.000Z'],
	['in a skipped day', '2011-12-30', '09:00', 'Pacific/Apia', '2011-12-30T19:00:00.000Z'],
	['just behind UTC', '1971-06-01', '09:00', 'Africa/Monrovia', '1971-06-01T09:44:30.000Z'],
])('a time that is %s has one instant', (_, day, time, zone, instant) => {
	expect(instantAt(day, time, zone).toISOString()).toBe(instant);
});

test.each([
	['2020-01-01', 0, 100, 0],
	['2020-04-10', 100, 100, 0],
	['2020-04-11', 101, 500, 100],
	['2021-05-16', 501, 1000, 500],
	['2022-09-27', 1000, 1000, 500],
	['2022-09-28', 1001, 2000, 1000],
])('on %s a couple from 2020-01-01 has %i days, heading for %i', (today, days, milestone, last) => {
	expect(togetherness('2020-01-01', today)).toMatchObject({
		days,
		milestone,
		lastMilestone: last,
	});
});

test('a start in the future counts no days', () => {
	expect(togetherness('2030-01-01', '2027-01-01')).toBeNull();
});

describe('the roulette', () => {
	/** Park and Miller's minimal standard generator. */
	function seeded(seed: number): () => number {
		let state = seed;
		return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
	}

	test.each([
		['a', 30],
		['b', 70],
		[null, 50],
	])(
		'after %s, 100,000 seeded draws give A %i per cent, within half a point',
		(last, percent) => {
			const odds = rouletteOdds(['a', 'b'], last);
			const draws = Array.from({ length: 100_000 }, seeded(11));
			const wins = draws.filter((draw) => drawnOrganiser(odds, draw) === 'a').length;
			expect(odds.map((slice) => slice.percent)).toEqual([percent, 100 - percent]);
			expect(Math.abs(wins / 1000 - percent)).toBeLessThan(0.5);
		},
	);
});
