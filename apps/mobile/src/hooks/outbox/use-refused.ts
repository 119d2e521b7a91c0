import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { keepAsPrivate, selectRefused, type Refused } from '@/store/review/refused';

/** Everything under "Couldn't send", oldest first. */
export function useRefused(): readonly Refused[] {
	return useAppSelector(selectRefused);
}

export function useKeepAsPrivate(): (refused: Refused) => Promise<void> {
	const runtime = useRuntime();
	return (refused) => keepAsPrivate(runtime, refused);
}
