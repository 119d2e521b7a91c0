import { duringSystemDialog } from '@/services/app-presence';

const NAME = 'photo.jpg';

/** Most desktop browsers have no share sheet for files, so there the photo is downloaded. */
export async function sharePhoto(uri: string): Promise<void> {
	const files = [new File([await (await fetch(uri)).blob()], NAME, { type: 'image/jpeg' })];
	if (!navigator.canShare?.({ files })) {
		Object.assign(document.createElement('a'), { href: uri, download: NAME }).click();
		return;
	}
	await duringSystemDialog(() => navigator.share({ files })).catch((error: unknown) => {
		const isCancelled = error instanceof DOMException && error.name === 'AbortError';
		if (!isCancelled) throw error;
	});
}
