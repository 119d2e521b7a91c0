import { lostSpanSchema } from '@journal/core';
import { z } from 'zod';

import type { Records } from '@/store/engine/records';

export const differenceSchema = z.object({
	kind: z.string(),
	id: z.string(),
	/** The record as this device knew it. Null if it knew that it was deleted. */
	held: z.unknown(),
	/** Of a deletion: this device saw the record go while it could still read the circle. */
	wasSeen: z.boolean().optional(),
	/** The circle from which its owner took it back. */
	takenFrom: z.string().optional(),
	isChanged: z.boolean().optional(),
	lost: lostSpanSchema,
	/** The kinds of write that have been queued to put it back. */
	queued: z.array(z.string()),
	/** The device's own unsent edits have been fitted to the server's version. */
	isRebased: z.boolean(),
});

/** A record on which this device and a server that went back in time disagree. */
export type Difference = z.infer<typeof differenceSchema>;

export const reportSchema = z.object({
	counts: z.record(z.string(), z.number()),
	/** What it could not. */
	missed: z.record(z.string(), z.number()).optional(),
	isSeen: z.boolean(),
});

/** What this device has put back, by label. */
export type Report = z.infer<typeof reportSchema>;

export function countedIn(counts: Report['missed'], labels: Iterable<string>): Report['counts'] {
	const next = { ...counts };
	for (const label of labels) next[label] = (next[label] ?? 0) + 1;
	return next;
}

/** They can be as many as the journal's records, but are never dropped to make room. */
export function differencesOf(account: Records): Records {
	return account.folder('differences').copyFolder();
}
