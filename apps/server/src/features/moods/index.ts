import type { Feature } from '../feature';

export const moodsFeature: Feature = {};
