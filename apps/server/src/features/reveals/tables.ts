import type { Pair, RevealKind } from '@journal/core';

/** A memory or a question. A removed one stays as a marker, so that no replay brings it back. */
export interface RevealRow {
	id: string;
	circle_id: string;
	kind: RevealKind;
	state: Pair['state'];
	topic: string;
	date: string | null;
	prompt_id: string | null;
	created_by: string;
	/** The partner who did not create it. */
	invited_id: string;
	worded_by: string;
	proof: string | null;
	frozen: number;
	created_at: string;
	revealed_at: string | null;
	/** The day of the reveal, in the zone of the one who finished last. */
	timeline_day: string | null;
	spans_restore: number;
}

/** Both partners have a row from the start, so a draft adds none that could be counted. */
export interface SideRow {
	reveal_id: string;
	user_id: string;
	circle_id: string;
	kind: RevealKind;
	/** With `shelved_at`, the item's place in this user's own list. See `listRankOf`. */
	shelf: number;
	shelved_at: string;
	version: number;
	committed_at: string | null;
	nudged_at: string | null;
	opened_at: string | null;
	photo_path: string | null;
	photo_width: number | null;
	photo_height: number | null;
	text: string;
}

export interface RevealTables {
	reveals: RevealRow;
	reveal_sides: SideRow;
}
