import { ROUTES } from '@journal/core';

import type { Feature } from '../feature';

import { deleteAccount, eraseAccountJob } from './deletion-service';
import { exportAccount, exportedPhoto, unsyncedItems } from './export-service';
import { readMe, updateMe } from './me-service';

export const accountFeature: Feature = {
	feed: [{ kind: 'me', read: readMe }],
	routes({ signedIn }, ctx) {
		signedIn(ROUTES.getMe, ({ viewer }) => readMe(ctx, viewer));
		signedIn(ROUTES.updateMe, ({ viewer, body }) => updateMe(ctx, viewer, body));
		signedIn(ROUTES.deleteMe, ({ viewer }) => deleteAccount(ctx, viewer));
		signedIn(ROUTES.exportMe, async ({ viewer, reply }) => {
			const zip = await exportAccount(ctx, viewer);
			reply.header('content-disposition', 'attachment; filename="couples-journal.zip"');
			return zip;
		});
		signedIn(ROUTES.exportUnsynced, async ({ viewer }) => ({
			items: await unsyncedItems(ctx, viewer),
		}));
		signedIn(ROUTES.exportPhoto, ({ viewer, params }) =>
			exportedPhoto(ctx, viewer, params.path),
		);
	},
	jobs: [eraseAccountJob],
};
