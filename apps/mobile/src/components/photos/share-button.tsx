import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { InlineError } from '@/components/ui/inline-error';
import { usePhotoUri } from '@/hooks/photos/use-photo-uri';
import { useAttempt } from '@/hooks/use-attempt';
import { sharePhoto } from '@/services/share-photo';

/** It waits until the device has the whole photo. */
export function ShareButton({ path }: { readonly path: string }): ReactNode {
	const uri = usePhotoUri(path, 'full');
	const { run, error } = useAttempt();
	return (
		<View className="max-w-1/2 items-end gap-1">
			<IconButton
				icon={Share}
				label="Save or share"
				variant="soft"
				isDisabled={!uri}
				onPress={() => uri && void run(() => sharePhoto(uri))}
			/>
			<InlineError message={error && 'Couldn’t share this photo.'} />
		</View>
	);
}
