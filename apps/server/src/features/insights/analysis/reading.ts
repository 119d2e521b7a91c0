import { setImmediate } from 'node:timers/promises';

import type { Log } from '../../../log';

import type { Topic } from './topic-lexicon';

export type Feeling = 'good' | 'bad' | 'neutral';

export interface Writing {
	readonly text: string;
	readonly mood: number | null;
}

export interface Analysis {
	readonly feeling: Feeling;
	/** The strongest first. */
	readonly topics: readonly { readonly topic: Topic; readonly feeling: Feeling }[];
}

const NOTHING: Analysis = { feeling: 'neutral', topics: [] };

/** Loads the language model on first use, and lets requests in between any two entries. */
export async function analyseEach<Entry extends Writing>(
	entries: readonly Entry[],
	log: Pick<Log, 'failure'>,
): Promise<(Entry & Analysis)[]> {
	if (entries.length === 0) return [];
	const { analyse } = await import('./analyse');
	const analysed: (Entry & Analysis)[] = [];
	for (const entry of entries) {
		await setImmediate();
		try {
			analysed.push({ ...entry, ...analyse(entry) });
		} catch (error) {
			log.failure('Analysing an entry', error);
			analysed.push({ ...entry, ...NOTHING });
		}
	}
	return analysed;
}
