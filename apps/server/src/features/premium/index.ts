import { ROUTES } from '@journal/core';

import { storesOf } from '../../adapters/stores';
import type { Feature } from '../feature';

import { carryPremium } from './carry-premium';
import { dropLocalPurchases, switchLocalPremium } from './local-service';
import { readBilling } from './read-service';
import { acceptReceipt, recheckJob } from './store-service';

export const premiumFeature: Feature = {
	async start(ctx) {
		// Wrong store settings stop the server here, not at the first purchase.
		storesOf(ctx.env);
		await dropLocalPurchases(ctx);
	},
	routes({ signedIn }, ctx) {
		signedIn(ROUTES.getSubscription, ({ viewer }) => readBilling(ctx, viewer));
		signedIn(ROUTES.reportPurchase, async ({ viewer, body }) => ({
			circle: await (body.store === 'local'
				? switchLocalPremium(ctx, viewer, body)
				: acceptReceipt(ctx, viewer, body.store, body.receipt)),
		}));
	},
	feed: [{ kind: 'billing', read: readBilling }],
	on: { membersChanged: carryPremium },
	jobs: [recheckJob],
};
