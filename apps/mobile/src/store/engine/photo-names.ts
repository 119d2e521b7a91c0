import type { PhotoSize } from '@journal/core';

import type { PhotoFiles } from '@/services/device-services';
import type { Records } from '@/store/engine/records';

// A file's name is a stem and then its account's suffix. The stem of a picked photo is the time and
// a random id. That of a photo which the server has is its size and its path there.
const SERVER_STEM = /^(?:full|thumb)-([0-9a-f-]{36})(\.sealed)?/;
const PICKED_PATH = 'kept:';

export const suffixOf = (userId: string): string => `-${encodeURIComponent(userId)}.jpg`;

export const pickedPathOf = (name: string): string => PICKED_PATH + name;

/** The file behind a photo's path, if the photo is still only on this device. */
export function keptFileOf(path: string): string | undefined {
	return path.startsWith(PICKED_PATH) ? path.slice(PICKED_PATH.length) : undefined;
}

export function serverFileOf(path: string, size: PhotoSize, suffix: string): string {
	return `${size}-${path.replace(/\.jpg$/, '')}${suffix}`;
}

/** Undefined for a picked file. */
export function serverPathOf(name: string): string | undefined {
	const [, id, ending = '.jpg'] = SERVER_STEM.exec(name) ?? [];
	return id && id + ending;
}

/** Where the order in which an account's photos were last seen is kept. */
export const seenListOf = (account: Records): Records => account.folder('seen-photos').copyFolder();

/** Removes the photos that can be fetched again: everyone's, or those of one account's suffix. */
export async function dropSeenPhotos(photoFiles: PhotoFiles, suffix = ''): Promise<void> {
	const names = await photoFiles.names();
	const seen = names.filter((name) => name.endsWith(suffix) && serverPathOf(name));
	await Promise.all(seen.map(photoFiles.remove));
}
