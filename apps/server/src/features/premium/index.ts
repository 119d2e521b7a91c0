import { ROUTES } from '@journal/core';

import { Refusal } from '../../refusal';
import type { Feature } from '../feature';

import { switchLocalPremium } from './local-service';

export const premiumFeature: Feature = {
	routes({ signedIn }, ctx) {
		signedIn(ROUTES.reportPurchase, async ({ viewer, body }) => {
			if (body.store !== 'local') {
				throw new Refusal('bad_receipt', 'This server is not set up for that store.');
			}
			return { circle: await switchLocalPremium(ctx, viewer, body.active) };
		});
	},
};
