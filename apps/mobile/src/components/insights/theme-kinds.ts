import type { Insight, Theme } from '@journal/core';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import Repeat from 'lucide-react-native/icons/repeat';
import Sun from 'lucide-react-native/icons/sun';

export const THEME_ICONS: Record<Theme['kind'], LucideIcon> = {
	lifts: Sun,
	drains: Cloud,
	recurring: Repeat,
};

export function openTheme({ id }: Insight, { label }: Theme): void {
	router.push({ pathname: '/insight/[id]', params: { id, theme: label } });
}
