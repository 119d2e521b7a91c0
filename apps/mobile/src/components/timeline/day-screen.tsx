import { dayKeyField, shiftDay } from '@journal/core';
import { router, useLocalSearchParams } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OccurrenceCard } from '@/components/events/occurrence-card';
import { InnerPage } from '@/components/layout/inner-page';
import { PairGate } from '@/components/layout/pair-gate';
import { TitledGroup } from '@/components/layout/titled-group';
import { DayLetters } from '@/components/letters/letter-card';
import { DayColumn } from '@/components/timeline/day-column';
import { RevealCard } from '@/components/timeline/day-reveal';
import { IconButton } from '@/components/ui/icon-button';
import { ReadFallback } from '@/components/ui/read-fallback';
import { NothingHere } from '@/components/ui/states';
import { useAuthors } from '@/hooks/circles/use-authors';
import { useDay } from '@/hooks/timeline/use-timeline';
import { useReadState } from '@/hooks/use-read-state';
import { useToday } from '@/hooks/use-today';
import type { ShownReveal } from '@/store/reveals/reveal-selectors';
import { fullDay, relativeDay } from '@/utils/day-labels';

interface GroupProps {
	readonly title: string;
	readonly reveals: readonly ShownReveal[];
}

function RevealGroup({ title, reveals }: GroupProps): ReactNode {
	if (reveals.length === 0) return null;
	return (
		<TitledGroup title={title}>
			{reveals.map((reveal) => (
				<RevealCard key={reveal.id} reveal={reveal} />
			))}
		</TitledGroup>
	);
}

function DayContent({ dayKey }: { readonly dayKey: string }): ReactNode {
	const authors = useAuthors();
	const day = useDay(dayKey);
	const read = useReadState(day.entries.length > 0 ? null : 'list');
	if (read.isLoading || read.error) return <ReadFallback read={read} />;
	return (
		<>
			<View className="flex-row items-start gap-2">
				{authors.map((author) => (
					<DayColumn key={author.id} author={author} day={day} />
				))}
			</View>
			<DayLetters dayKey={dayKey} />
			<RevealGroup
				title="Remembered"
				reveals={day.memories.filter(({ revealedOn }) => revealedOn !== dayKey)}
			/>
			<RevealGroup
				title="Revealed this day"
				reveals={[...day.memories, ...day.questions].filter(
					({ revealedOn }) => revealedOn === dayKey,
				)}
			/>
			{day.events.length > 0 && (
				<TitledGroup title="On the calendar">
					{day.events.map((event) => (
						<OccurrenceCard key={event.id} occurrence={event} />
					))}
				</TitledGroup>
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
						isRepeatable
						variant="soft"
						onPress={() => turn(-1)}
					/>
					<IconButton
						icon={ArrowRight}
						label="Next day"
						isRepeatable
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
			<NothingHere
				icon={CalendarX}
				title="There’s no such day"
				action={{ label: 'Open the Timeline', onPress: () => router.dismissTo('/') }}
			/>
		</InnerPage>
	);
}
