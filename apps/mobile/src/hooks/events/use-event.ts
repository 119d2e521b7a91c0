import type { CoupleEvent, EventFields } from '@journal/core';
import { useMemo } from 'react';

import { useCouple } from '@/hooks/circles/use-couple';
import { useOutbox } from '@/hooks/outbox/use-outbox';
import { useItemState, type ItemState } from '@/hooks/use-read-state';
import { useAppSelector } from '@/hooks/use-runtime';
import { useTimeZone } from '@/hooks/use-today';
import type { EnqueueOptions } from '@/store/engine/outbox/queue';
import type { Write } from '@/store/engine/outbox/write-kind';
import { eventView, selectEvents, type EventView } from '@/store/events/event-selectors';
import { eventDelete, eventItem, eventPut, type EventEdit } from '@/store/events/event-writes';

export interface EventState extends ItemState {
	readonly event: EventView | undefined;
}

export function useEvent(id: string): EventState {
	const shown = useAppSelector((state) => selectEvents(state).get(id));
	const event = useMemo(() => shown && eventView(shown), [shown]);
	return { ...useItemState(event), event };
}

export function useIsEventPending(id: string): boolean {
	return useAppSelector((state) => selectEvents(state).get(id)?.isPending ?? false);
}

/** An edit of this event that the server refused: the one named, or else the latest. */
export function useRefusedEdit(id: string, writeId?: string): Write<EventEdit> | undefined {
	return useAppSelector(({ outbox }) => {
		const refused = outbox.writes
			.filter(({ item, status }) => item === eventItem(id) && status === 'refused')
			.flatMap((write) => eventPut.read(write) ?? []);
		return refused.find((write) => write.id === writeId) ?? refused.at(-1);
	});
}

export interface EventActions {
	/** Queues `fields` over an event, or as a new one. Resolves to its id. */
	save(fields: EventFields, over?: EventView, how?: EnqueueOptions): Promise<string>;
	remove(id: string, how?: EnqueueOptions): Promise<unknown>;
}

export function useEventActions(): EventActions {
	const { me, circleId } = useCouple();
	const { enqueue, newId } = useOutbox();
	const viewerZone = useTimeZone();

	function edited(fields: EventFields, over?: CoupleEvent): CoupleEvent {
		const now = new Date().toISOString();
		const keepsOrganiser = fields.organiserId === (over?.organiserId ?? null);
		const origin = over ?? {
			id: newId(),
			circleId: circleId ?? '',
			spin: null,
			createdBy: me.id,
			createdAt: now,
			version: 0,
		};
		return {
			...origin,
			...fields,
			timeZone: fields.time && (fields.timeZone ?? viewerZone),
			organiserChangedBy: keepsOrganiser ? (over?.organiserChangedBy ?? null) : me.id,
			updatedAt: now,
		};
	}

	return {
		async save(fields, over, how) {
			const event = edited(fields, over);
			const edit = { event, before: over ?? null };
			await enqueue(eventPut, edit, { ...how, base: over?.base });
			return event.id;
		},
		remove: (id, how) => enqueue(eventDelete, { id }, how),
	};
}
