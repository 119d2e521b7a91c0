import type { Feature } from '../feature';

export const eventsFeature: Feature = {};
