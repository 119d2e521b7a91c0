// The benchmark's baseline: the libraries that the journal opens with, started and given no work.
import '@/global.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { configureStore } from '@reduxjs/toolkit';
import axios from 'axios';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import * as z from 'zod';

import { FONTS } from '@/constants/fonts';

// The journal's files come through its service worker, so these do too.
void navigator.serviceWorker.register('/app/service-worker.js', { scope: '/' });

const store = configureStore({ reducer: () => null });

export default function RootLayout(): ReactNode {
	const [isReady, setIsReady] = useState(false);
	useFonts(FONTS);
	useEffect(() => NetInfo.addEventListener(() => undefined), []);
	useEffect(() => {
		void AsyncStorage.getItem('nothing').then((stored) => {
			void axios.get('/health').catch(() => undefined);
			setIsReady(z.null().safeParse(stored).success);
		});
	}, []);
	return (
		<Provider store={store}>
			<GestureHandlerRootView style={{ flex: 1 }}>
				<HeroUINativeProviderRaw>
					{isReady && <Stack screenOptions={{ headerShown: false }} />}
				</HeroUINativeProviderRaw>
			</GestureHandlerRootView>
		</Provider>
	);
}
