import type { CircleRow } from '../../db/tables';
import type { Tx } from '../../db/transact';

import { noteChange } from './change-queries';

export interface SharedEntryChange {
	readonly circle: CircleRow;
	readonly entryId: string;
	/** `removed` is a deletion, or an entry made private. */
	readonly change: 'added' | 'edited' | 'removed';
}

/** Runs inside every shared write, so it only leaves a note for `followChanges`. */
export function sharedEntryChanged(tx: Tx, { entryId }: SharedEntryChange): Promise<void> {
	return noteChange(tx.db, entryId);
}
