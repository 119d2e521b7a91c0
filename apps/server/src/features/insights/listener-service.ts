import type { Listeners } from '../feature';

import { noteChange } from './change-queries';
import { announceLostEntry } from './insight-feed';
import { noteMood } from './period-service';

export const insightListeners: Listeners = {
	async sharedEntryChanged(tx, circle, { id, isShared }) {
		await noteChange(tx.db, id);
		if (!isShared) await announceLostEntry(tx, circle, id);
	},
	moodChanged: noteMood,
};
