import { randomUUID } from 'node:crypto';

import { shiftDay, type CoupleEvent } from '@journal/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { edit, plan } from '../../test/events';
import { everyRead } from '../../test/every-read';
import { followFeed } from '../../test/follow-feed';
import { atStartOf, lettersOf } from '../../test/letters';
import { openLiveSocket } from '../../test/live-socket';
import type { Person } from '../../test/test-server';
import { useServer } from '../../test/use-server';
import { storedTextBytes } from '../account/storage-queries';

const server = await useServer();
// Jobs run only when the test drains them.
const address = await server.app.listen({ port: 0, host: '127.0.0.1' });
const { db, notifier } = server.ctx;

const TODAY = '2027-03-10';
const zone = fc.constantFrom('Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Europe/London');

const authorsStep = fc.record({
	action: fc.constantFrom(
		'surprise',
		'surprise',
		'morning',
		'instant',
		'delete',
		'lost deletion',
	),
	slot: fc.nat(2),
	text: fc.string({ unit: 'grapheme', minLength: 1 }),
});

const partnersStep = fc.record({
	action: fc.constantFrom(
		'move',
		'move',
		'move',
		'make yearly',
		'spin',
		'delete',
		'zone',
		'clock',
	),
	days: fc.integer({ min: -30, max: 30 }),
	time: fc.option(fc.constantFrom('00:00', '19:30')),
	zone,
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function write(a: Person, step: ValueOf<typeof authorsStep>, id: string, seen: CoupleEvent) {
	const { action, text } = step;
	if (action === 'delete') return a.outcome('deleteLetter', { params: { id } });
	if (action === 'lost deletion')
		return a.outcome('reportTakenBack', {
			body: { kind: 'letter', id: randomUUID(), isDeleted: true },
		});
	const moment = {
		surprise: atStartOf(seen),
		morning: { opensOn: '2027-03-12' },
		instant: { opensAt: '2027-03-10T12:00:01Z', eventId: seen.id },
	}[action];
	return a.outcome('putLetter', { params: { id }, body: { text, ...moment } });
}

async function meddle(b: Person, step: ValueOf<typeof partnersStep>, id: string): Promise<string> {
	const { action, days, time, zone: timeZone } = step;
	const params = { id };
	if (action === 'zone') return b.outcome('updateMe', { body: { timeZone } });
	if (action === 'spin') return b.outcome('spinEvent', { params });
	if (action === 'delete') return b.outcome('deleteEvent', { params });
	if (action === 'clock') {
		// These are the routes that take a device's word for the time.
		const far = '2199-01-01T00:00:00Z';
		await b.send('putMood', { params: { dayKey: TODAY }, body: { value: 5, loggedAt: far } });
		const body = { text: 'Sample', opensOn: '2199-01-01', eventId: id, writtenAt: far };
		return b.outcome('putLetter', { params: { id: randomUUID() }, body });
	}
	const found = await b.send('getEvent', { params });
	if (found.statusCode !== 200) return 'gone';
	const recursYearly = action === 'make yearly';
	await edit(b, found.json(), { date: shiftDay(TODAY, days), time, timeZone, recursYearly });
	return 'moved';
}

test('a waiting letter changes nothing that the partner can observe, and nothing they do opens it sooner', async () => {
	const outcomes = new Set<string>();
	const round = fc.tuple(fc.array(authorsStep, { minLength: 1, maxLength: 4 }), partnersStep);

	const property = fc.asyncProperty(
		fc.array(round, { minLength: 3, maxLength: 6 }),
		async (rounds) => {
			const { a, b } = await server.pair();
			// The partner treats two plans alike. Only the first has letters.
			const [dinner, twin] = [await plan(a), await plan(a)];
			// They even know the ids in advance, and first see them as ids that never existed.
			const ids = [randomUUID(), randomUUID(), randomUUID()];
			const socket = await openLiveSocket(address, b.token);
			const follower = followFeed(b);
			const own = db.selectFrom('letters').selectAll().where('author_id', '=', a.id);

			async function observe() {
				const writes = [];
				for (const id of ids)
					for (const name of ['deleteLetter', 'markLetterSeen'] as const)
						writes.push((await b.send(name, { params: { id } })).body);
				return {
					writes,
					reads: await everyRead(b, [...ids, dinner.id]),
					feed: (await b.send('sync', { query: { cursor: follower.cursor } })).body,
					notices: notifier.recorded.filter(({ userId }) => userId === b.id),
					stored: await storedTextBytes(db, b.id),
				};
			}

			async function effectsOn(id: string, step: ValueOf<typeof partnersStep>) {
				const stored = await storedTextBytes(db, b.id);
				const outcome = await meddle(b, step, id);
				await server.jobs.drain();
				// These come together whenever a spin happens to change who organised last.
				const account = ['me', 'sessions', 'billing', 'notices'];
				const kinds = (await follower.pull())
					.map(({ kind }) => kind)
					.filter((kind) => !account.includes(kind));
				const growth = (await storedTextBytes(db, b.id)) - stored;
				return { outcome, kinds, growth, signals: await socket.heard() };
			}

			for (const [writes, step] of rounds) {
				await server.jobs.drain();
				await follower.pull();
				const before = await observe();
				await socket.heard();
				for (const one of writes)
					outcomes.add(`${one.action} ${await write(a, one, ids[one.slot], dinner)}`);
				await server.jobs.drain();
				expect(await socket.heard()).toEqual([]);
				expect(await observe()).toEqual(before);

				const moments = new Map((await own.execute()).map((row) => [row.id, row.opens_at]));
				const [effects, control] = [
					await effectsOn(dinner.id, step),
					await effectsOn(twin.id, step),
				];
				if (!['zone', 'clock'].includes(step.action)) expect(effects).toEqual(control);
				outcomes.add(`${step.action} ${effects.outcome}`);
				for (const { id, opens_at, state } of await own.execute()) {
					expect([state === 'open', opens_at < (moments.get(id) ?? '')]).toEqual([
						false,
						false,
					]);
					if (opens_at !== moments.get(id)) outcomes.add('postponed');
				}
			}

			// Whatever they have done, all reads as it would without the letters.
			const withLetters = await observe();
			await db.deleteFrom('letters').where('author_id', '=', a.id).execute();
			expect([await observe(), await lettersOf(a)]).toEqual([withLetters, []]);
			socket.socket.close();
		},
	);
	await fc.assert(property, { seed: 20270320, numRuns: 8, endOnFailure: true });
	expect([...outcomes]).toEqual(
		expect.arrayContaining([
			...['surprise 200', 'morning 200', 'instant 200', 'delete 204', 'lost deletion 204'],
			...['move moved', 'spin 200', 'zone 200', 'clock 200', 'postponed'],
		]),
	);
});
