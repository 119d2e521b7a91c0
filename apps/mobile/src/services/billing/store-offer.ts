import type { ProductSubscription } from 'expo-iap';

export interface StoreOffer {
	readonly price: string;
	/** Play needs to be told which plan is bought. */
	readonly offerToken?: string;
}

const PLAY_UNITS: Record<string, string> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

function priced(amount: string, count: number, unit: string | null | undefined): string {
	if (!unit || unit === 'empty') return amount;
	return count > 1 ? `${amount} every ${count} ${unit}s` : `${amount} a ${unit}`;
}

/** The regular price, so that the paywall never shows less than a renewal will cost. */
export function offerOf(product: ProductSubscription): StoreOffer | undefined {
	if (product.platform === 'ios') {
		const count = Number(product.subscriptionPeriodNumberIOS);
		return { price: priced(product.displayPrice, count, product.subscriptionPeriodUnitIOS) };
	}
	// The base plan is the offer with one phase. A trial or a discount puts another before it.
	const plan = product.subscriptionOffers.find(
		(offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
	);
	const phase = plan?.pricingPhasesAndroid?.pricingPhaseList[0];
	if (!phase || !plan.offerTokenAndroid) return undefined;
	const [, count, unit = ''] = /^P(\d+)([DWMY])$/.exec(phase.billingPeriod) ?? [];
	return {
		price: priced(phase.formattedPrice, Number(count), PLAY_UNITS[unit]),
		offerToken: plan.offerTokenAndroid,
	};
}
