import { dayKeyAt, fieldsOf, yearToSpin, type CoupleEvent, type EventFields } from '@journal/core';

import { selectCouple } from '@/store/circles/couple';
import type { EnqueueOptions } from '@/store/engine/outbox/queue';
import type { Runtime } from '@/store/runtime';

import type { EventView } from './event-selectors';
import { eventDelete, eventPut } from './event-writes';

type How = Pick<EnqueueOptions, 'draftKey' | 'resolves'>;

function edited(
	{ store, services }: Runtime,
	fields: EventFields,
	over?: CoupleEvent,
): CoupleEvent {
	const state = store.getState();
	const { me, circleId } = selectCouple(state);
	const now = new Date(services.clock.now()).toISOString();
	const zone = state.session.timeZone;
	const keepsOrganiser = fields.organiserId === (over?.organiserId ?? null);
	const origin = over ?? {
		id: services.random.uuid(),
		circleId: circleId ?? '',
		spin: null,
		createdBy: me.id,
		createdAt: now,
		version: 0,
	};
	return {
		...origin,
		...fields,
		timeZone: fields.time && (fields.timeZone ?? zone),
		organiserChangedBy: keepsOrganiser ? (over?.organiserChangedBy ?? null) : me.id,
		organiserYear:
			keepsOrganiser || fields.kind !== 'date_plan'
				? over?.organiserYear
				: yearToSpin(fields, dayKeyAt(new Date(now), zone), zone),
		updatedAt: now,
	};
}

/** An edit takes the place of the unsent write that it was made from, and has to say what that said. */
function unsentCopyOf({ store }: Runtime, over?: EventView): string | undefined {
	const base = store.getState().outbox.writes.find(({ id }) => id === over?.base);
	return base && eventPut.read(base)?.payload.copyOf;
}

/** Queues `fields` over an event as it was seen, or as a new one, under `id` if given. Resolves to its id. */
export async function saveEvent(
	runtime: Runtime,
	fields: EventFields,
	over?: EventView,
	{ id, copyOf, ...how }: How & { readonly id?: string; readonly copyOf?: string } = {},
): Promise<string> {
	const event = { ...edited(runtime, fields, over), ...(id && { id }) };
	const before = over && fieldsOf(over);
	const payload = { event, copyOf: copyOf ?? unsentCopyOf(runtime, over) };
	await runtime.account().enqueue(eventPut, payload, { ...how, base: over?.base, before });
	return event.id;
}

/** It is held if the event has changed since it was `seen`. */
export async function deleteEvent(runtime: Runtime, seen: EventView, how?: How): Promise<string> {
	const options = { ...how, base: seen.base, before: fieldsOf(seen) };
	return runtime.account().enqueue(eventDelete, { id: seen.id }, options);
}
