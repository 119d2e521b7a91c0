import { z } from 'zod';

/**
 * What an edit was made from: the server's version, the id of a write of this device whose
 * version is not known yet, or null for something new.
 */
export const baseSchema = z.union([z.number(), z.string(), z.null()]);
export type Base = z.infer<typeof baseSchema>;

/** The server has a later version of the item than the one that a draft was made from. */
export function hasMovedOn(draftBase: Base, itemBase: Base): boolean {
	return typeof draftBase === 'number' && typeof itemBase === 'number' && itemBase > draftBase;
}

/** The server's path for each photo that need not be uploaded again. */
const uploadsSchema = z.record(z.string(), z.string());
export type Uploads = z.infer<typeof uploadsSchema>;

export const storedWriteSchema = z.object({
	id: z.string(),
	/** Its place in the queue. Unlike the clock, it never runs backwards. */
	position: z.number(),
	kind: z.string(),
	item: z.string(),
	payload: z.unknown(),
	base: baseSchema,
	/** What the item said at `base`, for a three-way merge. Writes of 0.1.0 lack it. */
	before: z.unknown().optional(),
	/** What the item says if the write in `unconfirmed` took effect. */
	beforeIfConfirmed: z.unknown().optional(),
	/** A sent write stays until the copy has caught up with it. */
	status: z.enum(['pending', 'sent', 'refused']),
	refusal: z.object({ code: z.string(), message: z.string() }).optional(),
	/** The version that the server gave it. */
	version: z.number().optional(),
	wasTried: z.boolean(),
	/** Its finished uploads. The name is that of the stored format. */
	notes: uploadsSchema,
	/** Writes and a draft that it took the place of. They are removed again at start-up. */
	replaces: z.array(z.string()),
	draft: z.string().optional(),
	/** Replaced writes that were sent without a reply. They are settled before this one is sent. */
	unconfirmed: z.array(z.string()),
});

export type StoredWrite = z.infer<typeof storedWriteSchema>;

export function replacedBy(writes: readonly StoredWrite[]): string[] {
	return writes.flatMap(({ replaces }) => replaces);
}

/** Ends the id of a write that was queued with many others, such as an imported entry. */
export const BACKGROUND_MARK = '-background';

/** Other writes overtake it. Its id says so, because the id alone must tell where it is stored. */
export function isBackground(writeId: string): boolean {
	return writeId.endsWith(BACKGROUND_MARK);
}

/** What is left of a finished write, for edits that name it as their base. */
export const receiptSchema = z.object({ version: z.number().nullable(), notes: uploadsSchema });
export type Receipt = z.infer<typeof receiptSchema>;
