import { z } from 'zod';

import type { CircleRow } from '../../db/tables';
import { transact, type Tx } from '../../db/transact';
import { defineJob } from '../../jobs/job';
import { readersOf } from '../circles/access';
import { lockCircle } from '../circles/circle-queries';
import { findEvent } from '../events/event-queries';
import type { Feature } from '../feature';
import { notify } from '../notices/notify';
import { isHeld } from '../restores/held-queries';

import { changeLetter, findLetters, waitingLetters } from './letter-queries';
import type { LetterRow } from './tables';
import { postponement } from './timing';

/** A surprise opens when its plan starts, and a deleted plan never does. Its author can untie the two. */
async function hasLostItsPlan({ db }: Tx, { is_surprise, event_id }: LetterRow): Promise<boolean> {
	return (
		is_surprise === 1 && event_id !== null && (await findEvent(db, event_id))?.is_deleted === 1
	);
}

/**
 * Opens a waiting letter if its moment has come, and otherwise comes back then. The circle is
 * locked, so it opens once. This is the first that the recipient hears of it.
 */
export async function openWhenDue(
	tx: Tx,
	circle: CircleRow,
	row: LetterRow,
	isNews = true,
): Promise<LetterRow> {
	const { id, author_id } = row;
	if (row.state !== 'waiting' || circle.closed_at) return row;
	const runAt = new Date(row.opens_at);
	if (runAt > tx.now) {
		await openLetterJob.enqueue(tx, { circleId: circle.id, id }, { runAt, key: id });
		return row;
	}
	if ((await isHeld(tx.db, author_id, id)) || (await hasLostItsPlan(tx, row))) return row;

	const change = { state: 'open', opened_at: tx.now.toISOString() } as const;
	await changeLetter(tx.db, id, change);
	tx.changed(readersOf(circle), 'letter', [id]);
	const recipientId = readersOf(circle).find((userId) => userId !== author_id);
	if (recipientId && isNews)
		await notify(tx, recipientId, { kind: 'letter', subject: 'letter', subjectId: id });
	return { ...row, ...change };
}

async function openDue(tx: Tx, circleId: string, ids: readonly string[]): Promise<void> {
	const circle = await lockCircle(tx, circleId);
	if (!circle || ids.length === 0) return;
	for (const row of await findLetters(tx.db, ids))
		if (row.circle_id === circleId) await openWhenDue(tx, circle, row);
}

export const openLetterJob = defineJob({
	name: 'open-letter',
	payload: z.object({ circleId: z.string(), id: z.string() }),
	run: (ctx, { circleId, id }): Promise<void> =>
		transact(ctx, (tx) => openDue(tx, circleId, [id])),
});

export const sealedLetters: Feature['sealedTexts'] = {
	list: (db) => waitingLetters(db).select(['author_id as user_id', 'id as item_id']).execute(),
	release: async (tx, { circleId }, ids) => {
		if (circleId) await openDue(tx, circleId, ids);
	},
};

/** Only a letter's author hears of it, whoever moved the event. Its job finds the new moment by itself. */
export async function postponeLetters(tx: Tx, circle: CircleRow, eventId: string): Promise<void> {
	const rows = await waitingLetters(tx.db)
		.where('event_id', '=', eventId)
		.where('circle_id', '=', circle.id)
		.selectAll()
		.execute();
	const event = rows.length > 0 ? await findEvent(tx.db, eventId) : undefined;
	for (const row of rows) {
		const change = event && postponement(row, event, circle);
		if (!change) continue;
		await changeLetter(tx.db, row.id, change);
		tx.changed([row.author_id], 'letter', [row.id]);
	}
}
