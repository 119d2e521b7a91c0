export * from './edits';
export * from './milestones';
export * from './occasions';
export * from './occurrences';
export * from './plan-days';
export * from './roulette';
