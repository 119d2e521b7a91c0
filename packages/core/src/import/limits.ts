export const IMPORT_LIMITS = {
	/** All the JSON files together, unpacked. Each is parsed whole. Photos are not counted. */
	textBytes: 128 * 2 ** 20,
	nesting: 64,
	entries: 100_000,
	files: 200_000,
} as const;

const FORMATS = 'Choose a Day One export in JSON, or the ZIP that this app exports.';

export const IMPORT_FAULTS = {
	empty: 'That file is empty.',
	foreign: `That file isn’t a journal we can read. ${FORMATS}`,
	part: 'That is only a part of an export. Choose the whole ZIP.',
	encrypted: 'That ZIP has a password. Unpack it, and pack it again without one.',
	cutOff: 'That ZIP is cut off or damaged. Copy or export it again.',
	packing: 'That ZIP is packed in a way we can’t read. Unpack it, and pack it again.',
	syntax: 'That file’s JSON is cut off or damaged. Export it again.',
	encoding: 'That file’s text isn’t UTF-8. Export it again, and don’t save it from an editor.',
	unavailable: 'That file can’t be opened any more. Choose it again.',
	heavy: `That file holds over ${IMPORT_LIMITS.textBytes / 2 ** 20} MB of text. Export a few years at a time.`,
	deep: `That file’s JSON is nested over ${IMPORT_LIMITS.nesting} levels deep, which no journal is.`,
	manyEntries: `That file holds over ${IMPORT_LIMITS.entries / 1000},000 entries. Export a few years at a time.`,
	manyFiles: `That ZIP holds over ${IMPORT_LIMITS.files / 1000},000 files. Export a few years at a time.`,
} as const;

/** Why a whole file cannot be read. Its message is fit to show. */
export class ImportFault extends Error {
	constructor(readonly fault: keyof typeof IMPORT_FAULTS) {
		super(IMPORT_FAULTS[fault]);
	}
}
