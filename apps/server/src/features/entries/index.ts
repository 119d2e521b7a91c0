import { ROUTES } from '@journal/core';

import type { Feature } from '../feature';
import { scrubJob } from '../sealing/plain-traces';

import { entrySections } from './entry-export';
import { entryFeed } from './entry-feed';
import { eraseEntries, noteLostDeletion } from './erase-service';
import { eveningReminder } from './evening-reminder';
import { entriesHoldingPhotos } from './photo-holder-service';
import { entriesOnThisDay, listEntries, readEntry } from './read-service';
import { deleteEntry, makeEntryPrivate, putEntry, putSealedEntry } from './write-service';

export const entriesFeature: Feature = {
	routes({ signedIn }, ctx) {
		signedIn(ROUTES.putEntry, ({ viewer, params, body, isBatched }) =>
			putEntry(ctx, viewer, params.id, { ...body, isBatched }),
		);
		signedIn(ROUTES.putSealedEntry, ({ viewer, params, body }) =>
			putSealedEntry(ctx, viewer, params.id, body),
		);
		signedIn(ROUTES.deleteEntry, ({ viewer, params, query }) =>
			deleteEntry(ctx, viewer, params.id, query),
		);
		signedIn(ROUTES.makeEntryPrivate, ({ viewer, params, body }) =>
			makeEntryPrivate(ctx, viewer, params.id, body.writeId),
		);
		signedIn(ROUTES.getEntry, ({ viewer, params }) => readEntry(ctx, viewer, params.id));
		signedIn(ROUTES.listEntries, ({ viewer, query }) => listEntries(ctx, viewer, query));
		signedIn(ROUTES.onThisDay, async ({ viewer, params, query }) => ({
			items: await entriesOnThisDay(ctx, viewer, { ...params, ...query }),
		}));
	},
	on: { deletionLost: noteLostDeletion },
	photoHolders: entriesHoldingPhotos,
	jobs: [scrubJob],
	feed: [entryFeed],
	reminders: [eveningReminder],
	exportSections: entrySections,
	erase: eraseEntries,
};
