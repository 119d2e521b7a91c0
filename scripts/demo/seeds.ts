import type { Seed } from './seed';
import { seedDates } from './seed-dates';
import { seedEntries } from './seed-entries';
import { seedLetters } from './seed-letters';
import { seedMoods } from './seed-moods';
import { seedReplies } from './seed-replies';
import { seedReveals } from './seed-reveals';

/** Run in this order, each starting at the present. The jobs that are due run after the last. */
export const SEEDS: readonly Seed[] = [
	seedEntries,
	seedMoods,
	seedDates,
	seedLetters,
	seedReveals,
	seedReplies,
];
