import { analyse, type Analysis } from './analyse';

/** The task of the worker thread. */
export function analyseTexts(texts: readonly string[]): (Analysis | Error)[] {
	return texts.map((text) => {
		try {
			return analyse(text);
		} catch (error) {
			return error instanceof Error ? error : new Error('Not an error', { cause: error });
		}
	});
}
