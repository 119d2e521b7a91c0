import type { Notice, PushService } from '@journal/core';

import type { Env } from '../config';
import type { Log } from '../log';

import { apnsSender, apnsSettings } from './push/apns';
import { fcmSender, fcmSettings } from './push/fcm';
import { restingAfterOutage, type PushSender } from './push/sender';
import { readServiceSettings } from './service-settings';

export const RECORDED_LIMIT = 1000;

export interface Notifier {
	/** The services that have credentials. With none, notices are recorded instead. */
	readonly senders: ReadonlyMap<PushService, PushSender>;
	/** The latest recorded notices, oldest first. */
	readonly recorded: { userId: string; notice: Notice }[];
	record(userId: string, notice: Notice): void;
}

export function createNotifier(env: Env, log: Log): Notifier {
	const apns = readServiceSettings('APNS_', apnsSettings, env);
	const fcm = readServiceSettings('FCM_', fcmSettings, env);
	const senders = new Map<PushService, PushSender>();
	if (apns) senders.set('apns', restingAfterOutage(apnsSender(apns)));
	if (fcm) senders.set('fcm', restingAfterOutage(fcmSender(fcm)));

	if (!apns && !fcm) log.info('No push credentials are set, so notices are recorded, not sent.');
	else if (!apns) log.info('APNS_KEY_FILE is not set, so iPhones get no notices.');
	else if (!fcm) log.info('FCM_KEY_FILE is not set, so Android phones get no notices.');

	const recorded: Notifier['recorded'] = [];
	return {
		senders,
		recorded,
		record(userId, notice) {
			if (recorded.push({ userId, notice }) > RECORDED_LIMIT) recorded.shift();
		},
	};
}
