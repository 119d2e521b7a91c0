import type { Me } from '../contract/accounts';
import { FORMER_PARTNER } from '../contract/circles';
import { dayKeyAt } from '../rules/day-keys';

/** Whom an export is written for. */
export interface ExportReader {
	readonly userId: string;
	/** The reader's own name, their partner's, or "Former partner". */
	nameOf(userId: string): string;
	/** The date of an instant in the reader's own zone. */
	dayOf(instant: string): string;
}

export function exportReader({ user, circle }: Me, timeZone: string): ExportReader {
	const names = new Map(
		circle?.members.map(({ id, displayName }) => [id, displayName || 'Partner']),
	);
	names.set(user.id, user.displayName || 'Me');
	return {
		userId: user.id,
		nameOf: (userId) => names.get(userId) ?? FORMER_PARTNER,
		dayOf: (instant) => dayKeyAt(new Date(instant), timeZone),
	};
}
