import {
	eventBodySchema,
	eventFieldsSchema,
	fieldsOf,
	isSame,
	mergeEvent,
	type EventFields,
} from '@journal/core';
import { useState } from 'react';
import { z } from 'zod';

import { useAttempt } from '@/hooks/use-attempt';
import { useDraft } from '@/hooks/use-draft';
import { useToday } from '@/hooks/use-today';
import type { Write } from '@/store/engine/outbox/write-kind';
import type { EventView } from '@/store/events/event-selectors';
import type { EventEdit } from '@/store/events/event-writes';

import { useEventActions } from './use-event';

const formSchema = z.object({
	fields: eventFieldsSchema,
	/** The event as it was when this edit began. */
	before: eventFieldsSchema.nullable(),
	/** What another phone saved meanwhile, once it has been merged in. */
	theirs: eventFieldsSchema.nullable(),
});

type FormValue = z.infer<typeof formSchema>;

export interface FormSource {
	readonly draftKey: string;
	/** The event to change. Without one, saving makes a new event. */
	readonly event?: EventView;
	/** A refused edit to take up again. */
	readonly refused?: Write<EventEdit>;
	readonly preset?: Partial<EventFields>;
}

export interface EventForm extends Pick<FormValue, 'fields' | 'theirs'> {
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
	if (refused) {
		const mine = fieldsOf(refused.payload.event);
		const origin = refused.payload.before ?? mine;
		const fields = before ? mergeEvent(origin, mine, before) : mine;
		return { fields, before, theirs: before };
	}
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
	return { fields: before ?? { ...blank, ...preset }, before, theirs: null };
}

function errorsOf(fields: EventFields): EventForm['errors'] {
	const issues = eventBodySchema.safeParse(fields).error?.issues ?? [];
	return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

export function useEventForm(source: FormSource): EventForm {
	const { draftKey, event, refused } = source;
	const draft = useDraft(draftKey, formSchema, startingValue(source, useToday()));
	const actions = useEventActions();
	const { run, isBusy, error } = useAttempt();
	const [wasTried, setWasTried] = useState(false);
	const { fields, before, theirs } = draft.value;

	function save(onSaved: (id: string) => void): void {
		setWasTried(true);
		const current = event && fieldsOf(event);
		const merged = {
			fields: current ? mergeEvent(before ?? undefined, fields, current) : fields,
		};
		if (current && !isSame(before, current)) {
			// The other phone changed the same thing while this form was open: show both first.
			return draft.setValue({ fields: merged.fields, before: current, theirs: current });
		}
		const isStart = merged.fields.isStart && merged.fields.kind === 'anniversary';
		const saved = { ...merged.fields, isStart };
		if (Object.keys(errorsOf(saved)).length > 0) return;
		void run(async () => {
			let id = '';
			await draft.save(async () => {
				id = await actions.save(saved, event, { draftKey, resolves: refused?.id });
			});
			onSaved(id);
		});
	}

	return {
		fields,
		theirs,
		errors: wasTried ? errorsOf(fields) : {},
		saveError: error,
		isRestored: draft.isRestored,
		isSaving: isBusy,
		change: (next) =>
			draft.setValue((value) => ({ ...value, fields: { ...value.fields, ...next } })),
		discard: draft.discard,
		save,
	};
}
