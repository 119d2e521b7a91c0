import { copyText } from './copy-text';

/** Most desktop browsers have no share sheet, so there the message is copied. */
export async function shareMessage(message: string): Promise<'shared' | 'copied'> {
	if (!navigator.share) {
		if (!(await copyText(message))) throw new Error('The browser would not copy.');
		return 'copied';
	}
	await navigator.share({ text: message }).catch((error: unknown) => {
		const isCancelled = error instanceof DOMException && error.name === 'AbortError';
		if (!isCancelled) throw error;
	});
	return 'shared';
}
