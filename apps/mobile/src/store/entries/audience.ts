import type { Visibility } from '@journal/core';

/**
 * Who reads an entry: the id of a circle, or null for its author alone. It names the circle so that
 * no later partner inherits what was meant for an earlier one.
 */
export type Audience = string | null;

/** An entry, or a write of one. */
interface Addressed {
	readonly visibility: Visibility;
	readonly circleId?: string | null;
}

/** An entry that is gone has no audience but its author. */
export function audienceOf(entry: Addressed | undefined): Audience {
	return entry?.visibility === 'shared' ? (entry.circleId ?? null) : null;
}

/**
 * The audience of an entry that is reopened, merged or sent again, given the audiences of all that it
 * is made from. It is shared only if each of them was shared in the circle that is open now.
 * Only the author's tap on "Shared" makes an entry wider than this.
 */
export function narrowestAudience(
	openCircleId: string | null,
	...sources: readonly [Audience, ...Audience[]]
): Audience {
	return sources.every((source) => source === openCircleId) ? openCircleId : null;
}

export function visibilityOf(audience: Audience): Visibility {
	return audience === null ? 'private' : 'shared';
}
