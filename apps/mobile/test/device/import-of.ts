import { randomUUID } from 'node:crypto';

import { photoFault } from '@journal/core';
import type { Key } from '@journal/core/sealing';
import sharp from 'sharp';

import type { Audience } from '@/store/entries/audience';
import { planImport, type ImportPlan } from '@/store/import/import-plan';
import { selectRunStates, type RunState } from '@/store/import/import-runs';
import { openImport } from '@/store/import/open-import';
import type { OpenedImport, PhotoDecoder } from '@/store/import/opened-import';
import { runImport } from '@/store/import/run-import';
import { undoImport } from '@/store/import/undo-import';

import { finished } from './finished';
import type { TestDevice } from './test-device';

/** This device has no encoder, so a sound photo is kept as it is. */
function decoderOf({ gallery }: TestDevice): PhotoDecoder {
	return {
		async prepare(bytes) {
			const fault = photoFault(bytes, { width: 0, height: 0 });
			if (fault || Buffer.from(bytes).includes('ftypheic')) return fault ?? 'heic';
			const uri = `file:///cache/${randomUUID()}`;
			gallery.set(uri, bytes);
			const { width, height } = await sharp(bytes).metadata();
			return { uri, width, height };
		},
		drop: (uri) => void gallery.delete(uri),
	};
}

export function opened(device: TestDevice, bytes: Uint8Array, keys?: Key[]): Promise<OpenedImport> {
	const file = {
		name: 'Export.zip',
		size: bytes.length,
		read: async (offset: number, length: number) =>
			new Uint8Array(bytes.subarray(offset, offset + length)),
		close() {},
	};
	return finished(device, openImport(device.runtime, file, decoderOf(device), keys));
}

export async function previewOf(device: TestDevice, bytes: Uint8Array): Promise<ImportPlan> {
	const file = await opened(device, bytes);
	return planImport(device.runtime.store.getState(), file);
}

export const lastImport = (device: TestDevice): RunState =>
	selectRunStates(device.runtime.store.getState())[0];

/** Imports a file, and waits until the device has sent what it can. */
export async function importOf(
	device: TestDevice,
	bytes: Uint8Array,
	audience: Audience = null,
	keys?: Key[],
): Promise<RunState> {
	await finished(device, runImport(device.runtime, await opened(device, bytes, keys), audience));
	await device.settle(5000);
	return lastImport(device);
}

export async function undoLast(device: TestDevice): Promise<RunState> {
	await finished(device, undoImport(device.runtime, lastImport(device).run));
	await device.settle(5000);
	return lastImport(device);
}
