import {
	EVENING_REMINDER,
	eveningHourField,
	MAX_REMINDERS,
	planEvenings,
	planReminders,
	REMINDER_HOUR,
	reminderMarkSchema,
	type CoupleEvent,
	type Reminder,
} from '@journal/core';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';

import { useKnownPermission, useNoticePermission } from '@/hooks/notices/use-notice-permission';
import { usePreference } from '@/hooks/use-preference';
import { useAppSelector } from '@/hooks/use-runtime';
import { useToast } from '@/hooks/use-toast';
import { useTimeZone, useToday } from '@/hooks/use-today';
import { notifier } from '@/services/notifier';
import type { LocalReminder } from '@/services/notifier/notifier';
import { selectOpenCircleEvents } from '@/store/events/event-selectors';
import { selectHasWrittenToday } from '@/store/timeline/today-selectors';
import { clockTime } from '@/utils/day-labels';

const flag = z.boolean();
const marksSchema = z.array(reminderMarkSchema);
const NO_EVENTS: readonly CoupleEvent[] = [];

export function useReminderSwitch(): readonly [boolean, (isOn: boolean) => void] {
	return usePreference('reminders', flag, true);
}

/** Null while the evening reminder is off. */
export function useEveningHour(): readonly [number | null, (hour: number | null) => void] {
	return usePreference('evening-reminder', eveningHourField, null);
}

function evenings(hour: number | null, timeZone: string, hasWritten: boolean): LocalReminder[] {
	if (hour === null) return [];
	return planEvenings(hour, new Date(), timeZone, hasWritten).map((when) => ({
		...when,
		hour,
		key: `evening:${when.dayKey}`,
		title: 'Your journal',
		body: EVENING_REMINDER,
		target: { subject: 'evening', subjectId: when.dayKey },
		repeatsYearly: false,
	}));
}

function worded({ event, localTime, ...when }: Reminder<CoupleEvent>): LocalReminder {
	return {
		...when,
		hour: REMINDER_HOUR,
		title: event.title,
		body: localTime ? `Tomorrow at ${clockTime(localTime)}` : 'It’s tomorrow.',
		target: { subject: 'event', subjectId: event.id },
	};
}

/** Rebuilds this device's reminders when the events, the day or the zone change, or I write. */
export function useReminders(): void {
	const [isOn] = useReminderSwitch();
	const all = useAppSelector((state) =>
		state.copy.isWhole ? selectOpenCircleEvents(state) : null,
	);
	const events = isOn ? all : NO_EVENTS;
	const timeZone = useTimeZone();
	const today = useToday();
	const [eveningHour] = useEveningHour();
	const hasWritten = useAppSelector(
		(state) => eveningHour !== null && selectHasWrittenToday(state, today, timeZone),
	);
	const permission = useKnownPermission();
	const askPermission = useNoticePermission();
	const [marks, setMarks] = usePreference('reminder-marks', marksSchema, []);
	const toast = useToast();

	const rebuild = useEffectEvent((known: readonly CoupleEvent[]) => {
		const plan = planReminders(known, new Date(), timeZone, marks);
		const reminders = [
			...plan.reminders.map(worded),
			...evenings(eveningHour, timeZone, hasWritten),
		]
			.sort((one, other) => one.at - other.at)
			.slice(0, MAX_REMINDERS);
		if (reminders.length > 0) askPermission();
		const mayRing = permission === 'granted' || permission === 'unavailable';
		if (mayRing && JSON.stringify(plan.marks) !== JSON.stringify(marks)) setMarks(plan.marks);
		notifier
			.scheduleLocal(mayRing ? reminders : [])
			.catch(() => toast('Couldn’t set reminders on this phone.'));
	});

	useEffect(() => {
		if (events && permission) rebuild(events);
	}, [events, permission, timeZone, today, eveningHour, hasWritten]);
}
