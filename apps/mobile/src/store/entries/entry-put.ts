import { entryBodySchema, idField, isSealedPhoto, photoFileSchema, ROUTES } from '@journal/core';
import { z } from 'zod';

import { isRefusal, toAppError } from '@/store/engine/app-error';
import {
	defineWrite,
	isOvertaken,
	markOf,
	type SendContext,
	type Shown,
	type Write,
} from '@/store/engine/outbox/write-kind';
import { needsUpload, withPhotos } from '@/store/photos/upload-photos';
import {
	mayBeSealOf,
	putSealed,
	sealedEntryBehind,
	wasOnlySealed,
} from '@/store/sealing/put-sealed';

import { asUploaded, beforeOf, contentOf, entryContentSchema, saysTheSame } from './entry-content';

const entryPayloadSchema = entryBodySchema
	.pick({ circleId: true, text: true, visibility: true, dayKey: true, mood: true, place: true })
	.extend({
		id: idField,
		photos: z.array(photoFileSchema),
		writtenAt: z.string(),
		/** It puts back a private entry that was never sealed, which is left to a saved key. */
		staysPlain: z.boolean().optional(),
	});

export type EntryPayload = z.infer<typeof entryPayloadSchema>;

export const entryItem = (id: string): string => `entry:${id}`;

function isSealed({ visibility, staysPlain }: EntryPayload): boolean {
	return visibility === 'private' && !staysPlain;
}

function originalsOf(payload: EntryPayload, { before }: SendContext): (string | undefined)[] {
	const earlier = isSealed(payload) ? entryContentSchema.safeParse(before).data?.photos : [];
	return payload.photos.map((photo, at) => {
		const plain = earlier?.[at];
		return plain && isSealedPhoto(photo.path) && mayBeSealOf(plain, photo)
			? plain.path
			: undefined;
	});
}

function put(payload: EntryPayload, context: SendContext): Promise<number | undefined> {
	const { id, photos, staysPlain: _, ...fields } = payload;
	const holder = {
		id,
		photos,
		isSealed: isSealed(payload),
		originals: originalsOf(payload, context),
	};
	return withPhotos(holder, context, async (uploaded) => {
		if (isSealed(payload)) {
			const content = {
				...contentOf(payload),
				photos: uploaded,
				createdAt: payload.writtenAt,
			};
			return putSealed(id, content, context.stamp, context);
		}
		const body = { ...fields, ...context.stamp, photoPaths: uploaded.map(({ path }) => path) };
		return (await context.call(ROUTES.putEntry, { params: { id }, body })).version;
	});
}

/** A write is not stale if the sealed entry says the same already, or has only been sealed since. */
async function putOverSealed(
	payload: EntryPayload,
	given: SendContext,
): Promise<number | undefined> {
	let { uploads } = given;
	const context = {
		...given,
		saveUploads: (next: typeof uploads) => given.saveUploads((uploads = next)),
	};
	try {
		return await put(payload, context);
	} catch (error) {
		const now = await sealedEntryBehind(error, payload.id, context);
		if (isSealed(payload) && saysTheSame(asUploaded(payload, uploads), now)) return now.version;

		const before = entryContentSchema.safeParse(context.before).data;
		if (!before || !wasOnlySealed(before, now)) throw error;
		// After an edit, a new path may hide another photo, which is neither removed nor shared unseen.
		const isUnedited = now.sealedFrom === context.stamp.baseVersion;
		const isKept = ({ path }: { path: string }): boolean =>
			isSealed(payload) && payload.photos.some((photo) => photo.path === path);
		if (!isUnedited && !before.photos.every(isKept)) throw error;
		// An entry that was made private elsewhere is not shared again by an edit of the shared one.
		if (!isSealed(payload) && (payload.staysPlain || before.visibility === 'shared'))
			throw error;
		const renamed = before.photos.map(({ path }, at) => [path, now.photos[at]?.path ?? path]);
		await context.saveUploads({ ...uploads, ...Object.fromEntries(renamed) });
		const stamp = { ...context.stamp, baseVersion: now.version };
		return put(payload, { ...context, uploads, stamp });
	}
}

/** The save only made the entry private, which a write of its own has seen to. It holds no new word. */
function isOnlyHiding(payload: EntryPayload, context: SendContext): boolean {
	const before = beforeOf(context.before, context.uploads);
	const isHiding = before?.visibility === 'shared' && payload.visibility === 'private';
	return isHiding && saysTheSame(before, asUploaded(payload, context.uploads));
}

function entryAfter(
	write: Write<EntryPayload>,
	old: Shown<'entry'> | undefined,
	authorId: string,
): Shown<'entry'> {
	const {
		writtenAt,
		circleId,
		mood = null,
		place = null,
		staysPlain: _,
		...fields
	} = write.payload;
	const kept = old?.visibility === fields.visibility ? old : undefined;
	return {
		...fields,
		...markOf(write),
		authorId,
		...(isSealed(write.payload) && { isSealed: true }),
		mood,
		place,
		circleId: fields.visibility === 'shared' ? (circleId ?? null) : null,
		photoPaths: fields.photos.map(({ path }) => path),
		tags: kept?.text === fields.text ? kept.tags : [],
		createdAt: kept?.createdAt ?? writtenAt,
		updatedAt: writtenAt,
		version: write.version ?? old?.version,
	};
}

/** An import's entries are applied at every change of the queue, so each is made only once. */
const newEntries = new WeakMap<Write<EntryPayload>, Shown<'entry'>>();

export const entryPut = defineWrite<EntryPayload>({
	name: 'entry.put',
	schema: entryPayloadSchema,
	item: ({ id }) => entryItem(id),
	replaces: 'base',
	isSlow: (payload) => payload.photos.some(({ path }) => needsUpload(path, isSealed(payload))),
	batch: ({ payload }) => payload.visibility,
	async send(payload, context) {
		try {
			return await putOverSealed(payload, context);
		} catch (error) {
			// The entry is then sealed later, like any other plain one.
			if (!isRefusal(toAppError(error)) || !isOnlyHiding(payload, context)) throw error;
			return context.stamp.baseVersion ?? undefined;
		}
	},
	apply: {
		entry(entries, write, authorId) {
			const old = entries.get(write.payload.id);
			if (isOvertaken(write, old?.version)) return;
			const shown = (!old && newEntries.get(write)) || entryAfter(write, old, authorId);
			if (!old) newEntries.set(write, shown);
			entries.set(shown.id, shown);
		},
	},
	unsent: ({ id, payload: { text, photos, visibility } }) => ({
		title: visibility === 'private' ? 'Private entry' : 'Shared entry',
		text,
		photos,
		isPrivate: visibility === 'private',
		edit: { label: 'Edit', href: `/write?unsent=${id}` },
	}),
});
