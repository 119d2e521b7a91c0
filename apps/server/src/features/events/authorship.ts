import { z } from 'zod';

/**
 * Both partners edit one title and one note, yet deleting an account removes only that person's
 * words. So a text is stored with who wrote each stretch of it.
 */
export interface Authored {
	readonly text: string;
	/** JSON: `[userId, length]` for each stretch, in order. */
	readonly authors: string;
}

interface Piece {
	readonly text: string;
	readonly by: string;
}

interface Token extends Piece {
	readonly isWord: boolean;
}

/** `length` tokens that an edit kept: at `from` in the old text, and at `to` in the new. */
interface Run {
	readonly from: number;
	readonly to: number;
	readonly length: number;
}

export const UNWRITTEN: Authored = { text: '', authors: '[]' };

/** Two people write "at the" by chance. A run this long was taken over. */
const TELLING_WORDS = 3;
/** An edit that keeps this much of a text is a correction, not a rewrite. */
const CORRECTION_SHARE = 2 / 3;
/** Bounds the search in a text that repeats one word thousands of times. */
const MAX_CANDIDATES = 200;

const stretchesSchema = z.array(z.tuple([z.string(), z.int()]));
const segmenter = new Intl.Segmenter('en', { granularity: 'word' });

function piecesOf({ text, authors }: Authored): Piece[] {
	let end = 0;
	return stretchesSchema.parse(JSON.parse(authors)).map(([by, length]) => {
		end += length;
		return { by, text: text.slice(end - length, end) };
	});
}

function joined(pieces: readonly Piece[]): Authored {
	const stretches: [string, number][] = [];
	for (const { by, text } of pieces) {
		const last = stretches.at(-1);
		if (last?.[0] === by) last[1] += text.length;
		else stretches.push([by, text.length]);
	}
	return { text: pieces.map((piece) => piece.text).join(''), authors: JSON.stringify(stretches) };
}

function tokensOf({ text, by }: Piece): Token[] {
	return Array.from(segmenter.segment(text), ({ segment, isWordLike = false }) => ({
		by,
		text: segment,
		isWord: isWordLike,
	}));
}

/** Takes the longest match at each point of the new text, so moved lines are found too. */
function keptRuns(old: readonly Token[], next: readonly Token[]): Run[] {
	const places = new Map<string, number[]>();
	for (const [index, { text }] of old.entries()) {
		const known = places.get(text) ?? [];
		if (text.trim() !== '' && known.length < MAX_CANDIDATES) known.push(index);
		places.set(text, known);
	}
	const runs: Run[] = [];
	for (let to = 0; to < next.length;) {
		let best: Run = { from: 0, to, length: 0 };
		for (const from of places.get(next[to]?.text ?? '') ?? []) {
			let length = 1;
			while (next[to + length] && old[from + length]?.text === next[to + length]?.text)
				length += 1;
			if (length > best.length) best = { from, to, length };
		}
		if (best.length > 0) runs.push(best);
		to += Math.max(1, best.length);
	}
	return runs;
}

function isTelling(old: readonly Token[], { from, length }: Run): boolean {
	const words = old.slice(from, from + length).filter((token) => token.isWord).length;
	const isEdge = (token?: Token): boolean =>
		!token || token.text.includes('\n') || token.by !== old[from]?.by;
	const endsLine = old.slice(from + 1, from + length + 1).some(isEdge) || !old[from + length];
	return words >= TELLING_WORDS || (isEdge(old[from - 1]) && endsLine);
}

function lettersIn(tokens: readonly Token[]): number {
	return tokens.reduce((sum, { text }) => sum + text.trim().length, 0);
}

/** `text` replaces `old`. What it keeps stays with whoever wrote it, and the rest is the editor's. */
export function rewritten(old: Authored, text: string, editorId: string): Authored {
	if (text === old.text) return old;
	const pieces = piecesOf(old);
	if (pieces.every(({ by }) => by === editorId)) return joined([{ by: editorId, text }]);

	const before = pieces.flatMap(tokensOf);
	const after = tokensOf({ by: editorId, text });
	const runs = keptRuns(before, after);
	const tokensIn = ({ from, length }: Run): Token[] => before.slice(from, from + length);
	const kept = [...new Set(runs.flatMap(tokensIn))];
	const isCorrection = lettersIn(kept) >= lettersIn(before) * CORRECTION_SHARE;
	for (const run of runs) {
		if (isCorrection || isTelling(before, run))
			after.splice(run.to, run.length, ...tokensIn(run));
	}
	return joined(after);
}

/** The text with only the stretches whose author passes `isKept`. */
export function wordsBy(authored: Authored, isKept: (userId: string) => boolean): Authored {
	const pieces = piecesOf(authored);
	if (pieces.every(({ by }) => isKept(by))) return authored;

	const kept: Piece[] = [];
	let gap = '';
	for (const { by, text } of pieces) {
		const words = isKept(by) ? text.trim() : '';
		const start = words === '' ? text.length : text.indexOf(words);
		gap += text.slice(0, start);
		if (words === '') continue;
		const separator = gap.includes('\n') ? '\n' : ' ';
		kept.push({ by, text: kept.length > 0 ? separator + words : words });
		gap = text.slice(start + words.length);
	}
	return joined(kept);
}
