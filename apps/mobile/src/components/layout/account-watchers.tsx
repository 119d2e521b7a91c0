import { useEffect, useRef, type ReactNode } from 'react';

import { useStorageKeeping } from '@/hooks/installation/use-storage-keeping';
import { useDeviceNotices } from '@/hooks/notices/use-device-notices';
import { useReminders } from '@/hooks/notices/use-reminders';
import { useUnfinishedPurchases } from '@/hooks/premium/use-billing';
import { useAppSelector } from '@/hooks/use-runtime';
import { notifier } from '@/services/notifier';

function WhileSignedIn(): ReactNode {
	useDeviceNotices();
	useReminders();
	useUnfinishedPurchases();
	return null;
}

/** Runs what the phone's own services need while someone is signed in, and clears up after. */
export function AccountWatchers(): ReactNode {
	const userId = useAppSelector(({ session }) =>
		session.status === 'signed-in' ? session.me?.user.id : undefined,
	);
	const lastUserId = useRef(userId);
	useStorageKeeping();

	useEffect(() => {
		// Giving up the token fails offline, by which time the reminders are gone all the same.
		if (lastUserId.current && !userId) notifier.forget().catch(() => undefined);
		lastUserId.current = userId;
	}, [userId]);

	return userId ? <WhileSignedIn key={userId} /> : null;
}
