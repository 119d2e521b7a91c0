import { eventBodySchema, fieldsOf, mergeEvent, type EventFields } from '@journal/core';

import { selectCouple } from '@/store/circles/couple';
import type { StoredWrite } from '@/store/engine/outbox/stored-write';
import type { Write } from '@/store/engine/outbox/write-kind';
import { eventView, selectEvents, selectIsSpinHidden } from '@/store/events/event-selectors';
import {
	beforeOf,
	eventDelete,
	eventPut,
	wordsOf,
	type EventEdit,
} from '@/store/events/event-writes';
import { deleteEvent, saveEvent } from '@/store/events/save-event';
import type { Runtime } from '@/store/runtime';
import type { RootState } from '@/store/store';
import { clockTime, fullDay } from '@/utils/day-labels';
import { organiserLabel, zoneLabel } from '@/utils/event-labels';
import { dotted } from '@/utils/wording';

import {
	changesBetween,
	crossingOf,
	DELETE_ANYWAY,
	SAVE_BOTH,
	type Crossing,
	type Outline,
} from './outline';

const SAVE_ANEW = { label: 'Save as a new date', doneMessage: 'Saved as a new date' };

/** A refused edit, merged with the event as it is now, if that is still there. */
export function unsentFields(write: Write<EventEdit>, current?: EventFields): EventFields {
	const mine = fieldsOf(write.payload.event);
	return current ? mergeEvent(beforeOf(write.payload, write), mine, fieldsOf(current)) : mine;
}

function outlineOf(state: RootState, id: string, fields: EventFields): Outline {
	const { me, partner } = selectCouple(state);
	const isHidden = selectIsSpinHidden(state, id);
	const { kind, date, time, timeZone, recursYearly, organiserId, isStart } = fields;
	const organiser = { isMe: organiserId === me.id, name: partner?.name ?? '' };
	const details = [
		kind === 'anniversary' ? 'An anniversary' : 'A plan',
		dotted(
			fullDay(date),
			time && clockTime(time) + (timeZone ? ` in ${zoneLabel(timeZone)}` : ''),
		),
		recursYearly ? 'Every year' : 'Just once',
		isHidden ? '' : organiserId ? organiserLabel(organiser) : 'No organiser',
		isStart ? 'Our start' : 'Not our start',
	];
	return { text: wordsOf(fields), photos: [], details };
}

function editCrossing(state: RootState, write: Write<EventEdit>): Crossing | undefined {
	const { id, circleId } = write.payload.event;
	if (circleId !== selectCouple(state).openCircleId) return undefined;
	const shown = selectEvents(state).get(id);
	const current = shown && eventView(shown);
	const fields = unsentFields(write, current);
	const run = (runtime: Runtime): Promise<string> =>
		saveEvent(runtime, fields, current, { resolves: write.id });
	if (!current)
		return write.refusal?.code === 'deleted' ? { resend: { ...SAVE_ANEW, run } } : undefined;

	const before = beforeOf(write.payload, write);
	const canResend = write.refusal?.code === 'stale' && eventBodySchema.safeParse(fields).success;
	return {
		...crossingOf(
			before && outlineOf(state, id, before),
			outlineOf(state, id, current),
			outlineOf(state, id, fields),
		),
		resend: canResend ? { ...SAVE_BOTH, run } : undefined,
	};
}

function deletionCrossing(state: RootState, write: Write<{ id: string }>): Crossing | undefined {
	const shown = selectEvents(state).get(write.payload.id);
	if (!shown || write.refusal?.code !== 'stale') return undefined;
	const [before, theirs] = [beforeOf({}, write), outlineOf(state, shown.id, shown)];
	const run = (runtime: Runtime): Promise<string> =>
		deleteEvent(runtime, eventView(shown), { resolves: write.id });
	return {
		changes: changesBetween(before && outlineOf(state, shown.id, before), theirs),
		result: { ...theirs, details: [] },
		resend: { ...DELETE_ANYWAY, run },
	};
}

export function eventCrossing(state: RootState, stored: StoredWrite): Crossing | undefined {
	const [edit, deletion] = [eventPut.read(stored), eventDelete.read(stored)];
	return (edit && editCrossing(state, edit)) ?? (deletion && deletionCrossing(state, deletion));
}
