import type { Notice } from '@journal/core';

import type { Env } from '../config';
import type { Log } from '../log';

export interface Notifier {
	readonly recorded: { userId: string; notice: Notice }[];
}

export function createNotifier(_env: Env, _log: Log): Notifier {
	return { recorded: [] };
}
