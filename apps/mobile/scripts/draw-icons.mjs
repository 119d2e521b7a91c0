// Renders every icon from assets/mark.svg. Run it after changing the mark.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const asset = (name) => fileURLToPath(new URL(`../assets/${name}`, import.meta.url));
const mark = await readFile(asset('mark.svg'), 'utf8');
const recolour = (creator, joiner) =>
	mark.replaceAll('#b04a2a', creator).replaceAll('#4744b5', joiner);
const dark = recolour('#ee9273', '#a5a4f6');
const white = recolour('#ffffff', '#ffffff');

const WEB = '../public/icons';

// `share` is the mark's part of the width. Android crops an adaptive icon to its middle 61%.
const ICONS = [
	{ name: 'icon', svg: mark, size: 1024, share: 0.68, ground: '#f5f5f5' },
	{ name: 'icon-dark', svg: dark, size: 1024, share: 0.68 },
	{ name: 'adaptive-icon', svg: mark, size: 1024, share: 0.48 },
	{ name: 'adaptive-icon-mono', svg: white, size: 1024, share: 0.48 },
	{ name: 'notification-icon', svg: white, size: 96, share: 0.92 },
	{ name: 'splash', svg: mark, size: 512, share: 1 },
	{ name: 'splash-dark', svg: dark, size: 512, share: 1 },
	{ name: 'favicon', svg: mark, size: 48, share: 1 },
	{ name: `${WEB}/icon-192`, svg: mark, size: 192, share: 0.68, ground: '#f5f5f5' },
	{ name: `${WEB}/icon-512`, svg: mark, size: 512, share: 0.68, ground: '#f5f5f5' },
	{ name: `${WEB}/maskable`, svg: mark, size: 512, share: 0.56, ground: '#f5f5f5' },
	{ name: `${WEB}/apple-touch-icon`, svg: mark, size: 180, share: 0.68, ground: '#f5f5f5' },
	{ name: `${WEB}/badge`, svg: white, size: 96, share: 0.92 },
];

for (const { name, svg, size, share, ground } of ICONS) {
	const box = 100 / share;
	const viewBox = [50 - box / 2, 50 - box / 2, box, box].join(' ');
	const framed = svg.replace(
		/viewBox="[^"]*"/,
		`viewBox="${viewBox}" width="${size}" height="${size}"`,
	);
	const image = sharp(Buffer.from(framed));
	await (ground ? image.flatten({ background: ground }) : image)
		.png({ compressionLevel: 9 })
		.toFile(asset(`${name}.png`));
}
