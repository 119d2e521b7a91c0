import type { OutgoingHttpHeaders } from 'node:http2';

import { z } from 'zod';

import { MINUTE_MS } from '../../time';
import { signAppleToken } from '../apple-token';
import { ServiceError } from '../service-error';
import { appIdSetting, appleKeyFile, timeoutSetting, urlSetting } from '../service-settings';

import { http2Poster } from './http2-post';
import { PUSH_LIFE_SECONDS, type Push, type PushSender } from './sender';

const PRODUCTION = 'https://api.push.apple.com';
const SANDBOX = 'https://api.sandbox.push.apple.com';

export const apnsSettings = z.object({
	APNS_KEY_FILE: appleKeyFile,
	APNS_KEY_ID: z.string('give the id of the key'),
	APNS_TEAM_ID: z.string('give the id of your Apple team'),
	APNS_URL: z
		.string()
		.default(`${PRODUCTION},${SANDBOX}`)
		.transform((list): unknown[] => list.split(','))
		.pipe(z.array(urlSetting(PRODUCTION))),
	APP_ID: appIdSetting,
	VENDOR_TIMEOUT_MS: timeoutSetting,
});

// APNs refuses a token that is over an hour old, and a new one within 20 minutes of the last.
const TOKEN_LIFE_MS = 40 * MINUTE_MS;

const answerSchema = z.object({ reason: z.string().regex(/^\w{1,60}$/) });

/**
 * A build from the App Store or TestFlight has a production token, and one that Xcode signed has a
 * sandbox token, even as Release. A token doesn't show which it is, so each host is asked in turn.
 */
export function apnsSender(settings: z.infer<typeof apnsSettings>): PushSender {
	const hosts = settings.APNS_URL.map((url) => http2Poster(url, settings.VENDOR_TIMEOUT_MS));
	let provider: { token: Promise<string>; madeAt: number } | undefined;

	function providerToken(now: Date): Promise<string> {
		if (!provider || now.getTime() - provider.madeAt >= TOKEN_LIFE_MS) {
			const key = { id: settings.APNS_KEY_ID, secret: settings.APNS_KEY_FILE };
			const token = signAppleToken(key, now, { issuer: settings.APNS_TEAM_ID });
			provider = { token, madeAt: now.getTime() };
		}
		return provider.token;
	}

	async function requestOf(
		{ token, text, notice, collapseId }: Push,
		now: Date,
	): Promise<[headers: OutgoingHttpHeaders, body: string]> {
		return [
			{
				':path': `/3/device/${token}`,
				authorization: `bearer ${await providerToken(now)}`,
				'apns-topic': settings.APP_ID,
				'apns-push-type': 'alert',
				'apns-collapse-id': collapseId,
				'apns-expiration': Math.floor(now.getTime() / 1000) + PUSH_LIFE_SECONDS,
			},
			// On iOS, expo-notifications hands the app what a push holds under `body`, and no more.
			JSON.stringify({ aps: { alert: { body: text }, sound: 'default' }, body: notice }),
		];
	}

	return async (push, now) => {
		const request = await requestOf(push, now);
		let wrongKey: string | undefined;
		for (const post of hosts) {
			const { status, body } = await post(...request);
			if (status === 200) return 'sent';
			if (status >= 500) throw new ServiceError(`APNs ${status}`);
			if (status === 410) return 'dead';

			const { reason } = answerSchema.parse(JSON.parse(body));
			const refused = `APNs ${status} ${reason}`;
			if (reason === 'BadDeviceToken') continue;
			// A key can be limited to one environment, and the token may still belong to the other.
			if (reason.startsWith('BadEnvironmentKey')) {
				wrongKey = refused;
				continue;
			}
			if (reason === 'ExpiredProviderToken') provider = undefined;
			const mayPassLater = status === 403 || status === 429 || reason === 'IdleTimeout';
			if (mayPassLater) throw new ServiceError(refused);
			return { refused };
		}
		return wrongKey ? { refused: wrongKey } : 'dead';
	};
}
