import { randomUUID } from 'node:crypto';

import type { PhotoLinks, PhotoSize } from '@journal/core';

import type { Context, Viewer } from '../../context';
import { sameSecret } from '../../db/signer';
import { transact, type Tx } from '../../db/transact';
import { notFound, Refusal, signedOut } from '../../refusal';
import { lockViewer } from '../circles/access';
import type { PhotoHolder } from '../feature';

import type { EncodedPhoto } from './encode-photo';
import { linkReaderOf, linkSignature, photoLinks, type StoredPhoto } from './photo-links';
import { addPhoto, hasPhoto, linkPhotos, lockOwnPhotos, unlinkPhotos } from './photo-queries';
import { receivePhoto } from './receive-photo';
import { splitSealedPhoto } from './split-sealed-photo';

export function thumbnailName(path: string): string {
	return path.replace(/\.\w+$/, '.thumb$&');
}

export async function removeFiles({ photos }: Context, path: string): Promise<void> {
	await Promise.all([photos.remove(path), photos.remove(thumbnailName(path))]);
}

export async function uploadPhoto(
	ctx: Context,
	viewer: Viewer,
	upload: AsyncIterable<Buffer>,
): Promise<string> {
	return storePhoto(ctx, viewer, `${randomUUID()}.jpg`, await receivePhoto(upload));
}

export async function uploadSealedPhoto(
	ctx: Context,
	viewer: Viewer,
	upload: AsyncIterable<Buffer>,
	thumbnailBytes: number,
): Promise<string> {
	const photo = await receivePhoto(upload, (bytes) => splitSealedPhoto(bytes, thumbnailBytes));
	return storePhoto(ctx, viewer, `${randomUUID()}.sealed`, photo);
}

async function storePhoto(
	ctx: Context,
	viewer: Viewer,
	path: string,
	{ full, thumbnail, width, height }: EncodedPhoto,
): Promise<string> {
	// The row comes first, so that the sweep also finds the files of an upload that was cut short.
	await transact(ctx, async (tx) => {
		await lockViewer(tx, viewer);
		const loose_since = tx.now.toISOString();
		const bytes = full.length + thumbnail.length;
		await addPhoto(tx.db, { path, owner_id: viewer.id, width, height, bytes, loose_since });
	});
	await Promise.all([ctx.photos.put(path, full), ctx.photos.put(thumbnailName(path), thumbnail)]);
	if (await hasPhoto(ctx.db, path)) return path;
	// The account was deleted meanwhile, and its files may have been removed before these arrived.
	await removeFiles(ctx, path);
	throw signedOut();
}

/** Someone else's photo answers like an unknown one. */
export async function ownPhotos(
	tx: Tx,
	ownerId: string,
	paths: readonly string[],
): Promise<StoredPhoto[]> {
	const rows = paths.length > 0 ? await lockOwnPhotos(tx, ownerId, paths) : [];
	return paths.map((path) => {
		const row = rows.find((photo) => photo.path === path);
		if (!row)
			throw new Refusal('photo_missing', 'A photo is no longer on the server. Add it again.');
		return { path, width: row.width, height: row.height };
	});
}

export async function attachPhotos(
	tx: Tx,
	entryId: string,
	{ before, after }: { before: readonly string[]; after: readonly string[] },
): Promise<void> {
	const removed = before.filter((path) => !after.includes(path));
	const added = after.filter((path) => !before.includes(path));
	if (removed.length > 0) await unlinkPhotos(tx, entryId, removed);
	if (added.length > 0) await linkPhotos(tx.db, entryId, added);
}

async function visibleHolders(
	{ db, features }: Context,
	viewer: Pick<Viewer, 'id' | 'circleId'>,
	paths: readonly string[],
): Promise<PhotoHolder[]> {
	if (paths.length === 0) return [];
	const found = features.map((feature) => feature.photoHolders?.(db, viewer, paths) ?? []);
	return (await Promise.all(found)).flat();
}

/** A photo that the viewer may not see is left out, like one that never existed. */
export async function linksToPhotos(
	ctx: Context,
	viewer: Viewer,
	paths: readonly string[],
): Promise<PhotoLinks[]> {
	const holders = await visibleHolders(ctx, viewer, paths);
	const reader = linkReaderOf(ctx, viewer);
	return paths.flatMap((path) => {
		const holder = holders.find((found) => found.path === path);
		return holder ? { path, ...photoLinks(reader, holder, path) } : [];
	});
}

interface PhotoLink {
	readonly path: string;
	readonly size?: PhotoSize;
	readonly entry?: string;
	readonly viewer?: string;
	readonly expires?: string;
	readonly sig?: string;
}

/** A link works only while the one it was made for can still see the photo on its holder. */
export async function readPhoto(ctx: Context, link: PhotoLink): Promise<Buffer> {
	const { path, viewer: viewerId = '', expires = '', sig = '' } = link;
	const holders = await visibleHolders(ctx, { id: viewerId, circleId: null }, [path]);
	const holder = holders.find(({ id }) => id === link.entry);
	const works =
		holder !== undefined &&
		sameSecret(sig, linkSignature({ sign: ctx.sign, viewerId, expires }, holder, path)) &&
		Number(expires) * 1000 > ctx.clock().getTime();
	const bytes =
		works && (await ctx.photos.get(link.size === 'thumb' ? thumbnailName(path) : path));
	if (!bytes) throw notFound('photo');
	return bytes;
}
