import { randomUUID } from 'node:crypto';

import { LIMITS, type IdeaBody } from '@journal/core';
import { expect, test } from 'vitest';

import { edit, plan } from '../../test/events';
import { unzipped } from '../../test/every-read';
import type { Person } from '../../test/test-server';
import { useServer } from '../../test/use-server';

const server = await useServer();

const save = (who: Person, body: IdeaBody, id: string = randomUUID()) =>
	who.call('putIdea', { params: { id }, body });
const listed = async (who: Person, query = {}) => (await who.call('listIdeas', { query })).items;
const exported = async (who: Person, name: string) =>
	unzipped((await who.send('exportMe')).rawPayload)[name];

test('either partner adds, edits and deletes, and the list pages newest first', async () => {
	const { a, b } = await server.pair();
	const kite = await save(a, { title: 'Fly a kite', cost: 'free' });
	server.advance(1000);
	const soup = await save(b, { title: 'Make soup' });
	await save(b, { title: 'Fly two kites', notes: 'On the hill' }, kite.id);
	const first = await a.call('listIdeas', { query: { limit: 1 } });
	expect([...first.items, ...(await listed(a, { cursor: first.nextCursor }))]).toMatchObject([
		{ title: 'Make soup', cost: null },
		{ title: 'Fly two kites', notes: 'On the hill', cost: 'free', editedBy: b.id },
	]);
	await a.call('deleteIdea', { params: soup });
	await a.call('deleteIdea', { params: soup });
	expect(await b.outcome('putIdea', { params: soup, body: soup })).toBe('409 deleted');
	expect(await listed(b)).toHaveLength(1);
});

test('a replay changes nothing, and a stale edit or deletion is refused', async () => {
	const { a, b } = await server.pair();
	const params = await save(a, { title: 'Fly a kite', baseVersion: null });
	expect(await save(a, { title: 'Fly a kite', baseVersion: null }, params.id)).toEqual(params);
	const baseVersion = params.version;
	await save(b, { title: 'Make a kite', baseVersion }, params.id);
	for (const base of [null, baseVersion]) {
		const body = { title: 'Fly a kite', baseVersion: base };
		expect(await a.outcome('putIdea', { params, body })).toBe('409 stale');
	}
	expect(await a.outcome('deleteIdea', { params, query: { baseVersion } })).toBe('409 stale');
});

test.each([
	{ title: ' ' },
	{ title: 'x'.repeat(LIMITS.title + 1) },
	{ title: 'Kite', notes: 'x'.repeat(LIMITS.ideaNotes + 1) },
	{ title: 'Kite', cost: 'dear' },
])('bad input is refused, case %#', async (body) => {
	const { a } = await server.pair();
	expect(await a.outcome('putIdea', { params: { id: randomUUID() }, body })).toBe('400 invalid');
});

test('another couple cannot touch an idea, and nor can anyone once the circle has closed', async () => {
	const [{ a, b }, other] = [await server.pair(), await server.pair()];
	const params = await save(a, { title: 'Fly a kite' });
	const body = { title: 'Mine', baseVersion: params.version };
	expect(await other.a.outcome('putIdea', { params, body })).toBe('404 not_found');
	expect(await other.a.outcome('deleteIdea', { params })).toBe('404 not_found');
	await a.call('leaveCircle');
	for (const who of [a, b])
		expect(await who.outcome('putIdea', { params, body })).toBe('409 circle_changed');
	expect(await a.outcome('deleteIdea', { params })).toBe('404 not_found');
});

test('parting and deleting an account go by whose words they are', async () => {
	const { a, b, circleId } = await server.pair();
	const joint = await save(a, { title: 'alder1', notes: 'alder2' });
	await save(b, { title: 'alder1', notes: 'alder2\nbirch1' }, joint.id);
	await save(a, { title: 'alder3' });
	server.advance(1000);
	await save(b, { title: '# birch2', setting: 'out' });
	expect(await exported(b, 'ideas.md')).toContain('## \\# birch2\n\nOut');

	await a.call('leaveCircle');
	const own = (await exported(a, 'ideas.json')).match(/(alder|birch)\d/g);
	expect(own.sort()).toEqual(['alder1', 'alder2', 'alder3']);
	await a.call('deleteMe');
	expect(await listed(b, { circleId })).toMatchObject([
		{ title: '# birch2' },
		{ title: 'An idea', notes: 'birch1' },
	]);
	const rows = server.ctx.db.selectFrom('ideas').selectAll().where('circle_id', '=', circleId);
	expect(JSON.stringify(await rows.execute())).not.toContain('alder');
});

test('a plan remembers its idea through an edit that leaves it out', async () => {
	const { a, b } = await server.pair();
	const made = await plan(a, { ideaId: 'build-blanket-fort' });
	expect(await edit(b, made, { title: 'Fort' })).toMatchObject({ ideaId: 'build-blanket-fort' });
});
