import {
	instantOfMoment,
	isSameMoment,
	morningOf,
	startOfEvent,
	type CoupleEvent,
} from '@journal/core';
import { z } from 'zod';

import { invalid } from '@/store/engine/app-error';
import { baseSchema } from '@/store/engine/outbox/stored-write';
import { editable } from '@/store/engine/outbox/write-kind';
import { eventView, selectEvents } from '@/store/events/event-selectors';
import type { Runtime } from '@/store/runtime';

import { selectLetters, type ShownLetter } from './letter-selectors';
import { letterContentSchema, type LetterContent } from './letter-writes';
import { contentOf, saveLetter } from './save-letter';

export const LETTER_DRAFTS = 'letter:';

export const letterDraftSchema = letterContentSchema.extend({
	circleId: z.string(),
	/** Of an edit: the letter, what the edit was made from, and what the letter said then. */
	edit: z.object({ id: z.string(), base: baseSchema, before: letterContentSchema }).optional(),
});

export type LetterDraft = z.infer<typeof letterDraftSchema>;

/** What an editor opens with, unless a draft is stored under the key. */
export interface LetterStart {
	readonly key: string;
	readonly initial: LetterDraft;
}

export function startOfEdit(letter: ShownLetter): LetterStart {
	const { id, circleId, base } = editable(letter);
	const before = contentOf(letter);
	return {
		key: LETTER_DRAFTS + id,
		initial: { ...before, circleId, edit: { id, base, before } },
	};
}

/** When and with what a letter opens: for an event's occurrence near that day, or that morning. */
export function occasionOf(day: string, event?: CoupleEvent): Omit<LetterContent, 'text'> {
	const moment = event ? startOfEvent(event, day) : morningOf(day);
	return { ...moment, eventId: event?.id ?? null, isSurprise: event?.kind === 'date_plan' };
}

/** The key names the circle, so that words for a former partner never turn up in the next one's. */
export function startOfNew(circleId: string, day: string, event?: CoupleEvent): LetterStart {
	const occasion = occasionOf(day, event);
	const name = event ? event.id + (event.recursYearly ? `:${occasion.opensOn}` : '') : day;
	return {
		key: `${LETTER_DRAFTS}${circleId}:${name}`,
		initial: { ...occasion, text: '', circleId },
	};
}

/** The draft's moment is that of the letter which it edits. */
function keepsOccasion({ edit, ...draft }: LetterDraft): boolean {
	return edit?.before.eventId === draft.eventId && isSameMoment(edit.before, draft);
}

/** What saving the draft would store now. Its plan may have moved, and its letter with it, or gone. */
export function currentContent(
	draft: LetterDraft,
	letter: ShownLetter | undefined,
	event: CoupleEvent | undefined,
): LetterContent {
	const { text, opensOn } = draft;
	if (letter && keepsOccasion(draft))
		return { ...contentOf(letter), text, eventId: event?.id ?? null };
	return event ? { ...occasionOf(opensOn, event), text } : { ...contentOf(draft), eventId: null };
}

/** A draft of a letter that has opened or gone since becomes a new letter. Resolves to the letter's id. */
export async function saveLetterDraft(
	runtime: Runtime,
	draft: LetterDraft,
	draftKey?: string,
): Promise<string> {
	const { services, store } = runtime;
	const state = store.getState();
	const found = draft.edit && selectLetters(state).get(draft.edit.id);
	const letter = found?.openedAt === null ? found : undefined;
	const event = selectEvents(state).get(draft.eventId ?? '');
	const content = currentContent(draft, letter, event && eventView(event));
	const opensAt = Date.parse(instantOfMoment(content, state.session.timeZone));
	const isUnmoved = letter?.eventId === content.eventId && keepsOccasion(draft);
	if (opensAt <= services.clock.now() && !isUnmoved)
		throw invalid('That time has passed where you are. Choose a later day.');

	const id = letter?.id ?? services.random.uuid();
	const { base, before } = (letter && draft.edit) ?? {};
	await saveLetter(
		runtime,
		{ ...content, id, circleId: draft.circleId },
		{ base, before, draftKey },
	);
	return id;
}

/** Adds words to what the editor will open with. */
export function addToDraft(
	{ account }: Runtime,
	{ key, initial }: LetterStart,
	text: string,
): void {
	const { drafts } = account();
	const draft = drafts.get(key, letterDraftSchema) ?? initial;
	if (!draft.text.includes(text))
		drafts.set(key, { ...draft, text: [draft.text, text].filter(Boolean).join('\n\n') });
}
