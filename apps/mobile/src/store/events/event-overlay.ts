import { isTimeZone, type CoupleEvent, type OccurrenceTime } from '@journal/core';

import type { Base, StoredWrite } from '@/store/engine/outbox/stored-write';
import { eventDelete, eventPut, withEdit } from '@/store/events/event-writes';

export interface EventView extends CoupleEvent {
	readonly isPending: boolean;
	/** What an edit of it starts from. */
	readonly base: Base;
}

export type OccurrenceView = EventView & OccurrenceTime;

function viewOf(event: CoupleEvent): EventView {
	// A zone newer than this device's data reads as the viewer's own rather than breaking a screen.
	const timeZone = event.timeZone && isTimeZone(event.timeZone) ? event.timeZone : null;
	return { ...event, timeZone, isPending: false, base: event.version };
}

/** A circle's events, each in its newest copy, with the outbox laid over. */
export function overEvents(
	fromServer: readonly CoupleEvent[],
	writes: readonly StoredWrite[],
	circleId: string | null,
): EventView[] {
	const events = new Map<string, EventView>();
	for (const event of fromServer) {
		if (event.version > (events.get(event.id)?.version ?? 0))
			events.set(event.id, viewOf(event));
	}

	for (const stored of writes.filter(({ status }) => status !== 'refused')) {
		events.delete(eventDelete.read(stored)?.payload.id ?? '');
		const write = eventPut.read(stored);
		if (write?.payload.event.circleId !== circleId) continue;
		const shown = events.get(write.payload.event.id);
		if (shown && shown.version >= (write.version ?? Infinity)) continue;

		const edited = withEdit(write.payload, shown);
		if (edited.isStart) {
			for (const other of events.values())
				if (other.isStart) events.set(other.id, { ...other, isStart: false });
		}
		events.set(edited.id, { ...edited, isPending: write.status === 'pending', base: write.id });
	}
	return [...events.values()];
}
