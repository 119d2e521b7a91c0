import type { PhotoFile, RecordKind, RecordOf, Visibility } from '@journal/core';
import type { z } from 'zod';

import type { AccountContext } from '@/store/engine/account-context';
import type { Call } from '@/store/engine/call';

import type { Base, Uploads, StoredWrite } from './stored-write';

export type Write<Payload> = Omit<StoredWrite, 'payload'> & { readonly payload: Payload };

export interface SendContext {
	readonly call: Call;
	/** Goes into the body of a write to something that has versions. */
	readonly stamp: { readonly baseVersion: number | null; readonly writeId: string };
	/** What the item said at that version, if it is known. */
	readonly before: unknown;
	readonly uploads: Uploads;
	readonly account: AccountContext;
	saveUploads(uploads: Uploads): Promise<void>;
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
	/** The screen that takes the words back, and its button: "Edit", "Add as a reply". */
	readonly edit?: { readonly label: string; readonly href: string };
}

/** Set on a record to which a write has been applied. */
export interface Marks {
	readonly isPending?: boolean;
	/** The write that the next edit builds on. */
	readonly base?: Base;
}

/** A record as screens see it. */
export type Shown<Kind extends RecordKind> = RecordOf<Kind> & Marks;

export type ShownTable<Kind extends RecordKind> = Map<string, Shown<Kind>>;

/** For each table that a write changes: makes the change, unless the table holds it already. */
type Changes<Payload> = {
	readonly [Kind in RecordKind]?: (
		table: ShownTable<Kind>,
		write: Write<Payload>,
		userId: string,
	) => void;
};

export interface WriteSpec<Payload> {
	/** Stored with each write, so it never changes. */
	readonly name: string;
	readonly schema: z.ZodType<Payload>;
	/** Writes to one item are sent in order. */
	readonly item: (payload: Payload) => string;
	/** Which unsent writes to the item it cancels: all that are pending, or the one that it was edited from. */
	readonly replaces?: 'all' | 'base';
	/** Another item, whose pending writes go first. */
	readonly after?: (payload: Payload) => string;
	/** Slow writes have a lane of their own. */
	readonly isSlow?: (payload: Payload) => boolean;
	/** For a write whose request may go in a batch: who sees it. A batch has one audience. */
	readonly batch?: (write: Write<Payload>) => Visibility;
	/** Resolves to the item's new version, if it has versions. Must be safe to repeat. */
	readonly send: (payload: Payload, context: SendContext) => Promise<number | void>;
	readonly unsent: (write: Write<Payload>) => Unsent;
	/** What screens show until the server's own record arrives. */
	readonly apply: Changes<Payload>;
}

/** A stored write together with what its kind can do with it. */
export interface BoundWrite {
	readonly isSlow: boolean;
	readonly batch: Visibility | undefined;
	readonly after: string | undefined;
	/** The kinds of record that it changes. */
	readonly tables: readonly string[];
	send(context: SendContext): Promise<number | void>;
	unsent(): Unsent;
	apply<Kind extends RecordKind>(kind: Kind, table: ShownTable<Kind>, userId: string): void;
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
	const tables = Object.keys(spec.apply);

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
		const isSlow = spec.isSlow?.(write.payload) ?? false;
		return {
			isSlow,
			batch: isSlow ? undefined : spec.batch?.(write),
			after: spec.after?.(write.payload),
			send: (context) => spec.send(write.payload, context),
			unsent: () => spec.unsent(write),
			tables,
			apply: (kind, table, userId) => spec.apply[kind]?.(table, write, userId),
		};
	}

	return { ...spec, read, bind };
}

/** Nothing has version 0, so a deletion that knows of no version is held, and takes nothing unseen. */
export function deletionQuery({ baseVersion }: SendContext['stamp']): { baseVersion: number } {
	return { baseVersion: baseVersion ?? 0 };
}

/** The server's record, at this version, already holds what the write did, or something newer. */
export function isOvertaken(
	write: Pick<StoredWrite, 'version'>,
	version: number | undefined,
): boolean {
	return (version ?? 0) >= (write.version ?? Infinity);
}

/** What applying a write adds to a record. */
export function markOf({ id, status }: StoredWrite): Required<Marks> {
	return { isPending: status === 'pending', base: id };
}

export type Editable<Item> = Item & Required<Marks>;

/** With the base for an edit of it: the last write applied to it, or else its version. */
export function editable<Item extends Marks & { version?: number }>(item: Item): Editable<Item> {
	return { ...item, isPending: item.isPending ?? false, base: item.base ?? item.version ?? null };
}
