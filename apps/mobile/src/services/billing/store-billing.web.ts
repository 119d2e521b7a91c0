import type { Billing, Payer } from '@/services/billing/billing';

/** A browser has no app store. */
export function createStoreBilling(_payer: Payer): Billing | null {
	return null;
}
