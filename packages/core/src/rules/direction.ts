const FIRST_LETTER = /[\p{L}\u200E\u200F]/u;
/** Unicode keeps these blocks for Hebrew, Arabic and the other right-to-left scripts. */
const RIGHT_TO_LEFT =
	/[\u0590-\u08FF\u200F\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

export interface Passage {
	readonly text: string;
	readonly isRightToLeft: boolean;
}

/**
 * Splits a text where a paragraph's first letter runs the other way. A paragraph without a letter
 * stays with the one before it.
 */
export function passagesOf(text: string): Passage[] {
	if (!RIGHT_TO_LEFT.test(text)) return [{ text, isRightToLeft: false }];
	const passages: { lines: string[]; isRightToLeft?: boolean }[] = [];
	for (const line of text.split('\n')) {
		const letter = FIRST_LETTER.exec(line)?.[0];
		const own = letter === undefined ? undefined : RIGHT_TO_LEFT.test(letter);
		const last = passages.at(-1);
		if (last) last.isRightToLeft ??= own;
		if (last && (own ?? last.isRightToLeft) === last.isRightToLeft) last.lines.push(line);
		else passages.push({ lines: [line], isRightToLeft: own });
	}
	return passages.map(({ lines, isRightToLeft = false }) => ({
		text: lines.join('\n'),
		isRightToLeft,
	}));
}
