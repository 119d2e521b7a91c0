import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { LoadingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';

/** Holds the place of a day that may have changed since it was read. */
export function DayOutline({ isOffline }: { readonly isOffline: boolean }): ReactNode {
	return (
		<Card className="min-h-60 items-center justify-center">
			{isOffline ? <Text tone="muted">This day needs a connection.</Text> : <LoadingState />}
		</Card>
	);
}
