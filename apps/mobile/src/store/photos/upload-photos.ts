import { ROUTES, type PhotoFile } from '@journal/core';

import { invalid } from '@/store/engine/app-error';
import type { SendContext } from '@/store/engine/outbox/write-kind';

import { keptFileOf, serverFileOf, uploadedFileOf } from './photo-names';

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

/**
 * After a restore the server may lack photos that it once had. Those that this device holds are
 * uploaded again. Resolves to the photos that there still are, each under its path on the server.
 */
export async function replaceLostPhotos(
	photos: readonly PhotoFile[],
	{ call, photoFiles }: SendContext,
): Promise<PhotoFile[]> {
	const paths = photos.map(({ path }) => path).filter((path) => !keptFileOf(path));
	if (paths.length === 0) return [...photos];
	const { items: present } = await call(ROUTES.linkPhotos, { query: { paths: paths.join() } });
	const names = await photoFiles.names();

	async function replace(photo: PhotoFile): Promise<PhotoFile[]> {
		if (!paths.includes(photo.path) || present.some(({ path }) => path === photo.path))
			return [photo];
		const stem = serverFileOf(photo.path, 'full', '');
		const file = names.find((name) => name.startsWith(stem));
		const [upload, uri] = file
			? [await photoFiles.uploadOf(file), await photoFiles.uriOf(file)]
			: [];
		if (!file || !upload || !uri) return [];
		const { path } = await call(ROUTES.uploadPhoto, { upload });
		const name = serverFileOf(path, 'full', file.slice(stem.length));
		await photoFiles.keep(name, uri).catch(() => undefined);
		return [{ ...photo, path }];
	}
	return (await Promise.all(photos.map(replace))).flat();
}
