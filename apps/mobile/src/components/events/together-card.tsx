import { daysBetween, togetherness, type CoupleEvent } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openOccurrence } from '@/components/events/event-links';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-today';
import { shortDay } from '@/utils/day-labels';
import { counted } from '@/utils/wording';

/** Days together and the way to the next milestone, or a countdown to a start that lies ahead. */
export function TogetherCard({ start }: { readonly start: CoupleEvent }): ReactNode {
	const today = useToday();
	const count = togetherness(start.date, today);
	const open = (occursOn: string): void => openOccurrence({ id: start.id, occursOn });
	if (!count) {
		return (
			<Card className="gap-1" onPress={() => open(start.date)}>
				<Text tone="muted">
					<Text variant="title">{counted(daysBetween(today, start.date), 'day')}</Text> to
					go
				</Text>
				<Text variant="caption">
					Your days together count from {shortDay(start.date, today)}
				</Text>
			</Card>
		);
	}

	const { days, milestone, milestoneOn, lastMilestone } = count;
	const progress = (days - lastMilestone) / (milestone - lastMilestone);
	const next =
		days === milestone
			? 'A milestone, today'
			: `${counted(milestone, 'day')} on ${shortDay(milestoneOn, today)} · ${counted(milestone - days, 'day')} to go`;

	return (
		<Card className="gap-2" onPress={() => open(milestoneOn)}>
			<Text tone="muted">
				<Text variant="title">{counted(days, 'day')}</Text> together
			</Text>
			<View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-default">
				<View
					className="h-full rounded-full bg-accent"
					style={{ width: `${progress * 100}%` }}
				/>
			</View>
			<Text variant="caption">{next}</Text>
		</Card>
	);
}
