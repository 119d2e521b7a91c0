import type { EventKind } from '@journal/core';

export interface EventRow {
	id: string;
	circle_id: string;
	/** A deleted event keeps its row, so that a late replay cannot bring it back. */
	is_deleted: number;
	kind: EventKind;
	date: string;
	time: string | null;
	time_zone: string | null;
	recurs_yearly: number;
	is_start: number;
	organiser_id: string | null;
	organiser_changed_by: string | null;
	/** Of a yearly plan: the one year that its organiser is for. Null is every year, as in 0.1.0. */
	organiser_year: number | null;
	/** The spin that goes with the organiser. */
	spin_id: string | null;
	idea_id: string | null;
	created_by: string;
	created_at: string;
	updated_at: string;
	version: number;
	/** The version that the last edit made. Only the roulette has raised `version` since. */
	edited_version: number;
	/** Who made that edit. Null for one from before this was kept. */
	edited_by: string | null;
	title: string;
	/** Who last changed the title. Null when it is nobody's. */
	title_by: string | null;
	notes: string;
	/** JSON: who last changed each line. */
	notes_by: string;
	/** See `proveCredits`. Null if it was last saved before these were made. */
	proof: string | null;
}

export interface SpinRow {
	/** A plan's first spin has the plan's id. */
	id: string;
	event_id: string;
	/** Of the date that it was spun for. */
	year: number;
	circle_id: string;
	/** 1 for the circle's first spin. */
	turn: number;
	spun_by: string;
	chosen_id: string;
	/** JSON. */
	odds: string;
	draw: number;
	spun_at: string;
	/** The partner, until they have watched it. */
	unseen_by: string | null;
	proof: string | null;
}

export interface EventTables {
	events: EventRow;
	spins: SpinRow;
}
