import { randomUUID } from 'node:crypto';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';

import { SQLITE_FILE } from '../db/sqlite';

import { edit, plan } from './events';
import { ON_POSTGRES, scratchFolder, scratchServer } from './operations/scratch';
import { useServer } from './use-server';

const server = await useServer();

test('a deletion from an older version is refused, and from the current one can be repeated', async () => {
	const { a, b } = await server.pair();
	const [entry, event] = [await a.write(), await plan(a)];
	await a.write({ text: 'Longer', baseVersion: 1 }, entry.id);
	await edit(b, event, { notes: 'Bring a coat' });
	for (const [route, params] of [
		['deleteEntry', entry],
		['deleteEvent', event],
	] as const) {
		const from = (baseVersion: number) => a.outcome(route, { params, query: { baseVersion } });
		const { version } = await a.call(route === 'deleteEntry' ? 'getEntry' : 'getEvent', {
			params,
		});
		expect([await from(1), await from(version), await from(version)]).toEqual([
			'409 stale',
			'204',
			'204',
		]);
	}
});

test('making private takes the entry as it stands, and no earlier write shares it again', async () => {
	const { a, b } = await server.pair();
	const params = await a.write({ mood: 4 });
	const { version } = await a.write({ text: 'Longer', mood: 4, baseVersion: 1 }, params.id);
	expect(await b.outcome('makeEntryPrivate', { params })).toBe('403 forbidden');

	const made = await a.call('makeEntryPrivate', { params, body: { writeId: 'once' } });
	expect(made).toMatchObject({ text: 'Longer', mood: 4, visibility: 'private' });
	expect(await a.call('makeEntryPrivate', { params })).toEqual(made);
	expect(await b.outcome('getEntry', { params })).toBe('404 not_found');
	expect(await b.outcome('makeEntryPrivate', { params })).toBe('404 not_found');
	await expect(a.write({ text: 'Late', baseVersion: version }, params.id)).rejects.toThrow(
		'stale',
	);

	await a.write({ text: 'Longer', baseVersion: made.version }, params.id);
	await a.send('makeEntryPrivate', { params, body: { writeId: 'once' } });
	expect(await b.outcome('getEntry', { params })).toBe('200');
});

test('an answer or a finish under wording that its author never saw reveals nothing', async () => {
	const { a, b } = await server.pair();
	const params = { id: randomUUID() };
	await a.call('putQuestion', { params, body: { text: 'Tea?' } });
	await a.call('putQuestion', { params, body: { text: 'Move abroad?' } });
	await a.call('putAnswer', { params, body: { text: 'No' } });
	const answer = (wording: string) =>
		b.outcome('putAnswer', { params, body: { text: 'Yes', wording } });
	expect(await answer('Tea?')).toBe('409 reworded');
	expect(await a.call('getQuestion', { params })).toMatchObject({ state: 'pending' });
	expect(await answer('Move abroad?')).toBe('200');

	const memory = { params: { id: randomUUID() } };
	await a.call('putMemory', { ...memory, body: { title: 'Ferry', date: '2027-01-01' } });
	const body = { text: 'Mine', wording: 'Train' };
	expect(await b.outcome('finishMemory', { ...memory, body })).toBe('409 reworded');
});

test('neither a stale form nor a late replay undoes a title, a date or a wording', async () => {
	const { a, b } = await server.pair();
	const [params, first] = [{ id: randomUUID() }, { title: 'Ferry', date: '2027-01-01' }];
	const start = () => a.call('putMemory', { params, body: { ...first, before: null } });
	await start();
	await b.call('putMemory', { params, body: { ...first, date: '2027-01-02', before: first } });
	const body = { ...first, title: 'Night ferry', before: first };
	expect(await a.outcome('putMemory', { params, body })).toBe('409 reworded');
	expect(await start()).toMatchObject({ title: 'Ferry', date: '2027-01-02' });

	const question = { id: randomUUID() };
	const word = (text: string, before: { text: string } | null) =>
		a.outcome('putQuestion', { params: question, body: { text, before } });
	await word('One?', null);
	await word('Two?', { text: 'One?' });
	expect([await word('One?', null), await word('Three?', { text: 'One?' })]).toEqual([
		'200',
		'409 reworded',
	]);
	expect(await b.call('getQuestion', { params: question })).toMatchObject({ text: 'Two?' });
});

test('a replayed mood from a clock that runs ahead does not replace a later one', async () => {
	const { a } = await server.pair();
	const params = { dayKey: '2027-03-10' };
	const early = {
		params,
		body: { value: 2, loggedAt: '2027-03-10T13:00:00Z', writeId: 'early' },
	};
	await a.call('putMood', early);
	server.advance(1000);
	await a.call('putMood', { params, body: { value: 9 } });
	server.advance(1000);
	await a.send('putMood', early);
	const query = { from: params.dayKey, to: params.dayKey };
	expect((await a.call('listMoods', { query })).items).toMatchObject([{ value: 9 }]);
});

test.skipIf(ON_POSTGRES)(
	'plans that 0.1.0 stored word by word are taken out by whole lines',
	async () => {
		const DATA_DIR = scratchFolder();
		cpSync(fileURLToPath(new URL('../../fixtures/0.1.0/data', import.meta.url)), DATA_DIR, {
			recursive: true,
		});
		const stored = new Sqlite(join(DATA_DIR, SQLITE_FILE));
		const { id, a, circleId } = stored
			.prepare<[], Record<'id' | 'a' | 'circleId', string>>(
				`select id, created_by as a, circle_id as circleId from events where title = 'Supper at the harbour'`,
			)
			.get()!;
		const users = stored
			.prepare<[], Record<'id' | 'email', string>>('select id, email from users')
			.all();
		const b = stored
			.prepare('select created_by from events where created_by != ?')
			.pluck()
			.get(a);
		const pieces = [
			[a, 'Do not forget the wine.'],
			[b, '\n\nI am '],
			[a, 'not'],
			[b, ' drinking this month, so no '],
			[a, 'wine'],
			[b, ' for me.'],
		] as const;
		stored
			.prepare('update events set notes = ?, notes_authors = ? where id = ?')
			.run(
				pieces.map(([, text]) => text).join(''),
				JSON.stringify(pieces.map(([by, text]) => [by, text.length])),
				id,
			);
		stored.close();

		const upgraded = await scratchServer({ env: { DATA_DIR }, inMemory: false });
		const signIn = (userId: unknown) =>
			upgraded.signIn(users.find((user) => user.id === userId)?.email);
		await (await signIn(a)).call('deleteMe');
		await upgraded.jobs.drain();
		expect(await (await signIn(b)).call('getEvent', { params: { id } })).toMatchObject({
			circleId,
			title: 'A date',
			notes: 'I am not drinking this month, so no wine for me.',
		});
	},
);
