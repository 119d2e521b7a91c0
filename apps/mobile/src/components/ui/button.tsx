import { Button as HeroButton } from 'heroui-native/button';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from '@/components/ui/icon';
import { shielded } from '@/components/ui/tap-shield';
import { Text } from '@/components/ui/text';
import { useThemeColours } from '@/hooks/use-theme-colours';

/** What a banner or an empty state offers to do next. */
export interface Action {
	readonly label: string;
	readonly onPress: () => void;
}

interface Props extends Action {
	readonly variant?: 'primary' | 'secondary' | 'ghost' | 'danger';
	readonly size?: 'md' | 'sm';
	readonly icon?: LucideIcon;
	readonly isBusy?: boolean;
	readonly isDisabled?: boolean;
	readonly className?: string;
}

export function Button({
	label,
	onPress,
	variant = 'primary',
	size = 'md',
	icon,
	isBusy = false,
	isDisabled = false,
	className,
}: Props): ReactNode {
	const colours = useThemeColours();
	const tone = variant === 'primary' || variant === 'danger' ? 'inverse' : 'foreground';
	return (
		<HeroButton
			variant={variant}
			feedbackVariant="scale"
			isDisabled={isDisabled || isBusy}
			aria-busy={isBusy}
			aria-label={label}
			onPress={shielded(onPress)}
			className={twMerge(
				'h-auto rounded-full py-2',
				size === 'md' ? 'min-h-13 px-6' : 'min-h-11 px-4',
				isDisabled ? 'opacity-40' : 'active:opacity-70',
				className,
			)}
		>
			{isBusy && <ActivityIndicator aria-hidden size={18} color={colours[tone]} />}
			{icon && !isBusy && <Icon icon={icon} size={18} tone={tone} />}
			<Text variant="label" tone={tone} className="shrink text-center">
				{label}
			</Text>
		</HeroButton>
	);
}
