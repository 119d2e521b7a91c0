import type { Context } from '../../context';
import type { Couple } from '../circles/access';
import { prove, readProof } from '../restores/proofs';

import { ownersOf } from './event-words';
import type { EventRow } from './tables';

// Who did what to a plan or an idea. One device puts back what both wrote, so the server signs this.

type Shown = Pick<EventRow, 'id' | 'title' | 'notes'> & Partial<Pick<EventRow, 'organiser_id'>>;
type Authors = Pick<EventRow, 'created_by' | 'created_at' | 'title_by' | 'notes_by'>;
/** Only a plan has these. */
type Organising = Pick<EventRow, 'organiser_changed_by' | 'organiser_year' | 'spin_id'>;

function factsOf(
	{ id, title, notes, organiser_id }: Shown,
	{ circle, bothIds }: Couple,
): unknown[] {
	return [id, circle.id, bothIds, title, notes, organiser_id ?? null];
}

export function proveCredits(
	ctx: Context,
	row: Shown & Authors & Partial<Organising> & Pick<EventRow, 'updated_at'>,
	couple: Couple,
): string {
	const people = [row.created_by, row.title_by, row.organiser_changed_by, ...ownersOf(row)];
	// Each is one digit: their place in the circle, or 0 for nobody.
	const digits = people.map((id) => couple.bothIds.indexOf(id ?? '') + 1).join('');
	const notes = [
		row.created_at,
		row.updated_at,
		row.spin_id ?? '',
		digits,
		`${row.organiser_year ?? ''}`,
	];
	return prove(ctx, 'credits', factsOf(row, couple), notes);
}

/** What a proof says of a save that a restore has lost. One that is no newer than `old` says nothing. */
export function provenCredits(
	ctx: Context,
	{ proof, ...shown }: Shown & { readonly proof: string },
	old: Pick<EventRow, 'updated_at'> | undefined,
	couple: Couple,
): { authors: Authors; organising: Organising } | undefined {
	const [created_at, savedAt, spinId, digits, year] =
		readProof(ctx, 'credits', factsOf(shown, couple), proof) ?? [];
	if (!created_at || !savedAt || !digits || savedAt <= (old?.updated_at ?? '')) return undefined;
	const people = [...digits].map((digit) => couple.bothIds[Number(digit) - 1] ?? null);
	const [created_by, title_by = null, organiser_changed_by = null, ...owners] = people;
	if (!created_by) return undefined;
	return {
		authors: { created_by, created_at, title_by, notes_by: JSON.stringify(owners) },
		organising: {
			organiser_changed_by,
			organiser_year: year ? Number(year) : null,
			spin_id: spinId || null,
		},
	};
}
