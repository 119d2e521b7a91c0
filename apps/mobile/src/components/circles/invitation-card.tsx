import type { ReactNode } from 'react';
import { View } from 'react-native';

import { JoinForm } from '@/components/circles/join-form';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { WaveBanner } from '@/components/ui/wave-banner';
import { useSession } from '@/hooks/account/use-session';

export function InvitationCard({ code }: { readonly code: string }): ReactNode {
	const { setInvitation } = useSession();
	return (
		<Card className="p-0">
			<WaveBanner seed={code} height={72} />
			<View className="gap-2 p-5 pb-3">
				<JoinForm key={code} invitedWith={code} />
				<Button variant="ghost" label="Not now" onPress={() => setInvitation(null)} />
			</View>
		</Card>
	);
}
