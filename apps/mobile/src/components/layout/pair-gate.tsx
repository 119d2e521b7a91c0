import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { PageScroll } from '@/components/layout/page-scroll';
import { Banner } from '@/components/ui/banner';
import { NothingHere } from '@/components/ui/states';
import { useSession } from '@/hooks/account/use-session';
import { useCouple, useViewCircle } from '@/hooks/circles/use-couple';

function openPairing(): void {
	router.navigate('/pairing');
}

function PairFirst(): ReactNode {
	const isWaiting = Boolean(useSession().me?.pairCode);
	return (
		<PageScroll>
			<NothingHere
				icon={HeartHandshake}
				title={isWaiting ? 'Waiting for your partner' : 'This page is for two'}
				message={`It opens once ${isWaiting ? 'they enter your code' : 'you’ve paired'}. Until then, you can write in Just for me.`}
				action={{
					label: isWaiting ? 'Show my code' : 'Pair with your partner',
					onPress: openPairing,
				}}
			/>
		</PageScroll>
	);
}

function ClosedCircleBanner(): ReactNode {
	const { isPaired, circleId, pastCircles } = useCouple();
	const viewCircle = useViewCircle();
	const isVisiting = isPaired || circleId !== pastCircles[0]?.id;
	return (
		<View className="px-4 pb-3">
			<Banner
				icon={Archive}
				message="This circle is closed. You can still read it."
				action={
					isVisiting
						? { label: 'Back to now', onPress: () => viewCircle(null) }
						: { label: 'Pair again', onPress: openPairing }
				}
			/>
		</View>
	);
}

/** Wraps what a tab shows of a circle: asks to pair when there is none, and says when it is closed. */
export function PairGate({ children }: { readonly children: ReactNode }): ReactNode {
	const { circleId, isReadOnly } = useCouple();
	if (circleId === null) return <PairFirst />;
	return (
		<Fragment key={circleId}>
			{isReadOnly && <ClosedCircleBanner />}
			{children}
		</Fragment>
	);
}
