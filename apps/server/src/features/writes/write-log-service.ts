import { DAY_MS } from '@journal/core';
import { z } from 'zod';

import type { Context, Viewer } from '../../context';
import { pipelined } from '../../db/pipelined';
import { transact, type Tx } from '../../db/transact';
import { defineJob } from '../../jobs/job';
import { Refusal } from '../../refusal';
import { isoAfter } from '../../time';
import { lockWriter } from '../circles/access';

import { addWrite, highestVersion, removeWritesBefore } from './write-log-queries';

/** A device that asks later than this hears "no", and keeps its words under "Couldn't send". */
const KEPT_MS = 30 * DAY_MS;

/** Call when a write changes something. It undoes the transaction if the write was settled. */
export async function recordWrite(
	tx: Tx,
	viewer: Viewer,
	id: string | undefined,
	version: number,
): Promise<void> {
	if (id === undefined) return;
	const row = { user_id: viewer.id, id, version, created_at: tx.now.toISOString() };
	if (!(await addWrite(tx.db, row)))
		throw new Refusal('stale', 'This change was overtaken by a later one.');
}

/** A request that timed out may still be on its way. From here on it is refused. */
export function settleWrites(
	ctx: Context,
	viewer: Viewer,
	ids: readonly string[],
): Promise<number | null> {
	return transact(ctx, async (tx) => {
		await lockWriter(tx, viewer);
		const unapplied = { user_id: viewer.id, version: null, created_at: tx.now.toISOString() };
		await pipelined(ids.map((id) => addWrite(tx.db, { ...unapplied, id })));
		return highestVersion(tx.db, viewer.id, ids);
	});
}

export const sweepWritesJob = defineJob({
	name: 'sweep-writes',
	payload: z.object({}),
	everyMs: DAY_MS,
	run: ({ db, clock }) => removeWritesBefore(db, isoAfter(clock(), -KEPT_MS)),
});
