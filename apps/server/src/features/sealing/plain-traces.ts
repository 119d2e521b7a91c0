import { z } from 'zod';

import type { Tx } from '../../db/transact';
import { defineJob } from '../../jobs/job';
import { removePhotoFilesJob } from '../photos/photo-jobs';
import { removeUnattached } from '../photos/photo-queries';

/** The entries that are sealed within this time share one scrub. */
const GATHER_MS = 10_000;

export const scrubJob = defineJob({
	name: 'scrub-database',
	payload: z.object({}),
	run: ({ database }) => database.scrub(),
});

/** For an entry that has just been sealed: removes its plain photos, and its words from the disk. */
export async function removePlainTraces(tx: Tx, photoPaths: readonly string[]): Promise<void> {
	if (photoPaths.length > 0)
		await removePhotoFilesJob.enqueue(tx, { paths: await removeUnattached(tx.db, photoPaths) });
	const runAt = new Date(tx.now.getTime() + GATHER_MS);
	await scrubJob.enqueue(tx, {}, { key: 'sealed', runAt });
}
