import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { MoodLines } from '@/components/moods/mood-lines';
import { MoodPlot } from '@/components/moods/mood-plot';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAuthors } from '@/hooks/circles/use-authors';
import { useCouple } from '@/hooks/circles/use-couple';
import type { Moods } from '@/hooks/moods/use-moods';
import { useToday } from '@/hooks/use-today';
import { dayLabel } from '@/utils/day-labels';
import {
	daysOfSpan,
	describeLatest,
	describeLine,
	moodRuns,
	type MoodSpan,
} from '@/utils/mood-chart';

const KEY = { runs: [[0, 32].map((x) => ({ x, y: 6 }))], dots: [{ x: 16, y: 6 }] };

interface Props {
	readonly moods: Pick<Moods, 'series' | 'lastDay'>;
	readonly span: MoodSpan;
}

export function MoodChart({ moods, span }: Props): ReactNode {
	const today = useToday();
	const { isReadOnly } = useCouple();
	const days = daysOfSpan(moods.lastDay, span);
	const lines = useAuthors().map((author) => ({
		...author,
		runs: moodRuns(moods.series.get(author.id), days),
	}));
	const inWords = lines.map(
		({ label, runs }) => `${label}: ${describeLine(runs.flat(), today)}.`,
	);
	const ticks = days.filter((_, index) => [0, Math.floor(span / 2), span - 1].includes(index));
	return (
		<Card className="gap-4">
			<View
				accessible
				role="img"
				aria-label={[`Moods over ${span} days.`, ...inWords].join(' ')}
				className="gap-1"
			>
				<MoodPlot
					span={span}
					lines={lines}
					onChoose={(dayKey) => router.push(`/day/${dayKey}`)}
				/>
				<View className="flex-row justify-between pl-5">
					{ticks.map((day) => (
						<Text
							key={day}
							variant="caption"
							maxFontSizeMultiplier={1.2}
							className="shrink"
						>
							{dayLabel(day, today)}
						</Text>
					))}
				</View>
			</View>
			{lines.every(({ runs }) => runs.length === 0) ? (
				<Text tone="muted" className="text-center">
					{isReadOnly
						? 'No moods were logged in these days.'
						: 'Log a mood above, and your line starts here.'}
				</Text>
			) : (
				<View className="gap-2">
					{lines.map(({ id, role, label, runs }) => (
						<View key={id} accessible className="flex-row items-center gap-2.5">
							<Svg aria-hidden width={32} height={12}>
								<MoodLines drawings={{ [role]: KEY }} />
							</Svg>
							<Text variant="label" tone={role} numberOfLines={1} className="flex-1">
								{label}
							</Text>
							<Text variant="caption">{describeLatest(runs.flat(), today)}</Text>
						</View>
					))}
					{span === 365 && <Text variant="caption">Each point is a week’s average.</Text>}
					<Text variant="caption">Tap the chart to open a day.</Text>
				</View>
			)}
		</Card>
	);
}
