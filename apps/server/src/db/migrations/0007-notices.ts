import type { Step } from './step';

export const notices: Step = () => Promise.resolve();
