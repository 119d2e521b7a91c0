import { noticeSchema, type Notice, type NoticeKind, type NoticeToggles } from '@journal/core';
import { z } from 'zod';

import { ServiceError } from '../../adapters/service-error';
import type { Db } from '../../db/tables';
import { transact } from '../../db/transact';
import { defineJob } from '../../jobs/job';

import { devicesOf, findDevice, isInOpenCircle, removeDevice, togglesOf } from './notice-queries';
import { noticeText } from './wording';

const TOGGLE_OF: Record<NoticeKind, keyof NoticeToggles> = {
	entry: 'entries',
	your_turn: 'reveals',
	revealed: 'reveals',
	nudge: 'reveals',
	roulette: 'roulette',
};

export async function isWanted(db: Db, userId: string, notice: Notice): Promise<boolean> {
	return (await togglesOf(db, userId))[TOGGLE_OF[notice.kind]];
}

const addressed = z.object({ userId: z.string(), notice: noticeSchema });

/** One job for each device, so that retrying one never repeats the notice on another. */
export const pushJob = defineJob({
	name: 'push',
	payload: addressed.extend({ session: z.string() }),
	// With the runner's backoff, the last try is some ten hours after the first.
	maxAttempts: 20,
	async run({ db, notifier, clock, log }, { userId, notice, session }) {
		const device = await findDevice(db, session);
		const send = device && notifier.senders.get(device.service);
		if (!send || !(await isWanted(db, userId, notice))) return;
		if (!(await isInOpenCircle(db, userId, notice))) return;

		const { token } = device;
		const collapseId = `${notice.subject}:${notice.subjectId}`;
		const delivery = await send(
			{ token, notice, collapseId, text: noticeText(notice) },
			clock(),
		);
		if (delivery === 'dead') await removeDevice(db, token);
		else if (delivery !== 'sent') log.failure('A push', new ServiceError(delivery.refused));
	},
});

export const noticeJob = defineJob({
	name: 'notice',
	payload: addressed,
	async run(ctx, { userId, notice }) {
		const devices = await devicesOf(ctx.db, userId);
		if (devices.length === 0) return;
		await transact(ctx, async (tx) => {
			for (const { session } of devices) {
				const key = `${session}:${notice.kind}:${notice.subjectId}`;
				await pushJob.enqueue(tx, { userId, notice, session }, { key });
			}
		});
	},
});
