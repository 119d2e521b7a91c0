import type { Word } from './language';

export interface Match<Meaning> {
	readonly meanings: readonly Meaning[];
	readonly phrase: string;
	readonly start: number;
	readonly length: number;
}

export type PhraseFinder<Meaning> = (words: readonly Word[]) => Match<Meaning>[];

function formsOf({ text, lemma, root, pos }: Word): string[] {
	return [text, lemma, root, `${pos}:${text}`, `${pos}:${lemma}`];
}

/** Finds phrases from comma-separated lists, left to right, the longest first and no word twice. */
export function phraseFinder<Meaning>(
	lists: readonly (readonly [phrases: string, meaning: Meaning])[],
): PhraseFinder<Meaning> {
	const meaningsOf = new Map<string, Meaning[]>();
	const openings = new Set<string>();
	for (const [phrases, meaning] of lists) {
		for (const parts of phrases.split(',').map((phrase) => phrase.trim().split(/\s+/))) {
			const phrase = parts.join(' ');
			meaningsOf.set(phrase, [...(meaningsOf.get(phrase) ?? []), meaning]);
			parts.forEach((_, index) => openings.add(parts.slice(0, index + 1).join(' ')));
		}
	}

	function longestAt(words: readonly Word[], start: number): Match<Meaning> | undefined {
		let match: Match<Meaning> | undefined;
		let open = [''];
		for (let length = 1; open.length > 0; length++) {
			const word = words[start + length - 1];
			const forms = [...new Set(word ? formsOf(word) : [])];
			open = open
				.flatMap((before) => forms.map((form) => `${before} ${form}`.trimStart()))
				.filter((phrase) => openings.has(phrase));
			const phrase = open.find((candidate) => meaningsOf.has(candidate));
			if (phrase) match = { meanings: meaningsOf.get(phrase) ?? [], phrase, start, length };
		}
		return match;
	}

	return (words) => {
		const matches: Match<Meaning>[] = [];
		for (let start = 0; start < words.length;) {
			const match = longestAt(words, start);
			if (match) matches.push(match);
			start += match?.length ?? 1;
		}
		return matches;
	};
}
