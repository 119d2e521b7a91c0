import { DAY_MS, replyIdOfNote, topicOf } from '@journal/core';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { defineWrite } from '@/store/engine/outbox/write-kind';
import { replyDraftKey, replyDraftSchema } from '@/store/replies/reply-draft';
import { selectRepliesTo, selectUnseenReplies } from '@/store/replies/reply-selectors';
import { replySeen } from '@/store/replies/reply-writes';
import { addReply, deleteReply, editReply } from '@/store/replies/save-reply';
import { withHeadings } from '@/store/reveals/reveal-groups';
import { selectRevealList } from '@/store/reveals/reveal-selectors';
import { selectWaitingCounts } from '@/store/reveals/waiting';
import { selectRefused } from '@/store/review/refused';

import { answer, ask, reply } from '../../../server/src/test/reveal-steps';
import { useServer } from '../../../server/src/test/use-server';
import {
	deviceOf,
	diskText,
	pickPhoto,
	queueOf,
	reconnect,
	stateOf,
	textsOf,
	write,
} from '../device/paired-devices';
import type { TestDevice } from '../device/test-device';

const server = await useServer();

const repliesOn = (device: TestDevice, to: string) => selectRepliesTo(stateOf(device), to);
const stored = async (person, to: string) =>
	textsOf((await person.call('listReplies', { query: { to } })).items);

async function underAnEntry() {
	const { a, b, circleId } = await server.pair();
	const { id: to } = await a.write();
	const thread = { to, circleId, subject: 'entry' } as const;
	return { a, b, to, thread, phone: await deviceOf(server, b) };
}

async function revealed(a, b, text?: string) {
	const item = await ask(a, text);
	for (const person of [a, b]) await answer(person, item, 'Sample');
	return item;
}

test('offline replies wait for their entry and its photo, and keep their order', async () => {
	const { a, b, circleId } = await server.pair();
	const phone = await deviceOf(server, a);
	phone.setOnline(false);
	const { id: to } = await write(phone, { photos: [await pickPhoto(phone)] });
	const texts = ['One', 'Two', 'Three'];
	for (const text of texts)
		await addReply(phone.runtime, { to, circleId, subject: 'entry' }, text);
	await phone.launch();
	expect(repliesOn(phone, to)).toMatchObject(texts.map((text) => ({ text, isPending: true })));
	await reconnect(phone);
	expect([await stored(b, to), queueOf(phone)]).toEqual([texts, []]);
});

test('an empty or over-long reply is refused with its reason', async () => {
	const { phone, thread } = await underAnEntry();
	const refusalOf = (text: string) =>
		addReply(phone.runtime, thread, text).catch((e) => e.message);
	expect(await refusalOf(' \n')).toBe('A reply can’t be empty.');
	expect(await refusalOf('x'.repeat(10_001))).toBe(
		'A reply is too long. Keep it to 10,000 characters.',
	);
});

test('a reply to what was just taken back keeps its words, and the others leave the device', async () => {
	const { a, phone, thread, to } = await underAnEntry();
	await reply(a, { id: to }, 'From the partner');
	await phone.settle();
	phone.setOnline(false);
	await addReply(phone.runtime, thread, 'Too late');
	await a.call('makeEntryPrivate', { params: { id: to } });
	await reconnect(phone);
	expect(selectRefused(stateOf(phone))).toMatchObject([
		{
			text: 'Too late',
			reason: 'What this replies to isn’t here any more.',
			canKeepPrivate: true,
		},
	]);
	expect(diskText(phone)).not.toContain('From the partner');
});

test('crossed edits are merged in the review, and a stale deletion is held', async () => {
	const { b, phone, thread, to } = await underAnEntry();
	await addReply(phone.runtime, thread, 'Start');
	await phone.settle();
	const shown = () => repliesOn(phone, to)[0]!;
	const params = { id: shown().id };
	const editElsewhere = (text: string) => b.call('putReply', { params, body: { to, text } });

	phone.setOnline(false);
	await editReply(phone.runtime, shown(), 'Start\nPhone');
	await editElsewhere('Tablet\nStart');
	await reconnect(phone);
	await selectRefused(stateOf(phone))[0]!.resend!.run(phone.runtime);
	await phone.settle();
	expect(await stored(b, to)).toEqual(['Tablet\nStart\nPhone']);

	phone.setOnline(false);
	await deleteReply(phone.runtime, shown());
	await editElsewhere('Tablet\nStart\nPhone\nMore');
	await reconnect(phone);
	const [held] = selectRefused(stateOf(phone));
	expect([held?.changes?.text, await stored(b, to)]).toEqual(['More', [shown().text]]);
	await held!.resend!.run(phone.runtime);
	await phone.settle();
	expect([await stored(b, to), queueOf(phone)]).toEqual([[], []]);
});

test('a nudge and a new reply count on the badge, and seeing a reply clears it on every device', async () => {
	const { a, b } = await server.pair();
	const [phone, tablet] = [await deviceOf(server, b), await deviceOf(server, b)];
	async function badge() {
		for (const device of [phone, tablet]) await device.settle();
		return selectWaitingCounts(stateOf(tablet)).questions;
	}
	const item = await ask(a);
	await answer(a, item, 'One');
	expect(await badge()).toBe(1);
	await a.call('nudgeQuestion', item);
	expect(await badge()).toBe(2);
	await answer(b, item, 'Two');
	const { params } = await reply(a, item.params, 'Sample');
	expect([await badge(), selectUnseenReplies(stateOf(phone)).size]).toEqual([1, 0]);
	await b.call('openQuestion', item);
	expect([await badge(), selectUnseenReplies(stateOf(phone)).get(item.params.id)]).toEqual([
		1, 1,
	]);
	await phone.runtime.account().enqueue(replySeen, params);
	expect(await badge()).toBe(0);
});

test('Together lists what waits, then new replies, then its past by month', async () => {
	const { a, b } = await server.pair();
	for (const text of ['Replied', 'March', 'April']) {
		if (text === 'April') server.advance(31 * DAY_MS);
		const item = await revealed(a, b, text);
		await b.call('openQuestion', item);
		if (text === 'Replied') await reply(a, item.params, 'Sample');
	}
	await ask(a, 'Open');
	const state = stateOf(await deviceOf(server, b));
	const options = { isReadOnly: false, unseenReplies: selectUnseenReplies(state) };
	const rows = withHeadings(selectRevealList(state, 'question'), options);
	expect(rows.map((row) => (typeof row === 'string' ? row : topicOf(row))).join()).toBe(
		'Your turn,Open,New replies,Replied,April 2027,April,March 2027,March',
	);
});

test('a note that 0.1.0 left queued becomes one reply, and its draft a reply’s draft', async () => {
	const { a, b, circleId } = await server.pair();
	const [unsent, alsoStored] = [await revealed(a, b), await revealed(a, b)];
	const phone = await deviceOf(server, a);
	phone.setOnline(false);
	const oldNote = defineWrite({
		name: 'reveal.note',
		schema: z.looseObject({ id: z.string() }),
		item: ({ id }) => `reveal:${id}`,
		send: async () => undefined,
		apply: {},
		unsent: () => ({ title: '', text: '' }),
	});
	const { enqueue, drafts } = phone.runtime.account();
	const note = { kind: 'question', circleId, topic: 'Where next?', text: 'Sample note' };
	for (const { params } of [unsent, alsoStored]) await enqueue(oldNote, { ...params, ...note });
	const to = alsoStored.params.id;
	// As the server's migration stores a note whose answer the device never got.
	await a.call('putReply', {
		params: { id: replyIdOfNote(to, a.id) },
		body: { to, text: note.text },
	});
	drafts.set(`note:${to}`, 'Half a thought');
	await drafts.flush();

	await phone.launch();
	await reconnect(phone);
	for (const { params } of [unsent, alsoStored])
		expect(await stored(b, params.id)).toEqual([note.text]);
	await phone.launch();
	const upgraded = phone.runtime.account().drafts;
	expect([queueOf(phone), upgraded.keys()]).toEqual([[], [replyDraftKey(to)]]);
	expect(upgraded.get(replyDraftKey(to), replyDraftSchema)).toEqual({ text: 'Half a thought' });
});
