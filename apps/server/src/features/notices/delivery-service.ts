import { noticeSchema, type Notice } from '@journal/core';
import { z } from 'zod';

import type { Push } from '../../adapters/push/sender';
import { ServiceError } from '../../adapters/service-error';
import type { Context } from '../../context';
import { transact } from '../../db/transact';
import { defineJob } from '../../jobs/job';
import { sessionId } from '../../session-id';

import { NOTICE_KINDS } from './notice-kinds';
import {
	findDevice,
	isStillNews,
	noticeSettingsOf,
	removeDevice,
	type NoticeSettings,
	type StoredDevice,
} from './notice-queries';

// With the runner's backoff, the last try is some ten hours after the first.
export const PUSH_ATTEMPTS = 20;

export function isWanted({ toggles }: NoticeSettings, notice: Notice): boolean {
	const { toggle } = NOTICE_KINDS[notice.kind];
	return !toggle || toggles[toggle];
}

/** Throws when trying again later may help. */
export async function pushTo(
	{ db, notifier, clock, log }: Context,
	{ service, token, keys }: StoredDevice,
	content: Pick<Push, 'notice' | 'text' | 'lifeSeconds'>,
): Promise<void> {
	const send = notifier.senders.get(service);
	if (!send) return;
	const collapseId = `${content.notice.subject}:${content.notice.subjectId}`;
	const delivery = await send({ token, keys, collapseId, ...content }, clock());
	if (delivery === 'dead') {
		await removeDevice(db, token);
		log.info(`A device is no longer known to ${service}, so its push token was deleted.`);
	} else if (delivery !== 'sent') log.failure('A push', new ServiceError(delivery.refused));
}

const addressed = z.object({ userId: z.string(), notice: noticeSchema });

/** One job for each device, so that retrying one never repeats the notice on another. */
export const pushJob = defineJob({
	name: 'push',
	payload: addressed.extend({ session: z.string() }),
	maxAttempts: PUSH_ATTEMPTS,
	async run(ctx, { userId, notice, session }) {
		const isOfItsOwnSignIn = notice.subjectId === sessionId(session);
		const device = !isOfItsOwnSignIn && (await findDevice(ctx.db, session));
		if (!device || !isWanted(await noticeSettingsOf(ctx.db, userId), notice)) return;
		if (!(await isStillNews(ctx.db, userId, notice))) return;
		await pushTo(ctx, device, { notice, text: NOTICE_KINDS[notice.kind].text(notice.subject) });
	},
});

export const noticeJob = defineJob({
	name: 'notice',
	payload: addressed,
	async run(ctx, { userId, notice }) {
		const { devices } = await noticeSettingsOf(ctx.db, userId);
		if (devices.length === 0) return;
		await transact(ctx, async (tx) => {
			for (const { session } of devices) {
				const key = `${session}:${notice.kind}:${notice.subjectId}`;
				await pushJob.enqueue(tx, { userId, notice, session }, { key });
			}
		});
	},
});
