import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { Uniwind, useUniwind } from 'uniwind';

import { type ThemeColours, ThemeColoursContext } from '@/hooks/use-theme-colours';

function readColours(_theme: string): ThemeColours {
	const token = (name: string): string => String(Uniwind.getCSSVariable(`--color-${name}`));
	return {
		background: token('background'),
		surface: token('surface'),
		foreground: token('foreground'),
		inverse: token('accent-foreground'),
		muted: token('muted'),
		default: token('default'),
		border: token('border'),
		danger: token('danger'),
		creator: token('creator'),
		creatorSoft: token('creator-soft'),
		joiner: token('joiner'),
		joinerSoft: token('joiner-soft'),
	};
}

/** Reads the tokens once per theme for the whole app: in a browser each read computes a style. */
export function ThemeProvider({ children }: { readonly children: ReactNode }): ReactNode {
	const { theme } = useUniwind();
	const colours = useMemo(() => readColours(theme), [theme]);
	return (
		<ThemeColoursContext value={colours}>
			<StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
			{children}
		</ThemeColoursContext>
	);
}
