import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@journal/core';
import { expect, test, vi } from 'vitest';

import { followFeed } from '../../test/follow-feed';
import { readRecords } from '../../test/read-records';
import { takeSnapshot } from '../../test/rewind';
import type { Person } from '../../test/test-server';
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
] as const)(
	'%s never repeats a version, even after a restore that nobody knows of',
	async (name, fields) => {
		const { a } = await server.pair();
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
			await snapshot.rewind();
			const version = await put(text, backedUp);
			expect(version).toBeGreaterThan(lost);
			expect((await send('Made from the lost one', lost)).json().error.code).toBe('stale');
			lost = version;
		}
	},
);

test('an edit that brings a lost entry back does not get its first version again', async () => {
	const { a } = await server.pair();
	const snapshot = await takeSnapshot(server.ctx);
	const { id, version: baseVersion } = await a.write();
	await snapshot.rewind();
	await a.write({ text: 'From the phone', baseVersion }, id);
	await expect(a.write({ text: 'From the tablet', baseVersion }, id)).rejects.toThrow('stale');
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

async function editOften(person: Person, id: string, times: number): Promise<void> {
	for (let count = 0; count < times; count++) {
		server.advance(MINUTE_MS);
		const { version: baseVersion } = await person.call('getEntry', { params: { id } });
		await person.write({ text: randomUUID(), baseVersion }, id);
	}
}

async function prune(): Promise<void> {
	server.advance(91 * DAY_MS);
	await server.jobs.drain();
}

test('the feed ends up with one row for a record, and a device that was away misses nothing', async () => {
	const { a, b } = await server.pair();
	const [{ id }, deleted] = [await a.write(), await a.write()];
	await editOften(a, id, 5);
	const follower = followFeed(b);
	await follower.pull();
	await editOften(a, id, 5);
	await a.call('deleteEntry', { params: deleted });
	await prune();
	const rows = server.ctx.db.selectFrom('changes').select('record_id');
	expect(
		await rows.where('user_id', '=', b.id).where('kind', '=', 'entry').execute(),
	).toHaveLength(2);
	await follower.pull();
	expect(follower.records).toEqual(await readRecords(b));
});

test.each(['restore', 'rewind'] as const)(
	'pruning hides no %s from a device that was away',
	async (how) => {
		const { email } = await server.signIn();
		let person = await server.signIn(email);
		const { id } = await person.write({ visibility: 'private' });
		const snapshot = await takeSnapshot(server.ctx);
		server.advance(MINUTE_MS);
		for (const text of ['Lost', 'Also lost'])
			await person.write({ text, visibility: 'private' });
		const cursor = (await person.call('sync')).nextCursor;
		server.advance(MINUTE_MS);
		await snapshot[how]();
		({ a: person } = await server.pair(await server.signIn(email)));
		// With no record of the restore, the sign is a change that is too late for its position.
		if (how === 'rewind') await person.write();
		await editOften(person, id, 9);
		await prune();
		expect(await person.outcome('sync', { query: { cursor } })).toBe('409 rewound');
	},
);
