import type { Context, Viewer } from '../context';
import type { Db, HeldTextRow } from '../db/tables';
import type { Tx } from '../db/transact';
import type { Router } from '../http/router';
import type { AnyJob } from '../jobs/job';

import type { FeedKind } from './sync/feed-kind';

/** One file pair of the export: `<name>.json` and `<name>.md`. */
export interface ExportSection {
	readonly name: string;
	readonly title: string;
	/** Called once for each file. Read in pages, and never inside a transaction. */
	items(): AsyncIterable<{ json: unknown; markdown: string }>;
}

export interface ExportScope {
	readonly viewer: Viewer;
	/** Circles that the viewer may read. From those they left, only their own words belong. */
	readonly circleIds: readonly string[];
	/** The viewer's own name, their partner's, or "Former partner". */
	nameOf(userId: string): string;
	/** The date of an instant in the viewer's own zone. */
	dayOf(instant: string): string;
}

/** Something that shows a photo, such as an entry. */
export interface PhotoHolder {
	readonly id: string;
	readonly path: string;
	/** Changing it ends every link that was signed before. */
	readonly link_key: string;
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
	readonly jobs?: readonly AnyJob[];
	/** What shows any of these photos, among the things that the viewer may see now. */
	photoHolders?(
		db: Db,
		viewer: Pick<Viewer, 'id' | 'circleId'>,
		paths: readonly string[],
	): Promise<PhotoHolder[]>;
	exportSections?(ctx: Context, scope: ExportScope): ExportSection[];
	/**
	 * Removes what a user wrote, just before their row goes and takes its `ownedBy` rows with it.
	 * `circleIds` are all the circles that they were ever in, locked and closed by now.
	 */
	erase?(tx: Tx, userId: string, circleIds: readonly string[]): Promise<void>;
}
