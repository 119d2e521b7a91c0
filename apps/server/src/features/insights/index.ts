import type { Feature } from '../feature';

export const insightsFeature: Feature = {};
