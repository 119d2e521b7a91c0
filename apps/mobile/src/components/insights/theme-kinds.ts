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

/** Opens the entries behind a theme or, without one, behind the partner's week. */
export function openEvidence({ id }: Insight, theme?: Theme): void {
	const ofTheme = theme && { theme: theme.label, kind: theme.kind };
	router.push({ pathname: '/insight/[id]', params: { id, ...ofTheme } });
}
