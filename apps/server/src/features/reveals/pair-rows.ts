import {
	emptySide,
	isShown,
	stageField,
	stageOf,
	type Pair,
	type Side,
	type RevealStage,
} from '@journal/core';

import type { RevealRow, SideRow } from './tables';

const HIDDEN = -1;

/** Higher ranks are listed first. */
export function listRankOf(stage: RevealStage): number {
	return stageField.options.indexOf(stage);
}

export function toRevealRow(pair: Pair): RevealRow {
	return {
		id: pair.id,
		circle_id: pair.circleId,
		kind: pair.kind,
		state: pair.state,
		topic: pair.topic.text,
		date: pair.topic.date,
		prompt_id: pair.topic.promptId,
		created_by: pair.createdBy,
		invited_id: pair.createdBy === pair.mine.userId ? pair.theirs.userId : pair.mine.userId,
		worded_by: pair.wordedBy,
		proof: pair.proof,
		frozen: Number(pair.isFrozen),
		created_at: pair.createdAt,
		revealed_at: pair.revealedAt,
		timeline_day: pair.revealedOn,
		spans_restore: Number(pair.spansRestore),
	};
}

/** The row of `pair.mine`. Its place in the list follows only from what that user may know. */
export function toSideRow(pair: Pair): SideRow {
	const { mine } = pair;
	return {
		reveal_id: pair.id,
		user_id: mine.userId,
		circle_id: pair.circleId,
		kind: pair.kind,
		shelf: isShown(pair) ? listRankOf(stageOf(pair)) : HIDDEN,
		shelved_at: pair.revealedAt ?? pair.createdAt,
		version: mine.version,
		committed_at: mine.committedAt,
		nudged_at: mine.nudgedAt,
		opened_at: mine.openedAt,
		photo_path: mine.photo?.path ?? null,
		photo_width: mine.photo?.width ?? null,
		photo_height: mine.photo?.height ?? null,
		text: mine.text,
	};
}

type StoredSide = Omit<SideRow, 'reveal_id' | 'circle_id' | 'kind' | 'shelf' | 'shelved_at'>;

/** A side has no row once its author has deleted their account. */
function toSide(rows: readonly StoredSide[], userId: string): Side {
	const row = rows.find((candidate) => candidate.user_id === userId);
	if (!row) return emptySide(userId);
	const { photo_path: path, photo_width: width, photo_height: height } = row;
	return {
		userId,
		text: row.text,
		version: row.version,
		committedAt: row.committed_at,
		nudgedAt: row.nudged_at,
		openedAt: row.opened_at,
		photo: path === null ? null : { path, width: width ?? 0, height: height ?? 0 },
	};
}

/** Null unless the viewer is one of the item's two partners. */
export function toPair(rows: readonly (RevealRow & StoredSide)[], viewerId: string): Pair | null {
	const row = rows.find((candidate) => candidate.user_id === viewerId);
	if (!row) return null;
	return {
		id: row.id,
		circleId: row.circle_id,
		kind: row.kind,
		state: row.state,
		topic: { text: row.topic, date: row.date, promptId: row.prompt_id },
		createdBy: row.created_by,
		wordedBy: row.worded_by,
		proof: row.proof,
		isFrozen: row.frozen === 1,
		createdAt: row.created_at,
		revealedAt: row.revealed_at,
		revealedOn: row.timeline_day,
		spansRestore: row.spans_restore === 1,
		mine: toSide(rows, viewerId),
		theirs: toSide(rows, row.created_by === viewerId ? row.invited_id : row.created_by),
	};
}
