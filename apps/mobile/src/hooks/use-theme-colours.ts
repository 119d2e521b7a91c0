import { createContext } from 'react';

import { useProvided } from '@/hooks/use-provided';

export type Tone = 'foreground' | 'muted' | 'danger' | 'creator' | 'joiner' | 'inverse';

export type ThemeColours = Readonly<
	Record<
		Tone | 'background' | 'surface' | 'default' | 'border' | 'creatorSoft' | 'joinerSoft',
		string
	>
>;

export const ThemeColoursContext = createContext<ThemeColours | null>(null);

/** The tokens of global.css as values, for what cannot take a class: icons and drawings. */
export function useThemeColours(): ThemeColours {
	return useProvided(ThemeColoursContext);
}
