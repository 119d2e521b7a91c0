import { expect, test } from 'vitest';

import { everyRead, exportedFiles } from '../../test/every-read';
import { answer, ask, newItem, reply } from '../../test/reveal-steps';
import { useServer } from '../../test/use-server';

const server = await useServer();

const put = (by, item, to, text, extra = {}) =>
	by.outcome('putReply', { ...item, body: { to: to.id, text, ...extra } });
const listed = async (by, { id: to }) => (await by.call('listReplies', { query: { to } })).items;
const textsUnder = async (by, to) => (await listed(by, to)).map(({ text }) => text);
const noticesOf = (person) =>
	server.ctx.notifier.recorded.filter(({ userId }) => userId === person.id);

async function exported(person) {
	const files = await exportedFiles(person);
	return [...new Set((files['replies.json'] + files['replies.md']).match(/[AB]-[a-z]+/g))].sort();
}

test('replies stand in order of writing, also within one instant, and page', async () => {
	const { a, b } = await server.pair();
	const entry = await a.write();
	const texts = ['1', '2', '3', '4', '5', '6'];
	for (const [index, text] of texts.entries()) await reply(index % 2 ? a : b, entry, text);
	await put(b, newItem(), entry, 'offline', { writtenAt: '2020-01-01T00:00:00Z' });
	await put(b, newItem(), entry, 'fast clock', { writtenAt: '2100-01-01T00:00:00Z' });
	await reply(a, entry, 'last');
	const all = ['offline', ...texts, 'fast clock', 'last'];
	expect(await textsUnder(a, entry)).toEqual(all);

	const query = { to: entry.id, limit: 5 };
	const { nextCursor: cursor } = await b.call('listReplies', { query });
	const rest = await b.call('listReplies', { query: { ...query, cursor } });
	expect(rest).toMatchObject({ items: all.slice(5).map((text) => ({ text })), nextCursor: null });
});

test('only a shared entry or a reveal takes replies, and only fitting ones', async () => {
	const { a, b } = await server.pair();
	const { a: stranger } = await server.pair();
	const [shared, hidden] = [await a.write(), await a.write({ visibility: 'private' })];
	const question = await ask(a);
	await answer(a, question, 'One');
	const send = (by, to, text = 'Sample') => put(by, newItem(), to, text);
	expect(await send(a, hidden)).toBe('404 not_found');
	expect(await send(b, hidden)).toBe('404 not_found');
	expect(await send(stranger, shared)).toBe('404 not_found');
	expect(await send(a, question.params)).toBe('409 conflict');
	expect(await send(a, shared, ' \n')).toBe('400 invalid');
	expect(await send(a, shared, '😀'.repeat(10_001))).toBe('400 invalid');
	expect(await send(a, shared, '😀'.repeat(10_000))).toBe('200');
	await answer(b, question, 'Two');
	expect(await send(a, question.params)).toBe('200');
});

test('its author edits and deletes it, and a replay changes nothing', async () => {
	const { a, b } = await server.pair();
	const [entry, other] = [await a.write(), await a.write()];
	const item = await reply(b, entry, 'First');
	expect(await put(a, item, entry, 'Mine now')).toBe('403 forbidden');
	expect(await a.outcome('deleteReply', item)).toBe('403 forbidden');
	expect(await put(b, item, other, 'First')).toBe('409 conflict');
	expect(await put(b, item, entry, 'First', { baseVersion: 0 })).toBe('200');
	expect(await put(b, item, entry, 'Second', { baseVersion: 1 })).toBe('200');
	expect(await put(b, item, entry, 'Third', { baseVersion: 1 })).toBe('409 stale');
	expect(await b.outcome('deleteReply', { ...item, query: { baseVersion: 1 } })).toBe(
		'409 stale',
	);
	expect((await listed(a, entry)).map(({ version }) => version)).toEqual([undefined]);
	expect([await b.outcome('deleteReply', item), await b.outcome('deleteReply', item)]).toEqual([
		'204',
		'204',
	]);
	expect(await put(b, item, entry, 'Second')).toBe('409 deleted');
	expect(await listed(a, entry)).toEqual([]);
	expect(noticesOf(a).map(({ notice }) => notice)).toEqual([
		{ kind: 'reply', subject: 'entry', subjectId: entry.id },
	]);
});

test('seeing a reply clears its mark, and its author cannot tell', async () => {
	const { a, b } = await server.pair();
	const entry = await a.write();
	const item = await reply(b, entry, 'Sample');
	expect(await listed(a, entry)).toMatchObject([{ isNew: true }]);
	const before = await everyRead(b, [entry.id]);
	b.signals.length = 0;
	await a.call('markReplySeen', item);
	expect(await listed(a, entry)).toMatchObject([{ isNew: false }]);
	expect([await everyRead(b, [entry.id]), b.signals]).toEqual([before, []]);
});

test.each(['deleteEntry', 'makeEntryPrivate'])(
	'after %s the replies close for both, and each keeps their own in the export',
	async (route) => {
		const { a, b } = await server.pair();
		const entry = await a.write({ text: 'A-entry' });
		await reply(a, entry, 'A-reply');
		await reply(b, entry, 'B-reply');
		expect(await exported(b)).toEqual(['A-entry', 'A-reply', 'B-reply']);
		await a.call(route, { params: entry });
		for (const person of [a, b]) {
			const query = { to: entry.id };
			expect(await person.outcome('listReplies', { query })).toBe('404 not_found');
			expect((await person.send('sync')).body).not.toContain('-reply');
		}
		expect([await exported(a), await exported(b)]).toEqual([['A-reply'], ['B-reply']]);
	},
);

test('an entry that is shared again starts without replies', async () => {
	const { a, b } = await server.pair();
	const entry = await a.write();
	await reply(b, entry, 'Before');
	const { version } = await a.call('makeEntryPrivate', { params: entry });
	await a.write({ baseVersion: version }, entry.id);
	await reply(b, entry, 'After');
	expect(await textsUnder(a, entry)).toEqual(['After']);
});

test('a closed circle’s replies are read-only, and deleting an account takes only its own', async () => {
	const { a, b } = await server.pair();
	const [ofA, ofB] = [await a.write(), await b.write({ text: 'B-entry' })];
	await reply(a, ofB, 'A-reply');
	const own = await reply(b, ofB, 'B-reply');
	await reply(b, ofA, 'B-under');
	await a.call('leaveCircle');
	expect(await textsUnder(b, ofB)).toEqual(['A-reply', 'B-reply']);
	expect(await put(b, newItem(), ofB, 'Late')).toBe('409 circle_changed');
	expect(await put(b, own, ofB, 'Late')).toBe('409 circle_changed');
	expect(await b.outcome('deleteReply', own)).toBe('409 circle_changed');
	expect(await a.outcome('listReplies', { query: { to: ofB.id } })).toBe('404 not_found');
	expect(await exported(a)).toEqual(['A-reply']);

	await a.call('deleteMe');
	expect(await textsUnder(b, ofB)).toEqual(['B-reply']);
	expect(await exported(b)).toEqual(['B-entry', 'B-reply', 'B-under']);
	expect((await b.send('sync')).body).not.toMatch(/A-reply|B-under/);
});
