import fc from 'fast-check';
import { expect, test } from 'vitest';

import { foldForSearch, matchesSearch } from './search';
import { typedDays } from './typed-day';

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

test.each([
	['علي', 'با علی رفتیم'],
	['كتاب ١٢', 'کتاب ۱۲'],
	['hawaii', 'Hawaiʻi'],
	['комп\u02bcютер', 'комп’ютер'],
	['dont', 'don´t'],
	['well-known', 'well\u2011known'],
	['らーめん', 'ラーメン'],
	['paris?', 'Paris was cold'],
	['(¡Paris!)', 'Paris was cold'],
	['公園。', '今日は公園に行った'],
	['“our song”', 'that was our song tonight'],
	['tonight "our so', 'that was our song tonight'],
	['«well that was»', 'Well, that\nwas fun'],
])('%s finds %s', (query, text) => {
	expect(matchesSearch({ text }, query)).toBe(true);
});

test.each([
	['“our song”', 'our new song'],
	['„our song“ new', 'our new song'],
	['100%', '1000'],
	['a_b', 'a b'],
])('%s does not find %s', (query, text) => {
	expect(matchesSearch({ text }, query)).toBe(false);
});

test('a phrase does not run from the text into the place', () => {
	expect(matchesSearch({ text: 'Ours', place: { label: 'Bar' } }, '"ours bar"')).toBe(false);
});

test('plain text folds the same beside other scripts as alone', () => {
	const ascii = fc.string({ unit: 'binary-ascii' });
	fc.assert(
		fc.property(ascii, (text) => foldForSearch(`${text}字`) === `${foldForSearch(text)}字`),
		{ seed: 20270310, numRuns: 1000 },
	);
});

test.each([
	['2026-03-19', ['2026-03-19']],
	['19 March', ['2026-03-19']],
	['the 6th of jan', ['2027-01-06']],
	['Mar 19, 2021', ['2021-03-19']],
	['29 Feb', ['2024-02-29']],
	['19.3.2026', ['2026-03-19']],
	['3/4/2026', ['2026-04-03', '2026-03-04']],
	['31 April', []],
	['march', []],
	['may we', []],
	['19 March picnic', []],
])('%s names the days %j', (query, days) => {
	expect(typedDays(query, '2027-01-06')).toEqual(days);
});
