import type { Feature } from '../feature';

export const noticesFeature: Feature = {};
