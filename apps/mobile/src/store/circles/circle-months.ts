import type { Groups } from '@/store/engine/copy/group-selector';

/** The name of the group that holds one circle's things of one month. */
export function circleMonth(circleId: string, dayKey: string): string {
	return `${circleId} ${dayKey.slice(0, 7)}`;
}

/** The names of a circle's months among some groups. */
export function monthsIn(groups: Groups<unknown>, circleId: string | null): string[] {
	return [...groups.keys()].filter((name) => name.startsWith(`${circleId} `));
}
