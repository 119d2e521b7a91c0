import {
	ideaFieldsOf,
	isSame,
	NO_TAGS,
	type Idea,
	type IdeaBody,
	type IdeaFields,
} from '@journal/core';

import type { Context, Viewer } from '../../context';
import { transact, type Tx } from '../../db/transact';
import { nextVersion } from '../../db/versions';
import { notFound, Refusal } from '../../refusal';
import { circleChanged, lockAndRead, requireCouple, type Couple } from '../circles/access';
import { findCircle } from '../circles/circle-queries';
import { proveCredits, provenCredits } from '../events/credits';
import { editedWords, NO_WORDS } from '../events/event-words';
import { recordWrite } from '../writes/write-log-service';

import { addIdea, changeIdea, findIdeas } from './idea-queries';
import { presentIdea } from './read-service';
import type { IdeaRow } from './tables';

export const DELETED_IDEA: Partial<IdeaRow> = { ...NO_WORDS, ...NO_TAGS, is_deleted: 1 };

interface Opened {
	readonly old: IdeaRow | undefined;
	/** Refuses unless the writer is paired, in the circle that the write was meant for. */
	couple(writtenFor?: string | null): Couple;
}

/** Takes the circle's lock and finds the idea. Another couple's is not found. */
async function openIdea(tx: Tx, viewer: Viewer, id: string, isVersioned: boolean): Promise<Opened> {
	const [circle, [old]] = await lockAndRead(tx, viewer, () => findIdeas(tx.db, [id]));
	if (old && old.circle_id !== circle?.id) {
		const home = await findCircle(tx.db, old.circle_id);
		// A write that was queued before leaving is told that the idea stays: "not found" would read as done.
		const mayKnow = isVersioned ? [home?.creator_id, home?.joiner_id] : [home?.keeper_id];
		throw mayKnow.includes(viewer.id) ? circleChanged() : notFound('idea');
	}
	return { old, couple: (writtenFor) => requireCouple(tx, viewer, circle, writtenFor) };
}

function requireCurrent(old: IdeaRow, baseVersion: number | null | undefined): void {
	if (baseVersion === undefined || baseVersion === old.version) return;
	throw new Refusal('stale', 'This idea was changed on another device in the meantime.');
}

function fieldsIn(body: IdeaBody, old: IdeaRow | undefined): IdeaFields {
	const kept = old ?? NO_TAGS;
	const { title, setting = kept.setting, cost = kept.cost, duration = kept.duration } = body;
	return { title, notes: body.notes ?? '', setting, cost, duration };
}

export function putIdea(ctx: Context, viewer: Viewer, id: string, body: IdeaBody): Promise<Idea> {
	return transact(ctx, async (tx) => {
		const { old, couple } = await openIdea(tx, viewer, id, body.baseVersion !== undefined);
		if (old?.is_deleted) throw new Refusal('deleted', 'This idea was deleted.');
		const fields = fieldsIn(body, old);
		if (old && isSame(ideaFieldsOf(old), fields)) return presentIdea(old);

		const pair = couple(body.circleId);
		const { circle, bothIds } = pair;
		const { proof } = body;
		const credits = proof ? provenCredits(ctx, { ...fields, id, proof }, old, pair) : undefined;
		if (old) requireCurrent(old, body.baseVersion);
		const now = tx.now.toISOString();
		const saved = {
			...fields,
			created_by: old?.created_by ?? viewer.id,
			created_at: old?.created_at ?? now,
			...editedWords(old ?? NO_WORDS, fields, viewer.id),
			edited_by: viewer.id,
			updated_at: now,
			version: nextVersion(ctx, old?.version, body.baseVersion),
			...credits?.authors,
		};
		const change = { ...saved, proof: proveCredits(ctx, { ...saved, id }, pair) };
		const origin = { id, circle_id: circle.id };
		const row = { ...origin, is_deleted: 0, ...old, ...change };
		if (old) await changeIdea(tx.db, id, change);
		else if (!(await addIdea(tx.db, row))) throw notFound('idea');
		await recordWrite(tx, viewer, body.writeId, row.version);
		tx.changed(bothIds, 'idea', [id]);
		return presentIdea(row);
	});
}

export function deleteIdea(
	ctx: Context,
	viewer: Viewer,
	id: string,
	baseVersion?: number,
): Promise<void> {
	return transact(ctx, async (tx) => {
		const { old, couple } = await openIdea(tx, viewer, id, baseVersion !== undefined);
		if (!old) throw notFound('idea');
		if (old.is_deleted) return;
		requireCurrent(old, baseVersion);
		await changeIdea(tx.db, id, DELETED_IDEA);
		tx.changed(couple().bothIds, 'idea', [id]);
	});
}
