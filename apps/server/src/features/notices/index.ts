import { ROUTES } from '@journal/core';

import type { Feature } from '../feature';

import { noticeJob, pushJob } from './delivery-service';
import { changeToggles, readToggles, registerDevice } from './notice-service';
import { reminderJob, reminderPushJob } from './reminder-service';

export const noticesFeature: Feature = {
	routes({ signedIn }, ctx) {
		signedIn(ROUTES.putDevice, ({ viewer, body }) => registerDevice(ctx, viewer, body));
		signedIn(ROUTES.getPushKey, async () => ({ key: ctx.notifier.pushKey }));
		signedIn(ROUTES.getNoticeToggles, ({ viewer }) => readToggles(ctx, viewer));
		signedIn(ROUTES.updateNoticeToggles, ({ viewer, body }) =>
			changeToggles(ctx, viewer, body),
		);
	},
	feed: [{ kind: 'notices', read: readToggles }],
	jobs: [noticeJob, pushJob, reminderJob, reminderPushJob],
};
