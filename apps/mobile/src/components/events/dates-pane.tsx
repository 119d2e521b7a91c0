import type { EventFields } from '@journal/core';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { DatesCalendar } from '@/components/events/dates-calendar';
import { DatesOverview } from '@/components/events/dates-overview';
import { EventSheet } from '@/components/events/event-sheet';
import { OccurrenceCard } from '@/components/events/occurrence-card';
import { FlashList } from '@/components/layout/flash-list';
import { TitledGroup } from '@/components/layout/titled-group';
import { Button } from '@/components/ui/button';
import { ReadFallback } from '@/components/ui/read-fallback';
import { RoundAction } from '@/components/ui/round-action';
import { FOLLOW_NO_ROW, LIST_PADDING } from '@/constants/layout';
import { useCouple } from '@/hooks/circles/use-couple';
import { eventDraftKey } from '@/hooks/events/use-event-form';
import { usePastOccurrences, useUpcoming } from '@/hooks/events/use-events';
import { useReadState } from '@/hooks/use-read-state';
import { useAppSelector } from '@/hooks/use-runtime';
import { selectCircleEvents, type OccurrenceView } from '@/store/events/event-selectors';

/** The next one, and four under it. */
const UPCOMING_AT_FIRST = 5;
/** Rows are drawn this far beyond the screen, once it has been scrolled. */
const DRAW_AHEAD = 300;

/** Under a header the list would draw a whole screen of rows, so the overview is a row too. */
type Row = OccurrenceView | 'overview' | 'Upcoming' | 'show-all' | 'Past';

export function DatesPane(): ReactNode {
	const { circleId, isReadOnly } = useCouple();
	const read = useReadState(useAppSelector(selectCircleEvents).length > 0 ? null : 'list');
	const [preset, setPreset] = useState<Partial<EventFields> | null>(null);
	const [isCalendarOpen, setIsCalendarOpen] = useState(false);
	const [showsAll, setShowsAll] = useState(false);
	const [hasScrolled, setHasScrolled] = useState(false);
	// One more than is shown tells whether there are more.
	const upcoming = useUpcoming(showsAll ? Infinity : UPCOMING_AT_FIRST + 1);
	const past = usePastOccurrences();
	// A closed circle counts down to nothing.
	const next = isReadOnly ? undefined : upcoming[0];

	const openCalendar = useCallback(() => setIsCalendarOpen(true), []);
	const rows = useMemo(() => {
		const later: Row[] = upcoming.slice(next ? 1 : 0, showsAll ? undefined : UPCOMING_AT_FIRST);
		if (later.length > 0) later.unshift('Upcoming');
		if (!showsAll && upcoming.length > UPCOMING_AT_FIRST) later.push('show-all');
		later.unshift('overview');
		return past.length > 0 ? later.concat('Past', past) : later;
	}, [upcoming, next, past, showsAll]);

	function draw({ item }: { readonly item: Row }): ReactElement {
		if (item === 'overview')
			return <DatesOverview next={next} onAdd={setPreset} onCalendar={openCalendar} />;
		if (item === 'show-all') {
			return (
				<Button
					variant="ghost"
					size="sm"
					label="Show all upcoming"
					onPress={() => setShowsAll(true)}
				/>
			);
		}
		return typeof item === 'string' ? (
			<View className="pt-6">
				<TitledGroup title={item} />
			</View>
		) : (
			<View className="pt-2">
				<OccurrenceCard occurrence={item} />
			</View>
		);
	}

	return (
		<View className="flex-1">
			<ReadFallback read={read}>
				<FlashList
					testID="long-list"
					data={rows}
					keyExtractor={keyOf}
					getItemType={typeOf}
					renderItem={draw}
					drawDistance={hasScrolled ? DRAW_AHEAD : 0}
					onScroll={() => setHasScrolled(true)}
					maintainVisibleContentPosition={FOLLOW_NO_ROW}
					contentContainerStyle={LIST_PADDING}
				/>
			</ReadFallback>
			{!isReadOnly && <RoundAction label="New date" onPress={() => setPreset({})} />}
			{isCalendarOpen && (
				<DatesCalendar
					onAdd={(date) => setPreset({ date })}
					onClose={() => setIsCalendarOpen(false)}
				/>
			)}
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

function keyOf(row: Row): string {
	return typeof row === 'string' ? row : `${row.id}:${row.occursOn}`;
}

function typeOf(row: Row): string {
	return typeof row === 'string' ? row : row.kind;
}
