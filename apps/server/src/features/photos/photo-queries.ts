import type { Db, PhotoRow } from '../../db/tables';
import type { Tx } from '../../db/transact';

export async function addPhoto(db: Db, photo: PhotoRow): Promise<void> {
	await db.insertInto('photos').values(photo).execute();
}

export async function hasPhoto(db: Db, path: string): Promise<boolean> {
	const photo = db.selectFrom('photos').select('path').where('path', '=', path);
	return (await photo.executeTakeFirst()) !== undefined;
}

export async function ownsPhoto(db: Db, ownerId: string, path: string): Promise<boolean> {
	const photo = db.selectFrom('photos').select('owner_id').where('path', '=', path);
	return (await photo.executeTakeFirst())?.owner_id === ownerId;
}

/** The lock keeps the sweep from taking a photo while it is being attached. */
export function lockOwnPhotos(
	tx: Tx,
	ownerId: string,
	paths: readonly string[],
): Promise<PhotoRow[]> {
	const own = tx.db.selectFrom('photos').selectAll().where('owner_id', '=', ownerId);
	return tx.locking(own.where('path', 'in', paths).orderBy('path')).execute();
}

export async function linkPhotos(db: Db, entryId: string, paths: readonly string[]): Promise<void> {
	await db
		.insertInto('entry_photos')
		.values(paths.map((path) => ({ entry_id: entryId, path })))
		.execute();
}

export async function unlinkPhotos(
	tx: Tx,
	entryId: string,
	paths: readonly string[],
): Promise<void> {
	await tx.db
		.deleteFrom('entry_photos')
		.where('entry_id', '=', entryId)
		.where('path', 'in', paths)
		.execute();
	await setLooseSince(tx.db, paths, tx.now.toISOString());
}

export async function setLooseSince(
	db: Db,
	paths: readonly string[],
	since: string | null,
): Promise<void> {
	await db.updateTable('photos').set({ loose_since: since }).where('path', 'in', paths).execute();
}

export async function lockLoosePhotos(tx: Tx, before: string, limit: number): Promise<string[]> {
	const loose = tx.db.selectFrom('photos').select('path').where('loose_since', '<', before);
	return (await tx.locking(loose.limit(limit)).execute()).map((row) => row.path);
}

export async function removeUnattached(db: Db, paths: readonly string[]): Promise<string[]> {
	const rows = await db
		.deleteFrom('photos')
		.where('path', 'in', paths)
		.where(
			'path',
			'not in',
			db.selectFrom('entry_photos').select('path').where('path', 'in', paths),
		)
		.where(
			'path',
			'not in',
			db.selectFrom('reveal_sides').select('photo_path').where('photo_path', 'in', paths),
		)
		.returning('path')
		.execute();
	return rows.map((row) => row.path);
}
