import { Piscina } from 'piscina';

import type { Log } from '../../../log';
import { MINUTE_MS } from '../../../time';

import type { Analysis } from './analyse';

const NOTHING: Analysis = {
	topics: [],
	isHeavy: false,
	isCheerful: false,
	hardship: null,
	speaksOfSomeone: false,
};

/** One thread holds the language model. It starts on first use, and ends when it has been idle. */
const thread = new Piscina<readonly string[], (Analysis | Error)[]>({
	filename: new URL('./analysis-worker.js', import.meta.url).href,
	name: 'analyseTexts',
	minThreads: 0,
	maxThreads: 1,
	idleTimeout: MINUTE_MS,
});

/** Analyses entries away from the thread that answers requests. One that fails is passed over. */
export async function analyseEach<Entry extends { readonly text: string }>(
	entries: readonly Entry[],
	log: Pick<Log, 'failure'>,
): Promise<(Entry & Analysis)[]> {
	if (entries.length === 0) return [];
	const results = await thread.run(entries.map(({ text }) => text));
	return entries.map((entry, index) => {
		const result = results[index];
		if (result && !(result instanceof Error)) return { ...entry, ...result };
		log.failure('Analysing an entry', result);
		return { ...entry, ...NOTHING };
	});
}
