import type { CoupleEvent, Odds } from '../../contract/events';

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

type Spun = Pick<CoupleEvent, 'recursYearly'> &
	Partial<Pick<CoupleEvent, 'spin' | 'organiserYear'>>;

/** A yearly plan's organiser holds for one year, whether the wheel or a hand chose them. */
export function organisedIn<Plan extends Spun>(plan: Plan, year: number): Plan {
	if (!plan.recursYearly || (plan.organiserYear ?? plan.spin?.year ?? year) === year) return plan;
	return { ...plan, organiserId: null, organiserChangedBy: null, spin: null };
}

/** `draw` is uniform from 0 up to 1: a point on a wheel that holds the two slices in order. */
export function drawnOrganiser([first, second]: Odds, draw: number): string {
	return draw < first.percent / 100 ? first.userId : second.userId;
}
