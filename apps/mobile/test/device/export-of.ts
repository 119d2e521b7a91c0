import { strFromU8, unzipSync } from 'fflate';

import { exportJournal, type ExportJob } from '@/store/export/export-journal';

import type { TestDevice } from './test-device';

interface Exported {
	readonly missing: string[];
	readonly files: Record<string, Uint8Array>;
	readonly texts: Record<string, string>;
}

export async function exportOf(
	device: TestDevice,
	job: Partial<ExportJob> = {},
): Promise<Exported> {
	const pieces: Uint8Array[] = [];
	let isOver = false;
	const running = exportJournal(device.runtime, {
		write: (bytes) => pieces.push(bytes),
		onProgress() {},
		signal: new AbortController().signal,
		...job,
	});
	void Promise.allSettled([running]).then(() => (isOver = true));
	while (!isOver) await device.settle(1);
	const missing = await running;
	const files = unzipSync(Buffer.concat(pieces));
	const texts = Object.entries(files).map(([name, bytes]) => [name, strFromU8(bytes)]);
	return { missing, files, texts: Object.fromEntries(texts) };
}
