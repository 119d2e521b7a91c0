import { once } from 'node:events';

import { LIVE_SIGNED_OUT } from '@journal/core';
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
	expect(await kept.heard()).toEqual([]);
});

test('a plain request for the socket is told what to do', async () => {
	const answer = await fetch(`${address}/live`);
	expect([answer.status, (await answer.json()).error.code]).toEqual([400, 'invalid']);
});
