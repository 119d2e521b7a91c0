import { ROUTES } from '@journal/core';
import { useEffect, useMemo } from 'react';

import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import type { Billing, Payer } from '@/services/billing/billing';
import { createLocalBilling } from '@/services/billing/local-billing';
import { createStoreBilling } from '@/services/billing/store-billing';

/** The billing that the server asks for. Null where that is the stores' and there is no store. */
export function useBilling(): Billing | null {
	const runtime = useRuntime();
	const id = useAppSelector(({ session }) => session.me?.user.id);
	const mode = useAppSelector(({ session }) => session.me?.billing);

	return useMemo(() => {
		if (!id) return null;
		const payer: Payer = {
			id,
			report: async (body) => runtime.account().sendNow(ROUTES.reportPurchase, { body }),
			activeStore: async () =>
				(await runtime.account().call(ROUTES.getSubscription, {})).subscription?.store,
		};
		return mode === 'local' ? createLocalBilling(payer) : createStoreBilling(payer);
	}, [runtime, id, mode]);
}

/** Hands the server any purchase that it missed: on launch, and when the connection returns. */
export function useUnfinishedPurchases(): void {
	const billing = useBilling();
	const isOffline = useAppSelector(({ session }) => session.isOffline);
	useEffect(() => {
		if (isOffline) return;
		const watching = billing?.watch?.().catch(() => undefined);
		return () => void watching?.then((stop) => stop?.());
	}, [billing, isOffline]);
}
