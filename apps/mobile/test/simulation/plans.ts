import type { CoupleEvent } from '@journal/core';
import { expect } from 'vitest';

import { selectCircleEvents, type EventView } from '@/store/events/event-selectors';
import { eventDelete, eventPut } from '@/store/events/event-writes';

import { samplePlan } from '../device/paired-devices';

import {
	expectNoneLost,
	saveNowOrLater,
	stateOf,
	type Activity,
	type Actor,
	type Text,
	type World,
} from './activity';

const notesOf = (events: readonly CoupleEvent[]): string[] =>
	events.map(({ notes }) => notes).sort();

/** Plans are the one thing that all three devices may edit. */
export function makingPlans(world: World): Activity {
	const { dice, people, actors, circleId } = world;
	const request = { query: { from: '2027-01-01', to: '2027-12-31' } };
	const texts: (Text & { readonly id: string })[] = [];
	const maybeDeleted = new Set<string>();
	const deleted = new Set<string>();

	const shownOn = (actor: Actor): EventView[] => selectCircleEvents(stateOf(actor));

	async function save({ device }: Actor, from?: EventView): Promise<void> {
		const event = { ...(from ?? samplePlan(dice.uuid(), circleId)), notes: world.newWords() };
		const text = { text: event.notes, id: event.id, editedFrom: from?.notes, isSaved: false };
		texts.push(text);
		const edit = { event, before: from ?? null };
		await device.runtime.account().enqueue(eventPut, edit, { base: from?.base });
		text.isSaved = true;
	}

	const onServer = async (): Promise<CoupleEvent[]> =>
		(await people[0].call('listEvents', request)).items;

	return {
		onServer,
		async use(actor) {
			const plan = dice.pick(shownOn(actor));
			if (!plan || dice.chance(0.2)) return save(actor);
			if (dice.chance(0.8)) return saveNowOrLater(world, actor, () => save(actor, plan));
			maybeDeleted.add(plan.id);
			await actor.device.runtime.account().enqueue(eventDelete, { id: plan.id });
			deleted.add(plan.id);
		},
		async check() {
			const stored = await onServer();
			expectNoneLost(world, 'plans', texts, {
				stored: notesOf(stored),
				isDeleted: ({ id }) => maybeDeleted.has(id),
			});
			expect(notesOf(stored.filter(({ id }) => deleted.has(id))), 'deleted').toEqual([]);
			for (const actor of actors) expect(notesOf(shownOn(actor))).toEqual(notesOf(stored));
		},
	};
}
