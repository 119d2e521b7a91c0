import sharp, { type Sharp } from 'sharp';

import type { Person } from './test-server';

/** A sample picture: blue, with a red square in its top left corner. */
export function samplePicture(width = 120, height = 80): Sharp {
	const corner = {
		create: { width: 40, height: 40, channels: 3, background: '#ff0000' },
	} as const;
	return sharp({ create: { width, height, channels: 3, background: '#0000ff' } }).composite([
		{ input: corner, left: 0, top: 0 },
	]);
}

export async function uploadSample(person: Person): Promise<string> {
	const response = await person.upload(await samplePicture().jpeg().toBuffer());
	return response.json().path;
}
