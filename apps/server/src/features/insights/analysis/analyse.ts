import { hardshipIn, type Hardship } from './hardship';
import { readClauses } from './language';
import { toneOf } from './sentiment';
import { feelingsAbout, type Feeling } from './topic-feelings';
import type { Topic } from './topic-lexicon';
import { topicsIn } from './topics';

export interface Analysis {
	/** The strongest first. */
	readonly topics: readonly { readonly topic: Topic; readonly feeling: Feeling }[];
	/** Its words, taken together, read as a bad day. */
	readonly isHeavy: boolean;
	/** They read as a good one. */
	readonly isCheerful: boolean;
	readonly hardship: Hardship | null;
	/** It speaks of someone besides its writer. */
	readonly speaksOfSomeone: boolean;
}

const SOMEONE = new Set('you your he him his she her they them their'.split(' '));

export function analyse(text: string): Analysis {
	const clauses = readClauses(text);
	return {
		topics: feelingsAbout(topicsIn(clauses), clauses),
		...toneOf(clauses),
		hardship: hardshipIn(clauses),
		speaksOfSomeone: clauses.flat().some(({ text }) => SOMEONE.has(text)),
	};
}
