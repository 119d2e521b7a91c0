import { mkdir, mkdtemp, rmdir } from 'node:fs/promises';
import { join } from 'node:path';

import { SettingError } from '../config';
import { errorCodeOf } from '../log';

/** Makes the folder that `setting` names if it is missing, and tries a write in it. */
export async function requireWritable(setting: string, folder: string): Promise<void> {
	try {
		await mkdir(folder, { recursive: true, mode: 0o700 });
		await rmdir(await mkdtemp(join(folder, '.trial-')));
	} catch (error) {
		throw new SettingError(
			`${setting}: ${folder} is not a folder that this user may write to (${errorCodeOf(error)}).`,
		);
	}
}
