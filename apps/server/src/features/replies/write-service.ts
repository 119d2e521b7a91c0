import { timeAfterReply, type Reply, type ReplyBody } from '@journal/core';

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
	readersOf,
	requireCouple,
	writerIn,
} from '../circles/access';
import { notify } from '../notices/notify';
import { recordWrite } from '../writes/write-log-service';

import { maySeeReply, presentReply, readSubject, subjectGone } from './read-service';
import { addReply, changeReply, findReplies, latestReplyTime } from './reply-queries';
import type { ReplyRow } from './tables';

interface Locked {
	readonly tx: Tx;

	readonly writer: Viewer;
	readonly circle: CircleRow | null;
	readonly old: ReplyRow | undefined;
}

function withReply<Result>(
	ctx: Context,
	viewer: Viewer,
	id: string,
	work: (locked: Locked) => Promise<Result>,
): Promise<Result> {
	return transact(ctx, async (tx) => {
		const [circle, [old]] = await lockAndRead(tx, viewer, () => findReplies(tx.db, [id]));
		return work({ tx, circle, old, writer: writerIn(circle, viewer) });
	});
}

async function requireAuthor({ tx, writer }: Locked, old: ReplyRow): Promise<void> {
	if (old.author_id === writer.id && (await mayReadCircle(tx.db, writer, old.circle_id))) return;
	if (!(await maySeeReply(tx.db, writer, old))) throw notFound('reply');
	throw new Refusal('forbidden', 'Only its author can change a reply.');
}

/** Gives the reply's circle. */
function requireChangeable(
	{ circle }: Locked,
	old: ReplyRow,
	baseVersion: number | null | undefined,
): CircleRow {
	if (circle?.id !== old.circle_id) throw circleChanged();
	if ((baseVersion ?? old.version) !== old.version)
		throw new Refusal('stale', 'This reply was changed on another device.');
	return circle;
}

async function timeOfNew({ db, now }: Tx, { to, writtenAt }: ReplyBody): Promise<string> {
	const claimed = claimedTime(writtenAt, now);
	if (claimed < now.toISOString()) return claimed;
	return timeAfterReply(await latestReplyTime(db, to), now.getTime());
}

async function create(
	{ tx, writer, circle }: Locked,
	id: string,
	body: ReplyBody,
): Promise<ReplyRow> {
	const { kind, circleId, isSealed } = await readSubject(tx.db, writer, body.to);
	if (circleId !== circle?.id) throw circleChanged();
	const { partnerId, bothIds } = requireCouple(tx, writer, circle);
	if (isSealed) throw new Refusal('conflict', 'Replies come after the reveal.');
	const createdAt = await timeOfNew(tx, body);
	const row: ReplyRow = {
		id,
		circle_id: circleId,
		author_id: writer.id,
		subject: kind,
		subject_id: body.to,
		state: 'open',
		seen: 0,
		version: nextVersion(tx.ctx, undefined, body.baseVersion),
		created_at: createdAt,
		updated_at: tx.now.toISOString(),
		text: body.text,
	};
	if (!(await addReply(tx.db, row))) throw notFound('reply');
	tx.changed(bothIds, 'reply', [id]);
	if (!predatesRestore(tx.ctx, createdAt))
		await notify(tx, partnerId, { kind: 'reply', subject: kind, subjectId: body.to });
	return row;
}

async function edit(locked: Locked, old: ReplyRow, body: ReplyBody): Promise<ReplyRow> {
	const { tx } = locked;
	await requireAuthor(locked, old);
	if (old.state === 'deleted') throw new Refusal('deleted', 'This reply was deleted.');
	if (old.state === 'closed') throw subjectGone();
	if (old.subject_id !== body.to)
		throw new Refusal('conflict', 'A reply stays under what it was written to.');
	if (old.text === body.text) return old;
	const circle = requireChangeable(locked, old, body.baseVersion);
	const change = {
		text: body.text,
		version: nextVersion(tx.ctx, old.version),
		updated_at: tx.now.toISOString(),
	};
	await changeReply(tx.db, old.id, change);
	tx.changed(readersOf(circle), 'reply', [old.id]);
	return { ...old, ...change };
}

export function putReply(
	ctx: Context,
	viewer: Viewer,
	id: string,
	body: ReplyBody,
): Promise<Reply> {
	return withReply(ctx, viewer, id, async (locked) => {
		const { tx, circle, old } = locked;
		const isReplay = old?.author_id === viewer.id && old.text === body.text;
		if (!isReplay && isForAnother(circle, body.circleId)) throw circleChanged();
		const row = await (old ? edit(locked, old, body) : create(locked, id, body));
		if (row !== old) await recordWrite(tx, viewer, body.writeId, row.version);
		return presentReply(row, viewer.id);
	});
}

export function deleteReply(
	ctx: Context,
	viewer: Viewer,
	id: string,
	baseVersion?: number,
): Promise<void> {
	return withReply(ctx, viewer, id, async (locked) => {
		const { tx, old } = locked;
		if (!old) throw notFound('reply');
		// An author who has left is told that the reply stays there: "not found" would read as done.
		if (old.author_id !== viewer.id || baseVersion === undefined)
			await requireAuthor(locked, old);
		if (old.state === 'deleted') return;
		const circle = requireChangeable(locked, old, baseVersion);
		await changeReply(tx.db, id, { state: 'deleted', text: '' });
		if (old.state === 'open') tx.changed(readersOf(circle), 'reply', [id]);
	});
}

/** Only the reader's own devices hear of it. */
export function markReplySeen(ctx: Context, viewer: Viewer, id: string): Promise<void> {
	return withReply(ctx, viewer, id, async ({ tx, writer, old }) => {
		if (!old || !(await maySeeReply(tx.db, writer, old))) throw notFound('reply');
		if (!presentReply(old, viewer.id).isNew) return;
		await changeReply(tx.db, id, { seen: 1 });
		tx.changed([viewer.id], 'reply', [id]);
	});
}
