import { LIMITS } from '../contract/limits';

const FORMATS = 'Use a JPEG, PNG or WebP photo.';

export const PHOTO_FAULTS = {
	empty: 'That file is empty.',
	heavy: `That photo is over ${LIMITS.photoBytes / 2 ** 20} MB.`,
	vast: `That photo has more than ${LIMITS.photoPixels / 1e6} megapixels.`,
	drawing: `That is an SVG drawing, not a photo. ${FORMATS}`,
	foreign: `That file isn’t a photo we can read. ${FORMATS}`,
	damaged: 'That photo is damaged or cut short. Try another copy of it.',
	unfetched:
		'That photo couldn’t be fetched from your library. If it is in the cloud, check your connection.',
	heic: `This browser can’t read HEIC photos. ${FORMATS}`,
	heicUpload: `The server can’t read HEIC. ${FORMATS}`,
} as const;

export type PhotoFault = keyof typeof PHOTO_FAULTS;

export interface Size {
	readonly width: number;
	readonly height: number;
}

function latin1(bytes: Uint8Array): string {
	return String.fromCharCode(...bytes);
}

type FileKind = 'jpeg' | 'png' | 'webp' | 'heic' | 'convertible' | 'empty' | 'drawing' | 'foreign';

const SIGNATURES: readonly (readonly [RegExp, FileKind])[] = [
	[/^$/, 'empty'],
	[/^\xff\xd8\xff/, 'jpeg'],
	[/^\x89PNG/, 'png'],
	[/^RIFF.{4}WEBP/s, 'webp'],
	[/^.{4}ftyp(hei|hev|mif1|msf1)/s, 'heic'],
	[/^(.{4}ftypavif|GIF8|II\*\0|MM\0\*)/s, 'convertible'],
	[/<svg/i, 'drawing'],
];

/** Goes by the first bytes. A phone turns a HEIC or a `convertible` picture into a JPEG. */
export function fileKind(bytes: Uint8Array): FileKind {
	const head = latin1(bytes.subarray(0, 1024));
	return SIGNATURES.find(([signature]) => signature.test(head))?.[1] ?? 'foreign';
}

/** Searches from the end, where the mark is unless a motion photo's video follows it. */
function holdsAfter(bytes: Uint8Array, start: number, mark: string): boolean {
	const first = mark.charCodeAt(0);
	for (let at = bytes.lastIndexOf(first); at > start; at = bytes.lastIndexOf(first, at - 1)) {
		if (latin1(bytes.subarray(at, at + mark.length)) === mark) return true;
	}
	return false;
}

export function isVast({ width, height }: Size): boolean {
	return width * height > LIMITS.photoPixels;
}

const START_OF_SCAN = 0xda;
const FRAME_HEADERS = [0xc0, 0xc1, 0xc2];

/** Walks the segments, because the thumbnail inside the metadata has an end mark of its own. */
function jpegFault(bytes: Uint8Array, view: DataView): PhotoFault | null {
	let at = 2;
	while (at + 9 <= bytes.length) {
		const marker = view.getUint8(at + 1);
		if (bytes[at] !== 0xff || marker === 0xff) {
			at += 1;
			continue;
		}
		if (marker === START_OF_SCAN) return holdsAfter(bytes, at, '\xff\xd9') ? null : 'damaged';
		const frame = { height: view.getUint16(at + 5), width: view.getUint16(at + 7) };
		if (FRAME_HEADERS.includes(marker) && isVast(frame)) return 'vast';
		at += 2 + view.getUint16(at + 2);
	}
	return 'damaged';
}

function pngFault(bytes: Uint8Array, view: DataView): PhotoFault | null {
	if (bytes.length < 24) return 'damaged';
	if (isVast({ width: view.getUint32(16), height: view.getUint32(20) })) return 'vast';
	return holdsAfter(bytes, 24, 'IEND') ? null : 'damaged';
}

/**
 * What is wrong with a file, found without decoding it. Decoders are no help here: they fill a
 * photo that was cut short with grey, and run out of memory on a vast one.
 */
export function photoFault(bytes: Uint8Array, reported: Size): PhotoFault | null {
	const kind = fileKind(bytes);
	if (kind === 'empty') return kind;
	if (isVast(reported)) return 'vast';
	const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
	if (kind === 'jpeg') return jpegFault(bytes, view);
	if (kind === 'png') return pngFault(bytes, view);
	if (kind === 'webp') return view.getUint32(4, true) + 8 > bytes.length ? 'damaged' : null;
	return kind === 'heic' || kind === 'convertible' ? null : kind;
}

/** The size at which a photo is kept. A small one is never enlarged. */
export function keptSize({ width, height }: Size, longest: number = LIMITS.photoEdge): Size {
	const scale = Math.min(1, longest / Math.max(width, height));
	const scaled = (edge: number): number => Math.max(1, Math.round(edge * scale));
	return { width: scaled(width), height: scaled(height) };
}
