import { z } from 'zod';

import { idField } from './fields';
import { bare, file, type RouteTable } from './route';

export const photoPathField = z
	.string()
	.regex(/^[0-9a-f-]{36}\.(jpg|sealed)$/, 'That photo is unknown. Add it again.');

/** Its bytes and its thumbnail's were encrypted on a device. The server gives its size as 0 by 0. */
export function isSealedPhoto(path: string): boolean {
	return path.endsWith('.sealed');
}

// A device keeps a photo, opened, under its path, so the two kinds must never pass for each other.
export const plainPhotoPath = photoPathField.endsWith('.jpg');
const sealedPhotoPath = photoPathField.endsWith('.sealed');

export const photoFileSchema = z.object({ path: z.string(), width: z.int(), height: z.int() });

export const photoSchema = photoFileSchema.extend({
	/** Signed, relative to the server's address, and valid for 12 to 24 hours. */
	url: z.string(),
	thumbnailUrl: z.string(),
});

const photoLinksSchema = photoSchema.pick({ path: true, url: true, thumbnailUrl: true });

export const PHOTO_LINKS_AT_ONCE = 50;

export type PhotoSize = 'full' | 'thumb';
export type PhotoLinks = z.infer<typeof photoLinksSchema>;
export type PhotoFile = z.infer<typeof photoFileSchema>;
export type Photo = z.infer<typeof photoSchema>;

const THUMBNAIL_MESSAGE = 'thumbnailBytes is the length of the sealed thumbnail.';

export const photoRoutes = {
	uploadPhoto: {
		...bare,
		method: 'POST',
		path: '/photos',
		summary: 'Upload a photo as the multipart field "file"',
		consumes: 'multipart/form-data',
		result: z.object({ path: plainPhotoPath }),
	},
	uploadSealedPhoto: {
		...bare,
		method: 'POST',
		path: '/sealed-photos',
		summary: 'Upload a sealed thumbnail followed by its sealed photo, as one multipart "file"',
		query: z.object({
			thumbnailBytes: z.coerce
				.number<number>(THUMBNAIL_MESSAGE)
				.int(THUMBNAIL_MESSAGE)
				.min(1, THUMBNAIL_MESSAGE),
		}),
		consumes: 'multipart/form-data',
		result: z.object({ path: sealedPhotoPath }),
	},
	linkPhotos: {
		...bare,
		method: 'GET',
		path: '/photo-links',
		summary: 'Signed links for those of the comma-separated `paths` that the caller may see',
		query: z.object({
			paths: z
				.string()
				.default('')
				.transform((paths) => paths.split(',').filter(Boolean))
				.pipe(
					z
						.array(photoPathField)
						.max(PHOTO_LINKS_AT_ONCE, `Ask for at most ${PHOTO_LINKS_AT_ONCE} photos.`),
				),
		}),
		result: z.object({ items: z.array(photoLinksSchema) }),
	},
	getPhoto: {
		...bare,
		method: 'GET',
		path: '/photos/:path',
		summary: 'A photo, by a signed link',
		isPublic: true,
		params: z.object({ path: photoPathField }),
		query: z.object({
			size: z.enum(['full', 'thumb']).optional(),
			entry: idField.optional(),
			viewer: idField.optional(),
			expires: z.string().max(16).optional(),
			sig: z.string().max(128).optional(),
		}),
		produces: 'image/jpeg',
		result: file,
	},
} as const satisfies RouteTable;
