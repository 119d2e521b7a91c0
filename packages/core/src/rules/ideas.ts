import { ideaFieldsSchema, type IdeaFields } from '../contract/ideas';

export type IdeaTags = Pick<IdeaFields, 'setting' | 'cost' | 'duration'>;

export const NO_TAGS: IdeaTags = { setting: null, cost: null, duration: null };

export const TAG_NAMES = ['setting', 'cost', 'duration'] as const;

export const TAG_LABELS = {
	home: 'At home',
	out: 'Out',
	free: 'Free',
	cheap: 'Costs a little',
	treat: 'A treat',
	hour: 'An hour',
	hours: 'A few hours',
	day: 'A whole day',
} as const;

export function ideaFieldsOf(idea: IdeaFields): IdeaFields {
	return ideaFieldsSchema.parse(idea);
}

export function tagLabelsOf(tags: IdeaTags): string[] {
	return TAG_NAMES.flatMap((name) => tags[name] ?? []).map((tag) => TAG_LABELS[tag]);
}

/** An idea that does not say where, how much or how long is never filtered out for that. */
export function fitsFilter(idea: IdeaTags, filter: IdeaTags): boolean {
	return TAG_NAMES.every((name) => !idea[name] || !filter[name] || idea[name] === filter[name]);
}

/**
 * One at random, for a `chance` from 0 up to 1. Those that are not yet `drawn` go first, and among
 * them those that were never planned. `drawn` ends with the latest.
 */
export function drawIdea<One extends { readonly id: string }>(
	ideas: readonly One[],
	{ drawn, wasPlanned }: { drawn: readonly string[]; wasPlanned: (idea: One) => boolean },
	chance: number,
): One | undefined {
	const fresh = ideas.filter(({ id }) => !drawn.includes(id));
	const pools = [
		fresh.filter((idea) => !wasPlanned(idea)),
		fresh,
		ideas.filter(({ id }) => id !== drawn.at(-1)),
	];
	const pool = pools.find(({ length }) => length > 0) ?? ideas;
	return pool[Math.floor(chance * pool.length)];
}
