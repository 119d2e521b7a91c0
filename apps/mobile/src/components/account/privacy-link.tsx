import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/components/ui/button';
import { useAppSelector } from '@/hooks/use-runtime';

/** Opens the publisher's own page if the build names one, and otherwise the server's. */
export function PrivacyLink(): ReactNode {
	const server = useAppSelector(({ session }) => session.server);
	const url = process.env.EXPO_PUBLIC_PRIVACY_URL || (server && `${server}/privacy`);
	if (!url) return null;
	return (
		<Button label="Privacy" variant="ghost" size="sm" onPress={() => Linking.openURL(url)} />
	);
}
