import { z } from 'zod';

import { usePreference } from '@/hooks/use-preference';

const stepsSchema = z.array(z.enum(['start', 'question']));
export type FirstStep = z.infer<typeof stepsSchema>[number];

export const FIRST_STEPS = stepsSchema.element.options;
const NONE: FirstStep[] = [];

/** What is still on offer to a new couple. Only a device that was there before they paired has any. */
export function useFirstSteps(): readonly [FirstStep[], (steps: FirstStep[]) => void] {
	return usePreference('first-steps', stepsSchema, NONE);
}
