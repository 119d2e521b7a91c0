import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';

export function SettingsButton(): ReactNode {
	return (
		<IconButton icon={UserRound} label="Settings" onPress={() => router.push('/settings')} />
	);
}
