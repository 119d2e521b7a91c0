import { DAY_MS } from '@journal/core';
import { expect, test, vi } from 'vitest';

import { selectRefused } from '@/store/review/refused';

import { answer, ask, finish, startMemory } from '../../../server/src/test/reveal-steps';
import { useServer } from '../../../server/src/test/use-server';
import { queueOf, stateOf } from '../device/paired-devices';
import { restoring, revealOn, settle } from '../device/restoring';

const server = await useServer();
const { backUp, comeBack, pairWithPhones } = restoring(server);

test('a text that comes back second opens nothing until its author has been asked', async () => {
	const { a, b, mine } = await pairWithPhones();
	const [question, memory] = [await ask(a), await startMemory(a)];
	const backup = await backUp(mine);
	await answer(a, question, 'Lost answer');
	await finish(a, memory, 'Lost side');
	await backup.restore();
	const partner = await server.signIn(b.email);
	await answer(partner, question, 'Unasked', { mayReveal: false });
	await finish(partner, memory, 'Unasked');

	const author = await comeBack(mine, a);
	expect((await partner.send('sync')).body).not.toContain('Lost');
	expect(selectRefused(stateOf(mine))).toMatchObject([
		{ text: 'Lost answer', edit: { label: 'Review and send' } },
	]);
	expect(await author.call('getMemory', memory)).toMatchObject({
		stage: 'partner_ready',
		perspectives: { [a.id]: { text: 'Lost side', finishedAt: null } },
	});
	expect(stateOf(mine).copy.report?.missed).toEqual({ 'Memories to finish again': 1 });
	expect(stateOf(mine).copy.differences).toEqual([]);
});

test('a lost edit replaces an answer that the partner was asked about', async () => {
	const { a, b, mine } = await pairWithPhones();
	const question = await ask(a);
	await answer(a, question, 'First thought');
	const backup = await backUp(mine);
	await answer(a, question, 'Second thought');
	await backup.restore();
	const partner = await server.signIn(b.email);
	await answer(partner, question, 'Asked');
	await comeBack(mine, a);
	const { answers } = await partner.call('getQuestion', question);
	expect(answers[a.id]?.text).toBe('Second thought');
	expect(queueOf(mine)).toEqual([]);
});

test.each(['anew', 'after it was put back'])(
	'an answer that was read first and written %s is marked, though the other phone saw no reveal',
	async (how) => {
		const { a, b, mine, theirs } = await pairWithPhones();
		const question = await ask(a);
		await answer(a, question, 'Sample answer');
		await settle(mine);
		mine.setOnline(false);
		const backup = await backUp(theirs);
		await answer(b, question, 'Before reading');
		await backup.restore();
		if (how !== 'anew') await comeBack(theirs, b);
		await answer(await server.signIn(b.email), question, 'After reading');
		expect(
			(await (await server.signIn(a.email)).send('getQuestion', question)).body,
		).not.toContain('spansRestore');
		await comeBack(mine, a);
		expect(revealOn(mine, question.params.id)).toMatchObject({
			state: 'revealed',
			spansRestore: true,
		});
	},
);

test.each(['restore', 'rewind'] as const)(
	'after a %s, reveals come back on their own day, unmarked, and nothing is news',
	async (how) => {
		const { a, b, mine, theirs } = await pairWithPhones();
		const held = await ask(a);
		await answer(a, held, 'In the backup');
		const backup = await backUp(mine, theirs);
		const [memory, waiting] = [await startMemory(b), await ask(a)];
		await answer(a, waiting, 'Still waiting');
		await finish(a, memory, 'First');
		server.advance(DAY_MS);
		await finish(b, memory, 'Second');
		await answer(b, held, 'Since');
		const body = { kind: 'date_plan', title: 'Sample plan', date: '2027-04-01' } as const;
		await a.call('putEvent', { params: { id: crypto.randomUUID() }, body });
		const timesOn = async (person: typeof a) =>
			[await person.call('getMemory', memory), await person.call('getQuestion', held)].map(
				({ createdAt, revealedAt, revealedOn, spansRestore }) => [
					createdAt,
					revealedAt,
					revealedOn,
					spansRestore,
				],
			);
		const before = await timesOn(a);
		await backup[how]();

		server.advance(3 * DAY_MS);
		const record = vi.spyOn(server.ctx.notifier, 'record');
		const partner = await comeBack(theirs, b);
		const author = await comeBack(mine, a);
		await settle(theirs, mine);
		expect(await timesOn(author)).toEqual(before);
		const kinds = () =>
			record.mock.calls.map(([, { kind }]) => kind).filter((one) => one !== 'sign_in');
		expect(kinds()).toEqual([]);
		await answer(partner, waiting, 'This one is news');
		expect(kinds()).toEqual(['revealed']);
		record.mockRestore();
	},
);

test('an answer that comes back after two restores is not taken for a withdrawn one', async () => {
	const { a, b, mine, theirs } = await pairWithPhones();
	const question = await ask(a);
	const backup = await backUp(mine, theirs);
	await answer(a, question, 'Lost twice');
	await backup.restore();
	await answer(await comeBack(theirs, b), question, 'Lost once');
	await backup.restore();

	await comeBack(mine, a);
	await comeBack(theirs, b);
	expect(selectRefused(stateOf(theirs))).toMatchObject([{ text: 'Lost once' }]);
});
