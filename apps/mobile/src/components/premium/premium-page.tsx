import type { ReactNode } from 'react';

import { InnerPage } from '@/components/layout/inner-page';
import { PremiumActions } from '@/components/premium/premium-actions';
import { PremiumBenefits } from '@/components/premium/premium-benefits';
import { SubscriptionCard } from '@/components/premium/subscription-card';
import { ReadFallback } from '@/components/ui/read-fallback';
import { useIsPremiumFree } from '@/hooks/premium/use-is-premium-free';
import { useReadState } from '@/hooks/use-read-state';
import { useOwnRecord } from '@/hooks/use-runtime';

export function PremiumPage(): ReactNode {
	const plan = useOwnRecord('billing');
	const isSwitch = useIsPremiumFree();
	const read = useReadState(plan ? null : 'item');
	return (
		<InnerPage
			title="Premium"
			subtitle={
				isSwitch ? 'One switch covers you both.' : 'One subscription covers you both.'
			}
			footer={plan && <PremiumActions {...plan} />}
		>
			<ReadFallback read={read}>
				{plan?.subscription && <SubscriptionCard subscription={plan.subscription} />}
				<PremiumBenefits />
			</ReadFallback>
		</InnerPage>
	);
}
