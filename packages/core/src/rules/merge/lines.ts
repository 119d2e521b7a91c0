import { diffComm, diffIndices } from 'node-diff3';

/**
 * A diff takes time for each pair of equal lines. Past this many, as with 500 blank lines, the text
 * is compared in pieces, between the lines that occur once.
 */
const MOST_EQUAL_PAIRS = 250_000;

/** One side put `lines` in the place of the old lines from `start` up to `end`. */
interface Change {
	readonly start: number;
	readonly end: number;
	readonly lines: readonly string[];
}

export function linesOf(text: string): string[] {
	return text === '' ? [] : text.split('\n');
}

function sharedOpening(one: readonly string[], other: readonly string[]): string[] {
	const end = one.findIndex((line, index) => line !== other[index]);
	return one.slice(0, end < 0 ? undefined : end);
}

function countsOf(lines: readonly string[]): Map<string, number> {
	const counts = new Map<string, number>();
	for (const line of lines) counts.set(line, (counts.get(line) ?? 0) + 1);
	return counts;
}

function equalPairs(one: readonly string[], other: readonly string[]): number {
	const counts = countsOf(one);
	return other.reduce((sum, line) => sum + (counts.get(line) ?? 0), 0);
}

/** Compares what lies between the kept lines that occur once. With none, it is all one change. */
function changesInPieces(old: string[], lines: string[], offset: number): Change[] {
	const [inOld, inNew] = [countsOf(old), countsOf(lines)];
	const isSingle = (line: string): boolean => inOld.get(line) === 1 && inNew.get(line) === 1;
	const kept = diffComm(old.filter(isSingle), lines.filter(isSingle)).flatMap(
		({ common = [] }) => common,
	);
	if (kept.length === 0) return [{ start: offset, end: offset + old.length, lines }];
	let [oldAt, newAt] = [0, 0];
	return [...kept, null].flatMap((line) => {
		const [oldFrom, newFrom] = [oldAt, newAt];
		oldAt = (line === null ? old.length : old.indexOf(line, oldFrom)) + 1;
		newAt = (line === null ? lines.length : lines.indexOf(line, newFrom)) + 1;
		const [before, after] = [old.slice(oldFrom, oldAt - 1), lines.slice(newFrom, newAt - 1)];
		return changesOf(before, after, offset + oldFrom);
	});
}

function changesOf(before: readonly string[], after: readonly string[], offset = 0): Change[] {
	const head = sharedOpening(before, after).length;
	const tail = sharedOpening(before.slice(head).reverse(), after.slice(head).reverse()).length;
	const old = before.slice(head, before.length - tail);
	const lines = after.slice(head, after.length - tail);
	if (equalPairs(old, lines) > MOST_EQUAL_PAIRS)
		return changesInPieces(old, lines, offset + head);
	return diffIndices(old, lines).map(({ buffer1: [start, length], buffer2Content }) => ({
		start: offset + head + start,
		end: offset + head + start + length,
		lines: buffer2Content,
	}));
}

/** What both wrote at one place. A passage that the other only continues is there once. */
function bothPassages(mine?: Change, theirs?: Change): readonly string[] {
	if (!mine || !theirs) return (mine ?? theirs)?.lines ?? [];
	const shared = sharedOpening(mine.lines, theirs.lines).length;
	if (shared === mine.lines.length) return theirs.lines;
	if (shared === theirs.lines.length) return mine.lines;
	// Lines put in above an old line stay above what that line became.
	const isMineAbove = mine.end === mine.start && theirs.end > theirs.start;
	return isMineAbove ? [...mine.lines, ...theirs.lines] : [...theirs.lines, ...mine.lines];
}

/**
 * Joins two edits of one text. An old line stays if both kept it, and every new or changed line
 * stands in its place. Without `before`, both texts stand after the lines that they open with.
 *
 * node-diff3's own merge calls changes to neighbouring lines a conflict, which would repeat both.
 */
export function mergeText(before: string | undefined, mine: string, theirs: string): string {
	const [myLines, theirLines] = [linesOf(mine), linesOf(theirs)];
	const old = before === undefined ? sharedOpening(myLines, theirLines) : linesOf(before);
	const byStart = (lines: string[]): Map<number, Change> =>
		new Map(changesOf(old, lines).map((change) => [change.start, change]));
	const [myChanges, theirChanges] = [byStart(myLines), byStart(theirLines)];

	const passages: (readonly string[])[] = [];
	let replacedUntil = 0;
	for (let index = 0; index <= old.length; index++) {
		const [my, their] = [myChanges.get(index), theirChanges.get(index)];
		replacedUntil = Math.max(replacedUntil, my?.end ?? 0, their?.end ?? 0);
		passages.push(bothPassages(my, their));
		if (index >= replacedUntil) passages.push(old.slice(index, index + 1));
	}
	return passages.flat().join('\n');
}

export interface LineChanges {
	readonly added: readonly string[];
	readonly removed: readonly string[];
}

/** A changed line counts as one removed and one added. */
export function lineChanges(before: string, after: string): LineChanges {
	const old = linesOf(before);
	const changes = changesOf(old, linesOf(after));
	return {
		added: changes.flatMap(({ lines }) => lines),
		removed: changes.flatMap(({ start, end }) => old.slice(start, end)),
	};
}

/** For each line of `after`, its index in `before`, also if it was moved. Undefined if it is new. */
export function lineOrigins(before: string, after: string): (number | undefined)[] {
	const old = linesOf(before);
	const indexes = [...old.keys()];
	const changes = changesOf(old, linesOf(after));
	const removed = new Map<string | undefined, number[]>();
	for (const index of changes.flatMap(({ start, end }) => indexes.slice(start, end))) {
		const alike = removed.get(old[index]) ?? [];
		alike.push(index);
		removed.set(old[index], alike);
	}
	return [
		...changes.flatMap(({ start, lines }, at) => [
			...indexes.slice(changes[at - 1]?.end ?? 0, start),
			...lines.map((line) => removed.get(line)?.pop()),
		]),
		...indexes.slice(changes.at(-1)?.end ?? 0),
	];
}
