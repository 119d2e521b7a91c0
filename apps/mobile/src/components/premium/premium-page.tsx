import type { ReactNode } from 'react';

import { InnerPage } from '@/components/layout/inner-page';
import { PremiumActions } from '@/components/premium/premium-actions';
import { PremiumBenefits } from '@/components/premium/premium-benefits';
import { SubscriptionCard } from '@/components/premium/subscription-card';
import { ReadFallback } from '@/components/ui/read-fallback';
import { readState } from '@/hooks/read-state';
import { useSubscriptionQuery } from '@/store/premium-api';

export function PremiumPage(): ReactNode {
	const query = useSubscriptionQuery({});
	const plan = query.currentData;
	return (
		<InnerPage
			title="Premium"
			subtitle="One subscription covers you both."
			footer={plan && <PremiumActions {...plan} />}
		>
			<ReadFallback read={readState(query, plan !== undefined)}>
				{plan?.subscription && <SubscriptionCard subscription={plan.subscription} />}
				<PremiumBenefits />
			</ReadFallback>
		</InnerPage>
	);
}
