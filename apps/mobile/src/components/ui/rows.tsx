import { ListGroup } from 'heroui-native/list-group';
import { Separator } from 'heroui-native/separator';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPRING } from '@/constants/layout';
import type { Tone } from '@/hooks/use-theme-colours';

const ROW = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

interface Content {
	readonly icon?: LucideIcon;
	readonly title: string;
	readonly detail?: string;
	readonly tone?: Tone;
	readonly isDisabled?: boolean;
}

function RowContent({ icon, title, detail, tone }: Content): ReactNode {
	return (
		<>
			{icon && <Icon icon={icon} tone={tone ?? 'muted'} />}
			<View className="flex-1 gap-0.5">
				<Text variant="label" tone={tone} className="text-[16px]">
					{title}
				</Text>
				{detail ? <Text variant="caption">{detail}</Text> : null}
			</View>
		</>
	);
}

export function RowGroup({ children }: { readonly children: ReactNode }): ReactNode {
	return (
		<ListGroup className="p-0">
			{Children.toArray(children).flatMap((row, index) =>
				index === 0
					? [row]
					: [<Separator key={index} thickness={1} className="mx-4 bg-border" />, row],
			)}
		</ListGroup>
	);
}

interface RowProps extends Content {
	readonly onPress?: () => void;
	/** Replaces the chevron of a pressable row; null shows nothing. */
	readonly trailing?: ReactNode;
}

export function Row({ onPress, trailing, ...content }: RowProps): ReactNode {
	if (!onPress) {
		return (
			<View className={ROW}>
				<RowContent {...content} />
				{trailing}
			</View>
		);
	}
	return (
		<Touchable disabled={content.isDisabled} onPress={() => onPress()} className={ROW}>
			<RowContent {...content} />
			{trailing === undefined ? (
				<Icon icon={ChevronRight} size={18} tone="muted" />
			) : (
				trailing
			)}
		</Touchable>
	);
}

interface SwitchRowProps extends Content {
	readonly value: boolean;
	readonly onChange: (value: boolean) => void;
}

/** The whole row is the switch, so a thumb and a screen reader each meet one target. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactNode {
	const slide = useAnimatedStyle(() => ({
		transform: [{ translateX: withSpring(value ? 20 : 0, SPRING) }],
	}));
	return (
		<Touchable
			role="switch"
			aria-label={content.title}
			accessibilityHint={content.detail}
			aria-checked={value}
			disabled={content.isDisabled}
			isRepeatable
			onPress={() => onChange(!value)}
			className={ROW}
		>
			<RowContent {...content} />
			<View className={`w-12 rounded-full p-1 ${value ? 'bg-accent' : 'bg-border'}`}>
				<Animated.View style={slide}>
					<View
						className={`size-5 rounded-full ${value ? 'bg-accent-foreground' : 'bg-muted'}`}
					/>
				</Animated.View>
			</View>
		</Touchable>
	);
}
