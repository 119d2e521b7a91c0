import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RouletteScreen } from '@/components/events/roulette/roulette-screen';

export default function RouletteRoute(): ReactNode {
	const { event, spin } = useLocalSearchParams<{ event?: string; spin?: string }>();
	return <RouletteScreen key={spin ?? event} eventId={event} spinId={spin} />;
}
