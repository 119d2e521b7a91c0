import type { CoupleEvent, EventFields } from '@journal/core';
import { useMemo } from 'react';

import { useCouple } from '@/hooks/circles/use-couple';
import { useOutbox, useWrites } from '@/hooks/outbox/use-outbox';
import { readState, type ReadState } from '@/hooks/read-state';
import { useAppSelector } from '@/hooks/use-runtime';
import { useTimeZone } from '@/hooks/use-today';
import { isRefusal, toAppError } from '@/store/engine/app-error';
import type { EnqueueOptions } from '@/store/engine/outbox/queue';
import type { Write } from '@/store/engine/outbox/write-kind';
import type { EventView } from '@/store/events/event-overlay';
import { eventDelete, eventItem, eventPut, type EventEdit } from '@/store/events/event-writes';
import { eventsApi } from '@/store/events/events-api';

import { useAgenda } from './use-agenda';
import { usePastOccurrences } from './use-occurrences';

export interface EventState extends ReadState {
	readonly event: EventView | undefined;
	readonly isGone: boolean;
}

export function useEvent(id: string): EventState {
	const { circleId } = useCouple();
	const result = eventsApi.useEventQuery({ params: { id } });
	const { past } = usePastOccurrences();
	const known = result.currentData ?? past.find((other) => other.id === id);
	const { events } = useAgenda(
		circleId,
		useMemo(() => (known ? [known] : []), [known]),
	);
	const shown = events.find((other) => other.id === id);
	const isDeleted = useWrites(eventDelete).some(({ payload }) => payload.id === id);
	// The server has not heard of an event that is still in the outbox.
	const isLocal = typeof shown?.base === 'string';
	const isMissing = result.isError && isRefusal(toAppError(result.error)) && !isLocal;
	const isGone = isDeleted || (isMissing && !result.isFetching);
	const event = isGone ? undefined : shown;
	return { ...readState(result, event !== undefined), event, isGone };
}

export function useIsEventPending(id: string): boolean {
	return useAppSelector(({ outbox }) =>
		outbox.writes.some(({ item, status }) => item === eventItem(id) && status === 'pending'),
	);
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
			const edit = { event, before: over ?? null, viewerZone };
			await enqueue(eventPut, edit, { ...how, base: over?.base });
			return event.id;
		},
		remove: (id, how) => enqueue(eventDelete, { id }, how),
	};
}
