import type { EventFields } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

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
import { useAppSelector } from '@/hooks/use-runtime';
import { selectCircleEvents, type OccurrenceView } from '@/store/events/event-selectors';

export const SHOWN_AT_FIRST = 4;
const START = { kind: 'anniversary', recursYearly: true, isStart: true } as const;

interface Props {
	readonly next: OccurrenceView | undefined;
	readonly later: readonly OccurrenceView[];
	/** Absent once all of `later` is shown. */
	readonly onShowAll?: () => void;
	readonly onAdd: (preset: Partial<EventFields>) => void;
}

/** The top of Dates, down to the first few that are coming. */
export function DatesOverview({ next, later, onShowAll, onAdd }: Props): ReactNode {
	const { isReadOnly } = useCouple();
	const start = useAppSelector(selectCircleEvents).find((event) => event.isStart);

	return (
		<View className="gap-6">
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
					{later.slice(0, SHOWN_AT_FIRST).map((occurrence) => (
						<OccurrenceCard key={occurrence.id} occurrence={occurrence} />
					))}
					{onShowAll && later.length > SHOWN_AT_FIRST && (
						<Button
							variant="ghost"
							size="sm"
							label={`Show ${later.length - SHOWN_AT_FIRST} more`}
							onPress={onShowAll}
						/>
					)}
				</TitledGroup>
			)}
		</View>
	);
}
