import type { Occurrence } from '@journal/core';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { WaveBanner } from '@/components/ui/wave-banner';
import { yearsLabel } from '@/utils/event-labels';
import { dotted } from '@/utils/wording';

/** The anniversaries and plans inside a day's card. */
export function DayEvents({ events }: { readonly events: readonly Occurrence[] }): ReactNode {
	if (events.length === 0) return null;
	return (
		<View className="flex-row flex-wrap gap-1.5">
			{events.map((event) =>
				event.kind === 'anniversary' ? (
					<View
						key={event.id}
						className="w-full overflow-hidden rounded-xl border border-border"
					>
						<WaveBanner seed={event.id} height={20} />
						<Text variant="excerpt" numberOfLines={2} className="px-4 py-2">
							{dotted(yearsLabel(event), event.title)}
						</Text>
					</View>
				) : (
					<Badge
						key={event.id}
						icon={CalendarHeart}
						tone="foreground"
						label={event.title}
					/>
				),
			)}
		</View>
	);
}
