import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';

import { InnerPage } from '@/components/layout/inner-page';
import { NothingHere } from '@/components/ui/states';
import { useDeviceLock, useLockHold } from '@/hooks/lock/use-device-lock';
import { useGoBack } from '@/hooks/use-go-back';
import { useAppSelector } from '@/hooks/use-runtime';
import { selectPiles } from '@/store/review/piles';
import { selectRefused } from '@/store/review/refused';

import { LockedCard } from './locked-card';
import { PileCard } from './pile-card';
import { UnsentCard } from './unsent-card';

const TITLE = "Couldn't send";

/** The one review of whatever the server refused. With `?item=`, of one item only. */
export function UnsentScreen(): ReactNode {
	const { item } = useLocalSearchParams<{ item?: string }>();
	const refused = useAppSelector((state) => selectRefused(state, item));
	const piles = useAppSelector(selectPiles).filter(() => !item);
	const goBack = useGoBack();
	const { isOpen, unlock } = useDeviceLock();
	const privateCount =
		refused.filter(({ isPrivate }) => isPrivate).length +
		piles.flatMap(({ isPrivate, unlistedIds }) => (isPrivate ? unlistedIds : [])).length;
	useLockHold(privateCount > 0);

	const isDone = Boolean(item) && refused.length === 0;
	useFocusEffect(useCallback(() => (isDone ? goBack() : undefined), [isDone, goBack]));

	if (isDone) return <InnerPage />;
	if (refused.length === 0) {
		return (
			<InnerPage title={TITLE}>
				<NothingHere
					icon={Check}
					title="Nothing is stuck"
					message="If something you write can’t be sent, it waits for you here."
					action={{ label: 'Done', onPress: goBack }}
				/>
			</InnerPage>
		);
	}
	return (
		<InnerPage title={TITLE} subtitle="Nothing is lost. Decide whenever you like.">
			<View className="gap-3">
				{!isOpen && privateCount > 0 && (
					<LockedCard count={privateCount} onUnlock={() => void unlock()} />
				)}
				{piles
					.filter(({ isPrivate }) => isOpen || !isPrivate)
					.map((pile) => (
						<PileCard key={pile.key} pile={pile} />
					))}
				{refused
					.filter(({ isPrivate }) => isOpen || !isPrivate)
					.map((each) => (
						<UnsentCard key={each.write.id} refused={each} />
					))}
			</View>
		</InnerPage>
	);
}
