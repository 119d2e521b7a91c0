import { randomUUID } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import { between, edit, plan, spin } from '../../test/events';
import type { Person } from '../../test/test-server';
import { useServer } from '../../test/use-server';

const server = await useServer();

async function exported(who: Person, name: string): Promise<string> {
	const files = unzipSync((await who.send('exportMe')).rawPayload);
	return strFromU8(files[name] ?? new Uint8Array());
}

/** Every word of A's starts with "alder", and every word of B's with "birch". */
async function sharedPlans() {
	const { a, b, circleId } = await server.pair();
	const joint = await plan(a, { date: '2027-04-01', title: 'alder1', notes: 'alder2' });
	await edit(b, joint, { notes: 'alder2\nbirch1' });
	const hers = await plan(b, { date: '2027-04-02', title: 'birch2', notes: 'birch3' });
	await edit(a, hers, { title: 'alder3', notes: 'alder4\n\nbirch3' });
	await spin(b, await plan(a, { date: '2027-04-03', title: 'alder5' }));
	const dropped = await spin(a, await plan(a, { title: 'alder6', notes: 'alder7' }));
	await b.call('deleteEvent', { params: dropped });
	await plan(b, { date: '2027-04-04', title: 'birch4' });
	return { a, b, circleId };
}

test('deleting an account removes that person’s words and keeps the partner’s', async () => {
	const { a, b, circleId } = await sharedPlans();
	await a.call('deleteMe');

	const query = { circleId, from: '2027-01-01', to: '2027-12-31' };
	expect((await b.call('listEvents', { query })).items).toMatchObject([
		{ title: 'A date', notes: 'birch1' },
		{ title: 'A date', notes: 'birch3' },
		{ title: 'birch4', notes: '' },
	]);
	expect((await b.call('listSpins', { query: { circleId } })).items).toMatchObject([
		{ title: '', isPlanDeleted: true },
		{ title: '', isPlanDeleted: true },
	]);
	const rows = server.ctx.db.selectFrom('events').selectAll().where('circle_id', '=', circleId);
	expect(JSON.stringify(await rows.execute())).not.toContain('alder');
});

test('the export holds the circle’s events and spins, with text kept as text', async () => {
	const { a, b } = await sharedPlans();
	await plan(a, { date: '2027-05-01', title: '# <b>Big</b>' });
	const events = await between(b, '2027-01-01', '2027-12-31');
	expect(events).toMatchObject(JSON.parse(await exported(b, 'events.json')));
	expect(await exported(b, 'events.md')).toContain('\\# \\<b\\>Big\\</b\\>');
	expect(JSON.parse(await exported(b, 'roulette.json'))).toHaveLength(2);
});

test('the one who left can export only their own words', async () => {
	const { a } = await sharedPlans();
	await a.call('leaveCircle');
	const json = await exported(a, 'events.json');
	expect(json.match(/alder\d/g)).toEqual(['alder1', 'alder2', 'alder3', 'alder4', 'alder5']);
	expect(json + (await exported(a, 'roulette.json'))).not.toContain('birch');
});

test('lines go whole, to whoever last changed them, and a moved line stays its writer’s', async () => {
	const { a, b, circleId } = await server.pair();
	const [wine, sober] = [
		'Do not forget the wine.',
		'I am not drinking this month, so no wine for me.',
	];
	const first = await plan(a, { notes: `${wine}\nDinner\nTable at 7\nTaxi` });
	await edit(b, first, { notes: `Taxi\n${wine}\n${sober}\nDinner\nTable at 8\nDinner` });
	await a.call('leaveCircle');
	expect(JSON.parse(await exported(a, 'events.json'))).toMatchObject([
		{ notes: `Taxi\n${wine}\nDinner` },
	]);
	await a.call('deleteMe');
	const query = { circleId, from: '2027-01-01', to: '2027-12-31' };
	expect((await b.call('listEvents', { query })).items).toMatchObject([
		{ notes: `${sober}\nTable at 8\nDinner` },
	]);
});

test('words that a plan took from an idea or an earlier plan go with whoever first wrote them', async () => {
	const { a, b, circleId } = await server.pair();
	const words = { title: 'alder1', notes: 'alder2' };
	const idea = await a.call('putIdea', { params: { id: randomUUID() }, body: words });
	const blank = await plan(b, { title: 'birch1', notes: 'birch2' });
	const taken = { title: 'alder1', notes: 'alder2\nbirch2', ideaId: idea.id };
	const first = await edit(b, blank, taken);
	await plan(b, { ...taken, date: '2027-04-01', copyOf: first.id });
	await plan(b, { ...taken, date: '2027-04-02', title: 'birch3', notes: 'alder2' });
	await a.call('deleteMe');
	const query = { circleId, from: '2027-01-01', to: '2027-12-31' };
	expect((await b.call('listEvents', { query })).items).toMatchObject([
		{ title: 'A date', notes: 'birch2' },
		{ title: 'A date', notes: 'birch2' },
		{ title: 'birch3', notes: '' },
	]);
});
