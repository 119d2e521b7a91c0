import { fileKind } from '@journal/core';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { PhotoFiles } from './device-services';
import { bytesOfReply, thumbnailAt } from './photo-bytes';

declare global {
	interface FormData {
		/** React Native streams such a part from its file. */
		append(name: string, part: { uri: string; name: string; type: string }): void;
	}
}

// Only names are stored, because iOS moves the app's folder on every update.
const picked = (): Directory => new Directory(Paths.document, 'kept-photos');
/** The system leaves its cache out of backups, and trims it when the phone runs out of room. */
const seen = (): Directory => new Directory(Paths.cache, 'seen-photos');
const folderOf = (name: string): Directory => (/^(full|thumb)-/.test(name) ? seen() : picked());

function existing(name: string): File | null {
	const file = new File(folderOf(name), name);
	return file.exists ? file : null;
}

/** Enough of a file to tell its kind. */
const HEAD_BYTES = 64;

function isJpeg(file: File): boolean {
	const handle = file.open();
	try {
		return fileKind(handle.readBytes(HEAD_BYTES)) === 'jpeg';
	} finally {
		handle.close();
	}
}

/** Writes in the cache first, because a copy or a download that is cut short leaves half a file. */
async function writeWhole(name: string, write: (partial: File) => Promise<void>): Promise<void> {
	const partial = (): File => new File(Paths.cache, `partial-${name}`);
	try {
		if (partial().exists) partial().delete();
		await write(partial());
		folderOf(name).create({ idempotent: true });
		if (!existing(name)) partial().move(new File(folderOf(name), name));
	} finally {
		if (partial().exists) partial().delete();
	}
}

// Version 0.1.0 kept photos in the image cache, where nothing else would remove them.
void Image.clearDiskCache().catch(() => false);

export const photoFiles: PhotoFiles = {
	keep: (name, sourceUri) =>
		writeWhole(name, async (partial) => new File(sourceUri).copy(partial)),
	download: (name, url) =>
		writeWhole(name, async (partial) => {
			await File.downloadFileAsync(url, partial);
			if (!isJpeg(partial)) throw new Error('The answer is not a photo.');
		}),
	fetchBytes: (url) => fetch(url).then(bytesOfReply),
	read: async (name) => (await existing(name)?.bytes()) ?? null,
	write: (name, bytes) => writeWhole(name, async (partial) => partial.write(bytes)),
	thumbnailOf: (name) => thumbnailAt(new File(folderOf(name), name).uri),
	uriOf: async (name) => existing(name)?.uri ?? null,
	async uploadOf(name) {
		const file = existing(name);
		if (!file) return null;
		const form = new FormData();
		form.append('file', { uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' });
		return { form, bytes: file.size };
	},
	names: async () =>
		[picked(), seen()]
			.flatMap((folder) => (folder.exists ? folder.list() : []))
			.map((file) => file.name),
	remove: async (name) => existing(name)?.delete(),
};
