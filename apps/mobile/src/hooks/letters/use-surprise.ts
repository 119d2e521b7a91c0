import { instantOfMoment, startOfEvent, type CoupleEvent } from '@journal/core';
import { router } from 'expo-router';
import { useState } from 'react';

import { useCouple } from '@/hooks/circles/use-couple';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { useTimeZone, useToday } from '@/hooks/use-today';
import { addToDraft, startOfEdit, startOfNew } from '@/store/letters/letter-draft';
import { selectWaitingLetters, type ShownLetter } from '@/store/letters/letter-selectors';

export interface Surprise {
	/** The one that I have waiting for this occurrence. */
	readonly letter: ShownLetter | undefined;
	/** False once its moment has passed, and in a closed circle. */
	readonly canWrite: boolean;
	/** Opens the editor, with `text` added to what is there. */
	write(text?: string): void;
}

/** Whether a letter is for this occurrence. Of a yearly event, it is for the nearest one. */
export function isLetterFor(letter: ShownLetter, event: CoupleEvent, day: string): boolean {
	return (
		letter.eventId === event.id &&
		startOfEvent(event, letter.opensOn).opensOn === startOfEvent(event, day).opensOn
	);
}

/** My surprise for a plan, or my letter for an anniversary. */
export function useSurprise(event: CoupleEvent & { readonly occursOn?: string }): Surprise {
	const [runtime, today, zone] = [useRuntime(), useToday(), useTimeZone()];
	const [shownAt] = useState(runtime.services.clock.now);
	const isOpen = useCouple().openCircleId === event.circleId;
	const day = event.occursOn ?? today;
	const letter = useAppSelector(selectWaitingLetters).find((one) => isLetterFor(one, event, day));
	return {
		letter,
		canWrite: isOpen && Date.parse(instantOfMoment(startOfEvent(event, day), zone)) > shownAt,
		write(text) {
			const start = letter ? startOfEdit(letter) : startOfNew(event.circleId, day, event);
			if (text) addToDraft(runtime, start, text);
			const params = letter ? { id: letter.id } : { day, event: event.id };
			router.push({ pathname: '/write-letter', params });
		},
	};
}
