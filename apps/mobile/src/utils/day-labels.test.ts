import { dayKeyAt } from '@journal/core';
import { afterEach, expect, test, vi } from 'vitest';

import { dayLabel, fullDay, relativeDay } from './day-labels';

afterEach(() => vi.unstubAllEnvs());

test('at 00:30 after the clocks went forward, the short day before is "Yesterday"', () => {
	vi.stubEnv('TZ', 'America/Los_Angeles');
	const today = dayKeyAt(new Date('2027-03-15T00:30:00-07:00'), 'America/Los_Angeles');
	expect(relativeDay('2027-03-14', today)).toBe('Yesterday');
});

test.each(['America/Los_Angeles', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
	'a day keeps its date in %s',
	(zone) => {
		vi.stubEnv('TZ', zone);
		expect(fullDay('2026-09-06')).toBe('Sunday, 6 September 2026');
	},
);

test.each([
	['2027-03-10', 'Today'],
	['2027-03-11', 'Tomorrow'],
	['2027-03-07', '3 days ago'],
	['2027-03-24', 'In 2 weeks'],
	['2026-12-01', '3 months ago'],
	['2026-03-11', '11 months ago'],
	['2026-03-10', '1 year ago'],
	['2017-03-10', '10 years ago'],
])('seen on 10 March 2027, %s is "%s"', (day, label) => {
	expect(relativeDay(day, '2027-03-10')).toBe(label);
});

test.each([
	['2025-01-07', '2027-01-06', '1 year ago'],
	['2024-01-07', '2027-01-06', '2 years ago'],
	['2024-01-06', '2027-01-06', '3 years ago'],
	['2024-02-29', '2027-02-28', '3 years ago'],
	['2027-03-02', '2028-03-01', '11 months ago'],
	['2030-01-05', '2027-01-06', 'In 2 years'],
])('a year counts once its date has come round: %s on %s is "%s"', (day, today, label) => {
	expect(relativeDay(day, today)).toBe(label);
});

test('a short label names the year only when it is another', () => {
	expect(dayLabel('2027-01-02', '2027-03-10')).toBe('2 Jan');
	expect(dayLabel('2026-01-02', '2027-03-10')).toBe('2 Jan 2026');
});
