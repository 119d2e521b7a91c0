import type { PhotoFile } from '@journal/core';
import type { ReactNode } from 'react';
import { Image } from 'react-native';

import { usePhotoUri } from '@/hooks/photos/use-photo-uri';

interface Props {
	readonly photo: PhotoFile;
	readonly label: string;
}

export function UnsentPhoto({ photo, label }: Props): ReactNode {
	const uri = usePhotoUri(photo.path, 'thumb');
	return <Image source={{ uri }} alt={label} className="size-20 rounded-xl bg-default" />;
}
