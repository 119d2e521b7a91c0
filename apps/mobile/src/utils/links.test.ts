import { expect, test } from 'vitest';

import { splitAtLinks } from './links';

test.each([
	['See https://example.com/a?b=1#c.', ['https://example.com/a?b=1#c']],
	['(www.example.com)\r\nHTTP://example.org!', ['https://www.example.com', 'HTTP://example.org']],
	[
		'https://en.wikipedia.org/wiki/Bath_(city), 💛',
		['https://en.wikipedia.org/wiki/Bath_(city)'],
	],
	['Came home.today was long. Awww.so sweet', []],
	['javascript:alert(1) tel:123 ftp://www.example.com file:///a sam@example.com http://', []],
])('%j links to %j, and keeps its text', (text, links) => {
	const parts = splitAtLinks(text);
	expect(parts.flatMap(({ href }) => href ?? [])).toEqual(links);
	expect(parts.map((part) => part.text).join('')).toBe(text);
});
