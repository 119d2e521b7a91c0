import { z } from 'zod';

import { deleteSome } from '../../db/delete-some';
import { transact, type Tx } from '../../db/transact';
import { defineJob } from '../../jobs/job';
import { HOUR_MS, isoAfter } from '../../time';

import { lockLoosePhotos, removeUnattached, setLooseSince } from './photo-queries';
import { removeFiles } from './photo-service';

// With the hourly sweep, a photo that no entry holds is gone within a day.
const GRACE_MS = 23 * HOUR_MS;
const BATCH = 200;

export const removePhotoFilesJob = defineJob({
	name: 'remove-photo-files',
	payload: z.object({ paths: z.array(z.string()) }),
	async run(ctx, { paths }) {
		for (const path of paths) await removeFiles(ctx, path);
	},
});

/** True when there may be more. */
async function sweepBatch(tx: Tx): Promise<boolean> {
	const loose = await lockLoosePhotos(tx, isoAfter(tx.now, -GRACE_MS), BATCH);
	if (loose.length === 0) return false;
	await removePhotoFilesJob.enqueue(tx, { paths: await removeUnattached(tx.db, loose) });
	await setLooseSince(tx.db, loose, null);
	return true;
}

export const sweepPhotosJob = defineJob({
	name: 'sweep-photos',
	payload: z.object({}),
	everyMs: HOUR_MS,
	async run(ctx) {
		while (await transact(ctx, sweepBatch));
	},
});

/** Removes a batch of a deleted account's photos, and gives their paths. */
export async function eraseSomePhotos(tx: Tx, userId: string): Promise<string[]> {
	const erased = await deleteSome(tx.db, 'photos', ['path'], { owner_id: userId });
	const paths = erased.map((row) => row.path);
	if (paths.length > 0) await removePhotoFilesJob.enqueue(tx, { paths });
	return paths;
}
