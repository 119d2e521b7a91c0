import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Mail from 'lucide-react-native/icons/mail';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { InnerPage } from '@/components/layout/inner-page';
import { LongList } from '@/components/layout/long-list';
import { PairGate } from '@/components/layout/pair-gate';
import { LetterCard } from '@/components/letters/letter-card';
import { writeLetter } from '@/components/letters/letter-links';
import { PlanChangeNotice } from '@/components/letters/plan-change-notice';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ReadFallback } from '@/components/ui/read-fallback';
import { Row, RowGroup } from '@/components/ui/rows';
import { NothingHere } from '@/components/ui/states';
import { useCouple } from '@/hooks/circles/use-couple';
import { useDraftKeys } from '@/hooks/use-draft';
import { useReadState } from '@/hooks/use-read-state';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { useTimeZone, useToday } from '@/hooks/use-today';
import { selectEvents } from '@/store/events/event-selectors';
import { selectLettersChangedOffline } from '@/store/letters/delivery';
import { LETTER_DRAFTS, letterDraftSchema } from '@/store/letters/letter-draft';
import {
	selectOpenLetters,
	selectWaitingLetters,
	type ShownLetter,
} from '@/store/letters/letter-selectors';
import { dayLabel } from '@/utils/day-labels';
import { letterNoun, offlineWarning } from '@/utils/letter-labels';
import { dotted } from '@/utils/wording';

function Drafts(): ReactNode {
	const runtime = useRuntime();
	const keys = useDraftKeys(LETTER_DRAFTS);
	const rows = keys.flatMap((key) => {
		const draft = runtime.account().drafts.get(key, letterDraftSchema);
		if (!draft) return [];
		return (
			<Row
				key={key}
				icon={PenLine}
				title={`Continue your ${letterNoun(draft)}`}
				detail="A draft, not sealed yet"
				onPress={() =>
					router.push({
						pathname: '/write-letter',
						params: { draft: key.slice(LETTER_DRAFTS.length) },
					})
				}
			/>
		);
	});
	if (rows.length === 0) return null;
	return (
		<View className="pb-3">
			<RowGroup>{rows}</RowGroup>
		</View>
	);
}

/** A letter that was deleted offline is in no list, so this is the only sign that it may yet open. */
function OfflineChanges(): ReactNode {
	const [today, zone] = [useToday(), useTimeZone()];
	return useAppSelector(selectLettersChangedOffline).map((letter) => (
		<View key={letter.id} className="pb-3">
			<Banner icon={CloudOff} message={offlineWarning(letter, today, zone)} />
		</View>
	));
}

function Item({ letter }: { readonly letter: ShownLetter }): ReactNode {
	const today = useToday();
	const event = useAppSelector((state) => selectEvents(state).get(letter.eventId ?? ''));
	return (
		<View className="gap-2">
			<LetterCard
				letter={letter}
				caption={dotted(letter.openedAt && dayLabel(letter.opensOn, today), event?.title)}
			/>
			<PlanChangeNotice letter={letter} />
		</View>
	);
}

/** New envelopes, then mine that wait, soonest first, then the rest, newest first. */
function Letters(): ReactNode {
	const [open, waiting] = [
		useAppSelector(selectOpenLetters),
		useAppSelector(selectWaitingLetters),
	];
	const letters = useMemo(
		() => [
			...open.filter(({ isNew }) => isNew),
			...waiting,
			...open.filter(({ isNew }) => !isNew).reverse(),
		],
		[open, waiting],
	);
	const read = useReadState(letters.length > 0 ? null : 'list');
	return (
		<LongList
			items={letters}
			keyExtractor={({ id }) => id}
			renderItem={({ item }) => <Item letter={item} />}
			header={
				<>
					<OfflineChanges />
					<Drafts />
				</>
			}
			empty={
				<ReadFallback read={read}>
					<NothingHere
						icon={Mail}
						title="Words for a day to come"
						message="Write now, and choose the morning it opens: an anniversary, a hard week, ten years from today."
					/>
				</ReadFallback>
			}
		/>
	);
}

export function LettersScreen(): ReactNode {
	const { isPaired, isReadOnly } = useCouple();
	return (
		<InnerPage
			barTitle="Letters"
			isScrolling={false}
			footer={
				isPaired && !isReadOnly && <Button label="Write a letter" onPress={writeLetter} />
			}
		>
			<PairGate>
				<Letters />
			</PairGate>
		</InnerPage>
	);
}
