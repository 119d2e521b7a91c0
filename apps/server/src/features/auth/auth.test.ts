import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@journal/core';
import { expect, test, vi } from 'vitest';

import { useServer } from '../../test/use-server';
import { HOUR_MS, MINUTE_MS } from '../../time';

const server = await useServer();
const { anonymous } = server;

const newAddress = () => `${randomUUID()}@example.test`;
const start = (email) => anonymous.outcome('startSignIn', { body: { email } });
const verify = (email, code) => anonymous.outcome('verifySignIn', { body: { email, code } });
const wrongCode = (email) => (server.codes.get(email) === '000000' ? '000001' : '000000');

test('an address ignores case and outer spaces, and a code may be pasted with spaces', async () => {
	const first = await server.signIn('zoë@example.test');
	await start('  ZOE\u0308@Example.TEST ');
	const code = server.codes.get('zoë@example.test');
	const body = { email: 'Zoë@example.test', code: ` ${code.slice(0, 3)} ${code.slice(3)} ` };
	expect((await anonymous.call('verifySignIn', { body })).user.id).toBe(first.id);
});

test.each(['', 'nobody', 'a@b', 'a@b.test, c@d.test', 'a@b.test\r\nBcc: c@d.test', '<a@b.test>'])(
	'%j is not an address',
	async (email) => expect(await start(email)).toBe('400 invalid'),
);

test('known and unknown addresses get the same answer, without the code', async () => {
	const known = await server.signIn();
	for (const email of [known.email, newAddress()]) {
		const response = await anonymous.send('startSignIn', { body: { email } });
		expect([response.statusCode, response.body]).toEqual([204, '']);
	}
});

test('a code works once, even when sent twice at the same moment', async () => {
	const email = newAddress();
	await start(email);
	const code = server.codes.get(email);
	const outcomes = await Promise.all([verify(email, code), verify(email, code)]);
	expect(outcomes.sort()).toEqual(['200', '401 wrong_code']);
});

test('a code lives ten minutes', async () => {
	const [early, late] = [newAddress(), newAddress()];
	await Promise.all([start(early), start(late)]);
	server.advance(10 * MINUTE_MS - 1);
	expect(await verify(early, server.codes.get(early))).toBe('200');
	server.advance(1);
	expect(await verify(late, server.codes.get(late))).toBe('401 wrong_code');
});

test.each([
	[4, '200'],
	[5, '401 wrong_code'],
])('after %i wrong tries the right code gets %s', async (tries, outcome) => {
	const email = newAddress();
	await start(email);
	await Promise.all(Array.from({ length: tries }, () => verify(email, wrongCode(email))));
	expect(await verify(email, server.codes.get(email))).toBe(outcome);
});

test('an address gets ten codes an hour', async () => {
	const email = newAddress();
	const outcomes = await Promise.all(Array.from({ length: 12 }, () => start(email)));
	expect(outcomes.sort()).toEqual([
		...Array(10).fill('204'),
		...Array(2).fill('429 rate_limited'),
	]);
	server.advance(HOUR_MS);
	expect(await start(email)).toBe('204');
});

test('an address gets twenty wrong tries a day', async () => {
	const email = newAddress();
	for (let tries = 0; tries < 20; tries++) {
		if (tries % 4 === 0) await start(email);
		expect(await verify(email, wrongCode(email))).toBe('401 wrong_code');
	}
	expect(await verify(email, server.codes.get(email))).toBe('429 rate_limited');
	server.advance(DAY_MS);
	await start(email);
	expect(await verify(email, server.codes.get(email))).toBe('200');
});

test('mail that could not be sent is a clear error and uses up no codes', async () => {
	const email = newAddress();
	const send = vi.spyOn(server.ctx.mailer, 'sendSignInCode').mockRejectedValue(new Error(email));
	for (let tries = 0; tries < 11; tries++) expect(await start(email)).toBe('503 unavailable');
	send.mockRestore();
	expect(await start(email)).toBe('204');
	expect(server.logged.join()).not.toContain(email);
});

test('a token lasts until sign-out, or 180 days without use', async () => {
	const phone = await server.signIn();
	const [tablet, laptop] = [await server.signIn(phone.email), await server.signIn(phone.email)];
	await laptop.call('signOut');
	expect(await laptop.outcome('getMe')).toBe('401 signed_out');
	server.advance(179 * DAY_MS);
	expect(await phone.outcome('getMe')).toBe('200');
	server.advance(DAY_MS);
	await server.jobs.drain();
	expect([await phone.outcome('getMe'), await tablet.outcome('getMe')]).toEqual([
		'200',
		'401 signed_out',
	]);
});

test('codes and tokens are stored hashed', async () => {
	const person = await server.signIn();
	const { code: pairCode } = await person.call('createCircle');
	await start(person.email);
	const tables = ['sessions', 'sign_ins', 'pair_codes'];
	const rows = await Promise.all(
		tables.map((table) => server.ctx.db.selectFrom(table).selectAll().execute()),
	);
	const values = rows.flat().flatMap(Object.values);
	for (const secret of [person.token, pairCode, server.codes.get(person.email)]) {
		expect(values).not.toContain(secret);
	}
});

test('a name is trimmed and has 1 to 40 characters, and the partner hears only of the name', async () => {
	const { a, b } = await server.pair();
	b.signals.length = 0;
	await a.call('updateMe', { body: { timeZone: 'Pacific/Auckland' } });
	expect(b.signals).toEqual([]);
	const { user } = await a.call('updateMe', { body: { displayName: ` ${'🌿'.repeat(40)} ` } });
	expect(user).toMatchObject({ displayName: '🌿'.repeat(40), timeZone: 'Pacific/Auckland' });
	expect(b.signals).toEqual([['me']]);
	for (const body of [
		{ displayName: ' ' },
		{ displayName: 'x'.repeat(41) },
		{ timeZone: 'Mars/Base' },
	]) {
		expect(await a.outcome('updateMe', { body })).toBe('400 invalid');
	}
});
