import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { useThemeColours } from '@/hooks/use-theme-colours';
import type { Person } from '@/store/circles/couple';
import { wavePath } from '@/utils/waves';

export const PAPER = { width: 240, height: 160, flap: 104 } as const;
export const LETTER = { width: 100, height: 136 } as const;
export const SEAL = 60;

const POCKET = 'M1 10L120 96L239 10V148Q239 159 228 159H12Q1 159 1 148Z';
const POCKET_FOLDS = 'M4 155L98 80M236 155L142 80';
const FLAP = 'M1 9Q1 1 9 1H231Q239 1 239 9L131 98Q120 107 109 98Z';
const RAISED_FLAP = 'M1 104H239L131 7Q120 -2 109 7Z';
const LINING = 'M18 104H222L127 18Q120 12 113 18Z';
const LINE_LENGTHS = [72, 64, 72, 52, 68, 40];
/** The edge of a drop of wax: a circle that swells and dips a little. */
const WAX = `M${Array.from({ length: 60 }, (_, step) => {
	const angle = (step / 60) * 2 * Math.PI;
	const radius = 27.5 + 1.1 * Math.cos(angle * 10) + 0.7 * Math.sin(angle * 3);
	const along = (share: number): string => (SEAL / 2 + radius * share).toFixed(2);
	return `${along(Math.cos(angle))} ${along(Math.sin(angle))}`;
}).join('L')}Z`;
const HEART = 'M30 40C18 32 20 22 26 22Q29 22 30 26Q31 22 34 22C40 22 42 32 30 40Z';

function usePaper(): { fill: string; stroke: string; strokeOpacity: number } {
	const { surface, muted } = useThemeColours();
	return { fill: surface, stroke: muted, strokeOpacity: 0.45 };
}

export function Back(): ReactNode {
	const { default: shade } = useThemeColours();
	return (
		<Svg width={PAPER.width} height={PAPER.height}>
			<Rect x={1} y={1} width={238} height={158} rx={9} {...usePaper()} fill={shade} />
		</Svg>
	);
}

export function Pocket(): ReactNode {
	const paper = usePaper();
	return (
		<Svg width={PAPER.width} height={PAPER.height}>
			<Path d={POCKET} {...paper} />
			<Path d={POCKET_FOLDS} {...paper} fill="none" strokeOpacity={0.25} />
		</Svg>
	);
}

export function Flap(): ReactNode {
	return (
		<Svg width={PAPER.width} height={PAPER.flap}>
			<Path d={FLAP} {...usePaper()} />
		</Svg>
	);
}

/** The flap from inside, lined with the same waves as the item's card. */
export function RaisedFlap({ seed }: { readonly seed: string }): ReactNode {
	const { creator, joiner, creatorSoft } = useThemeColours();
	const clipId = `lining${useId().replace(/\W/g, '')}`;
	return (
		<Svg width={PAPER.width} height={PAPER.flap}>
			<Defs>
				<ClipPath id={clipId}>
					<Path d={LINING} />
				</ClipPath>
			</Defs>
			<Path d={RAISED_FLAP} {...usePaper()} />
			<G clipPath={`url(#${clipId})`}>
				<Path d={LINING} fill={creatorSoft} />
				<G transform="translate(-60 4)">
					<Path d={wavePath(seed, 30)} fill={creator} opacity={0.45} />
					<Path d={wavePath(seed, 48)} fill={creator} />
					<Path d={wavePath(seed, 66)} fill={joiner} opacity={0.55} />
					<Path d={wavePath(seed, 82)} fill={joiner} />
				</G>
			</G>
		</Svg>
	);
}

interface LetterProps {
	readonly author: Person;
	/** An outline where a letter is still to come. */
	readonly isMissing?: boolean;
}

export function LetterPaper({ author, isMissing = false }: LetterProps): ReactNode {
	const colours = useThemeColours();
	const ink = colours[author.role];

	return (
		<View>
			<Svg {...LETTER}>
				<Rect
					x={1}
					y={1}
					width={LETTER.width - 2}
					height={LETTER.height - 2}
					rx={8}
					fill={isMissing ? colours.surface : colours[`${author.role}Soft`]}
					stroke={ink}
					strokeOpacity={isMissing ? 0.9 : 0.4}
					strokeDasharray={isMissing ? [4, 5] : undefined}
				/>
				{(isMissing ? [] : LINE_LENGTHS).map((length, line) => (
					<Rect
						key={line}
						x={14}
						y={44 + line * 13}
						width={length}
						height={3}
						rx={1.5}
						fill={ink}
						opacity={0.4}
					/>
				))}
			</Svg>
			<Text
				variant="title"
				tone={author.role}
				allowFontScaling={false}
				className="absolute top-2 left-3.5 text-[22px] leading-[30px]"
			>
				{author.mark}
			</Text>
		</View>
	);
}

/** One partner's half of the wax seal. The two halves make a heart. */
export function SealHalf({
	role,
	isLeft,
}: {
	readonly role: Person['role'];
	readonly isLeft: boolean;
}): ReactNode {
	const colours = useThemeColours();
	const half = SEAL / 2;
	return (
		<Svg width={half} height={SEAL} viewBox={`${isLeft ? 0 : half} 0 ${half} ${SEAL}`}>
			<Path d={WAX} fill={colours[role]} />
			<Circle
				cx={half}
				cy={half}
				r={20}
				fill="none"
				stroke={colours.surface}
				opacity={0.45}
			/>
			<Path d={HEART} fill={colours.surface} />
		</Svg>
	);
}
