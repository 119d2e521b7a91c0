import { routeOf, ROUTES, type Device, type Tapped } from '@journal/core';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useKnownPermission } from '@/hooks/notices/use-notice-permission';
import { useEveningHour, useReminderSwitch } from '@/hooks/notices/use-reminders';
import { useAwayState } from '@/hooks/use-away-state';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { notifier } from '@/services/notifier';
import { permissionStore } from '@/services/notifier/permission-store';
import { log } from '@/utils/log';

function open(tapped: Tapped): void {
	router.push(routeOf(tapped));
}

/** The app works without notices, and each return to it tries again. */
function doWithout(error: unknown): void {
	log.warn('notices', 'This device could not be set up', error);
}

/** Opens what a tapped notice is about, and keeps what the server knows of this device fresh. */
export function useDeviceNotices(): void {
	const runtime = useRuntime();
	const isInFront = useAwayState() === null;
	const isGranted = useKnownPermission() === 'granted';
	const isOffline = useAppSelector(({ session }) => session.isOffline);
	const serverToken = useAppSelector(({ session }) => session.me?.user.pushToken);
	const [dates] = useReminderSwitch();
	const [eveningHour] = useEveningHour();
	const [device, setDevice] = useState<Device | null>(null);
	const lastSent = useRef('');
	const canSend = isGranted && isInFront && !isOffline;

	useEffect(() => {
		const listening = notifier.listen({ onTap: open, onToken: setDevice }).catch(doWithout);
		return () => void listening.then((stop) => stop?.());
	}, []);

	useEffect(() => {
		if (isInFront) void permissionStore.refresh();
	}, [isInFront]);

	useEffect(() => {
		if (!canSend) return;
		const serverKey = async (): Promise<string> =>
			(await runtime.account().call(ROUTES.getPushKey, {})).key;
		notifier.register(serverKey).then(setDevice, doWithout);
	}, [runtime, canSend]);

	useEffect(() => {
		if (!canSend || !device) return;
		const body =
			device.service === 'web' ? { ...device, reminders: { dates, eveningHour } } : device;
		const sending = JSON.stringify(body);
		if (device.token === serverToken && sending === lastSent.current) return;
		lastSent.current = sending;
		runtime
			.account()
			.call(ROUTES.putDevice, { body })
			.catch((error: unknown) => {
				lastSent.current = '';
				doWithout(error);
			});
	}, [runtime, canSend, device, dates, eveningHour, serverToken]);
}
