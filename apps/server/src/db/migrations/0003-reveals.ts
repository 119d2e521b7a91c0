import type { Step } from './step';

export const reveals: Step = () => Promise.resolve();
