import { isDayKey, yearOf } from './day-keys';
import { foldForSearch } from './search';

const MONTHS =
	'january february march april may june july august september october november december'.split(
		' ',
	);
const FILLERS = new Set(['the', 'of']);
/** Enough to reach a 29 February. */
const YEARS_BACK = 8;

function dayKeyOf(year: string | number, month: string | number, day: string): string {
	return `${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function readings(words: readonly string[], today: string): string[] {
	const [first = '', second = '', third] = words;
	const monthOf = (word: string): number =>
		word.length < 3 ? 0 : MONTHS.findIndex((name) => name.startsWith(word)) + 1;
	const month = monthOf(first) || monthOf(second);
	if (month === 0) {
		if (third === undefined) return [];
		if (first.length === 4) return [dayKeyOf(first, second, third)];
		return [dayKeyOf(third, second, first), dayKeyOf(third, first, second)];
	}
	const day = (monthOf(first) ? second : first).replace(/(?:st|nd|rd|th)$/, '');
	if (third !== undefined) return [dayKeyOf(third, month, day)];
	const thisYear = yearOf(today);
	return Array.from({ length: YEARS_BACK + 1 }, (_, back) =>
		dayKeyOf(thisYear - back, month, day),
	)
		.filter((dayKey) => isDayKey(dayKey) && dayKey <= today)
		.slice(0, 1);
}

/**
 * The days that a query names, if it is a date and nothing else. Without a year it means the latest
 * such day. "3/4/2026" names two, because regions read it differently.
 */
export function typedDays(query: string, today: string): string[] {
	const words = foldForSearch(query)
		.split(' ')
		.filter((word) => word !== '' && !FILLERS.has(word));
	if (words.length > 3) return [];
	const isInRange = (dayKey: string): boolean => dayKey >= '1900' && dayKey < '2200';
	return [...new Set(readings(words, today))].filter(isDayKey).filter(isInRange);
}
