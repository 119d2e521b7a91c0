import { dayKeyField, shiftDay } from '@journal/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useCouple } from '@/hooks/circles/use-couple';
import { useEvent } from '@/hooks/events/use-event';
import { useReadState, type ReadState } from '@/hooks/use-read-state';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { useToday } from '@/hooks/use-today';
import {
	LETTER_DRAFTS,
	letterDraftSchema,
	startOfEdit,
	startOfNew,
	type LetterStart,
} from '@/store/letters/letter-draft';
import { selectLetters } from '@/store/letters/letter-selectors';

type Params = Partial<Record<'id' | 'day' | 'event' | 'draft', string>>;

/** What the editor's address names: a letter, a stored draft, or a day and its event. It is read once. */
export function useLetterStart(): { start: LetterStart | undefined; read: ReadState } {
	const { id, day, event: eventId, draft } = useLocalSearchParams<Params>();
	const [runtime, today, { openCircleId }] = [useRuntime(), useToday(), useCouple()];
	const letter = useAppSelector((state) => selectLetters(state).get(id ?? ''));
	const { event } = useEvent(eventId ?? '');
	const read = useReadState((id && !letter) || (eventId && !event) ? 'item' : null);

	function find(): LetterStart | undefined {
		if (letter) return startOfEdit(letter);
		if (id ?? draft) {
			const key = LETTER_DRAFTS + (draft ?? id);
			const stored = runtime.account().drafts.get(key, letterDraftSchema);
			return stored && { key, initial: { ...stored, text: '' } };
		}
		const opensOn = dayKeyField.safeParse(day).data ?? shiftDay(today, 1);
		if (!openCircleId) return undefined;
		return startOfNew(
			openCircleId,
			opensOn,
			event?.circleId === openCircleId ? event : undefined,
		);
	}

	const [start, setStart] = useState(() => (read.isLoading ? undefined : find()));
	const found = start ?? (read.isLoading ? undefined : find());
	if (found !== start) setStart(found);
	return { start: found, read };
}
