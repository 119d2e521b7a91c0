import { expect, test } from 'vitest';

import { daysOfSpan, describeLine, moodRuns, weeklyRuns } from './mood-chart';

const TODAY = '2027-03-15';
const series = new Map([
	['2027-02-13', 1],
	['2027-02-28', 4],
	['2027-03-01', 6],
	['2027-03-03', 2],
	['2027-03-14', 9],
	['2027-03-15', 8],
]);
const runs = moodRuns(series, daysOfSpan(TODAY, 30));

test('a span holds its number of days and ends on the last', () => {
	const days = daysOfSpan(TODAY, 365);
	expect([days.length, days[0], days.at(-1)]).toEqual([365, '2026-03-16', TODAY]);
});

test('a gap breaks the line, a lone day stands alone, and older days are left out', () => {
	expect(runs.map((run) => run.map(({ value }) => value))).toEqual([[4, 6], [2], [9, 8]]);
	expect(runs.flat().map(({ index }) => index)).toEqual([14, 15, 17, 28, 29]);
});

test('a year is drawn in weekly averages, and a week without a mood breaks the line', () => {
	const year = moodRuns(series, daysOfSpan(TODAY, 365)).flat();
	expect(weeklyRuns(year, 365)).toEqual([
		[{ index: 334, value: 1 }],
		[
			{ index: 349.5, value: 5 },
			{ index: 352, value: 2 },
			{ index: 363.5, value: 8.5 },
		],
	]);
});

test('a line is described in words', () => {
	expect(describeLine(runs.flat(), TODAY)).toBe('5 days, lowest 2, highest 9, and last 8 today');
	expect(describeLine(runs[1] ?? [], TODAY)).toBe('2 on 3 Mar');
	expect(describeLine([], TODAY)).toBe('nothing logged');
});
