import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { changeKindField, LIVE_SIGNED_OUT } from '@journal/core';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';

import { transact } from '../../db/transact';
import { defineJob } from '../../jobs/job';
import type { ServerOptions } from '../../server';
import { createClient } from '../client';
import { openLiveSocket } from '../live-socket';
import { uploadSample } from '../sample-photo';

import { startProcess } from './command';
import { remote, signInTo } from './remote';
import { eventually, ON_POSTGRES, scratchServer, scratchStorage } from './scratch';

/** Two servers that share nothing but their storage, and start on it together while it is empty. */
async function twoServers(options?: Partial<ServerOptions>) {
	const env = await scratchStorage();
	return Promise.all([scratchServer({ env, ...options }), scratchServer({ env, ...options })]);
}

describe.runIf(ON_POSTGRES)('several processes on one PostgreSQL', () => {
	test('three start together on an empty database, and each hears the others', async () => {
		const env = await scratchStorage();
		const servers = await Promise.all([1, 2, 3].map(() => startProcess(env)));
		const { token } = await signInTo(servers[0]);
		const sockets = await Promise.all(servers.map(({ url }) => openLiveSocket(url, token)));
		const heard = Promise.all(sockets.map(({ socket }) => once(socket, 'message')));
		await remote(servers[1].url, token).write();
		for (const [message] of await heard) {
			expect(JSON.parse(message)).toEqual({ type: 'changed', kinds: ['entries'] });
		}
	});

	test('migrations run once, however many start at the same moment', async () => {
		const env = await scratchStorage();
		const servers = await Promise.all([1, 2, 3, 4, 5].map(() => scratchServer({ env })));
		expect(new Set(servers.map(({ ctx }) => ctx.sign('sample'))).size).toBe(1);
	});

	test('a signal arrives once, and a private write sends the partner none', async () => {
		const [here, there] = await twoServers();
		const { a, b } = await here.pair();
		const [aThere, bThere] = [await there.signIn(a.email), await there.signIn(b.email)];
		const entrySignals = ({ signals }: typeof a) =>
			signals.flat().filter((kind) => kind === 'entries');
		await a.write({ visibility: 'private' });
		await a.write();
		await eventually(() => expect(entrySignals(aThere)).toHaveLength(2));
		expect(entrySignals(bThere)).toHaveLength(1);
		expect(entrySignals(a)).toHaveLength(2);
	});

	test('a burst too large for one notification arrives whole', async () => {
		const [here, there] = await twoServers();
		const userIds = Array.from({ length: 500 }, () => randomUUID());
		const heard: string[] = [];
		for (const id of userIds) {
			there.ctx.live.listen(id, {
				tokenHash: '',
				onChange: () => heard.push(id),
				onSignOut() {},
			});
		}
		here.ctx.live.publish(userIds, changeKindField.options);
		await eventually(() => expect(heard).toEqual(userIds));
	});

	test('signing out on one ends the socket on the other', async () => {
		const [here, there] = await twoServers();
		const person = await here.signIn();
		const closed = once(
			(await openLiveSocket(await there.listen(), person.token)).socket,
			'close',
		);
		await person.call('signOut');
		expect((await closed)[0]).toBe(LIVE_SIGNED_OUT);
	});

	test('when one loses its channel, sockets on both are made to refetch, and signals resume', async () => {
		const env = await scratchStorage();
		// The signal is sent at the very moment that the loss is noticed, so it cannot get through.
		const log = { info() {}, failure: () => here.ctx.live.publish([person.id], ['entries']) };
		const [here, there] = [await scratchServer({ env, log }), await scratchServer({ env })];
		const person = await here.signIn();
		const addresses = [await here.listen(), await there.listen()];
		const sockets = await Promise.all(
			addresses.map((url) => openLiveSocket(url, person.token)),
		);
		const closed = Promise.all(sockets.map(({ socket }) => once(socket, 'close')));

		await sql`select pg_terminate_backend((
			select pid from pg_stat_activity
			where datname = current_database() and application_name = 'journal_live'
			order by backend_start limit 1
		))`.execute(here.ctx.db);
		expect((await closed).map(([code]) => code)).toEqual([1013, 1013]);

		const heard = once((await openLiveSocket(addresses[1], person.token)).socket, 'message');
		await person.write({ visibility: 'private' });
		expect(JSON.parse((await heard)[0]).kinds).toEqual(['entries']);
	});

	test('each job is claimed once', async () => {
		const done: number[] = [];
		const job = defineJob({
			name: 'sample',
			payload: z.number(),
			run: async (_, number) => void done.push(number),
		});
		const servers = await twoServers({ features: [{ jobs: [job] }] });
		const numbers = Array.from({ length: 200 }, (_, number) => number);
		await transact(servers[0].ctx, async (tx) => {
			for (const number of numbers) await job.enqueue(tx, number);
		});
		await Promise.all(servers.map(({ jobs }) => jobs.drain()));
		expect(done.sort((left, right) => left - right)).toEqual(numbers);
	});

	test('the limits on sign-in codes and on wrong pair codes are shared', async () => {
		const servers = await twoServers();
		const body = { email: 'alex@example.test' };
		const starts = Array.from({ length: 104 }, (_, index) =>
			servers[index % 2].anonymous.outcome('startSignIn', { body }),
		);
		expect((await Promise.all(starts)).filter((outcome) => outcome === '200')).toHaveLength(
			100,
		);

		const { token } = await servers[0].signIn();
		const joins = Array.from({ length: 14 }, (_, index) =>
			createClient(servers[index % 2].app, token).outcome('joinCircle', {
				body: { code: 'ABCDEF' },
			}),
		);
		expect(
			(await Promise.all(joins)).filter((outcome) => outcome.startsWith('404')),
		).toHaveLength(10);
	});

	test('a photo link made by one works on the other', async () => {
		const [here, there] = await twoServers();
		const { a } = await here.pair();
		const { photos } = await a.write({ photoPaths: [await uploadSample(a)] });
		expect((await there.anonymous.inject({ url: photos[0].url })).statusCode).toBe(200);
	});
});
