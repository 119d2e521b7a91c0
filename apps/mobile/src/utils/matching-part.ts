import { foldForSearch, searchTerms } from '@journal/core';

const LETTER_WITH_MARKS = /\P{M}\p{M}*/gu;
const LETTERS_BEFORE = 32;
const LETTERS_SHOWN = 200;

export interface Stretch {
	readonly text: string;
	readonly isMatch: boolean;
}

/** Folding changes lengths ("ß" is "ss"), so each folded unit remembers the letter it came from. */
function matchedLetters(letters: readonly string[], query: string): Set<number> {
	const folds = new Map<string, string>();
	const origins: number[] = [];
	let folded = '';
	let isAfterSpace = false;
	letters.forEach((letter, index) => {
		const fold = folds.get(letter) ?? foldForSearch(letter);
		folds.set(letter, fold);
		// Punctuation folds to a space, and spaces in a row are one.
		if (fold !== ' ' || !isAfterSpace) folded += fold;
		if (fold !== '') isAfterSpace = fold.endsWith(' ');
		while (origins.length < folded.length) origins.push(index);
	});

	const matched = new Set<number>();
	// A single letter of the alphabet would speckle the whole text.
	for (const term of searchTerms(query).filter((one) => !/^[a-z]$/.test(one))) {
		for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + term.length)) {
			const [first = 0, last = 0] = [origins[at], origins[at + term.length - 1]];
			for (let index = first; index <= last; index++) matched.add(index);
		}
	}
	return matched;
}

/** A little before the match, at the start of a word if the script has spaces. */
function startFor(letters: readonly string[], firstMatch: number): number {
	if (firstMatch <= LETTERS_BEFORE) return 0;
	const space = letters.indexOf(' ', firstMatch - LETTERS_BEFORE);
	return space >= 0 && space < firstMatch ? space + 1 : firstMatch - LETTERS_BEFORE / 2;
}

/** The part of a text around the first match of a search, on one line, with the matches marked. */
export function matchingPart(text: string, query: string): Stretch[] {
	const letters = text.trim().replace(/\s+/g, ' ').match(LETTER_WITH_MARKS) ?? [];
	const matched = matchedLetters(letters, query);
	const start = startFor(
		letters,
		letters.findIndex((_, index) => matched.has(index)),
	);
	const end = start + LETTERS_SHOWN;

	const stretches: { text: string; isMatch: boolean }[] = [];
	function append(letter: string, isMatch: boolean): void {
		const last = stretches.at(-1);
		if (last?.isMatch === isMatch) last.text += letter;
		else stretches.push({ text: letter, isMatch });
	}
	if (start > 0) append('…', false);
	letters.slice(start, end).forEach((letter, at) => append(letter, matched.has(start + at)));
	if (end < letters.length) append('…', false);
	return stretches;
}
