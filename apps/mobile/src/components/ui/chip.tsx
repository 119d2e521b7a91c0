import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

interface Props {
	readonly label: string;
	readonly icon?: LucideIcon;
	readonly isSelected?: boolean;
	readonly onPress?: () => void;
	/** What a screen reader says, when the label alone is too little. */
	readonly accessibilityLabel?: string;
}

export function Chip({ label, icon, isSelected, onPress, accessibilityLabel }: Props): ReactNode {
	const tone = isSelected ? 'inverse' : 'foreground';
	const pill = (
		<View
			className={`min-h-9 max-w-full flex-row items-center gap-1.5 rounded-full border px-3 py-1 ${isSelected ? 'border-accent bg-accent' : 'border-border bg-surface'}`}
		>
			{icon && <Icon icon={icon} size={16} tone={tone} />}
			<Text variant="label" tone={tone} numberOfLines={1} className="shrink text-[14px]">
				{label}
			</Text>
		</View>
	);
	if (!onPress) return pill;
	return (
		<Touchable
			aria-label={accessibilityLabel}
			aria-pressed={isSelected}
			accessibilityState={{ selected: isSelected }}
			isRepeatable={isSelected !== undefined}
			onPress={() => onPress()}
			className="min-h-11 max-w-full justify-center"
		>
			{pill}
		</Touchable>
	);
}
