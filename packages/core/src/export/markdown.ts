/** One line of a person's text, with everything that Markdown or HTML would act on escaped. */
export function markdownLine(text: string): string {
	return text
		.replace(/[\r\n\u2028\u2029]+/g, ' ')
		.replace(/[\\`*_[\]<>&|~#$]/g, '\\$&')
		.replace(/^(\s*)([-+=])/, '$1\\$2')
		.replace(/^(\s*\d+)([.)])/, '$1\\$2')
		.replace(/^[ \t]/, '\u00a0');
}

/** A person's text as Markdown that reads as typed, line breaks included. */
export function markdownText(text: string): string {
	return text
		.split(/\r\n?|\n/)
		.map((line) => (line.trim() === '' ? '' : `${markdownLine(line)}  `))
		.join('\n')
		.trimEnd();
}
