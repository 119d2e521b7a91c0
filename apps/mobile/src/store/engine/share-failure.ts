import { NoShareSheet } from '@/services/no-share-sheet';
import { type AppError, DEVICE_STORAGE, SIGNED_OUT, UNREACHABLE } from '@/store/engine/app-error';

// expo-file-system gives a reply's status only in its message, and axios words its own alike.
const STATUS = /status(?: code|:)? (\d{3})/;
const DISK_FULL = /ENOSPC|no space left|enough space/i;

function messageFor(thrown: unknown): string {
	if (thrown instanceof NoShareSheet) return 'The share sheet wouldn’t open. Try again.';
	if (DISK_FULL.test(String(thrown))) return DEVICE_STORAGE.message;
	switch (STATUS.exec(String(thrown))?.[1]) {
		case undefined:
			return 'The file didn’t arrive. Check your connection and try again.';
		case '401':
			return SIGNED_OUT.message;
		case '404':
			return 'That is no longer on your server.';
		case '429':
			return 'Your server is busy. Try again in a few minutes.';
		default:
			return 'Your server couldn’t send the file. Try again soon.';
	}
}

/** For a `catch` after `shareFile`: says what stopped it. */
export function explainShareFailure(cause: unknown): Promise<never> {
	const error: AppError = { ...UNREACHABLE, message: messageFor(cause), cause };
	return Promise.reject(error);
}
