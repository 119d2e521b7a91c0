import { yearOf, type Occurrence } from '@journal/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { openOccurrence } from '@/components/events/event-links';
import { OccurrenceBadges } from '@/components/events/occurrence-badges';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { WaveBanner } from '@/components/ui/wave-banner';
import { useToday } from '@/hooks/use-today';
import { clockTime, formatDay, relativeDay } from '@/utils/day-labels';
import { occasionTitle } from '@/utils/event-labels';
import { dotted } from '@/utils/wording';

interface Props {
	readonly occurrence: Occurrence;
}

export const OccurrenceCard = memo(function OccurrenceCard({ occurrence }: Props): ReactNode {
	const { id, kind, occursOn, localTime } = occurrence;
	const today = useToday();
	const isThisYear = yearOf(occursOn) === yearOf(today);
	const when = dotted(
		relativeDay(occursOn, today),
		formatDay(occursOn, 'EEE'),
		localTime && clockTime(localTime),
	);

	return (
		<Card testID="occurrence" className="p-0" onPress={() => openOccurrence(occurrence)}>
			{kind === 'anniversary' && <WaveBanner seed={id} height={28} />}
			<View className="flex-row items-center gap-4 p-4">
				<View className="min-w-11 items-center">
					<Text variant="title" className="text-[26px] leading-[30px]">
						{formatDay(occursOn, 'd')}
					</Text>
					<Text variant="overline" className="tracking-[1px]">
						{formatDay(occursOn, 'MMM')}
					</Text>
					{!isThisYear && <Text variant="caption">{formatDay(occursOn, 'yyyy')}</Text>}
				</View>
				<View className="flex-1 gap-0.5">
					<Text variant="writing" numberOfLines={2} className="leading-[24px]">
						{occasionTitle(occurrence)}
					</Text>
					<Text variant="caption">{when}</Text>
					<OccurrenceBadges occurrence={occurrence} />
				</View>
			</View>
		</Card>
	);
});
