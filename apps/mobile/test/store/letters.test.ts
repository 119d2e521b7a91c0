import { expect, test } from 'vitest';

import { toAppError } from '@/store/engine/app-error';
import { selectEvents } from '@/store/events/event-selectors';
import { deliveryOf, selectLettersChangedOffline } from '@/store/letters/delivery';
import { saveLetterDraft, startOfEdit, startOfNew } from '@/store/letters/letter-draft';
import { selectCircleLetters, selectNewLetters } from '@/store/letters/letter-selectors';
import { letterSeen } from '@/store/letters/letter-writes';
import { selectPlanChanges } from '@/store/letters/plan-changes';
import { deleteLetter, editLetter } from '@/store/letters/save-letter';
import { selectRefused } from '@/store/review/refused';
import { selectSharedSearchables } from '@/store/search/search';
import { selectDays } from '@/store/timeline/timeline-selectors';

import { edit, plan } from '../../../server/src/test/events';
import { atStartOf, lettersOf, writeLetter } from '../../../server/src/test/letters';
import { scratchServer } from '../../../server/src/test/operations/scratch';
import { takeSnapshot } from '../../../server/src/test/rewind';
import { exportOf } from '../device/export-of';
import { deviceOf, diskText, queueOf, stateOf, textsOf } from '../device/paired-devices';
import type { TestDevice } from '../device/test-device';

const HOUR = 3_600_000;
const lettersOn = (device: TestDevice) => selectCircleLetters(stateOf(device));

async function settle(...devices: TestDevice[]) {
	devices.forEach((device) => device.setOnline(true));
	for (let round = 0; round < 3; round++) for (const device of devices) await device.settle(5000);
}

/** Each test moves its server's clock, so each has its own. */
async function setUp() {
	const server = await scratchServer();
	const { a, b, circleId } = await server.pair();
	const [mine, theirs] = [await deviceOf(server, a), await deviceOf(server, b)];
	const seal = (text: string, day = '2027-03-20') =>
		saveLetterDraft(mine.runtime, { ...startOfNew(circleId, day).initial, text });
	async function at(instant: string) {
		server.setTime(instant);
		await server.jobs.drain();
	}
	return { server, a, b, circleId, mine, theirs, seal, at };
}

test('a letter that is empty, too long or set in the past is refused with its reason', async () => {
	const { mine, seal } = await setUp();
	const reasons = await Promise.all(
		[seal(' '), seal('x'.repeat(10_001)), seal('Sample', '2027-03-10')].map((saving) =>
			saving.catch((error: unknown) => toAppError(error).message),
		),
	);
	expect(reasons).toEqual([
		'A letter can’t be empty.',
		'A letter is too long. Keep it to 10,000 characters.',
		'That time has passed where you are. Choose a later day.',
	]);
	expect(queueOf(mine)).toEqual([]);
});

test('written offline and sent too late, it opens on arrival, and search waits for the envelope', async () => {
	const { mine, theirs, seal, at } = await setUp();
	mine.setOnline(false);
	const id = await seal('Meet me by the canal');
	await mine.launch();
	expect(lettersOn(mine)).toMatchObject([{ isPending: true, openedAt: null }]);
	expect(selectDays(stateOf(mine), '2027-03-21', 'UTC')).toEqual([]);
	await at('2027-03-21T08:00:00Z');
	await settle(mine, theirs);

	expect(selectNewLetters(stateOf(theirs))).toMatchObject([{ id }]);
	expect(selectDays(stateOf(theirs), '2027-03-21', 'UTC')).toMatchObject([
		{ dayKey: '2027-03-20', letters: [{ id }] },
	]);
	expect(selectSharedSearchables(stateOf(theirs))).toEqual([]);
	await theirs.runtime.account().enqueue(letterSeen, { id });
	expect(selectSharedSearchables(stateOf(theirs))).toMatchObject([{ kind: 'letter', id }]);
	expect((await exportOf(theirs)).texts['letters.md']).toContain('Meet me by the canal');
});

test('its author is told when tomorrow morning has already come for the partner', async () => {
	const { b, mine, seal, at } = await setUp();
	await b.call('updateMe', { body: { timeZone: 'Pacific/Auckland' } });
	await at('2027-03-19T22:00:00Z');
	const deliveries = [];
	for (const day of ['2027-03-20', '2027-03-21']) {
		const delivery = deliveryOf(mine.runtime, await seal('Sample', day));
		await mine.settle();
		deliveries.push(await delivery);
	}
	expect(deliveries).toEqual(['opened', 'sealed']);
});

test('a letter that is deleted offline is known to be still on its way', async () => {
	const { mine, seal } = await setUp();
	const id = await seal('Sample');
	await settle(mine);
	mine.setOnline(false);
	await seal('The server never had this one');
	await deleteLetter(mine.runtime, lettersOn(mine).filter((one) => one.id === id)[0]);
	await mine.settle();
	expect(selectLettersChangedOffline(stateOf(mine))).toMatchObject([{ id }]);
	expect(await deliveryOf(mine.runtime, id)).toBe('unsent');
	await settle(mine);
	expect(selectLettersChangedOffline(stateOf(mine))).toEqual([]);
});

test('two devices of its author change it, and both changes are kept', async () => {
	const { server, a, mine, theirs, seal } = await setUp();
	await seal('Dear Sam,\nYours');
	await settle(mine);
	const tablet = await deviceOf(server, a);
	tablet.setOnline(false);
	await editLetter(tablet.runtime, lettersOn(tablet)[0], { text: 'Dear Sam,\nYours\nPS' });
	await editLetter(mine.runtime, lettersOn(mine)[0], {
		text: 'Hello\nDear Sam,\nYours',
		opensOn: '2027-04-01',
	});
	await settle(mine);
	await settle(tablet);
	const [refused] = selectRefused(stateOf(tablet));
	expect(refused.resend?.label).toBe('Save both');
	await refused.resend?.run(tablet.runtime);
	await settle(tablet, theirs);
	expect(await lettersOf(a)).toMatchObject([
		{ text: 'Hello\nDear Sam,\nYours\nPS', opensOn: '2027-04-01' },
	]);
	expect(diskText(theirs)).not.toMatch(/Dear Sam|letter/);
});

test('an edit that arrives after it opened keeps its words, and can be sent as a new letter', async () => {
	const { b, mine, seal, at } = await setUp();
	await seal('First');
	await settle(mine);
	mine.setOnline(false);
	await saveLetterDraft(mine.runtime, {
		...startOfEdit(lettersOn(mine)[0]).initial,
		text: 'Second',
	});
	await at('2027-03-20T09:00:00Z');
	await settle(mine);
	const [refused] = selectRefused(stateOf(mine));
	expect(refused).toMatchObject({
		text: 'Second',
		canKeepPrivate: true,
		reason: expect.stringContaining('has opened'),
	});
	expect(textsOf(await lettersOf(b))).toEqual(['First']);
	await refused.resend?.run(mine.runtime);
	await settle(mine);
	expect(textsOf(await lettersOf(b)).sort()).toEqual(['First', 'Second']);
});

test('a surprise that was written offline follows its postponed plan, and its author hears of other changes', async () => {
	const { a, b, circleId, mine } = await setUp();
	const dinner = await plan(a, { time: '19:00', timeZone: 'UTC' });
	await settle(mine);
	mine.setOnline(false);
	const { initial } = startOfNew(
		circleId,
		dinner.date,
		selectEvents(stateOf(mine)).get(dinner.id),
	);
	const id = await saveLetterDraft(mine.runtime, { ...initial, text: 'Sample' });
	const later = await edit(b, dinner, { date: '2027-03-27' });
	await settle(mine);
	const change = () => selectPlanChanges(stateOf(mine)).get(id);
	expect([lettersOn(mine)[0].opensAt, change()]).toEqual(['2027-03-27T19:00:00.000Z', undefined]);

	const earlier = await edit(b, later, { date: '2027-03-13' });
	await settle(mine);
	expect(change()).toMatchObject({ kind: 'earlier', start: { opensOn: '2027-03-13' } });
	await b.call('deleteEvent', { params: earlier });
	await settle(mine);
	expect(change()).toEqual({ kind: 'deleted' });
	await editLetter(mine.runtime, lettersOn(mine)[0], { eventId: null });
	await settle(mine);
	expect([lettersOn(mine)[0].opensAt, change()]).toEqual(['2027-03-27T19:00:00.000Z', undefined]);
});

test('after a restore its author’s device puts letters back, and none opens that was deleted or postponed', async () => {
	const { server, a, b, mine, theirs, seal, at } = await setUp();
	const dinner = await plan(a);
	await writeLetter(a, { ...atStartOf(dinner), text: 'Postponed' });
	for (const text of ['Deleted', 'Unedited']) await seal(text);
	await settle(mine);
	server.advance(HOUR);
	const backup = await takeSnapshot(server.ctx);
	server.advance(HOUR);

	const named = (text: string) => lettersOn(mine).filter((one) => one.text === text)[0];
	const lostIds = [await seal('Made and deleted')];
	await seal('New');
	await settle(mine);
	lostIds.push(named('Deleted').id);
	for (const text of ['Deleted', 'Made and deleted'])
		await deleteLetter(mine.runtime, named(text));
	await editLetter(mine.runtime, named('Unedited'), { text: 'Edited' });
	await edit(b, dinner, { date: '2027-05-01' });
	await settle(mine);
	await at('2027-03-20T09:00:00Z');
	await settle(mine, theirs);
	await theirs.runtime.account().enqueue(letterSeen, named('New'));
	await settle(theirs);

	[mine, theirs].forEach((device) => device.setOnline(false));
	server.advance(HOUR);
	await backup.restore();
	await at('2027-03-21T09:00:00Z');
	for (const [device, { email }] of [
		[mine, a],
		[theirs, b],
	] as const) {
		await settle(device);
		await device.signIn(email);
		await settle(device);
	}
	await server.jobs.drain();
	await settle(mine, theirs);

	const [author, partner] = [await server.signIn(a.email), await server.signIn(b.email)];
	const arrived = (await lettersOf(partner)).map(({ text, isNew }) => `${text} ${isNew}`);
	expect(arrived.sort()).toEqual(['Edited true', 'New false']);
	expect((await lettersOf(author))[0]).toMatchObject({
		text: 'Postponed',
		opensOn: '2027-05-01',
		openedAt: null,
	});
	expect([queueOf(mine), queueOf(theirs), stateOf(mine).copy.differences]).toEqual([[], [], []]);
	for (const id of lostIds) expect(diskText(theirs)).not.toContain(id);
});
