import { Tabs } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { type Tab, TabBar } from '@/components/layout/tab-bar';
import { useTogetherBadge } from '@/hooks/reveals/use-together-badge';

export default function TabsLayout(): ReactNode {
	const { count, pane } = useTogetherBadge();
	const tabs: Tab[] = [
		{ name: 'index', title: 'Timeline', icon: BookOpen },
		{ name: 'together', title: 'Together', icon: HeartHandshake, count },
		{ name: 'mood', title: 'Mood', icon: Smile },
		{ name: 'insights', title: 'Insights', icon: Sparkles },
		{ name: 'private', title: 'Just for me', icon: LockKeyhole },
	];
	return (
		<Tabs
			screenOptions={{ headerShown: false }}
			tabBar={({ state, navigation }) => (
				<TabBar
					tabs={tabs}
					active={state.routes[state.index]?.name}
					onSelect={(name) => {
						// A tab that is already open hears of the press, and can return to its top.
						const target = state.routes.find((route) => route.name === name)?.key;
						navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
						navigation.navigate(
							name,
							name === 'together' && pane ? { tab: pane } : undefined,
						);
					}}
				/>
			)}
		/>
	);
}
