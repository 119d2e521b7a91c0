import type { CircleRow } from '../../db/tables';
import type { Tx } from '../../db/transact';

export interface SharedEntryChange {
	readonly circle: CircleRow;
	readonly entryId: string;
	/** `removed` is a deletion, or an entry made private. */
	readonly change: 'added' | 'edited' | 'removed';
}

export async function sharedEntryChanged(_tx: Tx, _change: SharedEntryChange): Promise<void> {}
