import sharp, { type Sharp } from 'sharp';

import type { TestFile } from './journal';

/** A drawn landscape: sky above and ground below, so that a test can tell which way is up. */
export function landscape(width = 1200, height = 900, sky = '#8fc1e8'): Sharp {
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 90" width="${width}" height="${height}" preserveAspectRatio="none">
		<rect width="120" height="90" fill="${sky}"/><circle cx="86" cy="28" r="11" fill="#fff3c4"/>
		<path d="M0 58Q30 36 62 56T120 50V90H0Z" fill="#5d8f62"/>
		<path d="M0 74Q44 56 120 72V90H0Z" fill="#35633f"/></svg>`;
	return sharp(Buffer.from(svg));
}

export function fileOf(name: string, mimeType: string, content: Buffer | string): TestFile {
	return { name, mimeType, buffer: Buffer.from(content) };
}

export async function jpegFile(image: Sharp = landscape()): Promise<TestFile> {
	return fileOf('photo.jpg', 'image/jpeg', await image.jpeg().toBuffer());
}
