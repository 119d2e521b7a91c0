import { chmod } from 'node:fs/promises';

import { errorCodeOf, type Log } from '../log';

/** Closes a file or a folder, if it exists, to the machine's other users. */
export async function keepToOwner(path: string, mode: 0o600 | 0o700, log: Log): Promise<void> {
	await chmod(path, mode).catch((error: unknown) => {
		// Some network disks have no modes, and a journal on one has to stay usable.
		if (errorCodeOf(error) !== 'ENOENT') log.info(`Could not close ${path} to other users.`);
	});
}
