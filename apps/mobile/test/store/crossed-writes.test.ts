import { randomUUID } from 'node:crypto';

import { fieldsOf, type EventFields } from '@journal/core';
import { expect, test } from 'vitest';

import { selectCouple } from '@/store/circles/couple';
import { leaveCircle } from '@/store/circles/leave-circle';
import { contentOf } from '@/store/entries/entry-content';
import { entryDelete } from '@/store/entries/entry-delete';
import { draftOfEntry, followEntry } from '@/store/entries/entry-draft';
import { entryPut } from '@/store/entries/entry-put';
import { deleteEntry, type EntryInput } from '@/store/entries/save-entry';
import { selectCircleEvents } from '@/store/events/event-selectors';
import { eventPut } from '@/store/events/event-writes';
import { deleteEvent, saveEvent } from '@/store/events/save-event';
import { logMood } from '@/store/moods/log-mood';
import { selectReplies } from '@/store/replies/reply-selectors';
import { deleteReply } from '@/store/replies/save-reply';
import { reword } from '@/store/reveals/reveal-reword';
import { selectReveals } from '@/store/reveals/reveal-selectors';
import { revealView } from '@/store/reveals/reveal-view';
import { draftOfSide, saveSide } from '@/store/reveals/side-draft';
import { keepAsPrivate } from '@/store/review/keep-private';
import { discardRefused, selectRefused } from '@/store/review/refused';

import { edit, plan } from '../../../server/src/test/events';
import { useServer } from '../../../server/src/test/use-server';
import { loseReply, once } from '../device/faults';
import {
	deviceOf,
	onServer,
	pickPhoto,
	queueOf,
	shown,
	stateOf,
	textsOf,
	write,
} from '../device/paired-devices';
import type { TestDevice } from '../device/test-device';

const server = await useServer();

const entryOn = (device: TestDevice) => [...shown(device), ...shown(device, 'private')][0]!;
const planOn = (device: TestDevice) => selectCircleEvents(stateOf(device))[0]!;

async function offlineDevice(person: { email: string }): Promise<TestDevice> {
	const device = await deviceOf(server, person);
	device.setOnline(false);
	return device;
}

async function reconnect(device: TestDevice) {
	device.setOnline(true);
	await device.settle(120_000);
	return selectRefused(stateOf(device));
}

function editEntry(device: TestDevice, change: Partial<EntryInput>) {
	const entry = entryOn(device);
	const before = contentOf(entry);
	return write(device, { ...before, id: entry.id, ...change }, { base: entry.base, before });
}

function editPlan(device: TestDevice, change: Partial<EventFields>) {
	return saveEvent(device.runtime, { ...fieldsOf(planOn(device)), ...change }, planOn(device));
}

async function saveBoth(device: TestDevice): Promise<void> {
	const refused = await reconnect(device);
	expect(refused).toHaveLength(1);
	await refused[0]!.resend!.run(device.runtime);
	expect(await reconnect(device)).toEqual([]);
}

test('settling a two-device edit keeps the paragraphs, photo, place, date and mood of both', async () => {
	const { a, b } = await server.pair();
	await a.write({ text: 'We walked.' });
	const [tablet, phone] = [await deviceOf(server, a), await offlineDevice(a)];
	const place = { lat: 1, lng: 2, label: 'The pier' };
	await editEntry(tablet, {
		text: 'We walked.\n\nIt rained.',
		place,
		photos: [await pickPhoto(tablet)],
		dayKey: '2027-03-09',
	});
	await tablet.settle();
	await editEntry(phone, { text: 'We walked.\n\nChips after.', mood: 8 });

	expect((await reconnect(phone))[0]!.changes).toMatchObject({
		text: 'It rained.',
		photos: [{}],
	});
	await saveBoth(phone);
	expect(await onServer(b)).toMatchObject([
		{
			text: 'We walked.\n\nIt rained.\n\nChips after.',
			place: { label: 'The pier' },
			photos: [{}],
			dayKey: '2027-03-09',
			mood: 8,
		},
	]);
});

test('a save that got through unheard is not merged a second time', async () => {
	const { a } = await server.pair();
	const { id } = await a.write({ text: 'One', mood: 5 });
	const phone = await deviceOf(server, a);
	once(phone, 'PUT', loseReply);
	await editEntry(phone, { text: 'One\nSlip', mood: 7 });
	await phone.settle(0);
	phone.setOnline(false);
	await editEntry(phone, { text: 'One', mood: 5 });
	const { version } = await a.call('getEntry', { params: { id } });
	await a.write({ text: 'Top\nOne\nSlip', mood: 7, baseVersion: version }, id);
	await saveBoth(phone);
	expect(await onServer(a)).toMatchObject([{ text: 'Top\nOne', mood: 5 }]);
});

test('an offline deletion shows what was written since, and asks again', async () => {
	const { a, b } = await server.pair();
	const [entry, event] = [await a.write({ text: 'Short' }), await plan(a)];
	const phone = await offlineDevice(a);
	await deleteEntry(phone.runtime, entryOn(phone));
	await deleteEvent(phone.runtime, planOn(phone));
	await a.write({ text: 'Short\nLonger', baseVersion: 1 }, entry.id);
	await edit(b, event, { notes: 'I booked it' });

	const [ofEntry, ofPlan] = await reconnect(phone);
	expect([ofEntry?.changes?.text, ofPlan?.changes?.text]).toEqual(['Longer', 'I booked it']);
	await ofEntry!.resend!.run(phone.runtime);
	await discardRefused(phone.runtime, ofPlan!);
	expect(await reconnect(phone)).toEqual([]);
	expect(await onServer(b)).toEqual([]);
	expect(await b.call('getEvent', { params: event })).toMatchObject({ notes: 'I booked it' });
});

test('two offline saves of a plan are one review, in my time and my zone', async () => {
	const { a, b } = await server.pair();
	const event = await plan(a, { notes: 'Saturday', time: '09:00', timeZone: 'Europe/London' });
	const phone = await offlineDevice(a);
	await editPlan(phone, { time: '10:00', notes: 'Saturday\nTen' });
	await phone.settle();
	await editPlan(phone, { time: '11:00', notes: 'Saturday\nTen\nEleven' });
	await edit(b, event, { notes: 'Tickets\nSaturday', timeZone: 'Asia/Tokyo' });

	const [{ changes, result }] = await reconnect(phone);
	expect(changes?.details).toEqual([expect.stringContaining('in Tokyo')]);
	expect(result?.details).toEqual([expect.stringContaining('in London')]);
	await saveBoth(phone);
	expect(await b.call('getEvent', { params: event })).toMatchObject({
		time: '11:00',
		timeZone: 'Europe/London',
		notes: 'Tickets\nSaturday\nTen\nEleven',
	});
});

test.each([
	['alone', {}, 0],
	['with an edit', { text: 'One\nSecret' }, 1],
])('making private %s is never stale', async (_, change, heldCount) => {
	const { a, b } = await server.pair();
	const { id } = await a.write({ text: 'One' });
	const phone = await offlineDevice(a);
	await editEntry(phone, { ...change, visibility: 'private' });
	await a.write({ text: 'Top\nOne', baseVersion: 1 }, id);
	expect(await reconnect(phone)).toHaveLength(heldCount);
	expect(await onServer(b)).toEqual([]);
	expect(textsOf(await onServer(a, 'private'))).toEqual(['Top\nOne']);
});

test('edits follow making private with no review, and so does sharing again', async () => {
	const { a, b } = await server.pair();
	await a.write({ text: 'One' });
	const phone = await offlineDevice(a);
	await editEntry(phone, { text: 'Two', visibility: 'private' });
	await phone.settle();
	await editEntry(phone, { text: 'Three', visibility: 'shared' });
	expect(await reconnect(phone)).toEqual([]);
	expect(textsOf(await onServer(b))).toEqual(['Three']);
});

test('“Keep as private” takes a shared entry from the partner, with both changes', async () => {
	const { a, b } = await server.pair();
	const { id } = await a.write({ text: 'One' });
	const phone = await offlineDevice(a);
	await editEntry(phone, { text: 'One\nMine' });
	await a.write({ text: 'Top\nOne', baseVersion: 1 }, id);
	await keepAsPrivate(phone.runtime, (await reconnect(phone))[0]!);
	expect(await reconnect(phone)).toEqual([]);
	expect(await onServer(b)).toEqual([]);
	expect(await onServer(a, 'private')).toMatchObject([{ id, text: 'Top\nOne\nMine' }]);
});

test('two edits that together pass the limit are shown whole, and both can be kept', async () => {
	const { a } = await server.pair();
	const { id } = await a.write({ text: 'One' });
	const [mine, theirs] = ['m'.repeat(6000), 't'.repeat(6000)];
	const phone = await offlineDevice(a);
	await editEntry(phone, { text: mine });
	await a.write({ text: theirs, baseVersion: 1 }, id);
	const [refused] = await reconnect(phone);
	expect(refused).toMatchObject({ result: { text: `${theirs}\n${mine}` }, resend: undefined });
	await keepAsPrivate(phone.runtime, refused!);
	await reconnect(phone);
	expect(textsOf(await onServer(a, 'private')).sort()).toEqual([mine, theirs]);
});

test('a merge is private if either side is, also in a draft that was set to Shared', async () => {
	const { a, b, circleId } = await server.pair();
	const { id } = await a.write({ text: 'One', visibility: 'private' });
	const phone = await offlineDevice(a);
	const draft = { ...draftOfEntry(entryOn(phone), 1, circleId), sharedIn: circleId };
	await editEntry(phone, { visibility: 'shared' });
	await a.write({ text: 'One\nSecret', visibility: 'private', baseVersion: 1 }, id);
	expect((await reconnect(phone))[0]!.isPrivate).toBe(true);
	expect(followEntry(draft, entryOn(phone))).toMatchObject({
		text: 'One\nSecret',
		sharedIn: null,
		wasMerged: true,
	});
	await saveBoth(phone);
	expect(await onServer(b)).toEqual([]);
});

test('writes as 0.1.0 stored them lose nothing', async () => {
	const { a, b } = await server.pair();
	const [edited, deleted] = [
		await a.write({ text: 'One\nTwo' }),
		await a.write({ text: 'Kept' }),
	];
	const event = await plan(a, { notes: 'Old' });
	const phone = await offlineDevice(a);
	const { enqueue } = phone.runtime.account();
	await enqueue(
		entryPut,
		{ ...edited, text: 'One\nMine', place: null, writtenAt: edited.createdAt },
		{ base: 1 },
	);
	await enqueue(entryDelete, { id: deleted.id });
	await enqueue(eventPut, { event: { ...event, notes: 'Mine' }, before: event }, { base: 1 });
	await a.write({ text: 'One\nTwo\nTheirs', baseVersion: 1 }, edited.id);
	await edit(b, event, { notes: 'Old\nTheirs' });
	expect((await reconnect(phone)).map(({ result }) => result?.text)).toEqual([
		'One\nTwo\nTheirs\nMine',
		'Kept',
		'Dinner\n\nMine\nTheirs',
	]);
});

test('making private as 0.1.0 stored it is never stale either', async () => {
	const { a, b } = await server.pair();
	const { id, dayKey, createdAt: writtenAt } = await a.write({ text: 'One' });
	const phone = await offlineDevice(a);
	const entry = { id, dayKey, writtenAt, text: 'One\nSecret', photos: [] };
	await phone.runtime
		.account()
		.enqueue(entryPut, { ...entry, visibility: 'private' }, { base: 1 });
	await a.write({ text: 'One\nTwo', baseVersion: 1 }, id);
	await phone.launch();
	expect(await reconnect(phone)).toMatchObject([{ result: { text: 'One\nTwo\nSecret' } }]);
	expect(await onServer(b)).toEqual([]);
});

test('an offline answer to a question that was reworded is held, and opens nothing', async () => {
	const { a, b } = await server.pair();
	const params = { id: randomUUID() };
	await a.call('putQuestion', { params, body: { text: 'Tea?' } });
	const phone = await offlineDevice(b);
	const view = revealView(
		selectReveals(stateOf(phone)).get(params.id)!,
		selectCouple(stateOf(phone)),
	);
	await saveSide(phone.runtime, view, { ...draftOfSide(view), text: 'Yes' }, { mayReveal: true });
	await a.call('putQuestion', { params, body: { text: 'Move abroad?' } });
	await a.call('putAnswer', { params, body: { text: 'No' } });
	expect(await reconnect(phone)).toMatchObject([
		{ text: 'Yes', changes: { details: ['“Move abroad?”'] }, resend: undefined },
	]);
	expect(await a.call('getQuestion', { params })).toMatchObject({ state: 'pending' });
});

test('offline changes of a memory’s title are one review, and keep the partner’s date', async () => {
	const { a, b } = await server.pair();
	const params = { id: randomUUID() };
	await a.call('putMemory', { params, body: { title: 'Ferry', date: '2027-01-01' } });
	const phone = await offlineDevice(a);
	for (const title of ['The ferry', 'The night ferry'])
		await reword(phone.runtime, selectReveals(stateOf(phone)).get(params.id)!, {
			title,
			date: '2027-01-01',
		});
	await b.call('putMemory', { params, body: { title: 'Ferry', date: '2027-01-02' } });
	await saveBoth(phone);
	expect(await b.call('getMemory', { params })).toMatchObject({
		title: 'The night ferry',
		date: '2027-01-02',
	});
});

test.each(['Half', ''])(
	'words on their way to a removed memory join the one draft, “%s”',
	async (text) => {
		const { a, b } = await server.pair();
		const params = { id: randomUUID() };
		await a.call('putMemory', { params, body: { title: 'Ferry', date: '2027-01-01' } });
		await b.call('putPerspective', { params, body: { text } });
		const phone = await offlineDevice(b);
		const view = revealView(
			selectReveals(stateOf(phone)).get(params.id)!,
			selectCouple(stateOf(phone)),
		);
		await saveSide(phone.runtime, view, { ...draftOfSide(view), text: 'Half a thought' });
		await a.call('removeMemory', { params });
		await reconnect(phone);
		expect(queueOf(phone)).toEqual([]);
		expect((await b.call('getMemory', { params })).perspectives[b.id]?.text).toBe(
			'Half a thought',
		);
	},
);

test('a mood logged on a slow clock replaces the one that was on screen', async () => {
	const { a, circleId } = await server.pair();
	const phone = await deviceOf(server, a);
	const dayKey = '2027-03-10';
	server.setTime(new Date(phone.clock.now() + 600_000));
	await a.call('putMood', { params: { dayKey }, body: { value: 2 } });
	await phone.settle();
	await logMood(phone.runtime, { circleId, dayKey, value: 9 });
	await phone.settle();
	const { items } = await a.call('listMoods', { query: { from: dayKey, to: dayKey } });
	expect(items).toMatchObject([{ value: 9 }]);
});

test('leaving waits for an entry that is still being made private', async () => {
	const { a, b, circleId } = await server.pair();
	await a.write({ text: 'Mine' });
	const phone = await deviceOf(server, a);
	const body = { error: { code: 'unavailable', message: 'Try again soon.' } };
	once(phone, 'POST', async () => ({ status: 503, body }));
	await editEntry(phone, { visibility: 'private' });
	await phone.settle(0);
	await Promise.all([leaveCircle(phone.runtime, circleId), phone.settle(5000)]);
	const query = { visibility: 'shared', circleId } as const;
	expect((await b.call('listEntries', { query })).items).toEqual([]);
	expect((await a.call('getMe')).circle).toBeNull();
});

test.each([
	['an edit', (phone: TestDevice) => editEntry(phone, { text: 'More' })],
	['making it private', (phone: TestDevice) => editEntry(phone, { visibility: 'private' })],
	['a deletion', (phone: TestDevice) => deleteEntry(phone.runtime, entryOn(phone))],
])('%s that comes after leaving says that the entry stays shared', async (_, change) => {
	const { a } = await server.pair();
	await a.write({ text: 'Mine' });
	const phone = await offlineDevice(a);
	await change(phone);
	await a.call('leaveCircle');
	expect((await reconnect(phone))[0]?.reason).toMatch(/stays there as it was shared/);
});

test.each([
	['leaver', 'a'],
	['one who stays', 'b'],
] as const)('a late deletion of a plan or a reply tells the %s that it stays', async (_, who) => {
	const pair = await server.pair();
	await plan(pair.a);
	const body = { to: (await pair.b.write()).id, text: 'Sample reply' };
	await pair[who].call('putReply', { params: { id: randomUUID() }, body });
	const phone = await offlineDevice(pair[who]);
	await deleteEvent(phone.runtime, planOn(phone));
	await deleteReply(phone.runtime, [...selectReplies(stateOf(phone)).values()][0]!);
	await pair.a.call('leaveCircle');
	const refused = (await reconnect(phone)).map(({ reason, resend }) => [reason, resend]);
	expect(refused.sort()).toEqual([
		[expect.stringContaining('The date stays there'), undefined],
		[expect.stringContaining('The reply stays there'), undefined],
	]);
});

test('a leaver’s deletion of a plan that is already gone counts as done', async () => {
	const { a, b } = await server.pair();
	const { id } = await plan(a);
	const phone = await offlineDevice(a);
	await deleteEvent(phone.runtime, planOn(phone));
	await b.call('deleteEvent', { params: { id } });
	await a.call('leaveCircle');
	expect(await reconnect(phone)).toEqual([]);
});

test('leaving waits for the deletion of a plan', async () => {
	const { a, b, circleId } = await server.pair();
	const { id } = await plan(a);
	const phone = await deviceOf(server, a);
	const body = { error: { code: 'unavailable', message: 'Try again soon.' } };
	let refusals = 2;
	phone.network = async ({ method, url }, deliver) =>
		method === 'DELETE' && url.includes(id) && refusals-- > 0
			? { status: 503, body }
			: deliver();
	await deleteEvent(phone.runtime, planOn(phone));
	await phone.settle(0);
	await Promise.all([leaveCircle(phone.runtime, circleId), phone.settle(5000)]);
	expect(await b.outcome('getEvent', { params: { id } })).toBe('404 not_found');
});
