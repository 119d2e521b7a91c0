import model from 'wink-eng-lite-web-model';
import winkNLP from 'wink-nlp';

export interface Word {
	readonly text: string;
	readonly lemma: string;
	/** The verb in a word that ends in -ing or -ed, even where it serves as a noun. */
	readonly root: string;
	/** The part of speech, in lower case: "noun", "verb". */
	readonly pos: string;
	/** A comma, colon, dash or bracket comes before it. */
	readonly followsPause: boolean;
}

/** A stretch of text that can have a feeling of its own. */
export type Clause = readonly Word[];

const nlp = winkNLP(model, ['pos']);
const vocabulary = nlp.readDoc('');

const CLAUSE_END = /[.!?;\n…]+|\b(?=but\b)/;
const PAUSE = /[,:()–—]|\s-+\s/;
const WORD = /[\p{L}\p{N}]+(?:'\p{L}+)?/gu;
const LONGEST_WORD = 30;

/** Frequent in other languages that use our alphabet, and rare in English. */
const FOREIGN = new Set(
	`der das und ich nicht ist mit ein eine wir sehr aber auch heute le les je et une des est avec nous
	pas pour tres du au mon el la los las de en que y un una con por para mi muy fue hoy es del il di
	che e non sono molto oggi ho nao com uma meu foi muito eu em het een ik niet naar och jag att det
	og jeg er med nie na sie ve bir dan yang saya ang ng sa hai nahi aur`.split(/\s+/),
);
const ENGLISH = new Set(
	`the and i to of it my we with that for you this at have had but our not she he they were been
	today from after about`.split(/\s+/),
);
const KNOWN_SHARE = 0.6;

function isKnown(word: string): boolean {
	return word.length <= LONGEST_WORD && !vocabulary.isOOV(word);
}

/** Lower case without accents, and with "didn’t" as "did not", which VADER and the cues expect. */
function plain(text: string): string {
	return text
		.replace(/[’‘ʼ`´]/g, "'")
		.normalize('NFKD')
		.replace(/\p{M}/gu, '')
		.toLowerCase()
		.replace(/\b(?:can'?t|cannot)\b/g, 'can not')
		.replace(/\bwon't\b/g, 'will not')
		.replace(/\b(do|does|did|is|are|was|were|has|have|had|could|would|should)n'?t\b/g, '$1 not')
		.replace(/'ll\b/g, ' will')
		.replace(/'d(?= (?:love|like|be|have|rather)\b)/g, ' would')
		.replace(/(?<!god|night|valentine)'(?:s|m|re|ve|d)\b/g, '');
}

function isEnglish(words: readonly string[]): boolean {
	const count = (test: (word: string) => boolean): number => words.filter(test).length;
	const foreign = count((word) => FOREIGN.has(word));
	if (foreign > count((word) => ENGLISH.has(word))) return false;
	return count((word) => isKnown(word) || /^\d/.test(word)) >= words.length * KNOWN_SHARE;
}

/**
 * wink remembers every new word for as long as the process lives, and is slow on a huge one, so
 * it is shown only words that it knows. The others stand for themselves.
 */
function tag(stretches: readonly (readonly string[])[]): Clause {
	const words = stretches.flat();
	const pauses = stretches.flatMap((stretch) => stretch.map((_, at) => at === 0));
	const shown = words.map((word) => (isKnown(word) && /^[a-z]+$/.test(word) ? word : 'thing'));
	const tokens = nlp.readDoc(shown.join(' ')).tokens();
	const [values, lemmas, stems, parts] = [
		tokens.out(),
		// @ts-expect-error wink's typings give its own helper the wrong parameters.
		tokens.out(nlp.its.lemma),
		// @ts-expect-error The same.
		tokens.out(nlp.its.stem),
		tokens.out(nlp.its.pos),
	];
	let index = 0;
	return words.map((text, position) => {
		const at = index;
		// wink splits a few words in two, such as "gonna".
		for (let spelt = ''; spelt.length < (shown[position]?.length ?? 0); index++) {
			spelt += values[index] ?? ' ';
		}
		const isTagged = values[at] === text;
		const lemma = isTagged ? String(lemmas[at]) : text;
		const root = isTagged && /(?:ing|ed)$/.test(text) ? String(stems[at]) : lemma;
		return {
			text,
			lemma,
			root,
			pos: String(parts[at]).toLowerCase(),
			followsPause: position > 0 && pauses[position] === true,
		};
	});
}

/** Empty unless the text is in English. */
export function readClauses(text: string): Clause[] {
	const clauses = plain(text)
		.split(CLAUSE_END)
		.map((clause) => clause.split(PAUSE).map((stretch) => stretch.match(WORD) ?? []))
		.filter((stretches) => stretches.flat().length > 0);
	return isEnglish(clauses.flat(2)) ? clauses.map(tag) : [];
}
