import type { ErrorBoundaryProps } from 'expo-router';
import Bandage from 'lucide-react-native/icons/bandage';
import { type ReactNode, useEffect } from 'react';

import { AppFrame } from '@/components/layout/app-frame';
import { NothingHere } from '@/components/ui/states';
import { log } from '@/utils/log';

/** Replaces the whole app after a crash. It never shows the error, which may quote writing. */
export function CrashPage({ error, retry }: Readonly<ErrorBoundaryProps>): ReactNode {
	useEffect(() => log.error('screen', 'Crashed', error), [error]);
	return (
		<AppFrame>
			<NothingHere
				icon={Bandage}
				title="Something went wrong"
				message="Your drafts and unsent writing are still on this device."
				action={{ label: 'Try again', onPress: retry }}
			/>
		</AppFrame>
	);
}
