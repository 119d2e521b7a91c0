import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { Config, Env } from '../config';
import { errorCodeOf, type Log } from '../log';

import { keepToOwner } from './owner-only';

export const PHOTO_FOLDER = 'photos';

export interface PhotoStore {
	/** Resolves once the bytes would survive a power cut. */
	put(name: string, bytes: Buffer): Promise<void>;
	get(name: string): Promise<Buffer | null>;
	remove(name: string): Promise<void>;
}

/** Flushes a file, or the names in a folder, to the disk. */
export async function syncPath(path: string): Promise<void> {
	// Windows cannot open a folder, and its renames need no such step.
	if (process.platform === 'win32') return;
	const handle = await open(path, 'r');
	await handle.sync().finally(() => handle.close());
}

export function photoFile(root: string, name: string): string {
	return join(root, name.slice(0, 2), name);
}

export function folderPhotoStore(root: string): PhotoStore {
	const locate = (name: string): string => photoFile(root, name);
	return {
		async put(name, bytes) {
			const file = locate(name);
			const created = await mkdir(dirname(file), { recursive: true, mode: 0o700 });
			try {
				await writeFile(`${file}.part`, bytes, { flush: true, mode: 0o600 });
			} catch (error) {
				// On a full disk, half a photo would take the last room from the writing.
				await rm(`${file}.part`, { force: true });
				throw error;
			}
			await rename(`${file}.part`, file);
			await syncPath(dirname(file));
			if (created) await syncPath(dirname(created));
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

export function usesBucket(env: Env): boolean {
	return Boolean(env.S3_BUCKET || env.S3_ENDPOINT);
}

export async function openPhotoStore(config: Config, env: Env, log: Log): Promise<PhotoStore> {
	if (!usesBucket(env)) {
		const root = join(config.DATA_DIR, PHOTO_FOLDER);
		await keepToOwner(root, 0o700, log);
		return folderPhotoStore(root);
	}
	const { s3PhotoStore } = await import('./s3-photo-store');
	return s3PhotoStore(env, log);
}
