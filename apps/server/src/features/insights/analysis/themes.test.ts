import { shiftDay } from '@journal/core';
import { describe, expect, test } from 'vitest';

import { SAMPLE_WEEKS } from '../../../test/sample-weeks';

import { analyse } from './analyse';
import { summariesOf } from './summary';
import { themesFor } from './themes';

function read(lines: readonly string[], monday = '2027-03-08') {
	return lines.map((line, index) => {
		const [, author_id, mood, text] = /^([AB])(\d*): (.*)/.exec(line);
		const day_key = shiftDay(monday, index);
		return { id: day_key, author_id, day_key, mood: Number(mood) || null, ...analyse(text) };
	});
}

const named = (themes) => themes.map((t) => `${t.label} ${t.kind} ${t.authorIds.join('')}`);

describe('model-labelled sample weeks', () => {
	test.each(SAMPLE_WEEKS)('$name', ({ entries, felt, unnamed = [] }) => {
		const themes = themesFor('week', read(entries), []);
		expect(named(themes.filter(({ kind }) => kind !== 'recurring'))).toEqual(felt);
		const said = [...named(themes), ...Object.values(summariesOf(read(entries), []))].join();
		for (const topic of unnamed) expect(said).not.toContain(topic);
	});
});

describe('themes', () => {
	const SWIMS = ['A: A wonderful swim.', 'A: Loved the gym.'];

	test('mixed feelings make a recurring theme', () => {
		const entries = read(['A: Work was awful.', 'A: Work was great.', 'A: At the office.']);
		expect(named(themesFor('week', entries, []))).toEqual(['work recurring A']);
	});

	test('only the entries that share a theme’s feeling are its evidence', () => {
		const entries = read(['A: Work was awful.', 'B: At the office.', 'A: I hate my job.']);
		expect(themesFor('month', entries, [])).toMatchObject([
			{ kind: 'drains', entryIds: ['2027-03-08', '2027-03-10'], authorIds: ['A'] },
		]);
	});

	test('a low mood that either logs keeps lifts out of its week, and makes no drain', () => {
		const after = (value) =>
			named(themesFor('week', read(SWIMS), [{ user_id: 'B', day_key: '2027-03-14', value }]));
		expect(after(4)).toEqual(['exercise lifts A']);
		expect(after(3)).toEqual(['exercise recurring A']);
	});

	test.each([
		'A: I knew before she said it.',
		'A: Packed the little clothes back into the loft.',
		'A: Dad asked who I was today.',
		'A: Cleared my desk and handed in my pass. Eleven years in one box.',
		'A: It would have been twenty weeks today.',
	])('nothing lifts beside an entry that may hide a hardship: %s', (line) => {
		expect(named(themesFor('week', read([line, ...SWIMS]), []))).toEqual([
			'exercise recurring A',
		]);
	});

	test('a good mood, on the entry or its day, shows that an entry is ordinary', () => {
		const moods = [{ user_id: 'A', day_key: '2027-03-08', value: 6 }];
		for (const themes of [
			themesFor('week', read(['A6: I bought new shoes.', ...SWIMS]), []),
			themesFor('week', read(['A: I bought new shoes.', ...SWIMS]), moods),
		])
			expect(named(themes)).toEqual(['exercise lifts A']);
	});

	test('a fight silences its own week of a month, and a loss the whole month', () => {
		const month = (later) =>
			themesFor('month', [...read(SWIMS), ...read(later, '2027-03-15')], []);
		expect(month(['B: We argued.', ...SWIMS])).toMatchObject([
			{ kind: 'lifts', evidenceCount: 2 },
		]);
		expect(month(['B: Mum died.'])).toEqual([]);
	});
});

describe('the summary of a week', () => {
	test('gives each writer’s days, moods and topics, and no verdict', () => {
		const entries = read([
			'A: Work was awful.',
			'A: I hate my job.',
			'A: Made pasta.',
			'B: Tuesday.',
		]);
		const moods = [3, 7, 5].map((value) => ({ user_id: 'A', day_key: '2027-03-08', value }));
		expect(summariesOf(entries, moods)).toEqual({
			A: 'They shared 3 entries on 3 days. They logged a mood on 3 days, from 3 to 7 out of 10. They mentioned work and food.',
			B: 'They shared 1 entry on 1 day.',
		});
	});
});
