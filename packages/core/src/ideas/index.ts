import { hashOf } from '../rules/reveals/prompt-ids';

import { AT_HOME } from './at-home';
import { GOING_OUT } from './going-out';
import type { Suggestion } from './suggestion';

export type { Suggestion };

/** Shuffled, alike on every device, so that the first few are of every kind. */
export const SUGGESTIONS: readonly Suggestion[] = [
	...AT_HOME.map((idea): Suggestion => ({ ...idea, setting: 'home' })),
	...GOING_OUT.map((idea): Suggestion => ({ ...idea, setting: 'out' })),
].sort((one, other) => hashOf(one.id) - hashOf(other.id));
