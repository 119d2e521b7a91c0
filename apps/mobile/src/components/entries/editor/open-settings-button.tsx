import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { Button } from '@/components/ui/button';

/** Leads to the app's permissions in the system's settings, which a browser has no link to. */
export function OpenSettingsButton(): ReactNode {
	if (Platform.OS === 'web') return null;
	return <Button label="Open settings" onPress={() => void Linking.openSettings()} />;
}
