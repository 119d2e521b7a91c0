import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';

import { CancelCircleButton } from '@/components/circles/cancel-circle-button';
import { CodeCard } from '@/components/circles/code-card';
import { CreateCard } from '@/components/circles/create-card';
import { InvitationCard } from '@/components/circles/invitation-card';
import { JoinCard } from '@/components/circles/join-card';
import { InnerPage } from '@/components/layout/inner-page';
import { SettingsButton } from '@/components/layout/settings-button';
import { Button } from '@/components/ui/button';
import { useOnboardingStep } from '@/hooks/account/use-onboarding-step';
import { useSession } from '@/hooks/account/use-session';
import { useCouple } from '@/hooks/circles/use-couple';
import { useInvitation } from '@/hooks/circles/use-invitation';

const WORDING = {
	alone: {
		title: 'A circle for two',
		subtitle: 'One of you creates it and the other joins. Nobody else ever can.',
	},
	waiting: {
		title: 'Waiting for your partner',
		subtitle: 'Let them scan this, or send it. Your journal opens as soon as they join.',
	},
	invited: {
		title: 'You’re invited',
		subtitle: 'Join only if the link came from your partner. A circle is just for two.',
	},
	incomplete: {
		title: 'That link is incomplete',
		subtitle: 'Enter the six characters from your partner’s screen instead.',
	},
};

export default function PairingScreen(): ReactNode {
	const { me, setWritingPrivately } = useSession();
	const { isPaired } = useCouple();
	const invitation = useInvitation();
	const isJournalOpen = useOnboardingStep() === 'journal';
	const [wantsPrivacy, setWantsPrivacy] = useState(false);

	useFocusEffect(
		useCallback(() => {
			if (isPaired) router.dismissTo('/');
		}, [isPaired]),
	);
	// The tabs exist only from the render after the choice was made.
	useEffect(() => {
		if (wantsPrivacy && isJournalOpen) router.dismissTo('/private');
	}, [wantsPrivacy, isJournalOpen]);

	function writePrivately(): void {
		setWritingPrivately(true);
		setWantsPrivacy(true);
	}

	const uninvited = me?.pairCode ? WORDING.waiting : WORDING.alone;
	const invited = invitation?.code ? WORDING.invited : WORDING.incomplete;
	return (
		<InnerPage
			{...(invitation ? invited : uninvited)}
			hasBack={isJournalOpen}
			actions={<SettingsButton />}
		>
			<View className="gap-3">
				{invitation ? (
					<InvitationCard code={invitation.code} />
				) : (
					<>
						{me?.pairCode ? <CodeCard {...me.pairCode} /> : <CreateCard />}
						{!isPaired && <JoinCard />}
					</>
				)}
				<Button variant="ghost" label="Write privately for now" onPress={writePrivately} />
				{me?.pairCode && !invitation && <CancelCircleButton />}
			</View>
		</InnerPage>
	);
}
