import { compareText, ERASED_PARTNER, LEFT_CIRCLE } from '@journal/core';

import type { Context } from '../../context';
import type { Db } from '../../db/tables';

import type { SyncPlace } from './cursor';
import type { CollectionKind, Reader } from './feed-kind';
import { latestListed, unlistedIds } from './sync-queries';

/** Sorts after every day, instant and id. */
const HIGHEST = '~';
/** The `at` of records that are gone, which sorts them below all others. */
const GONE = '';
const URGENT_PER_KIND = 500;

export const START: SyncPlace = { at: HIGHEST, kind: '', id: '' };

/** Kinds that have no records: an item of one only says that something has happened to a circle. */
export const CIRCLE_NEWS = [LEFT_CIRCLE, ERASED_PARTNER];

export function collectionsOf({ features }: Context): CollectionKind[] {
	return features.flatMap(({ feed = [] }) => feed.filter((kind) => 'list' in kind));
}

function highestFirst(left: SyncPlace, right: SyncPlace): number {
	const part = left.at !== right.at ? 'at' : left.kind !== right.kind ? 'kind' : 'id';
	return compareText(right[part], left[part]);
}

async function listedBelow(
	db: Db,
	reader: Reader,
	{ kind, list }: CollectionKind,
	{ below, limit }: { below: SyncPlace; limit: number },
): Promise<SyncPlace[]> {
	const id = kind === below.kind ? below.id : kind < below.kind ? HIGHEST : '';
	const found = list(db, reader).map((one) => latestListed(db, one, { at: below.at, id }, limit));
	return (await Promise.all(found)).flat().map((row) => ({ at: row.at, kind, id: row.id }));
}

/** A device drops a record only when told to, so even a first sync names what is gone. */
async function gonePlaces(ctx: Context, reader: Reader): Promise<SyncPlace[]> {
	const kinds = [...collectionsOf(ctx), ...CIRCLE_NEWS.map((kind) => ({ kind, list: () => [] }))];
	const found = kinds.map(async ({ kind, list }) => {
		const ids = await unlistedIds(ctx.db, { userId: reader.id, kind }, list(ctx.db, reader));
		return ids.map((id) => ({ at: GONE, kind, id }));
	});
	return (await Promise.all(found)).flat();
}

/** The next places of a first sync: the newest records of any kind, and last what is gone. */
export async function placesBelow(
	ctx: Context,
	reader: Reader,
	below: SyncPlace,
	limit: number,
): Promise<SyncPlace[]> {
	const found = collectionsOf(ctx).map((kind) =>
		listedBelow(ctx.db, reader, kind, { below, limit }),
	);
	const listed = (await Promise.all(found)).flat();
	const gone = listed.length < limit ? await gonePlaces(ctx, reader) : [];
	return [...listed, ...gone.filter((place) => highestFirst(below, place) < 0)]
		.sort(highestFirst)
		.slice(0, limit);
}

export async function urgentKeys(
	ctx: Context,
	reader: Reader,
): Promise<{ kind: string; id: string }[]> {
	const found = collectionsOf(ctx).map(async ({ kind, urgent }) =>
		((await urgent?.(ctx, reader, URGENT_PER_KIND)) ?? []).map(({ id }) => ({ kind, id })),
	);
	return (await Promise.all(found)).flat();
}
