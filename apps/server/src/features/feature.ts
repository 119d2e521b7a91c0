import type { ExportItem, ExportReader, ExportSectionName } from '@journal/core';

import type { Context, Viewer } from '../context';
import type { CircleRow, Db, HeldTextRow } from '../db/tables';
import type { Tx } from '../db/transact';
import type { Router } from '../http/router';
import type { AnyJob } from '../jobs/job';

import type { ReminderRule } from './reminder-rule';
import type { FeedKind } from './sync/feed-kind';

/** Read in pages, and never inside a transaction. */
export type ExportItems = AsyncIterable<ExportItem>;

/** One file pair of the export. Its functions are called once for each file. */
export interface ExportSection {
	readonly name: ExportSectionName;
	/** What `GET /sync` gives too. The app exports these from its own copy. */
	items(): ExportItems;
	/** The viewer's own words that no device holds. The app asks the server for these. */
	unsyncedItems?(): ExportItems;
}

export interface ExportScope extends ExportReader {
	readonly viewer: Viewer;
	/** Circles that the viewer may read. */
	readonly circleIds: readonly string[];
	/** From these, only the viewer's own words belong. */
	readonly leftCircleIds: readonly string[];
}

/** Something that shows a photo, such as an entry. */
export interface PhotoHolder {
	readonly id: string;
	readonly path: string;
	/** Changing it ends every link that was signed before. */
	readonly link_key: string;
}

/** A closed circle of a deleted account. Each batch is a transaction that holds the circle's lock. */
export interface Erasure {
	readonly userId: string;
	readonly circleId: string;
	/** Whoever still reads the circle. Each batch tells their feed what it changed. */
	readonly keeperIds: readonly string[];
	/** Repeats `remove`, which gives what it removed, until that is nothing. */
	untilNone(remove: (tx: Tx) => Promise<readonly unknown[]>): Promise<void>;
	/** Goes through the ids of all of the circle's rows in a table, whoever wrote them. */
	inBatches(
		table: 'entries' | 'reveals' | 'replies' | 'letters' | 'events' | 'ideas' | 'insights',
		work: (tx: Tx, ids: readonly string[]) => Promise<void>,
	): Promise<void>;
}

/**
 * How a feature hears from one that may not import it. Each runs inside the write's transaction,
 * with the circle locked.
 */
export interface Listeners {
	/** A circle was made, joined or closed. */
	membersChanged?(tx: Tx, circleId: string): Promise<void>;
	/** An entry that is shared, or was until now, was written or deleted. */
	sharedEntryChanged?(
		tx: Tx,
		circle: CircleRow,
		entry: { id: string; isShared: boolean },
	): Promise<void>;
	/** An event was made or edited. */
	eventSaved?(tx: Tx, circle: CircleRow, eventId: string): Promise<void>;
	/** The viewer deleted a record that a restore has lost. No other device may bring it back. */
	deletionLost?(tx: Tx, viewer: Viewer, record: { kind: string; id: string }): Promise<void>;
	moodChanged?(tx: Tx, circleId: string, dayKey: string): Promise<void>;
}

export async function tellFeatures(
	tx: Tx,
	tell: (on: Listeners) => Promise<void> | undefined,
): Promise<void> {
	for (const { on } of tx.ctx.features) if (on) await tell(on);
}

export interface Feature {
	/** Runs before the first request. Throw a SettingError to stop the start. */
	start?(ctx: Context): Promise<void>;
	routes?(router: Router, ctx: Context): void;
	/** The kinds of record that it adds to `GET /sync`. */
	readonly feed?: readonly FeedKind[];
	/** For texts that open later. A restore holds them, and `isHeld` says so, until their author syncs. */
	readonly sealedTexts?: {
		list(db: Db): Promise<HeldTextRow[]>;
		/** Opens those that would have opened. The author's circle is locked, and open. */
		release(tx: Tx, author: Viewer, itemIds: readonly string[]): Promise<void>;
	};
	readonly on?: Listeners;
	/** What the server reminds browsers of, since they cannot schedule anything themselves. */
	readonly reminders?: readonly ReminderRule[];
	readonly jobs?: readonly AnyJob[];
	/** What shows any of these photos, among the things that the viewer may see now. */
	photoHolders?(
		db: Db,
		viewer: Pick<Viewer, 'id' | 'circleId'>,
		paths: readonly string[],
	): Promise<PhotoHolder[]>;
	hasReplyTo?(db: Db, entryId: string): Promise<boolean>;
	exportSections?(ctx: Context, scope: ExportScope): ExportSection[];
	/**
	 * Removes what a deleted account wrote in one circle. It may run again after a kill. The user's
	 * row goes afterwards, and takes any `ownedBy` rows that are left.
	 */
	erase?(erasure: Erasure): Promise<void>;
}
