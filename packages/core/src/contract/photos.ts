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
	getPhoto: {
		...bare,
		method: 'GET',
		path: '/photos/:path',
		summary: 'A photo, by a signed link from an entry',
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
