import type { EventFields } from '@journal/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DatesCalendar } from '@/components/events/dates-calendar';
import { DatesShortcuts } from '@/components/events/dates-shortcuts';
import { NextUpCard } from '@/components/events/next-up-card';
import { OccurrenceCard } from '@/components/events/occurrence-card';
import { TogetherCard } from '@/components/events/together-card';
import { UnseenSpin } from '@/components/events/unseen-spin';
import { TitledGroup } from '@/components/layout/titled-group';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useCouple } from '@/hooks/circles/use-couple';
import { useUpcoming } from '@/hooks/events/use-events';
import { useAppSelector } from '@/hooks/use-runtime';
import { selectCircleEvents } from '@/store/events/event-selectors';

const SHOWN_AT_FIRST = 4;
const SHOWN_A_STEP = 20;
const START = { kind: 'anniversary', recursYearly: true, isStart: true } as const;

interface Props {
	readonly onAdd: (preset: Partial<EventFields>) => void;
}

/** All of Dates above the past. A closed circle counts down to nothing. */
export function DatesOverview({ onAdd }: Props): ReactNode {
	const { isReadOnly } = useCouple();
	const [shown, setShown] = useState(SHOWN_AT_FIRST);
	const upcoming = useUpcoming();
	const next = isReadOnly ? undefined : upcoming[0];
	const later = upcoming.slice(next ? 1 : 0);
	const start = useAppSelector(selectCircleEvents).find((event) => event.isStart);

	return (
		<View className="gap-6 pb-6">
			<View className="gap-3">
				<UnseenSpin />
				{next && <NextUpCard occurrence={next} />}
				{!next && !isReadOnly && (
					<Card className="items-start gap-1 p-5">
						<Text variant="title" className="text-[24px] leading-[30px]">
							Nothing planned yet
						</Text>
						<Text tone="muted">What shall you two look forward to?</Text>
						<Button
							size="sm"
							label="Plan a date"
							onPress={() => onAdd({})}
							className="mt-3"
						/>
					</Card>
				)}
				{start && !isReadOnly && <TogetherCard start={start} />}
				<DatesShortcuts
					onMarkStart={start || isReadOnly ? undefined : () => onAdd(START)}
				/>
			</View>
			{later.length > 0 && (
				<TitledGroup title="Upcoming">
					{later.slice(0, shown).map((occurrence) => (
						<OccurrenceCard key={occurrence.id} occurrence={occurrence} />
					))}
					{later.length > shown && (
						<Button
							variant="ghost"
							size="sm"
							label={`Show ${Math.min(SHOWN_A_STEP, later.length - shown)} more`}
							onPress={() => setShown(shown + SHOWN_A_STEP)}
						/>
					)}
				</TitledGroup>
			)}
			<DatesCalendar onAdd={(date) => onAdd({ date })} />
		</View>
	);
}
