import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { installation } from '@/services/installation';

/** How to add the app to the Home Screen. Draws nothing once it is there. */
export function InstallHint({ isSignedIn }: { readonly isSignedIn: boolean }): ReactNode {
	if (installation.addableOn === 'android') {
		const message = 'Keep it on your phone: open the browser’s menu, then Add to Home screen.';
		return <Banner icon={Smartphone} message={message} />;
	}
	if (installation.addableOn !== 'ios') return null;
	// On iOS the installed app shares no storage with Safari.
	const message = isSignedIn
		? 'Keep it on your phone: tap Share, then Add to Home Screen. You’ll sign in again there.'
		: 'First tap Share, then Add to Home Screen. Open the journal from there to sign in.';
	return <Banner icon={Share} message={message} />;
}
