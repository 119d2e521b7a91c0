import { randomUUID } from 'node:crypto';

import { todaysQuestion } from '@journal/core/prompts';
import { expect, test } from 'vitest';

import { selectRevealList } from '@/store/reveals/reveal-selectors';
import { revealStart } from '@/store/reveals/reveal-start';
import { answerPut, perspectivePut } from '@/store/reveals/reveal-writes';

import { useServer } from '../../../server/src/test/use-server';
import { loseReply, once } from '../device/faults';
import { deviceOf, queueOf } from '../device/paired-devices';
import type { TestDevice } from '../device/test-device';

const server = await useServer();

/** Asks today's question, as the device itself works it out. */
async function askTodays({ runtime }: TestDevice) {
	const state = runtime.store.getState();
	const circle = state.session.me!.circle!;
	const asked = selectRevealList(state, 'question').filter((one) => one.kind === 'question');
	const { prompt, askAs: id } = todaysQuestion(circle, '2027-03-10', asked)!;
	const start = { id, circleId: circle.id, text: prompt.text, promptId: prompt.id };
	await runtime.account().enqueue(revealStart, { kind: 'question', ...start });
	return { id, circleId: circle.id, topic: prompt.text, userId: state.session.me!.user.id };
}

test('both ask and answer today’s question offline, and it is one question', async () => {
	const { a, b } = await server.pair();
	const phones = [await deviceOf(server, a), await deviceOf(server, b)];
	const { today } = await a.call('getTodaysQuestion');
	for (const phone of phones) {
		phone.setOnline(false);
		const side = await askTodays(phone);
		const answer = { ...side, text: `By ${side.userId}`, mayReveal: true };
		await phone.runtime.account().enqueue(answerPut, answer, { base: 0 });
		await phone.launch();
		expect(selectRevealList(phone.runtime.store.getState(), 'question')).toMatchObject([
			{ id: today.askAs, text: today.prompt.text, stage: 'their_turn', isPending: true },
		]);
	}
	for (const phone of phones) phone.setOnline(true);
	await Promise.all(phones.map((phone) => phone.settle()));
	expect((await b.call('listQuestions')).items).toMatchObject([
		{
			state: 'revealed',
			answers: { [a.id]: { text: `By ${a.id}` }, [b.id]: { text: `By ${b.id}` } },
		},
	]);
});

test('a side written offline waits for its memory, also when the start has to be retried', async () => {
	const { a, circleId } = await server.pair();
	const phone = await deviceOf(server, a);
	phone.setOnline(false);
	const item = { id: randomUUID(), circleId };
	const { enqueue } = phone.runtime.account();
	await enqueue(revealStart, { ...item, kind: 'memory', text: 'The ferry', date: '2027-03-01' });
	await enqueue(perspectivePut, { ...item, userId: a.id, topic: 'The ferry', text: 'Cold' });
	await phone.settle();
	once(phone, 'PUT', () => Promise.reject(new Error('Lost')));
	phone.setOnline(true);
	await phone.settle(10_000);
	expect(queueOf(phone)).toEqual([]);
	expect((await a.call('listMemories')).items).toMatchObject([
		{ title: 'The ferry', perspectives: { [a.id]: { text: 'Cold' } } },
	]);
});

test('a removed prompt comes back when it is asked again, and not by a replay', async () => {
	const { a, b } = await server.pair();
	const phone = await deviceOf(server, a);
	once(phone, 'PUT', loseReply);
	const { id } = await askTodays(phone);
	await phone.settle(0);
	phone.kill();
	await a.call('removeQuestion', { params: { id } });
	await phone.launch();
	await phone.settle(10_000);
	expect([queueOf(phone), (await b.call('listQuestions')).items]).toEqual([[], []]);

	const partners = await deviceOf(server, b);
	await askTodays(partners);
	await partners.settle();
	await phone.settle();
	expect(selectRevealList(phone.runtime.store.getState(), 'question')).toMatchObject([
		{ id, askedBy: b.id },
	]);
});
