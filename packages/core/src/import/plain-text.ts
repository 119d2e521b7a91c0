import MarkdownIt, { type Token } from 'markdown-it';

/** The parser drops whatever is nested deeper. */
const NESTING = 40;

// Each of these rules would drop or change what someone typed, so those marks stay as they are.
const KEPT_AS_TYPED = ['code', 'reference', 'strikethrough', 'table'];

const parser = new MarkdownIt({ maxNesting: NESTING }).disable(KEPT_AS_TYPED);
// An address is only ever shown as text.
parser.validateLink = () => true;
parser.normalizeLink = (address) => address;
parser.normalizeLinkText = (address) => address;

/** The address that follows a link's words, unless they say the same or it means nothing here. */
function addressAfter(words: string, address: unknown): string {
	const text = String(address ?? '');
	return text === '' || text.replace(/^mailto:/, '') === words || /^dayone/i.test(text)
		? ''
		: ` (${text})`;
}

function titleOf(token: Token): string {
	const title = token.attrGet('title');
	return title ? ` “${title}”` : '';
}

/** A star straight after one of these is part of a word or a sum, as in "d*mn" or "2*3*4". */
const WORD_END = /[a-z\d]$/i;

function inlineText(tokens: readonly Token[]): string {
	let text = '';
	let link = { start: 0, address: '', title: '' };
	/** The marks that are kept of each emphasis that is open. */
	const marks: string[] = [];
	for (const [at, token] of tokens.entries()) {
		if (token.type === 'link_open') {
			link = {
				start: text.length,
				address: String(token.attrGet('href')),
				title: titleOf(token),
			};
		} else if (token.type === 'link_close') {
			text += addressAfter(text.slice(link.start), link.address) + link.title;
		} else if (token.type === 'image') {
			const words = inlineText(token.children ?? []);
			text += `${words}${addressAfter(words, token.attrGet('src'))}${titleOf(token)} `;
		} else if (token.type === 'em_open') {
			marks.push(WORD_END.test(tokens[at - 1]?.content.slice(-1) ?? '') ? token.markup : '');
			text += marks.at(-1);
		} else if (token.type === 'em_close') {
			text += marks.pop();
		} else {
			text += token.type.endsWith('break') ? '\n' : token.content;
		}
	}
	return text;
}

function blockText(token: Token): string {
	if (token.type === 'inline') return inlineText(token.children ?? []).trim();
	if (token.type === 'hr') return '—';
	if (token.type === 'fence') return `${token.info}\n${token.content}`.replace(/^\n|\n$/g, '');
	return '';
}

/** Markdown as a person would have typed it without any. Lines and paragraphs stay as they were. */
export function plainText(markdown: string): string {
	// An Apple keyboard's soft return is a character that a browser does not break the line at.
	const tokens = parser.parse(markdown.replace(/[\u2028\u2029]/g, '\n'), {});
	if (tokens.some(({ level }) => level >= NESTING - 1)) return markdown.trim();

	const lines: string[] = [];
	/** What the next line starts with, for each list item and quote that it is in. */
	const margins: string[] = [];
	let sourceLine = 0;
	function addLine(line: string): void {
		lines.push((margins.join('') + line).replace(/^( *)• \[([ xX])\] /, asCheckbox).trimEnd());
		margins.forEach((margin, depth) => (margins[depth] = margin === '> ' ? margin : '   '));
	}
	for (const [at, token] of tokens.entries()) {
		if (token.type === 'blockquote_open') margins.push('> ');
		if (token.type === 'list_item_open')
			margins.push(token.info ? `${token.info}${token.markup} ` : '• ');
		if (token.type === 'list_item_close' || token.type === 'blockquote_close') margins.pop();

		const text = blockText(token);
		// A number alone on its line, such as "2021.", is an empty item.
		const isEmptyItem = token.type === 'list_item_open' && tokens[at + 1]?.nesting === -1;
		if (!text && !isEmptyItem) continue;
		const [from = sourceLine, to = sourceLine] = token.map ?? [];
		if (lines.length > 0 && from > sourceLine) lines.push('');
		text.split('\n').forEach(addLine);
		sourceLine = to;
	}
	return lines.join('\n');
}

function asCheckbox(_marks: string, indent: string, tick: string): string {
	return `${indent}${tick === ' ' ? '☐' : '☑'} `;
}
