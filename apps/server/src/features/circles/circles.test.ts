import { DAY_MS } from '@journal/core';
import { describe, expect, test } from 'vitest';

import { useServer } from '../../test/use-server';
import { MINUTE_MS } from '../../time';

const server = await useServer();

async function waitingCreator() {
	const creator = await server.signIn();
	return { creator, ...(await creator.call('createCircle')) };
}

const join = (person, code, discardOwn?) =>
	person.outcome('joinCircle', { body: { code, discardOwn } });

describe('pairing', () => {
	test('cancelling ends a circle’s code, but never a circle that was joined meanwhile', async () => {
		const body = { onlyIfWaiting: true };
		const { creator, code } = await waitingCreator();
		await creator.call('leaveCircle', { body });
		expect((await creator.call('getMe')).circle).toBeNull();
		expect(await join(await server.signIn(), code)).toBe('404 not_found');

		const { circleId } = await server.pair(creator);
		expect(await creator.outcome('leaveCircle', { body })).toBe('409 conflict');
		expect((await creator.call('getMe')).circle?.id).toBe(circleId);
	});

	test('a code pairs two people, however it is typed, and the creator is told', async () => {
		const { creator, code } = await waitingCreator();
		expect(code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
		expect((await creator.call('getMe')).pairCode?.code).toBe(code);
		const joiner = await server.signIn();
		creator.signals.length = 0;
		const typed = ` ${code.slice(0, 3)} – ${code.slice(3)}\n`.toLowerCase();
		const { circle } = await joiner.call('joinCircle', { body: { code: typed } });
		expect(circle.memberIds).toEqual([creator.id, joiner.id]);
		expect(creator.signals).toEqual([['me']]);
		expect(await creator.call('getMe')).toMatchObject({ circle, pairCode: null });
	});

	test('repeating a create or a join changes nothing', async () => {
		const { creator, code, circle } = await waitingCreator();
		expect(await creator.call('createCircle')).toMatchObject({ code, circle });
		const joiner = await server.signIn();
		expect([await join(joiner, code), await join(joiner, code)]).toEqual(['200', '200']);
		expect(await creator.outcome('createCircle')).toBe('409 already_paired');
		expect(await creator.outcome('regenerateCode')).toBe('409 already_paired');
	});

	test('a code expires after 24 hours, and regenerating replaces it', async () => {
		const { creator, code } = await waitingCreator();
		const joiner = await server.signIn();
		server.advance(DAY_MS);
		const response = await joiner.send('joinCircle', { body: { code } });
		expect([response.statusCode, response.json().error.message]).toEqual([410, 'Code expired']);
		const fresh = await creator.call('regenerateCode');
		expect(await join(joiner, code)).toBe('404 not_found');
		expect(await join(joiner, fresh.code)).toBe('200');
	});

	test('nobody joins their own circle, a full one, or a second one', async () => {
		const { creator, code } = await waitingCreator();
		expect(await join(creator, code)).toBe('409 conflict');
		await join(await server.signIn(), code);
		expect(await join(await server.signIn(), code)).toBe('409 conflict');
		expect(await join(creator, (await waitingCreator()).code)).toBe('409 already_paired');
	});

	test('five people racing for one code give one joiner', async () => {
		for (let round = 0; round < 10; round++) {
			const { creator, code } = await waitingCreator();
			const people = await Promise.all(Array.from({ length: 5 }, () => server.signIn()));
			const outcomes = await Promise.all(people.map((person) => join(person, code)));
			expect([...outcomes].sort()).toEqual(['200', ...Array(4).fill('409 conflict')]);
			const winner = people[outcomes.indexOf('200')];
			expect((await creator.call('getMe')).circle.memberIds).toEqual([creator.id, winner.id]);
		}
	});

	test('when both created a circle, one may discard theirs, but only for a good code', async () => {
		const [one, other] = [await waitingCreator(), await waitingCreator()];
		expect(await join(one.creator, other.code)).toBe('409 own_code_waiting');
		expect(await join(one.creator, 'OOOOOO', true)).toBe('404 not_found');
		expect((await one.creator.call('getMe')).circle.id).toBe(one.circle.id);

		const outcomes = await Promise.all([
			join(one.creator, other.code, true),
			join(other.creator, one.code, true),
		]);
		expect(outcomes.sort()).toEqual(['200', '409 already_paired']);
		const [mine, theirs] = [await one.creator.call('getMe'), await other.creator.call('getMe')];
		expect(mine.circle).toEqual(theirs.circle);
	});

	test('ten wrong codes in an hour mean a wait of 15 minutes, even sent at once', async () => {
		const { code } = await waitingCreator();
		const guesser = await server.signIn();
		const outcomes = await Promise.all(
			Array.from({ length: 14 }, () => join(guesser, 'OOOOOO')),
		);
		expect(outcomes.filter((outcome) => outcome === '404 not_found')).toHaveLength(10);
		server.advance(14 * MINUTE_MS);
		const blocked = await guesser.send('joinCircle', { body: { code } });
		expect([blocked.statusCode, blocked.headers['retry-after']]).toEqual([429, '60']);
		server.advance(MINUTE_MS);
		expect(await join(guesser, code)).toBe('200');
	});
});

describe('parting', () => {
	test('leaving an empty circle deletes it and its code', async () => {
		const { creator, code } = await waitingCreator();
		await creator.call('leaveCircle');
		expect(await creator.call('getMe')).toMatchObject({ circle: null, pastCircles: [] });
		expect(await join(await server.signIn(), code)).toBe('404 not_found');
	});

	test('the one who stays keeps it read-only, and the leaver keeps only private entries', async () => {
		const { a, b, circleId } = await server.pair();
		const [theirs, own, secret] = [
			await a.write(),
			await b.write(),
			await a.write({ visibility: 'private' }),
		];
		await a.call('leaveCircle');

		const { circle, pastCircles } = await b.call('getMe');
		expect(circle).toBeNull();
		expect(pastCircles[0].members[0]).toMatchObject({
			displayName: 'Former partner',
			isFormer: true,
		});
		expect((await b.call('listEntries', { query: { circleId } })).items).toHaveLength(2);
		expect(await b.outcome('deleteEntry', { params: own })).toBe('409 circle_changed');
		await expect(b.write({ circleId })).rejects.toThrow('409');

		expect((await a.call('getMe')).pastCircles).toEqual([]);
		expect(await a.outcome('getEntry', { params: theirs })).toBe('404 not_found');
		expect(await a.outcome('getTimeline', { query: { circleId } })).toBe('404 not_found');
		expect(await a.call('getEntry', { params: secret })).toEqual(secret);
	});

	test('a late repeat of leaving does not close the next circle', async () => {
		const { a, circleId } = await server.pair();
		await a.call('leaveCircle', { body: { circleId } });
		const next = await server.pair(a);
		await a.call('leaveCircle', { body: { circleId } });
		expect((await a.call('getMe')).circle.id).toBe(next.circleId);
	});
});
