import { THEME_EVIDENCE, type PeriodKind, type Theme } from '@journal/core';

import type { Analysis, Feeling } from './reading';
import type { Topic } from './topic-lexicon';

export type AnalysedEntry = Analysis & { readonly id: string; readonly author_id: string };
export type TopicTheme = Theme & { readonly label: Topic };

/** The topic of entries about the partner. */
export const PARTNER_TOPIC: Topic = 'love';

const WEEKLY_THEMES_OF_A_KIND = 2;
/** Of equally strong themes, a kind word comes first. */
const KIND_ORDER: readonly Theme['kind'][] = ['lifts', 'drains', 'recurring'];

/** The feeling of at least two, and of at least half, that the opposite one does not rival. */
export function prevailingFeeling(feelings: readonly Feeling[]): Feeling {
	const count = (feeling: Feeling): number => feelings.filter((one) => one === feeling).length;
	const prevails = (feeling: Feeling, opposite: Feeling): boolean =>
		count(feeling) >= Math.max(THEME_EVIDENCE, feelings.length / 2, 3 * count(opposite));
	if (prevails('good', 'bad')) return 'good';
	return prevails('bad', 'good') ? 'bad' : 'neutral';
}

function themeOf(label: Topic, entries: readonly AnalysedEntry[]): TopicTheme[] {
	const mentions = entries.flatMap(({ id, author_id, topics }) =>
		topics
			.filter(({ topic }) => topic === label)
			.map(({ feeling }) => ({ id, author_id, feeling })),
	);
	const feeling = prevailingFeeling(mentions.map((mention) => mention.feeling));
	const behind = mentions.filter((one) => feeling === 'neutral' || one.feeling === feeling);
	// Hard days with the partner are never made into a theme, under any name.
	const blamesPartner = label === PARTNER_TOPIC && behind.some((one) => one.feeling === 'bad');
	if (behind.length < THEME_EVIDENCE || blamesPartner) return [];
	const kind = ({ good: 'lifts', bad: 'drains', neutral: 'recurring' } as const)[feeling];
	return [
		{
			label,
			kind,
			evidenceCount: behind.length,
			entryIds: behind.map(({ id }) => id),
			authorIds: [...new Set(behind.map((one) => one.author_id))],
		},
	];
}

/** Every theme with enough behind it, the strongest first. */
export function allThemes(entries: readonly AnalysedEntry[]): TopicTheme[] {
	const topics = new Set(entries.flatMap((entry) => entry.topics.map(({ topic }) => topic)));
	const leads = ({ label }: TopicTheme): number =>
		entries.filter((entry) => entry.topics[0]?.topic === label).length;
	return [...topics]
		.sort()
		.flatMap((topic) => themeOf(topic, entries))
		.sort(
			(a, b) =>
				b.evidenceCount - a.evidenceCount ||
				leads(b) - leads(a) ||
				KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind),
		);
}

export function themesFor(period: PeriodKind, entries: readonly AnalysedEntry[]): Theme[] {
	const themes = allThemes(entries);
	if (period === 'month') return themes.slice(0, 1);
	return KIND_ORDER.flatMap((kind) =>
		themes.filter((theme) => theme.kind === kind).slice(0, WEEKLY_THEMES_OF_A_KIND),
	);
}
