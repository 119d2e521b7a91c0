import { startOfEvent } from '@journal/core';
import Gift from 'lucide-react-native/icons/gift';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { LetterCard } from '@/components/letters/letter-card';
import { PlanChangeNotice } from '@/components/letters/plan-change-notice';
import { Row, RowGroup } from '@/components/ui/rows';
import { useCouple } from '@/hooks/circles/use-couple';
import { useIsSpinHidden } from '@/hooks/events/use-event';
import { isLetterFor, useSurprise } from '@/hooks/letters/use-surprise';
import { useAppSelector } from '@/hooks/use-runtime';
import type { OccurrenceView } from '@/store/events/event-selectors';
import { selectCircleLetters } from '@/store/letters/letter-selectors';

const OFFERS = {
	date_plan: { icon: Gift, title: 'Keep a surprise' },
	anniversary: { icon: MailPlus, title: 'Write a letter' },
} as const;

/** On an event's page: its letters, and the offer to write one. Only a plan's organiser is offered. */
export function EventLetters({ occurrence }: { readonly occurrence: OccurrenceView }): ReactNode {
	const { id, kind, occursOn, organiserId } = occurrence;
	const { me } = useCouple();
	const surprise = useSurprise(occurrence);
	// The offer would give away a spin that I have yet to watch.
	const isUnwatched = useIsSpinHidden(id);
	const isAnniversary = kind === 'anniversary';
	const letters = useAppSelector(selectCircleLetters).filter(
		(one) =>
			isLetterFor(one, occurrence, occursOn) || (isAnniversary && one.opensOn === occursOn),
	);
	const isMine = isAnniversary || (!isUnwatched && (organiserId ?? me.id) === me.id);
	const isOffered = isMine && surprise.canWrite && letters.every(({ openedAt }) => openedAt);
	const isTimed = startOfEvent(occurrence, occursOn).opensAt !== null;
	const detail = isTimed ? 'It opens when the plan starts' : 'It opens that morning';
	if (letters.length === 0 && !isOffered) return null;
	return (
		<View className="gap-2">
			{letters.map((letter) => (
				<Fragment key={letter.id}>
					<LetterCard letter={letter} />
					<PlanChangeNotice letter={letter} />
				</Fragment>
			))}
			{isOffered && (
				<RowGroup>
					<Row {...OFFERS[kind]} detail={detail} onPress={surprise.write} />
				</RowGroup>
			)}
		</View>
	);
}
