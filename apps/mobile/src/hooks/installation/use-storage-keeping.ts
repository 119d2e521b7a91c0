import { useEffect } from 'react';

import { useAppSelector } from '@/hooks/use-runtime';
import { installation } from '@/services/installation';

/** Tells the browser whether it holds a journal, or the unsent work of one whose session ended. */
export function useStorageKeeping(): void {
	const holdsJournal = useAppSelector(({ session }) =>
		session.status === 'loading'
			? null
			: session.status === 'signed-in' || session.endedSessions.length > 0,
	);
	useEffect(() => {
		if (holdsJournal !== null) installation.setHoldsJournal(holdsJournal);
	}, [holdsJournal]);
}

/** True when the browser has cleared a journal that nobody signed out of. */
export function useWasCleared(): boolean {
	const isEmpty = useAppSelector(
		({ session }) =>
			session.status === 'signed-out' &&
			session.endedSessions.length === 0 &&
			!session.hasStorageFailed,
	);
	return isEmpty && installation.heldJournal();
}
