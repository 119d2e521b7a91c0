import { Tabs } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';

function TabBar(): ReactNode {
	return (
		<Animated.View>
			<BookOpen />
		</Animated.View>
	);
}

export default function TabsLayout(): ReactNode {
	return <Tabs screenOptions={{ headerShown: false }} tabBar={TabBar} />;
}
