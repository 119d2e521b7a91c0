import type { Notice, PushService } from '@journal/core';

import { readSettings, type Env } from '../config';
import type { Signer } from '../db/signer';
import type { Log } from '../log';

import { apnsSender, apnsSettings } from './push/apns';
import { fcmSender, fcmSettings } from './push/fcm';
import { restingAfterOutage, type PushSender } from './push/sender';
import { pushKeysFrom, webPushSender, webPushSettings } from './push/web-push';
import { readServiceSettings } from './service-settings';

export const RECORDED_LIMIT = 1000;

export interface Notifier {
	/** Web Push, which needs no credentials, and the phones' services that have them. */
	readonly senders: ReadonlyMap<PushService, PushSender>;
	/** The public key that browsers subscribe with. */
	readonly pushKey: string;
	/** The latest notices for which no device could be reached, oldest first. */
	readonly recorded: { userId: string; notice: Notice }[];
	record(userId: string, notice: Notice): void;
}

export function createNotifier(env: Env, log: Log, sign: Signer): Notifier {
	const apns = readServiceSettings('APNS_', apnsSettings, env);
	const fcm = readServiceSettings('FCM_', fcmSettings, env);
	const senders = new Map<PushService, PushSender>();
	const pushKeys = pushKeysFrom(sign);
	senders.set('web', webPushSender(pushKeys, readSettings(webPushSettings, env)));
	if (apns) senders.set('apns', restingAfterOutage(apnsSender(apns)));
	if (fcm) senders.set('fcm', restingAfterOutage(fcmSender(fcm)));

	if (!apns && !fcm) log.info('No push credentials are set, so only browsers get notices.');
	else if (!apns) log.info('APNS_KEY_FILE is not set, so the native iPhone app gets no notices.');
	else if (!fcm) log.info('FCM_KEY_FILE is not set, so the native Android app gets no notices.');

	const recorded: Notifier['recorded'] = [];
	return {
		senders,
		pushKey: pushKeys.publicKey,
		recorded,
		record(userId, notice) {
			if (recorded.push({ userId, notice }) > RECORDED_LIMIT) recorded.shift();
		},
	};
}
