import { type ReactNode, useCallback, useRef, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { Backdrop } from '@/components/ui/backdrop';
import { Button } from '@/components/ui/button';
import { Overlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { type Confirmation, ConfirmContext } from '@/hooks/use-confirm';

/** Shows the dialogs that `useConfirm` asks for. */
export function ConfirmHost({ children }: { readonly children: ReactNode }): ReactNode {
	const [asked, setAsked] = useState<Confirmation | null>(null);
	const reply = useRef<(isConfirmed: boolean) => void>(undefined);

	const confirm = useCallback((confirmation: Confirmation) => {
		reply.current?.(false);
		Keyboard.dismiss();
		setAsked(confirmation);
		return new Promise<boolean>((resolve) => (reply.current = resolve));
	}, []);

	function answer(isConfirmed: boolean): void {
		setAsked(null);
		reply.current?.(isConfirmed);
	}
	const cancel = (): void => answer(false);

	return (
		<ConfirmContext value={confirm}>
			{children}
			{asked && (
				<Overlay label={asked.title} onDismiss={cancel}>
					<Backdrop onPress={cancel} />
					<View
						pointerEvents="box-none"
						className="flex-1 items-center justify-center px-5 py-16"
					>
						<ScrollView
							className="w-full max-w-90 grow-0 rounded-3xl bg-surface"
							contentContainerClassName="gap-2 p-6"
						>
							<Text
								role="heading"
								variant="title"
								className="text-[24px] leading-[30px]"
							>
								{asked.title}
							</Text>
							{asked.message ? <Text tone="muted">{asked.message}</Text> : null}
							<View className="mt-4 flex-col-reverse gap-2">
								<Button
									variant="secondary"
									label={asked.cancelLabel ?? 'Cancel'}
									onPress={cancel}
								/>
								<Button
									variant={asked.isDestructive ? 'danger' : 'primary'}
									label={asked.confirmLabel}
									onPress={() => answer(true)}
								/>
							</View>
						</ScrollView>
					</View>
				</Overlay>
			)}
		</ConfirmContext>
	);
}
