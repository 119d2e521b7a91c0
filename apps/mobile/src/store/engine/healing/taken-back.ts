import { ROUTES } from '@journal/core';

import { defineWrite } from '@/store/engine/outbox/write-kind';

/** The server has lost both the sharing and the taking back, but the partner's device may have had the first. */
export const takenBack = defineWrite({
	name: 'sync.taken-back',
	schema: ROUTES.reportTakenBack.body,
	item: ({ kind, id }) => `taken-back:${kind}:${id}`,
	send: (body, { call }) => call(ROUTES.reportTakenBack, { body }),
	apply: {},
	unsent: () => ({ title: 'Taking something back', text: '' }),
});
