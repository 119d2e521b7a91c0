import type { Word } from './language';

export interface Match<Meaning> {
	readonly meanings: readonly Meaning[];
	readonly phrase: string;
	readonly start: number;
	readonly length: number;
}

export type PhraseFinder<Meaning> = (words: readonly Word[]) => Match<Meaning>[];

/** Phrases as a tree with one step for each word. */
interface Branch<Meaning> {
	readonly phrase: string;
	/** Empty where a phrase only passes through. */
	readonly meanings: Meaning[];
	readonly next: Map<string, Branch<Meaning>>;
}

function branchOf<Meaning>(parts: readonly string[]): Branch<Meaning> {
	return { phrase: parts.join(' '), meanings: [], next: new Map() };
}

function formsOf({ text, lemma, root, pos }: Word): string[] {
	return [text, lemma, root, `${pos}:${text}`, `${pos}:${lemma}`];
}

/** Finds phrases from comma-separated lists, left to right, the longest first and no word twice. */
export function phraseFinder<Meaning>(
	lists: readonly (readonly [phrases: string, meaning: Meaning])[],
): PhraseFinder<Meaning> {
	const root = branchOf<Meaning>([]);
	for (const [phrases, meaning] of lists) {
		for (const parts of phrases.split(',').map((phrase) => phrase.trim().split(/\s+/))) {
			let branch = root;
			for (const [at, part] of parts.entries()) {
				const next = branch.next.get(part) ?? branchOf<Meaning>(parts.slice(0, at + 1));
				branch.next.set(part, next);
				branch = next;
			}
			branch.meanings.push(meaning);
		}
	}

	function longestAt(words: readonly Word[], start: number): Match<Meaning> | undefined {
		let match: Match<Meaning> | undefined;
		let open = [root];
		for (let length = 1; open.length > 0; length++) {
			const word = words[start + length - 1];
			if (!word) break;
			const reached: Branch<Meaning>[] = [];
			for (const branch of open)
				for (const form of formsOf(word)) {
					const next = branch.next.get(form);
					if (next && !reached.includes(next)) reached.push(next);
				}
			open = reached;
			const whole = open.find(({ meanings }) => meanings.length > 0);
			if (whole) match = { meanings: whole.meanings, phrase: whole.phrase, start, length };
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
