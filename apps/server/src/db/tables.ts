import type { Kysely } from 'kysely';

import type { AuthTables } from '../features/auth/tables';
import type { EventTables } from '../features/events/tables';
import type { IdeaRow } from '../features/ideas/tables';
import type { InsightTables } from '../features/insights/tables';
import type { LetterRow } from '../features/letters/tables';
import type { NoticeTables } from '../features/notices/tables';
import type { PremiumTables } from '../features/premium/tables';
import type { ReplyRow } from '../features/replies/tables';
import type { RevealTables } from '../features/reveals/tables';

// Both databases get the same columns: instants and dates are ISO text, flags are 0 or 1.

export interface UserRow {
	id: string;
	email: string;
	display_name: string;
	circle_id: string | null;
	time_zone: string;
	/** Times of recent wrong pair codes, as comma-separated epoch milliseconds. */
	wrong_joins: string;
	created_at: string;
	/** Set while a deleted account's writing is being removed. */
	deleted_at: string | null;
}

export interface CircleRow {
	id: string;
	creator_id: string;
	joiner_id: string | null;
	closed_at: string | null;
	/** Who stayed when the circle closed, and may still read it. */
	keeper_id: string | null;
	premium_until: string | null;
	last_organiser_id: string | null;
	time_zone: string;
	created_at: string;
}

export interface PairCodeRow {
	code_hash: string;
	circle_id: string;
	/** The code is derived from this, so that its creator can be shown it again. */
	seed: string;
	expires_at: string;
	used: number;
}

export interface EntryRow {
	id: string;
	author_id: string;
	/** Null makes the entry private: no query by circle can reach it. */
	circle_id: string | null;
	day_key: string;
	created_at: string;
	updated_at: string;
	version: number;
	mood: number | null;
	/** Part of every photo link's signature, and replaced when the visibility changes. */
	link_key: string;
	/** JSON. */
	photos: string;
	/** A JSON array of strings. */
	tags: string;
	place_label: string | null;
	place_lat: number | null;
	place_lng: number | null;
	excerpt: string;
	search_text: string;
	text: string;
	/** Of a sealed entry. Its text is then empty, and its day is that of `created_at`. */
	ciphertext: string | null;
}

export interface PhotoRow {
	path: string;
	owner_id: string;
	width: number;
	height: number;
	/** With its thumbnail. */
	bytes: number;
	/** When it was uploaded or last taken off an entry. Null once the sweep has found it in use. */
	loose_since: string | null;
}

export interface MoodRow {
	circle_id: string;
	day_key: string;
	user_id: string;
	value: number;
	/** When it was last logged, which decides between two values. */
	logged_at: string;
	/** When it became this value. */
	updated_at: string;
}

export interface WriteRow {
	user_id: string;
	id: string;
	/** The version that it led to. Null if it was settled before it took effect. */
	version: number | null;
	created_at: string;
}

/** One record that changed for one user. Each user has a history of their own. */
export interface ChangeRow {
	user_id: string;
	/** 1, 2, 3 and so on, for each user. */
	position: number;
	/** Its time and a random part, to tell it from another at its position after a restore. */
	stamp: string;
	kind: string;
	record_id: string;
}

/** A sealed text from a restored backup, whose author has not synced since. */
export interface HeldTextRow {
	user_id: string;
	item_id: string;
}

export interface JobRow {
	key: string;
	name: string;
	payload: string;
	/** When it is due or, while it runs, when its lease ends. */
	run_at: string;
	/** What the clock said when `run_at` was set. */
	timed_at: string | null;
	attempts: number;
	/** Identifies the run that holds the lease. */
	claim: string | null;
}

export interface Tables
	extends AuthTables, RevealTables, EventTables, InsightTables, PremiumTables, NoticeTables {
	secrets: { name: string; value: string };
	users: UserRow;
	circles: CircleRow;
	pair_codes: PairCodeRow;
	entries: EntryRow;
	/** Ids of deleted entries, so that a late replay cannot bring one back. */
	deleted_entries: { id: string; author_id: string };
	photos: PhotoRow;
	entry_photos: { entry_id: string; path: string };
	replies: ReplyRow;
	letters: LetterRow;
	ideas: IdeaRow;
	moods: MoodRow;
	writes: WriteRow;
	changes: ChangeRow;
	held_texts: HeldTextRow;
	/** When each setting was last chosen, which decides between two devices that put it back. */
	setting_times: { user_id: string; setting: string; chosen_at: string };
	jobs: JobRow;
}

export type Db = Kysely<Tables>;
