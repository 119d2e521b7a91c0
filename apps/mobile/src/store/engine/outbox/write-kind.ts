import type { ChangeKind, Day, PhotoFile, TimelineDay } from '@journal/core';
import type { z } from 'zod';

import type { PhotoFiles } from '@/services/device-services';
import type { Call } from '@/store/engine/call';

import type { Base, Notes, StoredWrite } from './stored-write';

export type Write<Payload> = Omit<StoredWrite, 'payload'> & { readonly payload: Payload };

export interface SendContext {
	readonly call: Call;
	/** Goes into the body of a write to something that has versions. */
	readonly stamp: { readonly baseVersion: number | null; readonly writeId: string };
	readonly notes: Notes;
	readonly photoFiles: PhotoFiles;
	saveNotes(notes: Notes): Promise<void>;
	reportProgress(fraction: number): void;
}

/** How a refused write appears under "Couldn't send". */
export interface Unsent {
	/** What it was: "Answer", "Plan: Picnic". */
	readonly title: string;
	/** The user's words. With none, it can only be discarded. */
	readonly text: string;
	readonly photos?: readonly PhotoFile[];
	/** Shown only behind the device lock. */
	readonly isPrivate?: boolean;
	/** The screen that takes the words back, and its button: "Edit", "Add as a note". */
	readonly edit?: { readonly label: string; readonly href: string };
}

export interface Viewer {
	readonly userId: string;
	readonly circleId: string | null;
}

export interface WriteSpec<Payload> {
	/** Stored with each write, so it never changes. */
	readonly name: string;
	readonly schema: z.ZodType<Payload>;
	readonly changes: readonly ChangeKind[];
	/** Writes to one item are sent in order. */
	readonly item: (payload: Payload) => string;
	/** Which pending writes to the item it cancels: all, or the one that it was edited from. */
	readonly replaces?: 'all' | 'base';
	/** Slow writes have a lane of their own. */
	readonly isSlow?: (payload: Payload) => boolean;
	/** Resolves to the item's new version, if it has versions. Must be safe to repeat. */
	readonly send: (payload: Payload, context: SendContext) => Promise<number | void>;
	readonly unsent: (write: Write<Payload>) => Unsent;
	/** Lay the write over what the server said, which may already include it. */
	readonly overDay?: (day: Day, write: Write<Payload>, viewer: Viewer) => Day;
	readonly overTimeline?: (
		days: readonly TimelineDay[],
		write: Write<Payload>,
		viewer: Viewer,
	) => readonly TimelineDay[];
}

/** A stored write together with what its kind can do with it. */
export interface BoundWrite {
	readonly changes: readonly ChangeKind[];
	readonly isSlow: boolean;
	send(context: SendContext): Promise<number | void>;
	unsent(): Unsent;
	overDay(day: Day, viewer: Viewer): Day;
	overTimeline(days: readonly TimelineDay[], viewer: Viewer): readonly TimelineDay[];
}

export interface AnyWriteKind {
	bind(stored: StoredWrite): BoundWrite | undefined;
}

export interface WriteKind<Payload> extends AnyWriteKind, WriteSpec<Payload> {
	/** Undefined for a write of another kind. */
	read(stored: StoredWrite): Write<Payload> | undefined;
}

export function defineWrite<Payload>(spec: WriteSpec<Payload>): WriteKind<Payload> {
	const parsed = new WeakMap<StoredWrite, Write<Payload>>();

	function read(stored: StoredWrite): Write<Payload> | undefined {
		if (stored.kind !== spec.name) return undefined;
		if (!parsed.has(stored)) {
			const payload = spec.schema.safeParse(stored.payload);
			if (payload.success) parsed.set(stored, { ...stored, payload: payload.data });
		}
		return parsed.get(stored);
	}

	function bind(stored: StoredWrite): BoundWrite | undefined {
		const write = read(stored);
		if (!write) return undefined;
		return {
			changes: spec.changes,
			isSlow: spec.isSlow?.(write.payload) ?? false,
			send: (context) => spec.send(write.payload, context),
			unsent: () => spec.unsent(write),
			overDay: (day, viewer) => spec.overDay?.(day, write, viewer) ?? day,
			overTimeline: (days, viewer) => spec.overTimeline?.(days, write, viewer) ?? days,
		};
	}

	return { ...spec, read, bind };
}

/** The base for an edit of what is on screen: the last write laid over it, else its version. */
export function baseOf(last: { readonly id: string } | undefined, version?: number | null): Base {
	return last?.id ?? version ?? null;
}
