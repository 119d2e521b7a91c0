import { noticeTogglesSchema, ROUTES } from '@journal/core';
import { z } from 'zod';

import { defineWrite, type AnyWriteKind } from '@/store/engine/outbox/write-kind';

// Settings need a connection. They are queued only when a restore has undone them, and the server
// keeps whatever was chosen after `writtenAt`.

const choice = z.object({ userId: z.string(), writtenAt: z.string() });

export const namePut = defineWrite({
	name: 'name.put',
	schema: choice.extend({ displayName: z.string() }),
	item: ({ userId }) => `me:${userId}`,
	async send({ displayName, writtenAt }, { call }) {
		await call(ROUTES.updateMe, { body: { displayName, writtenAt } });
	},
	apply: {},
	unsent: ({ payload }) => ({ title: `Changing your name to ${payload.displayName}`, text: '' }),
});

export const togglesPut = defineWrite({
	name: 'toggles.put',
	schema: choice.extend({ toggles: noticeTogglesSchema.partial() }),
	item: ({ userId }) => `notices:${userId}`,
	async send({ toggles, writtenAt }, { call }) {
		await call(ROUTES.updateNoticeToggles, { body: { ...toggles, writtenAt } });
	},
	apply: {},
	unsent: () => ({ title: 'Your notification choices', text: '' }),
});

export const premiumSwitch = defineWrite({
	name: 'premium.switch',
	schema: choice.extend({ active: z.boolean() }),
	item: ({ userId }) => `billing:${userId}`,
	async send({ active, writtenAt }, { call }) {
		await call(ROUTES.reportPurchase, { body: { store: 'local', active, writtenAt } });
	},
	apply: {},
	unsent: ({ payload }) => ({
		title: `Turning Premium ${payload.active ? 'on' : 'off'}`,
		text: '',
	}),
});

export const settingRepeats: readonly AnyWriteKind[] = [namePut, togglesPut, premiumSwitch];
