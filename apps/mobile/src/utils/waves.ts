export const WAVE_BOX = { width: 360, height: 100 } as const;

/** A number from 0 to 1 that is the same for the same text, on both phones. */
export function chance(text: string): number {
	let hash = 2166136261;
	for (const character of text) hash = Math.imul(hash ^ character.charCodeAt(0), 16777619);
	return (Math.imul(hash ^ (hash >>> 15), 2246822507) >>> 0) / 2 ** 32;
}

/** An SVG path that fills the box below a soft wave around the height `level`. */
export function wavePath(seed: string, level: number): string {
	const { width, height } = WAVE_BOX;
	const swell = 5 + chance(`swell ${level} ${seed}`) * 6;
	const phase = chance(`phase ${level} ${seed}`) * 2 * Math.PI;
	const crests = 0.8 + chance(`crests ${level} ${seed}`) * 0.9;
	const points = Array.from({ length: width / 6 + 1 }, (_, index) => {
		const x = index * 6;
		const y = level + swell * Math.sin(phase + (x / width) * crests * 2 * Math.PI);
		return `${x} ${y.toFixed(2)}`;
	});
	return `M0 ${height}L${points.join('L')}L${width} ${height}Z`;
}
