import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

import { DirectedText } from '@/components/ui/directed-text';

const text = tv({
	// A phone's defaults. Without them a browser lets one long word push its neighbours out.
	base: 'min-w-0 shrink-0',
	variants: {
		variant: {
			display: 'font-title text-[48px] leading-[60px] text-foreground',
			title: 'font-title text-[30px] leading-[38px] text-foreground',
			heading: 'font-medium text-[18px] leading-[24px] text-foreground',
			body: 'font-normal text-[16px] leading-[22px] text-foreground',
			label: 'font-medium text-[15px] leading-[20px] text-foreground',
			caption: 'font-normal text-[13px] leading-[18px] text-muted',
			overline: 'font-medium text-[12px] leading-[16px] tracking-[2px] text-muted uppercase',
			writing: 'font-writing text-[16px] leading-[28px] text-foreground',
			excerpt: 'font-writing text-[14px] leading-[23px] text-foreground',
		},
		tone: {
			foreground: 'text-foreground',
			muted: 'text-muted',
			danger: 'text-danger',
			creator: 'text-creator',
			joiner: 'text-joiner',
			inverse: 'text-accent-foreground',
		},
	},
});

type Look = VariantProps<typeof text>;

/** A screen has hundreds of texts in a few looks, and merging classes is slow. */
const classesOf = weakMapMemoize(
	(variant: Look['variant'], tone: Look['tone'], className?: string) =>
		text({ variant, tone, className }),
);

type Props = Readonly<TextProps & Look>;

export function Text({ variant = 'body', tone, className, ...rest }: Props): ReactNode {
	const isTitle = variant === 'display' || variant === 'title';
	const Shown = variant === 'writing' || variant === 'excerpt' ? DirectedText : NativeText;
	return (
		<Shown
			// Titles start large, so they grow less with the system's text size.
			maxFontSizeMultiplier={isTitle ? 1.3 : undefined}
			className={classesOf(variant, tone, className)}
			{...rest}
		/>
	);
}
