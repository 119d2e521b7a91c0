import type { ReactNode } from 'react';

import { InnerPage } from '@/components/layout/inner-page';
import { UnsentList } from '@/components/sync/unsent-list';

export default function UnsentScreen(): ReactNode {
	return (
		<InnerPage title="Couldn't send">
			<UnsentList />
		</InnerPage>
	);
}
