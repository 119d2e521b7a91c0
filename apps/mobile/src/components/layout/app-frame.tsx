import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConfirmHost } from '@/components/ui/confirm-host';
import { KeyboardHost } from '@/components/ui/keyboard';
import { SheetExitHost } from '@/components/ui/sheet-exit';
import { TapShield } from '@/components/ui/tap-shield';
import { ToastHost } from '@/components/ui/toast-host';
import { COLUMN_WIDTH } from '@/constants/layout';
import { ThemeProvider } from '@/providers/theme-provider';

const HERO_CONFIG = { devInfo: { stylingPrinciples: false } };

/** All that the design system needs around it, and a phone-wide column in a wide window. */
export function AppFrame({ children }: { readonly children: ReactNode }): ReactNode {
	return (
		<GestureHandlerRootView style={{ flex: 1 }}>
			<KeyboardHost>
				<HeroUINativeProviderRaw config={HERO_CONFIG}>
					<ThemeProvider>
						<View className="flex-1 bg-background">
							<SheetExitHost>
								<View
									className="w-full flex-1 self-center web:outline web:outline-border"
									style={{ maxWidth: COLUMN_WIDTH }}
								>
									<ToastHost>
										<ConfirmHost>{children}</ConfirmHost>
									</ToastHost>
								</View>
							</SheetExitHost>
							<TapShield />
						</View>
					</ThemeProvider>
				</HeroUINativeProviderRaw>
			</KeyboardHost>
		</GestureHandlerRootView>
	);
}
