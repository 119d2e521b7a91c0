import { Image } from 'expo-image';

/** Removes every photo that was kept for showing offline. */
export async function forgetPhotos(): Promise<void> {
	await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
