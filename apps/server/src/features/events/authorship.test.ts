import fc from 'fast-check';
import { expect, test } from 'vitest';

import { rewritten, UNWRITTEN, wordsBy } from './authorship';

function inTurns(texts: readonly string[]) {
	return texts.reduce((old, text, turn) => rewritten(old, text, turn % 2 ? 'b' : 'a'), UNWRITTEN);
}

test.each([
	['a new line', ['Book it', 'Book it\nBring cash'], 'Book it', 'Bring cash'],
	['the same line', ['Dinner', 'Dinner at Luigi’s'], 'Dinner', 'at Luigi’s'],
	['a corrected word', ['Book teh table', 'Book the table'], 'Book table', 'the'],
	['moved lines', ['Wine\nCheese', 'Cheese\nBread\nWine'], 'Cheese\nWine', 'Bread'],
	['a rewrite', ['Meet at the station', 'Picnic at the lake'], '', 'Picnic at the lake'],
	['no spaces', ['寿司を食べる', '寿司を食べる。映画も'], '寿司を食べる', '。映画も'],
	['three turns', ['Wine', 'Wine\nBread', 'Olives\nWine\nBread'], 'Olives\nWine', 'Bread'],
])('%s: each keeps their own words', (_, texts, ofA, ofB) => {
	const text = inTurns(texts);
	expect(wordsBy(text, (id) => id === 'a').text).toBe(ofA);
	expect(wordsBy(text, (id) => id === 'b').text).toBe(ofB);
});

test('the text is stored as typed, and every character has one author', () => {
	const piece = fc.constantFrom('wine', 'the', ' ', '\n', '🍣', 'é', '映画', ',');
	const texts = fc.array(fc.string({ unit: piece, maxLength: 30 }), { minLength: 1 });
	const letters = (text: string) => [...text.replace(/\s/g, '')].sort();
	fc.assert(
		fc.property(texts, (edits) => {
			const text = inTurns(edits);
			const halves = ['a', 'b'].map((who) => wordsBy(text, (id) => id === who).text);
			expect(text.text).toBe(edits.at(-1));
			expect(letters(halves.join(''))).toEqual(letters(text.text));
		}),
		{ seed: 5, numRuns: 300 },
	);
});
