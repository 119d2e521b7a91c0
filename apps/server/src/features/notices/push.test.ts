import { randomBytes } from 'node:crypto';

import { DAY_MS } from '@journal/core';
import { beforeEach, describe, expect, test } from 'vitest';

import { answer, ask, finish, newItem, startMemory } from '../../test/reveal-steps';
import { signInQuietly } from '../../test/sign-in-quietly';
import { useServer } from '../../test/use-server';
import { fetchLoopbackOnly } from '../../test/vendors/loopback-only';
import { mockApns } from '../../test/vendors/mock-apns';
import { fcmError, mockFcm } from '../../test/vendors/mock-fcm';
import { googleError } from '../../test/vendors/mock-google';
import { HOUR_MS, MINUTE_MS } from '../../time';

fetchLoopbackOnly();
const apns = await mockApns(() => server.ctx.clock());
const fcm = await mockFcm();
const server = await useServer({ env: { ...apns.env, ...fcm.env, VENDOR_TIMEOUT_MS: '3000' } });
const mocks = { apns, fcm };

async function addDevice(person, service) {
	const token = randomBytes(32).toString('hex');
	await person.call('putDevice', { body: { service, token } });
	return {
		token,
		got: () => mocks[service].delivered.filter((push) => push.token === token),
		fail: (fault) => mocks[service].faults.set(token, fault),
		mend: () => mocks[service].faults.delete(token),
	};
}

async function coupleWith(service) {
	const couple = await server.pair();
	return { ...couple, phone: await addDevice(couple.b, service) };
}

async function after(ms) {
	server.advance(ms);
	await server.jobs.drain();
}

const tokenOf = async (person) => (await person.call('getMe')).user.pushToken;
const waitingJobs = () =>
	server.ctx.db
		.selectFrom('jobs')
		.select('key')
		.where('name', 'in', ['notice', 'push'])
		.execute();

beforeEach(() => after(2 * HOUR_MS));

test('each device gets one push, shaped for expo-notifications and without the writing', async () => {
	const { a, b, phone } = await coupleWith('apns');
	const tablet = await addDevice(await signInQuietly(server, b.email), 'fcm');
	const own = await addDevice(a, 'apns');
	const { id } = await a.write({ text: 'Sample secret' });
	await after(0);

	const notice = { kind: 'entry', subject: 'entry', subjectId: id };
	const text = 'Your partner shared a new entry.';
	expect(phone.got().map((push) => push.payload)).toEqual([
		{ aps: { alert: { body: text }, sound: 'default' }, body: notice },
	]);
	expect(tablet.got()).toMatchObject([
		{ notification: { body: text }, android: { notification: { channel_id: 'partner' } } },
	]);
	expect(JSON.parse(tablet.got()[0].data.body)).toEqual(notice);
	expect(JSON.stringify([phone.got(), tablet.got()])).not.toContain('secret');
	expect(own.got()).toEqual([]);
	expect(server.ctx.notifier.recorded).toEqual([]);
	expect(await waitingJobs()).toEqual([]);
});

test('a new sign-in is told to the account’s other devices only', async () => {
	const { b, phone } = await coupleWith('apns');
	const tablet = await addDevice(await server.signIn(b.email), 'apns');
	await after(0);
	expect(phone.got()).toMatchObject([{ payload: { body: { kind: 'sign_in' } } }]);
	expect(tablet.got()).toEqual([]);
});

test.each(['apns', 'fcm'])(
	'%s: each step of a reveal, and a spin, reaches the partner',
	async (service) => {
		const { a, b, phone } = await coupleWith(service);
		async function hear() {
			await after(0);
			const { payload, data } = phone.got().at(-1);
			return payload?.body ?? JSON.parse(data.body);
		}
		const about = (kind, subject, { params }) => ({ kind, subject, subjectId: params.id });

		const memory = await startMemory(a, 'Sample secret');
		await finish(a, memory, 'Sample secret');
		expect(await hear()).toEqual(about('your_turn', 'memory', memory));
		await after(7 * DAY_MS);
		await a.call('nudgeMemory', memory);
		expect(await hear()).toEqual(about('nudge', 'memory', memory));

		const question = await ask(b, 'Sample secret?');
		await answer(b, question, 'Sample secret');
		await answer(a, question, 'Sample secret');
		expect(await hear()).toEqual(about('revealed', 'question', question));

		const plan = newItem();
		const body = { kind: 'date_plan', title: 'Sample secret', date: '2027-06-01' };
		await a.call('putEvent', { ...plan, body });
		await a.call('spinEvent', plan);
		expect(await hear()).toEqual(about('roulette', 'event', plan));
		expect(JSON.stringify(phone.got())).not.toContain('secret');
	},
);

test.each([
	['both', undefined],
	['the sandbox alone', [403, 'BadEnvironmentKeyInToken']],
])('a build that Xcode signed gets its push, with a key for %s', async (_, refusal) => {
	const { a, b, phone } = await coupleWith('apns');
	apns.sandboxTokens.set(phone.token, refusal);
	await a.write();
	await after(0);
	expect([phone.got().length, await tokenOf(b)]).toEqual([1, phone.token]);
});

test('APNs gets one signing token for 20 minutes, and a new one within the hour', async () => {
	const { a, phone } = await coupleWith('apns');
	for (const minutes of [0, 19, 40]) {
		await a.write();
		await after(minutes * MINUTE_MS);
	}
	const [first, second, third] = phone.got().map(({ headers }) => headers.authorization);
	expect(second).toBe(first);
	expect(third).toMatch(/^bearer /);
	expect(third).not.toBe(first);
});

test('APNs is connected to again after it dropped the connection', async () => {
	const { a, phone } = await coupleWith('apns');
	await a.write();
	await after(0);
	apns.cut();
	await a.write();
	await after(0);
	await after(MINUTE_MS);
	expect(phone.got()).toHaveLength(2);
});

test.each([
	['apns', [410, 'Unregistered']],
	['apns', [400, 'BadDeviceToken']],
	['fcm', fcmError(404, 'NOT_FOUND', 'UNREGISTERED')],
])('%s: a dead token is dropped (%#)', async (service, fault) => {
	const { a, b, phone } = await coupleWith(service);
	phone.fail(fault);
	await a.write();
	await after(0);
	expect(await tokenOf(b)).toBeNull();
	expect(server.logged.at(-1)).toContain(`no longer known to ${service}`);
	expect(await waitingJobs()).toEqual([]);
});

test.each([
	['apns', [403, 'BadEnvironmentKeyInToken'], 'BadEnvironmentKeyInToken'],
	['apns', [400, 'DeviceTokenNotForTopic'], 'DeviceTokenNotForTopic'],
	['fcm', fcmError(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT'), 'INVALID_ARGUMENT'],
	['fcm', fcmError(403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH'), 'SENDER_ID_MISMATCH'],
])(
	'%s: a refused push is logged and not retried, and keeps its token (%#)',
	async (service, fault, reason) => {
		const { a, b, phone } = await coupleWith(service);
		phone.fail(fault);
		await a.write();
		await after(0);
		expect(await tokenOf(b)).toBe(phone.token);
		expect(await waitingJobs()).toEqual([]);
		expect(server.logged.at(-1)).toContain(reason);
		expect(server.logged.join()).not.toContain(phone.token);
	},
);

test.each([
	['apns', [503, 'ServiceUnavailable']],
	['apns', [429, 'TooManyRequests']],
	['apns', [403, 'InvalidProviderToken']],
	['apns', 'silence'],
	['fcm', fcmError(500, 'INTERNAL', 'INTERNAL')],
	['fcm', { status: 502, body: '<html>Bad gateway</html>' }],
	['fcm', googleError(404, 'NOT_FOUND')],
	['fcm', 'silence'],
])('%s: an outage is retried, for that device alone (%#)', async (service, fault) => {
	const { a, b, phone } = await coupleWith(service);
	const tablet = await addDevice(
		await signInQuietly(server, b.email),
		service === 'fcm' ? 'apns' : 'fcm',
	);
	phone.fail(fault);
	await a.write();
	await after(0);
	expect([phone.got().length, tablet.got().length]).toEqual([0, 1]);
	phone.mend();
	await after(MINUTE_MS);
	expect([phone.got().length, tablet.got().length]).toEqual([1, 1]);
});

test('FCM is left alone for as long as it asks', async () => {
	const { a, phone } = await coupleWith('fcm');
	phone.fail({ ...fcmError(429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED'), retryAfter: 300 });
	await a.write();
	await after(0);
	phone.mend();
	await after(4 * MINUTE_MS);
	expect(fcm.asked.filter((token) => token === phone.token)).toHaveLength(1);
	await after(2 * MINUTE_MS);
	expect(phone.got()).toHaveLength(1);
});

test('a push is given up after a long outage, and the token stays', async () => {
	const { a, b, phone } = await coupleWith('apns');
	phone.fail([500, 'InternalServerError']);
	await a.write();
	for (let hour = 0; hour < 20; hour += 1) await after(HOUR_MS);
	expect(await waitingJobs()).toEqual([]);
	expect(await tokenOf(b)).toBe(phone.token);
});

describe.each(['before the first try', 'between tries'])('%s', (when) => {
	test.each([
		['the entry is deleted', ({ a }, { id }) => a.call('deleteEntry', { params: { id } })],
		[
			'the entry is made private',
			({ a }, entry) =>
				a.write({ visibility: 'private', baseVersion: entry.version }, entry.id),
		],
		['the author leaves', ({ a }) => a.call('leaveCircle')],
		[
			'the reader leaves and pairs anew',
			({ b }) => b.call('leaveCircle').then(() => server.pair(b)),
		],
		[
			'the toggle is turned off',
			({ b }) => b.call('updateNoticeToggles', { body: { entries: false } }),
		],
		['the reader signs out', ({ b }) => b.call('signOut')],
	])('nothing is sent once %s', async (_, change) => {
		const couple = await coupleWith('apns');
		const entry = await couple.a.write();
		couple.phone.fail([503, 'Shutdown']);
		if (when === 'between tries') await after(0);
		couple.phone.mend();
		await change(couple, entry);
		await after(MINUTE_MS);
		expect(couple.phone.got()).toEqual([]);
		expect(await waitingJobs()).toEqual([]);
	});
});
