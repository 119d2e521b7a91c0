import type { CoupleEvent } from '@journal/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { readState, type ReadState } from '@/hooks/read-state';
import { useAppSelector } from '@/hooks/use-runtime';
import { overEvents, type EventView } from '@/store/events/event-overlay';
import { eventItem } from '@/store/events/event-writes';
import { eventsApi } from '@/store/events/events-api';

const NONE: readonly never[] = [];

export interface AgendaView extends ReadState {
	/** All that can still occur and the couple's start, plus whatever waits in the outbox. */
	readonly events: readonly EventView[];
	readonly isLoaded: boolean;
}

/** A circle's agenda, together with `more` of its events from other reads. */
export function useAgenda(
	circleId: string | null,
	more: readonly CoupleEvent[] = NONE,
): AgendaView {
	const result = eventsApi.useAgendaQuery(circleId ? { query: { circleId } } : skipToken);
	const agenda = result.currentData;
	const writes = useAppSelector(
		({ outbox }) => outbox.writes.filter(({ item }) => item.startsWith(eventItem(''))),
		shallowEqual,
	);
	const coming = agenda?.events ?? NONE;
	const events = useMemo(
		() => overEvents([...coming, ...more], writes, circleId),
		[coming, more, writes, circleId],
	);
	return {
		...readState(result, agenda !== undefined || events.length > 0),
		events,
		isLoaded: agenda !== undefined,
	};
}
