import { ROUTES, type PhotoFile } from '@journal/core';

import { invalid } from '@/store/engine/app-error';
import type { SendContext } from '@/store/engine/outbox/write-kind';

import { keptFileOf, uploadedFileOf } from './photo-names';

const FILE_GONE = invalid('A photo is no longer on this device. Remove it or add it again.');

/** Uploads the photos that are only on this device, and resolves to the server's path for each. */
export async function uploadPhotos(
	photos: readonly PhotoFile[],
	{ call, notes, photoFiles, saveNotes, reportProgress }: SendContext,
): Promise<string[]> {
	const uploaded = { ...notes };
	for (const [index, { path }] of photos.entries()) {
		const file = keptFileOf(path);
		if (file === undefined || uploaded[path]) continue;
		const upload = await photoFiles.uploadOf(file);
		if (!upload) throw FILE_GONE;
		const onProgress = (part: number): void => reportProgress((index + part) / photos.length);
		onProgress(0);
		const onServer = (await call(ROUTES.uploadPhoto, { upload, onProgress })).path;
		uploaded[path] = onServer;
		await saveNotes({ ...uploaded });
		// Without room for this copy, the photo is fetched when it is next shown.
		const uri = await photoFiles.uriOf(file);
		if (uri) await photoFiles.keep(uploadedFileOf(file, onServer), uri).catch(() => undefined);
	}
	return photos.map(({ path }) => uploaded[path] ?? path);
}
