import { mayReadCircle } from '../circles/access';
import type { Feature, PhotoHolder } from '../feature';

import { sidesWithPhotos } from './reveal-queries';

/** A side's photo is its author's alone until the reveal. */
export const sidesHoldingPhotos: Feature['photoHolders'] = async (db, viewer, paths) => {
	const holders: PhotoHolder[] = [];
	for (const { id, photo_path: path, ...side } of await sidesWithPhotos(db, paths)) {
		const isUnsealed = side.user_id === viewer.id || side.state === 'revealed';
		if (path && isUnsealed && (await mayReadCircle(db, viewer, side.circle_id)))
			holders.push({ id, path, link_key: side.created_at });
	}
	return holders;
};
