import { useMemo } from 'react';

import { useSendNow } from '@/hooks/outbox/use-send-now';
import { createRevealActions, type RevealActions } from '@/store/reveals/reveal-actions';

export function useRevealActions(): RevealActions {
	const sendNow = useSendNow();
	return useMemo(() => createRevealActions(sendNow), [sendNow]);
}
