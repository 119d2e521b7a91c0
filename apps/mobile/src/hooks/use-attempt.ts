import { useRef, useState } from 'react';

import { toAppError } from '@/store/engine/app-error';

export interface Attempt {
	/** Ignores a second press while the first is under way. */
	readonly run: (task: () => Promise<unknown>) => Promise<void>;
	readonly isBusy: boolean;
	/** Why the last try failed, fit to show. */
	readonly error: string | null;
	readonly clearError: () => void;
}

/** The state of a form or button that waits for the server. */
export function useAttempt(): Attempt {
	const [isBusy, setIsBusy] = useState(false);
	const [error, setError] = useState<string | null>(null);
	const isRunning = useRef(false);

	async function run(task: () => Promise<unknown>): Promise<void> {
		if (isRunning.current) return;
		isRunning.current = true;
		setIsBusy(true);
		setError(null);
		try {
			await task();
		} catch (thrown) {
			setError(toAppError(thrown).message);
		} finally {
			isRunning.current = false;
			setIsBusy(false);
		}
	}

	return { run, isBusy, error, clearError: () => setError(null) };
}
