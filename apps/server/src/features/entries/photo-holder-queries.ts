import type { Db, EntryRow } from '../../db/tables';

type EntryWithPhoto = Pick<EntryRow, 'id' | 'author_id' | 'circle_id' | 'link_key'> & {
	path: string;
};

/** Finds anyone's entries. Check `maySeeEntry` before handing a row on. */
export function entriesWithPhotos(db: Db, paths: readonly string[]): Promise<EntryWithPhoto[]> {
	return db
		.selectFrom('entry_photos')
		.innerJoin('entries', 'entries.id', 'entry_photos.entry_id')
		.select(['id', 'author_id', 'circle_id', 'link_key', 'path'])
		.where('path', 'in', paths)
		.orderBy('id')
		.execute();
}
