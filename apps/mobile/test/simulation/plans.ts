import { fieldsOf, type CoupleEvent } from '@journal/core';
import { expect } from 'vitest';

import { selectCircleEvents, type EventView } from '@/store/events/event-selectors';
import { deleteEvent, saveEvent } from '@/store/events/save-event';

import { samplePlan } from '../device/paired-devices';

import {
	createLedger,
	isAgreed,
	pickRefused,
	refusedIn,
	saveNowOrLater,
	stateOf,
	type Activity,
	type Actor,
	type World,
} from './activity';

const notesOf = (events: readonly CoupleEvent[]): string[] =>
	events.map(({ notes }) => notes).sort();

/** Plans are the one thing that all three devices may edit. */
export function makingPlans(world: World): Activity {
	const { dice, people, actors, circleId } = world;
	const request = { query: { from: '2027-01-01', to: '2027-12-31' } };
	const ledger = createLedger(world);
	const deleted = new Set<string>();
	const reviewed = new Set<string>();

	const shownOn = (actor: Actor): EventView[] => selectCircleEvents(stateOf(actor));

	function save({ device }: Actor, from?: EventView): Promise<void> {
		const edit = ledger.edit(from?.notes ?? '');
		const fields = { ...fieldsOf(from ?? samplePlan('', circleId)), notes: edit.text };
		return ledger.save(edit, () => saveEvent(device.runtime, fields, from));
	}

	const onServer = async (): Promise<CoupleEvent[]> =>
		(await people[0].call('listEvents', request)).items;

	return {
		onServer,
		async use(actor) {
			const [plan, refused] = [dice.pick(shownOn(actor)), pickRefused(world, actor, 'event')];
			if (refused?.resend?.isDeletion) reviewed.add(refused.write.item);
			if (refused) return ledger.review(actor, refused);
			if (!plan || dice.chance(0.15)) return save(actor);
			if (dice.chance(0.8)) return saveNowOrLater(world, actor, () => save(actor, plan));
			ledger.giveUp(plan.notes);
			await deleteEvent(actor.device.runtime, plan);
			deleted.add(`event:${plan.id}`);
		},
		async check() {
			const stored = await onServer();
			await ledger.check('plans', notesOf(stored));
			for (const { write } of refusedIn(world)) reviewed.add(write.item);
			const back = stored.filter(
				({ id }) => deleted.has(`event:${id}`) && !reviewed.has(`event:${id}`),
			);
			expect(notesOf(back), 'deleted, and not held').toEqual([]);
			for (const actor of actors) {
				const agreed = (plans: typeof stored) =>
					notesOf(plans.filter((plan) => isAgreed(actor, plan)));
				expect(agreed(shownOn(actor))).toEqual(agreed(stored));
			}
		},
	};
}
