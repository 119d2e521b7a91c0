import { keptSize } from '@journal/core';

import type { PickedPhoto } from './device-services';

async function blobAt(uri: string): Promise<Blob> {
	return (await fetch(uri)).blob();
}

export async function readPicked(uri: string): Promise<Uint8Array> {
	return new Uint8Array(await (await blobAt(uri)).arrayBuffer());
}

export function uriOfBytes(bytes: Uint8Array): string {
	return URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
}

/**
 * The manipulator's browser build resamples in JavaScript, which freezes the page, and turns what
 * is transparent black. The browser's own decoder does neither.
 */
export async function toJpeg(uri: string, quality: number, edge?: number): Promise<PickedPhoto> {
	const bitmap = await createImageBitmap(await blobAt(uri));
	const { width, height } = keptSize(bitmap, edge);
	const canvas = new OffscreenCanvas(width, height);
	const context = canvas.getContext('2d');
	if (!context) throw new Error('This browser cannot draw.');
	context.fillStyle = 'white';
	context.fillRect(0, 0, width, height);
	context.imageSmoothingQuality = 'high';
	context.drawImage(bitmap, 0, 0, width, height);
	bitmap.close();
	const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
	return { uri: URL.createObjectURL(jpeg), width, height };
}

export function dropPicked(uri: string): void {
	URL.revokeObjectURL(uri);
}
