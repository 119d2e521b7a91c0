import { randomUUID } from 'node:crypto';

import { DAY_MS, LIMITS } from '@journal/core';
import { expect, test, vi } from 'vitest';

import { readConfig } from '../../config';
import { createClient } from '../../test/client';
import { followFeed } from '../../test/follow-feed';
import { scratchServer } from '../../test/operations/scratch';
import { useServer } from '../../test/use-server';
import { HOUR_MS, MINUTE_MS } from '../../time';

const server = await useServer();
const { anonymous } = server;

const newAddress = () => `${randomUUID()}@example.test`;
const start = (email) => anonymous.outcome('startSignIn', { body: { email } });
const verify = (email, code) => anonymous.outcome('verifySignIn', { body: { email, code } });
const wrongCode = (email) => (server.codes.get(email) === '000000' ? '000001' : '000000');

let networks = 0;
const newCaller = () => createClient(server.app, undefined, `192.0.2.${++networks}`);

/** Asks for a code. `enter` and `guess` then try it rightly and wrongly, and give the outcome. */
async function ask(caller, email, replaces?) {
	const { attempt, codeLength } = await caller.call('startSignIn', { body: { email, replaces } });
	const [right, wrong] = [server.codes.get(email), wrongCode(email)];
	expect(right).toHaveLength(codeLength);
	const send = (code) => caller.send('verifySignIn', { body: { email, code, attempt } });
	return {
		attempt,
		codeLength,
		enter: async () => (await send(right)).statusCode,
		guess: async () => (await send(wrong)).json().error.message.includes('isn’t right'),
	};
}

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
		expect(await anonymous.call('startSignIn', { body: { email } })).toEqual({
			attempt: expect.stringMatching(/^[0-9a-f-]{36}$/),
			codeLength: 6,
			sentTo: 'terminal',
		});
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

test('others can neither spend nor replace a code, even on the same network', async () => {
	const [email, shared] = [newAddress(), newCaller()];
	const own = await ask(shared, email);
	for (let codes = 0; codes < 6; codes++) {
		const theirs = await ask(shared, email);
		for (let tries = 0; tries < 6; tries++) await theirs.guess();
	}
	expect([own.codeLength, await own.enter()]).toEqual([6, 200]);
});

test('without an attempt, a code is the latest of the caller’s own network', async () => {
	const [email, owner, stranger] = [newAddress(), newCaller(), newCaller()];
	await ask(owner, email);
	await ask(owner, email);
	const body = { email, code: server.codes.get(email) };
	for (let tries = 0; tries < 20; tries++) {
		expect(await stranger.outcome('verifySignIn', { body })).toBe('401 wrong_code');
	}
	// Those tries met no live code, so they counted for nothing.
	expect((await ask(stranger, email)).codeLength).toBe(6);
	expect(await owner.outcome('verifySignIn', { body })).toBe('200');
	server.advance(10 * MINUTE_MS);
	expect((await ask(owner, email)).codeLength).toBe(6);
});

test('asking again ends one’s own code, and the next is still short', async () => {
	const [email, owner] = [newAddress(), newCaller()];
	const first = await ask(owner, email);
	let latest = first;
	for (let again = 0; again < 5; again++) latest = await ask(owner, email, latest.attempt);
	expect([await first.enter(), latest.codeLength, await latest.enter()]).toEqual([401, 6, 200]);
});

test('after 15 wrong tries an address gets 12 digits for a day, and can still sign in', async () => {
	const [email, stranger] = [newAddress(), newCaller()];
	for (let codes = 0; codes < 3; codes++) {
		const theirs = await ask(stranger, email);
		expect(theirs.codeLength).toBe(6);
		for (let tries = 0; tries < 5; tries++) await theirs.guess();
	}
	server.advance(DAY_MS - 1);
	await server.jobs.drain();
	const own = await ask(newCaller(), email);
	expect([own.codeLength, await own.enter()]).toEqual([12, 200]);
	server.advance(11 * MINUTE_MS);
	expect((await ask(stranger, email)).codeLength).toBe(6);
});

test('the best way to guess, with many codes asked for at once, gets 19 tries at 6 digits', async () => {
	const [email, stranger] = [newAddress(), newCaller()];
	let guesses = 0;
	const first = await ask(stranger, email);
	for (; guesses < 4; guesses++) await first.guess();
	server.advance(10 * MINUTE_MS);
	const start = () => stranger.call('startSignIn', { body: { email } });
	const hoard = await Promise.all(Array.from({ length: 40 }, start));
	for (const { attempt } of hoard.filter(({ codeLength }) => codeLength === 6)) {
		const body = { email, attempt, code: '0'.repeat(12) };
		const tries = Array.from({ length: 8 }, () => stranger.send('verifySignIn', { body }));
		guesses += (await Promise.all(tries)).filter(({ body }) => /isn’t right/.test(body)).length;
	}
	expect(guesses).toBe(19);
	expect(await (await ask(newCaller(), email)).enter()).toBe(200);
});

test('a network gets 100 codes an hour, which locks out nobody else and follows a corrected clock', async () => {
	const email = newAddress();
	const startFrom = (ip) =>
		createClient(server.app, undefined, ip).outcome('startSignIn', { body: { email } });
	const flood = () =>
		Promise.all(Array.from({ length: 102 }, (_, host) => startFrom(`2001:db8::${host}`)));
	const limited = [...Array(100).fill('200'), ...Array(2).fill('429 rate_limited')];
	server.advance(365 * DAY_MS);
	expect((await flood()).sort()).toEqual(limited);
	expect(await (await ask(newCaller(), email)).enter()).toBe(200);
	const early = await ask(newCaller(), email);

	server.advance(-365 * DAY_MS);
	expect(await early.enter()).toBe(401);
	expect((await flood()).sort()).toEqual(limited);
	server.advance(HOUR_MS);
	expect(await startFrom('2001:db8::1')).toBe('200');
});

test('with ALLOWED_EMAILS, a stranger gets the same answers and no code', async () => {
	const env = { ALLOWED_EMAILS: ' Ana@Example.test , ben@example.test, ' };
	const { anonymous: caller, codes, signIn } = await scratchServer({ env });
	async function answersTo(email) {
		const started = await caller.call('startSignIn', { body: { email } });
		const wrong = await caller.send('verifySignIn', { body: { email, code: '0'.repeat(12) } });
		return [{ ...started, attempt: '' }, wrong.body];
	}
	expect(await answersTo('eve@example.test')).toEqual(await answersTo('ANA@example.test'));
	await signIn('ben@example.test');
	expect([...codes.keys()]).toEqual(['ana@example.test', 'ben@example.test']);
});

test.each(['ana', 'ana@example.test ben@example.test', '*@*'])(
	'ALLOWED_EMAILS=%s stops the start',
	(list) =>
		expect(() => readConfig({ ALLOWED_EMAILS: list })).toThrow(`ALLOWED_EMAILS: "${list}"`),
);

test.each([
	[{}, 'local'],
	[{ PLAY_KEY_FILE: 'key.json' }, 'stores'],
	[{ APP_STORE_KEY_ID: 'ID', BILLING: 'local' }, 'local'],
])('with %j, billing is %s', (env, billing) => expect(readConfig(env).BILLING).toBe(billing));

test('mail that could not be sent is a clear error and uses up no codes', async () => {
	const email = newAddress();
	const send = vi.spyOn(server.ctx.mailer, 'sendSignInCode').mockRejectedValue(new Error(email));
	for (let tries = 0; tries < 101; tries++) expect(await start(email)).toBe('503 unavailable');
	send.mockRestore();
	expect(await start(email)).toBe('200');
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

test('a clock that was a year ahead for a while signs nobody out', async () => {
	const person = await server.signIn();
	server.advance(365 * DAY_MS);
	await server.jobs.drain();
	server.advance(-365 * DAY_MS);
	expect(await person.outcome('getMe')).toBe('200');
});

test('a device lists the account’s others, and can sign one out', async () => {
	const [phone, stranger, caller] = [await server.signIn(), await server.signIn(), newCaller()];
	const { email } = phone;
	server.advance(MINUTE_MS);
	await ask(caller, email);
	const body = { email, code: server.codes.get(email), deviceName: ' Sample tablet ' };
	const tablet = createClient(server.app, (await caller.call('verifySignIn', { body })).token);
	const { items } = await phone.call('listSessions');
	expect(items).toMatchObject([
		{ isCurrent: false, deviceName: 'Sample tablet', lastUsedAt: server.ctx.clock().toJSON() },
		{ isCurrent: true, deviceName: 'Unnamed device' },
	]);

	const input = { params: items[0] };
	expect(await stranger.outcome('deleteSession', input)).toBe('404 not_found');
	expect(await phone.outcome('deleteSession', input)).toBe('204');
	expect(await phone.outcome('deleteSession', input)).toBe('204');
	expect(await tablet.outcome('getMe')).toBe('401 session_revoked');
	expect((await phone.call('listSessions')).items).toEqual([items[1]]);
});

test('a new sign-in reaches the other devices by notice and feed, and mere use does not', async () => {
	const phone = await server.signIn();
	const notices = () => server.ctx.notifier.recorded.filter(({ userId }) => userId === phone.id);
	const feed = followFeed(phone);
	await feed.pull();
	expect(notices()).toEqual([]);

	const tablet = await server.signIn(phone.email);
	await feed.pull();
	const { items } = feed.records.get(`sessions ${phone.id}`);
	const subjectId = items.find(({ isCurrent }) => !isCurrent).id;
	expect(notices()).toMatchObject([{ notice: { kind: 'sign_in', subjectId } }]);
	expect(phone.signals).toEqual([['me']]);
	server.advance(2 * DAY_MS);
	await tablet.call('getMe');
	expect(await feed.pull()).toEqual([]);
});

test('the tokens of a deleted account say so, even once its address has a new account', async () => {
	const phone = await server.signIn();
	const tablet = await server.signIn(phone.email);
	await phone.call('deleteMe');
	await server.signIn(phone.email);
	for (const device of [phone, tablet]) {
		expect(await device.outcome('getMe')).toBe('401 account_deleted');
	}
});

test('past the limit on devices, the one unused for longest is signed out', async () => {
	const oldest = await server.signIn();
	server.advance(1);
	const next = await server.signIn(oldest.email);
	for (let more = 1; more < LIMITS.sessions; more++) await server.signIn(oldest.email);
	expect(await oldest.outcome('getMe')).toBe('401 signed_out');
	expect((await next.call('listSessions')).items).toHaveLength(LIMITS.sessions);
});

test('codes and tokens are stored hashed', async () => {
	const person = await server.signIn();
	const { code: pairCode } = await person.call('createCircle');
	await start(person.email);
	const tables = ['sessions', 'sign_in_attempts', 'pair_codes'];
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
