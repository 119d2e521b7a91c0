import { wallClockAt, type Letter, type Moment } from '@journal/core';

import { clockTime, formatDay, shortDay } from '@/utils/day-labels';

export function letterNoun({ isSurprise }: Pick<Letter, 'isSurprise'>): string {
	return isSurprise ? 'surprise' : 'letter';
}

/** "Sat 20 Mar, 19:30" in the viewer's zone, or "Sat 20 Mar, in the morning". */
export function momentLabel({ opensOn, opensAt }: Moment, today: string, zone: string): string {
	const local = opensAt ? wallClockAt(new Date(opensAt), zone) : undefined;
	const dayKey = local?.dayKey ?? opensOn;
	const time = local ? clockTime(local.time) : 'in the morning';
	return `${formatDay(dayKey, 'EEE')} ${shortDay(dayKey, today)}, ${time}`;
}

/** `letter` is the server's, which opens on time whatever waits on this device. */
export function offlineWarning(letter: Letter, today: string, zone: string): string {
	const when = momentLabel(letter, today, zone);
	return `You’re offline. Unless you reconnect first, your ${letterNoun(letter)} still opens as it was, on ${when}.`;
}
