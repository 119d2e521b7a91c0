import type { ReactNode } from 'react';

import { InnerPage } from '@/components/layout/inner-page';
import { PremiumActions } from '@/components/premium/premium-actions';
import { PremiumBenefits } from '@/components/premium/premium-benefits';
import { SubscriptionCard } from '@/components/premium/subscription-card';
import { ReadFallback } from '@/components/ui/read-fallback';
import { useReadState } from '@/hooks/use-read-state';
import { useOwnRecord } from '@/hooks/use-runtime';

export function PremiumPage(): ReactNode {
	const plan = useOwnRecord('billing');
	const read = useReadState(plan ? null : 'item');
	return (
		<InnerPage
			title="Premium"
			subtitle="One subscription covers you both."
			footer={plan && <PremiumActions {...plan} />}
		>
			<ReadFallback read={read}>
				{plan?.subscription && <SubscriptionCard subscription={plan.subscription} />}
				<PremiumBenefits />
			</ReadFallback>
		</InnerPage>
	);
}
