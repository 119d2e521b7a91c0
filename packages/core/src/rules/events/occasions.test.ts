import { expect, test } from 'vitest';

import { shiftDay } from '../day-keys';

import { milestoneOf, occasionsBetween } from './occasions';
import { upcomingOccurrences } from './occurrences';

const start = {
	id: 'start',
	kind: 'anniversary',
	date: '2024-02-29',
	time: null,
	timeZone: null,
	recursYearly: true,
	isStart: true,
} as const;

test('occasions are anniversaries and the start’s milestones, and never a plan', () => {
	const plan = { ...start, id: 'plan', kind: 'date_plan', isStart: false } as const;
	const range = { from: '2020-01-01', to: '2027-02-28' };
	const found = occasionsBetween([plan, start], range, 'UTC');
	expect(found.map((one) => [one.occursOn, milestoneOf(one) ?? `year ${one.years}`])).toEqual([
		['2024-02-29', 'year 0'],
		['2024-06-08', 100],
		['2025-02-28', 'year 1'],
		['2025-07-13', 500],
		['2026-02-28', 'year 2'],
		['2026-11-25', 1000],
		['2027-02-28', 'year 3'],
	]);
});

test('another anniversary has no milestones', () => {
	const day = { from: '2024-06-08', to: '2024-06-08' };
	expect(occasionsBetween([{ ...start, isStart: false }], day, 'UTC')).toEqual([]);
});

test.each([1, 23, 170])(
	'the first few upcoming are those of the whole list, %i days apart',
	(gap) => {
		const events = Array.from({ length: 30 }, (_, index) => ({
			id: `event ${index}`,
			date: shiftDay('2027-03-10', (index - 8) * gap),
			time: index % 2 ? '23:30' : null,
			timeZone: 'Pacific/Pago_Pago',
			recursYearly: index % 7 === 0,
		}));
		const upcoming = (limit?: number) =>
			upcomingOccurrences(events, '2027-03-10', 'Pacific/Kiritimati', limit);
		expect(upcoming(6)).toEqual(upcoming().slice(0, 6));
	},
);
