import { dayKeyField, shiftDay } from '@journal/core';
import { router, useLocalSearchParams } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OccurrenceCard } from '@/components/dates/occurrence-card';
import { DayColumn } from '@/components/day/day-column';
import { InnerPage } from '@/components/layout/inner-page';
import { PairGate } from '@/components/layout/pair-gate';
import { Section } from '@/components/layout/section';
import { MemoryCard } from '@/components/reveals/memory-card';
import { IconButton } from '@/components/ui/icon-button';
import { ReadFallback } from '@/components/ui/read-fallback';
import { EmptyState } from '@/components/ui/states';
import { useAuthors } from '@/hooks/use-authors';
import { useDay } from '@/hooks/use-day';
import { useToday } from '@/hooks/use-today';
import { fullDay, relativeDay } from '@/utils/day-labels';

function DayContent({ dayKey }: { readonly dayKey: string }): ReactNode {
	const authors = useAuthors();
	const { day, ...read } = useDay(dayKey);
	if (!day) return <ReadFallback read={read} />;
	return (
		<>
			<View className="flex-row items-start gap-2">
				{authors.map((author) => (
					<DayColumn key={author.id} author={author} day={day} />
				))}
			</View>
			{day.memories.length > 0 && (
				<Section title="Revealed this day">
					{day.memories.map((memory) => (
						<MemoryCard key={memory.id} memory={memory} />
					))}
				</Section>
			)}
			{day.events.length > 0 && (
				<Section title="On the calendar">
					{day.events.map((event) => (
						<OccurrenceCard key={event.id} occurrence={event} />
					))}
				</Section>
			)}
		</>
	);
}

function DayPage({ dayKey }: { readonly dayKey: string }): ReactNode {
	const today = useToday();
	const turn = (days: number): void => router.setParams({ dayKey: shiftDay(dayKey, days) });
	return (
		<InnerPage
			title={relativeDay(dayKey, today)}
			subtitle={fullDay(dayKey)}
			actions={
				<>
					<IconButton
						icon={ArrowLeft}
						label="Previous day"
						variant="soft"
						onPress={() => turn(-1)}
					/>
					<IconButton
						icon={ArrowRight}
						label="Next day"
						variant="soft"
						isDisabled={dayKey >= today}
						onPress={() => turn(1)}
					/>
				</>
			}
		>
			<PairGate>
				<DayContent dayKey={dayKey} />
			</PairGate>
		</InnerPage>
	);
}

export function DayScreen(): ReactNode {
	const dayKey = dayKeyField.safeParse(useLocalSearchParams().dayKey).data;
	if (dayKey) return <DayPage dayKey={dayKey} />;
	return (
		<InnerPage>
			<EmptyState
				icon={CalendarX}
				title="There’s no such day"
				action={{ label: 'Open the Timeline', onPress: () => router.dismissTo('/') }}
			/>
		</InnerPage>
	);
}
