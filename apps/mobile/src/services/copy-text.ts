import { setStringAsync } from 'expo-clipboard';

/** Answers whether the text is on the clipboard. */
export function copyText(text: string): Promise<boolean> {
	return setStringAsync(text);
}
