/** A browser has no device lock to ask for. */
export function passDeviceLock(_promptMessage: string): Promise<boolean> {
	return Promise.resolve(true);
}
