import { z } from 'zod';

import { readCursor, writeCursor } from '../../db/paging';

/** How far a first sync has got. Places are sent from the highest to the lowest. */
export interface SyncPlace {
	readonly at: string;
	readonly kind: string;
	readonly id: string;
}

export interface Cursor {
	/** The last of the viewer's own changes that the device has, and that change's stamp. */
	readonly position: number;
	readonly stamp: string;
	/** Of the viewer's single records, as the device has them. */
	readonly digest: string;
	/** Null once the first sync is over. */
	readonly place: SyncPlace | null;
}

const word = z.string().regex(/^[\w:.~-]*$/);
const stamp = z.string().regex(/^\d{1,15}\.[\w-]+$/);
const head = [z.string().regex(/^\d{1,9}$/), stamp, word] as const;
const partsSchema = z.union([z.tuple(head), z.tuple([...head, word, word, word])]);

export function parseCursor(text: string | undefined): Cursor | null {
	const parts = readCursor(text, partsSchema);
	if (!parts) return null;
	const [position, stamp, digest] = parts;
	const place = parts.length === 6 ? { at: parts[3], kind: parts[4], id: parts[5] } : null;
	return { position: Number(position), stamp, digest, place };
}

export function formatCursor({ position, stamp, digest, place }: Cursor): string {
	const rest = place ? [place.at, place.kind, place.id] : [];
	return writeCursor([String(position), stamp, digest, ...rest]);
}
