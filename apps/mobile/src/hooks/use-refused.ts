import { keepAsPrivate, selectRefused, type Refused } from '@/store/outbox/refused';

import { useAppSelector, useRuntime } from './use-runtime';

/** Everything under "Couldn't send", oldest first. */
export function useRefused(): readonly Refused[] {
	return useAppSelector(selectRefused);
}

export function useKeepAsPrivate(): (refused: Refused) => Promise<void> {
	const runtime = useRuntime();
	return (refused) => keepAsPrivate(runtime, refused);
}
