import type { Occurrence } from '@journal/core';

import { type Attempt, useAttempt } from '@/hooks/use-attempt';
import { losesRepeat, openCalendarEditor } from '@/services/calendar';
import { failWith, invalid } from '@/store/engine/app-error';

export interface AddToCalendar extends Pick<Attempt, 'isBusy' | 'error'> {
	readonly add: () => void;
	/** How the calendar's event will differ from ours. */
	readonly caveat?: string;
}

const DENIED = invalid('Allow Calendars for this app in your settings, then try again.');
const NO_EDITOR = invalid('No calendar app on this phone would open.');

/** Hands the event to the phone's calendar, which needs no connection. */
export function useAddToCalendar(occurrence: Occurrence): AddToCalendar {
	const { run, isBusy, error } = useAttempt();

	async function add(): Promise<void> {
		const outcome = await openCalendarEditor(occurrence).catch(failWith(NO_EDITOR));
		if (outcome === 'denied') throw DENIED;
	}

	const caveat = losesRepeat(occurrence) ? 'For one year only, as it is 29 February' : undefined;
	return { isBusy, error, caveat, add: () => void run(add) };
}
