import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { InstallHint } from '@/components/installation/install-hint';
import { Banner } from '@/components/ui/banner';
import { useWasCleared } from '@/hooks/installation/use-storage-keeping';

/** What someone in a browser should know before they sign in. */
export function WelcomeNotices(): ReactNode {
	return (
		<>
			{useWasCleared() && (
				<Banner
					icon={CircleAlert}
					message="This browser cleared its copy of your journal. Sign in to get back all that had been sent, and enter your recovery code for Just for me. Drafts and unsent changes were only here."
				/>
			)}
			<InstallHint isSignedIn={false} />
		</>
	);
}
