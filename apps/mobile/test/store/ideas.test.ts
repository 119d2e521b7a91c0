import { NO_TAGS, ROUTES } from '@journal/core';
import { expect, test } from 'vitest';

import { leaveCircle } from '@/store/circles/leave-circle';
import { selectCircleEvents, selectIsSpinHidden } from '@/store/events/event-selectors';
import { spinSeen } from '@/store/events/event-writes';
import { planAgain } from '@/store/events/plan-again';
import { saveEvent } from '@/store/events/save-event';
import { planForSlot, planInSlot } from '@/store/events/spin-first';
import { selectCircleIdeas, selectPlansOfIdea } from '@/store/ideas/idea-selectors';
import { deleteIdea, keepSuggestion, saveIdea } from '@/store/ideas/save-idea';
import { letterSeen } from '@/store/letters/letter-writes';
import { selectRefused } from '@/store/review/refused';
import { search, selectSharedSearchables } from '@/store/search/search';

import { between, edit, plan, spin } from '../../../server/src/test/events';
import { unzipped } from '../../../server/src/test/every-read';
import { atStartOf, writeLetter } from '../../../server/src/test/letters';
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

test('an idea that was a surprise is done once its envelope is open, and no sooner', async () => {
	const { a, b } = await server.pair();
	const [past, coming] = [await plan(a, { date: '2027-03-01' }), await plan(a)];
	const text = 'Fly a kite\n\nOn the hill';
	const { id } = await writeLetter(a, { ...atStartOf(past), text });
	await writeLetter(a, { ...atStartOf(coming), text });
	const [mine, theirs] = [await deviceOf(server, a), await deviceOf(server, b)];
	const plansOn = (phone: TestDevice) =>
		selectPlansOfIdea(stateOf(phone))({ ...KITE, id: 'kite' });
	expect([plansOn(mine), plansOn(theirs)]).toMatchObject([[{ id: past.id }], []]);
	await theirs.runtime.account().enqueue(letterSeen, { id });
	expect(plansOn(theirs)).toMatchObject([{ id: past.id }]);
});

test('two who tap Again or Add to ours while apart add one of each, also after a deletion', async () => {
	const { a, b } = await server.pair();
	await plan(a, { date: '2027-03-01' });
	const [past] = await between(a, '2027-03-01', '2027-03-01');
	const phones = [await deviceOf(server, a), await deviceOf(server, b)];
	for (let round = 0; round < 2; round++) {
		for (const phone of phones) {
			phone.setOnline(false);
			await planAgain(phone.runtime, past!, '2027-03-27');
			await keepSuggestion(phone.runtime, KITE);
		}
		for (const phone of phones) await reconnect(phone);
		const plans = await between(a, '2027-03-27', '2027-03-27');
		const { items: ideas } = await a.call('listIdeas');
		const refused = phones.flatMap((phone) => selectRefused(stateOf(phone)));
		expect([plans.length, ideas.length, refused]).toEqual([1, 1, []]);
		await a.call('deleteEvent', { params: plans[0]! });
		await a.call('deleteIdea', { params: ideas[0]! });
		for (const phone of phones) await phone.settle(5000);
	}
});

test('a plan made again and edited offline still holds its first writer’s words as theirs', async () => {
	const { a, b, circleId } = await server.pair();
	await plan(a, { date: '2027-03-01', notes: 'Hers' });
	const [past] = await between(a, '2027-03-01', '2027-03-01');
	const phone = await deviceOf(server, b);
	phone.setOnline(false);
	const id = await planAgain(phone.runtime, past!, '2027-03-27');
	const seen = selectCircleEvents(stateOf(phone)).find((one) => one.id === id)!;
	await saveEvent(phone.runtime, { ...seen, notes: 'Hers\nHis' }, seen);
	await reconnect(phone);
	await a.call('deleteMe');
	const query = { circleId, from: '2027-03-01', to: '2027-03-31' };
	expect((await b.call('listEvents', { query })).items).toMatchObject([
		{ title: 'A date', notes: 'His' },
	]);
});

test('a spin for some days is for the plan that they have, and first for one with no organiser', async () => {
	const { a } = await server.pair();
	await plan(a, { date: '2027-03-13', organiserId: a.id });
	await plan(a, { date: '2027-03-13', kind: 'anniversary' });
	const waiting = await plan(a, { date: '2027-03-14' });
	const events = selectCircleEvents(stateOf(await deviceOf(server, a)));
	expect(planInSlot(events, WEEKEND, '2027-03-10', 'UTC')?.id).toBe(waiting.id);
	expect(
		planInSlot(events, { key: '', days: ['2027-03-15'] }, '2027-03-10', 'UTC'),
	).toBeUndefined();
});

test('the pages of an export do not name an organiser before the spin is watched', async () => {
	const { a, b } = await server.pair();
	const params = await spin(a, await plan(a));
	const phone = await deviceOf(server, b);
	async function namesSomeone() {
		const exports = [
			(await exportOf(phone)).texts,
			unzipped((await b.send('exportMe')).rawPayload),
		];
		const pages = exports.flatMap((files) => [files['events.md'], files['roulette.md']]);
		return pages.map(
			(page) => !page.includes('yet to watch') && /organised by|Dinner · /.test(page),
		);
	}
	expect(await namesSomeone()).toEqual([false, false, false, false]);
	await b.call('markSpinSeen', { params });
	await phone.settle(5000);
	expect(await namesSomeone()).toEqual([true, true, true, true]);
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
