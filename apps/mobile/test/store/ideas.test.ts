import { NO_TAGS, ROUTES } from '@journal/core';
import { expect, test } from 'vitest';

import { leaveCircle } from '@/store/circles/leave-circle';
import { selectCircleEvents, selectIsSpinHidden } from '@/store/events/event-selectors';
import { spinSeen } from '@/store/events/event-writes';
import { planAgain } from '@/store/events/plan-again';
import { saveEvent } from '@/store/events/save-event';
import { planForSlot } from '@/store/events/spin-first';
import { selectCircleIdeas, selectPlansOfIdea } from '@/store/ideas/idea-selectors';
import { deleteIdea, saveIdea } from '@/store/ideas/save-idea';
import { selectRefused } from '@/store/review/refused';
import { search, selectSharedSearchables } from '@/store/search/search';

import { between, edit, plan, spin } from '../../../server/src/test/events';
import { useServer } from '../../../server/src/test/use-server';
import { exportOf } from '../device/export-of';
import { deviceOf, reconnect, stateOf } from '../device/paired-devices';
import { expectHealed, restoring } from '../device/restoring';
import type { TestDevice } from '../device/test-device';

const server = await useServer();
const KITE = { ...NO_TAGS, title: 'Fly a kite', notes: 'On the hill' };
const WEEKEND = { key: '2027-03-13', days: ['2027-03-13', '2027-03-14'] };

const ideasOn = (device: TestDevice) => selectCircleIdeas(stateOf(device));

/** B's phone has A's idea, and is offline. */
async function offlineWithIdea() {
	const { a, b } = await server.pair();
	const params = await a.call('putIdea', { params: { id: crypto.randomUUID() }, body: KITE });
	const phone = await deviceOf(server, b);
	phone.setOnline(false);
	async function review() {
		await reconnect(phone);
		const [refused] = selectRefused(stateOf(phone));
		await refused?.resend?.run(phone.runtime);
		await phone.settle();
		return { refused, stored: (await a.call('listIdeas')).items };
	}
	return { a, params, phone, seen: ideasOn(phone)[0]!, review };
}

test('an idea added offline shows at once, can be found and exported, and reaches the partner', async () => {
	const { a, phone } = await offlineWithIdea();
	const id = await saveIdea(phone.runtime, { ...KITE, title: 'Crêpes at midnight' });
	await phone.launch();
	await phone.settle();
	expect(ideasOn(phone)).toContainEqual(expect.objectContaining({ id, isPending: true }));
	const found = search(
		selectSharedSearchables(stateOf(phone)),
		{ query: 'crepes' },
		'2027-03-10',
	);
	expect(found).toMatchObject([{ item: { kind: 'idea', href: `/ideas?idea=${id}` } }]);
	expect((await exportOf(phone)).texts['ideas.md']).toContain('## Crêpes at midnight');
	await reconnect(phone);
	expect((await a.call('listIdeas')).items).toHaveLength(2);
});

test('two edits that cross keep the words and tags of both', async () => {
	const { a, params, phone, seen, review } = await offlineWithIdea();
	await saveIdea(phone.runtime, { ...KITE, notes: 'On the hill\nTake tea', cost: 'free' }, seen);
	await a.call('putIdea', {
		params,
		body: { ...KITE, notes: 'Wind!\nOn the hill', setting: 'out' },
	});
	expect((await review()).stored).toMatchObject([
		{ notes: 'Wind!\nOn the hill\nTake tea', cost: 'free', setting: 'out' },
	]);
});

test('words written for an idea that was deleted are saved as a new one', async () => {
	const { a, params, phone, seen, review } = await offlineWithIdea();
	await saveIdea(phone.runtime, { ...KITE, notes: 'Take tea' }, seen);
	await a.call('deleteIdea', { params });
	expect((await review()).stored).toMatchObject([{ notes: 'Take tea' }]);
});

test('a deletion shows what was written since, and asks again', async () => {
	const { a, params, phone, seen, review } = await offlineWithIdea();
	await deleteIdea(phone.runtime, seen);
	await a.call('putIdea', { params, body: { ...KITE, notes: 'On the hill\nI bought one' } });
	expect(await review()).toMatchObject({
		refused: { changes: { text: 'I bought one' } },
		stored: [],
	});
});

test('an idea knows its plans by id or by title, and a plan made again is one of them', async () => {
	const { a, b } = await server.pair();
	await plan(a, { title: 'Kites', ideaId: 'kite', organiserId: a.id, time: '10:00' });
	const [past] = await between(a, '2027-01-01', '2027-12-31');
	await plan(a, { title: 'fly a kite ', date: '2027-03-21' });
	await plan(a, { title: 'Something else' });
	const phone = await deviceOf(server, b);
	const id = await planAgain(phone.runtime, past!, '2027-03-27');
	expect(await planAgain(phone.runtime, past!, '2027-03-27')).toBe(id);
	const plans = selectPlansOfIdea(stateOf(phone))({ id: 'kite', title: KITE.title });
	expect(plans.map(({ date }) => date).sort()).toEqual([
		'2027-03-20',
		'2027-03-21',
		'2027-03-27',
	]);
	await phone.settle();
	expect(await spin(a, { id })).toMatchObject({ time: '10:00', spin: { spunBy: a.id } });
});

test('two who spin first for one weekend get one plan and one spin', async () => {
	const { a, b, circleId } = await server.pair();
	const phones = [await deviceOf(server, a), await deviceOf(server, b)];
	const spinFirst = async ({ runtime }: TestDevice) => {
		const params = { id: await planForSlot(runtime, circleId, WEEKEND) };
		return runtime.account().sendNow(ROUTES.spinEvent, { params, body: {} });
	};
	const [mine, theirs] = await Promise.all(phones.map(spinFirst));
	expect(theirs).toEqual(mine);
	const filled = await edit(a, mine!, { title: 'Kites', date: '2027-03-14' });
	expect(await spinFirst(phones[1]!)).toEqual(filled);
	expect((await a.call('listSpins')).items).toHaveLength(1);

	// The weekend is free again once its plan has been moved, or deleted.
	await edit(a, filled, { date: '2027-04-01' });
	await a.call('deleteEvent', { params: await spinFirst(phones[1]!) });
	expect(await spinFirst(phones[0]!)).toMatchObject({ date: '2027-03-13' });
	expect((await a.call('listSpins')).items).toHaveLength(3);
});

test('a review does not name the organiser before the spin is watched, offline too', async () => {
	const { a, b } = await server.pair();
	const made = await plan(a);
	const phone = await deviceOf(server, b);
	phone.setOnline(false);
	const [seen] = selectCircleEvents(stateOf(phone));
	await saveEvent(phone.runtime, { ...seen!, notes: 'Boots' }, seen);
	await edit(a, await spin(a, made), { notes: 'Hats' });
	await reconnect(phone);
	const details = () => selectRefused(stateOf(phone))[0]?.changes?.details.join();
	expect([selectIsSpinHidden(stateOf(phone), made.id), details()]).toEqual([true, '']);

	phone.setOnline(false);
	await phone.runtime.account().enqueue(spinSeen, { id: made.id });
	expect(details()).toMatch(/organise/);
	await reconnect(phone);
	expect((await b.call('getAgenda')).unseenSpins).toEqual([]);
});

test('after a restore, the phone puts back the ideas that its owner added, changed and deleted', async () => {
	const { backUp, comeBack, pairWithPhones } = restoring(server);
	const { a, b, mine } = await pairWithPhones();
	const add = (who: typeof a, title: string) =>
		who.call('putIdea', { params: { id: crypto.randomUUID() }, body: { title } });
	const [changed, deleted] = [await add(b, 'Old'), await add(b, 'Deleted')];
	const backup = await backUp(mine);
	await a.call('putIdea', { params: changed, body: { title: 'Changed', cost: 'free' } });
	await a.call('deleteIdea', { params: deleted });
	await add(a, 'New');
	await backup.restore();

	const author = await comeBack(mine, a);
	expect((await author.call('listIdeas')).items).toMatchObject([
		{ title: 'New' },
		{ title: 'Changed', cost: 'free' },
	]);
	await expectHealed(mine, author);
});

test('leaving waits for the deletion of an idea', async () => {
	const { a, phone, seen } = await offlineWithIdea();
	await reconnect(phone);
	const body = { error: { code: 'unavailable', message: 'Try again soon.' } };
	let refusals = 2;
	phone.network = async ({ method }, deliver) =>
		method === 'DELETE' && refusals-- > 0 ? { status: 503, body } : deliver();
	await deleteIdea(phone.runtime, seen);
	await phone.settle(0);
	await Promise.all([leaveCircle(phone.runtime, seen.circleId), phone.settle(5000)]);
	expect((await a.call('listIdeas', { query: { circleId: seen.circleId } })).items).toEqual([]);
});
