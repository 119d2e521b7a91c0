import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useUniwind } from 'uniwind';

import { useThemeColours } from '@/hooks/use-theme-colours';

const STARS = [
	[58, 118, 1.8],
	[96, 62, 1.3],
	[150, 96, 1.1],
	[232, 52, 1.6],
	[286, 104, 1.2],
	[318, 66, 2],
	[36, 30, 1.2],
	[180, 8, 1.4],
	[300, -24, 1.3],
] as const;

/** Two people on a hill, watching the sun go down. It fills its box, and is cropped from the top. */
export function DuskScene(): ReactNode {
	const { creator, creatorSoft, joiner, joinerSoft } = useThemeColours();
	const glow = useUniwind().theme === 'dark' ? 0.16 : 1;
	return (
		<View aria-hidden className="absolute inset-0">
			<Svg
				width="100%"
				height="100%"
				viewBox="0 -120 360 460"
				preserveAspectRatio="xMidYMax slice"
			>
				<Rect y={-120} width={360} height={460} fill={creatorSoft} />
				{STARS.map(([x, y, radius]) => (
					<Circle key={x} cx={x} cy={y} r={radius} fill={creator} opacity={0.6} />
				))}
				<Circle cx={180} cy={232} r={124} fill="white" opacity={glow * 0.3} />
				<Circle cx={180} cy={232} r={88} fill="white" opacity={glow} />
				<Path
					d="M0 214c40-22 72-8 110 22s80 30 130 4 84-52 120-44v144H0z"
					fill={creator}
					opacity={0.4}
				/>
				<Path d="M0 262c44-26 84-10 130 8s96 6 140-14 68-18 90-10v94H0z" fill={creator} />
				<Path
					d="M0 280c50 14 90 12 150 4s140-12 210 2v54H0z"
					fill={joiner}
					opacity={0.55}
				/>
				<Path
					d="M142 298c-2-34 4-62 21-64s22 28 20 64z"
					fill={creator}
					stroke={creatorSoft}
					strokeWidth={2}
				/>
				<Circle cx={166} cy={219} r={12.5} fill={creator} />
				<Path
					d="M180 298c-4-30-2-56 15-57s24 26 23 57z"
					fill={joiner}
					stroke={joinerSoft}
					strokeWidth={2}
				/>
				<Circle cx={190} cy={227} r={12} fill={joiner} />
				<Path d="M0 326c60-8 110-36 180-36s120 24 180 30v20H0z" fill={joiner} />
			</Svg>
		</View>
	);
}
