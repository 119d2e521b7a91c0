import { idToAsk, type EventFields } from '@journal/core';

import type { Runtime } from '@/store/runtime';

import { saveEvent } from './save-event';

/** Both partners work out the same id, so marking it at once, also offline, makes one start. */
export function markFirstStart(runtime: Runtime, circleId: string, date: string): Promise<string> {
	const fields: EventFields = {
		kind: 'anniversary',
		title: 'Our anniversary',
		date,
		time: null,
		timeZone: null,
		recursYearly: true,
		organiserId: null,
		notes: '',
		isStart: true,
	};
	return saveEvent(runtime, fields, undefined, { id: idToAsk(circleId, 'start', new Set()) });
}
