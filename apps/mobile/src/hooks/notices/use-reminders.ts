import { planReminders, reminderMarkSchema, type CoupleEvent, type Reminder } from '@journal/core';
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

const flag = z.boolean();
const marksSchema = z.array(reminderMarkSchema);
const NO_EVENTS: readonly CoupleEvent[] = [];

export function useReminderSwitch(): readonly [boolean, (isOn: boolean) => void] {
	return usePreference('reminders', flag, true);
}

function worded({ event, localTime, ...when }: Reminder<CoupleEvent>): LocalReminder {
	return {
		...when,
		title: event.title,
		body: localTime ? `Tomorrow at ${localTime}` : 'It’s tomorrow.',
		target: { subject: 'event', subjectId: event.id },
	};
}

/** Rebuilds this device's reminders whenever the events, the day or the zone change. */
export function useReminders(): void {
	const [isOn] = useReminderSwitch();
	const all = useAppSelector((state) =>
		state.copy.isWhole ? selectOpenCircleEvents(state) : null,
	);
	const events = isOn ? all : NO_EVENTS;
	const timeZone = useTimeZone();
	const today = useToday();
	const permission = useKnownPermission();
	const askPermission = useNoticePermission();
	const [marks, setMarks] = usePreference('reminder-marks', marksSchema, []);
	const toast = useToast();

	const rebuild = useEffectEvent((known: readonly CoupleEvent[]) => {
		const plan = planReminders(known, new Date(), timeZone, marks);
		if (plan.reminders.length > 0) askPermission();
		const mayRing = permission === 'granted' || permission === 'unavailable';
		if (mayRing && JSON.stringify(plan.marks) !== JSON.stringify(marks)) setMarks(plan.marks);
		notifier
			.scheduleLocal(mayRing ? plan.reminders.map(worded) : [])
			.catch(() => toast('Couldn’t set reminders on this phone.'));
	});

	useEffect(() => {
		if (events && permission) rebuild(events);
	}, [events, permission, timeZone, today]);
}
