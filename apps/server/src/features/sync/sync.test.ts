import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';

import { shiftDay } from '@journal/core';
import { describe, expect, test } from 'vitest';

import { followFeed } from '../../test/follow-feed';
import { furnishCircle } from '../../test/furnished-circle';
import { readRecords } from '../../test/read-records';
import { takeSnapshot } from '../../test/rewind';
import type { Person } from '../../test/test-server';
import { useServer } from '../../test/use-server';
import { MINUTE_MS } from '../../time';

const server = await useServer();

/** Copies of one entry, a day apart, stored without a change each, as an upgraded journal has them. */
async function addOlderEntries(author: Person, count: number, text = 'Sample'): Promise<void> {
	const { db } = server.ctx;
	const { id } = await author.write({ text });
	const row = await db
		.selectFrom('entries')
		.selectAll()
		.where('id', '=', id)
		.executeTakeFirstOrThrow();
	const rows = Array.from({ length: count }, (_, at) => ({
		...row,
		id: randomUUID(),
		day_key: shiftDay(row.day_key, -at),
	}));
	while (rows.length > 0) await db.insertInto('entries').values(rows.splice(0, 500)).execute();
}

describe('a first sync', () => {
	test('starts with the account, what waits and what is coming, then goes back in time across kinds', async () => {
		const { a, b } = await server.pair();
		const [question, anniversary] = [{ id: randomUUID() }, { id: randomUUID() }];
		server.setTime('2021-01-01T12:00:00Z');
		await a.call('putQuestion', { params: question, body: { text: 'Sample question' } });
		server.setTime('2021-01-02T12:00:00Z');
		const body = {
			kind: 'anniversary',
			title: 'Us',
			date: '2020-05-01',
			recursYearly: true,
		} as const;
		await a.call('putEvent', { params: anniversary, body });
		await addOlderEntries(a, 2400);
		for (const dayKey of ['2027-03-09', '2024-01-01'])
			await a.call('putMood', { params: { dayKey }, body: { value: 5 } });
		server.setTime('2021-03-10T12:00:00Z');

		const follower = followFeed(b);
		const { items: first } = await follower.pullPage();
		expect(
			first
				.slice(0, 4)
				.map(({ kind }) => kind)
				.sort(),
		).toEqual(['billing', 'me', 'notices', 'sessions']);
		expect(first.slice(4, 6)).toMatchObject([question, anniversary]);
		expect(first.length).toBeLessThan(320);
		expect(first.filter(({ kind }) => kind === 'mood')).toHaveLength(1);
		const days = [...first, ...(await follower.pull())].flatMap(
			({ record }) => record.dayKey ?? [],
		);
		expect(days).toHaveLength(2403);
		expect(days).toEqual(days.toSorted().reverse());
		server.setTime('2027-03-10T12:00:00Z');
	});

	test('misses nothing that is written, moved or deleted between its pages', async () => {
		const { a, b } = await server.pair();
		await addOlderEntries(a, 400);
		const [old, doomed] = [
			await a.write({ dayKey: '2021-01-01' }),
			await a.write({ dayKey: '2027-03-11' }),
		];
		const follower = followFeed(b);
		await follower.pullPage();
		await a.write({ dayKey: '2027-03-11', baseVersion: 1 }, old.id);
		await a.call('deleteEntry', { params: doomed });
		await a.write();
		await follower.pull();
		expect(follower.records).toEqual(await readRecords(b));
	});

	test('cuts a page of long entries short, and compresses it', async () => {
		const { a } = await server.pair();
		await addOlderEntries(a, 250, 'Sample words. '.repeat(700));
		const reply = await a.inject({ url: '/sync', headers: { 'accept-encoding': 'gzip' } });
		expect(reply.rawPayload.length).toBeLessThan(100_000);
		expect(gunzipSync(reply.rawPayload).length).toBeLessThan(2_100_000);
		expect((await followFeed(a).pull()).filter(({ kind }) => kind === 'entry')).toHaveLength(
			251,
		);
	});

	test('names what was deleted, made private or left', async () => {
		const { a, b, circleId } = await server.pair();
		const [deleted, hidden] = [await a.write(), await a.write()];
		await a.call('deleteEntry', { params: deleted });
		await a.write({ visibility: 'private', baseVersion: 1 }, hidden.id);
		await a.call('leaveCircle');
		const gone = async (person: Person) =>
			(await followFeed(person).pull())
				.flatMap(({ id, record }) => (record ? [] : id))
				.sort();
		expect(await gone(b)).toEqual([deleted.id, hidden.id].sort());
		expect(await gone(a)).toEqual([deleted.id, circleId].sort());
	});
});

test('with nothing changed the reply is small and the same, until premium runs out', async () => {
	const { b } = await furnishCircle(server);
	const follower = followFeed(b);
	await follower.pull();
	const ask = async () => (await b.send('sync', { query: { cursor: follower.cursor } })).body;
	const quiet = JSON.stringify({ items: [], nextCursor: follower.cursor, hasMore: false });
	expect(quiet.length).toBeLessThan(200);
	server.advance(MINUTE_MS);
	expect(await ask()).toBe(quiet);

	const until = server.ctx.clock().toISOString();
	await server.ctx.db.updateTable('circles').set({ premium_until: until }).execute();
	expect(JSON.parse(await ask()).items).toContainEqual(
		expect.objectContaining({
			record: expect.objectContaining({
				circle: expect.objectContaining({ premium: false }),
			}),
		}),
	);
});

test('writes that hold different locks all reach a feed that is followed meanwhile', async () => {
	const { a, b } = await server.pair();
	const plans = Array.from({ length: 20 }, () => ({ id: randomUUID() }));
	for (const params of plans) {
		await a.call('putEvent', {
			params,
			body: { kind: 'date_plan', title: 'Sample', date: '2027-04-01' },
		});
		await a.call('spinEvent', { params });
	}
	const follower = followFeed(b);
	await follower.pull();
	const writes = Promise.all(
		plans.flatMap((params) => [b.call('markSpinSeen', { params }), a.write()]),
	);
	for (let round = 0; round < 10; round++) await follower.pull();
	await writes;
	await follower.pull();
	expect(follower.records).toEqual(await readRecords(b));
});

test.each(['%%%', 'MXwy', Buffer.from('1e9|1.a|b').toString('base64url')])(
	'the cursor %s is refused as invalid',
	async (cursor) => {
		const person = await server.signIn();
		expect(await person.outcome('sync', { query: { cursor } })).toBe('400 invalid');
	},
);

test('a cursor from a lost history is refused, also once the server has passed it again', async () => {
	const { a, b } = await server.pair();
	const [before, after] = [followFeed(b), followFeed(b)];
	const kept = await a.write();
	await before.pull();
	const snapshot = await takeSnapshot(server.ctx);
	server.advance(MINUTE_MS);
	const lost = await a.write();
	await after.pull();
	await snapshot.rewind();

	for (let written = 0; written < 3; written++) {
		expect(await b.outcome('sync', { query: { cursor: after.cursor } })).toBe('409 rewound');
		server.advance(MINUTE_MS);
		await a.write();
	}
	expect(await before.pull()).toHaveLength(3);
	expect(
		await (await server.signIn()).outcome('sync', { query: { cursor: before.cursor } }),
	).toBe('409 rewound');
	const page = await b.call('sync', { query: { lostCursor: after.cursor } });
	expect(page.lost).toEqual({ after: kept.updatedAt, until: lost.updatedAt });
});
