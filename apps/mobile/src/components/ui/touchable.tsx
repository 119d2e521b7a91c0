import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

export function Touchable({ className, ...rest }: Readonly<PressableProps>): ReactNode {
	return (
		<Pressable
			role={rest.accessibilityRole ? undefined : 'button'}
			className={twMerge(rest.disabled ? 'opacity-40' : 'active:opacity-60', className)}
			{...rest}
		/>
	);
}
