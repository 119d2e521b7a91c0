import { randomInt, randomUUID } from 'node:crypto';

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
import { addSpin, latestSpins, markSeen, spinsOfPlan, type TitledSpin } from './spin-queries';
import type { SpinRow } from './tables';
import { asNextDue, openEvent } from './write-service';

const DRAW_STEPS = 1_000_000;
const turnCursor = z.tuple([z.coerce.number().pipe(z.int32())]);

async function drawFor(
	tx: Tx,
	couple: Couple,
	what: Pick<SpinRow, 'id' | 'event_id' | 'year' | 'spun_by'>,
): Promise<SpinRow> {
	const { circle, bothIds, partnerId } = couple;
	const odds = rouletteOdds(bothIds, circle.last_organiser_id);
	const draw = randomInt(DRAW_STEPS) / DRAW_STEPS;
	const [latest] = await latestSpins(tx.db, circle.id, { limit: 1 });
	const spin: SpinRow = {
		...what,
		circle_id: circle.id,
		turn: (latest?.turn ?? 0) + 1,
		chosen_id: drawnOrganiser(odds, draw),
		odds: JSON.stringify(odds),
		draw,
		spun_at: tx.now.toISOString(),
		unseen_by: partnerId,
	};
	await addSpin(tx.db, spin);
	await changeCircle(tx.db, circle.id, { last_organiser_id: spin.chosen_id });
	await notify(tx, partnerId, { kind: 'roulette', subject: 'event', subjectId: spin.event_id });
	tx.changed(bothIds, 'spin', [spin.id]);
	tx.signal(bothIds, 'me');
	return spin;
}

export function spinEvent(
	ctx: Context,
	viewer: Viewer,
	id: string,
	{ circleId, replaces }: { circleId?: string | null; replaces?: string | null },
): Promise<CoupleEvent> {
	return transact(ctx, async (tx) => {
		const opened = await openEvent(tx, viewer, id, circleId);
		if (!opened.old || opened.old.is_deleted) throw notFound('date');
		const { row: old, year } = asNextDue(ctx, viewer, opened.old);
		if (old.kind !== 'date_plan')
			throw new Refusal('conflict', 'The roulette is for date plans, not anniversaries.');
		if (old.spin_id && old.organiser_id) return readEvent(tx.db, viewer, id);
		const couple = opened.couple();
		if (old.organiser_id && old.organiser_id !== replaces)
			throw new Refusal('conflict', 'An organiser has been chosen by hand for this plan.');

		// Clearing the organiser buys no second draw: the first one is put back.
		const earlier = await spinsOfPlan(tx.db, id);
		const spin =
			earlier.find((one) => one.id === old.spin_id) ??
			earlier.find((one) => one.year === year) ??
			(await drawFor(tx, couple, {
				id: earlier.length === 0 ? id : randomUUID(),
				event_id: id,
				year,
				spun_by: viewer.id,
			}));
		await changeEvent(tx.db, id, {
			spin_id: spin.id,
			organiser_id: spin.chosen_id,
			organiser_changed_by: null,
			updated_at: tx.now.toISOString(),
			version: nextVersion(ctx, old.version),
		});
		tx.changed(couple.bothIds, 'event', [id]);
		return readEvent(tx.db, viewer, id);
	});
}

/** Newest first. */
async function readSpins(
	db: Db,
	viewer: Viewer,
	eventId: string,
): Promise<[TitledSpin, ...TitledSpin[]]> {
	const [latest, ...earlier] = await spinsOfPlan(db, eventId);
	if (latest && (await mayReadCircle(db, viewer, latest.circle_id))) return [latest, ...earlier];
	throw notFound('spin');
}

export async function readSpin(db: Db, viewer: Viewer, eventId: string): Promise<SpinRecord> {
	const [latest] = await readSpins(db, viewer, eventId);
	return presentSpinRecord(latest, viewer.id);
}

/** Only the watcher's own devices hear of it: the partner gets no read receipt. */
export function markSpinSeen(ctx: Context, viewer: Viewer, eventId: string): Promise<void> {
	return transact(ctx, async (tx) => {
		const spins = await readSpins(tx.db, viewer, eventId);
		const ids = spins.filter((spin) => spin.unseen_by === viewer.id).map(({ id }) => id);
		if (ids.length === 0) return;
		await markSeen(tx.db, ids);
		tx.changed([viewer.id], 'spin', ids);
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
