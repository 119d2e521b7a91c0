import type { LostSpan, Me, RecordKind, RecordOf } from '@journal/core';

import type { Tables } from '@/store/engine/copy/copy-slice';
import type { StoredWrite, Uploads } from '@/store/engine/outbox/stored-write';
import type { WriteKind } from '@/store/engine/outbox/write-kind';

/** A base that no item has. The server refuses the write as stale, so its author reviews it. */
export const STALE = 2 ** 31 - 1;

export interface HealingContext {
	readonly userId: string;
	readonly lost: LostSpan;
	/** As the server has it now. */
	readonly me: Me;
	/** Circles that this device knows were left, and the server does not. */
	readonly leftIds: ReadonlySet<string>;
	/** For a record that depends on another: all that the server has, and all that this device knows. */
	readonly tables: { readonly served: Tables; readonly known: Tables };
	readonly isSending: boolean;
	/** This record has not been asked about since the restore. */
	readonly isFirstLook: boolean;
	/** The kinds of write that have been queued for this record already. */
	readonly queued: readonly string[];
	/** The circle is open, with the same two people, for the server and this device alike. */
	isOpen(circleId: string): boolean;
	/** The partner in that circle has deleted their account, so none of their words may be kept. */
	isErased(circleId: string): boolean;
}

export interface Step extends Pick<StoredWrite, 'kind' | 'item' | 'payload' | 'before'> {
	/** What the person is told was put back. Without it, the step is not worth a mention. */
	readonly label?: string;
	/** Given for a write that makes a new version, on which later edits then build. */
	readonly base?: number | null | 'previous step';
}

export interface Repair<Record> {
	/** Writes that put back what is the owner's. Each kind of write is queued once for a record. */
	readonly steps?: readonly Step[];
	/** Shown in place of the server's record, and asked about again after each sync. Null hides it. */
	readonly keep?: Record | null;
	/** The server's record will go on saying something else, which the screen should mark. */
	readonly isChanged?: boolean;
	/** What the person is told could not be put back. It counts at the first look. */
	readonly missed?: string;
}

/** How one kind of record is put back on a server that has gone back in time. */
export interface Healer<Record> {
	/**
	 * `held` is what this device knew, and `served` what the server has. Null is deleted, and
	 * undefined is unknown to the server. An empty repair takes the server's record.
	 */
	repair(
		held: Record | null,
		served: Record | null | undefined,
		healing: HealingContext,
	): Repair<Record>;
	/** For a record that has versions. */
	readonly versions?: {
		of(record: Record): number | undefined;
		/** An edit that was made from one would do no harm to the other. */
		areAlike(held: Record, served: Record, userId: string): boolean;
		/** Of two that are alike: the paths that the held one's photos have on the server. Null if the edit has to be reviewed. */
		photoPaths?(held: Record, served: Record, edit: StoredWrite): Uploads | null;
	};
}

/** Null for a kind that the server works out by itself. */
export type Healers = { readonly [Kind in RecordKind]: Healer<RecordOf<Kind>> | null };

export function step<Payload>(
	kind: WriteKind<Payload>,
	payload: Payload,
	more: Pick<Step, 'label' | 'base' | 'before'> = {},
): Step {
	return { kind: kind.name, item: kind.item(payload), payload, ...more };
}

interface Saved {
	readonly updatedAt: string;
	readonly version?: number;
}

/** The server lacks the record, or has it as it was before. Otherwise it was saved after the restore. */
export function isBehind(served: Saved | undefined, held: Saved): boolean {
	if (!served) return true;
	if (served.updatedAt !== held.updatedAt) return served.updatedAt < held.updatedAt;
	return (served.version ?? 0) < (held.version ?? 0);
}

/** The base for putting `held` back, or undefined if it has nothing that the server has lost. */
export function baseOver(
	served: Saved | null | undefined,
	held: Saved,
	{ lost }: HealingContext,
): number | null | undefined {
	// Whoever deleted or saved it since the restore may not have seen what was lost.
	if (served !== null && isBehind(served, held)) return served?.version ?? null;
	return held.updatedAt > lost.after ? STALE : undefined;
}

/** A deletion is repeated outright, unless something has been written there since. */
export function baseToDelete(served: Saved, { lost }: HealingContext): number {
	return served.updatedAt <= lost.until ? (served.version ?? STALE) : STALE;
}
