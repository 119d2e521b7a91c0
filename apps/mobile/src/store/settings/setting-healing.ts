import { noticeTogglesSchema, type Me, type NoticeToggles, type RecordOf } from '@journal/core';

import { step, type Healer, type HealingContext, type Step } from '@/store/engine/healing/healer';

import { namePut, premiumSwitch, togglesPut } from './setting-repeats';

const how = { label: 'Settings' };

/** What the device holds was still so at the last change that it saw. */
function choiceOf({ userId, lost }: HealingContext) {
	return { userId, writtenAt: lost.until };
}

export function nameSteps({ user }: Me, served: Me, healing: HealingContext): Step[] {
	const { displayName } = user;
	const isLost = healing.isFirstLook && displayName && displayName !== served.user.displayName;
	return isLost ? [step(namePut, { ...choiceOf(healing), displayName }, how)] : [];
}

export const togglesHealer: Healer<NoticeToggles> = {
	repair(held, served, healing) {
		if (!held || !served) return {};
		const lost = noticeTogglesSchema.keyof().options.filter((one) => held[one] !== served[one]);
		if (lost.length === 0) return {};
		const toggles = Object.fromEntries(lost.map((one) => [one, held[one]]));
		return { steps: [step(togglesPut, { ...choiceOf(healing), toggles }, how)] };
	},
};

/** For the local switch. A store's receipt is reported again by the billing service itself. */
export const billingHealer: Healer<RecordOf<'billing'>> = {
	repair(held, served, healing) {
		if (!held || !served?.stores.includes('local')) return {};
		const { userId, me, isOpen } = healing;
		const [was, now] = [held.subscription, served.subscription];
		const wasOn = was?.store === 'local' && was.payerId === userId && now?.payerId !== userId;
		// Leaving also takes the partner's Premium away, and that is not turning it off.
		const wasOff =
			!was &&
			now?.store === 'local' &&
			(now.payerId === userId || isOpen(me.circle?.id ?? ''));
		if (!wasOn && !wasOff) return {};
		return { steps: [step(premiumSwitch, { ...choiceOf(healing), active: wasOn }, how)] };
	},
};
