import type { NoticeTarget, ReminderChoices } from '@journal/core';

import type { Context, Viewer } from '../context';

export interface DueReminder {
	/** A browser gets each key once. */
	readonly key: string;
	/** A fixed sentence, as for a notice. */
	readonly text: string;
	readonly target: NoticeTarget;
}

export interface ReminderRule {
	/** The "HH:mm" at which it rings in the reader's zone, or null where it is off. */
	timeOf(choices: ReminderChoices): string | null;
	/** What to say today. It is asked again before each try, so it can change its mind. */
	due(ctx: Context, viewer: Viewer, when: { today: string; at: Date }): Promise<DueReminder[]>;
}
