import type { PhotoSize } from '@journal/core';
import { useEffect, useState } from 'react';

import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import type { Cancel } from '@/services/device-services';

/** A list reuses its rows. A photo that flies past in less time than this is not read at all. */
const PASSING_MS = 150;

/** An address that an image can show, once the device has the photo. Sent or not, online or not. */
export function usePhotoUri(path: string, size: PhotoSize): string | undefined {
	const runtime = useRuntime();
	const isSignedIn = useAppSelector(({ session }) => session.status === 'signed-in');
	// A photo that could not be fetched is asked for again when the connection changes.
	const isOffline = useAppSelector(({ session }) => session.isOffline);
	const [loaded, setLoaded] = useState<{ path: string; uri: string }>();
	const [firstPath] = useState(path);

	useEffect(() => {
		if (!isSignedIn) return undefined;
		const { photos } = runtime.account();
		const load = (): Cancel =>
			photos.load({ path, size, onReady: (uri) => setLoaded({ path, uri }) });
		if (path === firstPath) return load();
		let cancel = runtime.services.clock.after(PASSING_MS, () => (cancel = load()));
		return () => cancel();
	}, [runtime, isSignedIn, isOffline, path, firstPath, size]);

	return loaded?.path === path ? loaded.uri : undefined;
}
