import {
	isSame,
	photoFileSchema,
	placeField,
	visibilityField,
	type Visibility,
	type PhotoFile,
} from '@journal/core';
import { z } from 'zod';

import type { Uploads } from '@/store/engine/outbox/stored-write';

/** What the author of an entry can change. An edit keeps this as its `before`. */
export const entryContentSchema = z.object({
	text: z.string(),
	visibility: visibilityField,
	dayKey: z.string(),
	mood: z.number().nullable(),
	place: placeField.nullable(),
	photos: z.array(photoFileSchema),
});

export type Content = z.infer<typeof entryContentSchema>;

/** An entry, or a write of one. */
export interface Written {
	readonly text: string;
	readonly visibility: Visibility;
	readonly dayKey: string;
	readonly mood?: number | null;
	readonly place?: unknown;
	readonly photos: readonly PhotoFile[];
}

export function contentOf({ text, visibility, dayKey, mood = null, ...entry }: Written): Content {
	const place = placeField.safeParse(entry.place).data ?? null;
	const photos = entry.photos.map(({ path, width, height }) => ({ path, width, height }));
	return { text, visibility, dayKey, mood, place, photos };
}

/** With each photo under the path that its upload got, so that it can be compared with the server's. */
export function asUploaded(entry: Written, uploads: Uploads): Content {
	const photos = entry.photos.map((photo) => ({
		...photo,
		path: uploads[photo.path] ?? photo.path,
	}));
	return contentOf({ ...entry, photos });
}

/** They differ in their audience at most. */
export function saysTheSame(one: Written, other: Written): boolean {
	const comparable = (entry: Written): unknown => ({
		...contentOf(entry),
		visibility: null,
		photos: entry.photos.map(({ path }) => path),
	});
	return isSame(comparable(one), comparable(other));
}

export function beforeOf(before: unknown, uploads: Uploads): Content | undefined {
	const content = entryContentSchema.safeParse(before).data;
	return content && asUploaded(content, uploads);
}
