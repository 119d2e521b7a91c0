import { drawIdea, fitsFilter, NO_TAGS, TAG_NAMES } from '@journal/core';
import { SUGGESTIONS } from '@journal/core/ideas';
import { router, useFocusEffect } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plus from 'lucide-react-native/icons/plus';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useCallback, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { showPlan } from '@/components/events/event-links';
import { EventSheet } from '@/components/events/event-sheet';
import { IdeaFormSheet } from '@/components/ideas/idea-form-sheet';
import { IdeaRow, type AnyIdea } from '@/components/ideas/idea-row';
import { IdeaSheet } from '@/components/ideas/idea-sheet';
import { TagChips } from '@/components/ideas/tag-chips';
import { FlashList } from '@/components/layout/flash-list';
import { InnerPage } from '@/components/layout/inner-page';
import { PairGate } from '@/components/layout/pair-gate';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ReadFallback } from '@/components/ui/read-fallback';
import { Segmented } from '@/components/ui/segmented';
import { NothingHere } from '@/components/ui/states';
import { FOLLOW_NO_ROW, LIST_PADDING } from '@/constants/layout';
import { useCouple } from '@/hooks/circles/use-couple';
import { useEvent } from '@/hooks/events/use-event';
import { eventDraftKey } from '@/hooks/events/use-event-form';
import { NEW_IDEA, useStrayIdeaDraft } from '@/hooks/ideas/use-idea-form';
import { useRefusedWrite } from '@/hooks/outbox/use-outbox';
import { useReadState } from '@/hooks/use-read-state';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { haptics } from '@/services/haptics';
import { isBlankPlan } from '@/store/events/spin-first';
import { selectCircleIdeas, selectPlansOfIdea } from '@/store/ideas/idea-selectors';
import { ideaPut } from '@/store/ideas/idea-writes';

const LISTS = [
	{ value: 'ours', label: 'Ours' },
	{ value: 'suggestions', label: 'Suggestions' },
] as const;

type List = (typeof LISTS)[number]['value'];

/** The sheet that is up, and the idea that it is about. */
interface Open {
	readonly sheet: 'picked' | 'drawn' | 'form' | 'plan';
	readonly id: string;
}

interface Props {
	/** The plan that an idea is wanted for. */
	readonly planId?: string;
	/** An idea to open at once. */
	readonly ideaId?: string;
	/** A refused edit to open at once. */
	readonly unsent?: string;
}

export function IdeasScreen({ planId = '', ideaId, unsent }: Props): ReactNode {
	const runtime = useRuntime();
	const { circleId, isReadOnly } = useCouple();
	const ours = useAppSelector(selectCircleIdeas);
	const plansOf = useAppSelector(selectPlansOfIdea);
	const read = useReadState('list');
	const { event } = useEvent(planId);
	const refused = useRefusedWrite(ideaPut, unsent);
	const strayId = useStrayIdeaDraft();
	const [chosenList, setList] = useState<List>();
	const [filter, setFilter] = useState(NO_TAGS);
	const [drawn, setDrawn] = useState<readonly string[]>([]);
	const [open, setOpen] = useState<Open | null>(ideaId ? { sheet: 'picked', id: ideaId } : null);
	// Chosen once, so that it does not change under a finger when the first idea arrives.
	const list = chosenList ?? (ours.length > 0 || read.isLoading ? 'ours' : 'suggestions');
	if (!chosenList && !read.isLoading) setList(list);
	const all: readonly AnyIdea[] = list === 'ours' ? ours : SUGGESTIONS;
	const ideas = all.filter((idea) => fitsFilter(idea, filter));
	const idea = open && [...ours, ...SUGGESTIONS].find(({ id }) => id === open.id);
	const canWrite = circleId !== null && !isReadOnly;
	const close = (): void => setOpen(null);
	const add = { label: 'Add an idea', onPress: () => setOpen({ sheet: 'form', id: NEW_IDEA }) };

	// A sheet would stay on top of the next screen.
	useFocusEffect(useCallback(() => () => setOpen(null), []));

	function draw(): void {
		const wasPlanned = (one: AnyIdea): boolean => plansOf(one).length > 0;
		const next = drawIdea(ideas, { drawn, wasPlanned }, runtime.services.random.fraction());
		if (!next) return;
		haptics.tap();
		setDrawn([...drawn, next.id]);
		setOpen({ sheet: 'drawn', id: next.id });
	}

	function showOurs(): void {
		setList('ours');
		setFilter(NO_TAGS);
	}

	const empty =
		all.length > 0 ? (
			<NothingHere
				icon={Lightbulb}
				title="Nothing like that yet"
				action={{ label: 'Clear the filters', onPress: () => setFilter(NO_TAGS) }}
			/>
		) : (
			<ReadFallback read={read}>
				<NothingHere
					icon={Lightbulb}
					title="Some day, let’s…"
					message="Keep here whatever you’d like to do together. It needs no date."
					action={canWrite ? add : undefined}
				/>
			</ReadFallback>
		);

	return (
		<InnerPage
			isScrolling={false}
			barTitle="Ideas"
			actions={canWrite && <IconButton icon={Plus} {...add} />}
			footer={
				canWrite &&
				ideas.length > 0 && <Button icon={Shuffle} label="Draw one" onPress={draw} />
			}
		>
			<PairGate>
				<View className="gap-2 px-4">
					<Segmented label="Ideas" options={LISTS} value={list} onChange={setList} />
					{strayId && canWrite && !read.isLoading && (
						<Banner
							icon={History}
							message="You have a draft of an idea that was deleted."
							action={{
								label: 'Open',
								onPress: () => setOpen({ sheet: 'form', id: strayId }),
							}}
						/>
					)}
				</View>
				{all.length > 0 && (
					<ScrollView
						horizontal
						showsHorizontalScrollIndicator={false}
						className="shrink-0 grow-0"
						contentContainerClassName="gap-2 px-4 py-2"
					>
						{TAG_NAMES.map((name) => (
							<TagChips
								key={name}
								name={name}
								tags={filter}
								onChange={(change) => setFilter({ ...filter, ...change })}
							/>
						))}
					</ScrollView>
				)}
				<FlashList
					// Each filter starts at its top.
					key={[list, ...Object.values(filter)].join()}
					data={ideas}
					keyExtractor={({ id }) => id}
					maintainVisibleContentPosition={FOLLOW_NO_ROW}
					contentContainerStyle={{ ...LIST_PADDING, paddingBottom: 8 }}
					renderItem={({ item }) => (
						<IdeaRow
							idea={item}
							onPress={() => setOpen({ sheet: 'picked', id: item.id })}
						/>
					)}
					ListEmptyComponent={empty}
				/>
			</PairGate>
			{idea && (open.sheet === 'picked' || open.sheet === 'drawn') && (
				<IdeaSheet
					idea={idea}
					plan={event && isBlankPlan(event) ? event : undefined}
					onDraw={open.sheet === 'drawn' ? draw : undefined}
					onNewPlan={() => setOpen({ ...open, sheet: 'plan' })}
					onEdit={() => setOpen({ ...open, sheet: 'form' })}
					onClose={close}
				/>
			)}
			{idea && open.sheet === 'plan' && (
				<EventSheet
					draftKey={eventDraftKey(`${circleId}:${idea.id}`)}
					preset={{ title: idea.title, notes: idea.notes, ideaId: idea.id }}
					onSaved={showPlan}
					onClose={close}
				/>
			)}
			{canWrite && open?.sheet === 'form' && (
				<IdeaFormSheet id={open.id} onSaved={showOurs} onClose={close} />
			)}
			{canWrite && refused && !read.isLoading && (
				<IdeaFormSheet
					id={refused.payload.id}
					refused={refused}
					onSaved={showOurs}
					onClose={() => router.setParams({ unsent: undefined })}
				/>
			)}
		</InnerPage>
	);
}
