import { waitsOnMe, type Reveal } from '@journal/core';

import { formatDay } from '@/utils/day-labels';

interface Options {
	/** In a closed circle it is nobody's turn. */
	readonly isReadOnly: boolean;
	readonly unseenReplies: ReadonlyMap<string, number>;
}

const PRESENT = ['Your turn', 'New replies', 'Their turn'] as const;

function presentGroupOf({ id, stage }: Reveal, options: Options): string | undefined {
	const [yours, replied, theirs] = PRESENT;
	if (options.isReadOnly) return undefined;
	if (waitsOnMe(stage)) return yours;
	if (options.unseenReplies.has(id)) return replied;
	return stage === 'their_turn' ? theirs : undefined;
}

/** What waits, then the past by the month of each reveal, newest first. A string is a heading. */
export function withHeadings(reveals: readonly Reveal[], options: Options): (Reveal | string)[] {
	const groups = new Map<string, Reveal[]>();
	for (const reveal of reveals) {
		const month = (reveal.revealedOn ?? reveal.createdAt).slice(0, 7);
		const name = presentGroupOf(reveal, options) ?? month;
		groups.set(name, [...(groups.get(name) ?? []), reveal]);
	}
	const isMonth = (name: string): boolean => !PRESENT.some((one) => one === name);
	const months = [...groups.keys()].filter(isMonth).sort().reverse();
	return [...PRESENT, ...months].flatMap((name) => {
		const members = groups.get(name);
		const heading = isMonth(name) ? formatDay(`${name}-01`, 'MMMM yyyy') : name;
		return members ? [heading, ...members] : [];
	});
}
