export type Random = () => number;

/** The Park-Miller generator, so that every run writes the same sample data. */
export function seededRandom(seed = 20_270_101): Random {
	let state = seed;
	return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}
