import { browserSchema, tappedSchema } from '@journal/core';

import type { NoticePermission, Notifier } from '@/services/notifier/notifier';
import { createTurns } from '@/utils/in-turn';

const PERMISSIONS: Record<NotificationPermission, NoticePermission> = {
	granted: 'granted',
	default: 'askable',
	denied: 'refused',
};

function nextTap(): Promise<unknown> {
	return new Promise((resolve) =>
		addEventListener('click', resolve, { once: true, capture: true }),
	);
}

function isSameKey(bytes: ArrayBuffer, base64url: string): boolean {
	const base64 = base64url.replaceAll('-', '+').replaceAll('_', '/');
	return String.fromCharCode(...new Uint8Array(bytes)) === atob(base64);
}

async function subscribe(pushManager: PushManager, serverKey: string): Promise<PushSubscription> {
	const existing = await pushManager.getSubscription();
	const key = existing?.options.applicationServerKey;
	if (existing && key && isSameKey(key, serverKey)) return existing;
	// A subscription serves one key, and a server that was set up afresh has another.
	await existing?.unsubscribe();
	return pushManager.subscribe({ userVisibleOnly: true, applicationServerKey: serverKey });
}

/** Web Push. The service worker shows the notices, and the server times the reminders. */
export function createBrowserNotifier(): Notifier {
	const { serviceWorker } = navigator;
	const inTurn = createTurns();
	const getPermission = async (): Promise<NoticePermission> =>
		PERMISSIONS[Notification.permission];

	return {
		getPermission,
		async askPermission() {
			// Safari and Firefox refuse, without asking, unless a tap came just before.
			if (!navigator.userActivation.isActive) await nextTap();
			await Notification.requestPermission();
			return getPermission();
		},
		async register(serverKey) {
			const [{ pushManager }, key] = await Promise.all([serviceWorker.ready, serverKey()]);
			const { endpoint, keys } = (await inTurn(() => subscribe(pushManager, key))).toJSON();
			return browserSchema.parse({ service: 'web', token: endpoint, keys });
		},
		scheduleLocal: async () => undefined,
		async listen({ onTap }) {
			function open({ data }: MessageEvent): void {
				const tapped = tappedSchema.safeParse(data);
				if (tapped.success) onTap(tapped.data);
			}
			serviceWorker.addEventListener('message', open);
			return () => serviceWorker.removeEventListener('message', open);
		},
		forget: () =>
			inTurn(async () => {
				const registration = await serviceWorker.getRegistration();
				if (!registration) return;
				for (const shown of await registration.getNotifications()) shown.close();
				await (await registration.pushManager.getSubscription())?.unsubscribe();
			}),
	};
}
