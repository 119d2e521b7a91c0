import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { ToastContext } from '@/hooks/use-toast';

const READING_MS = { least: 2500, perCharacter: 50 };

/** Shows what `useToast` says, at the top, where no keyboard or tab bar hides it. */
export function ToastHost({ children }: { readonly children: ReactNode }): ReactNode {
	const { top } = useSafeAreaInsets();
	const [shown, setShown] = useState<{ message: string } | null>(null);
	const toast = useCallback((message: string) => setShown({ message }), []);
	useAnnouncement(shown?.message);

	useEffect(() => {
		if (!shown) return;
		const duration = READING_MS.least + shown.message.length * READING_MS.perCharacter;
		const timer = setTimeout(() => setShown(null), duration);
		return () => clearTimeout(timer);
	}, [shown]);

	return (
		<ToastContext value={toast}>
			{children}
			{shown && (
				<View
					pointerEvents="none"
					className="absolute inset-x-4 items-center"
					style={{ top: top + 8 }}
				>
					<View className="rounded-3xl bg-accent px-5 py-3 shadow-lg">
						<Text role="alert" variant="label" tone="inverse" className="text-center">
							{shown.message}
						</Text>
					</View>
				</View>
			)}
		</ToastContext>
	);
}
