/** `note` is worth knowing, and does not fail the check. */
export interface Finding {
	readonly verdict: 'ok' | 'note' | 'mend';
	readonly text: string;
}

export const ok = (text: string): Finding => ({ verdict: 'ok', text });
export const note = (text: string): Finding => ({ verdict: 'note', text });
export const mend = (text: string): Finding => ({ verdict: 'mend', text });
