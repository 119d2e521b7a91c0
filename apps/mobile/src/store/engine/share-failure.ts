import { NoShareSheet } from '@/services/no-share-sheet';
import { type AppError, DEVICE_STORAGE } from '@/store/engine/app-error';

const NO_SHEET: AppError = {
	...DEVICE_STORAGE,
	message: 'The share sheet wouldn’t open. Try again.',
};

/** For a `catch` after a file is offered: either the sheet or the device's storage stopped it. */
export function explainShareFailure(cause: unknown): Promise<never> {
	return Promise.reject({
		...(cause instanceof NoShareSheet ? NO_SHEET : DEVICE_STORAGE),
		cause,
	});
}
