import { PARTNER_CHANNEL } from '@journal/core';
import { z } from 'zod';

import { googleApi, serviceAccountFile } from '../google-api';
import { ServiceError } from '../service-error';
import { timeoutSetting, urlSetting } from '../service-settings';

import { PUSH_LIFE_SECONDS, waitAskedBy, type PushSender } from './sender';

export const fcmSettings = z.object({
	FCM_KEY_FILE: serviceAccountFile,
	FCM_URL: urlSetting('https://fcm.googleapis.com'),
	VENDOR_TIMEOUT_MS: timeoutSetting,
});

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const failureSchema = z.object({
	error: z.object({ details: z.array(z.object({ errorCode: z.string().optional() })) }),
});

/** FCM's own code. A 404 without one is about the project, not the token. */
function fcmCodeOf(body: unknown): string {
	const details = failureSchema.safeParse(body).data?.error.details;
	return details?.find((detail) => detail.errorCode)?.errorCode ?? '';
}

export function fcmSender(settings: z.infer<typeof fcmSettings>): PushSender {
	const call = googleApi(settings.FCM_KEY_FILE, SCOPE, settings.VENDOR_TIMEOUT_MS);
	const url = `${settings.FCM_URL}/v1/projects/${settings.FCM_KEY_FILE.project_id}/messages:send`;

	return async ({ token, text, notice, collapseId }) => {
		const response = await call(url, {
			message: {
				token,
				notification: { title: 'Couples Journal', body: text },
				// expo-notifications parses `body` as the data, and takes `tag` as the identifier.
				data: { body: JSON.stringify(notice), tag: collapseId },
				android: {
					priority: 'HIGH',
					ttl: `${PUSH_LIFE_SECONDS}s`,
					notification: { channel_id: PARTNER_CHANNEL, tag: collapseId },
				},
			},
		});
		// A gateway's error page is not JSON.
		const code = fcmCodeOf(await response.json().catch(() => null));
		if (response.ok) return 'sent';
		if (code === 'UNREGISTERED') return 'dead';
		const reason = `FCM ${response.status} ${code}`.trim();
		if (response.status === 400 || code === 'SENDER_ID_MISMATCH') return { refused: reason };
		throw new ServiceError(reason, waitAskedBy(response));
	};
}
