import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SOFT_GROUND } from '@/constants/grounds';
import type { Tone } from '@/hooks/use-theme-colours';

const GROUNDS: Record<Tone, string> = {
	foreground: 'bg-default',
	muted: 'bg-default',
	danger: 'bg-default',
	...SOFT_GROUND,
	inverse: 'bg-accent',
};

interface Props {
	readonly label: string;
	readonly icon?: LucideIcon;
	readonly tone?: Tone;
}

export function Badge({ label, icon, tone = 'muted' }: Props): ReactNode {
	return (
		<View
			className={`max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1 ${GROUNDS[tone]}`}
		>
			{icon && <Icon icon={icon} size={13} tone={tone} />}
			<Text
				variant="label"
				tone={tone}
				numberOfLines={1}
				className="shrink text-[12px] leading-[16px]"
			>
				{label}
			</Text>
		</View>
	);
}

/** Marks what is safe on the device but not yet on the server. */
export function PendingMark({ label = 'Pending' }: { readonly label?: string }): ReactNode {
	return <Badge icon={Clock} label={label} />;
}

/** The control that wears it says the number to a screen reader, with `withCount`. */
export function CountBadge({ count }: { readonly count: number }): ReactNode {
	if (count <= 0) return null;
	return (
		<View
			aria-hidden
			className="h-4.5 min-w-4.5 items-center justify-center rounded-full bg-accent px-1"
		>
			<Text
				variant="label"
				tone="inverse"
				allowFontScaling={false}
				className="text-[11px] leading-[14px]"
			>
				{count > 99 ? '99+' : count}
			</Text>
		</View>
	);
}

export function withCount(label: string, count: number): string {
	return count > 0 ? `${label}, ${count} waiting` : label;
}
