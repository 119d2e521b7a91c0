import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Server from 'lucide-react-native/icons/server';
import { type ReactNode, useCallback } from 'react';

import { InnerPage } from '@/components/layout/inner-page';
import { InlineError } from '@/components/ui/inline-error';
import { NothingHere } from '@/components/ui/states';
import { useOnboardingStep } from '@/hooks/account/use-onboarding-step';
import { useSession } from '@/hooks/account/use-session';
import { useCouple } from '@/hooks/circles/use-couple';
import { useAttempt } from '@/hooks/use-attempt';
import { useHome } from '@/hooks/use-go-back';
import { codeOfLink, type Invitation } from '@/utils/invitation';
import { tidyServerAddress } from '@/utils/server-address';

function useLinkedInvitation(ownServer: string): Invitation {
	const params = useLocalSearchParams();
	const code = codeOfLink(String(params['#'] ?? params.code ?? ''));
	// A browser reaches only the server that the page came from.
	const named =
		process.env.EXPO_OS === 'web' ? null : tidyServerAddress(String(params.server ?? ''));
	return { server: named ?? ownServer, code };
}

/** Where a link arrives. It keeps the invitation for Pairing, and never joins by itself. */
export function InvitationScreen(): ReactNode {
	const { server: ownServer, status, setServer, setInvitation, cancelSignIn } = useSession();
	const { server, code } = useLinkedInvitation(ownServer);
	const { isPaired } = useCouple();
	const step = useOnboardingStep();
	const home = useHome();
	const { run, error } = useAttempt();
	const isUsable = server === ownServer && !isPaired;
	const next = step === 'journal' ? '/pairing' : home;

	useFocusEffect(
		useCallback(() => {
			if (!isUsable) return;
			void setInvitation({ server, code });
			router.dismissTo(next);
		}, [isUsable, server, code, next, setInvitation]),
	);
	if (isUsable) return null;

	const leave = { label: 'Open the journal', onPress: () => router.dismissTo(home) };
	const changeServer = (): void => void run(() => setServer(server).then(cancelSignIn));
	return (
		<InnerPage>
			{isPaired ? (
				<NothingHere
					icon={HeartHandshake}
					title="You’re already in a circle"
					message="A circle is for two, so this invitation isn’t needed."
					action={leave}
				/>
			) : status === 'signed-in' ? (
				<NothingHere
					icon={Server}
					title="That’s another server"
					message={`This invitation is for ${server}, and you’re signed in to ${ownServer}. To use it, sign out in Settings and open the link again.`}
					action={leave}
				/>
			) : (
				<NothingHere
					icon={HeartHandshake}
					title="You’re invited"
					message={`This journal lives on ${server}. Go on only if the link came from your partner.`}
					action={{ label: 'Use this server', onPress: changeServer }}
				/>
			)}
			<InlineError message={error} />
		</InnerPage>
	);
}
