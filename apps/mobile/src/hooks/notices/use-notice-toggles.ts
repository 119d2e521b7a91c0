import type { NoticeToggles } from '@journal/core';
import { useState } from 'react';

import { readState, type ReadState } from '@/hooks/read-state';
import { useToast } from '@/hooks/use-toast';
import { toAppError } from '@/store/engine/app-error';
import { useNoticeTogglesQuery, useUpdateNoticeTogglesMutation } from '@/store/notices-api';

interface Toggles extends ReadState {
	readonly toggles: NoticeToggles | undefined;
	set(name: keyof NoticeToggles, isOn: boolean): Promise<void>;
}

/** A switch moves at once, and moves back with the reason if the server was not told. */
export function useNoticeToggles(): Toggles {
	const query = useNoticeTogglesQuery({});
	const [update] = useUpdateNoticeTogglesMutation();
	const [moved, setMoved] = useState<Partial<NoticeToggles>>({});
	const toast = useToast();

	return {
		...readState(query, query.currentData !== undefined),
		toggles: query.currentData && { ...query.currentData, ...moved },
		async set(name, isOn) {
			setMoved((before) => ({ ...before, [name]: isOn }));
			try {
				await update({ body: { [name]: isOn } }).unwrap();
				await query.refetch();
			} catch (error) {
				toast(toAppError(error).message);
			}
			setMoved(({ [name]: settled, ...rest }) =>
				settled === !isOn ? { ...rest, [name]: settled } : rest,
			);
		},
	};
}
