import type { Member } from '@journal/core';
import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useThemeColours } from '@/hooks/use-theme-colours';

export interface Spot {
	readonly x: number;
	readonly y: number;
}

export interface Drawing {
	/** Each stretch is a line of its own. */
	readonly runs: readonly (readonly Spot[])[];
	readonly dots: readonly Spot[];
}

interface Props {
	readonly drawings: Readonly<Partial<Record<Member['role'], Drawing>>>;
	readonly thickness?: number;
}

function pathOf(runs: Drawing['runs']): string {
	return runs
		.filter((run) => run.length > 1)
		.map((run) => `M${run.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`)
		.join('');
}

/**
 * The creator's line is solid with dots, and the joiner's dashed with rings. Where the two agree
 * the solid line shows between the dashes and the dot inside the ring, so neither hides the other.
 */
export function MoodLines({ drawings, thickness = 2 }: Props): ReactNode {
	const colours = useThemeColours();
	function line(role: Member['role'], dashes?: number[]): ReactNode {
		const path = pathOf(drawings[role]?.runs ?? []);
		if (path === '') return null;
		return (
			<Path
				testID={`mood-line-${role}`}
				d={path}
				fill="none"
				stroke={colours[role]}
				strokeWidth={thickness}
				strokeLinejoin="round"
				strokeDasharray={dashes}
			/>
		);
	}
	function dots(role: Member['role'], radius: number): ReactNode {
		return drawings[role]?.dots.map(({ x, y }) => (
			<Circle key={x} testID={`mood-dot-${role}`} cx={x} cy={y} r={radius + thickness / 2} />
		));
	}
	return (
		<>
			{line('creator')}
			{line('joiner', [thickness * 2, thickness * 1.5])}
			<G fill={colours.surface} stroke={colours.joiner} strokeWidth={thickness * 0.75}>
				{dots('joiner', 2.75)}
			</G>
			<G fill={colours.creator}>{dots('creator', 1.5)}</G>
		</>
	);
}
