/** Each partner's colour as a background: full, and as a tint that text can stand on. */
export const SOLID_GROUND = { creator: 'bg-creator', joiner: 'bg-joiner' } as const;
export const SOFT_GROUND = { creator: 'bg-creator-soft', joiner: 'bg-joiner-soft' } as const;
