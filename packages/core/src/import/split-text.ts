import { countCodePoints, isBlank } from '../rules/text';

/** Where a text may be split, best first: after a paragraph, a line, a sentence or a word. */
const BREAKS = [/\n[ \t]*\n/g, /\n/g, /[.!?…]["”’)]?\s|[。！？]/g, /\s/g];

/** The last character that is not part of the one before it, as an accent or a skin tone is. */
const CHARACTER = /(?<!\u200d)[^\p{M}\p{Emoji_Modifier}\u200d]/gu;

function lastMatch(text: string, pattern: RegExp): RegExpExecArray | undefined {
	return [...text.matchAll(pattern)].at(-1);
}

/** The length of the first part of a text that has more than `max` code points. */
function firstPartLength(text: string, max: number): number {
	// One more than fits, since a break there can still be used.
	const window = [...text.slice(0, 2 * max + 2)].slice(0, max + 1).join('');
	for (const pattern of BREAKS) {
		const found = lastMatch(window, pattern);
		const part = found ? window.slice(0, found.index + found[0].length) : '';
		if (!isBlank(part) && countCodePoints(part.trimEnd()) <= max) return part.length;
	}
	return lastMatch(window, CHARACTER)?.index || [...window].slice(0, max).join('').length;
}

/** Parts of at most `max` code points. Nothing is lost but the white space between two parts. */
export function splitText(text: string, max: number): string[] {
	const parts: string[] = [];
	let rest = text;
	while (rest.length > 2 * max || countCodePoints(rest) > max) {
		const length = firstPartLength(rest, max);
		parts.push(rest.slice(0, length).trimEnd());
		rest = rest.slice(length).trimStart();
	}
	return [...parts, rest].filter((part) => !isBlank(part));
}
