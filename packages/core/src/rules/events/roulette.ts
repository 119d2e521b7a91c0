import type { Odds } from '../../contract/events';

const FAVOURED_PERCENT = 70;

/** Even at first. After that, 70% goes to whoever the last spin did not choose. */
export function rouletteOdds(
	[creatorId, joinerId]: readonly [string, string],
	lastOrganiserId: string | null,
): Odds {
	function sliceOf(userId: string): Odds[number] {
		if (lastOrganiserId === null) return { userId, percent: 50 };
		const wentLast = userId === lastOrganiserId;
		return { userId, percent: wentLast ? 100 - FAVOURED_PERCENT : FAVOURED_PERCENT };
	}
	return [sliceOf(creatorId), sliceOf(joinerId)];
}

/** `draw` is uniform from 0 up to 1: a point on a wheel that holds the two slices in order. */
export function drawnOrganiser([first, second]: Odds, draw: number): string {
	return draw < first.percent / 100 ? first.userId : second.userId;
}
