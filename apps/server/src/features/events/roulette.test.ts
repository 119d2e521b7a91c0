import { drawnOrganiser } from '@journal/core';
import { expect, test } from 'vitest';

import { between, edit, plan, spin, YEARLY } from '../../test/events';
import { useServer } from '../../test/use-server';

const server = await useServer();

function noticesOf({ id }: { id: string }) {
	return server.ctx.notifier.recorded.filter(({ notice }) => notice.subjectId === id);
}

async function spunPlan() {
	const couple = await server.pair();
	const before = await plan(couple.a, { organiserId: null });
	const after = await spin(couple.a, before);
	await server.jobs.drain();
	const otherId = after.organiserId === couple.a.id ? couple.b.id : couple.a.id;
	return { ...couple, before, after, otherId };
}

test('acceptance 11: a spin names an organiser, stores it and notifies the partner', async () => {
	const { a, b, after: first } = await spunPlan();
	expect(first.spin?.odds.map(({ percent }) => percent)).toEqual([50, 50]);

	const spun = await spin(a, await plan(a));
	await server.jobs.drain();
	expect(spun.spin?.odds).toContainEqual({ userId: first.organiserId, percent: 30 });
	expect(spun.organiserId).toBe(spun.spin && drawnOrganiser(spun.spin.odds, spun.spin.draw));
	expect(await b.call('getEvent', { params: spun })).toEqual(spun);
	expect((await b.call('getMe')).circle?.roulette.lastOrganiserId).toBe(spun.organiserId);
	expect(noticesOf(spun)).toMatchObject([
		{ userId: b.id, notice: { kind: 'roulette', subject: 'event' } },
	]);
});

test('simultaneous and retried spins give one result and one notice', async () => {
	const { a, b } = await server.pair();
	for (let round = 0; round < 20; round += 1) {
		const event = await plan(a);
		const results = await Promise.all([a, b, a, b].map((who) => spin(who, event)));
		results.push(await spin(a, event));
		await server.jobs.drain();
		for (const result of results) expect(result).toEqual(results[0]);
		expect(noticesOf(event)).toHaveLength(1);
	}
	expect((await a.call('listSpins')).items).toHaveLength(20);
});

test('plans spun at once each take their odds from the spin before', async () => {
	const { a, b } = await server.pair();
	const events = await Promise.all(Array.from({ length: 8 }, () => plan(a)));
	await Promise.all(events.map((event, index) => spin(index % 2 ? a : b, event)));
	const first = await a.call('listSpins', { query: { limit: 5 } });
	const rest = await a.call('listSpins', { query: { limit: 5, cursor: first.nextCursor } });
	const history = [...first.items, ...rest.items];
	expect([history.length, rest.nextCursor]).toEqual([8, null]);
	for (const [index, earlier] of history.slice(1).entries())
		expect(history[index]?.odds).toContainEqual({ userId: earlier.organiserId, percent: 30 });
});

test('an anniversary cannot be spun', async () => {
	const { a } = await server.pair();
	expect(await a.outcome('spinEvent', { params: await plan(a, YEARLY) })).toBe('409 conflict');
});

test('an edit queued before the spin is saved, and keeps the result', async () => {
	for (const organiserId of [undefined, null]) {
		const { b, before, after } = await spunPlan();
		expect(await edit(b, before, { notes: 'Wear boots', organiserId })).toMatchObject({
			notes: 'Wear boots',
			organiserId: after.organiserId,
			organiserChangedBy: null,
		});
	}
});

test('a late replay of the plan does not undo its spin', async () => {
	const { a, before, after } = await spunPlan();
	expect(await plan(a, { organiserId: null }, before.id)).toEqual(after);
});

test('an edit from before the spin cannot name someone else', async () => {
	const { b, before, otherId } = await spunPlan();
	await expect(edit(b, before, { organiserId: otherId })).rejects.toThrow(/409.*roulette chose/);
});

test('a change by hand shows who made it, and moves neither odds nor history', async () => {
	const { a, b, after, otherId } = await spunPlan();
	const changed = await edit(b, after, { organiserId: otherId });
	expect(changed).toMatchObject({ organiserChangedBy: b.id, spin: after.spin });
	expect(await spin(a, after)).toEqual(changed);
	expect((await a.call('getMe')).circle?.roulette.lastOrganiserId).toBe(after.organiserId);
	expect((await a.call('listSpins')).items).toMatchObject([{ organiserId: after.organiserId }]);
});

test('clearing the organiser buys no second draw', async () => {
	const { a, after } = await spunPlan();
	let event = after;
	for (let tries = 0; tries < 12; tries += 1) {
		event = await spin(a, await edit(a, event, { organiserId: null }));
		expect(event).toMatchObject({ organiserId: after.organiserId, spin: after.spin });
	}
	await server.jobs.drain();
	expect(noticesOf(after)).toHaveLength(1);
});

test('the history keeps the spin of a deleted plan', async () => {
	const { a, b, after } = await spunPlan();
	await a.call('deleteEvent', { params: after });
	const record = {
		...after.spin,
		circleId: after.circleId,
		eventId: after.id,
		title: 'Dinner',
		isPlanDeleted: true,
	};
	expect((await b.call('listSpins')).items).toMatchObject([record]);
	expect(await b.call('getSpin', { params: after })).toMatchObject(record);
	expect(await a.outcome('spinEvent', { params: after })).toBe('404 not_found');
});

test('a spin is new to the partner until they watch it, which the spinner never learns', async () => {
	const { a, b, after } = await spunPlan();
	await a.call('markSpinSeen', { params: after });
	expect((await a.call('getAgenda')).unseenSpins).toEqual([]);
	expect((await b.call('getAgenda')).unseenSpins).toMatchObject([{ eventId: after.id }]);

	const signals = a.signals.length;
	await b.call('markSpinSeen', { params: after });
	expect((await b.call('getAgenda')).unseenSpins).toEqual([]);
	expect(a.signals).toHaveLength(signals);
});

test('a spin replaces an organiser chosen by hand only when it names them', async () => {
	const { a, b } = await server.pair();
	const params = await edit(b, await plan(a), { organiserId: b.id });
	for (const body of [{}, { replaces: a.id }])
		expect(await a.outcome('spinEvent', { params, body })).toBe('409 conflict');
	expect(await a.call('getEvent', { params })).toEqual(params);
	const spun = await a.call('spinEvent', { params, body: { replaces: b.id } });
	expect(spun.spin?.organiserId).toBe(spun.organiserId);
});

/** Spun for its date in 2027, which was yesterday. */
async function lastYearsSpin() {
	server.setTime('2027-03-19T12:00:00Z');
	const { a, b } = await server.pair();
	const first = await spin(a, await plan(a, { recursYearly: true }));
	server.setTime('2027-03-20T23:00:00Z');
	expect(await spin(b, first)).toEqual(first);
	server.setTime('2027-03-21T12:00:00Z');
	const organisers = async () =>
		(await between(a, '2027-01-01', '2029-12-31')).map(({ organiserId }) => organiserId);
	return { a, b, first, organisers };
}

test('a yearly plan is spun afresh each year, and the history keeps every spin', async () => {
	const { a, b, first, organisers } = await lastYearsSpin();
	expect(await organisers()).toEqual([first.organiserId, null, null]);
	const second = await spin(b, first);
	expect(second.spin?.odds).toContainEqual({ userId: first.organiserId, percent: 30 });
	expect(await spin(a, first)).toEqual(second);
	expect((await organisers()).slice(1)).toEqual([second.organiserId, null]);
	await a.call('deleteEvent', { params: first });
	expect((await a.call('listSpins')).items).toMatchObject([
		{ year: 2028, title: 'Dinner', isPlanDeleted: true, isSeen: false },
		{ year: 2027, title: 'Dinner', isPlanDeleted: true, isSeen: true },
	]);
});

test('last year’s organiser can be chosen again by hand, but no other edit does that', async () => {
	const { a, b, first, organisers } = await lastYearsSpin();
	const noted = await edit(b, first, { notes: 'Wear boots' });
	expect(await organisers()).toEqual([first.organiserId, null, null]);
	const chosen = await edit(b, noted, { organiserId: first.organiserId });
	expect(chosen).toMatchObject({ spin: null, organiserChangedBy: b.id });
	expect(await organisers()).toEqual([null, first.organiserId, null]);
	expect(await a.outcome('spinEvent', { params: first })).toBe('409 conflict');
});

test('an organiser chosen by hand is for a yearly plan’s next date, wherever that is moved', async () => {
	server.setTime('2027-03-19T12:00:00Z');
	const { a, b } = await server.pair();
	const organisers = async () =>
		(await between(a, '2027-01-01', '2029-12-31')).map(({ organiserId }) => organiserId);
	const first = await plan(a, { recursYearly: true, organiserId: b.id });
	expect(await organisers()).toEqual([b.id, null, null]);
	const moved = await edit(a, first, { date: '2028-01-05' });
	expect(await organisers()).toEqual([b.id, null]);

	server.setTime('2028-01-06T12:00:00Z');
	const later = await server.signIn(a.email);
	expect(await edit(later, moved, { notes: 'Boots' })).toMatchObject({ organiserYear: 2028 });
	expect(await spin(later, moved)).toMatchObject({ organiserYear: 2029, spin: { year: 2029 } });
});
