import type { Step } from './step';

export const premium: Step = () => Promise.resolve();
