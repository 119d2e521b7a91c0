import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/ui/backdrop';
import { IconButton } from '@/components/ui/icon-button';
import { KeyboardAvoidingView } from '@/components/ui/keyboard';
import { Overlay } from '@/components/ui/overlay';
import { SheetExitHost, useSheetExit } from '@/components/ui/sheet-exit';
import { Text } from '@/components/ui/text';
import { COLUMN_WIDTH } from '@/constants/layout';
import { useThemeColours } from '@/hooks/use-theme-colours';
import { onSystemDialog } from '@/services/app-presence';

interface Props {
	readonly isOpen: boolean;
	/** May ask first and leave the sheet open. */
	readonly onClose: () => void;
	readonly title: string;
	readonly children: ReactNode;
}

function OpenSheet({ onClose, title, children }: Omit<Props, 'isOpen'>): ReactNode {
	const colours = useThemeColours();
	const insets = useSafeAreaInsets();
	const sheet = useRef<BottomSheet>(null);
	const exit = useSheetExit();
	const [dismissals, setDismissals] = useState(0);
	const [isUnderDialog, setIsUnderDialog] = useState(false);

	useEffect(() => onSystemDialog(setIsUnderDialog), []);

	// The page's keyboard would cover the sheet. A browser moves the focus by itself.
	useLayoutEffect(() => {
		if (process.env.EXPO_OS !== 'web') Keyboard.dismiss();
	}, []);

	// Still mounted after being dragged away: the owner kept it open, so it comes back.
	useEffect(() => {
		if (dismissals > 0) sheet.current?.expand();
	}, [dismissals]);

	return (
		<Overlay label={title} onDismiss={onClose} isUnderDialog={isUnderDialog}>
			<SheetExitHost>
				<Backdrop onPress={onClose} />
				<KeyboardAvoidingView
					behavior="padding"
					pointerEvents="box-none"
					style={{ flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' }}
				>
					<View pointerEvents="box-none" className="sheet-stage flex-1">
						<BottomSheet
							ref={sheet}
							accessible={false}
							accessibilityRole="none"
							accessibilityLabel={null}
							enablePanDownToClose
							activeOffsetY={[-12, 12]}
							topInset={insets.top + 16}
							handleComponent={Handle}
							backgroundComponent={null}
							style={{
								backgroundColor: colours.surface,
								borderTopLeftRadius: 24,
								borderTopRightRadius: 24,
							}}
							onChange={exit.onChange}
							onClose={() => {
								onClose();
								setDismissals((count) => count + 1);
							}}
						>
							<BottomSheetScrollView
								keyboardShouldPersistTaps="handled"
								onLayout={exit.onLayout}
							>
								<View
									className="gap-4 px-5"
									style={{ paddingBottom: insets.bottom + 24 }}
								>
									<View className="-mr-2 flex-row items-center gap-2">
										<Text role="heading" variant="title" className="flex-1">
											{title}
										</Text>
										<IconButton icon={X} label="Close" onPress={onClose} />
									</View>
									{children}
								</View>
							</BottomSheetScrollView>
						</BottomSheet>
					</View>
				</KeyboardAvoidingView>
			</SheetExitHost>
		</Overlay>
	);
}

function Handle(): ReactNode {
	return <View className="my-2.5 h-1 w-9 self-center rounded-full bg-border" />;
}

export function Sheet({ isOpen, ...rest }: Props): ReactNode {
	return isOpen ? <OpenSheet {...rest} /> : null;
}
