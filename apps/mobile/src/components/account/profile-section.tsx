import { router } from 'expo-router';
import Gem from 'lucide-react-native/icons/gem';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';

import { NameForm } from '@/components/account/name-form';
import { TitledGroup } from '@/components/layout/titled-group';
import { Row, RowGroup } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { useCouple } from '@/hooks/circles/use-couple';
import { useIsPremiumFree } from '@/hooks/premium/use-is-premium-free';

export function ProfileSection(): ReactNode {
	const { me, isPremium } = useCouple();
	const [isRenaming, setIsRenaming] = useState(false);
	const isSwitch = useIsPremiumFree();
	const freePlan = isSwitch ? 'Premium is free to switch on' : 'Free';
	const close = (): void => setIsRenaming(false);
	return (
		<TitledGroup title="You">
			<RowGroup>
				<Row
					icon={UserRound}
					title="Name"
					detail={me.name}
					onPress={() => setIsRenaming(true)}
				/>
				<Row
					icon={Gem}
					title="Subscription"
					detail={isPremium ? 'Premium, for you both' : freePlan}
					onPress={() => router.push('/premium')}
				/>
			</RowGroup>
			<Sheet isOpen={isRenaming} onClose={close} title="Change your name">
				<NameForm submitLabel="Save" onSaved={close} />
			</Sheet>
		</TitledGroup>
	);
}
