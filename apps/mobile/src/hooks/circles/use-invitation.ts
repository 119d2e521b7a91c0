import { useAppSelector } from '@/hooks/use-runtime';
import type { Invitation } from '@/utils/invitation';

/** The invitation that was opened on this device, if it is for this server and someone else's. */
export function useInvitation(): Invitation | null {
	return useAppSelector(({ session: { invitation, server, me } }) =>
		invitation?.server === server && invitation.code !== me?.pairCode?.code ? invitation : null,
	);
}
