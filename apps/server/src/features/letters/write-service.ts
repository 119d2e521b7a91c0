import {
	dayKeyAt,
	instantOfMoment,
	isSameMoment,
	morningOf,
	type Letter,
	type LetterBody,
	type Moment,
} from '@journal/core';

import type { Context, Viewer } from '../../context';
import type { CircleRow } from '../../db/tables';
import { transact, type Tx } from '../../db/transact';
import { nextVersion, predatesRestore } from '../../db/versions';
import { notFound, Refusal } from '../../refusal';
import { claimedTime } from '../../time';
import {
	circleChanged,
	isForAnother,
	lockAndRead,
	mayReadCircle,
	requireCouple,
	writerIn,
	type Couple,
} from '../circles/access';
import { findUsers } from '../circles/circle-queries';
import { findEvent } from '../events/event-queries';
import { recordWrite } from '../writes/write-log-service';

import { addLetter, changeLetter, findLetters } from './letter-queries';
import { openWhenDue } from './opening-service';
import { maySeeLetter, momentOf, presentLetter } from './read-service';
import type { LetterRow, Timing } from './tables';
import { postponement, startNear, timingAt } from './timing';

/** Takes the circle's lock. `writer` is the viewer as they stand under it. */
async function lockLetter(
	tx: Tx,
	viewer: Viewer,
	id: string,
): Promise<{ circle: CircleRow | null; writer: Viewer; old: LetterRow | undefined }> {
	const [circle, [old]] = await lockAndRead(tx, viewer, () => findLetters(tx.db, [id]));
	return { circle, old, writer: writerIn(circle, viewer) };
}

async function requireAuthor({ db }: Tx, writer: Viewer, old: LetterRow): Promise<void> {
	if (old.author_id === writer.id && (await mayReadCircle(db, writer, old.circle_id))) return;
	if (!(await maySeeLetter(db, writer, old))) throw notFound('letter');
	throw new Refusal('forbidden', 'Only its author can change a letter.');
}

function requireChangeable(old: LetterRow, baseVersion: number | null | undefined): void {
	if (old.state === 'open')
		throw new Refusal('locked', 'This letter has opened, so it stays as it was.');
	if ((baseVersion ?? old.version) !== old.version)
		throw new Refusal('stale', 'This letter was changed on another device.');
}

function askedMoment({ opensAt, opensOn }: LetterBody, viewer: Viewer): Moment {
	if (!opensAt) return morningOf(opensOn ?? '');
	const instant = new Date(opensAt);
	return {
		opensAt: instant.toISOString(),
		opensOn: opensOn ?? dayKeyAt(instant, viewer.timeZone),
	};
}

const chosenOf = ({ opensAt, opensOn }: Moment): string => opensAt ?? opensOn;

/**
 * The moment from before a postponement does not undo it. Only an author who has the current
 * version, and says that the event starts then, goes back to that moment.
 */
function keepsTiming(old: LetterRow, body: LetterBody, moment: Moment): boolean {
	if (old.event_id !== (body.eventId ?? null)) return false;
	const isMeant = body.isAtStart && body.baseVersion === old.version;
	return isSameMoment(moment, momentOf(old)) || (chosenOf(moment) === old.chosen && !isMeant);
}

async function newTiming(
	{ db }: Tx,
	{ circle, partnerId }: Couple,
	{ eventId, isAtStart, isSurprise }: LetterBody,
	moment: Moment,
): Promise<Timing & Pick<LetterRow, 'is_surprise'>> {
	const [recipient] = await findUsers(db, [partnerId]);
	const zone = recipient?.time_zone ?? circle.time_zone;
	const found = eventId ? await findEvent(db, eventId) : undefined;
	const event = found?.circle_id === circle.id ? found : undefined;
	// With `isAtStart`, it may be an event that the partner has yet to put back after a restore.
	if (eventId && !event && !isAtStart) throw notFound('date');
	const seenStart = event && !isAtStart ? startNear(event, moment.opensOn) : moment;
	const timing = {
		...timingAt(moment, zone),
		event_id: eventId ?? null,
		event_starts_at: eventId ? instantOfMoment(seenStart, zone) : null,
		is_surprise: Number(isSurprise ?? (isAtStart === true && event?.kind === 'date_plan')),
	};
	return { ...timing, ...(event && postponement(timing, event, circle)) };
}

export function putLetter(
	ctx: Context,
	viewer: Viewer,
	id: string,
	body: LetterBody,
): Promise<Letter> {
	return transact(ctx, async (tx) => {
		const { circle, writer, old } = await lockLetter(tx, viewer, id);
		const moment = askedMoment(body, viewer);
		const kept = old?.author_id === viewer.id && keepsTiming(old, body, moment) && old;
		const isReplay = kept && kept.text === body.text;
		if (!isReplay && isForAnother(circle, body.circleId)) throw circleChanged();
		if (old) await requireAuthor(tx, writer, old);
		if (old?.state === 'deleted') throw new Refusal('deleted', 'This letter was deleted.');
		if (isReplay) return presentLetter(kept, viewer.id);

		const couple = requireCouple(tx, writer, circle, old?.circle_id);
		if (old) requireChangeable(old, body.baseVersion);
		const row: LetterRow = {
			...(kept || (await newTiming(tx, couple, body, moment))),
			id,
			circle_id: couple.circle.id,
			author_id: viewer.id,
			state: 'waiting',
			chosen: chosenOf(moment),
			opened_at: null,
			seen: 0,
			version: nextVersion(ctx, old?.version, body.baseVersion),
			created_at: old?.created_at ?? claimedTime(body.writtenAt, tx.now),
			updated_at: tx.now.toISOString(),
			text: body.text,
		};
		if (old) await changeLetter(tx.db, id, row);
		else if (!(await addLetter(tx.db, row))) throw notFound('letter');
		await recordWrite(tx, viewer, body.writeId, row.version);
		tx.changed([viewer.id], 'letter', [id]);
		const isPutBack = [row.created_at, row.opens_at].every((at) => predatesRestore(ctx, at));
		return presentLetter(await openWhenDue(tx, couple.circle, row, !isPutBack), viewer.id);
	});
}

/** Also in a closed circle, where a waiting letter is still nobody's but its author's. */
export function deleteLetter(
	ctx: Context,
	viewer: Viewer,
	id: string,
	baseVersion?: number,
): Promise<void> {
	return transact(ctx, async (tx) => {
		const { writer, old } = await lockLetter(tx, viewer, id);
		if (!old) throw notFound('letter');
		if (old.author_id !== viewer.id) await requireAuthor(tx, writer, old);
		if (old.state === 'deleted') return;
		requireChangeable(old, baseVersion);
		await changeLetter(tx.db, id, { state: 'deleted', text: '' });
		tx.changed([viewer.id], 'letter', [id]);
	});
}

/** Only the reader's own devices hear of it. */
export function markLetterSeen(ctx: Context, viewer: Viewer, id: string): Promise<void> {
	return transact(ctx, async (tx) => {
		const { writer, old } = await lockLetter(tx, viewer, id);
		if (!old || !(await maySeeLetter(tx.db, writer, old))) throw notFound('letter');
		if (!presentLetter(old, viewer.id).isNew) return;
		await changeLetter(tx.db, id, { seen: 1 });
		tx.changed([viewer.id], 'letter', [id]);
	});
}
