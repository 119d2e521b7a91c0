import {
	oddsSchema,
	type CoupleEvent,
	type Schedule,
	type Spin,
	type SpinRecord,
} from '@journal/core';

import type { FullEvent, SpinColumns } from './event-queries';
import type { TitledSpin } from './spin-queries';
import type { EventRow } from './tables';

function wasSpun(row: FullEvent): row is FullEvent & SpinColumns {
	return row.spun_at !== null;
}

function presentSpin(row: SpinColumns): Spin {
	return {
		spunBy: row.spun_by,
		organiserId: row.chosen_id,
		odds: oddsSchema.parse(JSON.parse(row.odds)),
		draw: row.draw,
		spunAt: row.spun_at,
		year: row.year,
	};
}

export function presentSpinRecord(row: TitledSpin, viewerId: string): SpinRecord {
	return {
		...presentSpin(row),
		id: row.id,
		eventId: row.event_id,
		circleId: row.circle_id,
		title: row.title,
		isPlanDeleted: row.is_deleted === 1,
		isSeen: row.unseen_by !== viewerId,
		proof: row.proof ?? undefined,
	};
}

export function scheduleOf(
	row: Pick<EventRow, 'date' | 'time' | 'time_zone' | 'recurs_yearly'>,
): Schedule {
	const { date, time, time_zone: timeZone } = row;
	return { date, time, timeZone, recursYearly: row.recurs_yearly === 1 };
}

export function presentEvent(row: FullEvent): CoupleEvent {
	return {
		id: row.id,
		circleId: row.circle_id,
		kind: row.kind,
		title: row.title,
		...scheduleOf(row),
		organiserId: row.organiser_id,
		organiserChangedBy: row.organiser_changed_by,
		organiserYear: row.organiser_year ?? undefined,
		notes: row.notes,
		isStart: row.is_start === 1,
		ideaId: row.idea_id ?? undefined,
		spin: wasSpun(row) ? presentSpin(row) : null,
		createdBy: row.created_by,
		editedBy: row.edited_by ?? row.created_by,
		createdAt: row.created_at,
		updatedAt: row.updated_at,
		version: row.version,
		proof: row.proof ?? undefined,
	};
}
