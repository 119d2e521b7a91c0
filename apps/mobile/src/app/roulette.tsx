import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RouletteScreen } from '@/components/events/roulette/roulette-screen';

export default function RouletteRoute(): ReactNode {
	const { event } = useLocalSearchParams<{ event?: string }>();
	return <RouletteScreen key={event} eventId={event} />;
}
