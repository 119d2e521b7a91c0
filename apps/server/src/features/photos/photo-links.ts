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
export interface Audience {
	readonly sign: Signer;
	readonly viewerId: string;
	/** Epoch seconds. */
	readonly expires: string;
}

export function audienceOf({ sign, clock }: Context, viewer: Viewer): Audience {
	const period = Math.floor(clock().getTime() / LINK_PERIOD_MS);
	return { sign, viewerId: viewer.id, expires: String(((period + 2) * LINK_PERIOD_MS) / 1000) };
}

export function storedPhotos(row: Pick<EntryRow, 'photos'>): StoredPhoto[] {
	return JSON.parse(row.photos);
}

export function linkSignature(audience: Audience, holder: Holder, path: string): string {
	return audience.sign(
		'photo',
		path,
		holder.id,
		holder.link_key,
		audience.viewerId,
		audience.expires,
	);
}

export function photoLinks(
	audience: Audience,
	holder: Holder,
	path: string,
): Pick<Photo, 'url' | 'thumbnailUrl'> {
	const sig = linkSignature(audience, holder, path);
	const query = `entry=${holder.id}&viewer=${audience.viewerId}&expires=${audience.expires}&sig=${sig}`;
	return { url: `/photos/${path}?${query}`, thumbnailUrl: `/photos/${path}?size=thumb&${query}` };
}
