import type { Photo } from '@journal/core';

import type { Context, Viewer } from '../../context';
import type { Signer } from '../../db/signer';
import type { EntryRow } from '../../db/tables';
import { HOUR_MS } from '../../time';
import type { PhotoHolder } from '../feature';

// A link stays the same for this long, so that devices can cache the photo, and lives twice that.
const LINK_PERIOD_MS = 12 * HOUR_MS;

export type StoredPhoto = Pick<Photo, 'path' | 'width' | 'height'>;
type Holder = Omit<PhotoHolder, 'path'>;

/** Who a result is for, and until when its links work. */
export interface LinkReader {
	readonly sign: Signer;
	readonly viewerId: string;
	/** Epoch seconds. */
	readonly expires: string;
}

export function linkReaderOf({ sign, clock }: Context, viewer: Viewer): LinkReader {
	const period = Math.floor(clock().getTime() / LINK_PERIOD_MS);
	return { sign, viewerId: viewer.id, expires: String(((period + 2) * LINK_PERIOD_MS) / 1000) };
}

export function storedPhotos(row: Pick<EntryRow, 'photos'>): StoredPhoto[] {
	return row.photos === '[]' ? [] : JSON.parse(row.photos);
}

export function linkSignature(reader: LinkReader, holder: Holder, path: string): string {
	return reader.sign('photo', path, holder.id, holder.link_key, reader.viewerId, reader.expires);
}

export function photoLinks(
	reader: LinkReader,
	holder: Holder,
	path: string,
): Pick<Photo, 'url' | 'thumbnailUrl'> {
	const sig = linkSignature(reader, holder, path);
	const query = `entry=${holder.id}&viewer=${reader.viewerId}&expires=${reader.expires}&sig=${sig}`;
	return { url: `/photos/${path}?${query}`, thumbnailUrl: `/photos/${path}?size=thumb&${query}` };
}
