import { entryBodySchema, idField, photoSchema, ROUTES, type Entry } from '@journal/core';
import { z } from 'zod';

import { toAppError } from '@/store/app-error';
import { keptFileOf } from '@/store/kept-photos';
import { defineWrite, type SendContext } from '@/store/outbox/write-kind';

import { uploadPhotos } from './upload-photos';

const entryPayloadSchema = entryBodySchema
	.pick({ circleId: true, text: true, visibility: true, dayKey: true, mood: true, place: true })
	.extend({ id: idField, photos: z.array(photoSchema), writtenAt: z.string() });

export type EntryPayload = z.infer<typeof entryPayloadSchema>;
type Context = SendContext<EntryPayload>;

export const entryItem = (id: string): string => `entry:${id}`;

function hasSameWords(entry: Entry, payload: EntryPayload): boolean {
	return (
		entry.text === payload.text &&
		entry.visibility === payload.visibility &&
		entry.dayKey === payload.dayKey &&
		entry.mood === (payload.mood ?? null) &&
		entry.place?.label === payload.place?.label
	);
}

/** The server's version, if what it holds is an earlier write of this device whose reply was lost. */
async function ownVersion(id: string, { call, unconfirmed }: Context): Promise<number | undefined> {
	if (unconfirmed.length === 0) return undefined;
	const entry = await call(ROUTES.getEntry, { params: { id } });
	return unconfirmed.some((payload) => hasSameWords(entry, payload)) ? entry.version : undefined;
}

async function put(payload: EntryPayload, context: Context): Promise<number | undefined> {
	const { id, photos, ...fields } = payload;
	const photoPaths = await uploadPhotos(photos, context);
	const putOver = async (baseVersion: number | null): Promise<number | undefined> => {
		const body = { ...fields, photoPaths, baseVersion };
		return (await context.call(ROUTES.putEntry, { params: { id }, body })).version;
	};
	try {
		return await putOver(context.baseVersion);
	} catch (error) {
		const version =
			toAppError(error).code === 'stale' ? await ownVersion(id, context) : undefined;
		if (version === undefined) throw error;
		return putOver(version);
	}
}

export const entryPut = defineWrite<EntryPayload>({
	name: 'entry.put',
	schema: entryPayloadSchema,
	changes: ['entries'],
	item: ({ id }) => entryItem(id),
	replaces: 'base',
	isSlow: ({ photos }) => photos.some(({ path }) => keptFileOf(path)),
	async send(payload, context) {
		try {
			return await put(payload, context);
		} catch (error) {
			// The server removes an upload that no entry has claimed for a while.
			if (toAppError(error).code !== 'photo_missing') throw error;
			return put(payload, { ...context, notes: {} });
		}
	},
	unsent: ({ id, payload: { text, photos, visibility } }) => ({
		title: visibility === 'private' ? 'Private entry' : 'Shared entry',
		text,
		photos,
		isPrivate: visibility === 'private',
		edit: { label: 'Edit', href: `/write?unsent=${id}` },
	}),
});
