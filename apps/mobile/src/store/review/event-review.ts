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
import type { RootState } from '@/store/store';
import { clockTime, fullDay } from '@/utils/day-labels';
import { organiserLabel, zoneLabel } from '@/utils/event-labels';
import { dotted } from '@/utils/wording';

import { jointCrossing } from './joint-review';
import type { Crossing, Outline } from './outline';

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

export function eventCrossing(state: RootState, write: StoredWrite): Crossing | undefined {
	const edit = eventPut.read(write);
	const id = edit?.payload.event.id ?? eventDelete.read(write)?.payload.id;
	if (!id) return undefined;
	const shown = selectEvents(state).get(id);
	const current = shown && eventView(shown);
	return jointCrossing(state, {
		noun: 'date',
		write,
		current,
		before: beforeOf(edit?.payload ?? {}, write),
		edit: edit && {
			circleId: edit.payload.event.circleId,
			fields: unsentFields(edit, current),
		},
		bodySchema: eventBodySchema,
		outlineOf: (fields) => outlineOf(state, id, fields),
		save: saveEvent,
		remove: deleteEvent,
	});
}
