import { z } from 'zod';

import { itemsOf } from './fields';
import { photoPathField } from './photos';
import { bare, file, type RouteTable } from './route';

/** One thing in an export, as each of its section's two files holds it. */
const exportItemSchema = z.object({
	json: z.unknown(),
	markdown: z.string(),
	photoPaths: z.array(z.string()),
});

export type ExportItem = z.infer<typeof exportItemSchema>;

export const exportRoutes = {
	exportUnsynced: {
		...bare,
		method: 'GET',
		path: '/me/export/unsynced',
		summary:
			'The part of the export that `GET /sync` lacks, such as own words in a left circle',
		isCompressed: true,
		result: itemsOf(exportItemSchema.extend({ section: z.string() })),
	},
	exportPhoto: {
		...bare,
		method: 'GET',
		path: '/me/export/photos/:path',
		summary: 'A photo that the caller added or may see, as it is stored',
		params: z.object({ path: photoPathField }),
		produces: 'application/octet-stream',
		result: file,
	},
} as const satisfies RouteTable;
