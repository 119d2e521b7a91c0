import type { Odds } from '@journal/core';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { useMember } from '@/hooks/circles/use-member';
import { useThemeColours } from '@/hooks/use-theme-colours';
import { pointAt, SLICE_DEGREES, sliceOwners } from '@/utils/wheel';

const RIM = 100;
const RADIUS = 91;
const NAME_LETTERS = 7;
/** A browser would fall back on a serif for other scripts. */
const NAME_FONT = `GoogleSansFlex_500Medium${process.env.EXPO_OS === 'web' ? ', sans-serif' : ''}`;

const EDGE = pointAt(SLICE_DEGREES / 2, RADIUS);
/** A slice that points straight up. */
const SLICE = `M0 0L${-EDGE.x} ${EDGE.y}A${RADIUS} ${RADIUS} 0 0 1 ${EDGE.x} ${EDGE.y}Z`;
const PEG = pointAt(SLICE_DEGREES / 2, (RIM + RADIUS) / 2);

/** The first name, cut to what a slice can hold. */
function sliceName(name: string): string {
	const [first = ''] = name.trim().split(/\s/);
	const letters = Array.from(first);
	const room = /[^\p{Script=Latin}\p{Script=Cyrillic}\p{P}\p{N}]/u.test(first) ? 4 : NAME_LETTERS;
	return letters.length > room ? `${letters.slice(0, room - 1).join('')}…` : first;
}

interface Props {
	readonly odds: Odds;
	readonly size: number;
	/** The slice that the wheel has stopped on. The others fade. */
	readonly litSlice?: number;
	/** Too small for names and pegs. */
	readonly isPlain?: boolean;
}

/** Ten equal slices, so each is one chance in ten. */
export function WheelFace({ odds, size, litSlice, isPlain = false }: Props): ReactNode {
	const colours = useThemeColours();
	const member = useMember();
	return (
		<Svg
			aria-hidden
			width={size}
			height={size}
			viewBox={`${-RIM} ${-RIM} ${2 * RIM} ${2 * RIM}`}
		>
			<Circle r={RIM} fill={colours.surface} />
			{sliceOwners(odds).map((userId, index) => {
				const { role, name } = member(userId);
				const isFaded = litSlice !== undefined && litSlice !== index;
				return (
					<G key={index} transform={`rotate(${(index + 0.5) * SLICE_DEGREES})`}>
						<Path
							d={SLICE}
							fill={colours[isFaded ? (`${role}Soft` as const) : role]}
							stroke={colours.surface}
							strokeWidth={isPlain ? 4 : 1.2}
						/>
						{!isPlain && <Circle cx={PEG.x} cy={PEG.y} r={1.8} fill={colours.muted} />}
						{!isPlain && (
							<Text
								transform="rotate(-90)"
								x={RADIUS - 13}
								y={4}
								textAnchor="end"
								fontFamily={NAME_FONT}
								fontSize={11.5}
								fill={isFaded ? colours[role] : colours.inverse}
							>
								{sliceName(name)}
							</Text>
						)}
					</G>
				);
			})}
			<Circle r={isPlain ? 26 : 21} fill={colours.surface} />
		</Svg>
	);
}
