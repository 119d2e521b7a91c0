import type { Feature } from '../feature';

export const premiumFeature: Feature = {};
