import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { duringSystemDialog } from '@/services/app-presence';
import { NoShareSheet } from '@/services/no-share-sheet';

export interface SharedFile {
	readonly name: string;
	readonly mimeType: string;
	/** iOS's name for the same type. */
	readonly uti: string;
	/** Text, or an address on our server that is streamed to disk. */
	readonly content: string | { readonly url: string; readonly token: string };
}

function folder(): Directory {
	return new Directory(Paths.cache, 'shared-files');
}

/** Not done straight after sharing: on Android the other app may still be reading the file. */
export function forgetSharedFiles(): void {
	if (folder().exists) folder().delete();
}

/** Offers a file through the share sheet. */
export async function shareFile({ name, mimeType, uti, content }: SharedFile): Promise<void> {
	forgetSharedFiles();
	folder().create();
	const file = new File(folder(), name);
	if (typeof content === 'string') file.write(content);
	else
		await File.downloadFileAsync(content.url, file, {
			headers: { Authorization: `Bearer ${content.token}` },
		});
	await duringSystemDialog(() => shareAsync(file.uri, { mimeType, UTI: uti })).catch(
		(cause: unknown) => Promise.reject(new NoShareSheet('No share sheet', { cause })),
	);
}
