import { useMemo } from 'react';

import { useItemState, type ItemState } from '@/hooks/use-read-state';
import { useAppSelector } from '@/hooks/use-runtime';
import {
	eventView,
	selectEvents,
	selectIsSpinHidden,
	type EventView,
} from '@/store/events/event-selectors';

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

/** The partner's spin is not given away before it has been watched or skipped. */
export function useIsSpinHidden(id: string): boolean {
	return useAppSelector((state) => selectIsSpinHidden(state, id));
}
