import { randomUUID } from 'node:crypto';

import { DAY_MS, type RouteName } from '@journal/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { followFeed } from '../../test/follow-feed';
import { furnishCircle } from '../../test/furnished-circle';
import { readRecords } from '../../test/read-records';
import type { Person } from '../../test/test-server';
import { useServer } from '../../test/use-server';
import { MINUTE_MS } from '../../time';

const server = await useServer();

const TEXT = 'A lovely dinner, and the best soup that we have cooked.';
const DAYS = ['2027-02-08', '2027-03-02', '2027-03-10'];

type Body = (pick: number, version?: number) => object | undefined;
const none: Body = () => undefined;
const text: Body = (pick) => ({ text: `${TEXT} ${pick}` });
const entry =
	(visibility: string): Body =>
	(pick, baseVersion) => ({ ...text(pick), visibility, dayKey: DAYS[pick % 3], baseVersion });
const event =
	(kind: string): Body =>
	(pick, baseVersion) => ({
		kind,
		title: `Sample ${pick}`,
		date: DAYS[pick % 3],
		isStart: true,
		baseVersion,
	});

/** Each write, the kind of record that it addresses, and its body. */
const WRITES: [RouteName, string, Body][] = [
	['putEntry', 'entry', entry('shared')],
	['putEntry', 'entry', entry('private')],
	['deleteEntry', 'entry', none],
	['putMood', 'mood', (pick) => ({ value: 1 + (pick % 10) })],
	['putEvent', 'event', event('date_plan')],
	['putEvent', 'event', event('anniversary')],
	['deleteEvent', 'event', none],
	['spinEvent', 'event', none],
	['markSpinSeen', 'spin', none],
	['putIdea', 'idea', (pick) => ({ title: `Sample ${pick}` })],
	['deleteIdea', 'idea', none],
	['putMemory', 'memory', (pick) => ({ title: `Sample ${pick}`, date: DAYS[0] })],
	['putPerspective', 'memory', text],
	['finishMemory', 'memory', text],
	['openMemory', 'memory', none],
	['removeMemory', 'memory', none],
	['putQuestion', 'question', text],
	['putAnswer', 'question', text],
	['withdrawAnswer', 'question', none],
	['passQuestion', 'question', none],
	['nudgeQuestion', 'question', none],
	['removeQuestion', 'question', none],
	['updateMe', 'me', (pick) => ({ displayName: `Sample ${pick}` })],
	['reportPurchase', 'me', (pick) => ({ store: 'local', active: pick % 4 > 0 })],
];

const step = fc.record({ who: fc.nat(1), write: fc.constantFrom(...WRITES), pick: fc.nat(999) });

async function expectWhole(person: Person, follower = followFeed(person)): Promise<void> {
	await follower.pull();
	expect(follower.records).toEqual(await readRecords(person));
}

const ENDINGS: RouteName[][] = [['leaveCircle'], ['deleteMe'], ['leaveCircle', 'deleteMe']];

test.each(ENDINGS.map((ending, seed) => ({ ending, seed })))(
	'following the feed equals the other routes after any writes, and after $ending',
	async ({ ending, seed }) => {
		const { a, b } = await furnishCircle(server);
		const people = [a, b].map((person) => ({ person, follower: followFeed(person) }));
		const expectBoth = () =>
			Promise.all(people.map(({ person, follower }) => expectWhole(person, follower)));
		await expectBoth();

		for (const { who, write, pick } of fc.sample(fc.noBias(step), { seed, numRuns: 70 })) {
			const [name, kind, body] = write;
			const { person, follower } = people[who];
			const known = [...follower.records]
				.filter(([key, record]) => key.startsWith(`${kind} `) || record.kind === kind)
				.map(([, record]) => record);
			const isNew = name.startsWith('put') && pick % 4 === 0;
			const target = (isNew ? undefined : known[pick % known.length]) ?? { id: randomUUID() };
			const params = { id: target.eventId ?? target.id, dayKey: DAYS[pick % 3] };
			await person.send(name, { params, body: body(pick, target.version) });
			server.advance(pick % 30 === 0 ? 7 * DAY_MS : MINUTE_MS);
			if (pick % 3 === 0) await server.jobs.drain();
			await expectBoth();
		}
		await expectWhole(a);
		for (const name of ending) {
			await a.call(name);
			await server.jobs.drain();
			await expectWhole(b, people[1].follower);
			if (name !== 'deleteMe') await expectWhole(a, people[0].follower);
		}
		await expectWhole(b);
	},
);

test('insights go and come back as a circle passes the minimum of entries', async () => {
	const { a, b } = await server.pair();
	for (let count = 0; count < 4; count++) await a.write({ text: TEXT, dayKey: DAYS[0], mood: 9 });
	const fifth = await a.write({ dayKey: '2029-01-01' });
	const follower = followFeed(b);
	async function countInsights(): Promise<number> {
		server.advance(MINUTE_MS);
		await server.jobs.drain();
		await expectWhole(b, follower);
		return [...follower.records.keys()].filter((key) => key.startsWith('insight')).length;
	}
	expect(await countInsights()).toBe(1);
	await a.call('deleteEntry', { params: fifth });
	expect(await countInsights()).toBe(0);
	await a.write({ dayKey: '2029-01-01' });
	expect(await countInsights()).toBe(1);
});
