import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { startMemory } from '../../../server/src/test/reveal-steps';
import type { Person } from '../../../server/src/test/test-server';
import { useServer } from '../../../server/src/test/use-server';
import { stateOf } from '../device/paired-devices';
import { expectHealed, restoring, settle } from '../device/restoring';

const server = await useServer();
const { backUp, comeBack, pairWithPhones } = restoring(server);

const BODY = { kind: 'date_plan', title: 'Sample plan', date: '2027-04-01' } as const;

function plan(by: Person, fields = {}, id: string = randomUUID()) {
	server.advance(1000);
	return by.call('putEvent', { params: { id }, body: { ...BODY, ...fields } });
}

function spin(by: Person, params: { id: string }, body = {}) {
	server.advance(1000);
	return by.call('spinEvent', { params, body });
}

async function rouletteOf(person: Person) {
	const { items } = await person.call('listEvents', {
		query: { from: BODY.date, to: BODY.date },
	});
	return {
		plans: Object.fromEntries(
			items.map(({ id, organiserId, organiserChangedBy, spin, createdBy }) => [
				id,
				{ organiserId, organiserChangedBy, spin, createdBy },
			]),
		),
		history: (await person.call('listSpins')).items,
		roulette: (await person.call('getMe')).circle?.roulette,
	};
}

test.each([0, 1])(
	'spins and organisers come back as they were, with phone %i first',
	async (first) => {
		const { a, b, mine, theirs } = await pairWithPhones();
		const [old, byHand, deleted] = [
			await plan(a),
			await plan(a, { organiserId: a.id }),
			await plan(b),
		];
		const backup = await backUp(mine, theirs);
		const added = await plan(b);
		await spin(a, added);
		await spin(b, deleted);
		await b.call('deleteEvent', { params: deleted });
		await spin(b, byHand, { replaces: a.id });
		const { organiserId, version: baseVersion } = await spin(b, old);
		const changed = await plan(
			b,
			{ organiserId: organiserId === a.id ? b.id : a.id, baseVersion },
			old.id,
		);
		await plan(a, { notes: 'Sample note', baseVersion: changed.version }, old.id);
		await a.call('markSpinSeen', { params: old });
		const before = [await rouletteOf(a), await rouletteOf(b)];
		await backup.restore();

		const record = vi.spyOn(server.ctx.notifier, 'record');
		if (first === 1) await comeBack(theirs, b);
		const people = [await comeBack(mine, a), await comeBack(theirs, b)];
		await settle(mine, theirs);
		expect(await Promise.all(people.map(rouletteOf))).toEqual(before);
		expect(record.mock.calls.filter(([, { kind }]) => kind !== 'sign_in')).toEqual([]);
		record.mockRestore();
		await expectHealed(mine, people[0]);
		await expectHealed(theirs, people[1]);
		expect([mine, theirs].flatMap((phone) => stateOf(phone).copy.differences)).toEqual([]);
	},
);

test('a spin that was made again stands, and the phone says so', async () => {
	const { a, b, mine } = await pairWithPhones();
	const item = await plan(b);
	const backup = await backUp(mine);
	await spin(a, item);
	await backup.restore();
	const again = await spin(await server.signIn(b.email), item);
	const author = await comeBack(mine, a);
	expect((await author.call('getEvent', { params: item })).spin).toEqual(again.spin);
	expect(stateOf(mine).copy.report?.missed).toEqual({ 'Spins that were made again': 1 });
	await expectHealed(mine, author);
});

test('a spin or a plan that has been altered gets nothing from its proof', async () => {
	const { a, b } = await server.pair();
	const item = await plan(a);
	const backup = await backUp();
	await spin(a, item);
	const lost = await a.call('getSpin', { params: item });
	const theirs = await plan(b);
	await backup.rewind();

	const other = lost.organiserId === a.id ? b.id : a.id;
	const odds = lost.odds.map((slice, at) => ({ ...slice, percent: at * 100 }));
	for (const change of [{ organiserId: other }, { odds }, { spunBy: b.id }, { proof: '' }])
		expect(await a.outcome('putSpinBack', { params: lost, body: { ...lost, ...change } })).toBe(
			'403 forbidden',
		);
	const altered = await plan(a, { title: 'Not their words', proof: theirs.proof }, theirs.id);
	expect(altered.createdBy).toBe(a.id);
});

test('after a restore, deleting an account takes its own lines and titles, and no others', async () => {
	const { a, b, mine, circleId } = await pairWithPhones();
	const old = await startMemory(a);
	const backup = await backUp(mine);
	const { id, version: baseVersion } = await plan(b, {
		title: 'Their title',
		notes: 'Their line',
	});
	await plan(a, { title: 'Their title', notes: 'Their line\nMy line', baseVersion }, id);
	const params = { id: randomUUID() };
	const words = { title: 'Their title', notes: 'Their line' };
	const { version } = await b.call('putIdea', { params, body: words });
	await a.call('putIdea', {
		params,
		body: { ...words, notes: 'Their line\nMy line', baseVersion: version },
	});
	const memories = [old, await startMemory(a)];
	for (const memory of memories) {
		await b.call('putMemory', {
			...memory,
			body: { title: 'Their title', date: '2026-08-01' },
		});
		await a.call('putPerspective', { ...memory, body: { text: 'My side' } });
	}
	await backup.restore();

	const author = await comeBack(mine, a);
	for (const memory of memories)
		expect((await author.call('getMemory', memory)).title).toBe('Their title');
	await (await server.signIn(b.email)).call('deleteMe');
	expect(await author.call('getEvent', { params: { id } })).toMatchObject({
		title: 'A date',
		notes: 'My line',
	});
	expect((await author.call('listIdeas', { query: { circleId } })).items).toMatchObject([
		{ title: 'An idea', notes: 'My line' },
	]);
	for (const memory of memories)
		expect((await author.call('getMemory', memory)).title).toBe('A memory');
});
