import BottomSheet from '@gorhom/bottom-sheet';
import { Button } from 'heroui-native/button';
import { Input } from 'heroui-native/input';
import type { ReactNode } from 'react';

/** Libraries that the journal ships too, but has no use for on opening. */
export default function Unopened(): ReactNode {
	return (
		<BottomSheet>
			<Input />
			<Button>Nothing</Button>
		</BottomSheet>
	);
}
