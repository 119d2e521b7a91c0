import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { shielded } from '@/components/ui/tap-shield';

interface Props extends Omit<PressableProps, 'onPress'> {
	readonly onPress: () => void;
	/** Every tap counts, as on "Next", "Back" or a switch. Otherwise a double tap is one. */
	readonly isRepeatable?: boolean;
}

export function Touchable({
	className,
	onPress,
	isRepeatable,
	...rest
}: Readonly<Props>): ReactNode {
	return (
		<Pressable
			role={rest.accessibilityRole ? undefined : 'button'}
			className={twMerge(rest.disabled ? 'opacity-40' : 'active:opacity-60', className)}
			onPress={isRepeatable ? () => onPress() : shielded(onPress)}
			{...rest}
		/>
	);
}
