import type { AccountContext } from '@/store/engine/account-context';
import { DEVICE_STORAGE, type AppError } from '@/store/engine/app-error';

import { copyChanged } from './copy-slice';

const WAIT_MS = 5000;

const NO_ANSWER: AppError = {
	...DEVICE_STORAGE,
	message:
		'This device’s storage isn’t answering. What you write is kept, and sent once it does. Closing the app and opening it again may help.',
};

/**
 * Safari can keep a page waiting for its database without end, so the app then opens without the
 * copy. The loading goes on, and no sync passes it: the copy may hold words that the server has lost.
 */
export function waitForCopy(context: AccountContext, loading: Promise<void>): Promise<void> {
	return new Promise((resolve) => {
		const cancel = context.services.clock.after(WAIT_MS, () => {
			context.dispatch(copyChanged({ error: NO_ANSWER, isCatchingUp: false }));
			resolve();
		});
		void loading.finally(() => {
			cancel();
			resolve();
		});
	});
}
