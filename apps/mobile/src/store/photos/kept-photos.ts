import type { Photo } from '@journal/core';
import { z } from 'zod';

import type { PickedPhoto } from '@/services/device-services';
import type { AccountContext } from '@/store/engine/account-context';
import { DEVICE_STORAGE } from '@/store/engine/app-error';
import { timedName, timeOfName } from '@/store/engine/records';

const KEPT = 'kept:';
/** A younger file may belong to an editor in another browser tab that has stored no draft yet. */
const GRACE_MS = 3_600_000;

/** The file behind a photo's path or link, if the photo is still only on this device. */
export function keptFileOf(pathOrLink: string): string | undefined {
	return pathOrLink.startsWith(KEPT) ? pathOrLink.slice(KEPT.length) : undefined;
}

export interface KeptPhotos {
	/** Copies a picked photo out of the system's cache. Its path and links then name that copy. */
	keep(picked: PickedPhoto): Promise<Photo>;
	/** Removes the files that no write or draft needs. */
	sweep(): Promise<void>;
	removeAll(): Promise<void>;
}

export function createKeptPhotos({ services, records, userId }: AccountContext): KeptPhotos {
	const { photoFiles, clock } = services;
	const suffix = `-${encodeURIComponent(userId)}.jpg`;
	const ownFiles = async (): Promise<string[]> =>
		(await photoFiles.names()).filter((name) => name.endsWith(suffix));

	return {
		async keep({ uri, width, height }) {
			const name = timedName(services) + suffix;
			await photoFiles.keep(name, uri).catch(() => Promise.reject(DEVICE_STORAGE));
			const path = KEPT + name;
			return { path, url: path, thumbnailUrl: path, width, height };
		},
		async sweep() {
			const old = (await ownFiles()).filter(
				(name) => timeOfName(name) < clock.now() - GRACE_MS,
			);
			if (old.length === 0) return;
			const holders = await Promise.all(
				['drafts', 'outbox'].map((folder) => records.folder(folder).list(z.unknown())),
			);
			if (holders.some(({ unreadable }) => unreadable.length > 0)) return;
			const mentions = JSON.stringify(holders.map(({ found }) => [...found.values()]));
			await Promise.all(
				old.filter((name) => !mentions.includes(name)).map(photoFiles.remove),
			);
		},
		async removeAll() {
			await Promise.all((await ownFiles()).map(photoFiles.remove));
		},
	};
}
