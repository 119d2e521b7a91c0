import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { useKnownPermission } from '@/hooks/notices/use-notice-permission';
import { useLasting } from '@/hooks/use-lasting';
import { useAppSelector } from '@/hooks/use-runtime';
import { installation } from '@/services/installation';
import { permissionStore } from '@/services/notifier/permission-store';

/** Subscribing takes a moment, which is no reason to worry anyone. */
const SUBSCRIBING_MS = 5000;

function whyUnavailable(): string {
	if (installation.isPlainHttp) return 'Notifications need the journal’s https:// address.';
	if (installation.addableOn === 'ios')
		return 'Notifications come to the app on your Home Screen.';
	return 'Notifications can’t be shown here. These switches are for your other devices.';
}

/** Why this device gets no notices, and the way to turn them on. Draws nothing while it gets them. */
export function NoticeTrouble(): ReactNode {
	const permission = useKnownPermission();
	const isBrowser = process.env.EXPO_OS === 'web';
	const hasToken = useAppSelector(({ session }) => Boolean(session.me?.user.pushToken));
	const cannotSubscribe = useLasting(permission === 'granted' && !hasToken, SUBSCRIBING_MS);

	if (permission === 'unavailable') return <Banner icon={BellOff} message={whyUnavailable()} />;
	if (cannotSubscribe) {
		// A phone's build may have no push at all, and schedules its reminders by itself.
		const message = isBrowser
			? 'This browser couldn’t set up notifications. It tries again each time you open the journal.'
			: 'Notices from your partner aren’t set up on this phone. Date reminders still ring.';
		return <Banner icon={BellOff} message={message} />;
	}
	if (permission === 'refused' && isBrowser) {
		const message =
			'Notifications are blocked. Allow them for the journal in your phone’s or browser’s settings.';
		return <Banner icon={BellOff} message={message} />;
	}
	if (permission !== 'askable' && permission !== 'refused') return null;
	return (
		<Banner
			icon={BellOff}
			message="Notifications are off on this phone."
			action={
				permission === 'askable'
					? { label: 'Turn on', onPress: permissionStore.ask }
					: { label: 'Open settings', onPress: () => void Linking.openSettings() }
			}
		/>
	);
}
