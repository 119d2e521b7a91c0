import { isBlank, mergeEntry, photoFileSchema, placeField } from '@journal/core';
import { z } from 'zod';

import { baseSchema, hasMovedOn, type Base } from '@/store/engine/outbox/stored-write';
import { wasOnlySealed } from '@/store/sealing/put-sealed';

import type { Audience } from './audience';
import {
	contentOf,
	entryContentSchema,
	saysTheSame,
	type Content,
	type Written,
} from './entry-content';
import type { EntryView } from './entry-selectors';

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
	/** What the entry said at `base`. */
	before: entryContentSchema.optional(),
	/** Changes from another device have been merged in. */
	wasMerged: z.boolean().optional(),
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

export function draftOfEntry(
	entry: Written & { readonly id: string },
	base: Base,
	circleId: string | null,
): EntryDraft {
	const before = contentOf(entry);
	const { visibility, ...fields } = before;
	const wasPrivate = visibility === 'private';
	return {
		...fields,
		id: entry.id,
		sharedIn: wasPrivate ? null : circleId,
		base,
		before,
		wasPrivate,
	};
}

/** Sealing changed only the paths of the entry's photos, so the draft's audience stands. */
function followSealing(draft: EntryDraft, before: Content, sealed: EntryView): EntryDraft {
	const now = contentOf(sealed);
	const photos = draft.photos.map(
		(photo) => now.photos[before.photos.findIndex(({ path }) => path === photo.path)] ?? photo,
	);
	return { ...draft, photos, base: sealed.base, before: now };
}

/** The draft, with whatever another device has saved since it was begun. */
export function followEntry(draft: EntryDraft, entry: EntryView | undefined): EntryDraft {
	if (!entry || !hasMovedOn(draft.base, entry.base)) return draft;
	if (draft.before && entry.sealedFrom === draft.base && wasOnlySealed(draft.before, entry))
		return followSealing(draft, draft.before, entry);
	const theirs = contentOf(entry);
	const mine = contentOf({
		...draft,
		visibility: theirs.visibility,
		dayKey: draft.dayKey ?? theirs.dayKey,
	});
	const merged = mergeEntry(draft.before, mine, theirs);
	const { visibility, ...fields } = merged;
	// A tap on "Shared" was for the words on screen, not for private ones that have joined them.
	const isTapUndone = draft.wasPrivate && draft.sharedIn !== null && visibility === 'private';
	return {
		...draft,
		...fields,
		base: entry.base,
		before: theirs,
		sharedIn: isTapUndone ? null : draft.sharedIn,
		wasMerged: draft.wasMerged || isTapUndone || !saysTheSame(mine, merged),
	};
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
