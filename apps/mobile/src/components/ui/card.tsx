import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Touchable } from '@/components/ui/touchable';

interface Props {
	readonly children: ReactNode;
	readonly onPress?: () => void;
	/** What a screen reader says in place of a pressable card's content. */
	readonly label?: string;
	readonly className?: string;
	readonly testID?: string;
}

export function Card({ onPress, label, className, ...rest }: Props): ReactNode {
	const classes = twMerge('overflow-hidden rounded-3xl bg-surface p-4 shadow-surface', className);
	if (!onPress) return <View className={classes} {...rest} />;
	return <Touchable aria-label={label} onPress={() => onPress()} className={classes} {...rest} />;
}
