import { randomUUID } from 'node:crypto';

import { startOfEvent, type CoupleEvent, type Letter, type LetterBody } from '@journal/core';

import type { Client } from './client';

/** Without a moment, it opens on the morning of 20 March 2027. */
export function writeLetter(
	who: Client,
	body: Partial<LetterBody> = {},
	id: string = randomUUID(),
): Promise<Letter> {
	const moment = body.opensAt ? {} : { opensOn: '2027-03-20' };
	return who.call('putLetter', {
		params: { id },
		body: { text: 'Sample letter', ...moment, ...body },
	});
}

/** As the app sends it, for the event as the caller last saw it. */
export function atStartOf(event: CoupleEvent, day = event.date): Partial<LetterBody> {
	return { ...startOfEvent(event, day), eventId: event.id, isAtStart: true };
}

export async function lettersOf(who: Client): Promise<Letter[]> {
	return (await who.call('listLetters', { query: { limit: 100 } })).items;
}
