import axios from 'axios';

import type { SharedFile } from './share-file';

let offered = '';

export function forgetSharedFiles(): void {
	URL.revokeObjectURL(offered);
}

async function blobOf({ content, mimeType }: SharedFile): Promise<Blob> {
	if (typeof content === 'string') return new Blob([content], { type: mimeType });
	const headers = { Authorization: `Bearer ${content.token}` };
	return (await axios.get<Blob>(content.url, { headers, responseType: 'blob' })).data;
}

/** Offers a file as a download. */
export async function shareFile(file: SharedFile): Promise<void> {
	forgetSharedFiles();
	offered = URL.createObjectURL(await blobOf(file));
	Object.assign(document.createElement('a'), { href: offered, download: file.name }).click();
}
