import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { useInvitation } from '@/hooks/circles/use-invitation';
import { installation } from '@/services/installation';
import { nativeLink } from '@/utils/invitation';

function messageFor(code: string): string {
	if (!code) return 'That link is incomplete. Sign in, then enter your partner’s code.';
	// On iOS the installed app shares no storage with Safari, so the code has to be carried over.
	return installation.addableOn === 'ios'
		? `You’re invited. In the app on your Home Screen, tap Join and enter ${code}.`
		: `You’re invited, with code ${code}. Sign in to join.`;
}

/** Shows on Welcome that a link has been kept. A phone's browser can hand it to a native build. */
export function InvitationNotice(): ReactNode {
	const invitation = useInvitation();
	if (!invitation) return null;
	const handOver = {
		label: 'Use native app',
		onPress: () => void Linking.openURL(nativeLink(invitation)),
	};
	return (
		<Banner
			icon={HeartHandshake}
			message={messageFor(invitation.code)}
			action={installation.addableOn ? handOver : undefined}
		/>
	);
}
