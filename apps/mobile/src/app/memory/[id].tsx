import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RevealScreen } from '@/components/reveals/reveal-screen';

export default function MemoryRoute(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	return <RevealScreen key={id} kind="memory" id={id} />;
}
