import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LetterScreen } from '@/components/letters/letter-screen';

export default function LetterRoute(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	return <LetterScreen key={id} id={id} />;
}
