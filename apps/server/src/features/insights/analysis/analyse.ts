import { hardshipIn, type Hardship } from './hardship';
import { readClauses } from './language';
import { isHeavy } from './sentiment';
import { feelingsAbout, type Feeling } from './topic-feelings';
import type { Topic } from './topic-lexicon';
import { topicsIn } from './topics';

export interface Analysis {
	/** The strongest first. */
	readonly topics: readonly { readonly topic: Topic; readonly feeling: Feeling }[];
	/** Its words, taken together, read as a bad day. */
	readonly isHeavy: boolean;
	readonly hardship: Hardship | null;
}

export function analyse(text: string): Analysis {
	const clauses = readClauses(text);
	return {
		topics: feelingsAbout(topicsIn(clauses), clauses),
		isHeavy: isHeavy(clauses),
		hardship: hardshipIn(clauses),
	};
}
