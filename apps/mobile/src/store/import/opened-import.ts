import type { PhotoFault } from '@journal/core';
import type { FoundEntry, FoundJournal, FoundPhoto } from '@journal/core/import';

import type { PickedPhoto } from '@/services/device-services';
import type { PickedFile } from '@/services/picked-file';

/** The device's way from a photo's bytes to the JPEG that the journal keeps. */
export interface PhotoDecoder {
	prepare(bytes: Uint8Array): Promise<PickedPhoto | PhotoFault>;
	drop(uri: string): void;
}

/** One entry to be: an entry of the file, or a part of a long one. */
export interface Candidate extends Omit<FoundEntry, 'key' | 'parts'> {
	/** What its id will start with. */
	readonly stem: string;
	readonly text: string;
	/** Its photos that this device cannot read, which `photos` lacks. */
	readonly heicCount: number;
}

/** A chosen file that has been read, and is still open for its photos. */
export interface OpenedImport extends Omit<FoundJournal, 'entries'> {
	readonly file: PickedFile;
	readonly candidates: readonly Candidate[];
	/** How many of the file's entries are in several parts. */
	readonly splitCount: number;
	decode(photo: FoundPhoto): Promise<PickedPhoto | PhotoFault>;
	readonly drop: PhotoDecoder['drop'];
}
