import type { Clock } from '@/services/device-services';

export interface TestClock extends Clock {
	zone: string;
	/** Jumps to the next timer and runs it. False if none is due by `limit`. */
	runNext(limit?: number): boolean;
	setNow(instant: number): void;
}

/** A clock that moves only when it is told to. It starts where the test server's does. */
export function createTestClock(): TestClock {
	const timers = new Set<{ at: number; task: () => void }>();
	let now = Date.parse('2027-03-10T12:00:00Z');
	const clock: TestClock = {
		zone: 'UTC',
		now: () => now,
		timeZone: () => clock.zone,
		setNow: (instant) => void (now = instant),
		after(ms, task) {
			const timer = { at: now + ms, task };
			timers.add(timer);
			return () => timers.delete(timer);
		},
		runNext(limit = Infinity) {
			const [next] = [...timers].sort((a, b) => a.at - b.at);
			if (!next || next.at > limit) return false;
			timers.delete(next);
			now = Math.max(now, next.at);
			next.task();
			return true;
		},
	};
	return clock;
}
