import { isBlank, photoFileSchema, placeField } from '@journal/core';
import { z } from 'zod';

import { baseSchema, type Base } from '@/store/engine/outbox/stored-write';

import type { Audience } from './audience';

export const ENTRY_DRAFTS = 'entry:';

export const entryDraftSchema = z.object({
	id: z.string(),
	text: z.string(),
	/** The audience that its author chose. `useDraftAudience` says whether that still holds. */
	sharedIn: z.string().nullable(),
	/** Null until writing starts. */
	dayKey: z.string().nullable(),
	mood: z.number().nullable(),
	place: placeField.nullable(),
	photos: z.array(photoFileSchema),
	base: baseSchema,
	/** It has been private writing, and stays behind the lock until it is saved as shared. */
	wasPrivate: z.boolean(),
	/** The write under "Couldn't send" that saving it takes the place of. */
	resolves: z.string().optional(),
});

export type EntryDraft = z.infer<typeof entryDraftSchema>;

/** A draft, and the name that it is stored under. */
export interface NamedDraft {
	readonly name: string;
	readonly draft: EntryDraft;
}

export function blankDraft(id: string, sharedIn: Audience, dayKey: string | null): EntryDraft {
	const nothing = { text: '', mood: null, place: null, photos: [], base: null };
	return { ...nothing, id, sharedIn, dayKey, wasPrivate: false };
}

interface Written extends Pick<EntryDraft, 'id' | 'text' | 'photos'> {
	readonly visibility: 'shared' | 'private';
	readonly dayKey: string;
	readonly mood?: number | null;
	readonly place?: unknown;
}

export function draftOfEntry(entry: Written, base: Base, circleId: string | null): EntryDraft {
	const { id, text, dayKey, photos, mood = null } = entry;
	const wasPrivate = entry.visibility === 'private';
	const place = placeField.safeParse(entry.place).data ?? null;
	const sharedIn = wasPrivate ? null : circleId;
	return { id, text, sharedIn, dayKey, mood, place, photos, base, wasPrivate };
}

/** A draft that has lost its circle stays private, whatever becomes of that circle or entry. */
export function withAudience(draft: EntryDraft, audience: Audience): EntryDraft {
	return audience === draft.sharedIn ? draft : { ...draft, sharedIn: null, wasPrivate: true };
}

export function isShared({ sharedIn }: EntryDraft, openCircleId: string | null): boolean {
	return sharedIn !== null && sharedIn === openCircleId;
}

/** Only these may be shown outside the lock. */
export function isSafeToShow(draft: EntryDraft, openCircleId: string | null): boolean {
	return isShared(draft, openCircleId) && !draft.wasPrivate;
}

export function isEmptyDraft({ text, photos }: EntryDraft): boolean {
	return isBlank(text) && photos.length === 0;
}

export function isNewEntry({ base, resolves }: EntryDraft): boolean {
	return base === null && resolves === undefined;
}
