import { expect, test } from 'vitest';

import {
	ideaBodySchema,
	ideaCostField,
	ideaDurationField,
	ideaIdField,
	ideaSettingField,
} from '../contract/ideas';
import { SUGGESTIONS } from '../ideas';

import { dayAgain, nextWeek, thisWeekend } from './events';
import { drawIdea, fitsFilter, NO_TAGS } from './ideas';

test('there are 100 different suggestions, each of which could be saved', () => {
	expect(new Set(SUGGESTIONS.map(({ id }) => ideaIdField.parse(id))).size).toBe(100);
	expect(new Set(SUGGESTIONS.map((idea) => ideaBodySchema.parse(idea).title)).size).toBe(100);
});

test('every filter finds a suggestion, and an idea without tags fits them all', () => {
	for (const setting of ideaSettingField.options)
		for (const cost of ideaCostField.options)
			for (const duration of ideaDurationField.options) {
				const filter = { setting, cost, duration };
				const found = SUGGESTIONS.filter((idea) => fitsFilter(idea, filter));
				expect(found.length).toBeGreaterThan(0);
				for (const idea of found) expect(idea).toMatchObject(filter);
				expect(fitsFilter(NO_TAGS, filter)).toBe(true);
			}
});

test('a draw gives what was never planned first, and every idea before any comes twice', () => {
	const ideas = [{ id: 'done' }, { id: 'one' }, { id: 'two' }];
	const drawn: string[] = [];
	const wasPlanned = ({ id }: { id: string }) => id === 'done';
	while (drawn.length < 4) drawn.push(drawIdea(ideas, { drawn, wasPlanned }, 0)!.id);
	expect(drawn).toEqual(['one', 'two', 'done', 'one']);
	expect(drawIdea([], { drawn, wasPlanned }, 0)).toBeUndefined();
});

test('this weekend, next week and next month', () => {
	for (const today of ['2027-01-04', '2027-01-10']) {
		expect(thisWeekend(today)).toEqual(['2027-01-09', '2027-01-10']);
		expect(nextWeek(today)[0]).toBe('2027-01-15');
		expect(dayAgain('2026-10-15', 'week', today)).toBe('2027-01-14');
	}
	expect(dayAgain('2026-12-31', 'month', '2027-01-31')).toBe('2027-02-28');
	expect(dayAgain('2026-12-05', 'month', '2026-12-06')).toBe('2027-01-05');
});
