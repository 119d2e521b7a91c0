import { expect, test } from 'vitest';

import { matchingPart } from './matching-part';

const shown = (text: string, query: string) =>
	matchingPart(text, query)
		.map((stretch) => (stretch.isMatch ? `[${stretch.text}]` : stretch.text))
		.join('');

test.each([
	['Блины на завтрак', 'блины', '[Блины] на завтрак'],
	['At the Café', 'cafe', 'At the [Café]'],
	['At the Cafe\u0301!', 'café', 'At the [Cafe\u0301]!'],
	['100% sure, 1000 times', '100%', '[100%] sure, 1000 times'],
	['Die Straße war leer', 'strasse leer', 'Die [Straße] war [leer]'],
	['今日は公園に行った', '公園', '今日は[公園]に行った'],
	['it’s\n\nfine 👨‍👩‍👧', "it's", '[it’s] fine 👨‍👩‍👧'],
	['Well, that was that', '“well that”', '[Well, that] was that'],
	['Found by its place', 'lisbon', 'Found by its place'],
])('%s, searched for %s', (text, query, expected) => {
	expect(shown(text, query)).toBe(expected);
});

test('a match deep in a long text is shown from a word just before it', () => {
	const text = `${'waiting '.repeat(900)}the lighthouse ${'after '.repeat(200)}`;
	expect(shown(text, 'LIGHT')).toMatch(/^…(waiting ){3}the \[light\]house after .{150,170}…$/);
});

test('a text without spaces is cut between letters, never inside one', () => {
	expect(shown(`${'𠮷'.repeat(500)}猫`, '猫')).toBe(`…${'𠮷'.repeat(16)}[猫]`);
});
