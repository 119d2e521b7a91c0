import { strFromU8, unzipSync } from 'fflate';

import { exportJournal, type ExportJob } from '@/store/export/export-journal';

import { finished } from './finished';
import type { TestDevice } from './test-device';

interface Exported {
	readonly missing: string[];
	readonly zip: Uint8Array;
	readonly files: Record<string, Uint8Array>;
	readonly texts: Record<string, string>;
}

export async function exportOf(
	device: TestDevice,
	job: Partial<ExportJob> = {},
): Promise<Exported> {
	const pieces: Uint8Array[] = [];
	const running = exportJournal(device.runtime, {
		write: (bytes) => pieces.push(bytes),
		onProgress() {},
		signal: new AbortController().signal,
		...job,
	});
	const missing = await finished(device, running);
	const zip = Buffer.concat(pieces);
	const files = unzipSync(zip);
	const texts = Object.entries(files).map(([name, bytes]) => [name, strFromU8(bytes)]);
	return { missing, zip, files, texts: Object.fromEntries(texts) };
}
