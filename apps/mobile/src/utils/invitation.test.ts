import { expect, test } from 'vitest';

import { codeIn, findInvitation, invitationLink, invitationMessage } from './invitation';

const invitation = { server: 'https://journal.example.test', code: 'ABC234' };
const link = invitationLink(invitation);

test('a link keeps its code out of what a browser sends', () => {
	const { origin, pathname, search } = new URL(link);
	expect(origin + pathname + search).toBe('https://journal.example.test/app/join');
});

test.each([
	invitationMessage(invitation),
	`[20:15] Ana: ${invitationMessage(invitation)} xx`,
	link,
	`(${link.toLowerCase()}).`,
	link.replace('#', '%23'),
])('the server and the code are found in %s', (pasted) => {
	expect(findInvitation(pasted)).toEqual(invitation);
	expect(codeIn(pasted)).toBe('ABC234');
});

test('an invitation without a link, or a bare code, gives its code too', () => {
	const words = 'Open Couples Journal at http://journal.lan:3000, choose Join, and enter ABC234';
	expect([codeIn(words), codeIn('abc-234')]).toEqual(['ABC234', 'abc-234']);
});

test('a link that was cut short still names its server', () => {
	expect(findInvitation(link.slice(0, -2))).toEqual({ ...invitation, code: '' });
});
