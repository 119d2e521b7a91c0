import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createNotifier, RECORDED_LIMIT } from '../../adapters/notifier';
import { SettingError } from '../../config';
import { transact } from '../../db/transact';
import { useServer } from '../../test/use-server';

import { notify } from './notify';

const server = await useServer();
const device = () => ({ service: 'fcm' as const, token: `sample:${randomUUID()}` });
const tokenOf = async (person) => (await person.call('getMe')).user.pushToken;
const recordedFor = ({ id }) => server.ctx.notifier.recorded.filter(({ userId }) => userId === id);
const isStored = async ({ token }) =>
	(await server.ctx.db.selectFrom('devices').selectAll().where('token', '=', token).execute())
		.length > 0;
const quiet = { info() {}, failure() {} };

test('without credentials or a browser, notices are recorded, and start-up says why once', async () => {
	const { a, b } = await server.pair();
	const entry = await a.write();
	await a.write({ visibility: 'private' });
	expect(recordedFor(b)).toEqual([
		{ userId: b.id, notice: { kind: 'entry', subject: 'entry', subjectId: entry.id } },
	]);
	expect(recordedFor(a)).toEqual([]);
	expect(server.logged.filter((line) => line.includes('only browsers'))).toHaveLength(1);
});

test('the record keeps only the latest notices', () => {
	const notifier = createNotifier({}, quiet, server.ctx.sign);
	for (let count = 0; count < RECORDED_LIMIT + 5; count += 1) {
		notifier.record(String(count), { kind: 'entry', subject: 'entry', subjectId: '' });
	}
	expect(notifier.recorded).toHaveLength(RECORDED_LIMIT);
	expect(notifier.recorded[0].userId).toBe('5');
});

test('half-given or unreadable credentials stop the start and name the setting', () => {
	expect(() => createNotifier({ APNS_KEY_ID: 'KEY' }, quiet, server.ctx.sign)).toThrow(
		/APNS_KEY_FILE[^]*APNS_TEAM_ID/,
	);
	expect(() =>
		createNotifier({ FCM_KEY_FILE: import.meta.filename }, quiet, server.ctx.sign),
	).toThrow(SettingError);
});

test('a write that fails tells nobody', async () => {
	const person = await server.signIn();
	const failing = transact(server.ctx, async (tx) => {
		await notify(tx, person.id, { kind: 'entry', subject: 'entry', subjectId: randomUUID() });
		throw new Error('undone');
	});
	await expect(failing).rejects.toThrow('undone');
	expect(recordedFor(person)).toEqual([]);
});

test.each([
	['entries', ['your_turn', 'revealed', 'nudge', 'roulette']],
	['reveals', ['entry', 'roulette']],
	['roulette', ['entry', 'your_turn', 'revealed', 'nudge']],
])('turning %s off silences just those notices', async (toggle, left) => {
	const person = await server.signIn();
	const all = { entries: true, reveals: true, roulette: true };
	const toggles = await person.call('updateNoticeToggles', { body: { [toggle]: false } });
	expect(toggles).toEqual({ ...all, [toggle]: false });
	for (const kind of ['entry', 'your_turn', 'revealed', 'nudge', 'roulette'] as const) {
		await transact(server.ctx, (tx) =>
			notify(tx, person.id, { kind, subject: 'memory', subjectId: '' }),
		);
	}
	expect(recordedFor(person).map(({ notice }) => notice.kind)).toEqual(left);
	await person.call('updateNoticeToggles', { body: { [toggle]: true } });
	expect(await person.call('getNoticeToggles')).toEqual(all);
});

test('the partner learns nothing of a toggle or a device', async () => {
	const { a, b } = await server.pair();
	b.signals.length = 0;
	await a.call('updateNoticeToggles', { body: { entries: false } });
	await a.call('putDevice', { body: device() });
	expect(b.signals).toEqual([]);
	expect((await b.call('getNoticeToggles')).entries).toBe(true);
});

test('each device has its own token, which rotates, and goes at sign-out and deletion', async () => {
	const phone = await server.signIn();
	const tablet = await server.signIn(phone.email);
	const [old, fresh, other] = [device(), device(), device()];
	for (const body of [old, fresh, fresh]) await phone.call('putDevice', { body });
	await tablet.call('putDevice', { body: other });
	expect([await tokenOf(phone), await tokenOf(tablet)]).toEqual([fresh.token, other.token]);
	expect(await isStored(old)).toBe(false);

	await phone.call('signOut');
	expect([await isStored(fresh), await isStored(other)]).toEqual([false, true]);
	await tablet.call('deleteMe');
	expect(await isStored(other)).toBe(false);
});

test('a token that moves to another account leaves the first', async () => {
	const [first, second, body] = [await server.signIn(), await server.signIn(), device()];
	await first.call('putDevice', { body });
	await second.call('putDevice', { body });
	expect([await tokenOf(first), await tokenOf(second)]).toEqual([null, body.token]);
});

test.each([
	['putDevice', { service: 'expo', token: 'a'.repeat(64) }],
	['putDevice', { service: 'apns', token: `${'a'.repeat(64)}/..` }],
	['putDevice', { service: 'fcm', token: 'a'.repeat(1025) }],
	['updateNoticeToggles', { entries: 'no' }],
] as const)('%s refuses bad input (%#)', async (route, body) => {
	expect(await (await server.signIn()).outcome(route, { body })).toBe('400 invalid');
});
