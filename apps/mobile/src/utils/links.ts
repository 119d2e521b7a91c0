import { tokenize } from 'linkifyjs';

export interface TextPart {
	readonly text: string;
	/** An http or https address, where this part is a link. */
	readonly href?: string;
}

/** A full stop with no space after it makes "home.today" look like an address, so a link says so. */
const LINK_START = /^(https?:\/\/|www\.)/i;
const ANY_LINK = /https?:\/\/|www\./i;

/** Splits writing at its links. Joined again, the parts are the text as it was typed. */
export function splitAtLinks(text: string): TextPart[] {
	if (!ANY_LINK.test(text)) return [{ text }];
	return tokenize(text).map((token) =>
		token.t === 'url' && LINK_START.test(token.v)
			? { text: token.v, href: token.toHref('https') }
			: { text: token.v },
	);
}
