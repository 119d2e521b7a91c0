import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { duringSystemDialog } from '@/services/app-presence';

/** Asks for biometrics or the passcode. A phone that has neither lets its holder in. */
export async function passDeviceLock(promptMessage: string): Promise<boolean> {
	if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
	const { success } = await duringSystemDialog(() => authenticateAsync({ promptMessage }));
	return success;
}

/** For a lock that can stop working. */
export interface LockRepair {
	/** The next asking sets the lock up again. */
	forgetCredential(): void;
	/** Lets the holder in for a few minutes. Call it only once they have proved who they are. */
	waive(): void;
}

/** A phone's own lock falls back on its passcode. */
export const lockRepair: LockRepair | null = null;
