import { dayKeyAt, instantOfMoment, startOfEvent, type Moment } from '@journal/core';

import type { CircleRow } from '../../db/tables';
import { scheduleOf } from '../events/present-event';
import type { EventRow } from '../events/tables';

import type { Timing } from './tables';

export function startNear(event: EventRow, dayKey: string): Moment {
	return startOfEvent({ ...scheduleOf(event), kind: event.kind }, dayKey);
}

export function timingAt(
	moment: Moment,
	morningZone: string,
): Omit<Timing, 'event_id' | 'event_starts_at'> {
	return {
		opens_on: moment.opensOn,
		opens_at: instantOfMoment(moment, morningZone),
		is_morning: Number(moment.opensAt === null),
		morning_zone: morningZone,
	};
}

/** What changes if the event now starts later than it ever has. An earlier start changes nothing. */
export function postponement(
	timing: Timing,
	event: EventRow,
	circle: CircleRow,
): Partial<Timing> | undefined {
	const { opens_on, opens_at, event_starts_at: known, morning_zone } = timing;
	const atStart = timingAt(startNear(event, opens_on), morning_zone);
	const event_starts_at = atStart.opens_at;
	if (known === null || event.is_deleted || event_starts_at <= known) return undefined;
	if (opens_at === known) return { ...atStart, event_starts_at };

	const later = new Date(Date.parse(opens_at) + Date.parse(event_starts_at) - Date.parse(known));
	const zone = timing.is_morning ? morning_zone : circle.time_zone;
	return { opens_on: dayKeyAt(later, zone), opens_at: later.toISOString(), event_starts_at };
}
