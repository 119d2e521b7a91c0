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
	/** The day on which the journal began. */
	readonly began?: string;
}

/** What a feature adds to the Timeline and to Day Detail. */
export interface DaySource<Brief, Detail> {
	/** What `daysOf` needs of everything in the window. Things outside it do no harm. */
	inWindow(scope: DayScope, window: DayWindow): Promise<Brief[]>;
	onDay(scope: DayScope, dayKey: string): Promise<Detail[]>;
}
