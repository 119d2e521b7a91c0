import {
	dayKeyAt,
	earliestFirst,
	eventFieldsSchema,
	eventSchema,
	fieldsOf,
	occurrencesOf,
	ROUTES,
	shiftDay,
	ZONE_SPREAD_DAYS,
	type CoupleEvent,
	type Day,
	type TimelineDay,
} from '@journal/core';
import { z } from 'zod';

import { ignoreMissing } from '@/store/engine/outbox/ignore-missing';
import { defineWrite, type AnyWriteKind } from '@/store/engine/outbox/write-kind';
import { withDay } from '@/store/entries/timeline-days';

/** After these refusals the circle is gone, and its plans must not move into the next one. */
const CIRCLE_GONE = ['circle_changed', 'not_paired', 'not_found'];

const eventEditSchema = z.object({
	/** The event as it shows until the server has it. */
	event: eventSchema,
	/** What the edit started from. Null for a new event. */
	before: eventFieldsSchema.nullable(),
	viewerZone: z.string(),
});

export type EventEdit = z.infer<typeof eventEditSchema>;

export function eventItem(id: string): string {
	return `event:${id}`;
}

/** The server's copy with an edit laid over. A spin or a start that it did not touch stays. */
export function withEdit({ event, before }: EventEdit, shown?: CoupleEvent): CoupleEvent {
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

function dayWithout(day: Day, id: string): Day {
	return { ...day, events: day.events.filter((event) => event.id !== id) };
}

function timelineWithout(days: readonly TimelineDay[], id: string): readonly TimelineDay[] {
	return days.map((day) =>
		day.events.some((event) => event.id === id)
			? { ...day, events: day.events.filter((event) => event.id !== id) }
			: day,
	);
}

export const eventPut = defineWrite({
	name: 'event.put',
	schema: eventEditSchema,
	changes: ['events'],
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
	overDay(day, { payload }, { circleId }) {
		if (payload.event.circleId !== circleId) return day;
		const { id } = payload.event;
		const edited = withEdit(
			payload,
			day.events.find((event) => event.id === id),
		);
		const here = occurrencesOf(
			edited,
			{ from: day.dayKey, to: day.dayKey },
			payload.viewerZone,
		);
		return { ...day, events: [...dayWithout(day, id).events, ...here].sort(earliestFirst) };
	},
	overTimeline(days, { payload: { event, viewerZone } }, { circleId }) {
		if (event.circleId !== circleId) return days;
		const from = shiftDay(event.date, -ZONE_SPREAD_DAYS);
		const range = { from, to: dayKeyAt(new Date(), viewerZone) };
		return occurrencesOf(event, range, viewerZone).reduce(
			(result, { occursOn, id, title, kind }) =>
				withDay(result, occursOn, (day) => ({
					...day,
					events: [...day.events, { id, title, kind }],
				})),
			timelineWithout(days, event.id),
		);
	},
});

export const eventDelete = defineWrite({
	name: 'event.delete',
	schema: z.object({ id: z.string() }),
	changes: ['events'],
	item: ({ id }) => eventItem(id),
	replaces: 'all',
	send: (params, { call }) => ignoreMissing(call(ROUTES.deleteEvent, { params })),
	unsent: () => ({ title: 'Deleting a date', text: '' }),
	overDay: (day, { payload }) => dayWithout(day, payload.id),
	overTimeline: (days, { payload }) => timelineWithout(days, payload.id),
});

export const eventWrites: readonly AnyWriteKind[] = [eventPut, eventDelete];
