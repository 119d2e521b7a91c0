import { createBrowserNotifier } from '@/services/notifier/browser-notifier';
import type { Notifier } from '@/services/notifier/notifier';
import { createRecordingNotifier } from '@/services/notifier/recording-notifier';

// There is no push over plain HTTP, nor on iOS outside an app on the Home Screen.
export const notifier: Notifier =
	'serviceWorker' in navigator && 'PushManager' in window && 'Notification' in window
		? createBrowserNotifier()
		: createRecordingNotifier();
