import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { transact } from '../../db/transact';
import { createClient } from '../../test/client';
import { edit, plan, YEARLY } from '../../test/events';
import { unzipped } from '../../test/every-read';
import { followFeed } from '../../test/follow-feed';
import { atStartOf, lettersOf, writeLetter } from '../../test/letters';
import { startProcess } from '../../test/operations/command';
import {
	eventually,
	ON_POSTGRES,
	scratchServer,
	scratchStorage,
} from '../../test/operations/scratch';
import { takeSnapshot } from '../../test/rewind';
import { startTestServer, type Person, type TestServer } from '../../test/test-server';
import { useServer } from '../../test/use-server';
import { HOUR_MS, MINUTE_MS } from '../../time';

import { openLetterJob } from './opening-service';

const server = await useServer();
const EVENING = { time: '19:00', timeZone: 'UTC' };

async function at(instant: string, on: TestServer = server): Promise<void> {
	on.setTime(instant);
	await on.jobs.drain();
}

function couple() {
	server.setTime('2027-03-10T12:00:00Z');
	return server.pair();
}

const noticesOf = ({ id }: Person, on = server) =>
	on.ctx.notifier.recorded.filter(
		(one) => one.userId === id && JSON.stringify(one).includes('letter'),
	);
const read = (who: Person, { id }: { id: string }) => who.call('getLetter', { params: { id } });
const exported = async (who: Person) =>
	unzipped((await who.send('exportMe')).rawPayload)['letters.md'];

test('a morning is 09:00 where the recipient was at the time of writing, and its author is not told where', async () => {
	const { a, b } = await couple();
	await b.call('updateMe', { body: { timeZone: 'America/Los_Angeles' } });
	const letter = await writeLetter(a, { text: 'Good morning' });
	expect(letter).toMatchObject({ opensOn: '2027-03-20', opensAt: null, openedAt: null });
	await b.call('updateMe', { body: { timeZone: 'Pacific/Kiritimati' } });
	await writeLetter(a, { text: 'Good morning, you' }, letter.id);

	await at('2027-03-20T15:59:59Z');
	expect(await b.outcome('getLetter', { params: letter })).toBe('404 not_found');
	await at('2027-03-20T16:00:00Z');
	const opened = await read(b, letter);
	expect(opened).toMatchObject({ text: 'Good morning, you', isNew: true });
	expect(opened).not.toHaveProperty('version');
	expect(noticesOf(b)).toHaveLength(1);
	expect(JSON.stringify(noticesOf(b))).not.toContain('morning');
	expect((await b.call('getDay', { params: { dayKey: '2027-03-20' } })).letters).toEqual([
		opened,
	]);
	expect((await a.call('getTimeline')).items).toMatchObject([
		{ dayKey: '2027-03-20', letters: [{ id: letter.id }] },
	]);

	const author = followFeed(a);
	await author.pull();
	await b.call('markLetterSeen', { params: letter });
	expect([(await read(b, letter)).isNew, await author.pull()]).toEqual([false, []]);
});

test('one that arrives after its moment opens on arrival, and then nobody can change it', async () => {
	const { a, b } = await couple();
	const body = { text: 'Late', opensAt: '2027-03-09T10:00:00+01:00' };
	const params = await writeLetter(a, body);
	expect(await read(b, params)).toMatchObject({
		opensAt: '2027-03-09T09:00:00.000Z',
		opensOn: '2027-03-09',
	});
	const tries = (who: Person) =>
		Promise.all([
			who.outcome('putLetter', { params, body }),
			who.outcome('putLetter', { params, body: { ...body, text: 'Changed' } }),
			who.outcome('putLetter', {
				params,
				body: { ...body, opensAt: '2030-01-01T00:00:00Z' },
			}),
			who.outcome('deleteLetter', { params }),
		]);
	expect(await tries(a)).toEqual(['200', '409 locked', '409 locked', '409 locked']);
	expect(new Set(await tries(b))).toEqual(new Set(['403 forbidden']));
	expect(noticesOf(b)).toHaveLength(1);
});

test('a waiting letter is changed and deleted from its current version, and stays deleted', async () => {
	const { a, b } = await couple();
	const params = await writeLetter(a);
	const baseVersion = params.version;
	await writeLetter(a, { opensOn: '2027-03-12', baseVersion }, params.id);
	const body = { text: 'Crossed', opensOn: '2027-03-20', baseVersion };
	expect(await a.outcome('putLetter', { params, body })).toBe('409 stale');
	expect(await a.outcome('deleteLetter', { params, query: { baseVersion } })).toBe('409 stale');
	await a.call('deleteLetter', { params });
	expect(await a.outcome('putLetter', { params, body })).toBe('409 deleted');

	const forward = await writeLetter(a);
	await writeLetter(a, { opensOn: '2027-03-12' }, forward.id);
	await at('2027-03-12T09:00:00Z');
	expect(await lettersOf(b)).toMatchObject([{ id: forward.id }]);
});

test.each([
	[{ text: ' \n', opensOn: '2027-04-01' }, 'A letter can’t be empty.'],
	[{ text: 'x'.repeat(10_001), opensOn: '2027-04-01' }, 'A letter is too long.'],
	[{ text: 'Sample' }, 'Say when the letter opens'],
	[{ text: 'Sample', opensAt: 'tomorrow' }, 'Use a time written like'],
	[{ text: 'Sample', opensAt: '9999-12-31T23:00:00-11:00' }, 'Use a time in the years'],
	[
		{ text: 'Sample', opensAt: '2027-04-01T09:00:00Z', opensOn: '2027-05-01' },
		'the day of opensAt',
	],
	[{ text: 'Sample', opensOn: '2027-04-01', eventId: randomUUID() }, 'That date isn’t here'],
])('bad input %# is refused with its reason', async (body, message) => {
	const { a } = await couple();
	const answer = await a.send('putLetter', { params: { id: randomUUID() }, body });
	expect(answer.json().error.message).toContain(message);
});

test('a surprise follows its plan to a later time, never to an earlier one, and outlives it', async () => {
	const { a, b } = await couple();
	const dinner = await plan(a, EVENING);
	const letter = await writeLetter(a, atStartOf(dinner));
	expect(letter).toMatchObject({ isSurprise: true, opensAt: '2027-03-20T19:00:00.000Z' });
	const later = await edit(b, dinner, { date: '2027-03-27' });
	const postponed = { opensOn: '2027-03-27', opensAt: '2027-03-27T19:00:00.000Z' };
	// Neither a replay nor an edit that was made offline undoes it.
	expect(await writeLetter(a, atStartOf(dinner), letter.id)).toMatchObject(postponed);
	const offline = { ...atStartOf(dinner), text: 'Edited', baseVersion: letter.version };
	expect(await writeLetter(a, offline, letter.id)).toMatchObject(postponed);
	expect(await writeLetter(a, atStartOf(dinner))).toMatchObject(postponed);

	await edit(b, await edit(b, later, { date: '2027-03-11' }), { date: '2027-03-27' });
	await at('2027-03-27T18:59:59Z');
	expect(await lettersOf(b)).toEqual([]);
	await at('2027-03-27T19:00:00Z');
	expect(await lettersOf(b)).toMatchObject([postponed, postponed]);
});

test('a surprise whose plan was deleted waits for its author, but an anniversary’s letter opens', async () => {
	const { a, b } = await couple();
	const [dinner, wedding] = [await plan(a, EVENING), await plan(a, { kind: 'anniversary' })];
	const surprise = await writeLetter(a, atStartOf(dinner));
	const letter = await writeLetter(a, atStartOf(wedding));
	for (const params of [dinner, wedding]) await b.call('deleteEvent', { params });
	await at('2027-03-21T12:00:00Z');
	expect(await lettersOf(b)).toMatchObject([{ id: letter.id }]);
	await writeLetter(a, { ...atStartOf(dinner), eventId: null }, surprise.id);
	expect(await lettersOf(b)).toHaveLength(2);
});

test('a letter with a moment of its own opens then, though its plan was deleted', async () => {
	const { a, b } = await couple();
	const dinner = await plan(a, EVENING);
	const { id } = await writeLetter(a, { eventId: dinner.id, opensAt: '2027-03-20T19:00:00Z' });
	await b.call('deleteEvent', { params: dinner });
	await at('2027-03-20T19:00:00Z');
	expect(await lettersOf(b)).toMatchObject([{ id }]);
});

test('its author can bring it back to a plan that was postponed by mistake', async () => {
	const { a, b } = await couple();
	const dinner = await plan(a, EVENING);
	const { id, version } = await writeLetter(a, atStartOf(dinner));
	await edit(b, await edit(b, dinner, { date: '2072-03-20' }), { date: dinner.date });
	await writeLetter(a, { ...atStartOf(dinner), baseVersion: version }, id);
	await at('2027-03-20T19:00:00Z');
	expect(await lettersOf(b)).toMatchObject([{ id }]);
});

test('a letter keeps its distance from its plan, and an anniversary’s follows its own year', async () => {
	const { a, b } = await couple();
	const dinner = await plan(a, EVENING);
	const body = { opensAt: '2027-03-20T17:00:00Z', eventId: dinner.id };
	const hint = await writeLetter(a, body);
	await edit(b, dinner, { date: '2027-03-21' });
	const edited = await writeLetter(a, { ...body, text: 'Edited' }, hint.id);
	expect(edited).toMatchObject({ opensOn: '2027-03-21', opensAt: '2027-03-21T17:00:00.000Z' });

	const wedding = await plan(a, { ...YEARLY, date: '2019-12-31' });
	const letter = await writeLetter(a, atStartOf(wedding, '2028-12-31'));
	const corrected = await edit(b, wedding, { date: '2018-12-31' });
	expect(await read(a, letter)).toMatchObject({ opensOn: '2028-12-31', isSurprise: false });
	await edit(b, corrected, { date: '2019-01-02' });
	expect(await read(a, letter)).toMatchObject({ opensOn: '2029-01-02', opensAt: null });
});

test('a clock that is set back does not open it', async () => {
	const { a, b } = await couple();
	await writeLetter(a);
	await at('2027-03-10T12:00:01Z');
	await at('2027-01-01T00:00:00Z');
	expect(await lettersOf(b)).toEqual([]);
	await at('2027-03-20T09:00:00Z');
	expect(await lettersOf(b)).toHaveLength(1);
});

test('if the circle closes first it never opens, and each author can export their own', async () => {
	const { a, b, circleId } = await couple();
	await writeLetter(a, { text: 'A-waiting' });
	await writeLetter(b, { text: 'B-waiting' });
	await writeLetter(a, { text: 'A-open', opensOn: '2027-03-01' });
	await writeLetter(b, { text: 'B-open', opensOn: '2027-03-01' });
	await a.call('leaveCircle');
	await server.pair(a, b);
	await at('2027-04-01T00:00:00Z');
	const marks = async (who: Person) => (await exported(who)).match(/[AB]-[a-z]+/g)?.sort();
	expect(await marks(a)).toEqual(['A-open', 'A-waiting']);
	expect(await marks(b)).toEqual(['A-open', 'B-open', 'B-waiting']);
	expect(await lettersOf(b)).toEqual([]);

	const keeper = followFeed(b);
	await keeper.pull();
	await a.call('deleteMe');
	expect((await keeper.pull()).filter(({ kind }) => kind === 'letter')).toHaveLength(1);
	expect(await marks(b)).toEqual(['B-open', 'B-waiting']);
	const rows = server.ctx.db
		.selectFrom('letters')
		.select('author_id')
		.where('circle_id', '=', circleId);
	expect(await rows.execute()).toEqual([{ author_id: b.id }, { author_id: b.id }]);
});

test('after a restore it waits until its author has synced', async () => {
	const own = await scratchServer();
	const { a, b } = await own.pair();
	await writeLetter(a);
	await (await takeSnapshot(own.ctx)).restore();
	await at('2027-03-21T00:00:00Z', own);
	const [author, partner] = [await own.signIn(a.email), await own.signIn(b.email)];
	await partner.call('sync');
	await author.call('sync', { query: { keepSealed: 'true' } });
	await own.jobs.drain();
	expect(await lettersOf(partner)).toEqual([]);
	await author.call('sync');
	expect(await lettersOf(partner)).toHaveLength(1);
});

test('letters that came due while the server was down open at start-up, once', async () => {
	const options = { env: await scratchStorage(), inMemory: false };
	const before = await startTestServer(options);
	const { a, b } = await before.pair();
	await writeLetter(a);
	await before.close();

	const after = await scratchServer(options);
	await at('2027-05-01T00:00:00Z', after);
	await at('2027-05-02T00:00:00Z', after);
	expect(await lettersOf(createClient(after.app, b.token))).toMatchObject([
		{ opensOn: '2027-03-20', openedAt: '2027-05-01T00:00:00.000Z' },
	]);
	expect(noticesOf(b, after)).toHaveLength(1);
});

test.runIf(ON_POSTGRES)(
	'two processes on one PostgreSQL open each letter exactly once',
	async () => {
		const env = await scratchStorage();
		// It writes by a clock that is an hour slow, and runs no jobs, so the two find every letter due.
		const writer = await scratchServer({ env });
		writer.setTime(new Date(Date.now() - HOUR_MS));
		const { a, b, circleId } = await writer.pair();
		await Promise.all([startProcess(env), startProcess(env)]);
		const opensAt = new Date(Date.now() - MINUTE_MS).toISOString();
		const ids = Array.from({ length: 40 }, () => randomUUID());
		for (const id of ids) await writeLetter(a, { opensAt }, id);
		// As if a process had died after its work, and its job had come back for both.
		await transact(writer.ctx, async (tx) => {
			for (const id of [...ids, ...ids]) await openLetterJob.enqueue(tx, { circleId, id });
		});

		const { db } = writer.ctx;
		const jobs = db.selectFrom('jobs').select('key').where('name', '=', openLetterJob.name);
		await eventually(async () => expect(await jobs.execute()).toEqual([]));
		const told = db
			.selectFrom('changes')
			.select('record_id')
			.where('user_id', '=', b.id)
			.where('kind', '=', 'letter');
		expect((await told.execute()).map((row) => row.record_id).sort()).toEqual(ids.sort());
		expect(await lettersOf(b)).toHaveLength(40);
	},
);
