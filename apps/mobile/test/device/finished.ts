import type { TestDevice } from './test-device';

/** Lets the device's time pass until the work is over. */
export async function finished<Result>(device: TestDevice, work: Promise<Result>): Promise<Result> {
	let isOver = false;
	void Promise.allSettled([work]).then(() => (isOver = true));
	while (!isOver) await device.settle(1);
	return work;
}
