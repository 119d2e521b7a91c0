import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { followFeed } from '../../test/follow-feed';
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

test('without after-restore, versions jump once a device reports what was lost', async () => {
	const { a } = await server.pair();
	const { id, version } = await a.write();
	const snapshot = await takeSnapshot(server.ctx);
	server.advance(MINUTE_MS);
	const lost = await a.write({ text: 'Lost', baseVersion: version }, id);
	const lostCursor = (await a.call('sync')).nextCursor;
	await snapshot.rewind();
	server.advance(MINUTE_MS);
	await a.call('sync', { query: { lostCursor } });
	const saved = await a.write({ text: 'Newer', baseVersion: version }, id);
	expect(saved.version).toBeGreaterThan(lost.version);
});

test('an entry that is put back is no news to the partner', async () => {
	const { a } = await server.pair();
	const writtenAt = server.ctx.clock().toISOString();
	server.advance(MINUTE_MS);
	await (await takeSnapshot(server.ctx)).restore();
	const author = await server.signIn(a.email);
	const record = vi.spyOn(server.ctx.notifier, 'record');
	await author.write({ writtenAt });
	expect(record).not.toHaveBeenCalled();
	await author.write();
	expect(record).toHaveBeenCalledOnce();
});

test('a report of taking back reaches only the partner, once, and hides nothing that stands', async () => {
	const { a, b, circleId } = await server.pair();
	const standing = await b.write();
	const follower = followFeed(b);
	await follower.pull();
	const body = { circleId, kind: 'entry', id: randomUUID(), isDeleted: true };
	await (await server.signIn()).call('reportTakenBack', { body: { ...body, id: randomUUID() } });
	await a.call('reportTakenBack', { body: { ...body, id: standing.id } });
	await a.call('reportTakenBack', { body });
	expect(await follower.pull()).toEqual([{ kind: 'entry', id: body.id, record: null }]);
	await a.call('reportTakenBack', { body });
	expect(await follower.pull()).toEqual([]);
	expect(await b.outcome('getEntry', { params: standing })).toBe('200');
});
