import { expect, test } from 'vitest';

import type { EventFields } from '../../contract/events';

import { mergeEdits } from './edits';

const before: EventFields = {
	kind: 'date_plan',
	title: 'Picnic',
	date: '2027-06-12',
	time: null,
	timeZone: null,
	recursYearly: false,
	organiserId: null,
	notes: 'Blanket',
	isStart: false,
};

function merged(mine: Partial<EventFields>, theirs: Partial<EventFields>) {
	return mergeEdits(before, { ...before, ...mine }, { ...before, ...theirs });
}

test('changes to different fields both stand', () => {
	expect(merged({ notes: '' }, { organiserId: 'b', date: '2027-06-13' })).toEqual({
		fields: { ...before, notes: '', organiserId: 'b', date: '2027-06-13' },
		clashes: [],
	});
});

test('the same change twice is no clash', () => {
	expect(merged({ title: 'Hike' }, { title: 'Hike' }).clashes).toEqual([]);
});

test('two notes keep the words of both', () => {
	expect(merged({ notes: 'Blanket\nWine' }, { notes: 'Kite\nBlanket' })).toEqual({
		fields: { ...before, notes: 'Kite\nBlanket\nWine' },
		clashes: ['notes'],
	});
});

test.each([
	['Hike', 'Swim', 'Swim / Hike'],
	['Picnic at noon', 'Picnic at noon, by the river', 'Picnic at noon, by the river'],
	['A long hike', 'hike', 'A long hike'],
])('the titles %s and %s clash, and the form holds both', (mine, theirs, title) => {
	expect(merged({ title: mine }, { title: theirs })).toEqual({
		fields: { ...before, title },
		clashes: ['title'],
	});
});
