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

function inlineText(tokens: readonly Token[]): string {
	let text = '';
	let link = { start: 0, address: '' };
	for (const token of tokens) {
		if (token.type === 'link_open') {
			link = { start: text.length, address: String(token.attrGet('href')) };
		} else if (token.type === 'link_close') {
			text += addressAfter(text.slice(link.start), link.address);
		} else if (token.type === 'image') {
			const words = inlineText(token.children ?? []);
			text += `${words}${addressAfter(words, token.attrGet('src'))} `;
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
	const tokens = parser.parse(markdown, {});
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
