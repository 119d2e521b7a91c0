import type { Feature } from '../feature';

export const revealsFeature: Feature = {};
