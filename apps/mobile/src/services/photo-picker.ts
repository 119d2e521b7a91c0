import { fileKind, LIMITS, type PhotoFault, photoFault } from '@journal/core';
import {
	type ImagePickerAsset,
	launchImageLibraryAsync,
	UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { duringSystemDialog } from '@/services/app-presence';
import type { PickedPhoto } from '@/services/device-services';
import { dropPicked, readPicked, toJpeg, uriOfBytes } from '@/services/photo-decoder';

const JPEG_QUALITY = 0.85;

/** The system's picker hands over only what is chosen, so it needs no permission. Cancelling chooses nothing. */
export function choosePhotos(limit: number): Promise<ImagePickerAsset[] | PhotoFault> {
	return duringSystemDialog(async () => {
		try {
			const { assets } = await launchImageLibraryAsync({
				mediaTypes: ['images'],
				allowsMultipleSelection: limit > 1,
				selectionLimit: limit,
				orderedSelection: true,
				// The original file, which is compressed once, here.
				quality: 1,
				preferredAssetRepresentationMode:
					UIImagePickerPreferredAssetRepresentationMode.Current,
			});
			return assets ?? [];
		} catch {
			// A browser's picker fails on a file of another kind, and a phone's on a photo in the cloud.
			return Platform.OS === 'web' ? 'foreign' : 'unfetched';
		}
	});
}

type Source = Pick<ImagePickerAsset, 'uri' | 'width' | 'height' | 'fileSize'>;

async function checkAndConvert(asset: Source): Promise<PickedPhoto | PhotoFault> {
	if ((asset.fileSize ?? 0) > LIMITS.photoBytes) return 'heavy';
	const bytes = await readPicked(asset.uri);
	const undecodable = Platform.OS === 'web' && fileKind(bytes) === 'heic' ? 'heic' : 'damaged';
	return photoFault(bytes, asset) ?? toJpeg(asset.uri, JPEG_QUALITY).catch(() => undecodable);
}

/** A chosen file as the JPEG that the journal keeps, or what is wrong with it. */
export async function preparePhoto(asset: Source): Promise<PickedPhoto | PhotoFault> {
	try {
		return await checkAndConvert(asset);
	} finally {
		dropPicked(asset.uri);
	}
}

/** The same for a photo out of an archive, whose size only its own header tells. */
export async function preparePhotoBytes(bytes: Uint8Array): Promise<PickedPhoto | PhotoFault> {
	return preparePhoto({ uri: uriOfBytes(bytes), width: 0, height: 0 });
}
