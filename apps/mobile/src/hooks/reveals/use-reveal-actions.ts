import { useMemo } from 'react';

import { useRuntime } from '@/hooks/use-runtime';
import { createRevealActions, type RevealActions } from '@/store/reveals/reveal-actions';

export function useRevealActions(): RevealActions {
	const { store } = useRuntime();
	return useMemo(() => createRevealActions(store), [store]);
}
