import { fileKind, isSealedPhoto, ROUTES, type PhotoFile } from '@journal/core';

import {
	DEVICE_STORAGE,
	failWith,
	invalid,
	toAppError,
	UNREACHABLE,
} from '@/store/engine/app-error';
import type { SendContext } from '@/store/engine/outbox/write-kind';
import { keptFileOf, serverFileOf, suffixOf } from '@/store/engine/photo-names';
import { entryHolding, openSealedPhoto, uploadSealedPhoto } from '@/store/sealing/sealed-photos';

const FILE_GONE = invalid('A photo is no longer on this device. Remove it or add it again.');
const UNREADABLE = invalid('A photo is lost or damaged on the server. Remove it or add it again.');

type Context = Pick<SendContext, 'account' | 'call' | 'uploads' | 'saveUploads' | 'reportProgress'>;

/** What holds the photos. A sealed entry takes only sealed ones, and anything else none. */
interface Holder {
	readonly id: string;
	readonly photos: readonly PhotoFile[];
	readonly isSealed: boolean;
	/** For each photo, the plain one that it was sealed from. A restored server may have only that. */
	readonly originals?: readonly (string | undefined)[];
}

/** It is only on this device, or the server has it in the other form. */
export function needsUpload(path: string, isSealed: boolean): boolean {
	return keptFileOf(path) !== undefined || isSealedPhoto(path) !== isSealed;
}

function fileOf(path: string, { account }: Context): string {
	return keptFileOf(path) ?? serverFileOf(path, 'full', suffixOf(account.userId));
}

/** Fetches a photo to this device. Undefined if no entry on the server holds it any more. */
async function fetchFile(
	path: string,
	entryId: string,
	context: Context,
): Promise<string | undefined> {
	const { account, call } = context;
	const { photoFiles } = account.services;
	const [links] = (await call(ROUTES.linkPhotos, { query: { paths: path } })).items;
	if (!links) return undefined;
	const url = account.getState().session.server + links.url;
	const served = await photoFiles.fetchBytes(url).catch(failWith(UNREACHABLE));
	const bytes =
		served && isSealedPhoto(path)
			? await openSealedPhoto(account, { entryId, size: 'full' }, served)
			: served;
	if (!bytes || fileKind(bytes) !== 'jpeg') throw UNREADABLE;
	// Signing out may have cleared the account's files in the meantime.
	if (!account.isOpen()) throw UNREACHABLE;
	await photoFiles.write(fileOf(path, context), bytes).catch(failWith(DEVICE_STORAGE));
	return fileOf(path, context);
}

/** The file to upload for a photo that was picked as `path`, and is on the server as `current`. */
async function findFile(
	path: string,
	current: string,
	entryId: string,
	context: Context,
): Promise<string | undefined> {
	const { photoFiles } = context.account.services;
	for (const file of new Set([fileOf(path, context), fileOf(current, context)]))
		if (await photoFiles.uriOf(file)) return file;
	const fetched = keptFileOf(current)
		? undefined
		: await fetchFile(current, entryHolding(context.account, current) ?? entryId, context);
	if (!fetched && keptFileOf(path)) throw FILE_GONE;
	return fetched;
}

async function upload(
	file: string,
	{ id: entryId, isSealed }: Holder,
	context: Context,
	onProgress: (fraction: number) => void,
): Promise<string> {
	const { account, call } = context;
	if (isSealed) return uploadSealedPhoto(account, { entryId, file, call, onProgress });
	const plain = await account.services.photoFiles.uploadOf(file);
	if (!plain) throw FILE_GONE;
	return (await call(ROUTES.uploadPhoto, { upload: plain, onProgress })).path;
}

/**
 * Uploads what the server lacks of the photos, and then calls `put` with each under its path
 * there. A photo that neither the server nor this device has any more is left out.
 */
export async function withPhotos<Result>(
	holder: Holder,
	context: Context,
	put: (photos: PhotoFile[]) => Promise<Result>,
): Promise<Result> {
	const { photoFiles } = context.account.services;
	const uploaded = { ...context.uploads };

	async function uploadAll(lost: readonly string[]): Promise<PhotoFile[]> {
		const ready: PhotoFile[] = [];
		for (const [index, { path, width, height }] of holder.photos.entries()) {
			let current = uploaded[path] ?? path;
			// Words that are kept as a new entry may bring a photo that was sealed for the old one.
			const isAnothers =
				isSealedPhoto(path) &&
				!uploaded[path] &&
				entryHolding(context.account, path) !== holder.id;
			if (needsUpload(current, holder.isSealed) || isAnothers || lost.includes(current)) {
				const original = holder.originals?.[index];
				const file =
					(await findFile(path, current, holder.id, context)) ??
					(original && (await findFile(original, original, holder.id, context)));
				if (!file) continue;
				const onProgress = (part: number): void =>
					context.reportProgress((index + part) / holder.photos.length);
				onProgress(0);
				current = uploaded[path] = await upload(file, holder, context, onProgress);
				await context.saveUploads({ ...uploaded });
				// Without room for this copy, the photo is fetched when it is next shown.
				const uri = await photoFiles.uriOf(file);
				if (uri)
					await photoFiles.keep(fileOf(current, context), uri).catch(() => undefined);
			}
			ready.push({ path: current, width, height });
		}
		return ready;
	}

	const photos = await uploadAll([]);
	try {
		return await put(photos);
	} catch (error) {
		// The server removes an upload that no entry has claimed for a while, and a restore loses some.
		if (toAppError(error).code !== 'photo_missing') throw error;
		const paths = photos.map(({ path }) => path);
		const { items } = await context.call(ROUTES.linkPhotos, { query: { paths: paths.join() } });
		return put(
			await uploadAll(paths.filter((path) => !items.some((item) => item.path === path))),
		);
	}
}
