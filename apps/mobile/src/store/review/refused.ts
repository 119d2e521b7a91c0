import { dayKeyAt, isBlank, photoAllowance } from '@journal/core';
import { lruMemoize } from '@reduxjs/toolkit';
import { z } from 'zod';

import { bindWrite } from '@/store/all-writes';
import { selectCouple } from '@/store/circles/couple';
import type { StoredWrite } from '@/store/engine/outbox/stored-write';
import type { Unsent } from '@/store/engine/outbox/write-kind';
import { keptFileOf } from '@/store/engine/photo-names';
import { timeOfName } from '@/store/engine/records';
import { beforeOf } from '@/store/entries/entry-content';
import { entryDelete } from '@/store/entries/entry-delete';
import { entryPrivate } from '@/store/entries/entry-private';
import { entryPut } from '@/store/entries/entry-put';
import { eventDelete } from '@/store/events/event-writes';
import { ideaDelete } from '@/store/ideas/idea-writes';
import { replyDelete } from '@/store/replies/reply-writes';
import type { Runtime } from '@/store/runtime';
import type { RootState } from '@/store/store';

import { entryCrossing } from './entry-review';
import { eventCrossing } from './event-review';
import { ideaCrossing } from './idea-review';
import { letterCrossing } from './letter-review';
import type { Crossing, Resend } from './outline';
import { selectPiles } from './piles';
import { replyCrossing } from './reply-review';
import { revealCrossing } from './reveal-review';

/** A write under "Couldn't send". */
export interface Refused extends Unsent, Crossing {
	readonly write: StoredWrite;
	readonly reason: string;
	/** The day it was written on, in the device's zone. */
	readonly dayKey: string;
	readonly canKeepPrivate: boolean;
	/** Its entry was shared in a circle that has closed, and can no longer be taken back. */
	readonly staysShared: boolean;
}

/** These refusals are not about the write itself, which may yet go through. */
export function mayPass(refusal: StoredWrite['refusal']): boolean {
	return ['account_full', 'app_fault', 'update_needed'].includes(refusal?.code ?? '');
}

function retryOf({ id, refusal }: StoredWrite): Resend | undefined {
	if (!mayPass(refusal)) return undefined;
	const run = (runtime: Runtime): Promise<void> => runtime.account().retry(id);
	return { label: 'Try again', doneMessage: 'Sending it again', run };
}

function isLeftShared(write: StoredWrite): boolean {
	if (write.refusal?.code !== 'circle_changed') return false;
	if (entryPrivate.read(write) ?? entryDelete.read(write)) return true;
	const edit = entryPut.read(write);
	return (
		edit !== undefined &&
		edit.base !== null &&
		beforeOf(edit.before, edit.notes)?.visibility !== 'private'
	);
}

/** What a closed circle keeps in spite of the write. */
function whatStays(write: StoredWrite): string | undefined {
	if (isLeftShared(write)) return 'The entry stays there as it was shared.';
	if (write.refusal?.code !== 'circle_changed') return undefined;
	if (eventDelete.read(write)) return 'The date stays there as it was.';
	if (ideaDelete.read(write)) return 'The idea stays there as it was.';
	return replyDelete.read(write) && 'The reply stays there as it was.';
}

function reviewOf(state: RootState, write: StoredWrite): Refused | undefined {
	const unsent = write.status === 'refused' && bindWrite(write)?.unsent();
	if (!unsent || !write.refusal) return undefined;
	const { code, message } = write.refusal;
	const crossing =
		entryCrossing(state, write) ??
		eventCrossing(state, write) ??
		ideaCrossing(state, write) ??
		revealCrossing(state, write) ??
		letterCrossing(state, write) ??
		replyCrossing(state, write);
	const ownPhotos = unsent.photos?.filter(({ path }) => keptFileOf(path)) ?? [];
	const stays = whatStays(write);
	const wouldCopyBeRefused =
		ownPhotos.length > photoAllowance(selectCouple(state).isPremium) ||
		['bad_photo', 'too_large', 'account_full'].includes(code);
	return {
		...unsent,
		...crossing,
		write,
		isPrivate: unsent.isPrivate || crossing?.isPrivate,
		reason: stays ? `${message} ${stays}` : message,
		dayKey: dayKeyAt(new Date(timeOfName(write.id)), state.session.timeZone),
		canKeepPrivate: !isBlank(unsent.text) && !wouldCopyBeRefused,
		staysShared: isLeftShared(write),
		resend: crossing?.resend ?? retryOf(write),
	};
}

/** Oldest first: those of one item, or else all but the depths of a pile. */
export const selectRefused = lruMemoize((state: RootState, item?: string): Refused[] => {
	const unlisted = new Set(selectPiles(state).flatMap(({ unlistedIds }) => unlistedIds));
	return state.outbox.writes
		.filter((write) => (item ? write.item === item : !unlisted.has(write.id)))
		.flatMap((write) => reviewOf(state, write) ?? []);
});

/** Whether a write to this item is under "Couldn't send", other than the one named. */
export function selectHasRefusedWrite(
	{ outbox }: RootState,
	item: string,
	exceptId?: string,
): boolean {
	return outbox.writes.some(
		(write) => write.item === item && write.status === 'refused' && write.id !== exceptId,
	);
}

/** Discards a refused write, and any draft that its words were taken back into. */
export async function discardRefused(runtime: Runtime, { write }: Refused): Promise<void> {
	const { drafts, discard } = runtime.account();
	const fromRefused = z.object({ resolves: z.literal(write.id) });
	const keys = drafts
		.keys()
		.filter((key) => fromRefused.safeParse(drafts.get(key, z.unknown())).success);
	await Promise.all(keys.map(drafts.discard));
	await discard(write.id);
}
