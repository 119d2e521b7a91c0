import { useDeviceLock } from '@/hooks/lock/use-device-lock';
import { useRuntime } from '@/hooks/use-runtime';
import { showCode } from '@/store/sealing/recovery-code';

/** For a screen outside Just for me: asks for the device's lock, and then shows the recovery code. */
export function useShowCode(): () => Promise<void> {
	const runtime = useRuntime();
	const { unlock } = useDeviceLock();
	return async () => {
		if (await unlock('Show your recovery code')) showCode(runtime);
	};
}
