import { eventFieldsSchema, eventSchema, fieldsOf, ROUTES, type CoupleEvent } from '@journal/core';
import { z } from 'zod';

import { ignoreMissing } from '@/store/engine/outbox/ignore-missing';
import {
	defineWrite,
	isOvertaken,
	markOf,
	type AnyWriteKind,
} from '@/store/engine/outbox/write-kind';

/** After these refusals the circle is gone, and its plans must not move into the next one. */
const CIRCLE_GONE = ['circle_changed', 'not_paired', 'not_found'];

const eventEditSchema = z.object({
	/** The event as it shows until the server has it. */
	event: eventSchema,
	/** What the edit started from. Null for a new event. */
	before: eventFieldsSchema.nullable(),
});

export type EventEdit = z.infer<typeof eventEditSchema>;

export function eventItem(id: string): string {
	return `event:${id}`;
}

/** The server's copy with an edit laid over. A spin or a start that it did not touch stays. */
function withEdit({ event, before }: EventEdit, shown?: CoupleEvent): CoupleEvent {
	if (!shown) return event;
	const organised = event.organiserId === (before?.organiserId ?? null) ? shown : event;
	return {
		...event,
		organiserId: organised.organiserId,
		organiserChangedBy: organised.organiserChangedBy,
		isStart: event.isStart === before?.isStart ? shown.isStart && event.isStart : event.isStart,
		spin: shown.spin,
	};
}

export const eventPut = defineWrite({
	name: 'event.put',
	schema: eventEditSchema,
	item: ({ event }) => eventItem(event.id),
	async send({ event, before }, { call, stamp }) {
		// What the edit did not touch is left out, so that it cannot undo a spin or move the start.
		const body = {
			...fieldsOf(event),
			organiserId: event.organiserId === before?.organiserId ? undefined : event.organiserId,
			isStart: event.isStart === before?.isStart ? undefined : event.isStart,
			circleId: event.circleId,
			...stamp,
		};
		return (await call(ROUTES.putEvent, { params: { id: event.id }, body })).version;
	},
	unsent: ({ id, payload: { event }, refusal }) => ({
		title: `${event.kind === 'anniversary' ? 'Anniversary' : 'Plan'}: ${event.title}`,
		text: [event.title, event.notes].filter(Boolean).join('\n\n'),
		edit: CIRCLE_GONE.includes(refusal?.code ?? '')
			? undefined
			: { label: 'Edit', href: `/event/${event.id}?unsent=${id}` },
	}),
	apply: {
		event(events, write) {
			const old = events.get(write.payload.event.id);
			if (isOvertaken(write, old?.version)) return;
			const edited = withEdit(write.payload, old);
			for (const other of edited.isStart ? events.values() : []) {
				if (other.isStart && other.circleId === edited.circleId)
					events.set(other.id, { ...other, isStart: false });
			}
			events.set(edited.id, { ...edited, ...markOf(write) });
		},
	},
});

export const eventDelete = defineWrite({
	name: 'event.delete',
	schema: z.object({ id: z.string() }),
	item: ({ id }) => eventItem(id),
	replaces: 'all',
	send: (params, { call }) => ignoreMissing(call(ROUTES.deleteEvent, { params })),
	unsent: () => ({ title: 'Deleting a date', text: '' }),
	apply: { event: (events, { payload }) => events.delete(payload.id) },
});

export const eventWrites: readonly AnyWriteKind[] = [eventPut, eventDelete];
