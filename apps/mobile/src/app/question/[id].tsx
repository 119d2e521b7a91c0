import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RevealScreen } from '@/components/reveals/reveal-screen';

export default function QuestionRoute(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	return <RevealScreen key={id} kind="question" id={id} />;
}
