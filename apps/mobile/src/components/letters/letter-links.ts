import { router } from 'expo-router';

/** A letter for the morning of that day or, with an event, for its occurrence on that day. */
export function writeLetter({ day, eventId }: { day?: string; eventId?: string } = {}): void {
	const params = { ...(day && { day }), ...(eventId && { event: eventId }) };
	router.push({ pathname: '/write-letter', params });
}

export function openLetter(id: string): void {
	router.push(`/letter/${id}`);
}

export function openLetters(): void {
	router.push('/letters');
}
