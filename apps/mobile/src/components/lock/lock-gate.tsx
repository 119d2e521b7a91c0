import { useFocusEffect } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactNode, useCallback, useRef, useState } from 'react';

import { InnerPage } from '@/components/layout/inner-page';
import { LockHelp } from '@/components/lock/lock-help';
import { NothingHere } from '@/components/ui/states';
import { useDeviceLock, useLockHold } from '@/hooks/lock/use-device-lock';
import { useAwayState } from '@/hooks/use-away-state';

/** Asks once on each opening. After a refusal it waits for the button, or it would never let go. */
function Locked(): ReactNode {
	const { unlock, departures } = useDeviceLock();
	const isAway = useAwayState() !== null;
	const [wasRefused, setWasRefused] = useState(false);
	const askedAt = useRef<number | null>(null);

	const ask = useCallback(async () => setWasRefused(!(await unlock())), [unlock]);

	useFocusEffect(
		useCallback(
			() => () => {
				askedAt.current = null;
			},
			[],
		),
	);
	useFocusEffect(
		useCallback(() => {
			if (isAway || askedAt.current === departures) return;
			askedAt.current = departures;
			void ask();
		}, [ask, departures, isAway]),
	);

	if (!wasRefused) return null;
	return (
		<>
			<NothingHere
				icon={LockKeyhole}
				title="Locked"
				message="Use your face, fingerprint or passcode to see your private writing."
				action={{ label: 'Unlock', onPress: ask }}
			/>
			<LockHelp onRetry={ask} />
		</>
	);
}

interface Props {
	readonly children: ReactNode;
	/** The children are a whole page, so the lock brings its own way back. */
	readonly isPage?: boolean;
}

/** Its children are not mounted until the device's lock is passed. */
export function LockGate({ children, isPage = false }: Props): ReactNode {
	useLockHold(true);
	if (useDeviceLock().isOpen) return children;
	return isPage ? (
		<InnerPage>
			<Locked />
		</InnerPage>
	) : (
		<Locked />
	);
}
