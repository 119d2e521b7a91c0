import { dayAgain, fieldsOf, ownDateOf, type AgainIn, type Occurrence } from '@journal/core';

import { agreedId } from '@/store/circles/agreed-id';
import type { Runtime } from '@/store/runtime';

import { selectCircleEvents } from './event-selectors';
import { saveEvent } from './save-event';

/** In the plan's own zone, like the time that it keeps. */
export function dateAgain(past: Occurrence, again: AgainIn, today: string): string {
	return dayAgain(ownDateOf(past), again, today);
}

/** Queues a copy of a past plan with no organiser, unless there is one already. Resolves to its id. */
export async function planAgain(runtime: Runtime, past: Occurrence, date: string): Promise<string> {
	const made = selectCircleEvents(runtime.store.getState()).find(
		(event) => event.kind === 'date_plan' && event.title === past.title && event.date === date,
	);
	const fields = { ...fieldsOf(past), date, recursYearly: false, organiserId: null };
	const id = agreedId(runtime, 'event', `${date} ${past.title}`);
	return made?.id ?? saveEvent(runtime, fields, undefined, { id, copyOf: past.id });
}
