import { PARTNER_CHANNEL, tappedSchema, type Device } from '@journal/core';
import type * as Expo from 'expo-notifications';
import { Platform } from 'react-native';

import { duringSystemDialog } from '@/services/app-presence';
import type {
	LocalReminder,
	NoticeListeners,
	NoticePermission,
	Notifier,
} from '@/services/notifier/notifier';
import { createTurns } from '@/utils/in-turn';

type Library = typeof Expo;

const REMINDER_CHANNEL = 'reminders';

async function loadLibrary(): Promise<Library> {
	// eslint-disable-next-line @typescript-eslint/no-require-imports -- on demand, also under jest
	const expo: Library = require('expo-notifications');
	expo.setNotificationHandler({
		handleNotification: async () => ({
			shouldShowBanner: true,
			shouldShowList: true,
			shouldPlaySound: true,
			shouldSetBadge: false,
		}),
	});
	if (Platform.OS === 'android') {
		// Android 13 shows no permission prompt to an app without a channel.
		const importance = expo.AndroidImportance.DEFAULT;
		await expo.setNotificationChannelAsync(PARTNER_CHANNEL, {
			name: 'From your partner',
			importance,
		});
		await expo.setNotificationChannelAsync(REMINDER_CHANNEL, { name: 'Reminders', importance });
	}
	return expo;
}

// Android reports "denied" before it has ever asked, so the status itself says too little.
function permissionOf({
	granted,
	canAskAgain,
}: Expo.NotificationPermissionsStatus): NoticePermission {
	if (granted) return 'granted';
	return canAskAgain ? 'askable' : 'refused';
}

function deviceOf({ type, data }: Expo.DevicePushToken): Device {
	return { service: type === 'ios' ? 'apns' : 'fcm', token: String(data) };
}

function triggerOf(expo: Library, reminder: LocalReminder): Expo.NotificationTriggerInput {
	const { YEARLY, CALENDAR, DATE } = expo.SchedulableTriggerInputTypes;
	const [year = 0, month = 0, day = 0] = reminder.dayKey.split('-').map(Number);
	const clock = { hour: reminder.hour, minute: 0, channelId: REMINDER_CHANNEL };
	// A yearly trigger counts months from 0, and a calendar trigger from 1.
	if (reminder.repeatsYearly) return { type: YEARLY, month: month - 1, day, ...clock };
	// A calendar trigger follows the phone into another zone, but only iOS has one.
	if (Platform.OS === 'ios') return { type: CALENDAR, year, month, day, ...clock };
	return { type: DATE, date: reminder.at, channelId: REMINDER_CHANNEL };
}

/** Scheduling an identifier again replaces it, so an interrupted run loses no reminder. */
async function replaceReminders(expo: Library, reminders: readonly LocalReminder[]): Promise<void> {
	const wanted = new Set(reminders.map(({ key }) => key));
	for (const { identifier } of await expo.getAllScheduledNotificationsAsync()) {
		if (!wanted.has(identifier)) await expo.cancelScheduledNotificationAsync(identifier);
	}
	for (const reminder of reminders) {
		const { key, title, body, target } = reminder;
		await expo.scheduleNotificationAsync({
			identifier: key,
			content: { title, body, data: target, sound: true },
			trigger: triggerOf(expo, reminder),
		});
	}
}

function listenTo(expo: Library, listeners: NoticeListeners): () => void {
	let handled: string | undefined;
	function open(response: Expo.NotificationResponse | null): void {
		if (!response) return;
		const { request, date } = response.notification;
		// The tap that started the app can arrive both as the last response and as an event.
		if (handled === `${request.identifier} ${date}`) return;
		handled = `${request.identifier} ${date}`;
		expo.clearLastNotificationResponse();
		const tapped = tappedSchema.safeParse(request.content.data);
		if (tapped.success) listeners.onTap(tapped.data);
	}
	const subscriptions = [
		expo.addNotificationResponseReceivedListener(open),
		expo.addPushTokenListener((token) => listeners.onToken(deviceOf(token))),
	];
	open(expo.getLastNotificationResponse());
	return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createPhoneNotifier(): Notifier {
	let loading: Promise<Library> | undefined;
	const library = (): Promise<Library> => (loading ??= loadLibrary());
	const inTurn = createTurns();
	const scheduleLocal: Notifier['scheduleLocal'] = (reminders) =>
		inTurn(async () => replaceReminders(await library(), reminders));

	return {
		scheduleLocal,
		getPermission: async () => permissionOf(await (await library()).getPermissionsAsync()),
		async askPermission() {
			const expo = await library();
			return permissionOf(await duringSystemDialog(() => expo.requestPermissionsAsync()));
		},
		register: async () => deviceOf(await (await library()).getDevicePushTokenAsync()),
		listen: async (listeners) => listenTo(await library(), listeners),
		async forget() {
			const expo = await library();
			await Promise.all([
				scheduleLocal([]),
				expo.dismissAllNotificationsAsync(),
				// After a sign-out while offline, the server still holds the token.
				expo.unregisterForNotificationsAsync(),
			]);
		},
	};
}
