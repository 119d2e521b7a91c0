import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { takeSnapshot } from '../../test/rewind';
import { useServer } from '../../test/use-server';
import { MINUTE_MS } from '../../time';

const server = await useServer();

/** The backup holds A's answer. Both have signed in again, and B has answered. */
async function answeredAfterRestore() {
	const couple = await server.pair();
	const params = { id: randomUUID() };
	await couple.a.call('putQuestion', { params, body: { text: 'Sample question' } });
	await couple.a.call('putAnswer', { params, body: { text: 'First thought' } });
	await (await takeSnapshot(server.ctx)).restore();
	expect(await couple.a.outcome('getMe')).toBe('401 signed_out');
	const [a, b] = [await server.signIn(couple.a.email), await server.signIn(couple.b.email)];
	await b.call('sync');
	await b.call('putAnswer', { params, body: { text: 'Sample answer' } });
	const seenByB = async () => (await b.call('getQuestion', { params })).answers[a.id]?.text;
	return { a, b, params, seenByB };
}

test('a sealed text opens only once its author has synced', async () => {
	const { a, b, params, seenByB } = await answeredAfterRestore();
	await a.call('sync', { query: { keepSealed: true } });
	expect(await seenByB()).toBeUndefined();
	expect((await b.send('sync')).body).not.toContain('First thought');

	const { items } = await a.call('sync');
	expect(items.find(({ id }) => id === params.id)?.record).toMatchObject({
		state: 'revealed',
		revealedOn: '2027-03-10',
	});
	expect(await seenByB()).toBe('First thought');
});

test('its author can first withdraw or replace it', async () => {
	const withdrawn = await answeredAfterRestore();
	await withdrawn.a.call('withdrawAnswer', { params: withdrawn.params });
	await withdrawn.a.call('sync');
	expect(await withdrawn.seenByB()).toBeUndefined();

	const { a, params, seenByB } = await answeredAfterRestore();
	await a.call('putAnswer', { params, body: { text: 'Second thought' } });
	expect(await seenByB()).toBe('Second thought');
});

test.each([
	['putEntry', { visibility: 'shared', dayKey: '2027-03-10' }],
	['putEvent', { kind: 'date_plan', date: '2027-03-10' }],
	['putAnswer', {}],
] as const)('%s never repeats a version that a restore has lost', async (name, fields) => {
	let { a } = await server.pair();
	const params = { id: randomUUID() };
	await a.call('putQuestion', { params, body: { text: 'Sample question' } });
	const send = (text: string, baseVersion?: number) =>
		a.send(name, { params, body: { ...fields, text, title: text, baseVersion } });
	async function put(text: string, baseVersion?: number): Promise<number> {
		const saved = (await send(text, baseVersion)).json();
		return saved.version ?? saved.ownVersion;
	}
	const backedUp = await put('In the backup');
	const snapshot = await takeSnapshot(server.ctx);
	let lost = await put('Lost', backedUp);
	for (const text of ['After one restore', 'After another']) {
		server.advance(MINUTE_MS);
		await snapshot.restore();
		a = await server.signIn(a.email);
		const version = await put(text, backedUp);
		expect(version).toBeGreaterThan(lost);
		expect((await send('Made from the lost one', lost)).json().error.code).toBe('stale');
		lost = version;
	}
});
