import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { useRuntime } from '@/hooks/use-runtime';
import { installation } from '@/services/installation';

/** Offers a new version on the tabs only, so never over a page that is being written. */
export function UpdateBanner(): ReactNode {
	const runtime = useRuntime();
	if (!useSyncExternalStore(installation.watchUpdate, installation.hasUpdate)) return null;

	const restart = (): void => void runtime.sleep().then(installation.restart);
	return (
		<View role="status" className="px-4 pb-3">
			<Banner
				icon={RefreshCw}
				message="A new version is ready."
				action={{ label: 'Restart', onPress: restart }}
			/>
		</View>
	);
}
