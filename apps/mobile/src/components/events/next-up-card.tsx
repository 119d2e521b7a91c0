import type { Occurrence } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openOccurrence } from '@/components/events/event-links';
import { OccasionBanner } from '@/components/events/occasions/occasion-banner';
import { OccurrenceBadges } from '@/components/events/occurrence-badges';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-today';
import { clockTime, fullDay } from '@/utils/day-labels';
import { countdownTo } from '@/utils/event-labels';
import { dotted } from '@/utils/wording';

export function NextUpCard({ occurrence }: { readonly occurrence: Occurrence }): ReactNode {
	const { title, occursOn, localTime } = occurrence;
	return (
		<Card className="p-0" testID="next-up" onPress={() => openOccurrence(occurrence)}>
			<OccasionBanner occurrence={occurrence} height={96} />
			<View className="gap-1 p-4">
				<Text variant="title">{countdownTo(occursOn, useToday())}</Text>
				<Text variant="writing" numberOfLines={3} className="text-[18px]">
					{title}
				</Text>
				<Text variant="caption">
					{dotted(fullDay(occursOn), localTime && clockTime(localTime))}
				</Text>
				<OccurrenceBadges occurrence={occurrence} />
			</View>
		</Card>
	);
}
