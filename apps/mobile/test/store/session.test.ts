import { expect, test } from 'vitest';

import { selectCouple } from '@/store/circles/couple';
import { sessionChanged } from '@/store/engine/session/session-slice';

import { createClient } from '../../../server/src/test/client';
import { useServer } from '../../../server/src/test/use-server';
import {
	deviceOf,
	diskText,
	onServer,
	pickPhoto,
	queueOf,
	sessionOf,
	shown,
	textsOf,
	write,
} from '../device/paired-devices';
import { backendOf } from '../device/server-backend';
import { createTestDevice, type TestDevice } from '../device/test-device';

const server = await useServer();

const coupleOf = (phone: TestDevice) => selectCouple(phone.runtime.store.getState());
const tokenOf = (phone: TestDevice) => phone.runtime.account().credentials.token;

async function expiredWithWork() {
	const { a, b } = await server.pair();
	const phone = await deviceOf(server, a);
	phone.setOnline(false);
	await write(phone, { text: 'Queued words', photos: [await pickPhoto(phone)] });
	phone.runtime.account().drafts.set('entry', 'Drafted words');
	await createClient(server.app, tokenOf(phone)).call('signOut');
	phone.setOnline(true);
	await phone.settle();
	return { a, b, phone };
}

test('the session and the couple open without a network', async () => {
	const { a, b, circleId } = await server.pair();
	const phone = await deviceOf(server, a);
	await phone.runtime.session.setAppearance('dark');
	await phone.runtime.account().setPreference('writes-privately', true);
	phone.setOnline(false);
	await phone.launch();
	expect(sessionOf(phone)).toMatchObject({
		status: 'signed-in',
		appearance: 'dark',
		preferences: { 'writes-privately': true },
	});
	expect(coupleOf(phone)).toMatchObject({ circleId, partner: { id: b.id, role: 'joiner' } });
});

test('sign-in names a wrong code and an unreachable server, and survives a lost /me', async () => {
	const phone = createTestDevice(backendOf(server));
	const { session } = await phone.launch();
	const email = 'newcomer@example.test';
	phone.isOnline = false;
	await expect(session.requestCode(email)).rejects.toMatchObject({ message: "Can't connect" });
	phone.isOnline = true;
	await session.requestCode(' Newcomer@Example.test ');
	const code = server.codes.get(email)!;
	await expect(
		session.signIn(email, code === '000000' ? '111111' : '000000'),
	).rejects.toMatchObject({ code: 'wrong_code' });

	phone.network = (request, deliver) =>
		request.url.endsWith('/me') ? Promise.reject(new Error('Lost')) : deliver();
	await expect(session.signIn(email, code)).rejects.toMatchObject({ code: 'unreachable' });
	phone.network = (_request, deliver) => deliver();
	await session.signIn(email, code);
	expect(sessionOf(phone).me?.user.email).toBe(email);
	await phone.settle();
});

test('an expired token pauses the queue until the same account is back', async () => {
	const { a, b, phone } = await expiredWithWork();
	await phone.launch();
	expect(sessionOf(phone)).toMatchObject({
		status: 'signed-out',
		endedSessions: [{ email: a.email }],
	});
	expect(await onServer(b)).toEqual([]);

	await phone.signIn(a.email);
	await phone.settle();
	expect(await onServer(b)).toMatchObject([{ text: 'Queued words', photos: [{}] }]);
	expect(phone.runtime.account().drafts.keys()).toEqual(['entry']);
});

test('another account neither sees, sends nor destroys the paused work', async () => {
	const { a, b, phone } = await expiredWithWork();
	await phone.settle(86_400_000);
	await phone.signIn(b.email);
	await phone.settle();
	expect([...queueOf(phone), ...shown(phone), ...phone.runtime.account().drafts.keys()]).toEqual(
		[],
	);
	await phone.runtime.session.signOut();

	await phone.signIn(a.email);
	await phone.settle();
	expect(await onServer(b)).toMatchObject([{ authorId: a.id, photos: [{}] }]);
});

test('a token and queued work stay with the server that they belong to', async () => {
	const { a, phone } = await expiredWithWork();
	await phone.runtime.session.setServer('other.test');
	phone.requests.length = 0;
	await phone.signIn(a.email);
	await phone.settle();
	expect(queueOf(phone)).toEqual([]);
	expect(textsOf(await onServer(a))).toEqual([]);
	await expect(phone.runtime.session.setServer('third.test')).rejects.toMatchObject({
		code: 'invalid',
	});
	await phone.launch();
	await phone.settle();
	expect(new Set(phone.requests.map(({ url }) => new URL(url).host))).toEqual(
		new Set(['other.test']),
	);
});

test('plain HTTP to a public server is refused', async () => {
	const { session } = await createTestDevice(backendOf(server)).launch();
	await expect(session.setServer('http://other.test')).rejects.toMatchObject({
		message: expect.stringContaining('https://'),
	});
});

test.each(['signOut', 'deleteAccount'] as const)(
	'%s clears the device and ends the token',
	async (how) => {
		const { a } = await server.pair();
		const phone = await deviceOf(server, a);
		const client = createClient(server.app, tokenOf(phone));
		await write(phone, { photos: [await pickPhoto(phone)] });
		await phone.settle();
		phone.runtime.account().drafts.set('entry', 'Drafted words');
		await phone.runtime.session[how]();
		await phone.settle();
		expect([...phone.disk.records.keys()]).toEqual([]);
		expect(diskText(phone)).not.toContain(a.email);
		expect([phone.disk.token, phone.disk.files.size]).toEqual([null, 0]);
		expect(sessionOf(phone)).toMatchObject({ status: 'signed-out', endedSessions: [] });
		const code = how === 'signOut' ? 'signed_out' : 'account_deleted';
		expect(await client.outcome('getMe')).toBe(`401 ${code}`);
	},
);

test.each(['still open', 'restarted', 'used by the partner'])(
	'an offline sign-out ends the token once the network is back, with the app %s',
	async (how) => {
		const { a, b } = await server.pair();
		const phone = await deviceOf(server, a);
		const client = createClient(server.app, tokenOf(phone));
		phone.setOnline(false);
		await phone.runtime.session.signOut();
		await phone.settle(600_000);
		expect(await client.outcome('getMe')).toBe('200');

		phone.isOnline = true;
		if (how === 'restarted') await phone.launch();
		if (how === 'used by the partner') await phone.signIn(b.email);
		await phone.settle(60_000);
		expect(await client.outcome('getMe')).toBe('401 signed_out');
		expect(diskText(phone)).not.toContain('token');
		expect(sessionOf(phone).me?.user.id).toBe(how === 'used by the partner' ? b.id : undefined);
	},
);

test('a sign-out that a kill interrupts is finished at the next start', async () => {
	const { a } = await server.pair();
	for (let steps = 2; ; steps++) {
		let left = Infinity;
		const step = async () => void (--left === 0 && phone.kill());
		server.advance(3_600_000);
		const phone = await deviceOf(server, a, { step });
		phone.setOnline(false);
		await write(phone, { text: 'Private words', visibility: 'private' });
		await phone.settle();
		left = steps;
		void phone.runtime.session.signOut();
		await phone.settle();
		if (left > 0) break;
		await phone.launch();
		await phone.settle();
		expect(sessionOf(phone).status, `killed at step ${steps}`).toBe('signed-out');
		expect(diskText(phone)).not.toContain('Private words');
	}
});

test('the server follows the device’s zone, and two devices do not fight over it', async () => {
	const { a } = await server.pair();
	const [phone, tablet] = [await deviceOf(server, a), await deviceOf(server, a)];
	phone.clock.zone = 'Pacific/Auckland';
	phone.runtime.wake();
	for (const each of [phone, tablet, phone, tablet]) await each.settle();
	expect((await a.call('getMe')).user.timeZone).toBe('Pacific/Auckland');
	expect(tablet.requests.filter(({ method }) => method === 'PATCH')).toEqual([]);
});

test('a closed circle is the one on screen until the next, and can then be chosen', async () => {
	const { a, b, circleId } = await server.pair();
	const phone = await deviceOf(server, a);
	await b.call('leaveCircle', { body: {} });
	await phone.settle();
	expect(coupleOf(phone)).toMatchObject({
		circleId,
		openCircleId: null,
		isReadOnly: true,
		partner: { name: 'Former partner' },
	});

	const next = await server.pair(a);
	await phone.settle();
	expect(coupleOf(phone)).toMatchObject({ circleId: next.circleId, isReadOnly: false });
	phone.runtime.store.dispatch(sessionChanged({ viewedCircleId: circleId }));
	expect(coupleOf(phone)).toMatchObject({
		circleId,
		openCircleId: next.circleId,
		isReadOnly: true,
	});
	await phone.settle();
});
