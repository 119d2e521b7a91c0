import { rouletteOdds, type EventFields } from '@journal/core';
import Heart from 'lucide-react-native/icons/heart';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { DatesShortcuts } from '@/components/events/dates-shortcuts';
import { openRoulette } from '@/components/events/event-links';
import { NextUpCard } from '@/components/events/next-up-card';
import { WheelFace } from '@/components/events/roulette/wheel-face';
import { TogetherCard } from '@/components/events/together-card';
import { UnseenSpin } from '@/components/events/unseen-spin';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row, RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useCouple } from '@/hooks/circles/use-couple';
import { useAppSelector } from '@/hooks/use-runtime';
import { selectCircleEvents, type OccurrenceView } from '@/store/events/event-selectors';

const START = { kind: 'anniversary', recursYearly: true, isStart: true } as const;

function NothingPlanned(): ReactNode {
	const { circle } = useCouple();
	const [creator = '', joiner = ''] = circle?.members.map(({ id }) => id) ?? [];
	// Always even, since the real odds would give away a spin that has not been watched.
	const odds = rouletteOdds([creator, joiner], null);
	return (
		<Card className="gap-4 p-5">
			<View className="flex-row items-center gap-3">
				<View className="flex-1 gap-1">
					<Text variant="title" className="text-[24px] leading-[30px]">
						Nothing planned yet
					</Text>
					<Text tone="muted">Let the wheel say who plans the next one.</Text>
				</View>
				<WheelFace odds={odds} size={80} isPlain />
			</View>
			<Button label="Spin the wheel" onPress={openRoulette} />
		</Card>
	);
}

interface Props {
	readonly next: OccurrenceView | undefined;
	readonly onAdd: (preset: Partial<EventFields>) => void;
	readonly onCalendar: () => void;
}

/** The top of Dates, above its lists. */
export const DatesOverview = memo(function DatesOverview({
	next,
	onAdd,
	onCalendar,
}: Props): ReactNode {
	const { isReadOnly } = useCouple();
	const start = useAppSelector(selectCircleEvents).find((event) => event.isStart);

	return (
		<View className="gap-3">
			<UnseenSpin />
			{next && <NextUpCard occurrence={next} />}
			{!next && !isReadOnly && <NothingPlanned />}
			<DatesShortcuts onCalendar={onCalendar} />
			{start && !isReadOnly && <TogetherCard start={start} />}
			{!start && !isReadOnly && (
				<RowGroup>
					<Row
						icon={Heart}
						title="When did it all begin?"
						detail="Mark your start to count your days together"
						onPress={() => onAdd(START)}
					/>
				</RowGroup>
			)}
		</View>
	);
});
