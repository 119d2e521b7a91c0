import { LIMITS } from '@journal/core';
import { describe, expect, test } from 'vitest';

import { answer, ask, draft, finish, newItem, startMemory } from '../../test/reveal-steps';
import { useServer } from '../../test/use-server';

const server = await useServer();

const noticesOf = (person) =>
	server.ctx.notifier.recorded
		.filter(({ userId }) => userId === person.id)
		.map(({ notice }) => notice.kind);

describe('a memory', () => {
	test('acceptance 5: one finishes and the other sees no text; both finish and both show', async () => {
		const { a, b } = await server.pair();
		const item = await startMemory(a);
		await finish(a, item, 'Rain on the deck');
		const waiting = await b.call('getMemory', item);
		expect(waiting).toMatchObject({ state: 'open', stage: 'partner_ready' });
		expect(waiting.perspectives).toEqual({ [a.id]: { finishedAt: expect.any(String) } });

		await finish(b, item, 'Chips at midnight');
		const { state, perspectives, ownVersion: version } = await a.call('getMemory', item);
		expect(state).toBe('revealed');
		expect(perspectives[a.id]).toMatchObject({ text: 'Rain on the deck', version });
		expect(perspectives[b.id]).toEqual({
			text: 'Chips at midnight',
			finishedAt: expect.any(String),
		});
		expect([noticesOf(a), noticesOf(b)]).toEqual([['revealed'], ['your_turn']]);
	});

	test('a draft resumes on another device, and the later of two edits is stale', async () => {
		const { a } = await server.pair();
		const item = await startMemory(a);
		await draft(a, item, 'From the phone', { baseVersion: 0 });
		const tablet = await server.signIn(a.email);
		const { perspectives, ownVersion: baseVersion } = await tablet.call('getMemory', item);
		expect(perspectives[a.id]).toEqual({
			text: 'From the phone',
			version: baseVersion,
			finishedAt: null,
		});
		expect(await draft(tablet, item, 'From the tablet', { baseVersion })).toBe('200');
		expect(await draft(a, item, 'From the phone again', { baseVersion })).toBe('409 stale');
		expect(await a.outcome('finishMemory', { ...item, body: { baseVersion } })).toBe(
			'409 stale',
		);
	});

	test('an empty text cannot be finished, and a finished one cannot change', async () => {
		const { a } = await server.pair();
		const item = await startMemory(a);
		expect(await finish(a, item)).toBe('400 invalid');
		expect(await finish(a, item, ' \u200b\n')).toBe('400 invalid');
		await finish(a, item, 'Done');
		expect(await draft(a, item, 'Undone')).toBe('409 locked');
		expect(await a.outcome('finishMemory', { ...item, body: { text: 'No' } })).toBe(
			'409 locked',
		);
	});

	test('title and date freeze at the first finish, not at a draft', async () => {
		const { a, b } = await server.pair();
		const item = await startMemory(a);
		const retitle = (title, date = '2026-08-01') =>
			a.outcome('putMemory', { ...item, body: { title, date } });
		await draft(b, item, 'Thinking');
		expect(await retitle('The day ferry')).toBe('200');
		await finish(b, item);
		expect(await retitle('The bus')).toBe('409 locked');
		expect(await retitle('The day ferry', '2026-08-02')).toBe('409 locked');
		expect(await retitle('The day ferry')).toBe('200');
	});

	test('a date that has not come is refused, at the start and as a change', async () => {
		const { a } = await server.pair();
		const body = { title: 'The night ferry', date: '2099-01-01' };
		for (const item of [newItem(), await startMemory(a)])
			expect(await a.outcome('putMemory', { ...item, body })).toBe('400 invalid');
	});

	test('it joins the Timeline on the day of the reveal, in the last finisher’s zone', async () => {
		const { a, b } = await server.pair();
		await b.call('updateMe', { body: { timeZone: 'Pacific/Auckland' } });
		const item = await startMemory(a);
		await finish(a, item, 'One');
		expect((await a.call('getTimeline')).items).toEqual([]);
		await finish(b, item, 'Two');

		for (const person of [a, b]) {
			expect((await person.call('getTimeline')).items).toMatchObject([
				{ dayKey: '2027-03-11', memories: [{ ...item.params, title: 'The night ferry' }] },
				{ dayKey: '2026-08-01', memories: [item.params] },
			]);
			const day = await person.call('getDay', { params: { dayKey: '2027-03-11' } });
			expect(day.memories).toEqual([await person.call('getMemory', item)]);
		}
	});

	test('removing it leaves the partner their draft, and the remover no sign of one', async () => {
		const { a, b } = await server.pair();
		const item = await startMemory(a);
		await draft(b, item, 'Half a thought');
		expect(await b.outcome('removeMemory', item)).toBe('403 forbidden');
		expect(await a.outcome('removeMemory', item)).toBe('204');
		expect(await a.outcome('getMemory', item)).toBe('404 not_found');
		expect((await a.call('listMemories')).items).toEqual([]);
		expect((await b.call('listMemories')).items).toMatchObject([
			{ state: 'removed', perspectives: { [b.id]: { text: 'Half a thought' } } },
		]);
		const again = { ...item, body: { title: 'The night ferry', date: '2026-08-01' } };
		expect(await a.outcome('putMemory', again)).toBe('409 deleted');
		expect(await a.outcome('removeMemory', item)).toBe('204');
		expect(await finish(b, item)).toBe('409 deleted');

		a.signals.length = 0;
		expect(await b.outcome('removeMemory', item)).toBe('204');
		expect((await b.call('listMemories')).items).toEqual([]);
		expect(a.signals).toEqual([]);
	});
});

describe('a question', () => {
	test('acceptance 6: the partner sees that I answered, and what only after answering', async () => {
		const { a, b } = await server.pair();
		const item = await ask(a);
		await answer(b, item, 'Lisbon');
		const waiting = await a.call('getQuestion', item);
		expect(waiting.answers).toEqual({ [b.id]: { answeredAt: expect.any(String) } });
		const revealed = await a.call('putAnswer', { ...item, body: { text: 'Home' } });
		expect(revealed).toMatchObject({
			state: 'revealed',
			answers: { [a.id]: { text: 'Home' }, [b.id]: { text: 'Lisbon' } },
		});
	});

	test('early reveal: one space is refused and reveals nothing', async () => {
		const { a, b } = await server.pair();
		const item = await ask(a);
		await answer(a, item, 'Lisbon');
		for (const blank of [' ', '', '\u2800\u200d'])
			expect(await answer(b, item, blank)).toBe('400 invalid');
		expect((await b.send('getQuestion', item)).body).not.toContain('Lisbon');
	});

	test('peek and change: after reading, an edit, a withdrawal, a pass and a removal are refused', async () => {
		const { a, b } = await server.pair();
		const item = await ask(b);
		await answer(a, item, 'Lisbon');
		await answer(b, item, 'x');
		expect(await answer(b, item, 'Lisbon too')).toBe('409 locked');
		for (const route of ['withdrawAnswer', 'passQuestion', 'removeQuestion'] as const)
			expect(await b.outcome(route, item)).toBe('409 locked');
		expect(await answer(b, item, 'x', { baseVersion: 0 })).toBe('200');
	});

	test('with mayReveal false, an answer that would open both is refused and not stored', async () => {
		const { a, b } = await server.pair();
		const item = await ask(a);
		expect(await answer(a, item, 'Lisbon', { mayReveal: false })).toBe('200');
		expect(await answer(b, item, 'Home', { mayReveal: false })).toBe('409 would_reveal');
		expect(await b.call('getQuestion', item)).toMatchObject({
			state: 'pending',
			ownVersion: 0,
		});
	});

	test('a withdrawn answer opens nothing, and its late replay does not bring it back', async () => {
		const { a, b } = await server.pair();
		const item = await ask(a);
		await answer(a, item, 'Lisbon', { baseVersion: 0 });
		expect((await a.call('withdrawAnswer', item)).answers).toEqual({});
		expect(await answer(a, item, 'Lisbon', { baseVersion: 0 })).toBe('409 stale');
		await answer(a, item, 'Porto');
		await a.call('withdrawAnswer', item);
		const after = await b.call('putAnswer', { ...item, body: { text: 'Home' } });
		expect([after.state, Object.keys(after.answers)]).toEqual(['pending', [b.id]]);
		expect(noticesOf(b)).toEqual(['your_turn']);
		expect(await a.outcome('removeQuestion', item)).toBe('409 locked');
	});

	test('a pass closes it unrevealed', async () => {
		const { a, b } = await server.pair();
		const item = await ask(a);
		await answer(a, item, 'Lisbon');
		expect((await b.call('passQuestion', item)).state).toBe('passed');
		expect(await answer(b, item, 'Home')).toBe('409 conflict');
		expect((await b.send('listQuestions')).body).not.toContain('Lisbon');
		expect((await a.call('getQuestion', item)).answers[a.id]?.text).toBe('Lisbon');
	});

	test('bad input gets a clear message', async () => {
		const { a } = await server.pair();
		const message = async (route, input) => (await a.send(route, input)).json().error.message;
		const asking = (body) => message('putQuestion', { ...newItem(), body });
		expect(await asking({ promptId: 'dreams-999' })).toMatch(/isn’t in the library/);
		expect(await asking({})).toMatch(/pick a prompt or write/);
		expect(await asking({ text: '  ' })).toMatch(/can’t be empty/);
		expect(await asking({ text: '?'.repeat(301) })).toMatch(/300 characters/);

		const item = await ask(a, '😀'.repeat(300));
		const longest = `${'a'.repeat(LIMITS.sealedText - 7)}👨‍👩‍👧‍👦`;
		const saved = await a.call('putAnswer', { ...item, body: { text: longest } });
		expect(saved.answers[a.id]?.text).toBe(longest);
		expect(await message('putAnswer', { ...item, body: { text: `${longest}a` } })).toMatch(
			/10,000 characters/,
		);
		expect(await a.outcome('listQuestions', { query: { cursor: 'nonsense' } })).toBe(
			'400 invalid',
		);
		expect(await a.outcome('getMemory', item)).toBe('404 not_found');
		expect(await finish(a, item)).toBe('404 not_found');
	});
});

describe('around the reveal', () => {
	test('only the one who waits may nudge, and once', async () => {
		const { a, b } = await server.pair();
		const item = await ask(a);
		expect(await a.outcome('nudgeQuestion', item)).toBe('409 conflict');
		await answer(a, item, 'Lisbon');
		expect(await b.outcome('nudgeQuestion', item)).toBe('409 conflict');
		await a.call('nudgeQuestion', item);
		await a.call('nudgeQuestion', item);
		expect(noticesOf(b)).toEqual(['your_turn', 'nudge']);
		expect(server.ctx.notifier.recorded.at(-1)?.notice).toEqual({
			kind: 'nudge',
			subject: 'question',
			subjectId: item.params.id,
		});
	});

	test('each opens their own envelope, on all their devices, unseen by the other', async () => {
		const { a, b } = await server.pair();
		const item = await ask(a);
		expect(await a.outcome('openQuestion', item)).toBe('409 conflict');
		await answer(a, item, 'One');
		await answer(b, item, 'Two');
		b.signals.length = 0;
		await a.call('openQuestion', item);
		const tablet = await server.signIn(a.email);
		expect((await tablet.call('getQuestion', item)).stage).toBe('done');
		expect((await b.call('getQuestion', item)).stage).toBe('sealed');
		expect(b.signals).toEqual([]);
	});

	test('what waits on me is counted and listed first, across pages', async () => {
		const { a, b } = await server.pair();
		for (const steps of ['ab', 'b', '', 'a', 'abo', 'abo']) {
			server.advance(1000);
			const item = await ask(a, `Steps ${steps}`);
			if (steps.includes('a')) await answer(a, item, 'One');
			if (steps.includes('b')) await answer(b, item, 'Two');
			if (steps.includes('o')) await a.call('openQuestion', item);
		}
		await startMemory(b);
		const first = await a.call('listQuestions', { query: { limit: 5 } });
		const rest = await a.call('listQuestions', { query: { cursor: first.nextCursor } });
		const all = [...first.items, ...rest.items];
		expect(all.map(({ stage }) => stage).join()).toBe(
			'sealed,partner_ready,your_turn,their_turn,done,done',
		);
		expect(all[4].createdAt > all[5].createdAt).toBe(true);
		expect(rest.nextCursor).toBeNull();
		expect(await a.call('getWaitingCounts')).toEqual({ memories: 1, questions: 3 });
	});

	test('outside the circle an item does not exist, and alone nothing can be started', async () => {
		const [{ a }, { a: outsider }] = [await server.pair(), await server.pair()];
		const item = await ask(a);
		const body = { text: 'Mine now' };
		for (const route of ['getQuestion', 'putQuestion', 'putAnswer', 'removeQuestion'] as const)
			expect(await outsider.outcome(route, { ...item, body })).toBe('404 not_found');
		const alone = await server.signIn();
		expect(await alone.outcome('putQuestion', { ...newItem(), body })).toBe('403 not_paired');
		expect(await answer(a, item, 'Hm', { circleId: newItem().params.id })).toBe(
			'409 circle_changed',
		);
	});
});
