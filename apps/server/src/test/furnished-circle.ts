import { randomUUID } from 'node:crypto';

import { DAY_MS, shiftDay } from '@journal/core';

import { uploadSample } from './sample-photo';
import type { Person, TestCouple, TestServer } from './test-server';

export const FURNISHED_AT = '2027-03-10T12:00:00Z';

export interface FurnishedCircle extends TestCouple {
	/** Everything in the circle that has an id. */
	readonly ids: readonly string[];
	/** A memory and a question that `a` has begun, and that have not been revealed. */
	readonly openMemoryId: string;
	readonly openQuestionId: string;
}

/**
 * A word that marks a sample text: whose it is, and who may read it. `seen` is for both,
 * `sealed` awaits a reveal, `private` is the author's alone.
 */
export function markOf(person: Person, audience: 'seen' | 'sealed' | 'private'): string {
	return `${audience}${person.id.replaceAll('-', '')}`;
}

async function addPhoto(person: Person, params: { id: string }): Promise<void> {
	await person.call('putMemoryPhoto', { params, body: { path: await uploadSample(person) } });
}

async function writeOneSide(me: Person, partner: Person, ids: string[]): Promise<[string, string]> {
	const seen = markOf(me, 'seen');
	const fresh = (): { id: string } => ({ id: ids[ids.push(randomUUID()) - 1] ?? '' });
	const place = { lat: 48.2, lng: 16.4, label: seen };
	await me.call('updateMe', { body: { displayName: seen } });
	const photoPaths = [await uploadSample(me)];
	const entry = await me.write({ text: seen, place, photoPaths }, fresh().id);
	const secret = { text: markOf(me, 'private'), photoPaths: [await uploadSample(me)] };
	await me.write({ ...secret, visibility: 'private' }, fresh().id);
	for (const dayKey of ['2026-03-10', '2027-02-08', '2027-02-09', '2027-03-02', '2027-03-03']) {
		const text = `A lovely dinner, and the best soup that we have cooked. ${seen}`;
		await me.write({ text, dayKey, mood: 9 }, fresh().id);
		await me.call('putMood', { params: { dayKey }, body: { value: 7 } });
	}

	const [plan, told, answered, open, pending] = [fresh(), fresh(), fresh(), fresh(), fresh()];
	const date = shiftDay('2027-03-10', ids.length % 2);
	await me.call('putEvent', {
		params: plan,
		body: { kind: 'date_plan', title: seen, notes: seen, date },
	});
	await me.call('spinEvent', { params: plan });
	await me.call('putIdea', { params: fresh(), body: { title: seen, notes: seen } });
	for (const params of [told, open])
		await me.call('putMemory', { params, body: { title: seen, date } });
	for (const params of [answered, pending])
		await me.call('putQuestion', { params, body: { text: seen } });
	for (const person of [me, partner]) {
		const body = { text: markOf(person, 'seen') };
		await addPhoto(person, told);
		await person.call('finishMemory', { params: told, body });
		await person.call('putAnswer', { params: answered, body });
		await person.call('putReply', { params: fresh(), body: { ...body, to: entry.id } });
	}
	await me.call('putReply', { params: fresh(), body: { to: answered.id, text: seen } });
	const surprise = { text: markOf(me, 'sealed'), opensOn: '2099-01-01', eventId: plan.id };
	await me.call('putLetter', { params: fresh(), body: surprise });
	await me.call('putLetter', { params: fresh(), body: { text: seen, opensOn: '2027-03-09' } });
	await addPhoto(me, open);
	await me.call('putPerspective', { params: open, body: { text: markOf(me, 'sealed') } });
	await me.call('putAnswer', { params: pending, body: { text: markOf(me, 'sealed') } });
	return [open.id, pending.id];
}

/** A premium circle of sample data in which both partners have used every feature. */
export async function furnishCircle(server: TestServer): Promise<FurnishedCircle> {
	server.setTime(new Date(Date.parse(FURNISHED_AT) - 60 * DAY_MS));
	const couple = await server.pair();
	await couple.a.setPremium(true);
	server.setTime(new Date(Date.parse(FURNISHED_AT) - DAY_MS / 24));
	const ids: string[] = [];
	const [openMemoryId, openQuestionId] = await writeOneSide(couple.a, couple.b, ids);
	await writeOneSide(couple.b, couple.a, ids);
	server.setTime(FURNISHED_AT);
	// The clock may just have gone back, leaving the recurring jobs in the future.
	const recurring = server.ctx.db.updateTable('jobs').whereRef('key', '=', 'name');
	await recurring.set({ run_at: server.ctx.clock().toISOString() }).execute();
	await server.jobs.drain();
	const insights = (await couple.b.inject({ url: '/insights' })).body;
	const insightIds = [...insights.matchAll(/"id":"([^"]+)"/g)].map(([, id = '']) => id);
	return { ...couple, ids: [...ids, ...insightIds], openMemoryId, openQuestionId };
}
