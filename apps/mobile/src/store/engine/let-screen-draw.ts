import type { Clock } from '@/services/device-services';

/** For long work to await now and then, so that taps and saves have their turn too. */
export function letScreenDraw(clock: Clock): Promise<void> {
	return new Promise((resume) => clock.after(0, resume));
}
