import {
	eventBodySchema,
	eventFieldsSchema,
	fieldsOf,
	isSame,
	mergeEvent,
	organisedIn,
	yearToSpin,
	type EventFields,
} from '@journal/core';
import { useState } from 'react';
import { z } from 'zod';

import { useAttempt } from '@/hooks/use-attempt';
import { useDraft } from '@/hooks/use-draft';
import { useRuntime } from '@/hooks/use-runtime';
import { useTimeZone, useToday } from '@/hooks/use-today';
import type { Write } from '@/store/engine/outbox/write-kind';
import type { EventView } from '@/store/events/event-selectors';
import type { EventEdit } from '@/store/events/event-writes';
import { saveEvent } from '@/store/events/save-event';
import { unsentFields } from '@/store/review/event-review';

const formSchema = z.object({
	fields: eventFieldsSchema,
	/** The event that these fields are a change of. */
	before: eventFieldsSchema.nullable(),
	/** Changes from another device have been merged in. */
	wasMerged: z.boolean().optional(),
});

type FormValue = z.infer<typeof formSchema>;

export interface FormSource {
	readonly draftKey: string;
	/** The event to change. Without one, saving makes a new event. */
	readonly event?: EventView;
	/** A refused edit to take up again. */
	readonly refused?: Write<EventEdit>;
	/** For a new event. Its date also takes the place of a draft's. */
	readonly preset?: Partial<EventFields>;
}

export interface EventForm extends Pick<FormValue, 'fields' | 'wasMerged'> {
	/** The event was deleted during this edit, so saving makes a new one. */
	readonly wasDeleted: boolean;
	readonly wasSpun: boolean;
	readonly errors: Readonly<Partial<Record<keyof EventFields, string>>>;
	readonly saveError: string | null;
	readonly isRestored: boolean;
	readonly isSaving: boolean;
	change(fields: Partial<EventFields>): void;
	discard(): void;
	save(onSaved: (id: string) => void): void;
}

export function eventDraftKey(name: string): string {
	return `event:${name}`;
}

function startingValue({ event, refused, preset }: FormSource, today: string): FormValue {
	const before = event ? fieldsOf(event) : null;
	if (refused) return { fields: unsentFields(refused, event), before };
	const blank: EventFields = {
		kind: 'date_plan',
		title: '',
		date: today,
		time: null,
		timeZone: null,
		recursYearly: false,
		organiserId: null,
		notes: '',
		isStart: false,
	};
	return { fields: before ?? { ...blank, ...preset }, before };
}

function errorsOf(fields: EventFields): EventForm['errors'] {
	const issues = eventBodySchema.safeParse(fields).error?.issues ?? [];
	return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

/** The form, with whatever has been saved to the event since it was opened. */
function followEvent(value: FormValue, event: EventView | undefined): FormValue {
	const theirs = event && fieldsOf(event);
	if (!theirs || isSame(theirs, value.before)) return value;
	const fields = mergeEvent(value.before ?? undefined, value.fields, theirs);
	return { fields, before: theirs, wasMerged: value.wasMerged || !isSame(fields, value.fields) };
}

export function useEventForm(source: FormSource): EventForm {
	const { draftKey, refused, preset } = source;
	const [runtime, today, zone] = [useRuntime(), useToday(), useTimeZone()];
	const event = source.event && organisedIn(source.event, yearToSpin(source.event, today, zone));
	const draft = useDraft(draftKey, formSchema, startingValue({ ...source, event }, today));
	// Until the first change, which stores it with the draft.
	const [askedDay, setAskedDay] = useState(preset?.date ? { date: preset.date } : undefined);
	const { run, isBusy, error } = useAttempt();
	const [wasTried, setWasTried] = useState(false);
	const { before, wasMerged, ...value } = followEvent(draft.value, event);
	const fields = { ...value.fields, ...askedDay };

	function save(onSaved: (id: string) => void): void {
		setWasTried(true);
		const saved = { ...fields, isStart: fields.isStart && fields.kind === 'anniversary' };
		if (Object.keys(errorsOf(saved)).length > 0) return;
		void run(async () => {
			let id = '';
			await draft.save(async () => {
				id = await saveEvent(runtime, saved, event, { draftKey, resolves: refused?.id });
			});
			onSaved(id);
		});
	}

	const errors = wasTried ? errorsOf(fields) : {};
	return {
		fields,
		wasMerged,
		wasDeleted: !event && (before !== null || refused?.refusal?.code === 'deleted'),
		wasSpun: Boolean(event?.spin),
		errors,
		// The title can be scrolled out of view, where its error would make Save seem dead.
		saveError: error ?? (errors.title ? 'Check the title above.' : null),
		isRestored: draft.isRestored,
		isSaving: isBusy,
		change(next) {
			setAskedDay(undefined);
			draft.setValue((stored) => {
				const now = followEvent(stored, event);
				return { ...now, fields: { ...now.fields, ...askedDay, ...next } };
			});
		},
		discard: draft.discard,
		save,
	};
}
