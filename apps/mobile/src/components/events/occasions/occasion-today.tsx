import type { Occurrence } from '@journal/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openOccurrence } from '@/components/events/event-links';
import { OccasionBanner } from '@/components/events/occasions/occasion-banner';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { haptics } from '@/services/haptics';
import { occasionHeadline, occasionTitle } from '@/utils/event-labels';

/** It leads the Timeline on the day of an anniversary or a milestone. */
export function OccasionToday({ occasion }: { readonly occasion: Occurrence }): ReactNode {
	function open(): void {
		haptics.success();
		openOccurrence(occasion);
	}

	return (
		<Card testID="occasion-today" className="mb-3 p-0" onPress={open}>
			<OccasionBanner occurrence={occasion} height={116} isRising />
			<View className="flex-row items-center gap-3 px-4 pt-3 pb-4">
				<View className="flex-1">
					<Text variant="title">{occasionHeadline(occasion, occasion.occursOn)}</Text>
					<Text variant="writing" numberOfLines={2}>
						{occasionTitle(occasion)}
					</Text>
				</View>
				<Icon icon={ChevronRight} tone="muted" />
			</View>
		</Card>
	);
}
