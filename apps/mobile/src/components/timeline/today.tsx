import { shiftDay } from '@journal/core';
import { router } from 'expo-router';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Dices from 'lucide-react-native/icons/dices';
import Feather from 'lucide-react-native/icons/feather';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { openOccurrence, openRoulette } from '@/components/events/event-links';
import { LetterOffer } from '@/components/events/occasions/letter-offer';
import { NewLetterRow } from '@/components/letters/new-letter-row';
import { TodayQuestion } from '@/components/timeline/today-question';
import { TODAY_TEXT_SCALE, TodayRow } from '@/components/timeline/today-row';
import { Card } from '@/components/ui/card';
import { InlineError } from '@/components/ui/inline-error';
import { MoodSlider } from '@/components/ui/mood-slider';
import { Text } from '@/components/ui/text';
import { useCouple } from '@/hooks/circles/use-couple';
import { useIsSpinHidden } from '@/hooks/events/use-event';
import { useOccurrences } from '@/hooks/events/use-events';
import { useLetterOffer } from '@/hooks/events/use-letter-offer';
import { useMoodInput, type MoodInput } from '@/hooks/moods/use-mood-input';
import { useAppSelector } from '@/hooks/use-runtime';
import { useTimeZone, useToday } from '@/hooks/use-today';
import type { OccurrenceView } from '@/store/events/event-selectors';
import { selectNewLetters } from '@/store/letters/letter-selectors';
import type { ShownReveal } from '@/store/reveals/reveal-selectors';
import { revealPath } from '@/store/reveals/reveal-writes';
import {
	selectHasAskedToday,
	selectNewReplyPath,
	selectWaitingOnMe,
} from '@/store/timeline/today-selectors';
import { countdownTo } from '@/utils/event-labels';
import { shortName } from '@/utils/names';
import { dotted } from '@/utils/wording';

const DAYS_AHEAD = 14;
const SHORT_SCREEN = 640;
/** How many rows leave room for the day's entries, and how many an occasion's card stands for. */
const ROWS = { tall: 4, short: 2, occasion: 2 };
/** The slider stays this long after a mood is logged, so that a slip can be seen and mended. */
const MOOD_STAYS_MS = 2500;

/** It names no topic: the Timeline is safe to show. */
function Waiting({
	reveal,
	more,
}: {
	readonly reveal: ShownReveal;
	readonly more: number;
}): ReactNode {
	const { me } = useCouple();
	const isSealed = reveal.stage === 'sealed';
	return (
		<TodayRow
			icon={isSealed ? Mail : Feather}
			tone={me.role}
			onPress={() => router.push(revealPath(reveal.kind, reveal.id))}
		>
			{dotted(
				isSealed ? 'An envelope to open' : `A ${reveal.kind} waits`,
				more > 0 && `${more} more`,
			)}
		</TodayRow>
	);
}

function NewReply({ path }: { readonly path: string }): ReactNode {
	const { partner } = useCouple();
	return (
		<TodayRow icon={MessageCircle} tone={partner?.role} onPress={() => router.push(path)}>
			{shortName(partner?.name ?? '')} has replied
		</TodayRow>
	);
}

/** It never says who organises, and leads to the wheel while a spin is still to be watched. */
function NextDate({ occurrence }: { readonly occurrence: OccurrenceView }): ReactNode {
	const { id, title, occursOn } = occurrence;
	const hasSpun = useIsSpinHidden(id);
	return (
		<TodayRow
			icon={hasSpun ? Dices : CalendarHeart}
			onPress={() => (hasSpun ? openRoulette(id) : openOccurrence(occurrence))}
		>
			{dotted(countdownTo(occursOn, useToday()), title)}
		</TodayRow>
	);
}

function Mood({ slider, error }: MoodInput): ReactNode {
	const { me, partner } = useCouple();
	return (
		<View className="gap-1.5 px-4 py-2">
			<Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={TODAY_TEXT_SCALE}>
				How is today? {shortName(partner?.name ?? '')} sees it too.
			</Text>
			<MoodSlider label="How is today?" tone={me.role} {...slider} />
			<InlineError message={error} />
		</View>
	);
}

function useAsksForMood({ logged, slider }: MoodInput): boolean {
	const [isAsking, setIsAsking] = useState(false);
	if (logged === undefined && !isAsking) setIsAsking(true);
	useEffect(() => {
		if (logged === undefined) return undefined;
		const timer = setTimeout(() => setIsAsking(false), MOOD_STAYS_MS);
		return () => clearTimeout(timer);
	}, [logged, slider.value]);
	return isAsking;
}

interface Props {
	/** The event that has a card of its own above this one. */
	readonly leadingId: string | undefined;
}

/** Only what matters now. A row that is done makes room for the next, and the card goes with the last. */
export function Today({ leadingId }: Props): ReactNode {
	const [today, zone] = [useToday(), useTimeZone()];
	const { height, fontScale } = useWindowDimensions();
	const waiting = useAppSelector(selectWaitingOnMe);
	const replyPath = useAppSelector(selectNewReplyPath);
	const hasNewLetter = useAppSelector(selectNewLetters).length > 0;
	const offer = useLetterOffer();
	const hasAsked = useAppSelector((state) => selectHasAskedToday(state, today, zone));
	const mood = useMoodInput(useCouple().circleId ?? '', today);
	const asksForMood = useAsksForMood(mood);
	const next = useOccurrences(today, shiftDay(today, DAYS_AHEAD)).find(
		({ id }) => id !== leadingId && id !== offer?.occasion.id,
	);

	const [first] = waiting;
	const isShort = height / fontScale < SHORT_SCREEN;
	const waitingRow = first && <Waiting key="waiting" reveal={first} more={waiting.length - 1} />;
	const replyRow = replyPath && <NewReply key="reply" path={replyPath} />;
	const room = Math.max(1, (isShort ? ROWS.short : ROWS.tall) - (leadingId ? ROWS.occasion : 0));
	const rows = [
		hasNewLetter && <NewLetterRow key="letter" />,
		// A turn may wait for weeks, so a reply comes before it.
		...(first?.stage === 'sealed' ? [waitingRow, replyRow] : [replyRow, waitingRow]),
		next && <NextDate key="date" occurrence={next} />,
		!hasAsked && <TodayQuestion key="question" lines={isShort ? 2 : 3} />,
		offer && <LetterOffer key="offer" {...offer} />,
	].filter(Boolean);
	if (rows.length === 0 && !asksForMood) return null;
	return (
		<Card testID="today" className="mb-3 px-0 py-1.5">
			{rows.slice(0, room)}
			{asksForMood && <Mood {...mood} />}
		</Card>
	);
}
