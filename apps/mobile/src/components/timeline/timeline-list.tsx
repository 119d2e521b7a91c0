import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactNode, useCallback } from 'react';

import { FirstStepsCard } from '@/components/circles/first-steps-card';
import { DraftCards } from '@/components/entries/editor/draft-cards';
import { LongList } from '@/components/layout/long-list';
import { DayCard } from '@/components/timeline/day-card';
import { OnThisDay } from '@/components/timeline/on-this-day';
import { NothingHere } from '@/components/ui/states';
import { useCouple } from '@/hooks/circles/use-couple';
import { useNewEntries } from '@/hooks/timeline/use-new-entries';
import { useTimeline } from '@/hooks/timeline/use-timeline';
import { useReadState } from '@/hooks/use-read-state';
import type { ShownDay } from '@/store/timeline/timeline-selectors';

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

/** The days from the latest back, or from `until` back. */
export function TimelineList({ until }: { readonly until: string | undefined }): ReactNode {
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

	const header = (
		<>
			<FirstStepsCard />
			<DraftCards visibility="shared" />
			<OnThisDay />
		</>
	);
	return (
		<LongList
			items={days}
			header={until || isReadOnly ? undefined : header}
			empty={<NoDays until={until} />}
			keyExtractor={({ dayKey }) => dayKey}
			renderItem={({ item }) => <DayCard day={item} newIds={ids} onOpen={open} />}
		/>
	);
}
