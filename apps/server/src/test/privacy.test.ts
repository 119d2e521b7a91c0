import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MINUTE_MS } from '../time';

import { everyRead } from './every-read';
import { followFeed } from './follow-feed';
import { furnishCircle, FURNISHED_AT, markOf } from './furnished-circle';
import { openLiveSocket } from './live-socket';
import { newItem, reply } from './reveal-steps';
import { uploadSample } from './sample-photo';
import { useServer } from './use-server';

const server = await useServer();
// Jobs run only when a test drains them.
const address = await server.app.listen({ port: 0, host: '127.0.0.1' });
const allText = (reads) => Object.values(reads).join('\n');

const privateWrite = fc.record({
	action: fc.constantFrom(
		'put',
		'put',
		'put',
		'stale put',
		'delete',
		'draft',
		'side photo',
		'edit answer',
	),
	slot: fc.nat(3),
	text: fc.oneof(
		fc.constant('An awful, exhausting day at work with my boss.'),
		fc.string({ unit: 'grapheme' }),
	),
	dayKey: fc.constantFrom('2027-03-10', '2027-03-09', '2027-03-03', '2027-02-08', '2026-03-09'),
	mood: fc.option(fc.integer({ min: 1, max: 10 })),
	hasPhoto: fc.boolean(),
	isBatched: fc.boolean(),
});

test('promise 1: after any private writes by A, every read by B is unchanged and B’s socket is silent', async () => {
	const { a, b, ids, circleId, openMemoryId, openQuestionId } = await furnishCircle(server);
	const socket = await openLiveSocket(address, b.token);
	const outcomes = new Set();

	async function inBatch(route, input) {
		const sealed = { params: { id: randomUUID() }, body: { ciphertext: 'AAAA' } };
		const writes = [
			{ route, ...input },
			{ route: 'putSealedEntry', ...sealed },
		];
		return `${(await a.call('batchWrites', { body: { writes } })).replies[0].status} in a batch`;
	}

	async function perform({ action, slot, text, dayKey, mood, hasPhoto, isBatched }, slots) {
		const params = { id: slots[slot] };
		const send = isBatched ? inBatch : a.outcome;
		if (action === 'delete') return send('deleteEntry', { params });
		if (action === 'draft')
			return a.outcome('putPerspective', { params: { id: openMemoryId }, body: { text } });
		if (action === 'side photo') {
			const body = { path: hasPhoto ? await uploadSample(a) : null };
			return a.outcome('putMemoryPhoto', { params: { id: openMemoryId }, body });
		}
		if (action === 'edit answer')
			return a.outcome('putAnswer', { params: { id: openQuestionId }, body: { text } });
		const baseVersion =
			action === 'put' ? (await a.send('getEntry', { params })).json().version : 99;
		const photoPaths = hasPhoto ? [await uploadSample(a)] : [];
		const body = {
			visibility: 'private',
			text,
			dayKey,
			mood,
			photoPaths,
			baseVersion,
			circleId,
		};
		return send('putEntry', { params, body });
	}

	const property = fc.asyncProperty(
		fc.array(privateWrite, { minLength: 1, maxLength: 20, size: 'max' }),
		async (writes) => {
			// B even knows the ids in advance, and first sees them as ids that never existed.
			const slots = Array.from({ length: 4 }, () => randomUUID());
			const follower = followFeed(b);
			await follower.pull();
			async function observe() {
				const now = server.ctx.clock();
				server.setTime(FURNISHED_AT);
				const reads = await everyRead(b, [...ids, ...slots]);
				const deletes = await Promise.all(
					slots.map(async (id) => (await b.send('deleteEntry', { params: { id } })).body),
				);
				const feed = (await b.send('sync', { query: { cursor: follower.cursor } })).body;
				server.setTime(now);
				return {
					reads,
					feed,
					deletes,
					notices: server.ctx.notifier.recorded.filter(({ userId }) => userId === b.id),
				};
			}
			const before = await observe();
			await socket.heard();
			for (const write of writes) {
				server.advance(MINUTE_MS);
				outcomes.add(`${write.action} ${await perform(write, slots)}`);
				await server.jobs.drain();
			}
			expect(await socket.heard()).toEqual([]);
			expect(await observe()).toEqual(before);
		},
	);
	await fc.assert(property, { seed: 20270310, numRuns: 8, endOnFailure: true });
	expect([...outcomes]).toEqual(
		expect.arrayContaining([
			'put 200',
			'put 200 in a batch',
			'delete 204',
			'draft 200',
			'side photo 200',
			'edit answer 200',
		]),
	);
});

test('a partner reads what is shared, insights included, and nothing private or sealed', async () => {
	const { a, b, ids } = await furnishCircle(server);
	const text = allText(await everyRead(b, ids));
	for (const mark of [
		markOf(a, 'seen'),
		markOf(b, 'private'),
		markOf(b, 'sealed'),
		'evidenceCount',
	]) {
		expect(text.includes(mark), mark).toBe(true);
	}
	for (const mark of [markOf(a, 'private'), markOf(a, 'sealed'), a.email])
		expect(text.includes(mark), mark).toBe(false);
});

test('an entry made private answers the partner exactly as a deleted one', async () => {
	const { a, b } = await server.pair();
	const [hidden, deleted] = [await a.write(), await a.write()];
	async function answers(entry, change) {
		const follower = followFeed(b);
		const own = await reply(b, entry, 'Sample reply');
		await follower.pull();
		b.signals.length = 0;
		await change();
		expect(await follower.pull()).toEqual([
			{ kind: 'entry', id: entry.id, record: null },
			{ kind: 'reply', id: own.params.id, record: null },
		]);
		const answer = { body: { to: entry.id, text: 'Sample edit' } };
		const body = { text: 'Mine now', visibility: 'private', dayKey: '2027-03-10' };
		const tries = [
			b.send('getEntry', { params: entry }),
			b.send('deleteEntry', { params: entry }),
			b.send('putEntry', { params: entry, body }),
			b.send('listReplies', { query: { to: entry.id } }),
			b.send('putReply', { ...own, ...answer }),
			b.send('putReply', { ...newItem(), ...answer }),
		];
		return [
			[...b.signals],
			(await Promise.all(tries)).map(({ statusCode, body }) => `${statusCode} ${body}`),
		];
	}
	expect(
		await answers(hidden, () => a.write({ visibility: 'private', baseVersion: 1 }, hidden.id)),
	).toEqual(await answers(deleted, () => a.call('deleteEntry', { params: deleted })));
});

test('opening an envelope, seeing a reply and watching a spin leave the partner’s feed as it was', async () => {
	const { a, b, ids } = await furnishCircle(server);
	const [own, partners] = [followFeed(a), followFeed(b)];
	await Promise.all([own.pull(), partners.pull()]);
	const { cursor } = partners;
	for (const id of ids)
		for (const name of [
			'openMemory',
			'openQuestion',
			'markReplySeen',
			'markLetterSeen',
			'markSpinSeen',
		] as const)
			await a.send(name, { params: { id } });
	expect(new Set((await own.pull()).map(({ kind }) => kind))).toEqual(
		new Set(['reveal', 'reply', 'letter', 'spin']),
	);
	expect([await partners.pull(), partners.cursor]).toEqual([[], cursor]);
});

test.each(['stayer', 'leaver'])(
	'the new partner of the %s can read nothing from before',
	async (who) => {
		const { a, b, ids, circleId } = await furnishCircle(server);
		await a.call('leaveCircle');
		const returning = who === 'stayer' ? b : a;
		await returning.call('updateMe', { body: { displayName: 'Sample name' } });
		const { b: newcomer } = await server.pair(returning);
		server.advance(5 * MINUTE_MS);
		await server.jobs.drain();
		const text =
			allText(await everyRead(newcomer, ids)) +
			allText(await everyRead(newcomer, ids, circleId));
		expect(text).not.toMatch(/(seen|sealed|private)[0-9a-f]{32}|evidenceCount|"value"/);
	},
);

test('after leaving, the leaver reads only their own words, and sealed texts never open', async () => {
	const { a, b, ids, circleId } = await furnishCircle(server);
	await a.call('leaveCircle');
	const reads = Object.entries(await everyRead(a, ids, circleId));
	const exported = allText(Object.fromEntries(reads.filter(([name]) => /^export/.test(name))));
	const leaverReads = Object.fromEntries(reads.filter(([name]) => !/^export/.test(name)));
	expect(allText(leaverReads)).not.toMatch(/(sealed[0-9a-f]{32}|evidenceCount)/);
	expect(allText(leaverReads) + exported).not.toMatch(
		new RegExp(`[a-z]${b.id.replaceAll('-', '')}`),
	);
	for (const audience of ['seen', 'sealed', 'private'])
		expect(exported).toContain(markOf(a, audience));

	const kept = allText(await everyRead(b, ids, circleId));
	expect(kept).toContain(markOf(a, 'seen'));
	expect(kept).not.toContain(markOf(a, 'sealed'));
});
