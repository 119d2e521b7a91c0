import { ROUTES, type NoticeToggles } from '@journal/core';
import { useState } from 'react';

import { useSendNow } from '@/hooks/outbox/use-send-now';
import { useOwnRecord } from '@/hooks/use-runtime';
import { useToast } from '@/hooks/use-toast';
import { toAppError } from '@/store/engine/app-error';

interface Toggles {
	/** Undefined until the first sync has begun. */
	readonly toggles: NoticeToggles | undefined;
	set(name: keyof NoticeToggles, isOn: boolean): Promise<void>;
}

/** A switch moves at once, and moves back with the reason if the server was not told. */
export function useNoticeToggles(): Toggles {
	const stored = useOwnRecord('notices');
	const sendNow = useSendNow();
	const [moved, setMoved] = useState<Partial<NoticeToggles>>({});
	const toast = useToast();

	return {
		toggles: stored && { ...stored, ...moved },
		async set(name, isOn) {
			setMoved((before) => ({ ...before, [name]: isOn }));
			try {
				await sendNow(ROUTES.updateNoticeToggles, { body: { [name]: isOn } });
			} catch (error) {
				toast(toAppError(error).message);
			}
			setMoved(({ [name]: settled, ...rest }) =>
				settled === !isOn ? { ...rest, [name]: settled } : rest,
			);
		},
	};
}
