import { fieldsOf } from '@journal/core';
import { expect } from 'vitest';

import { selectCircleEvents } from '@/store/events/event-selectors';
import { deleteEvent, saveEvent } from '@/store/events/save-event';
import type { Runtime } from '@/store/runtime';
import type { RootState } from '@/store/store';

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

interface Noted {
	readonly id: string;
	readonly notes: string;
}

interface SharedKind<View> {
	readonly kind: string;
	shown(state: RootState): View[];
	save(runtime: Runtime, notes: string, from?: View): Promise<string>;
	remove(runtime: Runtime, seen: View): Promise<unknown>;
	onServer(): Promise<Noted[]>;
}

const notesOf = (items: readonly Noted[]): string[] => items.map(({ notes }) => notes).sort();

/** Plans and ideas are the things that all three devices may edit. */
export function editingTogether<View extends Noted>(
	world: World,
	shared: SharedKind<View>,
): Activity {
	const { dice, actors } = world;
	const { kind, onServer } = shared;
	const ledger = createLedger(world);
	const deleted = new Set<string>();
	const reviewed = new Set<string>();

	const shownOn = (actor: Actor): View[] => shared.shown(stateOf(actor));

	function save({ device }: Actor, from?: View): Promise<void> {
		const edit = ledger.edit(from?.notes ?? '');
		return ledger.save(edit, () => shared.save(device.runtime, edit.text, from));
	}

	return {
		onServer,
		async use(actor) {
			const [plan, refused] = [dice.pick(shownOn(actor)), pickRefused(world, actor, kind)];
			if (refused?.resend?.isDeletion) reviewed.add(refused.write.item);
			if (refused) return ledger.review(actor, refused);
			if (!plan || dice.chance(0.15)) return save(actor);
			if (dice.chance(0.8)) return saveNowOrLater(world, actor, () => save(actor, plan));
			ledger.giveUp(plan.notes);
			await shared.remove(actor.device.runtime, plan);
			deleted.add(`${kind}:${plan.id}`);
		},
		async check() {
			const stored = await onServer();
			await ledger.check(`${kind}s`, notesOf(stored));
			for (const { write } of refusedIn(world)) reviewed.add(write.item);
			const back = stored.filter(
				({ id }) => deleted.has(`${kind}:${id}`) && !reviewed.has(`${kind}:${id}`),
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

export function makingPlans(world: World): Activity {
	const request = { query: { from: '2027-01-01', to: '2027-12-31' } };
	return editingTogether(world, {
		kind: 'event',
		shown: selectCircleEvents,
		save: (runtime, notes, from) =>
			saveEvent(
				runtime,
				{ ...fieldsOf(from ?? samplePlan('', world.circleId)), notes },
				from,
			),
		remove: deleteEvent,
		onServer: async () => (await world.people[0].call('listEvents', request)).items,
	});
}
