import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from '@/services/picked-file';

/** A browser makes no copy. */
export function forgetPickedFiles(): void {}

export async function pickFile(): Promise<PickedFile | null> {
	const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
	if (!asset?.file) return null;
	const { file, uri } = asset;
	return {
		name: file.name,
		size: file.size,
		read: async (offset, length) =>
			new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
		close: () => URL.revokeObjectURL(uri),
	};
}
