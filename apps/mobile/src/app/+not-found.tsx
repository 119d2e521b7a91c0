import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { InnerPage } from '@/components/layout/inner-page';
import { NothingHere } from '@/components/ui/states';
import { useHome } from '@/hooks/use-go-back';

export default function NotFoundScreen(): ReactNode {
	const home = useHome();
	return (
		<InnerPage>
			<NothingHere
				icon={Compass}
				title="Nothing on this page"
				message="The link may be old, or mistyped."
				action={{ label: 'Open the journal', onPress: () => router.replace(home) }}
			/>
		</InnerPage>
	);
}
