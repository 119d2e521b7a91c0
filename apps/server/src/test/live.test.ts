import { once } from 'node:events';

import { LIMITS, LIVE_SIGNED_OUT } from '@journal/core';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';

import { openLiveSocket } from './live-socket';
import { useServer } from './use-server';

const server = await useServer();
const address = await server.listen();
const liveUrl = `${address.replace('http', 'ws')}/live`;

test('a shared write tells the couple what kind of thing changed; a private one only its author', async () => {
	const { a, b } = await server.pair();
	const people = [a, b, await server.signIn()];
	const sockets = await Promise.all(people.map(({ token }) => openLiveSocket(address, token)));
	const heard = () => Promise.all(sockets.map((socket) => socket.heard()));
	const changed = [{ type: 'changed', kinds: ['entries'] }];
	await a.write();
	expect(await heard()).toEqual([changed, changed, []]);
	await a.write({ visibility: 'private' });
	expect(await heard()).toEqual([changed, [], []]);
});

test('the token may come as a header', async () => {
	const { token } = await server.signIn();
	const socket = new WebSocket(liveUrl, { headers: { authorization: `Bearer ${token}` } });
	expect(JSON.parse((await once(socket, 'message'))[0])).toEqual({ type: 'ready' });
});

test.each(['{"token":"wrong"}', 'not JSON'])('the greeting %s closes the socket', async (hello) => {
	const socket = new WebSocket(liveUrl);
	await once(socket, 'open');
	socket.send(hello);
	expect((await once(socket, 'close'))[0]).toBe(LIVE_SIGNED_OUT);
});

test('signing out ends that device’s socket and no other', async () => {
	const phone = await server.signIn();
	const tablet = await server.signIn(phone.email);
	const [ended, kept] = [
		await openLiveSocket(address, phone.token),
		await openLiveSocket(address, tablet.token),
	];
	const closed = once(ended.socket, 'close');
	await phone.call('signOut');
	expect((await closed)[0]).toBe(LIVE_SIGNED_OUT);
	// Its list of the account's devices has changed.
	expect(await kept.heard()).toEqual([{ type: 'changed', kinds: ['me'] }]);
});

async function refusalOf(token) {
	const socket = new WebSocket(liveUrl, { headers: { authorization: `Bearer ${token}` } });
	return (await once(socket, 'close')).join(' ');
}

test.each([
	['session_revoked', (person, params) => person.call('deleteSession', { params })],
	['account_deleted', (person) => person.call('deleteMe')],
])('a socket is told %s, then and when it comes back', async (reason, end) => {
	const phone = await server.signIn();
	const [session] = (await phone.call('listSessions')).items;
	const closed = once((await openLiveSocket(address, phone.token)).socket, 'close');
	await end(await server.signIn(phone.email), session);
	expect((await closed).join(' ')).toBe(`${LIVE_SIGNED_OUT} ${reason}`);
	expect(await refusalOf(phone.token)).toBe(`${LIVE_SIGNED_OUT} ${reason}`);
});

test('a token, and an account, may hold only so many sockets', async () => {
	const { email, token, id } = await server.signIn();
	for (let open = 0; open < LIMITS.socketsPerSession; open++)
		await openLiveSocket(address, token);
	expect(await refusalOf(token)).toBe('1013 rate_limited');
	const others = [];
	for (let device = 0; device < 3; device++) others.push(await server.signIn(email));
	for (let open = 0; server.ctx.live.count(id) < LIMITS.socketsPerAccount; open++) {
		await openLiveSocket(address, others[open % 3].token);
	}
	expect(await refusalOf(others[0].token)).toBe('1013 rate_limited');
});

test('a plain request for the socket is told what to do', async () => {
	const answer = await fetch(`${address}/live`);
	expect([answer.status, (await answer.json()).error.code]).toEqual([400, 'invalid']);
});
