import { idField, ROUTES } from '@journal/core';
import { z } from 'zod';

import { defineWrite } from '@/store/engine/outbox/write-kind';

/** Leaving needs a connection. It is queued only when a restore has undone it. */
export const circleLeave = defineWrite({
	name: 'circle.leave',
	schema: z.object({ circleId: idField }),
	item: ({ circleId }) => `circle:${circleId}`,
	send: (body, { call }) => call(ROUTES.leaveCircle, { body }),
	apply: {},
	unsent: () => ({ title: 'Leaving a circle', text: '' }),
});
