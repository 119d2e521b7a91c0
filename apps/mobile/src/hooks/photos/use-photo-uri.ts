import { useEffect, useState } from 'react';

import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { keptFileOf } from '@/store/photos/kept-photos';

/** An address that an image can load, for a photo's `url` or `thumbnailUrl`, sent or not. */
export function usePhotoUri(link: string | null | undefined): string | undefined {
	const { photoFiles } = useRuntime().services;
	const server = useAppSelector(({ session }) => session.server);
	const file = link ? keptFileOf(link) : undefined;
	const [kept, setKept] = useState<{ file: string; uri: string | null }>();

	useEffect(() => {
		if (file === undefined) return undefined;
		let isCurrent = true;
		void photoFiles
			.uriOf(file)
			.catch(() => null)
			.then((uri) => isCurrent && setKept({ file, uri }));
		return () => {
			isCurrent = false;
		};
	}, [photoFiles, file]);

	if (file === undefined) return link ? server + link : undefined;
	return (kept?.file === file && kept.uri) || undefined;
}
