import type { Context, Viewer } from '../context';

export interface DayScope {
	readonly ctx: Context;
	readonly viewer: Viewer;
	/** A circle that the viewer may read. */
	readonly circleId: string;
}

/** The latest `days` days that hold anything, up to and including `until`. */
export interface DayWindow {
	readonly until: string;
	readonly days: number;
	/** When it is known that no earlier day is needed. */
	readonly from?: string;
}

/** What a feature adds to the Timeline and to Day Detail. */
export interface DaySource<Mark, Detail> {
	/** Every mark of each day in the window, in a stable order. Older ones do no harm. */
	marks(scope: DayScope, window: DayWindow): Promise<{ dayKey: string; mark: Mark }[]>;
	onDay(scope: DayScope, dayKey: string): Promise<Detail[]>;
}
