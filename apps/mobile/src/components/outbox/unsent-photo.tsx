import type { Photo } from '@journal/core';
import type { ReactNode } from 'react';
import { Image } from 'react-native';

import { usePhotoUri } from '@/hooks/photos/use-photo-uri';

interface Props {
	readonly photo: Photo;
	readonly label: string;
}

export function UnsentPhoto({ photo, label }: Props): ReactNode {
	const uri = usePhotoUri(photo.thumbnailUrl);
	return <Image source={{ uri }} alt={label} className="size-20 rounded-xl bg-default" />;
}
