import type { Me } from '@journal/core';

import { step, type Healer } from '@/store/engine/healing/healer';
import { unknownCircles } from '@/store/engine/healing/known-circles';
import { nameSteps } from '@/store/settings/setting-healing';

import { circleLeave } from './circle-leave';

export const meHealer: Healer<Me> = {
	repair(held, served, healing) {
		if (!held || !served) return {};
		const { leftIds, isSending } = healing;
		const steps = nameSteps(held, served, healing);
		const circleId = served.circle?.id ?? '';
		if (leftIds.has(circleId)) {
			const leave = step(circleLeave, { circleId }, { label: 'Circles left' });
			return { keep: held, steps: isSending ? steps : [...steps, leave] };
		}
		// The partner left it. Only their device can say so again, and until then nothing is sent there.
		const isReopened = held.pastCircles.some(({ id }) => id === circleId);
		return isReopened || unknownCircles(served, held).length > 0
			? { keep: held, steps }
			: { steps };
	},
};
