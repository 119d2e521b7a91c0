import fc from 'fast-check';
import { expect, test } from 'vitest';

import { countCodePoints, isStorable } from '../rules/text';

import { plainText } from './plain-text';
import { splitText } from './split-text';

test.each([
	['Home at last\\. ![](dayone-moment://AB12)', 'Home at last.'],
	['# Lisbon\nIt **rained**, *again*\\!', 'Lisbon\nIt rained, again!'],
	['One\nTwo\n\n![](dayone-moment:/video/CD34)\n\nThree', 'One\nTwo\n\nThree'],
	['before![](dayone-moment://AB12)after', 'before after'],
	['- Tea\n  - Green\n- [x] Milk\n- [ ] Jam', '• Tea\n   • Green\n☑ Milk\n☐ Jam'],
	['3. Swim\n7. Eat\n\n2021.', '3. Swim\n7. Eat\n\n2021.'],
	['> She said\n> so\n\n---\n\n`a*b`', '> She said\n> so\n\n—\n\na*b'],
	['```\nif (a) *b*\n```', 'if (a) *b*'],
	['[Our song](https://example.com/é?a=1)', 'Our song (https://example.com/é?a=1)'],
	['<https://example.com> [That day](dayone://view?entryId=1)', 'https://example.com That day'],
	['I <3 you <b>so</b>, snake_case_name, 2 * 3', 'I <3 you <b>so</b>, snake_case_name, 2 * 3'],
	['We ~~loved~~ it\n\n[1]: footnote', 'We ~~loved~~ it\n\n[1]: footnote'],
	['\tIndented\\. Still words', 'Indented. Still words'],
	[
		'[Song](https://example.com "Our first dance")',
		'Song (https://example.com) “Our first dance”',
	],
	['![Beach](dayone-moment://AB12 "At dusk")', 'Beach “At dusk”'],
	['2*3*4 is d*mn h*rd, *really*', '2*3*4 is d*mn h*rd, really'],
	['Soft\u2028return', 'Soft\nreturn'],
	['Windows\r\nlines\r\n\r\ntoo', 'Windows\nlines\n\ntoo'],
	[`${'>'.repeat(200)} deep`, `${'>'.repeat(200)} deep`],
])('Markdown %j reads as %j', (markdown, plain) => {
	expect(plainText(markdown)).toBe(plain);
});

test.each([
	['at a paragraph', 'One two.\n\nThree.\nFour five', ['One two.', 'Three.\nFour five']],
	['else at a line', 'One. Two\nthree four five', ['One. Two', 'three four five']],
	['else at a sentence', 'One two. Three four five', ['One two.', 'Three four five']],
	['else at a word', 'one two three fourteen', ['one two three', 'fourteen']],
	['else between characters', `${'x'.repeat(15)}👩‍🚀`, ['x'.repeat(15), '👩‍🚀']],
])('a long text is split %s', (_where, text, parts) => {
	expect(splitText(text, 16)).toEqual(parts);
});

test('no split loses a character or passes the limit', () => {
	const unit = fc.constantFrom('a', 'é', '語', '。', '. ', ' ', '\n', '\n\n', '😀', 'e\u0301');
	const bare = (text: string): string => text.replace(/\s/g, '');
	fc.assert(
		fc.property(
			fc.string({ unit, maxLength: 200, size: 'max' }),
			fc.integer({ min: 1, max: 30 }),
			(text, max) => {
				const parts = splitText(text, max);
				expect(bare(parts.join(''))).toBe(bare(text));
				expect(
					parts.filter((part) => countCodePoints(part) > max || !isStorable(part)),
				).toEqual([]);
			},
		),
		{ seed: 1 },
	);
});
