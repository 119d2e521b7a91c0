import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import { useBillingActions } from '@/hooks/premium/use-billing-actions';
import type { Billing } from '@/services/billing/billing';

export function ManagePanel({ billing }: { readonly billing: Billing }): ReactNode {
	const { busy, error, run } = useBillingActions(billing);
	return (
		<View className="gap-2">
			<InlineError message={error} />
			<Button
				label={billing.store === 'local' ? 'Turn off Premium' : 'Manage subscription'}
				variant="secondary"
				isBusy={busy !== null}
				onPress={() => run('manage')}
			/>
		</View>
	);
}
