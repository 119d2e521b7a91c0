import type { EventFields } from '@journal/core';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { DatesCalendar } from '@/components/events/dates-calendar';
import { DatesOverview, SHOWN_AT_FIRST } from '@/components/events/dates-overview';
import { EventSheet } from '@/components/events/event-sheet';
import { OccurrenceCard } from '@/components/events/occurrence-card';
import { TitledGroup } from '@/components/layout/titled-group';
import { ReadFallback } from '@/components/ui/read-fallback';
import { RoundAction } from '@/components/ui/round-action';
import { LIST_PADDING } from '@/constants/layout';
import { useCouple } from '@/hooks/circles/use-couple';
import { eventDraftKey } from '@/hooks/events/use-event-form';
import { usePastOccurrences, useUpcoming } from '@/hooks/events/use-events';
import { useReadState } from '@/hooks/use-read-state';
import { useAppSelector } from '@/hooks/use-runtime';
import { selectCircleEvents, type OccurrenceView } from '@/store/events/event-selectors';

/** The calendar stands between what is coming and what has been. */
const CALENDAR = 'calendar';
type Row = OccurrenceView | typeof CALENDAR;

export function DatesPane(): ReactNode {
	const { circleId, isReadOnly } = useCouple();
	const read = useReadState(useAppSelector(selectCircleEvents).length > 0 ? null : 'list');
	const past = usePastOccurrences();
	const [preset, setPreset] = useState<Partial<EventFields> | null>(null);
	const [showsAll, setShowsAll] = useState(false);
	const upcoming = useUpcoming();
	// A closed circle counts down to nothing.
	const next = isReadOnly ? undefined : upcoming[0];
	const later = upcoming.slice(next ? 1 : 0);
	const rows: readonly Row[] = showsAll
		? [...later.slice(SHOWN_AT_FIRST), CALENDAR, ...past]
		: past;

	const calendar = (
		<View className="gap-6 pt-6">
			<DatesCalendar onAdd={(date) => setPreset({ date })} />
			{past.length > 0 && <TitledGroup title="Past" />}
		</View>
	);

	function renderRow({ item }: { readonly item: Row }): ReactElement {
		if (item === CALENDAR) return calendar;
		return (
			<View className="pt-2">
				<OccurrenceCard occurrence={item} />
			</View>
		);
	}

	return (
		<View className="flex-1">
			<ReadFallback read={read}>
				<FlashList
					data={rows}
					keyExtractor={(row) => (row === CALENDAR ? row : `${row.id}:${row.occursOn}`)}
					getItemType={(row) => (row === CALENDAR ? row : row.kind)}
					renderItem={renderRow}
					// The header changes height, and what is on screen must not shift to follow a past row.
					maintainVisibleContentPosition={{ disabled: true }}
					contentContainerStyle={LIST_PADDING}
					ListHeaderComponent={
						<>
							<DatesOverview
								next={next}
								later={later}
								onShowAll={showsAll ? undefined : () => setShowsAll(true)}
								onAdd={setPreset}
							/>
							{!showsAll && calendar}
						</>
					}
				/>
			</ReadFallback>
			{!isReadOnly && <RoundAction label="New date" onPress={() => setPreset({})} />}
			{preset && (
				<EventSheet
					draftKey={eventDraftKey(`${circleId}:${preset.isStart ? 'start' : 'new'}`)}
					preset={preset}
					onClose={() => setPreset(null)}
				/>
			)}
		</View>
	);
}
