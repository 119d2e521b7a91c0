import type { EnqueueOptions } from '@/store/engine/outbox/queue';
import { editable } from '@/store/engine/outbox/write-kind';
import type { Runtime } from '@/store/runtime';

import type { ShownLetter } from './letter-selectors';
import { letterContentSchema, letterDelete, letterPut, type LetterContent } from './letter-writes';

export function contentOf(letter: LetterContent): LetterContent {
	return letterContentSchema.parse(letter);
}

/** Each of these resolves to the write's id. Without a `base` in `how`, the letter is a new one. */
export function saveLetter(
	{ services, account }: Runtime,
	letter: LetterContent & Pick<ShownLetter, 'id' | 'circleId'>,
	how?: EnqueueOptions,
): Promise<string> {
	const writtenAt = new Date(services.clock.now()).toISOString();
	return account().enqueue(letterPut, { ...letter, writtenAt }, how);
}

function from(letter: ShownLetter, how?: EnqueueOptions): EnqueueOptions {
	return { base: editable(letter).base, before: contentOf(letter), ...how };
}

export function editLetter(
	runtime: Runtime,
	letter: ShownLetter,
	change: Partial<LetterContent>,
	how?: EnqueueOptions,
): Promise<string> {
	return saveLetter(runtime, { ...letter, ...change }, from(letter, how));
}

export function deleteLetter(
	{ account }: Runtime,
	letter: ShownLetter,
	how?: EnqueueOptions,
): Promise<string> {
	return account().enqueue(letterDelete, letter, from(letter, how));
}
