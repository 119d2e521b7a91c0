import type { PeriodKind } from '@journal/core';

/** A shared entry that was written, edited or removed, and has not been followed up yet. */
export interface ChangedEntryRow {
	entry_id: string;
	/** Replaced by each change, so that one made during the follow-up is not missed. */
	stamp: string;
}

export interface PeriodKey {
	circle_id: string;
	period_start: string;
	period: PeriodKind;
}

/** A period that was written in, and whose insight is still to be made, or made again. */
export interface PendingPeriodRow extends PeriodKey {
	due_at: string;
	stamp: string;
}

export interface InsightRow extends PeriodKey {
	id: string;
	/** JSON. */
	themes: string;
	/** JSON. */
	summaries: string;
	/** JSON. */
	entry_ids: string;
	created_at: string;
}

/** An entry that an insight read. It outlives the entry, to show which insight needs redoing. */
export interface SourceRow {
	insight_id: string;
	entry_id: string;
	author_id: string;
}

export interface InsightTables {
	changed_entries: ChangedEntryRow;
	pending_periods: PendingPeriodRow;
	insights: InsightRow;
	insight_sources: SourceRow;
}
