import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/person';
import { Touchable } from '@/components/ui/touchable';
import { useCouple } from '@/hooks/circles/use-couple';

export function SettingsButton(): ReactNode {
	const { me } = useCouple();
	return (
		<Touchable
			aria-label="Settings"
			onPress={() => router.navigate('/settings')}
			className="size-11 items-center justify-center"
		>
			<Avatar person={me} />
		</Touchable>
	);
}
