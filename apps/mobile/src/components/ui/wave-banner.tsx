import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useThemeColours } from '@/hooks/use-theme-colours';
import { WAVE_BOX, wavePath } from '@/utils/waves';

interface Props {
	/** The same seed always draws the same waves. */
	readonly seed: string;
	readonly height?: number;
}

/** Fills its box, and leaves the sky clear. */
export function Waves({ seed }: Pick<Props, 'seed'>): ReactNode {
	const { creator, joiner } = useThemeColours();
	return (
		<Svg
			width="100%"
			height="100%"
			viewBox={`0 0 ${WAVE_BOX.width} ${WAVE_BOX.height}`}
			preserveAspectRatio="none"
		>
			<Path d={wavePath(seed, 22)} fill={creator} opacity={0.45} />
			<Path d={wavePath(seed, 42)} fill={creator} />
			<Path d={wavePath(seed, 62)} fill={joiner} opacity={0.55} />
			<Path d={wavePath(seed, 80)} fill={joiner} />
		</Svg>
	);
}

export const WaveBanner = memo(function WaveBanner({ seed, height = 88 }: Props): ReactNode {
	return (
		<View aria-hidden className="bg-creator-soft" style={{ height }}>
			<Waves seed={seed} />
		</View>
	);
});
