import { IMPORT_LIMITS, ImportFault, type Archive } from '@journal/core/import';
import {
	ERR_ENCRYPTED_CENTRAL_DIRECTORY,
	ERR_UNSUPPORTED_COMPRESSION,
	Reader,
	Uint8ArrayWriter,
	ZipReader,
	type FileEntry,
} from '@zip.js/zip.js/lib/zip-core-native.js';

import type { PickedFile } from '@/services/picked-file';

/** Enough of a file to tell its kind. */
const HEAD_BYTES = 256;

// Hermes has neither workers nor a decompressor, and a browser takes the same path as a phone.
const ZIP_OPTIONS = {
	useWebWorkers: false,
	useCompressionStream: false,
	checkCrc32: true,
	// fflate, which packs the app's export, sets a flag in only one of a file's two headers.
	checkLocalDirectory: false,
	// Nothing is ever unpacked under its name.
	filenameValidation: 'tolerant',
} as const;

async function readRange(file: PickedFile, offset: number, length: number): Promise<Uint8Array> {
	// A damaged archive can claim a list of files of any size.
	if (length > IMPORT_LIMITS.textBytes) throw new ImportFault('heavy');
	const available = Math.min(length, file.size - offset);
	if (available <= 0) return new Uint8Array();
	return file.read(offset, available).catch(() => Promise.reject(new ImportFault('unavailable')));
}

class RangeReader extends Reader<PickedFile> {
	constructor(private readonly file: PickedFile) {
		super(file);
		this.size = file.size;
	}

	override readUint8Array(offset: number, length: number): Promise<Uint8Array> {
		return readRange(this.file, offset, length);
	}
}

function explain(error: unknown): never {
	if (error instanceof ImportFault) throw error;
	const { message } = Object(error);
	if (message === ERR_ENCRYPTED_CENTRAL_DIRECTORY) throw new ImportFault('encrypted');
	throw new ImportFault(message === ERR_UNSUPPORTED_COMPRESSION ? 'packing' : 'cutOff');
}

async function openZip(file: PickedFile): Promise<Archive> {
	const zip = new ZipReader(new RangeReader(file), ZIP_OPTIONS);
	const entries = new Map<string, FileEntry>();
	let count = 0;
	for await (const entry of zip.getEntriesGenerator()) {
		if (++count > IMPORT_LIMITS.files) throw new ImportFault('manyFiles');
		if (entry.encrypted) throw new ImportFault('encrypted');
		// Some Windows programs write their own separator.
		if (!entry.directory) entries.set(entry.filename.replaceAll('\\', '/'), entry);
	}
	return {
		sizes: new Map([...entries].map(([name, entry]) => [name, entry.uncompressedSize])),
		read: async (name) =>
			(await entries.get(name)?.getData(new Uint8ArrayWriter()).catch(explain)) ??
			new Uint8Array(),
	};
}

/** Goes by the first bytes, not the name. Only the list of files is kept in memory. */
export async function openArchive(file: PickedFile): Promise<Archive> {
	if (file.size === 0) throw new ImportFault('empty');
	const head = String.fromCharCode(...(await readRange(file, 0, HEAD_BYTES)));
	if (head.startsWith('PK')) return openZip(file).catch(explain);
	if (/^(\xff\xfe|\xfe\xff)?\0?[{[]\0/.test(head)) throw new ImportFault('encoding');
	if (!/^(\xef\xbb\xbf)?\s*[{[]/.test(head)) throw new ImportFault('foreign');
	const name = /\.json$/i.test(file.name) ? file.name : `${file.name}.json`;
	return { sizes: new Map([[name, file.size]]), read: () => readRange(file, 0, file.size) };
}
