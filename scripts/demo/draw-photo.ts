import sharp from 'sharp';

const WIDTH = 1200;
const HEIGHT = 900;

/** The sky's top and bottom, the sun, then the land from far to near. */
const SCENES = {
	sunset: ['#5b4b8a', '#f6b17a', '#fff1c9', '#b5677d', '#7a4a72', '#3d2c52'],
	hills: ['#8ec5e8', '#e9f4ee', '#fffbe6', '#a3c4a0', '#6fa075', '#3f7355'],
	sea: ['#7fb6dd', '#fbe9d0', '#ffffff', '#5c9fc4', '#3b7fae', '#ecd9b0'],
	night: ['#0f1535', '#3a4a86', '#f3f0dc', '#2a3565', '#1c244b', '#10152f'],
	mist: ['#b9c4cf', '#f1ede6', '#fffdf7', '#aab4b8', '#7f8f93', '#4f6064'],
} as const;

export type Scene = keyof typeof SCENES;

function ridge(level: number, height: number, random: () => number): string {
	const [slow, fast] = [random() * 7, random() * 7];
	const points = Array.from({ length: WIDTH / 10 + 1 }, (_, step) => {
		const rise = Math.sin(step / 19 + slow) + 0.35 * Math.sin(step / 7 + fast);
		return `${step * 10},${level + rise * height}`;
	});
	return `0,${HEIGHT} ${points.join(' ')} ${WIDTH},${HEIGHT}`;
}

/** A drawn landscape that stands in for a photo. */
export function drawPhoto(scene: Scene, random: () => number): Promise<Buffer> {
	const [top, bottom, sun, ...land] = SCENES[scene];
	const sunAt = `cx="${250 + random() * 700}" cy="${240 + random() * 160}"`;
	const layers = land.map((fill, index) => {
		const points = ridge(520 + index * 115, scene === 'sea' ? index * 9 : 48, random);
		return `<polygon fill="${fill}" points="${points}"/>`;
	});
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
		<linearGradient id="sky" x2="0" y2="0.7">
			<stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/>
		</linearGradient>
		<rect width="100%" height="100%" fill="url(#sky)"/>
		<circle ${sunAt} r="130" fill="${sun}" opacity="0.18"/>
		<circle ${sunAt} r="70" fill="${sun}"/>
		${layers.join('')}
	</svg>`;
	return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
