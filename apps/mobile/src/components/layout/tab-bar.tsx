import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CountBadge, withCount } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { SPRING } from '@/constants/layout';

const TAB_WIDTH = 62;

export interface Tab {
	readonly name: string;
	readonly title: string;
	readonly icon: LucideIcon;
	readonly count?: number;
}

interface Props {
	readonly tabs: readonly Tab[];
	readonly active: string | undefined;
	readonly onSelect: (name: string) => void;
}

export function TabBar({ tabs, active, onSelect }: Props): ReactNode {
	const { bottom } = useSafeAreaInsets();
	const offset = tabs.findIndex(({ name }) => name === active) * TAB_WIDTH;
	const slide = useAnimatedStyle(() => ({
		transform: [{ translateX: withSpring(offset, SPRING) }],
	}));
	return (
		<View
			role="navigation"
			className="items-center border-t border-border bg-surface pt-2"
			style={{ paddingBottom: Math.max(bottom, 8) }}
		>
			<View role="tablist" className="flex-row">
				<Animated.View style={[{ position: 'absolute', width: TAB_WIDTH }, slide]}>
					<View className="size-12 self-center rounded-full bg-default" />
				</Animated.View>
				{tabs.map(({ name, title, icon, count = 0 }) => (
					<Touchable
						key={name}
						role="tab"
						aria-label={withCount(title, count)}
						aria-selected={name === active}
						isRepeatable
						onPress={() => onSelect(name)}
						className="h-12 items-center justify-center"
						style={{ width: TAB_WIDTH }}
					>
						<Icon
							icon={icon}
							size={23}
							tone={name === active ? 'foreground' : 'muted'}
						/>
						<View className="absolute top-0.5 right-2">
							<CountBadge count={count} />
						</View>
					</Touchable>
				))}
			</View>
		</View>
	);
}
