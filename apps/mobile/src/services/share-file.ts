import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { duringSystemDialog } from '@/services/app-presence';
import { NoShareSheet } from '@/services/no-share-sheet';

export interface FileLabel {
	readonly name: string;
	readonly mimeType: string;
	/** iOS's name for the same type. */
	readonly uti: string;
}

export interface SharedFile extends FileLabel {
	readonly content: string | Uint8Array<ArrayBuffer>;
}

/** A file that is written piece by piece, so that it is never in memory whole. */
export interface GrowingFile {
	write(bytes: Uint8Array<ArrayBuffer>): void;
	offer(label: FileLabel): Promise<void>;
	/** After this, writing does nothing. */
	discard(): void;
}

function folder(): Directory {
	return new Directory(Paths.cache, 'shared-files');
}

/** Not done straight after sharing: on Android the other app may still be reading the file. */
export function forgetSharedFiles(): void {
	if (folder().exists) folder().delete();
}

function newFile(name: string): File {
	forgetSharedFiles();
	folder().create();
	const file = new File(folder(), name);
	file.create();
	return file;
}

function openShareSheet(file: File, { mimeType, uti }: FileLabel): Promise<void> {
	return duringSystemDialog(() => shareAsync(file.uri, { mimeType, UTI: uti })).catch(
		(cause: unknown) => Promise.reject(new NoShareSheet('No share sheet', { cause })),
	);
}

/** Offers a file through the share sheet. */
export async function shareFile({ content, ...label }: SharedFile): Promise<void> {
	const file = newFile(label.name);
	file.write(content);
	await openShareSheet(file, label);
}

export function startSharedFile(): GrowingFile {
	const file = newFile('unfinished');
	const handle = file.open();
	let isOpen = true;
	function close(): void {
		if (isOpen) handle.close();
		isOpen = false;
	}
	return {
		write: (bytes) => (isOpen ? handle.writeBytes(bytes) : undefined),
		async offer(label) {
			close();
			file.rename(label.name);
			await openShareSheet(new File(folder(), label.name), label);
		},
		discard() {
			close();
			forgetSharedFiles();
		},
	};
}
