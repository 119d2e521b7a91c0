import { randomUUID } from 'node:crypto';

import { MAX_YEARLY_EVENTS } from '@journal/core';
import { describe, expect, test } from 'vitest';

import { between, edit, plan, SAMPLE_PLAN, YEARLY } from '../../test/events';
import type { Person } from '../../test/test-server';
import { useServer } from '../../test/use-server';

const server = await useServer();

function put(who: Person, body: object, id: string = randomUUID()): Promise<string> {
	return who.outcome('putEvent', { params: { id }, body: { ...SAMPLE_PLAN, ...body } });
}

describe('writing', () => {
	test('either partner can edit or delete, and both are told', async () => {
		const { a, b } = await server.pair();
		const event = await plan(a, { notes: 'Book it' });
		expect(event).toMatchObject({ createdBy: a.id, time: null, timeZone: null, version: 1 });
		expect(b.signals.at(-1)).toEqual(['events']);
		expect(await edit(b, event, { title: 'Lunch' })).toMatchObject({
			title: 'Lunch',
			createdBy: a.id,
			version: expect.toSatisfy((version) => version > 1),
		});
		await b.call('deleteEvent', { params: event });
		expect(await a.outcome('getEvent', { params: event })).toBe('404 not_found');
		expect(await between(a, '2027-01-01', '2027-12-31')).toEqual([]);
	});

	test('a replay changes nothing', async () => {
		const { a, b } = await server.pair();
		const event = await plan(a, { time: '19:00' });
		const signals = b.signals.length;
		server.advance(1000);
		expect(await plan(a, { time: '19:00' }, event.id)).toEqual(event);
		expect(b.signals).toHaveLength(signals);
		const edited = await edit(a, event, { notes: 'Flowers' });
		expect(await edit(a, event, { notes: 'Flowers' })).toEqual(edited);
	});

	test('an edit without a zone moves a plan only if it changes the date or time', async () => {
		const { a, b } = await server.pair();
		await b.call('updateMe', { body: { timeZone: 'Pacific/Auckland' } });
		const event = await plan(a, { time: '19:00', timeZone: 'America/Los_Angeles' });
		const renamed = await edit(b, event, { title: 'Supper', timeZone: undefined });
		expect(renamed.timeZone).toBe('America/Los_Angeles');
		const moved = await edit(b, renamed, { time: '09:00', timeZone: undefined });
		expect(moved.timeZone).toBe('Pacific/Auckland');
	});

	test('a late edit by the one who left is told that the circle has closed', async () => {
		const { a, circleId } = await server.pair();
		const { id } = await plan(a);
		await a.call('leaveCircle');
		const late = { title: 'Lunch', baseVersion: 1 };
		expect(await put(a, { ...late, circleId }, id)).toBe('409 circle_changed');
		expect(await put(a, late, id)).toBe('404 not_found');
	});

	test('an edit needs the current version', async () => {
		const { a, b } = await server.pair();
		const event = await plan(a);
		await edit(a, event, { notes: 'Mine' });
		for (const baseVersion of [undefined, 1, 3])
			expect(await put(b, { notes: 'Theirs', baseVersion }, event.id)).toBe('409 stale');
		expect((await b.call('getEvent', { params: event })).notes).toBe('Mine');
	});

	test('of two edits at once, one is saved and the other refused', async () => {
		const { a, b } = await server.pair();
		const { id } = await plan(a);
		const both = [a, b].map((who) => put(who, { notes: who.id, baseVersion: 1 }, id));
		expect((await Promise.all(both)).sort()).toEqual(['200', '409 stale']);
	});

	test('a deleted event does not come back, and deleting again succeeds', async () => {
		const { a, b } = await server.pair();
		const event = await plan(a);
		await b.call('deleteEvent', { params: event });
		expect(await put(a, {}, event.id)).toBe('409 deleted');
		expect(await put(b, { baseVersion: 1 }, event.id)).toBe('409 deleted');
		expect(await a.outcome('deleteEvent', { params: event })).toBe('204');
	});

	test('leaving the organiser out keeps it, and a change by hand is signed', async () => {
		const { a, b } = await server.pair();
		const event = await plan(a, { organiserId: b.id });
		const kept = await edit(b, event, { notes: 'Soon' });
		expect(kept).toMatchObject({ organiserId: b.id, organiserChangedBy: a.id });
		expect(await edit(b, kept, { organiserId: null })).toMatchObject({
			organiserId: null,
			organiserChangedBy: b.id,
		});
		expect((await a.call('getMe')).circle?.roulette.lastOrganiserId).toBeNull();
	});

	test('a circle has one start, and moving it leaves the old one editable', async () => {
		const { a, b } = await server.pair();
		const met = await plan(a, { kind: 'anniversary', date: '2001-05-01', isStart: true });
		expect((await b.call('getAgenda')).events).toEqual([met]);
		const wed = await plan(b, { ...YEARLY, date: '2005-06-01', isStart: true });
		expect(await edit(a, met, { notes: 'Rain' })).toMatchObject({ isStart: false });
		expect(await edit(a, wed, { notes: 'Sun' })).toMatchObject({ isStart: true });
	});

	test('yearly events are capped', async () => {
		const { a } = await server.pair();
		for (let count = 0; count < MAX_YEARLY_EVENTS; count += 1) await plan(a, YEARLY);
		expect(await put(a, YEARLY)).toBe('409 conflict');
		expect(await put(a, {})).toBe('200');
	});
});

describe('bad input', async () => {
	const { a } = await server.pair();
	const outsider = await server.signIn();

	test.each([
		['30 February', { date: '2027-02-30' }],
		['25:00', { time: '25:00' }],
		['24:00', { time: '24:00' }],
		['an unknown zone', { time: '10:00', timeZone: 'Mars/Olympus' }],
		['an outsider as organiser', { organiserId: outsider.id }],
		['a blank title', { title: ' \n' }],
		['a long title', { title: '💍'.repeat(81) }],
		['an unknown kind', { kind: 'party' }],
		['a plan as the start', { isStart: true }],
	])('%s is refused', async (_, body) => {
		expect(await put(a, body)).toBe('400 invalid');
	});

	test('a range is at most 10 years, and runs forwards', async () => {
		const ask = (from: string, to: string) => a.outcome('listEvents', { query: { from, to } });
		expect(await ask('2020-01-01', '2029-12-31')).toBe('200');
		expect(await ask('2020-01-01', '2030-02-01')).toBe('400 invalid');
		expect(await ask('2020-01-02', '2020-01-01')).toBe('400 invalid');
	});

	test('a made-up cursor is refused', async () => {
		for (const name of ['listPastEvents', 'listSpins'] as const)
			for (const key of ['0000-01-01', '1e30', 'x']) {
				const cursor = Buffer.from(key).toString('base64url');
				expect(await a.outcome(name, { query: { cursor } })).toBe('400 invalid');
			}
	});
});

describe('access', () => {
	test('another couple’s event answers as if it never existed', async () => {
		const [{ a }, { a: stranger }] = [await server.pair(), await server.pair()];
		const event = await plan(a);
		await a.call('spinEvent', { params: event });
		const names = ['getEvent', 'deleteEvent', 'spinEvent', 'getEventCalendar'] as const;
		for (const name of [...names, 'getSpin', 'markSpinSeen'] as const) {
			const real = await stranger.send(name, { params: event });
			const unknown = await stranger.send(name, { params: { id: randomUUID() } });
			expect([real.statusCode, real.body]).toEqual([404, unknown.body]);
		}
		expect(await put(stranger, {}, event.id)).toBe('404 not_found');
	});

	test('someone unpaired can plan nothing', async () => {
		const single = await server.signIn();
		expect(await put(single, {})).toBe('403 not_paired');
		expect(await single.call('getAgenda')).toEqual({ events: [], unseenSpins: [] });
	});

	test('a closed circle is read-only, and a new partner sees none of it', async () => {
		const { a, b, circleId } = await server.pair();
		const event = await plan(a);
		await b.call('leaveCircle');
		const { b: next } = await server.pair(a);

		const query = { from: '2027-01-01', to: '2027-12-31', circleId };
		expect((await a.call('listEvents', { query })).items).toHaveLength(1);
		expect(await put(a, { notes: 'x', baseVersion: 1 }, event.id)).toBe('409 circle_changed');
		expect(await put(a, { circleId })).toBe('409 circle_changed');
		expect(await a.outcome('deleteEvent', { params: event })).toBe('409 circle_changed');
		expect(await a.outcome('spinEvent', { params: event })).toBe('409 circle_changed');
		for (const who of [b, next]) {
			expect(await who.outcome('getEvent', { params: event })).toBe('404 not_found');
			expect(await who.outcome('listEvents', { query })).toBe('404 not_found');
			expect(await between(who, query.from, query.to)).toEqual([]);
		}
	});
});
