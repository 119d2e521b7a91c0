import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { counted } from '@/utils/wording';

interface Props {
	readonly count: number;
	readonly onUnlock: () => void;
}

export function LockedCard({ count, onUnlock }: Props): ReactNode {
	return (
		<Card className="gap-3">
			<Text variant="heading">
				{count === 1
					? 'A private entry'
					: counted(count, 'private entry', 'private entries')}
			</Text>
			<Button
				label="Unlock"
				icon={LockKeyhole}
				variant="secondary"
				size="sm"
				onPress={onUnlock}
			/>
		</Card>
	);
}
