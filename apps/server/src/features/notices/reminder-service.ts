import { DAY_MS, dayKeyAt, instantAt, shiftDay, type ReminderChoices } from '@journal/core';
import { z } from 'zod';

import type { Context, Viewer } from '../../context';
import { transact, type Tx } from '../../db/transact';
import { defineJob, type Job } from '../../jobs/job';
import { isoAfter } from '../../time';
import type { DueReminder, ReminderRule } from '../reminder-rule';

import { PUSH_ATTEMPTS, pushTo } from './delivery-service';
import {
	findDevice,
	findSessionUser,
	forgetSentReminders,
	lockSession,
	markReminderSent,
	noticeSettingsOf,
	type StoredDevice,
} from './notice-queries';

/** Longer than any change of zone can set a clock back. */
const REMEMBERED_MS = 4 * DAY_MS;

interface RemindedBrowser {
	readonly device: StoredDevice;
	readonly viewer: Viewer;
	readonly choices: ReminderChoices;
}

function rulesOf({ features }: Context): ReminderRule[] {
	return features.flatMap((feature) => feature.reminders ?? []);
}

async function findBrowser({ db }: Context, session: string): Promise<RemindedBrowser | undefined> {
	const [device, user] = await Promise.all([
		findDevice(db, session),
		findSessionUser(db, session),
	]);
	if (!device?.reminders || !user) return undefined;
	const { id, circle_id: circleId, time_zone: timeZone } = user;
	const viewer = { id, circleId, timeZone, tokenHash: session };
	return { device, viewer, choices: device.reminders };
}

/** A reminder is due from its time until the reader's day ends, so downtime only makes it late. */
async function dueFor(
	ctx: Context,
	{ viewer, choices }: RemindedBrowser,
	now: Date,
): Promise<DueReminder[]> {
	const today = dayKeyAt(now, viewer.timeZone);
	const found = rulesOf(ctx).map(async (kind) => {
		const time = kind.timeOf(choices);
		const at = time && instantAt(today, time, viewer.timeZone);
		return at && at <= now ? kind.due(ctx, viewer, { today, at }) : [];
	});
	return (await Promise.all(found)).flat();
}

/** Looks again at the next time after `now` that one of this browser's reminders rings. */
export async function scheduleNextReminder(
	tx: Tx,
	{ viewer, choices }: Omit<RemindedBrowser, 'device'>,
	now = tx.now,
): Promise<void> {
	const { timeZone, tokenHash: session } = viewer;
	const today = dayKeyAt(now, timeZone);
	const coming = rulesOf(tx.ctx)
		.flatMap((kind) => kind.timeOf(choices) ?? [])
		.flatMap((time) => [today, shiftDay(today, 1)].map((day) => instantAt(day, time, timeZone)))
		.filter((at) => at > now);
	if (coming.length === 0) return;
	const runAt = new Date(Math.min(...coming.map(Number)));
	await reminderJob.enqueue(tx, { session }, { key: session, runAt });
}

/** Call when a user's zone changes: their 09:00 has moved, and may have been passed over. */
export async function rescheduleReminders(tx: Tx, userId: string): Promise<void> {
	for (const { session, service } of (await noticeSettingsOf(tx.db, userId)).devices) {
		if (service === 'web') await reminderJob.enqueue(tx, { session }, { key: session });
	}
}

export const reminderPushJob = defineJob({
	name: 'reminder-push',
	payload: z.object({ session: z.string(), key: z.string() }),
	maxAttempts: PUSH_ATTEMPTS,
	async run(ctx, { session, key }) {
		const now = ctx.clock();
		const browser = await findBrowser(ctx, session);
		const due = browser && (await dueFor(ctx, browser, now)).find((one) => one.key === key);
		if (!due) return;
		// A phone that is off until morning must not be told "tomorrow" then.
		const { timeZone } = browser.viewer;
		const midnight = instantAt(shiftDay(dayKeyAt(now, timeZone), 1), '00:00', timeZone);
		const lifeSeconds = Math.ceil((midnight.getTime() - now.getTime()) / 1000);
		await pushTo(ctx, browser.device, { notice: due.target, text: due.text, lifeSeconds });
	},
});

/** One for each browser. It hands what is due to `reminderPushJob`, and sets its own next run. */
export const reminderJob: Job<{ session: string }> = defineJob({
	name: 'reminders',
	payload: z.object({ session: z.string() }),
	async run(ctx, { session }) {
		const now = ctx.clock();
		const browser = await findBrowser(ctx, session);
		if (!browser) return;
		const due = await dueFor(ctx, browser, now);
		await transact(ctx, async (tx) => {
			if (!(await lockSession(tx, session))) return;
			await forgetSentReminders(tx.db, session, isoAfter(now, -REMEMBERED_MS));
			for (const { key } of due) {
				const isNew = await markReminderSent(tx, session, key);
				if (isNew) await reminderPushJob.enqueue(tx, { session, key });
			}
			await scheduleNextReminder(tx, browser, now);
		});
	},
});
