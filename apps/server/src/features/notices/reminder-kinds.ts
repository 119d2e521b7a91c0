import {
	REMINDER_TIME,
	shiftDay,
	type NoticeTarget,
	type Occurrence,
	type ReminderChoices,
} from '@journal/core';

import type { Context, Viewer } from '../../context';
import { occurrencesIn } from '../events/read-service';

export interface DueReminder {
	/** A browser gets each key once. */
	readonly key: string;
	/** A fixed sentence, as for a notice. */
	readonly text: string;
	readonly target: NoticeTarget;
}

interface ReminderRule {
	/** The "HH:mm" at which it rings in the reader's zone, or null where it is off. */
	timeOf(choices: ReminderChoices): string | null;
	/** What to say today. It is asked again before each try, so it can change its mind. */
	due(ctx: Context, viewer: Viewer, when: { today: string; at: Date }): Promise<DueReminder[]>;
}

function dateText({ kind, localTime }: Occurrence): string {
	const what = kind === 'anniversary' ? 'an anniversary' : 'a date';
	return `You have ${what} tomorrow${localTime ? ` at ${localTime}` : ''}.`;
}

const dates: ReminderRule = {
	timeOf: (choices) => (choices.dates ? REMINDER_TIME : null),
	async due(ctx, viewer, { today, at }) {
		const { circleId } = viewer;
		if (!circleId) return [];
		const tomorrow = shiftDay(today, 1);
		const range = { from: tomorrow, to: tomorrow };
		return (await occurrencesIn({ ctx, viewer, circleId }, range))
			.filter(({ createdAt }) => createdAt <= at.toISOString())
			.map((event) => ({
				// Not `occursOn`, which another zone can move by a day.
				key: `date:${event.id}:${event.date}:${event.years}`,
				text: dateText(event),
				target: { subject: 'event', subjectId: event.id },
			}));
	},
};

/** What the server reminds browsers of, since they cannot schedule anything themselves. */
export const REMINDER_KINDS: readonly ReminderRule[] = [dates];
