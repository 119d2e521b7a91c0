import { ROUTES, type Device } from '@journal/core';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { useKnownPermission } from '@/hooks/notices/use-notice-permission';
import { useAwayState } from '@/hooks/use-away-state';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { notifier } from '@/services/notifier';
import type { Tapped } from '@/services/notifier/notifier';
import { permissionStore } from '@/services/notifier/permission-store';

function open({ kind, subject, subjectId }: Tapped): void {
	const id = encodeURIComponent(subjectId);
	router.push(kind === 'roulette' ? `/roulette?event=${id}` : `/${subject}/${id}`);
}

/** The app works without notices, and each return to it tries again. */
function doWithout(): void {}

/** Opens what a tapped notice is about, and keeps the server's copy of the push token fresh. */
export function useDeviceNotices(): void {
	const runtime = useRuntime();
	const isInFront = useAwayState() === null;
	const isGranted = useKnownPermission() === 'granted';
	const isOffline = useAppSelector(({ session }) => session.isOffline);
	const serverToken = useAppSelector(({ session }) => session.me?.user.pushToken);
	const [device, setDevice] = useState<Device | null>(null);
	const { service, token } = device ?? {};

	useEffect(() => {
		const listening = notifier.listen({ onTap: open, onToken: setDevice }).catch(doWithout);
		return () => void listening.then((stop) => stop?.());
	}, []);

	useEffect(() => {
		if (isInFront) void permissionStore.refresh();
	}, [isInFront]);

	useEffect(() => {
		if (isGranted && isInFront && !token) notifier.register().then(setDevice, doWithout);
	}, [isGranted, isInFront, token]);

	useEffect(() => {
		if (!isGranted || !isInFront || isOffline) return;
		if (!service || !token || token === serverToken) return;
		runtime.account().call(ROUTES.putDevice, { body: { service, token } }).catch(doWithout);
	}, [runtime, isGranted, isInFront, isOffline, service, token, serverToken]);
}
