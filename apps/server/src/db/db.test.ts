import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { lockAndRead } from '../features/circles/access';
import { findCircle, lockCircle } from '../features/circles/circle-queries';
import { eventually, ON_POSTGRES } from '../test/operations/scratch';
import { useServer } from '../test/use-server';

import { batched } from './batched';
import { mergeable, type Arg } from './compiled';
import { pipelined } from './pipelined';
import type { Db } from './tables';
import { transact } from './transact';

const server = await useServer();
const { ctx } = server;

const addSecret = (db: Db, name: string) =>
	db.insertInto('secrets').values({ name, value: '' }).execute();
const secretsNamed = (db: Db, names: readonly string[]) =>
	db.selectFrom('secrets').select('name').where('name', 'in', names).execute();

async function entriesInFeed(userId: string): Promise<string[]> {
	const feed = ctx.db.selectFrom('changes').select('record_id').where('user_id', '=', userId);
	const rows = await feed.where('kind', '=', 'entry').orderBy('position').execute();
	return rows.map((row) => row.record_id);
}

const untilOneWaitsForALock = () =>
	eventually(async () => {
		const { rows } = await sql`select 1 from pg_stat_activity
			where datname = current_database() and wait_event_type = 'Lock'`.execute(ctx.db);
		expect(rows).toHaveLength(1);
	});

test('when one of several steps fails, none is kept, not even a slower one', async () => {
	const [early, late] = [randomUUID(), randomUUID()];
	const attempt = transact(ctx, ({ db }) =>
		pipelined([
			addSecret(db, early),
			Promise.reject(new Error('Refused')),
			delay(20).then(() => addSecret(db, late)),
		]),
	);
	await expect(attempt).rejects.toThrow('Refused');
	await delay(40);
	expect(await secretsNamed(ctx.db, [early, late])).toEqual([]);
});

const addIfNew = mergeable((db, arg: Arg<{ name: string; value: string }>) =>
	db
		.insertInto('secrets')
		.values({ name: arg('name'), value: arg('value') })
		.onConflict((conflict) => conflict.doNothing())
		.returningAll(),
);

test('writes that are started together each get their own rows, whatever they say', async () => {
	const rows = Array.from({ length: 13 }, (_, at) => ({
		name: at === 2 ? 'signing' : randomUUID(),
		value: `$${at} "quoted" \\ 💌\n`,
	}));
	const added = await transact(ctx, ({ db }) => pipelined(rows.map((row) => addIfNew(db, row))));
	expect(added).toEqual(rows.map((row, at) => (at === 2 ? [] : [row])));
});

test('feeds that are filled early get later changes too, and nothing of a refused write', async () => {
	const { a } = await server.pair();
	const write = (ids: readonly string[], isRefused: boolean) =>
		transact(ctx, async (tx) => {
			tx.changed([a.id], 'entry', ids.slice(0, 1));
			await pipelined([addIfNew(tx.db, { name: randomUUID(), value: '' }), tx.fillFeeds()]);
			if (isRefused) throw new Error('Refused');
			tx.changed([a.id], 'entry', ids.slice(1));
		});
	await expect(write(['refused'], true)).rejects.toThrow('Refused');
	await write(['early', 'late'], false);
	expect(await entriesInFeed(a.id)).toEqual(['early', 'late']);
});

test.runIf(ON_POSTGRES)('a new entry whose place in a feed is taken gets the next', async () => {
	const { a, b } = await server.pair();
	const { writing } = await transact(ctx, async (holder) => {
		holder.changed([b.id], 'entry', ['first']);
		await holder.fillFeeds();
		const writing = a.write();
		await untilOneWaitsForALock();
		return { writing };
	});
	const { id } = await writing;
	expect([await entriesInFeed(a.id), await entriesInFeed(b.id)]).toEqual([[id], ['first', id]]);
});

test('look-ups of one moment share a query, and a later one is never answered from it', async () => {
	const asked: number[] = [];
	const find = batched(
		(db, names) => (asked.push(names.length), secretsNamed(db, names)),
		(row) => row.name,
	);
	const names = Array.from({ length: 20 }, () => randomUUID());
	for (const name of names.slice(1)) await addSecret(ctx.db, name);
	const found = await Promise.all(names.map((name) => find(ctx.db, name)));
	expect(found.map((row) => row?.name)).toEqual([undefined, ...names.slice(1)]);
	expect(asked).toEqual([16, 4]);

	await addSecret(ctx.db, names[0]);
	expect(await find(ctx.db, names[0])).toEqual({ name: names[0] });
});

test('callers who arrive together are each known by their own token', async () => {
	const people = await Promise.all([server.signIn(), server.signIn(), server.signIn()]);
	await people[1].call('signOut');
	const answers = await Promise.all(people.map((person) => person.send('getMe')));
	expect(answers.map((answer) => answer.json().user?.id)).toEqual([
		people[0].id,
		undefined,
		people[2].id,
	]);
});

test.runIf(ON_POSTGRES)(
	'a read that leaves with the lock sees what its last holder wrote',
	async () => {
		const { a, circleId } = await server.pair();
		const viewer = { id: a.id, circleId, tokenHash: '', timeZone: 'UTC' };
		const name = randomUUID();
		const { waiter } = await transact(ctx, async (holder) => {
			await lockCircle(holder, circleId);
			const waiter = transact(ctx, (tx) =>
				lockAndRead(tx, viewer, () => secretsNamed(tx.db, [name])),
			);
			await untilOneWaitsForALock();
			await addSecret(holder.db, name);
			return { waiter };
		});
		expect((await waiter)[1]).toEqual([{ name }]);
	},
);

test.runIf(ON_POSTGRES)(
	'a transaction that swallowed a failure is not taken for committed',
	async () => {
		const attempt = transact(ctx, ({ db }) => addSecret(db, 'signing').catch(() => undefined));
		await expect(attempt).rejects.toThrow('rolled back');
	},
);

test.runIf(ON_POSTGRES)(
	'prepared statements recover after a newer version adds a column',
	async () => {
		const { circleId } = await server.pair();
		await findCircle(ctx.db, circleId);
		await sql`alter table circles add column added text`.execute(ctx.db);
		await eventually(async () =>
			expect(await findCircle(ctx.db, circleId)).toHaveProperty('added'),
		);
	},
);

test('a feed numbers many changes in order, and skips a user who is gone', async () => {
	const { a, b } = await server.pair();
	const ids = Array.from({ length: 600 }, () => randomUUID());
	await transact(ctx, async (tx) => tx.changed([a.id, randomUUID(), b.id], 'entry', ids));
	for (const { id } of [a, b]) {
		const feed = ctx.db.selectFrom('changes').selectAll().where('user_id', '=', id);
		const rows = await feed.orderBy('position').execute();
		expect(rows.map((row) => row.position)).toEqual(rows.map((_, at) => at + 1));
		expect(rows.slice(-ids.length).map((row) => row.record_id)).toEqual(ids);
	}
});

test.runIf(ON_POSTGRES)('a transaction that loses its connection fails, and only it', async () => {
	const name = randomUUID();
	const attempt = transact(ctx, async ({ db }) => {
		await addSecret(db, name);
		await sql`select pg_terminate_backend(pg_backend_pid())`.execute(db);
	});
	await expect(attempt).rejects.toMatchObject({ code: '57P01' });
	expect(await secretsNamed(ctx.db, [name])).toEqual([]);
});

test.runIf(ON_POSTGRES)('while every connection is taken, a request is told to retry', async () => {
	const person = await server.signIn();
	let outcome: Promise<string> | undefined;
	const holders = Array.from({ length: 10 }, () =>
		transact(ctx, () => (outcome ??= person.outcome('getMe'))),
	);
	expect(new Set(await Promise.all(holders))).toEqual(new Set(['503 unavailable']));
	expect(await person.outcome('getMe')).toBe('200');
});
