import type { NoticeKind, NoticeTarget, NoticeToggles } from '@journal/core';

interface NoticeRule {
	/** The switch in Settings that silences it, if any does. */
	readonly toggle?: keyof NoticeToggles;
	/** A fixed sentence: a notice passes through Apple or Google, and shows on a locked screen. */
	text(subject: NoticeTarget['subject']): string;
}

export const NOTICE_KINDS: Record<NoticeKind, NoticeRule> = {
	entry: { toggle: 'entries', text: () => 'Your partner shared a new entry.' },
	reply: { toggle: 'entries', text: () => 'Your partner replied.' },
	your_turn: {
		toggle: 'reveals',
		text: (subject) =>
			subject === 'memory'
				? 'A memory is waiting for your side.'
				: 'A question is waiting for you.',
	},
	nudge: {
		toggle: 'reveals',
		text: (subject) =>
			`Your partner would love to read your ${subject === 'memory' ? 'side of a memory' : 'answer'}.`,
	},
	revealed: {
		toggle: 'reveals',
		text: (subject) =>
			subject === 'memory' ? 'Both sides of your memory are in.' : 'Both answers are in.',
	},
	letter: { toggle: 'reveals', text: () => 'An envelope has arrived from your partner.' },
	roulette: {
		toggle: 'roulette',
		text: () => 'The roulette has been spun. See whose turn it is.',
	},
	sign_in: { text: () => 'A new device signed in to your account. Was it you?' },
};
