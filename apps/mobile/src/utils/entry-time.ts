import { dayKeyAt, type Entry } from '@journal/core';
import { format } from 'date-fns/format';

import { clockTime } from '@/utils/day-labels';

/** The time of writing, unless on this clock it fell on another day than the entry's own. */
export function timeOfEntry(
	{ createdAt, dayKey }: Pick<Entry, 'createdAt' | 'dayKey'>,
	timeZone: string,
): string | null {
	const written = new Date(createdAt);
	return dayKeyAt(written, timeZone) === dayKey ? clockTime(format(written, 'HH:mm')) : null;
}
