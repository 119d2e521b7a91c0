import { useCallback, useMemo } from 'react';
import type { z } from 'zod';

import { useAppSelector, useRuntime } from './use-runtime';

/** A small value that this account keeps on this device. Declare `schema` outside the component. */
export function usePreference<Value>(
	name: string,
	schema: z.ZodType<Value>,
	fallback: Value,
): readonly [Value, (value: Value) => void] {
	const runtime = useRuntime();
	const stored = useAppSelector(({ session }) => session.preferences[name]);
	const parsed = useMemo(() => schema.safeParse(stored), [schema, stored]);
	const set = useCallback(
		(value: Value) => {
			// A screen's effect can still run just after its token has ended.
			if (runtime.store.getState().session.status !== 'signed-in') return;
			void runtime.account().setPreference(name, value);
		},
		[runtime, name],
	);
	return [parsed.success ? parsed.data : fallback, set];
}
