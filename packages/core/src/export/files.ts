import type { Me } from '../contract/accounts';
import type { ExportItem } from '../contract/export';

/** Each section's title. A section is the two files `<name>.json` and `<name>.md`. */
export const EXPORT_SECTIONS = {
	entries: 'Our journal',
	'just-for-me': 'Just for me',
	memories: 'Memories',
	questions: 'Questions',
	replies: 'Replies',
	letters: 'Letters',
	events: 'Dates and anniversaries',
	roulette: 'Whose turn it was',
	ideas: 'Ideas for some day',
	moods: 'Moods',
	insights: 'Insights',
} as const;

export type ExportSectionName = keyof typeof EXPORT_SECTIONS;

/** A file that is written piece by piece: its head, each item, and its tail. */
export interface SectionFile {
	readonly name: string;
	readonly head: string;
	piece(item: ExportItem, isFirst: boolean): string;
	readonly tail: string;
}

export function sectionFiles(name: string, title: string): SectionFile[] {
	return [
		{
			name: `${name}.json`,
			head: '[',
			piece: ({ json }, isFirst) => `${isFirst ? '' : ','}\n${JSON.stringify(json)}`,
			tail: '\n]\n',
		},
		{
			name: `${name}.md`,
			head: `# ${title}\n`,
			piece: ({ markdown }) => `\n${markdown}\n`,
			tail: '',
		},
	];
}

export function accountFile({ user, circle, pastCircles }: Me): [name: string, text: string] {
	const account = { user: { ...user, pushToken: undefined }, circle, pastCircles };
	return ['account.json', JSON.stringify(account, null, 2)];
}

export function photoFileName(path: string): string {
	return `photos/${path}`;
}
