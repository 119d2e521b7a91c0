import { SPACING } from '@journal/core';

const SHORT_NAME = 16;

// What a reader sees as one character, since Hermes has no Intl.Segmenter: a flag, or a letter or
// emoji with its marks, skin tone and tags, and whatever a joiner or an Indic virama ties to it.
const CHARACTER =
	/[\u{1F1E6}-\u{1F1FF}]{2}|[^\p{Cf}](?:[\u094D\u09CD\u0ACD\u0B4D\u0C4D\u0D4D]\p{L}|\u200D[^\s]|\p{M}|\u200C|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}])*/gu;

function charactersOf(name: string): string[] {
	return name.normalize().trim().replace(SPACING, ' ').match(CHARACTER) ?? [];
}

/** A name's whole first character, also when that is an emoji. */
export function initialOf(name: string): string {
	const [first = ''] = charactersOf(name);
	return first.toUpperCase();
}

/**
 * What stands for each of two people: their initials. Where those are alike, each adds the first
 * character in which the names differ, and the same name twice is numbered.
 */
export function marksOf(one: string, other: string): [string, string] {
	const initial = initialOf(one);
	if (initial === '' || initial !== initialOf(other)) return [initial, initialOf(other)];
	const [mine = [], theirs = []] = [one, other].map((name) =>
		charactersOf(name.replace(/\s/g, '')),
	);
	const longer = mine.length > theirs.length ? mine : theirs;
	const at = longer.findIndex(
		(_, index) => mine[index]?.toUpperCase() !== theirs[index]?.toUpperCase(),
	);
	if (at < 0) return [`${initial}1`, `${initial}2`];
	return [initial + (mine[at] ?? ''), initial + (theirs[at] ?? '')];
}

/** For a label in which the words after the name must still show. */
export function shortName(name: string): string {
	const characters = charactersOf(name);
	const start = characters.slice(0, SHORT_NAME).join('');
	return characters.length > SHORT_NAME ? `${start.trimEnd()}…` : start;
}
