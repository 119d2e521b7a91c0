import type { Notice } from '@journal/core';

/** Fixed sentences: a notice passes through Apple or Google, and shows on a locked screen. */
export function noticeText({ kind, subject }: Notice): string {
	const isMemory = subject === 'memory';
	switch (kind) {
		case 'entry':
			return 'Your partner shared a new entry.';
		case 'your_turn':
			return isMemory
				? 'A memory is waiting for your side.'
				: 'A question is waiting for you.';
		case 'nudge':
			return `Your partner would love to read your ${isMemory ? 'side of a memory' : 'answer'}.`;
		case 'revealed':
			return isMemory ? 'Both sides of your memory are in.' : 'Both answers are in.';
		case 'roulette':
			return 'The roulette has been spun. See whose turn it is.';
	}
}
