import { isSealedPhoto, ROUTES, type PhotoFile } from '@journal/core';
import { z } from 'zod';

import type { PickedPhoto } from '@/services/device-services';
import type { AccountContext } from '@/store/engine/account-context';
import { DEVICE_STORAGE, failWith } from '@/store/engine/app-error';
import { fileSchema } from '@/store/engine/call';
import { writeFolderOf } from '@/store/engine/outbox/write-folder';
import {
	dropSeenPhotos,
	keptFileOf,
	pickedPathOf,
	seenListOf,
	serverFileOf,
	serverPathOf,
	suffixOf,
} from '@/store/engine/photo-names';
import { timedName, timeOfName } from '@/store/engine/records';
import { entryHolding, openSealedPhoto } from '@/store/sealing/sealed-photos';

import { createPhotoLoader, type LoadPhoto } from './photo-loader';
import { createSeenPhotos } from './seen-photos';

/** A younger file may belong to an editor in another browser tab that has stored no draft yet. */
const GRACE_MS = 3_600_000;
/** The first in a file's name is the photo's own, and is also in its path. */
const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** One account's photos on this device: those picked here, and those seen. */
export interface KeptPhotos {
	/** Copies a picked photo out of the system's cache. Its path then names that copy. */
	keep(picked: PickedPhoto): Promise<PhotoFile>;
	readonly load: LoadPhoto;
	/** A photo at full size, if this device has it. */
	readFull(path: string): Promise<Uint8Array | null>;
	/** The same from the server, opened if it is sealed, and not kept. Null if it does not open. */
	fetchFull(path: string): Promise<Uint8Array | null>;
	/**
	 * Removes the files that no record, write or draft names. Without `inRecords`, which must hold
	 * the paths of all records, it removes only picked files.
	 */
	sweep(inRecords?: ReadonlySet<string>): Promise<void>;
	/** Removes the photos that the server has. */
	removeSeen(): Promise<void>;
	removeAll(): Promise<void>;
}

export function createKeptPhotos(context: AccountContext): KeptPhotos {
	const { services, records } = context;
	const { photoFiles, clock } = services;
	const suffix = suffixOf(context.userId);
	const ownFiles = async (): Promise<string[]> =>
		(await photoFiles.names()).filter((name) => name.endsWith(suffix));

	async function copy({ uri, width, height }: PickedPhoto): Promise<PhotoFile> {
		const name = timedName(services) + suffix;
		await photoFiles.keep(name, uri).catch(failWith(DEVICE_STORAGE));
		return { path: pickedPathOf(name), width, height };
	}

	async function sweep(inRecords?: Pick<ReadonlySet<string>, 'has'>): Promise<void> {
		const spare = (await ownFiles()).filter((name) => {
			const path = serverPathOf(name);
			if (path === undefined) return timeOfName(name) < clock.now() - GRACE_MS;
			return inRecords !== undefined && !inRecords.has(path);
		});
		if (spare.length === 0) return;
		const folders = [records.folder('drafts'), writeFolderOf(records, 'outbox')];
		const holders = await Promise.all(folders.map((folder) => folder.list(z.unknown())));
		const held = JSON.stringify(holders.map(({ found }) => [...found.values()]));
		const mentioned = new Set(held.match(UUID));
		// A write or draft that cannot be read may name a picked file, which is the only copy.
		const isInDoubt = holders.some(({ unreadable }) => unreadable.length > 0);
		const unnamed = spare.filter((name) => {
			const [id] = name.match(UUID) ?? [];
			return id && !mentioned.has(id) && (serverPathOf(name) !== undefined || !isInDoubt);
		});
		await Promise.all(unnamed.map(photoFiles.remove));
	}

	const load = createPhotoLoader(context);
	const noteSeen = createSeenPhotos(context, {
		names: ownFiles,
		remove: (paths) => sweep({ has: (path) => !paths.has(path) }),
	});

	return {
		keep: (picked) =>
			copy(picked).catch(() => dropSeenPhotos(photoFiles).then(() => copy(picked))),
		load(want) {
			noteSeen(want.path);
			return load(want);
		},
		readFull: (path) => photoFiles.read(keptFileOf(path) ?? serverFileOf(path, 'full', suffix)),
		async fetchFull(path) {
			const bytes = fileSchema.parse(
				await context.call(ROUTES.exportPhoto, { params: { path } }),
			);
			if (!isSealedPhoto(path)) return bytes;
			const entryId = entryHolding(context, path) ?? '';
			return (await openSealedPhoto(context, { entryId, size: 'full' }, bytes)) ?? null;
		},
		sweep,
		async removeSeen() {
			const list = seenListOf(records);
			await Promise.all([dropSeenPhotos(photoFiles, suffix), list.names().then(list.remove)]);
		},
		async removeAll() {
			await Promise.all((await ownFiles()).map(photoFiles.remove));
		},
	};
}
