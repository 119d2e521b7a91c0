import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';

import { CodeCard } from '@/components/circles/code-card';
import { CreateCard } from '@/components/circles/create-card';
import { JoinCard } from '@/components/circles/join-card';
import { InnerPage } from '@/components/layout/inner-page';
import { SettingsButton } from '@/components/layout/settings-button';
import { Button } from '@/components/ui/button';
import { useOnboardingStep } from '@/hooks/account/use-onboarding-step';
import { useSession } from '@/hooks/account/use-session';
import { useCouple } from '@/hooks/circles/use-couple';
import { haptics } from '@/services/haptics';

export default function PairingScreen(): ReactNode {
	const { me, setWritingPrivately } = useSession();
	const { isPaired } = useCouple();
	const isJournalOpen = useOnboardingStep() === 'journal';
	const [wantsPrivacy, setWantsPrivacy] = useState(false);

	useFocusEffect(
		useCallback(() => {
			if (!isPaired) return;
			haptics.success();
			router.dismissTo('/');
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

	return (
		<InnerPage
			title={me?.pairCode ? 'Waiting for your partner' : 'A circle for two'}
			subtitle={
				me?.pairCode
					? 'Send them this code. Your journal opens as soon as they join.'
					: 'One of you creates it and the other joins. Nobody else ever can.'
			}
			hasBack={isJournalOpen}
			actions={<SettingsButton />}
		>
			<View className="gap-3">
				{me?.pairCode ? <CodeCard {...me.pairCode} /> : <CreateCard />}
				{!isPaired && <JoinCard />}
				<Button variant="ghost" label="Write privately for now" onPress={writePrivately} />
			</View>
		</InnerPage>
	);
}
