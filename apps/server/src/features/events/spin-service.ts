import { randomInt, randomUUID } from 'node:crypto';

import {
	drawnOrganiser,
	rouletteOdds,
	type BodyOf,
	type CoupleEvent,
	type Page,
	type SpinRecord,
	type PageQuery,
	type ROUTES,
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
import { prove, readProof } from '../restores/proofs';

import { proveCredits } from './credits';
import { changeEvent } from './event-queries';
import { presentSpinRecord } from './present-event';
import { readEvent } from './read-service';
import {
	addSpin,
	makeRoomAt,
	latestSpins,
	markSeen,
	spinsOfPlan,
	type TitledSpin,
} from './spin-queries';
import type { SpinRow } from './tables';
import { asNextDue, openEvent } from './write-service';

const DRAW_STEPS = 1_000_000;
const turnCursor = z.tuple([z.coerce.number().pipe(z.int32())]);

type Drawn = Omit<SpinRow, 'turn' | 'unseen_by' | 'proof'>;

function factsOf(spin: Drawn, { bothIds }: Couple): unknown[] {
	const { id, event_id, circle_id, year, spun_by, chosen_id, odds, draw, spun_at } = spin;
	return [id, event_id, circle_id, bothIds, year, spun_by, chosen_id, odds, draw, spun_at];
}

async function drawFor(
	tx: Tx,
	couple: Couple,
	what: Pick<SpinRow, 'id' | 'event_id' | 'year' | 'spun_by'>,
): Promise<SpinRow> {
	const { circle, bothIds, partnerId } = couple;
	const odds = rouletteOdds(bothIds, circle.last_organiser_id);
	const draw = randomInt(DRAW_STEPS) / DRAW_STEPS;
	const [latest] = await latestSpins(tx.db, circle.id, { limit: 1 });
	const drawn = {
		...what,
		circle_id: circle.id,
		turn: (latest?.turn ?? 0) + 1,
		chosen_id: drawnOrganiser(odds, draw),
		odds: JSON.stringify(odds),
		draw,
		spun_at: tx.now.toISOString(),
		unseen_by: partnerId,
	};
	const spin = { ...drawn, proof: prove(tx.ctx, 'spin', factsOf(drawn, couple)) };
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
		const change = {
			spin_id: spin.id,
			organiser_id: spin.chosen_id,
			organiser_changed_by: null,
			organiser_year: old.recurs_yearly ? year : null,
			updated_at: tx.now.toISOString(),
			version: nextVersion(ctx, old.version),
		};
		const proof = proveCredits(ctx, { ...old, ...change }, couple);
		await changeEvent(tx.db, id, { ...change, proof });
		tx.changed(couple.bothIds, 'event', [id]);
		return readEvent(tx.db, viewer, id);
	});
}

/** Returns a spin that a restore has lost to the history. One that was made since stands. */
export function putSpinBack(
	ctx: Context,
	viewer: Viewer,
	id: string,
	body: BodyOf<typeof ROUTES.putSpinBack>,
): Promise<void> {
	return transact(ctx, async (tx) => {
		const opened = await openEvent(tx, viewer, body.eventId, body.circleId);
		if (!opened.old) throw notFound('date');
		const couple = opened.couple();
		const { circle, bothIds } = couple;
		const spin: Drawn = {
			id,
			event_id: body.eventId,
			circle_id: circle.id,
			year: body.year,
			spun_by: body.spunBy,
			chosen_id: body.organiserId,
			odds: JSON.stringify(body.odds),
			draw: body.draw,
			spun_at: body.spunAt,
		};
		if (!readProof(ctx, 'spin', factsOf(spin, couple), body.proof))
			throw new Refusal('forbidden', 'This server made no such spin.');
		const earlier = await spinsOfPlan(tx.db, spin.event_id);
		if (earlier.some((one) => one.id === id || one.year === spin.year)) return;

		const { turn, isLatest } = await makeRoomAt(tx.db, circle.id, spin.spun_at);
		const unseen_by = bothIds.find((userId) => userId !== spin.spun_by) ?? null;
		await addSpin(tx.db, { ...spin, turn, unseen_by, proof: body.proof });
		if (isLatest) await changeCircle(tx.db, circle.id, { last_organiser_id: spin.chosen_id });
		tx.changed(bothIds, 'spin', [id]);
		tx.changed(bothIds, 'event', [spin.event_id]);
		tx.signal(bothIds, 'me');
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
