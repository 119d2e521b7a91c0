import { randomUUID } from 'node:crypto';

import { textBy } from '@journal/core';
import { describe, expect, test } from 'vitest';

import { selectCouple } from '@/store/circles/couple';
import { deleteEntry } from '@/store/entries/save-entry';
import { selectReveals } from '@/store/reveals/reveal-selectors';
import { revealView } from '@/store/reveals/reveal-view';
import { saveSidePhoto } from '@/store/reveals/side-draft';
import { selectRefused } from '@/store/review/refused';

import { finish, reply, startMemory } from '../../../server/src/test/reveal-steps';
import type { Person } from '../../../server/src/test/test-server';
import { useServer } from '../../../server/src/test/use-server';
import { exportOf } from '../device/export-of';
import {
	deviceOf,
	diskText,
	onServer,
	pickPhoto,
	queueOf,
	shown,
	stateOf,
	textsOf,
	write,
} from '../device/paired-devices';
import { expectHealed, restoring, revealOn, settle } from '../device/restoring';
import type { TestDevice } from '../device/test-device';

const server = await useServer();
const { backUp, comeBack, pairWithPhones } = restoring(server);

const repliesOn = async (person: Person, { id: to }: { id: string }) =>
	textsOf((await person.call('listReplies', { query: { to } })).items);
const newId = () => ({ id: randomUUID() });

describe.each(['restore', 'rewind'] as const)('after a %s', (how) => {
	test('each phone puts back what its owner wrote, deleted and made private, and no more', async () => {
		const { a, b, mine, theirs } = await pairWithPhones();
		const [edited, deleted, hidden] = [
			await a.write(),
			await a.write({ text: 'Deleted' }),
			await a.write({ text: 'Hidden' }),
		];
		const [plan, cancelled] = [newId(), newId()];
		const body = { kind: 'date_plan', title: 'Sample plan', date: '2027-04-01' } as const;
		await b.call('putEvent', { params: cancelled, body });
		const backup = await backUp(mine, theirs);
		await a.write({ text: 'Edited', baseVersion: edited.version }, edited.id);
		await a.call('deleteEntry', { params: deleted });
		await a.call('makeEntryPrivate', { params: hidden });
		await write(mine, { text: 'New', photos: [await pickPhoto(mine)] });
		await a.call('putMood', { params: { dayKey: '2027-03-10' }, body: { value: 8 } });
		await a.call('putEvent', { params: plan, body });
		await a.call('deleteEvent', { params: cancelled });
		await b.write({ text: 'Theirs' });
		await backup[how]();

		const partner = await comeBack(theirs, b);
		expect(textsOf(shown(theirs)).sort()).toEqual(['Edited', 'New', 'Theirs']);
		expect(textsOf(await onServer(partner))).not.toContain('New');
		expect(await partner.outcome('getEvent', { params: plan })).toBe('404 not_found');

		const author = await comeBack(mine, a);
		const entries = await onServer(partner);
		expect(textsOf(entries).sort()).toEqual(['Edited', 'New', 'Theirs']);
		const [photo] = entries.flatMap(({ photos }) => photos);
		expect((await server.app.inject(photo!.url)).statusCode).toBe(200);
		expect(textsOf(await onServer(author, 'private'))).toEqual(['Hidden']);
		expect(await partner.call('getEvent', { params: plan })).toMatchObject({ createdBy: a.id });
		expect(stateOf(mine).copy.report?.counts).toEqual({
			Entries: 2,
			Deletions: 1,
			'Entries made private': 1,
			Moods: 1,
			'Plans and dates': 1,
		});
		await expectHealed(mine, author);
		await expectHealed(theirs, partner);
		expect(stateOf(theirs).copy.differences).toEqual([]);
	});

	test('an edit that waited offline follows the words that it was made from', async () => {
		const { a, mine } = await pairWithPhones();
		const { id, version } = await a.write();
		const backup = await backUp(mine);
		const lost = await a.write({ text: 'Lost', baseVersion: version }, id);
		await backup[how]();
		await write(mine, { id, text: 'Lost, and more' }, { base: lost.version });
		const author = await comeBack(mine, a);
		expect(textsOf(await onServer(author))).toEqual(['Lost, and more']);
		await expectHealed(mine, author);
	});

	test('an edit never overwrites what was written after it, whatever its version', async () => {
		const { a, mine } = await pairWithPhones();
		const { id, version } = await a.write();
		const backup = await backUp(mine);
		const lost = await a.write({ text: 'Lost', baseVersion: version }, id);
		await backup[how]();
		await write(mine, { id, text: 'Lost, and more' }, { base: lost.version });
		await (await server.signIn(a.email)).write({ text: 'Since', baseVersion: version }, id);
		expect(textsOf(await onServer(await comeBack(mine, a)))).toEqual(['Since']);
		expect(textsOf(selectRefused(stateOf(mine)))).toContain('Lost, and more');
	});

	test('a write that was taken, but lost before the phone pulled it, is sent again', async () => {
		const { a, mine } = await pairWithPhones();
		const backup = await backUp();
		mine.network = (request, deliver) =>
			request.url.endsWith('/sync') ? Promise.reject(new Error('Cut')) : deliver();
		await write(mine, { text: 'Taken' });
		await mine.settle();
		expect(queueOf(mine)).toMatchObject([{ status: 'sent' }]);
		mine.setOnline(false);
		await backup[how]();
		mine.network = (_request, deliver) => deliver();
		expect(textsOf(await onServer(await comeBack(mine, a)))).toEqual(['Taken']);
	});

	test('a reveal stays as it was seen until both phones have put it back', async () => {
		const { a, b, mine, theirs } = await pairWithPhones();
		const backup = await backUp(mine, theirs);
		const [question, memory] = [newId(), newId()];
		await a.call('putQuestion', { params: question, body: { text: 'Sample question' } });
		await b.call('putMemory', {
			params: memory,
			body: { title: 'Sample memory', date: '2027-01-01' },
		});
		for (const person of [a, b]) {
			await person.call('putAnswer', { params: question, body: { text: `By ${person.id}` } });
			await person.call('finishMemory', {
				params: memory,
				body: { text: `By ${person.id}` },
			});
		}
		await b.call('openQuestion', { params: question });
		await reply(b, question, 'Sample reply');
		await backup[how]();

		const partner = await comeBack(theirs, b);
		expect(textBy(revealOn(theirs, question.id)!, a.id)?.text).toBe(`By ${a.id}`);
		expect(await partner.outcome('getQuestion', { params: question })).toBe('404 not_found');
		const asker = await comeBack(mine, a);
		await settle(theirs, mine);
		expect(await partner.call('getQuestion', { params: question })).toMatchObject({
			stage: 'done',
			askedBy: a.id,
		});
		expect(await repliesOn(asker, question)).toEqual(['Sample reply']);
		expect(await asker.call('getMemory', { params: memory })).toMatchObject({
			stage: 'sealed',
		});
		await expectHealed(mine, asker);
		await expectHealed(theirs, partner);
	});

	test('replies are put back as they were, and one that only closed stays in the export', async () => {
		const { a, b, mine, theirs } = await pairWithPhones();
		const [kept, hidden] = [await a.write(), await a.write()];
		const [edited, deleted] = [await reply(b, kept, 'Old'), await reply(b, kept, 'Regretted')];
		await reply(b, hidden, 'Closed');
		await settle(mine, theirs);
		const backup = await backUp(mine, theirs);
		await b.call('putReply', { ...edited, body: { to: kept.id, text: 'Edited' } });
		await b.call('deleteReply', deleted);
		await a.call('makeEntryPrivate', { params: hidden });
		const added = await a.write();
		await reply(b, added, 'First');
		await reply(a, added, 'Second');
		await backup[how]();

		const partner = await comeBack(theirs, b);
		const author = await comeBack(mine, a);
		await settle(theirs, mine);
		expect(await repliesOn(author, kept)).toEqual(['Edited']);
		expect(await repliesOn(author, added)).toEqual(['First', 'Second']);
		expect((await partner.send('exportUnsynced')).body).toContain('Closed');
		await expectHealed(mine, author);
		await expectHealed(theirs, partner);
	});

	test('a side’s photo is put back before the side is finished again', async () => {
		const { a, mine } = await pairWithPhones();
		const backup = await backUp(mine);
		const item = await startMemory(a);
		await settle(mine);
		const memory = selectReveals(stateOf(mine)).get(item.params.id)!;
		const view = revealView(memory, selectCouple(stateOf(mine)));
		await saveSidePhoto(mine.runtime, view, await pickPhoto(mine));
		await settle(mine);
		await finish(a, item, 'Sample side');
		await backup[how]();

		const author = await comeBack(mine, a);
		expect((await author.call('getMemory', item)).perspectives[a.id]).toMatchObject({
			finishedAt: expect.any(String),
			photo: { width: 48 },
		});
		await expectHealed(mine, author);
	});

	test('whoever left leaves again, after taking back what they took back', async () => {
		const { a, b, mine, theirs } = await pairWithPhones();
		const [deleted, hidden] = [await a.write(), await a.write({ text: 'Hidden' })];
		await a.write({ text: 'Stays' });
		const backup = await backUp(mine, theirs);
		await a.call('deleteEntry', { params: deleted });
		await a.call('makeEntryPrivate', { params: hidden });
		await settle(mine);
		await a.call('leaveCircle');
		const newPhone = await deviceOf(server, a);
		await settle(newPhone);
		newPhone.setOnline(false);
		await backup[how]();

		const leaver = await comeBack(mine, a);
		await comeBack(newPhone, a);
		const stayer = await comeBack(theirs, b);
		expect((await leaver.call('getMe')).circle).toBeNull();
		expect(textsOf(shown(theirs))).toEqual(['Stays']);
		expect(textsOf(shown(mine, 'private'))).toEqual(['Hidden']);
		await expectHealed(mine, leaver);
		await expectHealed(theirs, stayer);
	});
});

test('what was shared and taken back since the backup leaves a partner who had not heard', async () => {
	const { a, b, mine, theirs } = await pairWithPhones();
	const [subject, once] = [await b.write(), await a.write({ visibility: 'private' })];
	const tablet = await deviceOf(server, a);
	const backup = await backUp(mine, theirs, tablet);
	const [deleted, hidden, said] = [
		await a.write({ text: 'Regret: deleted' }),
		await a.write({ text: 'Regret: hidden' }),
		newId(),
	];
	await a.write({ text: 'Regret: shared once', baseVersion: once.version }, once.id);
	await a.call('putReply', { params: said, body: { to: subject.id, text: 'Regret: said' } });
	await settle(mine, theirs, tablet);
	[theirs, tablet].forEach((phone) => phone.setOnline(false));
	await a.call('deleteEntry', { params: deleted });
	for (const params of [hidden, once]) await a.call('makeEntryPrivate', { params });
	await a.call('deleteReply', { params: said });
	await backup.restore();

	const partner = await comeBack(theirs, b);
	expect(diskText(theirs)).toContain('Regret');
	await comeBack(mine, a);
	await expectHealed(theirs, partner);
	expect(diskText(theirs)).not.toContain('Regret');
	// A second device that never heard of it shares no entry again.
	await comeBack(tablet, a);
	expect(textsOf(await onServer(partner))).toEqual([subject.text]);
});

test('a deletion that finds its item lost still reaches the partner, unless that was private', async () => {
	const { b, a, mine, theirs } = await pairWithPhones();
	const backup = await backUp(theirs);
	mine.network = (request, deliver) =>
		request.url.includes('/sync') ? Promise.reject(new Error('Dropped')) : deliver();
	await write(mine, { text: 'Regret' });
	const secret = await write(mine, { visibility: 'private' });
	await mine.settle();
	mine.setOnline(false);
	for (const entry of [...shown(mine), ...shown(mine, 'private')])
		await deleteEntry(mine.runtime, entry);
	await backup.restore();
	mine.network = (_request, deliver) => deliver();

	const partner = await comeBack(theirs, b);
	expect(textsOf(shown(theirs))).toEqual(['Regret']);
	await comeBack(mine, a);
	await expectHealed(theirs, partner);
	expect(diskText(theirs)).not.toContain(secret.id);
});

test('the words of a partner who deletes their account go, also those that the server lost', async () => {
	const { a, b, theirs } = await pairWithPhones();
	const backup = await backUp(theirs);
	const params = newId();
	await a.write({ text: 'Erased: entry' });
	await b.call('putQuestion', { params, body: { text: 'Sample question' } });
	await a.call('putAnswer', { params, body: { text: 'Erased: answer' } });
	await b.call('putAnswer', { params, body: { text: 'My own answer' } });
	await backup.restore();
	await comeBack(theirs, b);
	expect(diskText(theirs)).toContain('Erased');

	await (await server.signIn(a.email)).call('deleteMe');
	await server.jobs.drain();
	await settle(theirs);
	expect(diskText(theirs)).not.toContain('Erased');
	expect(diskText(theirs)).toContain('My own answer');
});

test('lost words are kept though their entry is deleted by someone who never saw them', async () => {
	const { a, mine } = await pairWithPhones();
	const { id, version } = await a.write();
	const backup = await backUp(mine);
	await a.write({ text: 'Never seen', baseVersion: version }, id);
	await backup.restore();
	await (await server.signIn(a.email)).call('deleteEntry', { params: { id } });
	expect(await onServer(await comeBack(mine, a))).toEqual([]);
	expect(textsOf(selectRefused(stateOf(mine)))).toEqual(['Never seen']);
});

test('a phone that only heard of the leaving deletes nothing from the circle', async () => {
	const { a, b } = await server.pair();
	await a.write({ text: 'Stays' });
	const backup = await backUp();
	await a.call('leaveCircle');
	const phone = await deviceOf(server, a);
	phone.setOnline(false);
	await backup.restore();
	await comeBack(phone, a);
	expect(textsOf(shown(await deviceOf(server, b)))).toEqual(['Stays']);
});

test('an answer that was withdrawn does not open, though the partner answers first', async () => {
	const { a, b, mine } = await pairWithPhones();
	const params = newId();
	await a.call('putQuestion', { params, body: { text: 'Sample question' } });
	await a.call('putAnswer', { params, body: { text: 'Withdrawn' } });
	const backup = await backUp(mine);
	await a.call('withdrawAnswer', { params });
	await backup.restore();
	const partner = await server.signIn(b.email);
	await partner.call('putAnswer', { params, body: { text: 'Sample answer' } });
	await comeBack(mine, a);
	expect((await partner.call('getQuestion', { params })).answers[a.id]).toBeUndefined();
});

test('an answer that still stands opens once its author’s phone is back', async () => {
	const { a, b, mine } = await pairWithPhones();
	const params = newId();
	await a.call('putQuestion', { params, body: { text: 'Sample question' } });
	await a.call('putAnswer', { params, body: { text: 'Meant' } });
	const backup = await backUp(mine);
	await a.write();
	await backup.restore();
	await (
		await server.signIn(b.email)
	).call('putAnswer', { params, body: { text: 'Sample answer' } });
	await comeBack(mine, a);
	expect(revealOn(mine, params.id)?.state).toBe('revealed');
});

test('an answer that is changed after it was read shows as first seen, and is marked', async () => {
	const { a, b, mine } = await pairWithPhones();
	const params = newId();
	await a.call('putQuestion', { params, body: { text: 'Sample question' } });
	const backup = await backUp(mine);
	for (const person of [a, b])
		await person.call('putAnswer', { params, body: { text: 'First' } });
	await backup.restore();
	await (await server.signIn(b.email)).call('putAnswer', { params, body: { text: 'Second' } });
	await comeBack(mine, a);
	await mine.launch();
	expect(textBy(revealOn(mine, params.id)!, b.id)?.text).toBe('First');
	expect(stateOf(mine).copy.differences).toMatchObject([{ ...params, isChanged: true }]);
});

test('the words of an account and a circle that the server has forgotten stay, to read and export', async () => {
	const backup = await backUp();
	const { a, b, circleId, mine } = await pairWithPhones();
	await b.write({ text: 'From the partner' });
	await write(mine, { text: 'Shared' });
	await write(mine, { text: 'Private', visibility: 'private', photos: [await pickPhoto(mine)] });
	await settle(mine);
	mine.setOnline(false);
	await write(mine, { text: 'Written offline' });
	await backup.restore();

	const reborn = await comeBack(mine, a);
	expect(reborn.id).not.toBe(a.id);
	expect(await onServer(reborn, 'private')).toMatchObject([{ text: 'Private', photos: [{}] }]);
	await mine.launch();
	await settle(mine);
	expect(selectCouple(stateOf(mine))).toMatchObject({ circleId, isReadOnly: true });
	expect(shown(mine).find(({ text }) => text === 'Shared')?.authorId).toBe(reborn.id);
	expect(textsOf(selectRefused(stateOf(mine)))).toEqual(['Written offline']);
	expect((await exportOf(mine)).texts['entries.md']).toContain('From the partner');

	// A new partner gets none of it, and signing out asks first.
	await server.pair(reborn);
	await settle(mine);
	expect(await onServer(reborn)).toEqual([]);
	const { session, account } = mine.runtime;
	expect(await session.countUnsent(account().credentials)).toBe(3);
	await session.signOut();
	expect(JSON.stringify([...mine.disk.records])).not.toContain('From the partner');
});

test('putting back goes on wherever the app is ended', async () => {
	for (let steps = 1, wasCut = true; wasCut; steps += 7) {
		const { a } = await server.pair();
		let left = Infinity;
		const phone: TestDevice = await deviceOf(server, a, {
			step: async () => void (left-- === 0 && phone.kill()),
		});
		const [edited, deleted] = [await a.write(), await a.write()];
		const backup = await backUp(phone);
		await a.write({ text: 'Edited', baseVersion: edited.version }, edited.id);
		await a.call('deleteEntry', { params: deleted });
		await a.write({ text: 'New' });
		await backup.rewind();

		left = steps;
		phone.setOnline(true);
		await settle(phone);
		[wasCut, left] = [left < 0, Infinity];
		await phone.launch();
		await expectHealed(phone, a);
		expect(textsOf(await onServer(a)).sort(), `after ${steps} steps`).toEqual([
			'Edited',
			'New',
		]);
	}
});
