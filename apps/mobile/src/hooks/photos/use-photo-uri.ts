import type { PhotoSize } from '@journal/core';
import { useEffect, useState } from 'react';

import { useAppSelector, useRuntime } from '@/hooks/use-runtime';

/** An address that an image can show, once the device has the photo. Sent or not, online or not. */
export function usePhotoUri(path: string, size: PhotoSize): string | undefined {
	const runtime = useRuntime();
	const isSignedIn = useAppSelector(({ session }) => session.status === 'signed-in');
	// A photo that could not be fetched is asked for again when the connection changes.
	const isOffline = useAppSelector(({ session }) => session.isOffline);
	const [loaded, setLoaded] = useState<{ path: string; uri: string }>();

	useEffect(() => {
		if (!isSignedIn) return undefined;
		return runtime
			.account()
			.photos.load({ path, size, onReady: (uri) => setLoaded({ path, uri }) });
	}, [runtime, isSignedIn, isOffline, path, size]);

	return loaded?.path === path ? loaded.uri : undefined;
}
