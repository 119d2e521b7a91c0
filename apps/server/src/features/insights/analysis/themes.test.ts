import { describe, expect, test } from 'vitest';

import { analyse } from './analyse';
import { summaryOf } from './summary';
import { themesFor } from './themes';

const read = (...texts: string[]) =>
	texts.map((text, index) => ({ id: String(index), ...analyse({ text, mood: null }) }));
const named = (period, entries) =>
	themesFor(period, entries).map((one) => `${one.label} ${one.kind} ${one.evidenceCount}`);

const QUARRELS = [
	'My husband was awful today and I am so angry.',
	'Another horrible fight with my husband.',
	'I feel lonely and sad in this relationship.',
];

describe('themes', () => {
	test('one entry is not a theme', () => {
		expect(named('week', read('Work was awful.', 'A lovely dinner.'))).toEqual([]);
	});

	test('mixed feelings make a recurring theme, not a lift or a drain', () => {
		const entries = read(
			'Work was awful.',
			'I hate my job.',
			'Work was great.',
			'Love my job!',
		);
		expect(named('week', entries)).toEqual(['work recurring 4']);
	});

	test('only the entries that share a theme’s feeling are its evidence', () => {
		const entries = read('Work was awful.', 'At the office.', 'I hate my job.');
		expect(themesFor('month', entries)).toMatchObject([
			{ kind: 'drains', entryIds: ['0', '2'] },
		]);
	});

	test('the partner can lift, but is never what drains or what keeps coming back', () => {
		expect(named('week', read(...QUARRELS))).toEqual([]);
		expect(named('week', read(QUARRELS[0], 'My wife is wonderful.'))).toEqual([]);
		expect(named('week', read('My wife is wonderful.', 'A happy date night.'))).toEqual([
			'love lifts 2',
		]);
	});
});

describe('the summary of a week', () => {
	test('names subjects, and words a drain tentatively', () => {
		const entries = read('Work was awful.', 'I hate my job.', 'Made pasta.');
		expect(summaryOf(entries)).toBe(
			'It may have been a heavier week. They wrote about work and food. ' +
				'Things around work may have taken some energy. It might be kind to ask how they are.',
		);
	});

	test('neither blames the partner nor repeats a diagnosis', () => {
		expect(summaryOf(read(...QUARRELS, 'I think I have depression. I feel terrible.'))).toBe(
			'It may have been a heavier week. It might be kind to ask how they are.',
		);
	});

	test('does not judge a week by one entry, and may say nothing', () => {
		expect(summaryOf(read('Work was awful.'))).toBe('They wrote about work.');
		expect(summaryOf(read('We sat in the park.'))).toBe('They wrote about the outdoors.');
		expect(summaryOf(read('Tuesday.', 'Heute war ein schöner Tag.'))).toBe('');
	});
});
