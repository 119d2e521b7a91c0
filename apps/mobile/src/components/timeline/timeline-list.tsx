import type { TimelineDay } from '@journal/core';
import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactNode, useCallback } from 'react';

import { DraftCards } from '@/components/entries/editor/draft-cards';
import { PagedList } from '@/components/entries/paged-list';
import { DayCard } from '@/components/timeline/day-card';
import { DayOutline } from '@/components/timeline/day-outline';
import { OnThisDay } from '@/components/timeline/on-this-day';
import { NothingHere } from '@/components/ui/states';
import { useCouple } from '@/hooks/circles/use-couple';
import { useNewEntries } from '@/hooks/timeline/use-new-entries';
import { useTimeline, useTimelineReader } from '@/hooks/timeline/use-timeline';

/** By default a row counts as seen only after a pause, which a fling never makes. */
const AT_ONCE = { minimumViewTime: 0 };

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
	const { days, ...read } = useTimeline(until);
	const { ids, markRead } = useNewEntries(
		until || read.isLoading || read.error ? undefined : days,
	);
	const onDayInView = useTimelineReader(until);

	const open = useCallback(
		(day: TimelineDay) => {
			markRead(day);
			router.push(`/day/${day.dayKey}`);
		},
		[markRead],
	);

	const header = (
		<>
			<DraftCards visibility="shared" />
			<OnThisDay />
		</>
	);
	return (
		<PagedList
			items={days}
			read={read}
			viewabilityConfig={AT_ONCE}
			onViewableItemsChanged={({ viewableItems: [top] }) =>
				top?.item && onDayInView(top.item.dayKey)
			}
			header={until || isReadOnly ? undefined : header}
			empty={<NoDays until={until} />}
			keyExtractor={({ dayKey }) => dayKey}
			renderItem={({ item }) =>
				item.isOutline ? (
					<DayOutline isOffline={read.isStale} />
				) : (
					<DayCard day={item} newIds={ids} onOpen={open} />
				)
			}
		/>
	);
}
