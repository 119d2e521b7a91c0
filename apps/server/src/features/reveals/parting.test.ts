import { expect, test } from 'vitest';

import { exportedFiles } from '../../test/every-read';
import { answer, ask, draft, finish, newItem, startMemory } from '../../test/reveal-steps';
import { useServer } from '../../test/use-server';

const server = await useServer();

async function exported(person) {
	const files = await exportedFiles(person);
	const names = ['memories.json', 'memories.md', 'questions.json', 'questions.md'];
	const texts = names.map((name) => files[name]);
	return { files, words: [...new Set(texts.join().match(/[AB]-[a-z]+/g))].sort() };
}

/** Each text is marked with its author. */
async function writtenCircle() {
	const { a, b, circleId } = await server.pair();
	const opened = await startMemory(a, 'A-title');
	await finish(a, opened, 'A-opened');
	await finish(b, opened, 'B-opened');
	const sealed = await startMemory(b, 'B-title');
	await finish(a, sealed, 'A-sealed');
	await draft(b, sealed, 'B-draft');
	const question = await ask(a, 'A-wording');
	await answer(b, question, 'B-sealed');
	const untouched = await ask(a, 'A-untouched');
	return { a, b, circleId, opened, sealed, question, untouched };
}

test('an export holds what its owner wrote or may read, and no sealed text', async () => {
	const { a, b } = await writtenCircle();
	const shared = 'A-opened A-title A-untouched A-wording B-opened B-title'.split(' ');
	expect((await exported(a)).words).toEqual([...shared, 'A-sealed'].sort());
	expect((await exported(b)).words).toEqual([...shared, 'B-draft', 'B-sealed'].sort());
});

test('a draft in a removed memory is in its author’s export, as text', async () => {
	const { a, b } = await server.pair();
	const item = await startMemory(a, 'A-title');
	await draft(b, item, 'B-draft <b>\n# loud');
	await a.call('removeMemory', item);
	expect((await exported(a)).words).toEqual([]);
	expect((await exported(b)).files['memories.md']).toContain('B-draft \\<b\\>  \n\\# loud');
});

test('a closed circle is read-only, and what was sealed stays sealed', async () => {
	const { a, b, circleId, opened, sealed, question } = await writtenCircle();
	await a.call('leaveCircle');
	expect(await finish(b, sealed)).toBe('409 circle_changed');
	expect(await b.outcome('withdrawAnswer', question)).toBe('409 circle_changed');
	expect(await answer(a, question, 'A-late')).toBe('404 not_found');
	expect(await a.outcome('getMemory', opened)).toBe('404 not_found');

	const kept = await b.send('listMemories', { query: { circleId } });
	expect(kept.body).toContain('A-opened');
	expect(kept.body).not.toContain('A-sealed');
	expect(await b.call('getWaitingCounts')).toEqual({ memories: 0, questions: 0 });
	expect((await exported(b)).words).toEqual(expect.arrayContaining(['B-draft', 'B-sealed']));
	expect((await exported(a)).words.join()).toBe(
		'A-opened,A-sealed,A-title,A-untouched,A-wording',
	);
});

test('new partner: after pairing again, they can read nothing from before', async () => {
	const { a, b, circleId, opened, question } = await writtenCircle();
	await a.call('leaveCircle');
	const { b: c } = await server.pair(b);
	expect((await c.call('listMemories')).items).toEqual([]);
	expect(await c.outcome('listQuestions', { query: { circleId } })).toBe('404 not_found');
	expect(await c.outcome('getMemory', opened)).toBe('404 not_found');
	expect(await answer(c, question, 'C-peek')).toBe('404 not_found');
	expect((await exported(c)).words).toEqual([]);
});

test('deleting an account takes its texts, titles and wording, and only those', async () => {
	const { a, b, opened, question, untouched } = await writtenCircle();
	const fromLibrary = newItem();
	const { text } = await a.call('putQuestion', {
		...fromLibrary,
		body: { promptId: 'dreams-001' },
	});
	await answer(b, fromLibrary, 'B-dream');
	await a.call('deleteMe');

	const rows = await server.ctx.db
		.selectFrom('reveals')
		.leftJoin('reveal_sides', 'reveal_id', 'id')
		.selectAll()
		.where('created_by', 'in', [a.id, b.id])
		.execute();
	expect(JSON.stringify(rows)).not.toMatch(/A-[a-z]/);
	expect((await exported(b)).words.join()).toBe('B-draft,B-dream,B-opened,B-sealed,B-title');
	const memory = await b.call('getMemory', opened);
	expect([memory.title, Object.keys(memory.perspectives)]).toEqual(['A memory', [b.id]]);
	expect((await b.call('getQuestion', question)).text).toBe('A question');
	expect((await b.call('getQuestion', fromLibrary)).text).toBe(text);
	expect(await b.outcome('getQuestion', untouched)).toBe('404 not_found');
});
