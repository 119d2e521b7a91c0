import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EventScreen } from '@/components/events/event-screen';

export default function EventRoute(): ReactNode {
	const { id, on, unsent } = useLocalSearchParams<{ id: string; on?: string; unsent?: string }>();
	return <EventScreen key={id} id={id} on={on} unsent={unsent} />;
}
