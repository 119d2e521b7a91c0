import { type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { DeviceLockContext } from '@/hooks/lock/use-device-lock';
import { onLeavingApp } from '@/services/app-presence';
import { passDeviceLock } from '@/services/device-lock';

/** Long enough for one private screen to hand over to the next. */
const HANDOVER_MS = 250;

export function LockProvider({ children }: { readonly children: ReactNode }): ReactNode {
	const [isOpen, setIsOpen] = useState(false);
	const [departures, setDepartures] = useState(0);
	const holders = useRef(0);
	const relock = useRef<ReturnType<typeof setTimeout>>(undefined);
	const asking = useRef<Promise<boolean> | null>(null);

	useEffect(
		() =>
			onLeavingApp(() => {
				setIsOpen(false);
				// Android's own prompt can send the app to the background. Counting that would ask for ever.
				if (!asking.current) setDepartures((count) => count + 1);
			}),
		[],
	);

	const hold = useCallback(() => {
		holders.current += 1;
		clearTimeout(relock.current);
		return () => {
			holders.current -= 1;
			if (holders.current > 0) return;
			relock.current = setTimeout(() => setIsOpen(false), HANDOVER_MS);
		};
	}, []);

	const unlock = useCallback((reason = 'Open Just for me') => {
		asking.current ??= passDeviceLock(reason)
			.catch(() => false)
			.then((hasPassed) => {
				asking.current = null;
				if (hasPassed && holders.current > 0) setIsOpen(true);
				return hasPassed;
			});
		return asking.current;
	}, []);

	const lock = useMemo(
		() => ({ isOpen, departures, unlock, hold }),
		[isOpen, departures, unlock, hold],
	);
	return <DeviceLockContext value={lock}>{children}</DeviceLockContext>;
}
