import { randomInt } from 'node:crypto';

import {
	drawnOrganiser,
	rouletteOdds,
	type CoupleEvent,
	type Page,
	type SpinRecord,
	type PageQuery,
} from '@journal/core';
import { z } from 'zod';

import type { Context, Viewer } from '../../context';
import { readCursor, toPage } from '../../db/paging';
import type { Db } from '../../db/tables';
import { transact, type Tx } from '../../db/transact';
import { nextVersion } from '../../db/versions';
import { notFound, Refusal } from '../../refusal';
import { circleToRead, mayReadCircle, type Couple } from '../circles/access';
import { changeCircle } from '../circles/circle-queries';
import { notify } from '../notices/notify';

import { changeEvent } from './event-queries';
import { presentSpinRecord } from './present-event';
import { readEvent } from './read-service';
import { addSpin, findSpin, latestSpins, markSeen } from './spin-queries';
import { openEvent } from './write-service';

const DRAW_STEPS = 1_000_000;
const turnCursor = z.tuple([z.coerce.number().pipe(z.int32())]);

/** Makes the one draw that a plan gets, and returns whom it chose. */
async function drawFor(tx: Tx, eventId: string, spunBy: string, couple: Couple): Promise<string> {
	const { circle, bothIds, partnerId } = couple;
	const odds = rouletteOdds(bothIds, circle.last_organiser_id);
	const draw = randomInt(DRAW_STEPS) / DRAW_STEPS;
	const chosenId = drawnOrganiser(odds, draw);
	const [latest] = await latestSpins(tx.db, circle.id, { limit: 1 });
	await addSpin(tx.db, {
		event_id: eventId,
		circle_id: circle.id,
		turn: (latest?.turn ?? 0) + 1,
		spun_by: spunBy,
		chosen_id: chosenId,
		odds: JSON.stringify(odds),
		draw,
		spun_at: tx.now.toISOString(),
		unseen_by: partnerId,
	});
	await changeCircle(tx.db, circle.id, { last_organiser_id: chosenId });
	await notify(tx, partnerId, { kind: 'roulette', subject: 'event', subjectId: eventId });
	tx.changed(bothIds, 'spin', [eventId]);
	tx.signal(bothIds, 'me');
	return chosenId;
}

export function spinEvent(
	ctx: Context,
	viewer: Viewer,
	id: string,
	writtenFor?: string | null,
): Promise<CoupleEvent> {
	return transact(ctx, async (tx) => {
		const opened = await openEvent(tx, viewer, id, writtenFor);
		const { old } = opened;
		if (!old || old.is_deleted) throw notFound('date');
		if (old.kind !== 'date_plan')
			throw new Refusal('conflict', 'The roulette is for date plans, not anniversaries.');
		if (old.chosen_id && old.organiser_id) return readEvent(tx.db, viewer, id);

		// Clearing the organiser buys no second draw: the first one is put back.
		const couple = opened.couple();
		await changeEvent(tx.db, id, {
			organiser_id: old.chosen_id ?? (await drawFor(tx, id, viewer.id, couple)),
			organiser_changed_by: null,
			updated_at: tx.now.toISOString(),
			version: nextVersion(ctx, old.version),
		});
		tx.changed(couple.bothIds, 'event', [id]);
		return readEvent(tx.db, viewer, id);
	});
}

export async function readSpin(db: Db, viewer: Viewer, eventId: string): Promise<SpinRecord> {
	const spin = await findSpin(db, eventId);
	if (spin && (await mayReadCircle(db, viewer, spin.circle_id)))
		return presentSpinRecord(spin, viewer.id);
	throw notFound('spin');
}

/** Only the watcher's own devices hear of it: the partner gets no read receipt. */
export function markSpinSeen(ctx: Context, viewer: Viewer, eventId: string): Promise<void> {
	return transact(ctx, async (tx) => {
		if ((await readSpin(tx.db, viewer, eventId)).isSeen) return;
		await markSeen(tx.db, eventId);
		tx.changed([viewer.id], 'spin', [eventId]);
	});
}

export async function listSpins(
	ctx: Context,
	viewer: Viewer,
	{ limit, cursor, circleId: asked }: PageQuery,
): Promise<Page<SpinRecord>> {
	const [beforeTurn] = readCursor(cursor, turnCursor) ?? [];
	const circleId = await circleToRead(ctx.db, viewer, asked);
	const rows = circleId
		? await latestSpins(ctx.db, circleId, { limit: limit + 1, beforeTurn })
		: [];
	return toPage(
		rows,
		limit,
		({ turn }) => [String(turn)],
		(row) => presentSpinRecord(row, viewer.id),
	);
}
