// Accents of Latin, Greek and Cyrillic, Hebrew points, Arabic vowel signs and tatweel, variation
// selectors and invisible joiners. Marks that make another letter (Indic vowels, Japanese voicing) stay.
const ACCENTS =
	// eslint-disable-next-line no-misleading-character-class -- lone marks are what it matches
	/[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u0610-\u061a\u064b-\u065f\u0670\u0640\ufe00-\ufe0f\u00ad\u200b\u200c\u200e\u200f\u2060]/g;

/** Every keyboard has its own apostrophe, and people often type none. */
const APOSTROPHES = /['`´‘’‛′ʹʻʼʽʾʿ׳＇]/g;

/** Punctuation counts as a space, except for the marks that are read as part of a word. */
const GAPS = /(?:(?![%_&])[\s\p{P}−])+/gu;
const ASCII_GAPS = /[\s!"#()*,\-./:;?@[\\\]{}]{2,}|[\t-\r!"#()*,\-./:;?@[\\\]{}]/g;
const NOT_ASCII = /[^\t-~]/;

const run = (first: number, plainFirst: number, length: number): [string, string][] =>
	Array.from({ length }, (_, at) => [
		String.fromCharCode(first + at),
		String.fromCharCode(plainFirst + at),
	]);

/** Letters that Unicode does not decompose, and those that differ from keyboard to keyboard. */
const PLAIN: ReadonlyMap<string, string> = new Map([
	...Object.entries({ ς: 'σ', ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ħ: 'h', æ: 'ae', œ: 'oe' }),
	// The yeh, kaf, heh and alef of Persian, Urdu and Arabic.
	...Object.entries({ ی: 'ي', ى: 'ي', ک: 'ك', ة: 'ه', ہ: 'ه', ە: 'ه', ٱ: 'ا' }),
	// Katakana as hiragana, then Arabic, Persian and Devanagari digits as Western ones.
	...run(0x30a1, 0x3041, 86),
	...run(0x0660, 0x30, 10),
	...run(0x06f0, 0x30, 10),
	...run(0x0966, 0x30, 10),
]);
const HAS_PLAIN = new RegExp(`[${[...PLAIN.keys()].join('')}]`, 'g');

/** The form in which texts and queries are compared: no case, accents or punctuation. */
export function foldForSearch(text: string): string {
	const bare = text.replace(APOSTROPHES, '');
	// The same result, several times as fast.
	if (!NOT_ASCII.test(bare)) return bare.toLowerCase().replace(ASCII_GAPS, ' ');
	return bare
		.normalize('NFKD')
		.toUpperCase()
		.toLowerCase()
		.replace(ACCENTS, '')
		.replace(HAS_PLAIN, (letter) => PLAIN.get(letter) ?? letter)
		.replace(GAPS, ' ')
		.normalize('NFC');
}

/** Words in quotes, which need not be closed yet, or else one word. */
const PHRASE_OR_WORD = /["“”„«»＂「『][^"“”„«»＂」』]*.?|[^\s「『]+/g;

/** A text matches when it holds every term. A query with nothing to look for has no terms. */
export function searchTerms(query: string): string[] {
	const terms = (query.match(PHRASE_OR_WORD) ?? []).map((term) => foldForSearch(term).trim());
	return [...new Set(terms)].filter((term) => term !== '');
}

/** Folds the parts of one thing, so that no phrase runs from one part into the next. */
export function foldParts(parts: readonly string[]): string {
	return parts.map(foldForSearch).join('\n');
}

export function holdsTerms(folded: string, terms: readonly string[]): boolean {
	return terms.every((term) => folded.includes(term));
}

interface SearchableEntry {
	readonly text: string;
	readonly place?: { readonly label: string } | null;
}

export function searchableText({ text, place }: SearchableEntry): string {
	return foldParts(place ? [text, place.label] : [text]);
}

export function matchesSearch(entry: SearchableEntry, query: string): boolean {
	return holdsTerms(searchableText(entry), searchTerms(query));
}
