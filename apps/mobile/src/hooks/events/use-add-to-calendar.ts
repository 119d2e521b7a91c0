import type { Occurrence } from '@journal/core';

import { type Attempt, useAttempt } from '@/hooks/use-attempt';
import { openCalendarEditor } from '@/services/calendar';
import { failWith, invalid } from '@/store/engine/app-error';

export type AddToCalendar = Pick<Attempt, 'isBusy' | 'error'> & { readonly add: () => void };

const DENIED = invalid('Allow Calendars for this app in your settings, then try again.');
const NO_EDITOR = invalid('No calendar app on this phone would open.');

/** Hands the event to the phone's calendar, which needs no connection. */
export function useAddToCalendar(occurrence: Occurrence): AddToCalendar {
	const { run, isBusy, error } = useAttempt();

	async function add(): Promise<void> {
		const outcome = await openCalendarEditor(occurrence).catch(failWith(NO_EDITOR));
		if (outcome === 'denied') throw DENIED;
	}

	return { isBusy, error, add: () => void run(add) };
}
