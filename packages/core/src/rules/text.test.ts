import fc from 'fast-check';
import { expect, test } from 'vitest';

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

test('an excerpt keeps a line break only where the direction changes', () => {
	expect(excerptOf('שלום,\nאהובה.\n\nIn English,\ntoo.', 99)).toBe(
		'שלום, אהובה.\nIn English, too.',
	);
});
