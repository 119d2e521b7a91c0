import { useCallback } from 'react';

import { useRuntime } from '@/hooks/use-runtime';
import type { Call } from '@/store/engine/call';

/** For a write that is never queued: offline it fails at once with "Needs a connection". */
export function useSendNow(): Call {
	const runtime = useRuntime();
	return useCallback<Call>(
		async (route, request) => runtime.account().sendNow(route, request),
		[runtime],
	);
}
