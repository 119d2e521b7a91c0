import type { SpinRecord } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { watchSpin } from '@/components/events/event-links';
import { WheelFace } from '@/components/events/roulette/wheel-face';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useMember } from '@/hooks/circles/use-member';
import { useAppSelector } from '@/hooks/use-runtime';
import { selectSpinsToWatch } from '@/store/events/event-selectors';

export function SpinToWatch({ spin }: { readonly spin: SpinRecord }): ReactNode {
	const member = useMember();
	return (
		<Card className="flex-row items-center gap-3" onPress={() => watchSpin(spin)}>
			<WheelFace odds={spin.odds} size={44} isPlain />
			<View className="flex-1">
				<Text variant="label">{member(spin.spunBy).name} spun the wheel</Text>
				<Text variant="excerpt" tone="muted" numberOfLines={1}>
					{spin.title}
				</Text>
			</View>
			<View>
				<Badge tone="inverse" label="Watch" />
			</View>
		</Card>
	);
}

/** The oldest spin that waits to be watched. The others follow it in turn. */
export function UnseenSpin(): ReactNode {
	const spin = useAppSelector(selectSpinsToWatch).at(-1);
	return spin ? <SpinToWatch spin={spin} /> : null;
}
