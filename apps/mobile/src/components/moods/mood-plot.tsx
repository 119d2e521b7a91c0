import type { Member } from '@journal/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';

import { MoodLines, type Drawing, type Spot } from '@/components/moods/mood-lines';
import { Text } from '@/components/ui/text';
import { useThemeColours } from '@/hooks/use-theme-colours';
import { type MoodPoint, type MoodSpan, type PlotPoint, weeklyRuns } from '@/utils/mood-chart';

const STEP = 20;
const MARGIN = 9;
const HEIGHT = 9 * STEP + 2 * MARGIN;
const GUIDES = [10, 7, 4, 1];
const THICKNESS: Record<MoodSpan, number> = { 30: 2, 90: 1.5, 365: 2 };

function heightOf(value: number): number {
	return MARGIN + (10 - value) * STEP;
}

type Runs = readonly (readonly MoodPoint[])[];

interface Props {
	readonly span: MoodSpan;
	readonly lines: readonly { role: Member['role']; runs: Runs }[];
	/** A tap chooses the nearest day that has a mood. */
	readonly onChoose: (dayKey: string) => void;
}

export function MoodPlot({ span, lines, onChoose }: Props): ReactNode {
	const { border } = useThemeColours();
	const [width, setWidth] = useState(0);
	const spotOf = ({ index, value }: PlotPoint): Spot => ({
		x: MARGIN + (index / (span - 1)) * (width - 2 * MARGIN),
		y: heightOf(value),
	});
	function draw(days: Runs): Drawing {
		const runs = span === 365 ? weeklyRuns(days.flat(), span) : days;
		// Longer spans have no room for a dot a day, so only what would not show gets one.
		const dotted = span === 30 ? runs : runs.filter((run) => run.length === 1);
		return { runs: runs.map((run) => run.map(spotOf)), dots: dotted.flat().map(spotOf) };
	}
	const drawings = Object.fromEntries(lines.map(({ role, runs }) => [role, draw(runs)]));
	const tap = Gesture.Tap()
		.runOnJS(true)
		.maxDistance(12)
		.onEnd(({ x }, isTap) => {
			const distance = (point: MoodPoint): number => Math.abs(spotOf(point).x - x);
			const [nearest] = lines
				.flatMap(({ runs }) => runs.flat())
				.sort((one, other) => distance(one) - distance(other));
			if (isTap && nearest) onChoose(nearest.dayKey);
		});
	return (
		<View className="flex-row" style={{ height: HEIGHT }}>
			<View className="w-5 justify-between">
				{GUIDES.map((value) => (
					<Text key={value} variant="caption" allowFontScaling={false}>
						{value}
					</Text>
				))}
			</View>
			<GestureDetector gesture={tap} touchAction="pan-y">
				<View
					testID="mood-plot"
					collapsable={false}
					className="flex-1 web:cursor-pointer"
					onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
				>
					{width > 0 && (
						<Svg width={width} height={HEIGHT}>
							{GUIDES.map(heightOf).map((y) => (
								<Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={border} />
							))}
							<MoodLines drawings={drawings} thickness={THICKNESS[span]} />
						</Svg>
					)}
				</View>
			</GestureDetector>
		</View>
	);
}
