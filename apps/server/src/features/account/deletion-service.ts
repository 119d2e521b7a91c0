import { setImmediate } from 'node:timers/promises';

import { z } from 'zod';

import type { Context, Viewer } from '../../context';
import { BATCH_ROWS, deleteSome } from '../../db/delete-some';
import { transact, type Tx } from '../../db/transact';
import { defineJob } from '../../jobs/job';
import { Refusal } from '../../refusal';
import { endSessionsOfDeleted } from '../auth/session-queries';
import { lockViewer, readersOf } from '../circles/access';
import {
	changeCircle,
	changeUser,
	everyCircleOf,
	findCircle,
	findUsers,
	lockCircle,
	lockUser,
	removeIfAbandoned,
	removeUser,
} from '../circles/circle-queries';
import { closeCircle } from '../circles/circle-service';
import type { Erasure } from '../feature';
import { eraseSomePhotos } from '../photos/photo-jobs';

/** How long the request has to do the erasing itself, before a job joins in or takes over. */
const HEAD_START_MS = 10_000;

/** From here on the account is gone for everyone, and nothing more can be written in it. */
async function closeAccount(tx: Tx, userId: string): Promise<void> {
	for (const id of await everyCircleOf(tx.db, userId)) {
		const circle = await lockCircle(tx, id);
		if (circle && !circle.closed_at) await closeCircle(tx, circle, userId);
		else if (circle?.keeper_id === userId) await changeCircle(tx.db, id, { keeper_id: null });
	}
	if ((await lockViewer(tx, { id: userId })).circle_id) {
		throw new Refusal('conflict', 'You joined a circle just now. Please try again.');
	}
	// The address is free at once for a new account.
	const deleted_at = tx.now.toISOString();
	await changeUser(tx.db, userId, { email: userId, display_name: '', deleted_at });
	await endSessionsOfDeleted(tx, userId);
	const runAt = new Date(tx.now.getTime() + HEAD_START_MS);
	await eraseAccountJob.enqueue(tx, { userId }, { runAt });
	tx.afterCommit(() => tx.ctx.live.signOut(userId));
}

type Batch = <Result>(work: (tx: Tx) => Promise<Result>) => Promise<Result>;

function batchUnder(ctx: Context, lock: (tx: Tx) => Promise<unknown>): Batch {
	return async (work) => {
		// SQLite answers without leaving the event loop's turn, so let requests in.
		await setImmediate();
		return transact(ctx, async (tx) => {
			await lock(tx);
			return work(tx);
		});
	};
}

function repeating(batch: Batch): Erasure['untilNone'] {
	return async (remove) => {
		while ((await batch(remove)).length > 0);
	};
}

async function eraseFromCircle(ctx: Context, userId: string, circleId: string): Promise<void> {
	const circle = await findCircle(ctx.db, circleId);
	if (!circle) return;
	const batch = batchUnder(ctx, (tx) => lockCircle(tx, circleId));
	const erasure: Erasure = {
		userId,
		circleId,
		keeperIds: readersOf(circle),
		untilNone: repeating(batch),
		async inBatches(table, work) {
			const query = ctx.db.selectFrom(table).select('id').where('circle_id', '=', circleId);
			const ids = (await query.execute()).map((row) => row.id);
			for (let from = 0; from < ids.length; from += BATCH_ROWS) {
				await batch((tx) => work(tx, ids.slice(from, from + BATCH_ROWS)));
			}
		},
	};
	for (const feature of ctx.features) await feature.erase?.(erasure);

	const members = await findUsers(ctx.db, [circle.creator_id, circle.joiner_id ?? '']);
	if (members.some((member) => !member.deleted_at)) return;
	for (const table of ['reveals', 'events', 'ideas', 'insights'] as const) {
		await erasure.untilNone((tx) => deleteSome(tx.db, table, ['id'], { circle_id: circleId }));
	}
}

/** What a partner can see goes first. Running it again, or twice at once, is harmless. */
async function eraseAccount(ctx: Context, userId: string): Promise<void> {
	const [user] = await findUsers(ctx.db, [userId]);
	if (!user) return;
	const circleIds = await everyCircleOf(ctx.db, userId);
	for (const circleId of circleIds) await eraseFromCircle(ctx, userId, circleId);

	// The user's row would take these with it, but all in one long transaction.
	const untilNone = repeating(batchUnder(ctx, (tx) => lockUser(tx, userId)));
	await untilNone(({ db }) => deleteSome(db, 'entries', ['id'], { author_id: userId }));
	await untilNone((tx) => eraseSomePhotos(tx, userId));
	await untilNone(({ db }) => deleteSome(db, 'deleted_entries', ['id'], { author_id: userId }));
	await untilNone(({ db }) => deleteSome(db, 'writes', ['user_id', 'id'], { user_id: userId }));
	await untilNone(({ db }) =>
		deleteSome(db, 'changes', ['user_id', 'position'], { user_id: userId }),
	);

	await transact(ctx, async (tx) => {
		for (const id of circleIds) await lockCircle(tx, id);
		await removeUser(tx.db, userId);
		for (const id of circleIds) await removeIfAbandoned(tx.db, id);
	});
	await ctx.database.scrub();
}

export const eraseAccountJob = defineJob({
	name: 'erase-account',
	payload: z.object({ userId: z.string() }),
	run: (ctx, { userId }) => eraseAccount(ctx, userId),
});

/** Answers once everything is erased. If the process dies first, the job finishes it. */
export async function deleteAccount(ctx: Context, viewer: Viewer): Promise<void> {
	await transact(ctx, (tx) => closeAccount(tx, viewer.id));
	await eraseAccount(ctx, viewer.id);
}
