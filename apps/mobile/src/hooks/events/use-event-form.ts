import {
	eventBodySchema,
	eventFieldsSchema,
	fieldsOf,
	mergeEvent,
	organisedIn,
	yearToSpin,
	type EventFields,
} from '@journal/core';
import { z } from 'zod';

import { useJointForm, type JointForm } from '@/hooks/use-joint-form';
import { useRuntime } from '@/hooks/use-runtime';
import { useTimeZone, useToday } from '@/hooks/use-today';
import type { Write } from '@/store/engine/outbox/write-kind';
import type { EventView } from '@/store/events/event-selectors';
import type { EventEdit } from '@/store/events/event-writes';
import { saveEvent } from '@/store/events/save-event';
import { unsentFields } from '@/store/review/event-review';

const BLANK: Omit<EventFields, 'date'> = {
	kind: 'date_plan',
	title: '',
	time: null,
	timeZone: null,
	recursYearly: false,
	organiserId: null,
	notes: '',
	isStart: false,
};

export interface FormSource {
	readonly draftKey: string;
	/** The event to change. Without one, saving makes a new event. */
	readonly event?: EventView;
	/** A refused edit to take up again. */
	readonly refused?: Write<EventEdit>;
	/** For a new event. Its date also takes the place of a draft's. */
	readonly preset?: Partial<EventFields>;
}

export interface EventForm extends JointForm<EventFields> {
	readonly wasSpun: boolean;
}

export function eventDraftKey(name: string): string {
	return `event:${name}`;
}

/** The form remembers "This is our start" while it shows a plan, which cannot be one. */
function toSave(fields: EventFields): EventFields {
	return { ...fields, isStart: fields.isStart && fields.kind === 'anniversary' };
}

const savedSchema = z.preprocess(toSave, eventBodySchema);

export function useEventForm({ draftKey, refused, preset, ...source }: FormSource): EventForm {
	const [runtime, today, zone] = [useRuntime(), useToday(), useTimeZone()];
	const event = source.event && organisedIn(source.event, yearToSpin(source.event, today, zone));
	const current = event && fieldsOf(event);
	const form = useJointForm<EventFields>({
		draftKey,
		fieldsSchema: eventFieldsSchema,
		bodySchema: savedSchema,
		merge: mergeEvent,
		current,
		initial: refused
			? unsentFields(refused, event)
			: (current ?? { ...BLANK, date: today, ...preset }),
		asked: preset?.date ? { date: preset.date } : undefined,
		refused,
		store: (fields, how) => saveEvent(runtime, toSave(fields), event, how),
	});
	return {
		...form,
		wasSpun: Boolean(event?.spin),
		// The title can be scrolled out of view, where its error would make Save seem dead.
		saveError: form.saveError ?? (form.errors.title ? 'Check the title above.' : null),
	};
}
