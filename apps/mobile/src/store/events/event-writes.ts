import {
	eventFieldsSchema,
	eventSchema,
	fieldsOf,
	ROUTES,
	type CoupleEvent,
	type EventFields,
} from '@journal/core';
import { z } from 'zod';

import { defineDeletion } from '@/store/engine/outbox/deletion';
import { ignoreMissing } from '@/store/engine/outbox/ignore-missing';
import type { StoredWrite } from '@/store/engine/outbox/stored-write';
import {
	defineWrite,
	isOvertaken,
	markOf,
	type AnyWriteKind,
} from '@/store/engine/outbox/write-kind';

/** After these refusals the circle is gone, and what was written for it must not move into the next one. */
export function isCircleGone(refusal: StoredWrite['refusal']): boolean {
	return ['circle_changed', 'not_paired', 'not_found'].includes(refusal?.code ?? '');
}

const eventEditSchema = z.object({
	/** The event as it shows until the server has it. */
	event: eventSchema,
	/** Where 0.1.0 kept the write's `before`. */
	before: eventFieldsSchema.nullish(),
	/** The plan that it repeats. */
	copyOf: z.string().optional(),
	/** Given only when it is put back after a restore. */
	proof: z.string().optional(),
});

export type EventEdit = z.infer<typeof eventEditSchema>;

export function eventItem(id: string): string {
	return `event:${id}`;
}

/** What the write was made from. Undefined for a new event. */
export function beforeOf(
	payload: Pick<EventEdit, 'before'>,
	write: { readonly before?: unknown },
): EventFields | undefined {
	return eventFieldsSchema.safeParse(write.before ?? payload.before).data;
}

export function wordsOf({ title, notes }: Pick<EventFields, 'title' | 'notes'>): string {
	return [title, notes].filter(Boolean).join('\n\n');
}

/** The server's copy with an edit laid over. A spin or a start that it did not touch stays. */
function withEdit(event: CoupleEvent, before?: EventFields, shown?: CoupleEvent): CoupleEvent {
	if (!shown) return event;
	const organised = event.organiserId === (before?.organiserId ?? null) ? shown : event;
	return {
		...event,
		organiserId: organised.organiserId,
		organiserChangedBy: organised.organiserChangedBy,
		organiserYear: organised.organiserYear,
		isStart: event.isStart === before?.isStart ? shown.isStart && event.isStart : event.isStart,
		spin: organised.spin,
	};
}

export const eventPut = defineWrite({
	name: 'event.put',
	schema: eventEditSchema,
	item: ({ event }) => eventItem(event.id),
	replaces: 'base',
	async send(payload, context) {
		const [{ event }, { call, stamp }] = [payload, context];
		const before = beforeOf(payload, context);
		// What the edit did not touch is left out, so that it cannot undo a spin or move the start.
		const body = {
			...fieldsOf(event),
			organiserId: event.organiserId === before?.organiserId ? undefined : event.organiserId,
			isStart: event.isStart === before?.isStart ? undefined : event.isStart,
			circleId: event.circleId,
			copyOf: payload.copyOf,
			proof: payload.proof,
			...stamp,
		};
		return (await call(ROUTES.putEvent, { params: { id: event.id }, body })).version;
	},
	unsent: ({ id, payload: { event }, refusal }) => ({
		title: `${event.kind === 'anniversary' ? 'Anniversary' : 'Plan'}: ${event.title}`,
		text: wordsOf(event),
		edit: isCircleGone(refusal)
			? undefined
			: { label: 'Edit', href: `/event/${event.id}?unsent=${id}` },
	}),
	apply: {
		event(events, write) {
			const old = events.get(write.payload.event.id);
			if (isOvertaken(write, old?.version)) return;
			const edited = withEdit(write.payload.event, beforeOf(write.payload, write), old);
			for (const other of edited.isStart ? events.values() : []) {
				if (other.isStart && other.circleId === edited.circleId)
					events.set(other.id, { ...other, isStart: false });
			}
			events.set(edited.id, { ...edited, ...markOf(write) });
		},
	},
});

export const eventDelete = defineDeletion('event', ROUTES.deleteEvent, 'Deleting a date');

/** The plan's spins have been watched, or skipped. */
export const spinSeen = defineWrite({
	name: 'spin.seen',
	schema: z.object({ id: z.string() }),
	item: ({ id }) => `spin:${id}`,
	replaces: 'all',
	send: (params, { call }) => ignoreMissing(call(ROUTES.markSpinSeen, { params })),
	unsent: () => ({ title: 'A spin that you have watched', text: '' }),
	apply: {
		spin(spins, { payload }) {
			for (const spin of spins.values())
				if (spin.eventId === payload.id) spins.set(spin.id, { ...spin, isSeen: true });
		},
	},
});

export const spinPutBack = defineWrite({
	name: 'spin.put-back',
	schema: ROUTES.putSpinBack.body.extend({ id: z.string() }),
	item: ({ id }) => `spin:${id}`,
	send: ({ id, ...body }, { call }) =>
		ignoreMissing(call(ROUTES.putSpinBack, { params: { id }, body })),
	unsent: () => ({ title: 'A spin of the roulette', text: '' }),
	apply: {},
});

export const eventWrites: readonly AnyWriteKind[] = [spinPutBack, eventPut, eventDelete, spinSeen];
