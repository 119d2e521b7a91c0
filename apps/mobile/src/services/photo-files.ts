import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from './device-services';

declare global {
	interface FormData {
		/** React Native streams such a part from its file. */
		append(name: string, part: { uri: string; name: string; type: string }): void;
	}
}

// Only names are stored, because iOS moves the app's folder on every update.
const folder = (): Directory => new Directory(Paths.document, 'kept-photos');

function existing(name: string): File | null {
	const file = new File(folder(), name);
	return file.exists ? file : null;
}

export const photoFiles: PhotoFiles = {
	async keep(name, sourceUri) {
		folder().create({ idempotent: true });
		new File(sourceUri).copy(new File(folder(), name));
	},
	uriOf: async (name) => existing(name)?.uri ?? null,
	async uploadOf(name) {
		const file = existing(name);
		if (!file) return null;
		const form = new FormData();
		form.append('file', { uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' });
		return { form, bytes: file.size };
	},
	names: async () => (folder().exists ? folder().list() : []).map((file) => file.name),
	remove: async (name) => existing(name)?.delete(),
};
