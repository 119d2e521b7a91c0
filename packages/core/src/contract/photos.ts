import { z } from 'zod';

import { idField } from './fields';
import { bare, file, type RouteTable } from './route';

export const photoPathField = z
	.string()
	.regex(/^[0-9a-f-]{36}\.jpg$/, 'That photo is unknown. Add it again.');

export const photoFileSchema = z.object({ path: z.string(), width: z.int(), height: z.int() });

export const photoSchema = photoFileSchema.extend({
	/** Signed, relative to the server's address, and valid for 12 to 24 hours. */
	url: z.string(),
	thumbnailUrl: z.string(),
});

export const photoLinksSchema = photoSchema.pick({ path: true, url: true, thumbnailUrl: true });

export const PHOTO_LINKS_AT_ONCE = 50;

export type PhotoSize = 'full' | 'thumb';
export type PhotoLinks = z.infer<typeof photoLinksSchema>;
export type PhotoFile = z.infer<typeof photoFileSchema>;
export type Photo = z.infer<typeof photoSchema>;

export const photoRoutes = {
	uploadPhoto: {
		...bare,
		method: 'POST',
		path: '/photos',
		summary: 'Upload a photo as the multipart field "file"',
		consumes: 'multipart/form-data',
		result: z.object({ path: z.string() }),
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
