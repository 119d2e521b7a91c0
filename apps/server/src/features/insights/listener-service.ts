import type { Listeners } from '../feature';

import { markEntryChanged } from './change-queries';
import { announceLostEntry } from './insight-feed';
import { rescheduleForMood } from './period-service';

export const insightListeners: Listeners = {
	async sharedEntryChanged(tx, circle, { id, isShared }) {
		await markEntryChanged(tx.db, id);
		if (!isShared) await announceLostEntry(tx, circle, id);
	},
	moodChanged: rescheduleForMood,
};
