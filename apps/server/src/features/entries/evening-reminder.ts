import { EVENING_REMINDER, instantAt, timeOfHour } from '@journal/core';

import type { ReminderRule } from '../reminder-rule';

import { hasWrittenSince } from './entry-queries';

/** It needs only to know that an entry arrived, which the server knows of a sealed one too. */
export const eveningReminder: ReminderRule = {
	timeOf: ({ eveningHour }) => (eveningHour === null ? null : timeOfHour(eveningHour)),
	async due({ db }, viewer, { today }) {
		const midnight = instantAt(today, '00:00', viewer.timeZone).toISOString();
		if (await hasWrittenSince(db, viewer.id, midnight)) return [];
		const target = { subject: 'evening', subjectId: today } as const;
		return [{ key: `evening:${today}`, text: EVENING_REMINDER, target }];
	},
};
