import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, type ReactElement, type ReactNode, useCallback, useMemo } from 'react';
import { View, type ViewProps } from 'react-native';

import { FirstStepsCard } from '@/components/circles/first-steps-card';
import { DraftCards } from '@/components/entries/editor/draft-cards';
import { OccasionToday } from '@/components/events/occasions/occasion-today';
import { LongList } from '@/components/layout/long-list';
import { DayCard } from '@/components/timeline/day-card';
import { OnThisDay } from '@/components/timeline/on-this-day';
import { Today } from '@/components/timeline/today';
import { NothingHere } from '@/components/ui/states';
import { useCouple } from '@/hooks/circles/use-couple';
import { useFirstSteps } from '@/hooks/circles/use-first-steps';
import { useNearOccasions } from '@/hooks/events/use-events';
import { useNewEntries } from '@/hooks/timeline/use-new-entries';
import { useOnThisDay, useTimeline } from '@/hooks/timeline/use-timeline';
import { useTopInView } from '@/hooks/timeline/use-top-in-view';
import { useReadState } from '@/hooks/use-read-state';
import { useToday } from '@/hooks/use-today';
import type { ShownDay } from '@/store/timeline/timeline-selectors';

/** The list holds its first visible row still. As a header, the top would give way to a new day. */
type Row = 'top' | 'on-this-day' | ShownDay;

const Top = memo(function Top({ onLayout }: Pick<ViewProps, 'onLayout'>): ReactNode {
	// A new couple is offered one question, not two.
	const [firstSteps] = useFirstSteps();
	const today = useToday();
	const occasions = useNearOccasions().filter(({ occursOn }) => occursOn === today);
	const leading = occasions.find(({ isStart }) => isStart) ?? occasions[0];
	return (
		<View className="-mb-3" onLayout={onLayout}>
			{leading && <OccasionToday occasion={leading} />}
			<FirstStepsCard />
			{!firstSteps.includes('question') && <Today leadingId={leading?.id} />}
			<DraftCards visibility="shared" />
		</View>
	);
});

function NoDays({ until }: { readonly until: string | undefined }): ReactNode {
	const { partner, isReadOnly } = useCouple();
	if (until || isReadOnly) {
		const message = until ? 'Your journal begins after this day.' : undefined;
		return <NothingHere icon={NotebookPen} title="Nothing was shared" message={message} />;
	}
	return (
		<NothingHere
			icon={NotebookPen}
			title="Your first page"
			message={`A line or two is enough. Tap + and tell ${partner?.name} about your day.`}
		/>
	);
}

interface Props {
	readonly until: string | undefined;
	/** Whenever this changes, the list returns to its top. */
	readonly topKey: number;
}

/** The days from the latest back, or from `until` back. */
export function TimelineList({ until, topKey }: Props): ReactNode {
	const { isReadOnly } = useCouple();
	const days = useTimeline(until);
	const read = useReadState('list');
	const { ids, markRead } = useNewEntries(
		until || read.isLoading || read.error ? undefined : days,
	);

	const open = useCallback(
		(day: ShownDay) => {
			markRead(day);
			router.push(`/day/${day.dayKey}`);
		},
		[markRead],
	);

	const today = useToday();
	const top = useTopInView();
	const isCurrent = !until && !isReadOnly;
	const hasEarlierYears = useOnThisDay().length > 0;
	const rows = useMemo((): readonly Row[] => {
		if (!isCurrent || days.length === 0) return days;
		if (!hasEarlierYears) return ['top', ...days];
		// Earlier years come after today's own card, so that they never push it off the screen.
		const firstPast = days.findIndex(({ dayKey }) => dayKey < today);
		return ['top', ...days.slice(0, firstPast), 'on-this-day', ...days.slice(firstPast)];
	}, [days, isCurrent, hasEarlierYears, today]);

	function draw({ item }: { readonly item: Row }): ReactElement {
		if (item === 'top') return <Top onLayout={top.onLayout} />;
		if (item === 'on-this-day') return <OnThisDay />;
		return <DayCard day={item} newIds={ids} onOpen={open} />;
	}

	return (
		<LongList
			items={rows}
			topKey={topKey + top.returns}
			onScroll={top.onScroll}
			header={isCurrent && days.length === 0 ? <Top /> : undefined}
			empty={<NoDays until={until} />}
			keyExtractor={(row) => (typeof row === 'string' ? row : row.dayKey)}
			getItemType={(row) => (typeof row === 'string' ? row : 'day')}
			renderItem={draw}
		/>
	);
}
