import { ROUTES } from '@journal/core';

import { api } from '@/store/api';
import { onlineOnly, read } from '@/store/endpoints';

export const { useSubscriptionQuery, useReportPurchaseMutation } = api.injectEndpoints({
	endpoints: (build) => ({
		subscription: read(build, ROUTES.getSubscription, ['me']),
		reportPurchase: onlineOnly(build, ROUTES.reportPurchase, ['me']),
	}),
});
