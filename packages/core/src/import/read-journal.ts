import { LIMITS } from '../contract/limits';
import { EXPORT_SECTIONS } from '../export/files';
import type { Key } from '../sealing';

import { dayOneEntries, readDayOneEntry } from './day-one';
import type { Finding, FoundEntry, Omission, ReadContext } from './findings';
import { IMPORT_LIMITS, ImportFault } from './limits';
import {
	exportOwner,
	readOwnEntry,
	readOwnReveal,
	type ExportOwner,
	type Importer,
} from './own-export';
import { parseJson } from './parse-json';

const ITEMS_AT_ONCE = 200;
const ACCOUNT_FILE = 'account.json';
/** The size of a section's file that lists nothing. */
const EMPTY_SECTION_BYTES = 4;

const OWN_READERS = new Map([
	['entries', readOwnEntry],
	['just-for-me', readOwnEntry],
	['memories', readOwnReveal],
	['questions', readOwnReveal],
]);

const TITLES = new Map<string, string>([
	...Object.entries(EXPORT_SECTIONS),
	['unsent', 'Changes that were not sent'],
	['drafts', 'Drafts'],
]);

/** The files of a ZIP, or one JSON file alone. */
export interface Archive {
	/** Unpacked, in bytes, by name. */
	readonly sizes: ReadonlyMap<string, number>;
	read(name: string): Promise<Uint8Array>;
}

export interface ReadOptions extends Importer {
	readonly timeZone: string;
	readonly keys: readonly Key[];
	/** Awaited now and then, so that a screen can draw. */
	pause(): Promise<void>;
}

export interface FoundJournal {
	readonly entries: readonly FoundEntry[];
	readonly omissions: readonly Omission[];
	/** Of an export of ours. */
	readonly owner?: ExportOwner;
}

const folderOf = (name: string): string => name.slice(0, name.lastIndexOf('/') + 1);
const baseOf = (name: string): string => name.slice(folderOf(name).length);

/** Day One may call a `.jpg` a "jpeg", and repacking may change a name's case. */
const photoKey = (name: string): string => name.toLowerCase().replace(/\.\w+$/, '');

/** What macOS adds when it packs a folder. */
const isSystemFile = (name: string): boolean => /(^|\/)(__MACOSX\/|\._)/.test(name);

/** Drops an entry that the file repeats, and gives a key of its own to one that only shares a key. */
function distinct(entries: readonly FoundEntry[]): FoundEntry[] {
	const byKey = new Map<string, FoundEntry>();
	const wordsOf = ({ key, writtenAt, parts }: FoundEntry): string =>
		[key, writtenAt, ...parts].join(' ');
	for (const entry of entries) {
		const first = byKey.get(entry.key);
		if (!first) byKey.set(entry.key, entry);
		else if (wordsOf(first) !== wordsOf(entry))
			byKey.set(wordsOf(entry), { ...entry, key: wordsOf(entry) });
	}
	return [...byKey.values()];
}

/**
 * Reads every Day One journal and every export of ours in an archive, in any folder. It opens no
 * photo. Rejects with an `ImportFault` if the archive holds no journal that it can read.
 */
export async function readJournal(archive: Archive, options: ReadOptions): Promise<FoundJournal> {
	const files = [...archive.sizes].filter(([name]) => !isSystemFile(name));
	const jsonFiles = files.filter(([name]) => /\.json$/i.test(name));
	if (jsonFiles.reduce((sum, [, size]) => sum + size, 0) > IMPORT_LIMITS.textBytes)
		throw new ImportFault('heavy');
	const photos = new Map(
		files
			.filter(([, size]) => size > 0 && size <= LIMITS.photoBytes)
			.map(([name]) => [photoKey(name), name]),
	);
	const entries: FoundEntry[] = [];
	const omissions: Omission[] = [];
	const owners = new Map<string, ExportOwner>();
	const faults: ImportFault[] = [];
	let [itemCount, journalCount] = [0, 0];

	const jsonOf = async (name: string): Promise<unknown> => parseJson(await archive.read(name));

	async function readItems(
		file: string,
		items: unknown,
		read: (raw: unknown, context: ReadContext) => Finding[] | undefined,
	): Promise<void> {
		if (!Array.isArray(items)) throw new ImportFault('foreign');
		itemCount += items.length;
		if (itemCount > IMPORT_LIMITS.entries) throw new ImportFault('manyEntries');
		journalCount++;
		const context = { photoAt: (path: string) => photos.get(photoKey(folderOf(file) + path)) };
		for (const [index, raw] of items.entries()) {
			const name = `${baseOf(file)}, entry ${index + 1}`;
			for (const found of read(raw, context) ?? [{ kind: 'unreadable', name }]) {
				if ('kind' in found) omissions.push(found);
				else entries.push(found);
			}
			if ((index + 1) % ITEMS_AT_ONCE === 0) await options.pause();
		}
	}

	async function readFile(name: string, size: number): Promise<void> {
		const owner = owners.get(folderOf(name));
		if (!owner) {
			const items = dayOneEntries(await jsonOf(name));
			const { timeZone } = options;
			return readItems(name, items, (raw, at) => readDayOneEntry(raw, { ...at, timeZone }));
		}
		const section = baseOf(name).slice(0, -'.json'.length);
		const read = OWN_READERS.get(section);
		if (read) {
			const own = { owner, keys: options.keys };
			await readItems(name, await jsonOf(name), (raw, at) => read(raw, { ...at, ...own }));
		} else if (baseOf(name) !== ACCOUNT_FILE && size > EMPTY_SECTION_BYTES) {
			omissions.push({ kind: 'section', name: TITLES.get(section) ?? baseOf(name) });
		}
	}

	for (const [name] of jsonFiles.filter(([name]) => baseOf(name) === 'just-for-me.json')) {
		const account = folderOf(name) + ACCOUNT_FILE;
		if (archive.sizes.has(account))
			owners.set(folderOf(name), exportOwner(await jsonOf(account), options));
	}
	for (const [name, size] of jsonFiles) {
		await readFile(name, size).catch((error: unknown) => {
			// One damaged journal does not keep the others out.
			if (!(error instanceof ImportFault) || error.fault === 'manyEntries') throw error;
			faults.push(error);
			omissions.push({ kind: 'file', name: baseOf(name) });
		});
	}
	if (journalCount === 0) throw faults[0] ?? new ImportFault('foreign');
	return { entries: distinct(entries), omissions, owner: [...owners.values()][0] };
}
