import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { errorCodeOf } from '../log';

export const PHOTO_FOLDER = 'photos';

export interface PhotoStore {
	/** Resolves once the bytes would survive a power cut. */
	put(name: string, bytes: Buffer): Promise<void>;
	get(name: string): Promise<Buffer | null>;
	remove(name: string): Promise<void>;
}

async function syncFolder(folder: string): Promise<void> {
	// Windows cannot open a folder, and its renames need no such step.
	if (process.platform === 'win32') return;
	const handle = await open(folder, 'r');
	await handle.sync().finally(() => handle.close());
}

export function folderPhotoStore(root: string): PhotoStore {
	const locate = (name: string): string => join(root, name.slice(0, 2), name);
	return {
		async put(name, bytes) {
			const file = locate(name);
			const created = await mkdir(dirname(file), { recursive: true, mode: 0o700 });
			await writeFile(`${file}.part`, bytes, { flush: true, mode: 0o600 });
			await rename(`${file}.part`, file);
			await syncFolder(dirname(file));
			if (created) await syncFolder(dirname(created));
		},
		get: (name) =>
			readFile(locate(name)).catch((error: unknown) => {
				if (errorCodeOf(error) === 'ENOENT') return null;
				throw error;
			}),
		async remove(name) {
			await rm(locate(name), { force: true });
			await rm(`${locate(name)}.part`, { force: true });
		},
	};
}
