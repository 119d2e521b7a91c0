import fc from 'fast-check';
import { expect, test } from 'vitest';

import { foldForSearch, matchesSearch } from './search';
import { countCodePoints, excerptOf, isBlank } from './text';

const anyText = fc.string({ unit: 'binary' });
const SEEDED = { seed: 20270310, numRuns: 300 };

test('length is counted in code points', () => {
	fc.assert(
		fc.property(anyText, (text) => countCodePoints(text) === [...text].length),
		SEEDED,
	);
});

test('a text that shows nothing is blank', () => {
	expect(
		['', ' \t\n', '\u3000\u200b\u200d', '\u3164', '\u2800'].filter((text) => !isBlank(text)),
	).toEqual([]);
	expect(['.', '❤️', '字'].filter(isBlank)).toEqual([]);
});

test('an excerpt is one line and never splits a character', () => {
	expect(excerptOf(' One\n\ntwo ', 20)).toBe('One two');
	expect(excerptOf(`a${'😀'.repeat(9)}`, 3)).toBe('a😀😀…');
});

test.each([
	['Straße', 'STRASSE'],
	['İstanbul, ılık', 'istanbul, ilik'],
	['Łódź', 'lodz'],
	['Tiếng Việt đẹp', 'tieng viet dep'],
	['ёлка', 'Елка'],
	['שָׁלוֹם', 'שלום'],
	['مَرْحَبًا', 'مرحبا'],
	['ＡＢＣ ｶﾞ', 'abc ガ'],
])('%s and %s are the same to a search', (one, other) => {
	expect(foldForSearch(one)).toBe(foldForSearch(other));
});

test('marks that make another word are kept', () => {
	expect(matchesSearch({ text: 'かき' }, 'かぎ')).toBe(false);
	expect(matchesSearch({ text: 'कम' }, 'काम')).toBe(false);
});

test('a search also reads the place', () => {
	expect(matchesSearch({ text: 'Lunch', place: { label: 'Café Luz' } }, 'luz lunch')).toBe(true);
});
