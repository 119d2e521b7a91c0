import type { Db, HeldTextRow } from '../../db/tables';

export async function holdTexts(db: Db, texts: readonly HeldTextRow[]): Promise<void> {
	for (const text of texts) {
		const insert = db.insertInto('held_texts').values(text);
		await insert.onConflict((conflict) => conflict.doNothing()).execute();
	}
}

export async function heldItemsOf(db: Db, userId: string): Promise<string[]> {
	const held = db.selectFrom('held_texts').select('item_id').where('user_id', '=', userId);
	return (await held.execute()).map((row) => row.item_id);
}

/** A held text must not open: since the backup, its author may have changed or withdrawn it. */
export async function isHeld(db: Db, authorId: string, itemId: string): Promise<boolean> {
	return (await heldItemsOf(db, authorId)).includes(itemId);
}

export async function releaseTexts(db: Db, userId: string): Promise<void> {
	await db.deleteFrom('held_texts').where('user_id', '=', userId).execute();
}
