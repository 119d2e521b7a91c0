import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, useThemeColours } from '@/hooks/use-theme-colours';

interface Props {
	readonly icon: LucideIcon;
	readonly size?: number;
	readonly tone?: Tone;
}

/** Decoration only: the control or text beside it carries the name. */
export const Icon = memo(function Icon({
	icon: Glyph,
	size = 20,
	tone = 'foreground',
}: Props): ReactNode {
	const colours = useThemeColours();
	return (
		<View aria-hidden>
			<Glyph size={size} color={colours[tone]} strokeWidth={1.8} />
		</View>
	);
});
