import { passagesOf } from './direction';

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const UNSTORABLE = /[\0\p{Surrogate}]/u;
// Zero-width characters and fillers show nothing, so they cannot buy a look at a sealed text.
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** White space that is not a single plain space already. */
export const SPACING = /\s{2,}|[^\S ]/g;

export function countCodePoints(text: string): number {
	return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

export function isBlank(text: string): boolean {
	return !VISIBLE.test(text);
}

/** False for NUL and for half a surrogate pair, which no database keeps as typed. */
export function isStorable(text: string): boolean {
	return !UNSTORABLE.test(text);
}

/**
 * The start of a text, at most `max` code points and an ellipsis. It is one line, unless the
 * direction of the writing changes.
 */
export function excerptOf(text: string, max: number): string {
	const line = passagesOf(text)
		.map((passage) => passage.text.trim().replace(SPACING, ' '))
		.join('\n');
	let end = 0;
	for (let points = 0; points < max && end < line.length; points++)
		end += (line.codePointAt(end) ?? 0) > 0xffff ? 2 : 1;
	return end < line.length ? `${line.slice(0, end).trimEnd()}…` : line;
}

/** Full-width digits and letters become ASCII; spaces, dashes and letter case are dropped. */
export function tidyCode(typed: string): string {
	return typed
		.normalize('NFKC')
		.replace(/[\s\p{Pd}\p{Cf}]/gu, '')
		.toUpperCase();
}

/** By code unit, which is the same order on every device. For ids, day keys and instants. */
export function compareText(one: string, other: string): number {
	return Number(one > other) - Number(one < other);
}
