import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import { duringSystemDialog } from '@/services/app-presence';
import type { PickedFile } from '@/services/picked-file';
import { pickedFolder } from '@/services/picked-folder';

/** An app that was killed has not removed its copy of a chosen file. */
export function forgetPickedFiles(): void {
	if (pickedFolder().exists) pickedFolder().delete();
}

/** Null if the person cancels. Any kind may be chosen, since apps label a ZIP in many ways. */
export async function pickFile(): Promise<PickedFile | null> {
	const [asset] = (await duringSystemDialog(() => getDocumentAsync())).assets ?? [];
	if (!asset) return null;
	const file = new File(asset.uri);
	return {
		name: asset.name,
		size: file.size,
		async read(offset, length) {
			const handle = file.open(FileMode.ReadOnly);
			try {
				handle.offset = offset;
				return handle.readBytes(length);
			} finally {
				handle.close();
			}
		},
		close() {
			if (file.exists) file.delete();
		},
	};
}
