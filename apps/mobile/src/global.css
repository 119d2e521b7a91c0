@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/preflight.css' layer(base);
@import 'uniwind';
@import 'heroui-native/styles';
/* Last and in no layer, so that a class overrides heroui's styles in a browser as on a phone. */
@import 'tailwindcss/utilities.css';

@theme {
	--font-normal: 'GoogleSansFlex_400Regular';
	--font-medium: 'GoogleSansFlex_500Medium';
	--font-title: 'DMSerifDisplay_400Regular';
	--font-writing: 'LibreBaskerville_400Regular';
}

@theme inline static {
	--color-creator: var(--creator);
	--color-creator-soft: var(--creator-soft);
	--color-joiner: var(--joiner);
	--color-joiner-soft: var(--joiner-soft);
}

@layer theme {
	:root {
		/* A phone finds a font for other scripts by itself. A browser must be told which kind. */
		@variant web {
			--font-normal: 'GoogleSansFlex_400Regular', system-ui, sans-serif;
			--font-medium: 'GoogleSansFlex_500Medium', system-ui, sans-serif;
			--font-title: 'DMSerifDisplay_400Regular', Georgia, serif;
			--font-writing: 'LibreBaskerville_400Regular', Georgia, serif;
		}

		@variant light {
			--accent: #18181b;
			--accent-foreground: #fcfcfc;
			--backdrop: #00000066;
			--background: #f5f5f5;
			--border: #dedee1;
			--creator: #b04a2a;
			--creator-soft: #f8e7e0;
			--danger: #c0262d;
			--danger-foreground: #fcfcfc;
			--default: #e9e9eb;
			--foreground: #18181b;
			--joiner: #4744b5;
			--joiner-soft: #e8e8f9;
			--muted: #66666f;
			--overlay: #ffffff;
			--segment: #ffffff;
			--surface: #ffffff;
		}

		@variant dark {
			--accent: #fcfcfc;
			--accent-foreground: #18181b;
			--backdrop: #000000b3;
			--background: #060607;
			--border: #303034;
			--creator: #ee9273;
			--creator-soft: #35201a;
			--danger: #ff7b7b;
			--danger-foreground: #18181b;
			--default: #27272a;
			--foreground: #fcfcfc;
			--joiner: #a5a4f6;
			--joiner-soft: #212140;
			--muted: #9f9fa9;
			--overlay: #27272a;
			--segment: #46464c;
			--surface: #18181b;
		}
	}
}

/*
 * In a browser the navigator hides the screens behind with display: none. A list there would
 * measure its rows as 0 px high, draw every one of them and lose its place, so they keep their size.
 */
@layer base {
	[aria-hidden='true'][style*='display: none'] {
		@variant web {
			display: flex !important;
			visibility: hidden;
		}
	}
}

/* Each paragraph runs in the direction of its own script, not that of the text's first. */
@layer base {
	[dir='auto'] {
		@variant web {
			unicode-bidi: plaintext;
		}
	}
}
