import { REMINDER_TIME, shiftDay, type Occurrence } from '@journal/core';

import type { ReminderRule } from '../reminder-rule';

import { occurrencesIn } from './read-service';

function dateText({ kind, localTime }: Occurrence): string {
	const what = kind === 'anniversary' ? 'an anniversary' : 'a date';
	return `You have ${what} tomorrow${localTime ? ` at ${localTime}` : ''}.`;
}

export const dateReminder: ReminderRule = {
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
