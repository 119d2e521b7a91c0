import type { StoreName, Subscription } from '@journal/core';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { ManagePanel } from '@/components/premium/manage-panel';
import { LocalPurchasePanel, StorePurchasePanel } from '@/components/premium/purchase-panel';
import { STORE_NAMES } from '@/components/premium/store-names';
import { Banner } from '@/components/ui/banner';
import { useCouple } from '@/hooks/circles/use-couple';
import { useSyncStatus } from '@/hooks/outbox/use-sync-status';
import { useBilling } from '@/hooks/premium/use-billing';

interface Props {
	readonly subscription: Subscription | null;
	/** Where the server can verify a purchase. */
	readonly stores: readonly StoreName[];
}

/** What this person can do about Premium on this device, or why they cannot. */
export function PremiumActions({ subscription, stores }: Props): ReactNode {
	const billing = useBilling();
	const { me, isPaired } = useCouple();
	const { isOffline } = useSyncStatus();

	if (subscription) {
		const { store, payerId } = subscription;
		if (store !== 'local' && payerId !== me.id) return null;
		if (billing?.store === store) return <ManagePanel billing={billing} />;
		return (
			<Banner icon={Smartphone} message={`Change or cancel it in ${STORE_NAMES[store]}.`} />
		);
	}
	if (!isPaired)
		return <Banner message="Premium is for a circle. Pair with your partner first." />;
	// Selling without a server that can verify the purchase would take money and give nothing.
	if (billing ? !stores.includes(billing.store) : stores.length === 0) {
		return <Banner message="This server isn’t set up to sell Premium here." />;
	}
	if (!billing) {
		return (
			<Banner
				icon={Smartphone}
				message="Subscribe in the phone app. Premium then works here too."
			/>
		);
	}
	if (billing.store === 'local') return <LocalPurchasePanel billing={billing} />;
	return isOffline ? (
		<Banner message="Needs a connection" />
	) : (
		<StorePurchasePanel billing={billing} />
	);
}
