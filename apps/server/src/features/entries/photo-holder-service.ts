import type { Feature } from '../feature';

import { entriesWithPhotos } from './photo-holder-queries';
import { maySeeEntry } from './read-service';

export const entriesHoldingPhotos: Feature['photoHolders'] = async (db, viewer, paths) => {
	const rows = await entriesWithPhotos(db, paths);
	const isVisible = await Promise.all(rows.map((row) => maySeeEntry(db, viewer, row)));
	return rows.filter((_, index) => isVisible[index]);
};
