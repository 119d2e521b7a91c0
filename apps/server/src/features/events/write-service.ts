import {
	MAX_YEARLY_EVENTS,
	organisedIn,
	yearToSpin,
	type CoupleEvent,
	type EventBody,
} from '@journal/core';

import type { Context, Viewer } from '../../context';
import type { Db } from '../../db/tables';
import { transact, type Tx } from '../../db/transact';
import { nextVersion } from '../../db/versions';
import { notFound, Refusal } from '../../refusal';
import {
	circleChanged,
	isForAnother,
	isMemberOf,
	lockWriter,
	mayReadCircle,
	requireCouple,
	type Couple,
} from '../circles/access';
import { findCircle } from '../circles/circle-queries';
import { tellFeatures } from '../feature';
import { recordWrite } from '../writes/write-log-service';

import { provenCredits, proveCredits } from './credits';
import { announceEvent } from './event-feed';
import {
	addEvent,
	changeEvent,
	clearStart,
	countYearlyEvents,
	findEvent,
	findWords,
	type FullEvent,
} from './event-queries';
import { deletedWords, editedWords, NO_WORDS, type Words } from './event-words';
import { presentEvent, scheduleOf } from './present-event';
import { readEvent, todayOf } from './read-service';
import { spinsOfPlan } from './spin-queries';
import type { EventRow } from './tables';

type Content = Pick<
	EventRow,
	| 'kind'
	| 'title'
	| 'date'
	| 'time'
	| 'time_zone'
	| 'recurs_yearly'
	| 'is_start'
	| 'organiser_id'
	| 'notes'
	| 'idea_id'
>;

interface Opened {
	readonly old: FullEvent | undefined;
	/** Refuses unless the writer is paired, in the circle that the write was meant for. */
	couple(): Couple;
}

/** Takes the circle's lock and finds the event. Another couple's is not found. */
export async function openEvent(
	tx: Tx,
	viewer: Viewer,
	id: string,
	writtenFor?: string | null,
): Promise<Opened> {
	const circle = await lockWriter(tx, viewer);
	const old = await findEvent(tx.db, id);
	if (old && old.circle_id !== circle?.id) {
		const isKept = await mayReadCircle(tx.db, { ...viewer, circleId: null }, old.circle_id);
		if (!isKept) throw isForAnother(circle, writtenFor) ? circleChanged() : notFound('date');
	}
	return {
		old,
		couple() {
			if (old && old.circle_id !== circle?.id) throw circleChanged();
			return requireCouple(tx, viewer, circle, writtenFor);
		},
	};
}

/** The row as it stands for the plan's next date, which is `year`'s. Another year's organiser is gone from it. */
export function asNextDue(
	ctx: Context,
	viewer: Viewer,
	row: FullEvent,
): { row: FullEvent; year: number } {
	const event = presentEvent(row);
	const year = yearToSpin(event, todayOf(ctx, viewer), viewer.timeZone);
	const unspun = { ...row, organiser_id: null, organiser_changed_by: null, spin_id: null };
	return { year, row: organisedIn(event, year) === event ? row : unspun };
}

/** True for an edit that is current but for the spin, which its writer cannot have seen. */
function missedSpin(old: EventRow, { baseVersion }: EventBody): boolean {
	return old.version > old.edited_version && (baseVersion ?? 0) < old.version;
}

function organiserOf(body: EventBody, old: EventRow | undefined): string | null {
	// "Nobody" from before the spin repeats what the writer saw. It does not undo the spin.
	const isKept =
		body.organiserId === undefined ||
		(body.organiserId === null && old !== undefined && missedSpin(old, body));
	return (isKept ? old?.organiser_id : body.organiserId) ?? null;
}

/** An edit that leaves the date and time alone does not move them to the editor's zone. */
function zoneOf(body: EventBody, viewer: Viewer, old: EventRow | undefined): string | null {
	if (!body.time) return null;
	const isUnmoved = old?.date === body.date && old.time === body.time;
	return body.timeZone ?? (isUnmoved ? old.time_zone : viewer.timeZone);
}

function contentOf(body: EventBody, viewer: Viewer, old: EventRow | undefined): Content {
	const isStart = body.kind === 'anniversary' && (body.isStart ?? old?.is_start === 1);
	return {
		kind: body.kind,
		title: body.title,
		date: body.date,
		time: body.time ?? null,
		time_zone: zoneOf(body, viewer, old),
		recurs_yearly: Number(body.recursYearly ?? false),
		is_start: Number(isStart),
		organiser_id: organiserOf(body, old),
		notes: body.notes ?? '',
		idea_id: body.ideaId ?? old?.idea_id ?? null,
	};
}

function alreadySays(old: EventRow, content: Content): boolean {
	const stored = new Map(Object.entries(old));
	return Object.entries(content).every(([column, value]) => stored.get(column) === value);
}

function stale(): Refusal {
	return new Refusal('stale', 'This date was changed on another device in the meantime.');
}

function requireCurrent(old: EventRow, body: EventBody, content: Content): void {
	if (body.baseVersion === old.version) return;
	const hasLatestEdit = (body.baseVersion ?? 0) >= old.edited_version;
	if (!hasLatestEdit || !missedSpin(old, body)) throw stale();
	if (content.organiser_id !== old.organiser_id)
		throw new Refusal('stale', 'The roulette chose an organiser in the meantime.');
}

async function requireYearlyRoom(tx: Tx, circleId: string): Promise<void> {
	if ((await countYearlyEvents(tx.db, circleId)) < MAX_YEARLY_EVENTS) return;
	throw new Refusal('conflict', `A circle holds at most ${MAX_YEARLY_EVENTS} yearly dates.`);
}

/** The plan or the idea that this save takes words from. */
async function copiedWords(
	{ db }: Tx,
	circleId: string,
	{ copyOf, ideaId }: EventBody,
	old: EventRow | undefined,
): Promise<Words | undefined> {
	if (copyOf) return findWords(db, 'events', { id: copyOf, circleId });
	if (!ideaId || ideaId === old?.idea_id) return undefined;
	return findWords(db, 'ideas', { id: ideaId, circleId });
}

/** An organiser is chosen for a plan's next date, and follows that date if it is moved. */
function organiserYearOf(
	ctx: Context,
	viewer: Viewer,
	content: Content,
	old: EventRow | undefined,
): number | null {
	const nextYearOf = (row: Content): number =>
		yearToSpin(scheduleOf(row), todayOf(ctx, viewer), viewer.timeZone);
	if (content.kind !== 'date_plan' || !content.recurs_yearly || !content.organiser_id)
		return null;
	if (old?.organiser_id !== content.organiser_id) return nextYearOf(content);
	if (!old.recurs_yearly) return Number(content.date.slice(0, 4));
	return old.organiser_year === nextYearOf(old) ? nextYearOf(content) : old.organiser_year;
}

export function putEvent(
	ctx: Context,
	viewer: Viewer,
	id: string,
	body: EventBody,
): Promise<CoupleEvent> {
	return transact(ctx, async (tx) => {
		const { old: stored, couple } = await openEvent(tx, viewer, id, body.circleId);
		// Naming last year's organiser again is a new choice, made by hand.
		const namesOrganiser = stored && body.organiserId && body.baseVersion === stored.version;
		const old = namesOrganiser ? asNextDue(ctx, viewer, stored).row : stored;
		if (old?.is_deleted) throw new Refusal('deleted', 'This date was deleted.');
		const content = contentOf(body, viewer, old);
		const credits = body.proof
			? provenCredits(ctx, { ...content, id, proof: body.proof }, old, couple())
			: undefined;
		if (old && !credits && alreadySays(old, content)) return readEvent(tx.db, viewer, id);

		const { circle, bothIds } = couple();
		if (content.organiser_id !== null && !bothIds.includes(content.organiser_id))
			throw new Refusal('invalid', 'The organiser has to be one of you two.');
		if (old) requireCurrent(old, body, content);
		if (content.recurs_yearly && !old?.recurs_yearly) await requireYearlyRoom(tx, circle.id);
		if (content.is_start) tx.changed(bothIds, 'event', await clearStart(tx.db, circle.id));

		const now = tx.now.toISOString();
		const version = nextVersion(ctx, old?.version, body.baseVersion);
		const keepsOrganiser = content.organiser_id === (old?.organiser_id ?? null);
		const copied = await copiedWords(tx, circle.id, body, old);
		const saved = {
			...content,
			created_by: old?.created_by ?? viewer.id,
			created_at: old?.created_at ?? now,
			...editedWords(old ?? NO_WORDS, content, viewer.id, copied),
			organiser_changed_by: keepsOrganiser ? (old?.organiser_changed_by ?? null) : viewer.id,
			organiser_year: organiserYearOf(ctx, viewer, content, old),
			spin_id: old?.spin_id ?? null,
			updated_at: now,
			version,
			edited_version: version,
			edited_by: viewer.id,
			...credits?.authors,
			...credits?.organising,
		};
		const change = { ...saved, proof: proveCredits(ctx, { ...saved, id }, couple()) };
		const origin = { id, circle_id: circle.id };
		if (old) await changeEvent(tx.db, id, change);
		else if (!(await addEvent(tx.db, { ...change, ...origin, is_deleted: 0 })))
			throw notFound('date');
		await recordWrite(tx, viewer, body.writeId, version);
		await tellFeatures(tx, (on) => on.eventSaved?.(tx, circle, id));
		if (old) await announceEvent(tx, bothIds, id);
		else tx.changed(bothIds, 'event', [id]);
		return readEvent(tx.db, viewer, id);
	});
}

export async function tombstoneOf(db: Db, row: EventRow): Promise<Partial<EventRow>> {
	const isInHistory = (await spinsOfPlan(db, row.id)).length > 0;
	return { ...deletedWords(row, isInHistory), is_deleted: 1, is_start: 0 };
}

/** Someone who has left is told that the date stays there: "not found" would read as done. */
async function refuseIfLeftBehind({ db }: Tx, viewer: Viewer, id: string): Promise<void> {
	const event = await findEvent(db, id);
	const circle = event && !event.is_deleted ? await findCircle(db, event.circle_id) : undefined;
	if (circle?.closed_at && isMemberOf(circle, viewer.id)) throw circleChanged();
}

export function deleteEvent(
	ctx: Context,
	viewer: Viewer,
	id: string,
	baseVersion?: number,
): Promise<void> {
	return transact(ctx, async (tx) => {
		const { old, couple } = await openEvent(tx, viewer, id).catch(async (error: unknown) => {
			if (error instanceof Refusal && baseVersion !== undefined)
				await refuseIfLeftBehind(tx, viewer, id);
			throw error;
		});
		if (!old) throw notFound('date');
		if (old.is_deleted) return;
		await announceEvent(tx, couple().bothIds, id);
		if (baseVersion !== undefined && baseVersion !== old.version) throw stale();
		await changeEvent(tx.db, id, await tombstoneOf(tx.db, old));
	});
}
