import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { Action } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';

const GROUNDS = { ghost: '', soft: 'bg-default', solid: 'bg-accent' } as const;

interface Props extends Action {
	readonly icon: LucideIcon;
	readonly variant?: keyof typeof GROUNDS;
	readonly isDisabled?: boolean;
	readonly isRepeatable?: boolean;
}

export function IconButton({
	icon,
	label,
	onPress,
	variant = 'ghost',
	isDisabled,
	isRepeatable,
}: Props): ReactNode {
	return (
		<Touchable
			aria-label={label}
			disabled={isDisabled}
			isRepeatable={isRepeatable}
			onPress={onPress}
			className={`size-11 items-center justify-center rounded-full ${GROUNDS[variant]}`}
		>
			<Icon icon={icon} size={22} tone={variant === 'solid' ? 'inverse' : 'foreground'} />
		</Touchable>
	);
}
