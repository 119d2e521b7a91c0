import type { RecordKind, RecordOf } from '@journal/core';
import { createContext } from 'react';
import { useSelector } from 'react-redux';

import { useProvided } from '@/hooks/use-provided';
import type { Runtime } from '@/store/runtime';
import type { RootState } from '@/store/store';

export const RuntimeContext = createContext<Runtime | null>(null);

export const useAppSelector = useSelector.withTypes<RootState>();

export function useRuntime(): Runtime {
	return useProvided(RuntimeContext);
}

/** A record of which the account has one, such as its choice of notices. */
export function useOwnRecord<Kind extends RecordKind>(kind: Kind): RecordOf<Kind> | undefined {
	return useAppSelector(({ copy, session }) => copy.tables[kind]?.get(session.me?.user.id ?? ''));
}
