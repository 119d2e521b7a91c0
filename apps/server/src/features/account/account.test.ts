import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { markdownText } from '@journal/core';
import { describe, expect, test, vi } from 'vitest';

import { BATCH_ROWS } from '../../db/delete-some';
import { plan } from '../../test/events';
import { everyRead, exportedFiles } from '../../test/every-read';
import { followFeed } from '../../test/follow-feed';
import { furnishCircle, markOf } from '../../test/furnished-circle';
import { readRecords } from '../../test/read-records';
import { samplePicture, uploadSample } from '../../test/sample-photo';
import { useServer } from '../../test/use-server';
import { MINUTE_MS } from '../../time';

const server = await useServer({ inMemory: false });
const photosIn = (files) => Object.keys(files).filter((name) => name.startsWith('photos/'));

test('a name and a time zone that are sent at once are both kept', async () => {
	const person = await server.signIn();
	const changes = [{ timeZone: 'Europe/Berlin' }, { displayName: 'Sample' }, {}];
	await Promise.all(changes.map((body) => person.call('updateMe', { body })));
	expect((await person.call('getMe')).user).toMatchObject({ ...changes[0], ...changes[1] });
});

describe('export', () => {
	test('holds JSON, Markdown and the photos of what the user wrote or may read', async () => {
		const { a, b } = await furnishCircle(server);
		const files = await exportedFiles(b);
		const json = Object.fromEntries(
			Object.entries(files).flatMap(([name, text]) =>
				name.endsWith('.json') ? [[name, JSON.parse(text)]] : [],
			),
		);
		expect(json['entries.json']).toHaveLength(12);
		expect(json['just-for-me.json']).toMatchObject([{ text: markOf(b, 'private') }]);
		const places = json['entries.json'].filter((entry) => entry.place);
		expect(places.map(({ authorId, place }) => [authorId, 'lat' in place]).sort()).toEqual(
			[
				[a.id, false],
				[b.id, true],
			].sort(),
		);
		// Three of entries, four of revealed memories, and that of the reader's own sealed side.
		expect(photosIn(files)).toHaveLength(8);
		for (const name of photosIn(files))
			expect(files['entries.md'] + files['just-for-me.md'] + files['memories.md']).toContain(
				`](${name})`,
			);
		for (const name of [
			'entries',
			'memories',
			'questions',
			'replies',
			'letters',
			'moods',
			'insights',
		]) {
			expect(json[`${name}.json`].length, name).toBeGreaterThan(0);
			expect(files[`${name}.md`]).toMatch(/^# .+\n\n./);
		}
	});

	test('runs past a page of entries, oldest first', async () => {
		const person = await server.signIn();
		const texts = Array.from({ length: 205 }, (_, index) => `Sample ${index}`);
		for (const text of texts) {
			server.advance(1);
			await person.write({ text, visibility: 'private' });
		}
		expect(
			JSON.parse((await exportedFiles(person))['just-for-me.json']).map(
				(entry) => entry.text,
			),
		).toEqual(texts);
	});

	test('dates a question and a spin in the person’s own zone', async () => {
		const { a } = await server.pair();
		server.setTime('2028-01-06T06:00:00Z');
		const author = await server.signIn(a.email);
		await author.call('updateMe', { body: { timeZone: 'Pacific/Honolulu' } });
		await author.call('putQuestion', {
			params: { id: randomUUID() },
			body: { text: 'Sample?' },
		});
		await author.call('spinEvent', { params: await plan(author, { date: '2028-02-01' }) });
		const files = await exportedFiles(author);
		for (const name of ['questions.md', 'roulette.md'])
			expect(files[name]).toContain('2028-01-05');
	});

	test.each([
		['the account is deleted', ({ a }) => a.call('deleteMe')],
		['the partner’s account is deleted', ({ b }) => b.call('deleteMe')],
		['the person leaves', ({ a }) => a.call('leaveCircle')],
	])('fails if %s under it', async (_, end) => {
		const couple = await server.pair();
		for (const person of [couple.a, couple.b]) {
			await person.write({ photoPaths: [await uploadSample(person)] });
		}
		const { get } = server.ctx.photos;
		const slow = vi.spyOn(server.ctx.photos, 'get').mockImplementationOnce(async (name) => {
			await end(couple);
			await server.jobs.drain();
			return get(name);
		});
		await expect(couple.a.send('exportMe')).rejects.toThrow();
		slow.mockRestore();
	});

	test('names a photo whose file is lost, and holds the rest', async () => {
		const { a } = await server.pair();
		const [lost, kept] = [await uploadSample(a), await uploadSample(a)];
		for (const path of [lost, kept]) await a.write({ photoPaths: [path] });
		await server.ctx.photos.remove(lost);
		const files = await exportedFiles(a);
		expect(photosIn(files)).toEqual([`photos/${kept}`]);
		expect(files['missing-photos.txt']).toContain(lost);
	});

	test('Markdown keeps a person’s text as text', () => {
		expect(markdownText('# Hi <b>\n- ![x](y)\n\n1. *a* &amp;')).toBe(
			'\\# Hi \\<b\\>  \n\\- !\\[x\\](y)  \n\n1\\. \\*a\\* \\&amp;',
		);
	});
});

describe('deleting an account', () => {
	async function allThatIsStored() {
		const { db, config } = server.ctx;
		const tables = await db.introspection.getTables();
		const rows = await Promise.all(
			tables.map(({ name }) => db.selectFrom(name).selectAll().execute()),
		);
		const found = await readdir(config.DATA_DIR, { recursive: true, withFileTypes: true });
		const files = found
			.filter((file) => file.isFile())
			.map((file) => join(file.parentPath, file.name));
		const contents = await Promise.all(files.map((file) => readFile(file, 'latin1')));
		return { files: files.join(), text: JSON.stringify(rows) + contents.join() };
	}

	test.each(['while paired', 'after leaving', 'after being left'])(
		'%s leaves none of their words or photos',
		async (when) => {
			const { a, b, ids, circleId } = await furnishCircle(server);
			const own = await exportedFiles(a);
			const photos = [
				...JSON.parse(own['entries.json']),
				...JSON.parse(own['just-for-me.json']),
			]
				.filter((entry) => entry.authorId === a.id)
				.flatMap((entry) => entry.photoPaths.map((path) => path.replace('.jpg', '')));
			const traces = [a.email, markOf(a, 'seen'), markOf(a, 'sealed'), markOf(a, 'private')];
			const before = await allThatIsStored();
			expect([
				traces.filter((trace) => before.text.includes(trace)),
				photos.filter((photo) => before.files.includes(photo)).length,
			]).toEqual([traces, 2]);

			if (when !== 'while paired')
				await (when === 'after leaving' ? a : b).call('leaveCircle');
			await a.call('deleteMe');
			expect(await a.outcome('getMe')).toBe('401 account_deleted');
			const { text } = await allThatIsStored();
			expect(traces.filter((trace) => text.includes(trace))).toEqual([]);
			server.advance(MINUTE_MS);
			await server.jobs.drain();
			const { files } = await allThatIsStored();
			expect(photos.filter((photo) => files.includes(photo))).toEqual([]);

			const left = Object.values(await everyRead(b, ids, circleId)).join();
			for (const audience of ['seen', 'sealed', 'private'])
				expect(left).toContain(markOf(b, audience));
			expect(JSON.parse((await exportedFiles(b))['entries.json'])).toHaveLength(6);
			expect((await server.signIn(a.email)).id).not.toBe(a.id);
		},
	);

	test('a large one goes in batches that let others in, and is finished after a crash', async () => {
		const { a, b } = await furnishCircle(server);
		for (let made = 0; made < 2 * BATCH_ROWS; made++)
			await a.write({ text: markOf(a, 'seen') });
		const feed = followFeed(b);
		await feed.pull();
		const entriesLeft = () =>
			server.ctx.db
				.selectFrom('entries')
				.select('id')
				.where('author_id', '=', a.id)
				.execute();

		// The third transaction fails, as if the process had died after one batch.
		const { transaction } = server.ctx.database;
		const crash = vi.spyOn(server.ctx.database, 'transaction');
		crash.mockImplementationOnce(transaction).mockImplementationOnce(transaction);
		crash.mockRejectedValueOnce(new Error('Sample crash'));
		expect(await a.outcome('deleteMe')).toBe('500 internal');
		crash.mockRestore();
		expect((await entriesLeft()).length).toBeGreaterThan(BATCH_ROWS);
		expect(await a.outcome('getMe')).toBe('401 account_deleted');
		expect((await b.call('getMe')).circle).toBeNull();
		const again = await server.signIn(a.email);
		await again.write({ visibility: 'private' });
		await feed.pull();

		server.advance(MINUTE_MS);
		await server.jobs.drain();
		await feed.pull();
		expect(feed.records).toEqual(await readRecords(b));
		expect((await allThatIsStored()).text).not.toContain(markOf(a, 'seen'));
		const own = await again.call('listEntries', { query: { visibility: 'private' } });
		expect(own.items).toHaveLength(1);
	});

	test('an upload that it overtakes is refused, and leaves no file', async () => {
		const person = await server.signIn();
		const { put } = server.ctx.photos;
		let deletion;
		const slowStore = vi
			.spyOn(server.ctx.photos, 'put')
			.mockImplementation(async (name, bytes) => {
				await (deletion ??= person.call('deleteMe').then(server.jobs.drain));
				return put(name, bytes);
			});
		const answer = await person.upload(await samplePicture().jpeg().toBuffer());
		const [[name]] = slowStore.mock.calls;
		slowStore.mockRestore();
		expect(answer.statusCode).toBe(401);
		expect((await allThatIsStored()).files).not.toContain(name.replace('.jpg', ''));
	});

	test('uploads and settings that race it succeed or are told to sign in', async () => {
		const [person, photo] = [await server.signIn(), await samplePicture().jpeg().toBuffer()];
		const answers = await Promise.all([
			person.upload(photo),
			person.send('updateNoticeToggles', { body: { entries: false, reveals: false } }),
			person.send('deleteMe'),
			person.upload(photo),
		]);
		for (const { statusCode } of answers) expect([200, 204, 401]).toContain(statusCode);
		expect(await person.outcome('getMe')).toBe('401 account_deleted');
	});

	test('the second of the two takes the circle with it', async () => {
		const { a, b, circleId } = await furnishCircle(server);
		const rows = () =>
			server.ctx.db.selectFrom('circles').select('id').where('id', '=', circleId).execute();
		await a.call('leaveCircle');
		await b.call('deleteMe');
		expect(await rows()).toHaveLength(1);
		await a.call('deleteMe');
		expect(await rows()).toEqual([]);
	});

	test('both partners can delete at once, while still writing', async () => {
		const { a, b } = await furnishCircle(server);
		const body = { text: 'Last words', visibility: 'private', dayKey: '2027-03-10' };
		const write = (person) =>
			person.outcome('putEntry', { params: { id: crypto.randomUUID() }, body });
		const outcomes = await Promise.all([
			write(a),
			a.outcome('deleteMe'),
			write(a),
			write(b),
			b.outcome('deleteMe'),
			write(b),
		]);
		expect([outcomes[1], outcomes[4]]).toEqual(['204', '204']);
		expect(outcomes.filter((outcome) => outcome.startsWith('5'))).toEqual([]);
		expect((await allThatIsStored()).text).not.toMatch(
			new RegExp(`Last words|${markOf(a, 'seen')}|${markOf(b, 'seen')}`),
		);
	});
});
