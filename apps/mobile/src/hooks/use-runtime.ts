import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';

import type { Runtime } from '@/store/runtime';
import type { RootState } from '@/store/store';

export const RuntimeContext = createContext<Runtime | null>(null);

export const useAppSelector = useSelector.withTypes<RootState>();

export function useRuntime(): Runtime {
	const runtime = useContext(RuntimeContext);
	if (!runtime) throw new Error('Mount StoreProvider above this screen.');
	return runtime;
}
