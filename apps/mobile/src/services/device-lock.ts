import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { duringSystemDialog } from '@/services/app-presence';

/** Asks for biometrics or the passcode. A phone that has neither lets its holder in. */
export async function passDeviceLock(promptMessage: string): Promise<boolean> {
	if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
	const { success } = await duringSystemDialog(() => authenticateAsync({ promptMessage }));
	return success;
}
