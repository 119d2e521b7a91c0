import type { Step } from './step';

export const events: Step = () => Promise.resolve();
