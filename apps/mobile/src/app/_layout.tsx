import '../global.css';
import '@/services/intl';

import type { ReactNode } from 'react';

import { AccountWatchers } from '@/components/layout/account-watchers';
import { AppFrame } from '@/components/layout/app-frame';
import { RootStack } from '@/components/layout/root-stack';
import { SwitcherCover } from '@/components/lock/switcher-cover';
import { CodeSheet } from '@/components/sealing/code-sheet';
import { LockProvider } from '@/providers/lock-provider';
import { StoreProvider } from '@/providers/store-provider';
import { followRegion } from '@/services/follow-region';

export { CrashPage as ErrorBoundary } from '@/components/layout/crash-page';

followRegion();

export default function RootLayout(): ReactNode {
	return (
		<StoreProvider>
			<AppFrame>
				<LockProvider>
					<RootStack />
					<AccountWatchers />
					<CodeSheet />
				</LockProvider>
				<SwitcherCover />
			</AppFrame>
		</StoreProvider>
	);
}
