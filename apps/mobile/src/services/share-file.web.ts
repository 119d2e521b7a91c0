import type { GrowingFile, SharedFile } from './share-file';

let offered = '';

export function forgetSharedFiles(): void {
	URL.revokeObjectURL(offered);
}

function download(name: string, blob: Blob): void {
	forgetSharedFiles();
	offered = URL.createObjectURL(blob);
	Object.assign(document.createElement('a'), { href: offered, download: name }).click();
}

/** Offers a file as a download. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
	download(name, new Blob([content], { type: mimeType }));
}

/** Each piece becomes a Blob at once. The browser keeps those outside the page's memory. */
export function startSharedFile(): GrowingFile {
	let pieces: Blob[] | undefined = [];
	return {
		write: (bytes) => void pieces?.push(new Blob([bytes])),
		async offer({ name, mimeType }) {
			const whole = new Blob(pieces, { type: mimeType });
			// A Blob that the browser had no room for fails only when it is read.
			await whole.slice(-1).arrayBuffer();
			download(name, whole);
		},
		discard: () => void (pieces = undefined),
	};
}
