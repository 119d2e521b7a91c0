import { entryBodySchema, idField, photoFileSchema, ROUTES } from '@journal/core';
import { z } from 'zod';

import { toAppError } from '@/store/engine/app-error';
import {
	defineWrite,
	isOvertaken,
	markOf,
	type SendContext,
} from '@/store/engine/outbox/write-kind';
import { keptFileOf } from '@/store/photos/kept-photos';
import { replaceLostPhotos, uploadPhotos } from '@/store/photos/upload-photos';

import { asUploaded, beforeOf, saysTheSame } from './entry-content';

const entryPayloadSchema = entryBodySchema
	.pick({ circleId: true, text: true, visibility: true, dayKey: true, mood: true, place: true })
	.extend({ id: idField, photos: z.array(photoFileSchema), writtenAt: z.string() });

export type EntryPayload = z.infer<typeof entryPayloadSchema>;

export const entryItem = (id: string): string => `entry:${id}`;

async function put(payload: EntryPayload, context: SendContext): Promise<number | undefined> {
	const { id, photos, ...fields } = payload;
	const body = { ...fields, ...context.stamp, photoPaths: await uploadPhotos(photos, context) };
	return (await context.call(ROUTES.putEntry, { params: { id }, body })).version;
}

/** The save only made the entry private, which a write of its own has seen to. */
function isOnlyHiding(payload: EntryPayload, context: SendContext): boolean {
	const before = beforeOf(context);
	const isHiding = before?.visibility === 'shared' && payload.visibility === 'private';
	return isHiding && saysTheSame(before, asUploaded(payload, context.notes));
}

export const entryPut = defineWrite<EntryPayload>({
	name: 'entry.put',
	schema: entryPayloadSchema,
	item: ({ id }) => entryItem(id),
	replaces: 'base',
	isSlow: ({ photos }) => photos.some(({ path }) => keptFileOf(path)),
	async send(payload, context) {
		if (isOnlyHiding(payload, context)) return context.stamp.baseVersion ?? undefined;
		try {
			return await put(payload, context);
		} catch (error) {
			// The server removes an upload that no entry has claimed for a while, and a restore loses some.
			if (toAppError(error).code !== 'photo_missing') throw error;
			const photos = await replaceLostPhotos(payload.photos, context);
			return put({ ...payload, photos }, { ...context, notes: {} });
		}
	},
	apply: {
		entry(entries, write, authorId) {
			const { writtenAt, circleId, mood = null, place = null, ...fields } = write.payload;
			const old = entries.get(fields.id);
			if (isOvertaken(write, old?.version)) return;
			const kept = old?.visibility === fields.visibility ? old : undefined;
			entries.set(fields.id, {
				...fields,
				...markOf(write),
				authorId,
				mood,
				place,
				circleId: fields.visibility === 'shared' ? (circleId ?? null) : null,
				photoPaths: fields.photos.map(({ path }) => path),
				tags: kept?.text === fields.text ? kept.tags : [],
				createdAt: kept?.createdAt ?? writtenAt,
				updatedAt: writtenAt,
				version: write.version ?? old?.version,
			});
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
