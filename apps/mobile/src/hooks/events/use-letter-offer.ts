import { milestoneOf } from '@journal/core';
import { z } from 'zod';

import { useCouple } from '@/hooks/circles/use-couple';
import { useNearOccasions } from '@/hooks/events/use-events';
import { isLetterFor } from '@/hooks/letters/use-surprise';
import { usePreference } from '@/hooks/use-preference';
import { useAppSelector } from '@/hooks/use-runtime';
import { useToday } from '@/hooks/use-today';
import type { OccurrenceView } from '@/store/events/event-selectors';
import { selectCircleLetters } from '@/store/letters/letter-selectors';

const daysSchema = z.array(z.string());
const NONE: string[] = [];

export interface LetterOfferState {
	readonly occasion: OccurrenceView;
	/** For that day, on this device. */
	readonly onDismiss: () => void;
}

/** The first occasion in the week ahead for which I have neither written a letter nor declined to. */
export function useLetterOffer(): LetterOfferState | undefined {
	const [today, { me }] = [useToday(), useCouple()];
	const [declined, setDeclined] = usePreference('declined-letters', daysSchema, NONE);
	const letters = useAppSelector(selectCircleLetters);

	const hasLetter = (one: OccurrenceView): boolean =>
		letters.some(
			(letter) =>
				letter.authorId === me.id &&
				(letter.opensOn === one.occursOn ||
					(!milestoneOf(one) && isLetterFor(letter, one, one.occursOn))),
		);
	const occasion = useNearOccasions().find(
		(one) => one.occursOn > today && !declined.includes(one.occursOn) && !hasLetter(one),
	);
	return (
		occasion && {
			occasion,
			onDismiss: () =>
				setDeclined([...declined.filter((day) => day > today), occasion.occursOn]),
		}
	);
}
