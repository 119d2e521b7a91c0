import type { Step } from './step';

export const insights: Step = () => Promise.resolve();
