import { SPACING } from './text';

// Accents of Latin, Greek and Cyrillic, Hebrew points, Arabic vowel signs and tatweel, and
// variation selectors. Marks that make another letter (Indic vowels, Japanese voicing) stay.
const ACCENTS =
	// eslint-disable-next-line no-misleading-character-class -- lone marks are what it matches
	/[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u0610-\u061a\u064b-\u065f\u0670\u0640\ufe00-\ufe0f\u00ad\u200b\u200e\u200f]/g;

/** Letters that Unicode does not decompose, and the punctuation that phone keyboards swap in. */
const PLAIN: Readonly<Record<string, string>> = {
	ς: 'σ',
	ß: 'ss',
	ø: 'o',
	ł: 'l',
	đ: 'd',
	ħ: 'h',
	æ: 'ae',
	œ: 'oe',
	'‘': "'",
	'’': "'",
	'“': '"',
	'”': '"',
};
const HAS_PLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** The form in which texts and queries are compared: no case, no accents, single spaces. */
export function foldForSearch(text: string): string {
	return text
		.normalize('NFKD')
		.toUpperCase()
		.toLowerCase()
		.replace(ACCENTS, '')
		.replace(HAS_PLAIN, (letter) => PLAIN[letter] ?? letter)
		.replace(SPACING, ' ')
		.normalize('NFC');
}

/** An entry matches when its folded text holds every term. */
export function searchTerms(query: string): string[] {
	return [...new Set(foldForSearch(query).split(' '))].filter((term) => term !== '');
}

interface Searchable {
	readonly text: string;
	readonly place?: { readonly label: string } | null;
}

export function searchableText(entry: Searchable): string {
	return foldForSearch(entry.place ? `${entry.text} ${entry.place.label}` : entry.text);
}

export function matchesSearch(entry: Searchable, query: string): boolean {
	const folded = searchableText(entry);
	return searchTerms(query).every((term) => folded.includes(term));
}
