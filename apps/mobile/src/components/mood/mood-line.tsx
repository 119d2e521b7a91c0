import type { Member } from '@journal/core';
import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useThemeColours } from '@/hooks/use-theme-colours';

export interface Spot {
	readonly x: number;
	readonly y: number;
}

interface Props {
	readonly role: Member['role'];
	/** Each stretch is a line of its own. */
	readonly runs: readonly (readonly Spot[])[];
	readonly dots: readonly Spot[];
	readonly thickness?: number;
}

/**
 * The creator's line is solid with dots, and the joiner's dashed with rings. Where the two agree
 * the lines run side by side and the dot sits in the ring, so neither hides the other.
 */
export function MoodLine({ role, runs, dots, thickness = 2 }: Props): ReactNode {
	const colours = useThemeColours();
	const isJoiner = role === 'joiner';
	const aside = (isJoiner ? 0.6 : -0.6) * thickness;
	const path = runs
		.filter((run) => run.length > 1)
		.map((run) => `M${run.map(({ x, y }) => `${x.toFixed(1)} ${y + aside}`).join('L')}`)
		.join('');
	return (
		<G testID={`mood-line-${role}`}>
			{path !== '' && (
				<Path
					d={path}
					fill="none"
					stroke={colours[role]}
					strokeWidth={thickness}
					strokeLinejoin="round"
					strokeDasharray={isJoiner ? [thickness * 2, thickness] : undefined}
				/>
			)}
			{dots.map(({ x, y }) => (
				<Circle
					key={x}
					cx={x}
					cy={y}
					r={(isJoiner ? 2.75 : 1.25) + thickness / 2}
					fill={isJoiner ? colours.surface : colours.creator}
					stroke={isJoiner ? colours.joiner : undefined}
					strokeWidth={1.5}
				/>
			))}
		</G>
	);
}
