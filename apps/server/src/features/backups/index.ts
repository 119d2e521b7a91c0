import { z } from 'zod';

import { defineJob } from '../../jobs/job';
import { MINUTE_MS } from '../../time';
import type { Feature } from '../feature';

import { backUpIfDue, prepareBackups } from './nightly-backup';

const nightlyBackup = defineJob({
	name: 'backups.nightly',
	payload: z.object({}),
	everyMs: 10 * MINUTE_MS,
	run: backUpIfDue,
});

export const backupsFeature: Feature = {
	start: ({ config }) => prepareBackups(config),
	jobs: [nightlyBackup],
};
