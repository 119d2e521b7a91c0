import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/person';
import { Touchable } from '@/components/ui/touchable';
import { useCouple } from '@/hooks/circles/use-couple';
import { initialOf } from '@/utils/names';

export function SettingsButton(): ReactNode {
	const { me } = useCouple();
	return (
		<Touchable
			aria-label="Settings"
			onPress={() => router.navigate('/settings')}
			className="size-11 items-center justify-center"
		>
			{/* It is always me here, so the initial is enough. */}
			<Avatar person={{ role: me.role, mark: initialOf(me.name) }} />
		</Touchable>
	);
}
