import { photoFileName, sectionFiles } from '@journal/core';
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { isRefusal, toAppError } from '@/store/engine/app-error';
import { letScreenDraw } from '@/store/engine/let-screen-draw';
import { keptFileOf } from '@/store/engine/photo-names';
import type { Runtime } from '@/store/runtime';

import { sentenceFor, gather, type Gathered } from './gather';

const ITEMS_AT_ONCE = 100;
const PHOTOS_AT_ONCE = 4;
/** After this many failures in a row the server counts as gone, so that thousands don't time out. */
const MOST_FAILURES = 2 * PHOTOS_AT_ONCE;

export interface ExportProgress {
	readonly step: 'writing' | 'photos';
	readonly done: number;
	readonly total: number;
}

export interface ExportJob {
	/** Takes the archive's bytes in order. */
	write(bytes: Uint8Array<ArrayBuffer>): void;
	onProgress(progress: ExportProgress): void;
	readonly signal: AbortSignal;
}

interface Archive {
	/** Files are written one after another. */
	startText(name: string): (text: string, isLast?: boolean) => void;
	addPhoto(name: string, bytes: Uint8Array): void;
	/** Lets the screen draw, and rejects once the person has stopped the export. */
	pause(progress: ExportProgress): Promise<void>;
	end(): void;
}

function openArchive({ services: { clock } }: Runtime, job: ExportJob): Archive {
	const zip = new Zip((error, bytes) => {
		if (error) throw error;
		job.write(bytes);
	});
	return {
		startText(name) {
			const file = new ZipDeflate(name, { level: 1 });
			zip.add(file);
			return (text, isLast) => file.push(strToU8(text), isLast);
		},
		addPhoto(name, bytes) {
			const file = new ZipPassThrough(name);
			zip.add(file);
			file.push(bytes, true);
		},
		async pause(progress) {
			if (!job.signal.aborted) job.onProgress(progress);
			await letScreenDraw(clock);
			if (job.signal.aborted) throw new Error('The export was stopped.');
		},
		end: () => zip.end(),
	};
}

/** In the archive every photo is a plain JPEG, also one that is sealed or not yet sent. */
function plainPath(path: string): string {
	return keptFileOf(path) ?? path.replace(/\.sealed$/, '.jpg');
}

/** Resolves to the photos that the words name. */
async function addWords(archive: Archive, { account, sections }: Gathered): Promise<string[]> {
	const paths = new Set<string>();
	const files = sections.flatMap(({ name, title, items }) =>
		sectionFiles(name, title).map((file) => ({ file, items })),
	);
	const total = files.reduce((sum, { items }) => sum + items.length, 0);
	let done = 0;
	archive.startText(account[0])(account[1], true);
	for (const { file, items } of files) {
		const push = archive.startText(file.name);
		let text = file.head;
		for (const [index, format] of items.entries()) {
			const item = format();
			let piece = file.piece(item, index === 0);
			for (const path of item.photoPaths) {
				paths.add(path);
				piece = piece.replaceAll(path, plainPath(path));
			}
			text += piece;
			if (++done % ITEMS_AT_ONCE > 0) continue;
			push(text);
			text = '';
			await archive.pause({ step: 'writing', done, total });
		}
		push(text + file.tail, true);
	}
	return [...paths];
}

/** Resolves to the names of those that could not be had. */
async function addPhotos(
	archive: Archive,
	runtime: Runtime,
	paths: readonly string[],
	isServerThere: boolean,
): Promise<string[]> {
	const { photos } = runtime.account();
	const lacking: string[] = [];
	let failures = isServerThere ? 0 : MOST_FAILURES;

	async function download(path: string, triesLeft: number): Promise<Uint8Array | null> {
		if (failures >= MOST_FAILURES) return null;
		try {
			const bytes = await photos.fetchFull(path);
			failures = 0;
			return bytes;
		} catch (thrown) {
			const error = toAppError(thrown);
			if (error.status === 401) throw error;
			if (isRefusal(error)) return null;
			failures += 1;
			return triesLeft > 0 ? download(path, triesLeft - 1) : null;
		}
	}

	async function add(path: string): Promise<void> {
		const name = photoFileName(plainPath(path));
		const held = await photos.readFull(path).catch(() => null);
		const bytes = held ?? (keptFileOf(path) ? null : await download(path, 1));
		if (bytes) archive.addPhoto(name, bytes);
		else lacking.push(name);
	}

	for (let done = 0; done < paths.length; done += PHOTOS_AT_ONCE) {
		await archive.pause({ step: 'photos', done, total: paths.length });
		await Promise.all(paths.slice(done, done + PHOTOS_AT_ONCE).map(add));
	}
	return lacking;
}

/**
 * Writes the ZIP from this device's copy, and asks the server only for what no device holds.
 * Resolves to what is missing from it, in sentences, which the archive lists too.
 */
export async function exportJournal(runtime: Runtime, job: ExportJob): Promise<string[]> {
	const gathered = await gather(runtime);
	const archive = openArchive(runtime, job);
	await archive.pause({ step: 'writing', done: 0, total: 1 });
	const paths = await addWords(archive, gathered);
	const lacking = await addPhotos(archive, runtime, paths, gathered.isServerThere);
	const why = 'that this device doesn’t have and couldn’t get.';
	const photos = sentenceFor(lacking.length, `photo ${why}`, `photos ${why}`);
	const missing = [...gathered.missing, ...(photos ? [photos] : [])];
	if (missing.length > 0) {
		const lines = [
			'This export is not complete. It lacks:',
			...missing.map((line) => `- ${line}`),
		];
		archive.startText('MISSING.txt')([...lines, '', ...lacking, ''].join('\n'), true);
	}
	archive.end();
	return missing;
}
