import { useCallback, useSyncExternalStore } from 'react';
import { z } from 'zod';

import { usePreference } from '@/hooks/use-preference';
import type { NoticePermission } from '@/services/notifier/notifier';
import { permissionStore } from '@/services/notifier/permission-store';

const flag = z.boolean();

export function useKnownPermission(): NoticePermission | null {
	return useSyncExternalStore(permissionStore.subscribe, permissionStore.get);
}

/** Call the result when a notice first matters. It asks once, and after that only Settings does. */
export function useNoticePermission(): () => void {
	const isAskable = useKnownPermission() === 'askable';
	const [hasAsked, setHasAsked] = usePreference('asked-for-notices', flag, false);
	return useCallback(() => {
		if (!isAskable || hasAsked) return;
		setHasAsked(true);
		void permissionStore.ask();
	}, [isAskable, hasAsked, setHasAsked]);
}
