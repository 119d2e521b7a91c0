import { type ReactNode, useState } from 'react';

import { JoinForm } from '@/components/circles/join-form';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

export function JoinCard(): ReactNode {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<Card className="flex-row items-center gap-3 p-5">
			<Text variant="heading" className="flex-1">
				My partner has a code
			</Text>
			<Button variant="secondary" label="Join" onPress={() => setIsOpen(true)} />
			<Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Join their circle">
				<JoinForm />
			</Sheet>
		</Card>
	);
}
