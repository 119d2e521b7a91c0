import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Tone } from '@/hooks/use-theme-colours';

/** The card has to leave room for the day's entries, so its text grows only this much. */
export const TODAY_TEXT_SCALE = 1.3;

interface Props {
	readonly icon: LucideIcon;
	readonly tone?: Tone;
	readonly children: ReactNode;
	readonly lines?: number;
	readonly onPress: () => void;
}

export function TodayRow({ icon, tone, children, lines = 1, onPress }: Props): ReactNode {
	return (
		<Touchable onPress={onPress} className="min-h-11 flex-row items-center gap-3 px-4 py-1">
			<Icon icon={icon} size={18} tone={tone ?? 'muted'} />
			<Text
				variant="label"
				tone={tone}
				numberOfLines={lines}
				maxFontSizeMultiplier={TODAY_TEXT_SCALE}
				className="flex-1 text-[14px]"
			>
				{children}
			</Text>
			<Icon icon={ChevronRight} size={16} tone="muted" />
		</Touchable>
	);
}
